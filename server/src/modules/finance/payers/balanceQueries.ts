import { sql, type Expression } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { decodeCursor, getPageLimit, type PageQuery } from '../../../http/pagination.js';
import { matchOverdue, selectLateFee, selectUnpaidAmount } from '../amountDueQueries.js';
import { historySortKeySchema, type PayerBalance, type PayerHistoryEntry } from './payerSchemas.js';

/** One row with a payer's amounts, for a lateral join. */
export function selectPayerBalance({ database, today }: UnitContext, payerId: Expression<string>) {
  return database
    .selectFrom('installments')
    .select([
      sql<string>`coalesce(sum(${selectUnpaidAmount()}), 0)`.as('unpaidAmount'),
      sql<string>`coalesce(sum(${selectUnpaidAmount()}) filter (where ${matchOverdue(today)}), 0)`.as(
        'overdueAmount',
      ),
      sql<string>`coalesce(sum(${selectLateFee(today)}), 0)`.as('lateFee'),
      sql<string>`(select coalesce(sum(credit_amount), 0) from receipt_balances where payer_id = ${payerId})`.as(
        'creditAmount',
      ),
    ])
    .where('installments.payerId', '=', payerId)
    .where(sql<boolean>`installments.outstanding`);
}
export type BalanceRow = Omit<PayerBalance, 'currency'>;

/** The payers' receipts that have unspent credit, oldest first. */
export function findCreditReceipts({ database }: UnitContext, payerIds: string[]) {
  return database
    .selectFrom('receiptBalances')
    .innerJoin('receipts', 'receipts.id', 'receiptBalances.receiptId')
    .select(['receipts.id', 'receipts.payerId', 'receivedOn', 'method', 'creditAmount'])
    .where(sql<boolean>`receipt_balances.payer_id = any(${payerIds}::uuid[])`)
    .where(sql<boolean>`credit_amount > 0`)
    .orderBy('receivedOn')
    .orderBy('number')
    .execute();
}
export type CreditReceiptRow = Awaited<ReturnType<typeof findCreditReceipts>>[number];

type HistoryRow = Omit<PayerHistoryEntry, 'currency'> & { sequence: string };

/** The payer's receipts, their corrections, and the discounts and write-offs of their invoices, newest first. */
export async function findPayerHistory({ database, unit }: UnitContext, payerId: string, page: PageQuery) {
  const sortKey = page.cursor ? decodeCursor(page.cursor, historySortKeySchema) : undefined;
  const studentNames = sql`array(
    select distinct people.full_name from payments
    join installments on installments.id = payments.installment_id
    join people on people.id = installments.student_id
    where payments.receipt_id = receipts.id order by people.full_name)`;
  const { rows } = await sql<HistoryRow>`
    select * from (
      select id, sequence, 'receipt' as kind, received_on as date, amount::numeric, method, null as reason,
        id as receipt_id, number as receipt_number, null::uuid as invoice_id, ${studentNames} as student_names
      from receipts where payer_id = ${payerId}
      union all
      select corrections.id, corrections.sequence, kind::text, (corrections.at at time zone ${unit.timeZone})::date,
        -corrections.amount, corrections.method, reason, receipts.id, number, null, ${studentNames}
      from receipt_corrections as corrections join receipts on receipts.id = corrections.receipt_id
      where payer_id = ${payerId}
      union all
      select adjustments.id, sequence, adjustments.kind::text, adjusted_on, -adjustments.amount, null, reason,
        null, null, invoices.id, array[people.full_name]
      from invoices
      join installments on installments.invoice_id = invoices.id
      join adjustments on adjustments.installment_id = installments.id
      join people on people.id = invoices.student_id
      where invoices.payer_id = ${payerId} and correction_id is null
    ) as entries
    where ${sortKey ? sql`(date, sequence) < (${sql.join(sortKey)})` : sql`true`}
    order by date desc, sequence desc
    limit ${getPageLimit(page)}`.execute(database);
  return rows;
}
