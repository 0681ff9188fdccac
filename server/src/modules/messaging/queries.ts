import { sql, type Selectable, type Updateable } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import type { OutboundMessages } from '../../database/schema.generated.js';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { matchOpenFailure } from './failureQueries.js';
import type { MessageQuery } from './schemas.js';

/** A WhatsApp delivery, with its message's conversation, position and attachment. */
export type MessageRow = Selectable<OutboundMessages> & {
  conversationId: string | null;
  sequence: string | null;
  fileKey: string | null;
};

export type NewMessage = Pick<MessageRow, 'kind' | 'status' | 'recipientName' | 'phone' | 'text'> &
  Partial<
    Pick<MessageRow, 'reason' | 'content' | 'studentId' | 'payerId' | 'installmentId' | 'dueDate' | 'leadId'>
  > & {
    /** The conversation that shows the message. Defaults to payerId, then leadId. */
    contactId?: string;
    /** Gives the delivery job a lower priority than other notifications have. Not stored. */
    isAnnouncement?: boolean;
  };

const sortKeySchema = z.tuple([instantSchema, idSchema]);

function selectVisibleMessages({ database, unit }: UnitContext) {
  return database
    .selectFrom('outboundMessages')
    .leftJoin('conversationMessages', 'outboundMessageId', 'outboundMessages.id')
    .selectAll('outboundMessages')
    .select(['conversationId', 'sequence', 'fileKey'])
    .where('outboundMessages.unitId', '=', unit.id);
}

export function findMessages(context: UnitContext, { status, isFailed, cursor, limit }: MessageQuery) {
  let query = selectVisibleMessages(context);
  if (status) query = query.where('status', '=', status);
  if (isFailed) query = query.where(matchOpenFailure(context));
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<boolean>`(created_at, outbound_messages.id) < (${createdAt}, ${id})`);
  }
  return query
    .orderBy('createdAt', 'desc')
    .orderBy('outboundMessages.id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function findMessage(context: UnitContext, id: string) {
  return selectVisibleMessages(context).where('outboundMessages.id', '=', id).executeTakeFirst();
}

export function findMessageByProviderId(context: UnitContext, providerMessageId: string) {
  return selectVisibleMessages(context)
    .where('outboundMessages.providerMessageId', '=', providerMessageId)
    .executeTakeFirst();
}

/** One statement for any number of rows. Skips a reminder that its installment already has for that dueDate. */
export function insertMessages(
  { database, unit, now }: UnitContext,
  messages: (NewMessage & { id: string })[],
) {
  return database
    .insertInto('outboundMessages')
    .columns([
      'unitId',
      'createdAt',
      'id',
      'content',
      'kind',
      'status',
      'reason',
      'recipientName',
      'phone',
      'text',
      'studentId',
      'payerId',
      'installmentId',
      'dueDate',
      'leadId',
    ])
    .expression(
      sql`
        select ${unit.id}::uuid, ${now}::timestamptz, * from json_to_recordset(${JSON.stringify(messages)}) as (
          id uuid, content jsonb, kind message_kind, status message_status, reason message_failure_reason, "recipientName" text,
          phone text, text text, "studentId" uuid, "payerId" uuid, "installmentId" uuid, "dueDate" date, "leadId" uuid
        )`,
    )
    .onConflict((conflict) => conflict.columns(['installmentId', 'kind', 'dueDate']).doNothing())
    .returningAll()
    .execute();
}

export async function updateMessage(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<OutboundMessages>,
) {
  await database
    .updateTable('outboundMessages')
    .set(values)
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function findPhoneNumberId({ database, unit }: UnitContext) {
  const { whatsappPhoneNumberId } = await database
    .selectFrom('units')
    .select('whatsappPhoneNumberId')
    .where('id', '=', unit.id)
    .executeTakeFirstOrThrow();
  return whatsappPhoneNumberId;
}
