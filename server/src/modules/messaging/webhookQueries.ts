import { subDays } from 'date-fns';
import { sql } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { WithUnitId } from './jobs.js';

export function findUnitsByPhoneNumberIds({ database }: Context, phoneNumberIds: string[]) {
  return database
    .selectFrom('units')
    .select(['id', 'whatsappPhoneNumberId'])
    .where(sql<boolean>`whatsapp_phone_number_id = any(${phoneNumberIds})`)
    .execute();
}

/** Returns only the ids that were not stored yet. */
export function insertInboundMessageIds(
  { database, now }: Context,
  messages: WithUnitId<{ providerMessageId: string }>[],
) {
  const unitIds = messages.map((message) => message.unitId);
  const providerMessageIds = messages.map((message) => message.providerMessageId);
  return database
    .insertInto('inboundMessages')
    .columns(['unitId', 'providerMessageId', 'receivedAt'])
    .expression(
      sql`select *, ${now}::timestamptz from unnest(${unitIds}::uuid[], ${providerMessageIds}::text[]) order by 1, 2`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('providerMessageId')
    .execute();
}

export function markInboundMessageProcessed({ database, unit }: UnitContext, providerMessageId: string) {
  return database
    .updateTable('inboundMessages')
    .set({ processed: true })
    .where('unitId', '=', unit.id)
    .where('providerMessageId', '=', providerMessageId)
    .where('processed', '=', false)
    .returning('providerMessageId')
    .executeTakeFirst();
}

export async function isInboundMessagePending({ database, unit }: UnitContext, providerMessageId: string) {
  const message = await database
    .selectFrom('inboundMessages')
    .select('processed')
    .where('unitId', '=', unit.id)
    .where('providerMessageId', '=', providerMessageId)
    .executeTakeFirst();
  return message?.processed === false;
}

// WhatsApp repeats a delivery for up to seven days.
const INBOUND_MESSAGE_ID_RETENTION_DAYS = 30;

export async function deleteExpiredInboundMessages({ database, now }: Context) {
  await database
    .deleteFrom('inboundMessages')
    .where('receivedAt', '<', subDays(now, INBOUND_MESSAGE_ID_RETENTION_DAYS))
    .execute();
}
