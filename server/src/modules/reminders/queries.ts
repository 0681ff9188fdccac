import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MessageKind } from '../../database/schema.generated.js';
import { matchOverdue, selectAmountDue, selectVisibleInstallments } from '../finance/index.js';

/** What a reminder states, and who pays: the guardian if there is one, else the student. */
export interface Debt {
  studentId: string;
  studentName: string;
  payerName: string;
  payerPhone: string | null;
  payerOptOut: boolean;
  amountDue: string;
  dueDate: string;
}

const payerColumns = [
  'people.id as studentId',
  'people.fullName as studentName',
  sql<string>`coalesce(guardians.full_name, people.full_name)`.as('payerName'),
  sql<string | null>`case when guardians.id is null then people.phone else guardians.phone end`.as(
    'payerPhone',
  ),
  sql<boolean>`coalesce(guardians.whatsapp_opt_out, people.whatsapp_opt_out)`.as('payerOptOut'),
] as const;

function selectOutstandingInstallments(context: UnitContext) {
  return selectVisibleInstallments(context)
    .innerJoin('people', 'people.id', 'installments.studentId')
    .leftJoin('guardians', 'guardians.id', 'people.guardianId')
    .select(payerColumns)
    .where('installments.outstanding', '=', true);
}

function selectInstallmentDebts(context: UnitContext) {
  return selectOutstandingInstallments(context).select([
    'installments.id as installmentId',
    'installments.dueDate',
    selectAmountDue(context.today).as('amountDue'),
  ]);
}

/** Outstanding installments due from `from` to `to` that have no reminder of `kind` for that date yet. */
export function findUnremindedDebts(context: UnitContext, kind: MessageKind, from: string, to: string) {
  return selectInstallmentDebts(context)
    .where('installments.dueDate', '>=', from)
    .where('installments.dueDate', '<=', to)
    .where(
      sql<boolean>`not exists (
        select from outbound_messages
        where installment_id = installments.id and kind = ${kind} and due_date = installments.due_date)`,
    )
    .execute();
}

/** Finds nothing when the installment was settled or moved from `dueDate`. */
export function findInstallmentDebt(context: UnitContext, installmentId: string, dueDate: string | null) {
  return selectInstallmentDebts(context)
    .where('installments.id', '=', installmentId)
    .where('installments.dueDate', '=', dueDate)
    .executeTakeFirst();
}

/** The total of a student's overdue installments, with the oldest due date. */
export function findOverdueDebt(context: UnitContext, studentId: string) {
  return selectOutstandingInstallments(context)
    .select([
      sql<string>`min(installments.due_date)`.as('dueDate'),
      sql<string>`sum(${selectAmountDue(context.today)})`.as('amountDue'),
    ])
    .where('installments.studentId', '=', studentId)
    .where(matchOverdue(context.today))
    .groupBy(['people.id', 'guardians.id'])
    .executeTakeFirst();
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
