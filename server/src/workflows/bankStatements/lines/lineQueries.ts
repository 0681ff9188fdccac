import { sql } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { decodeCursor, getPageLimit } from '../../../http/pagination.js';
import { dateSchema } from '../../../http/schemas.js';
import type { Line, LineQuery } from './lineSchemas.js';

const sortKeySchema = z.tuple([dateSchema, z.string().regex(/^\d{1,18}$/)]);

export const preselectedPayerId = sql<
  string | null
>`(case when status = 'matched' then candidates -> 0 ->> 'payerId' end)`;

const candidateInstallments = sql`(
  select coalesce(json_agg(json_build_object(
    'studentName', (select full_name from people where id = student_id),
    'number', number,
    'installmentCount', (select count(*) from installments as sibling where invoice_id = installments.invoice_id),
    'dueDate', due_date) order by due_date, id), '[]')
  from installments where id = any(array(select jsonb_array_elements_text(candidate -> 'installmentIds')::uuid)))`;

const candidates = sql<Line['candidates']>`(
  select coalesce(json_agg(json_build_object(
    'payerId', payer.id,
    'payerName', payer.name,
    'reasons', candidate -> 'reasons',
    'receiptNumbers', array(
      select number from receipts
      where id = any(array(select jsonb_array_elements_text(candidate -> 'receiptIds')::uuid)) order by number),
    'installments', ${candidateInstallments}) order by position), '[]')
  from jsonb_array_elements(line.candidates) with ordinality as item (candidate, position),
    lateral (select id, name from payer_profiles where id = (candidate ->> 'payerId')::uuid limit 1) as payer)`;

const expenseCandidates = sql<Line['expenseCandidates']>`(
  select coalesce(json_agg(json_build_object('id', id, 'category', category, 'date', date) order by date, id), '[]')
  from expenses where id = any(array(select (jsonb_array_elements(line.candidates) ->> 'expenseId')::uuid)))`;

const receipts = sql<Line['receipts']>`(
  select coalesce(json_agg(json_build_object(
    'id', receipt_id,
    'number', number,
    'payerName', (select name from payer_profiles where id = payer_id),
    'amount', amount::text,
    'isCreated', is_created) order by number), '[]')
  from bank_line_receipts where line_id = line.id)`;

const expense = sql<Line['expense']>`(
  select json_build_object('id', expense_id, 'category', category, 'date', date, 'isCreated', is_created)
  from bank_line_links join expenses on expenses.id = expense_id where line_id = line.id)`;

function selectLineRows({ database, unit }: UnitContext) {
  return database
    .selectFrom('bankLines')
    .innerJoin('bankLineStates', 'lineId', 'id')
    .select(['id', 'sequence', 'date', 'amount', 'memo', 'candidates'])
    .select([sql<Line['status']>`status`.as('status'), sql<string>`open_amount`.as('openAmount')])
    .where('unitId', '=', unit.id);
}

/** The details are selected outside `rows`, so that only a page's lines get them. */
function selectLines({ database }: UnitContext, rows: ReturnType<typeof selectLineRows>) {
  return database
    .selectFrom(rows.as('line'))
    .select(['id', 'sequence', 'date', 'amount', 'memo', 'status', 'openAmount'])
    .select([
      preselectedPayerId.as('payerId'),
      candidates.as('candidates'),
      expenseCandidates.as('expenseCandidates'),
      receipts.as('receipts'),
      expense.as('expense'),
    ]);
}

export function findLine(context: UnitContext, id: string) {
  return selectLines(context, selectLineRows(context).where('id', '=', id))
    .select(
      sql<string[]>`array(select statement_id::text from bank_statement_lines where line_id = line.id)`.as(
        'statementIds',
      ),
    )
    .executeTakeFirst();
}
export type LineRow = NonNullable<Awaited<ReturnType<typeof findLine>>>;

export function findLines(context: UnitContext, statementId: string, filter: LineQuery) {
  let rows = selectLineRows(context).where(
    sql<boolean>`id in (select line_id from bank_statement_lines where statement_id = ${statementId})`,
  );
  if (filter.status) rows = rows.where('status', '=', filter.status);
  if (filter.cursor) {
    rows = rows.where(
      sql<boolean>`(date, sequence) > (${sql.join(decodeCursor(filter.cursor, sortKeySchema))})`,
    );
  }
  const page = rows.orderBy('date').orderBy('sequence').limit(getPageLimit(filter));
  return selectLines(context, page).orderBy('date').orderBy('sequence').execute();
}
