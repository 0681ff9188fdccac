import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { selectLateFee, selectUnpaidAmount } from '../../../modules/finance/index.js';
import type { Debt } from './debtFit.js';
import type { Sender } from './SenderIndex.js';
import type { TargetRecords, Transfer } from './TargetIndex.js';

const EXPENSE_DAY_COUNT = 10;

/** The day on which the money of the row `receipts` moved. */
export const transferDate = sql<string>`coalesce(receipts.paid_on, receipts.received_on)`;

/** The row `receipts` should be on a statement, and no bank line is linked to it. */
export const isUnlinkedTransfer = sql<boolean>`(receipts.method in ('pix', 'transfer')
  and not exists (select from bank_line_links where receipt_id = receipts.id)
  and not exists (select from receipt_corrections where receipt_id = receipts.id and kind = 'void'))`;

/** Each payer, the students for whom they pay, those students' other guardians, and the remembered names. */
export async function findSenders({ database, unit }: UnitContext): Promise<Sender[]> {
  const { rows } = await sql<Sender>`
    with paid_students as (
      select payer_id, id as student_id from people where unit_id = ${unit.id} and payer_id is not null
      union select payer_id, student_id from invoices where unit_id = ${unit.id}
    ), senders as (
      select payer_id, payer_id as sender_id, 1 as rank, 'payer_name' as reason from paid_students
      union select payer_id, payer_id, 1, 'payer_name' from receipts where unit_id = ${unit.id}
      union select payer_id, guardian_id, 2, 'guardian_name'
        from paid_students join student_guardians using (student_id) where guardian_id <> payer_id
      union select payer_id, student_id, 3, 'student_name' from paid_students where student_id <> payer_id
    )
    select payer_id, profile.name, profile.tax_id, reason, rank
    from senders
    join payer_profiles as profile on profile.id = sender_id
    join payers on payers.id = payer_id
    -- An employee's own transfer does not pay their company's invoice.
    where payers.kind <> 'company' or sender_id = payer_id
    union all
    select payer_id, name, null, 'remembered_name', 4 from bank_payer_names as names
    where unit_id = ${unit.id}
      and exists (select from bank_line_receipts where line_id = names.line_id and payer_id = names.payer_id)
    order by rank, payer_id`.execute(database);
  return rows;
}

/** Late fees are calculated only for `payerDates`, the payers whom a memo names with the credit's date. */
export async function findTargetRecords(
  { database, unit }: UnitContext,
  payerDates: { payerId: string; date: string }[],
  earliestDate: string,
): Promise<TargetRecords> {
  const receipts = await sql<Transfer>`
    select id, payer_id, amount, ${transferDate} as date from receipts
    where unit_id = ${unit.id} and received_on >= ${earliestDate}::date - interval '1 month' and ${isUnlinkedTransfer}
    order by number`.execute(database);
  const notices = await sql<TargetRecords['notices'][number]>`
    select id, payer_id, amount, reported_on as date,
      array(select installment_id::text from payment_notice_installments where notice_id = id) as installment_ids
    from payment_notices where unit_id = ${unit.id} and status = 'open' order by sequence`.execute(database);
  const debts = await sql<Debt>`
    select installments.id, installments.payer_id, due_date, ${selectUnpaidAmount()} as unpaid_amount
    from installments join invoices on invoices.id = invoice_id
    where installments.unit_id = ${unit.id} and installments.outstanding
    order by due_date, invoices.number, installments.number`.execute(database);
  const lateFees = await sql<TargetRecords['lateFees'][number]>`
    select installments.id as installment_id, credit.date, ${selectLateFee(sql.ref('credit.date'))} as late_fee
    from (
      select distinct * from unnest(
        ${payerDates.map(({ payerId }) => payerId)}::uuid[], ${payerDates.map(({ date }) => date)}::date[])
    ) as credit (payer_id, date)
    join installments on installments.payer_id = credit.payer_id
    where installments.unit_id = ${unit.id} and installments.outstanding and due_date < credit.date
  `.execute(database);
  return { receipts: receipts.rows, notices: notices.rows, debts: debts.rows, lateFees: lateFees.rows };
}

/** For each debit, the unlinked expenses of its amount around its date, nearest first. */
export async function findExpenseCandidates({ database }: UnitContext, lineIds: string[]) {
  const { rows } = await sql<{ lineId: string; expenseId: string }>`
    select bank_lines.id as line_id, expenses.id as expense_id
    from bank_lines join expenses on expenses.unit_id = bank_lines.unit_id and expenses.amount = -bank_lines.amount
    where bank_lines.id = any(${lineIds}::uuid[])
      and abs(expenses.date - bank_lines.date) <= ${sql.lit(EXPENSE_DAY_COUNT)}
      and not exists (select from bank_line_links where expense_id = expenses.id)
    order by abs(expenses.date - bank_lines.date), expenses.id`.execute(database);
  return rows;
}
