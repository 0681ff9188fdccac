import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MessageKind } from '../../database/schema.generated.js';
import { selectHoldEndDate, selectReportedOn } from '../checkout/index.js';
import { matchOverdue, selectAmountDue, selectVisibleInstallments } from '../finance/index.js';

/** What a reminder states, and to whom: the invoice's payer, or a company's billing contact. */
export interface Debt {
  studentId: string;
  studentName: string;
  payerId: string;
  payerName: string;
  payerPhone: string | null;
  payerOptOut: boolean;
  amountDue: string;
  dueDate: string;
  /** True while a reported transfer holds the reminders of every installment in the debt. */
  isHeld: boolean;
}

/** A transfer that awaits an answer stops the fee at the date of its report. */
function selectInstallmentDebts(context: UnitContext) {
  const { today } = context;
  return selectVisibleInstallments(context)
    .innerJoin('people', 'people.id', 'installments.studentId')
    .innerJoin('payerProfiles as payers', 'payers.id', 'installments.payerId')
    .select([
      'installments.id as installmentId',
      'installments.dueDate',
      'installments.studentId',
      'installments.payerId',
      'people.fullName as studentName',
      sql<string>`coalesce(payers.contact_name, payers.name)`.as('payerName'),
      'payers.phone as payerPhone',
      'payers.whatsappOptOut as payerOptOut',
      selectAmountDue(sql`coalesce(${selectReportedOn()}, ${today})`).as('amountDue'),
      sql<boolean>`coalesce(${selectHoldEndDate()} > ${today}, false)`.as('isHeld'),
    ])
    .where('installments.outstanding', '=', true);
}

/** A reminder that failed does not count, unless staff dismissed it or have since sent one themselves. */
function selectUnremindedDebts(context: UnitContext, kind: MessageKind) {
  const hasLaterManualReminder = sql`exists (
    select from outbound_messages
    where student_id = installments.student_id and payer_id = installments.payer_id and kind = 'manual_reminder'
      and status <> 'not_sent' and created_at >= reminder.created_at)`;
  return selectInstallmentDebts(context)
    .leftJoin('outboundMessages as reminder', (join) =>
      join
        .onRef('reminder.installmentId', '=', 'installments.id')
        .onRef('reminder.dueDate', '=', 'installments.dueDate')
        .on('reminder.kind', '=', kind),
    )
    .select([
      'reminder.id as failedMessageId',
      'reminder.reason as failureReason',
      'reminder.errorCode as failureCode',
      'reminder.phone as failedPhone',
      sql<Date | null>`coalesce(reminder.requeued_at, reminder.created_at)`.as('failedAt'),
    ])
    .where(
      sql<boolean>`(reminder.id is null
        or reminder.status = 'not_sent' and not reminder.is_dismissed and not ${hasLaterManualReminder})`,
    );
}

/** Outstanding installments due from `from` to `to` that have no reminder of `kind` for that date yet. */
export function findUnremindedDebts(context: UnitContext, kind: MessageKind, from: string, to: string) {
  return selectUnremindedDebts(context, kind)
    .where('installments.dueDate', '>=', from)
    .where('installments.dueDate', '<=', to)
    .execute();
}

/** Installments due before `dueBefore` with no overdue reminder, whose hold ends on or after `holdEndFrom`. */
export function findPostponedDebts(context: UnitContext, dueBefore: string, holdEndFrom: string) {
  return selectUnremindedDebts(context, 'overdue_reminder')
    .where('installments.dueDate', '<', dueBefore)
    .where(selectHoldEndDate(), '>=', holdEndFrom)
    .execute();
}

/** Finds nothing when the installment was settled or moved from `dueDate`. */
export function findInstallmentDebt(context: UnitContext, installmentId: string, dueDate: string | null) {
  return selectInstallmentDebts(context)
    .where('installments.id', '=', installmentId)
    .where('installments.dueDate', '=', dueDate)
    .executeTakeFirst();
}

/** The student's overdue installments, oldest first. */
export function findOverdueDebts(context: UnitContext, studentId: string, payerId?: string | null) {
  const query = selectInstallmentDebts(context)
    .where('installments.studentId', '=', studentId)
    .where(matchOverdue(context.today))
    .orderBy('installments.dueDate')
    .orderBy('installments.id');
  return (payerId ? query.where('installments.payerId', '=', payerId) : query).execute();
}

export async function findLastReminderTime({ database, unit }: UnitContext, studentId: string) {
  const { lastRemindedAt } = await database
    .selectFrom('outboundMessages')
    .select(sql<Date | null>`max(coalesce(requeued_at, created_at))`.as('lastRemindedAt'))
    .where('unitId', '=', unit.id)
    .where('studentId', '=', studentId)
    .where('kind', 'in', ['due_reminder', 'overdue_reminder', 'manual_reminder'])
    .where('status', '!=', 'not_sent')
    .executeTakeFirstOrThrow();
  return lastRemindedAt;
}
