import { sql } from 'kysely';
import { matchContactScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import type { Contacts } from '../../../database/schema.generated.js';
import type { UserIdChange } from '../jobs.js';

/** A contact, with the address and the time of their last WhatsApp message. `id` is also the conversation's. */
export interface Contact {
  id: string;
  kind: Contacts['kind'];
  name: string;
  phone: string | null;
  whatsappOptOut: boolean;
  whatsappPhone: string | null;
  whatsappUserId: string | null;
  lastInboundAt: Date | null;
}

/** A reply window belongs to a number, so it ends when the contact's phone changes. */
const isSamePhone = sql<boolean>`(conversations.contact_phone is null or conversations.contact_phone = contacts.phone)`;

function selectVisibleContacts(context: UnitContext) {
  return context.database
    .selectFrom('contacts')
    .leftJoin('conversations', (join) => join.onRef('conversations.id', '=', 'contacts.id').on(isSamePhone))
    .select(['contacts.id', 'kind', 'name', 'phone', 'whatsappOptOut'])
    .select(['whatsappPhone', 'whatsappUserId', 'lastInboundAt'])
    .where('contacts.unitId', '=', context.unit.id)
    .where(matchContactScope(context, 'contacts.id'));
}

export function findContact(context: UnitContext, id: string) {
  return selectVisibleContacts(context).where('contacts.id', '=', id).executeTakeFirst();
}

/** The contact with one of `phones`, or with `userId`. A lead is last, and a guardian precedes a child with the same number. */
export function findSenderContacts(context: UnitContext, phones: string[], userId: string | null) {
  const userContactIds = sql`array(
    select id from conversations where unit_id = ${context.unit.id} and whatsapp_user_id = ${userId})`;
  return selectVisibleContacts(context)
    .where(sql<boolean>`(phone = any(${phones}) or contacts.id = any(${userContactIds}))`)
    .where(sql<boolean>`(phone = any(${phones}) or whatsapp_user_id = ${userId})`)
    .orderBy(sql`kind = 'lead'`)
    .orderBy(sql`(whatsapp_user_id = ${userId}) is true desc`)
    .orderBy(sql`array_position(${phones}::text[], phone)`)
    .orderBy('kind')
    .orderBy(sql`last_message_at desc nulls last`)
    .orderBy('name')
    .execute();
}

/** Creates the conversations that do not exist yet, and moves them all to the top of the inbox. */
export async function upsertConversations({ database, unit, now }: UnitContext, contactIds: string[]) {
  await database
    .insertInto('conversations')
    .columns(['id', 'unitId', 'leadId', 'guardianId', 'personId', 'companyId', 'lastMessageAt'])
    .expression(
      sql`
        select id, unit_id,
          case when kind = 'lead' then id end, case when kind = 'guardian' then id end,
          case when kind in ('student', 'teacher') then id end, case when kind = 'company' then id end,
          ${now}::timestamptz
        from contacts where unit_id = ${unit.id} and id = any(${contactIds}) order by id`,
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ lastMessageAt: sql`greatest(conversations.last_message_at, ${now})` }),
    )
    .execute();
}

export async function updateReplyWindow(
  { database, unit }: UnitContext,
  { id, phone, whatsappPhone, whatsappUserId, lastInboundAt }: Contact,
) {
  await database
    .updateTable('conversations')
    .set({ contactPhone: phone, whatsappPhone, whatsappUserId, lastInboundAt })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function replaceUserId(
  { database, unit }: UnitContext,
  { previousUserId, userId }: UserIdChange,
) {
  await database
    .updateTable('conversations')
    .set({ whatsappUserId: userId })
    .where('unitId', '=', unit.id)
    .where('whatsappUserId', '=', previousUserId)
    .execute();
}

/** Moves the duplicate contact's messages to the kept one, which takes the later of the two reply windows. */
export async function mergeConversations(
  { database, unit }: UnitContext,
  { keptId, duplicateId }: { keptId: string; duplicateId: string },
): Promise<number> {
  await sql`
    insert into conversations (id, unit_id, lead_id, guardian_id, person_id,
      whatsapp_phone, whatsapp_user_id, last_inbound_at, contact_phone, last_message_at)
    select ${keptId}::uuid, unit_id,
      case when lead_id is not null then ${keptId}::uuid end,
      case when guardian_id is not null then ${keptId}::uuid end,
      case when person_id is not null then ${keptId}::uuid end,
      whatsapp_phone, whatsapp_user_id, last_inbound_at, contact_phone, max(last_message_at) over ()
    from conversations where unit_id = ${unit.id} and id in (${keptId}, ${duplicateId})
    order by last_inbound_at desc nulls last, id = ${duplicateId} limit 1
    on conflict (id) do update set
      whatsapp_phone = excluded.whatsapp_phone, whatsapp_user_id = excluded.whatsapp_user_id,
      last_inbound_at = excluded.last_inbound_at, contact_phone = excluded.contact_phone,
      last_message_at = excluded.last_message_at`.execute(database);
  const { numUpdatedRows } = await database
    .updateTable('conversationMessages')
    .set({ conversationId: keptId })
    .where('unitId', '=', unit.id)
    .where('conversationId', '=', duplicateId)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
