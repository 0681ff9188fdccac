import { subHours } from 'date-fns';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { OutboundMessages } from '../../database/schema.generated.js';

/** After this, a notification or an automatic reply is out of date. */
const AUTOMATIC_MESSAGE_LIFETIME_HOURS = 24;

const isReminderCurrent = sql`
  exists (
    select from installments
    where student_id = outbound_messages.student_id and outstanding
      and (id = outbound_messages.installment_id and due_date = outbound_messages.due_date
        or outbound_messages.installment_id is null and due_date < outbound_messages.created_at
          and payer_id = coalesce(outbound_messages.payer_id, payer_id)))
  and not exists (
    select from outbound_messages as later
    where later.student_id = outbound_messages.student_id and later.created_at > outbound_messages.created_at
      and (later.payer_id <> outbound_messages.payer_id) is not true
      and (later.kind = 'manual_reminder' or later.installment_id = outbound_messages.installment_id))`;

const hasLaterStaffMessage = sql`exists (
  select from conversation_messages as failed
  join conversation_messages as later on later.conversation_id = failed.conversation_id
  where failed.outbound_message_id = outbound_messages.id and later.sender = 'staff' and later.sequence > failed.sequence)`;

/** For a row of `outbound_messages`: it was not sent, it still matters, and staff have not dismissed it. */
export function matchOpenFailure({ now }: UnitContext): RawBuilder<boolean> {
  const isRecent = sql`outbound_messages.created_at > ${subHours(now, AUTOMATIC_MESSAGE_LIFETIME_HOURS)}`;
  return sql`(outbound_messages.status = 'not_sent' and not outbound_messages.is_dismissed
    and outbound_messages.reason not in ('nothing_due', 'payment_reported', 'superseded')
    and case
      when outbound_messages.kind = 'staff_reply' then true
      when outbound_messages.kind = 'notification' then ${isRecent}
      when outbound_messages.kind in ('ai_reply', 'auto_reply') then ${isRecent} and not ${hasLaterStaffMessage}
      else ${isReminderCurrent}
    end)`;
}

/** Leaves out the recipients who opted out. */
export async function findResendableIds(context: UnitContext): Promise<string[]> {
  const rows = await context.database
    .selectFrom('outboundMessages')
    .select('id')
    .where('unitId', '=', context.unit.id)
    .where(matchOpenFailure(context))
    .where('reason', '!=', 'opted_out')
    .execute();
  return rows.map(({ id }) => id);
}

/** Changes and returns only those of `ids` that were not sent and are still needed. */
export function requeueMessageRows({ database, unit, now }: UnitContext, ids: string[]) {
  return database
    .updateTable('outboundMessages')
    .set({
      status: 'queued',
      reason: null,
      errorCode: null,
      attemptCount: 0,
      isDismissed: false,
      requeuedAt: now,
    })
    .where('unitId', '=', unit.id)
    .where('status', '=', 'not_sent')
    .where('reason', '!=', 'superseded')
    .where(sql<boolean>`id = any(${ids})`)
    .returning(['id', 'unitId', 'kind', 'status', 'leadId'])
    .execute();
}

/** Changes and returns only those of `ids` that have not left. They can span units, like a network's announcement. */
export function updateUnsentMessageRows(
  { database }: UnitContext,
  ids: string[],
  values: Updateable<OutboundMessages>,
) {
  return database
    .updateTable('outboundMessages')
    .set(values)
    .where('status', 'in', ['queued', 'not_sent'])
    .where(sql<boolean>`id = any(${ids})`)
    .returning(['id', 'unitId', 'leadId'])
    .execute();
}
