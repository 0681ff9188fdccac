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

function selectUnremindedDebts(context: UnitContext, kind: MessageKind) {
  return selectInstallmentDebts(context).where(
    sql<boolean>`not exists (
      select from outbound_messages
      where installment_id = installments.id and kind = ${kind} and due_date = installments.due_date)`,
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
    .select(sql<Date | null>`max(created_at)`.as('lastRemindedAt'))
    .where('unitId', '=', unit.id)
    .where('studentId', '=', studentId)
    .where('status', '!=', 'not_sent')
    .executeTakeFirstOrThrow();
  return lastRemindedAt;
}
