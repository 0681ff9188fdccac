import { sql, type Selectable, type SqlBool } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { Notifications } from '../../database/schema.generated.js';
import { selectRecipient } from './channelQueries.js';
import { topicByKind } from './kinds.js';
import { contentColumns, isCurrent, isKnownKind } from './queries.js';

export type CopyStatus = Selectable<Notifications>['copyStatus'];

const topic = sql`(${JSON.stringify(topicByKind)}::jsonb ->> notifications.kind)`;

function selectCopies(context: UnitContext) {
  const recipient = selectRecipient(context, sql`notifications.recipient_id`, topic);
  return context.database
    .selectFrom('notifications')
    .crossJoin(sql<NonNullable<typeof recipient.expressionType>>`lateral ${recipient}`.as('recipient'))
    .select([
      'id',
      'recipientId',
      'payerId',
      'leadId',
      'messageId',
      'startsAt',
      ...contentColumns,
      isCurrent.as('isCurrent'),
    ])
    .selectAll('recipient')
    .where('unitId', '=', context.unit.id);
}

export type Copy = Awaited<ReturnType<typeof lockPendingCopies>>[number];

/**
 * Locks up to `limit` pending copies that no other job holds, the soonest lesson first. With `latestStart`, only those
 * about a lesson that starts by then.
 */
export function lockPendingCopies(context: UnitContext, limit: number, latestStart: Date | null) {
  const pendingIds = context.database
    .selectFrom('notifications')
    .select('id')
    .where('unitId', '=', context.unit.id)
    .where('copyStatus', '=', sql.lit('pending' as const))
    .where(isKnownKind)
    .$if(latestStart !== null, (query) => query.where('startsAt', '<=', latestStart))
    .orderBy('startsAt')
    .orderBy('sequence')
    .limit(sql.lit(limit))
    .forNoKeyUpdate()
    .skipLocked();
  return selectCopies(context)
    .where(sql<SqlBool>`id = any(array(${pendingIds}))`)
    .execute();
}

export function findCopy(context: UnitContext, id: string) {
  return selectCopies(context).where('id', '=', id).executeTakeFirst();
}

export function findCopyByMessageId({ database, unit }: UnitContext, messageId: string) {
  return database
    .selectFrom('notifications')
    .select(['kind', 'startsAt'])
    .where('unitId', '=', unit.id)
    .where('messageId', '=', messageId)
    .executeTakeFirst();
}

export interface CopyUpdate {
  id: string;
  copyStatus: CopyStatus;
  messageId?: string;
}

export async function updateCopies({ database }: UnitContext, updates: CopyUpdate[]) {
  await sql`
    update notifications
    set copy_status = changed."copyStatus", message_id = coalesce(changed."messageId", message_id)
    from json_to_recordset(${JSON.stringify(updates)}) as changed (id uuid, "copyStatus" text, "messageId" uuid)
    where notifications.id = changed.id`.execute(database);
}

/** Changes the status of an email that has not been sent. Returns false when it was sent or withdrawn. */
export async function updateUnsentMail({ database }: UnitContext, id: string, copyStatus: CopyStatus) {
  const { numUpdatedRows } = await database
    .updateTable('notifications')
    .set({ copyStatus })
    .where('id', '=', id)
    .where('copyStatus', 'in', ['email_queued', 'email_sending'])
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export function findWhatsAppCopies({ database }: UnitContext, ids: string[]) {
  return database
    .selectFrom('notifications')
    .innerJoin('outboundMessages', 'outboundMessages.id', 'notifications.messageId')
    .select(['notifications.id', 'outboundMessages.status'])
    .where(sql<SqlBool>`notifications.id = any(${ids}::uuid[])`)
    .where('copyStatus', '=', 'whatsapp')
    .execute();
}

const RETENTION_DAY_COUNT = 365;

/** An announcement's notifications stay with it, because they hold its read counts and its readers' access. */
export async function deleteExpiredNotifications({ database, now }: Context) {
  await database
    .deleteFrom('notifications')
    .where(sql<SqlBool>`created_at < ${now}::timestamptz - make_interval(days => ${RETENTION_DAY_COUNT})`)
    .where('kind', '<>', 'announcement')
    .execute();
}
