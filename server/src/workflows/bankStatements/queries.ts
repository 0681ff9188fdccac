import { sql, type Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { BankStatements } from '../../database/schema.generated.js';
import { decodeSequenceCursor, getPageLimit, type PageQuery } from '../../http/pagination.js';
import { isUnlinkedTransfer, transferDate } from './matching/matchQueries.js';
import type { StoredLine } from './pairLines.js';
import type { Statement } from './schemas.js';

// The expressions below read the row `bank_statements` of the enclosing query.
const statementLines = sql`bank_statement_lines
  join bank_lines on bank_lines.id = line_id
  join bank_line_states using (line_id)
  where statement_id = bank_statements.id`;

const totals = sql<Statement['totals']>`(
  select coalesce(json_agg(total order by status), '[]')
  from (select status, count(*), sum(amount)::text as amount from ${statementLines} group by status) as total)`;

const commitEffect = sql<Statement['commitEffect']>`(
  select json_build_object(
    'linkedCount', count(*) filter (where has_receipt),
    'createdCount', count(*) filter (where not has_receipt),
    'createdAmount', coalesce(sum(open_amount) filter (where not has_receipt), 0)::text,
    'waivedLateFee', coalesce(sum(waived_late_fee), 0)::text,
    'deferredCount', count(*) filter (
      where not has_receipt and date <= (select locked_through from settings where unit_id = bank_statements.unit_id)))
  from (
    select date, open_amount, candidates -> 0 ->> 'receiptIds' is not null as has_receipt,
      (candidates -> 0 ->> 'waivedLateFee')::numeric as waived_late_fee
    from ${statementLines} and status = 'matched') as matched)`;

function selectSummaries({ database, unit }: UnitContext) {
  return database
    .selectFrom('bankStatements')
    .select(['id', 'sequence', 'fileName', 'uploadedAt', 'startDate', 'endDate'])
    .select([
      sql<boolean>`coalesce(layout -> 'isComplete' = 'false', false)`.as('needsMapping'),
      sql<number>`(select count(*)::int from ${statementLines} and amount > 0)`.as('creditCount'),
      sql<number>`(select count(*)::int from ${statementLines} and status in ('matched', 'to_check', 'unknown'))`.as(
        'openCreditCount',
      ),
    ])
    .where('unitId', '=', unit.id);
}

export function findStatements(context: UnitContext, page: PageQuery) {
  let query = selectSummaries(context);
  if (page.cursor) query = query.where('sequence', '<', decodeSequenceCursor(page.cursor));
  return query.orderBy('sequence', 'desc').limit(getPageLimit(page)).execute();
}

export function findStatement(context: UnitContext, id: string) {
  return selectSummaries(context)
    .select(['repeatedLineCount', 'layout', totals.as('totals'), commitEffect.as('commitEffect')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findStatementRow(
  { database, unit }: UnitContext,
  column: 'id' | 'fileDigest',
  value: string,
) {
  return database
    .selectFrom('bankStatements')
    .select(['id', 'startDate', 'endDate', 'layout'])
    .where('unitId', '=', unit.id)
    .where(column, '=', value)
    .executeTakeFirst();
}
export type StatementRow = NonNullable<Awaited<ReturnType<typeof findStatementRow>>>;

export function findSheet({ database }: UnitContext, id: string) {
  return database.selectFrom('bankStatements').select('sheet').where('id', '=', id).executeTakeFirst();
}

/** The period's transfers that no line is linked to or suggests. A reversal has already taken its money back. */
function selectMissingTransfers({ database, unit }: UnitContext, { startDate, endDate }: StatementRow) {
  return database
    .selectFrom('receipts')
    .where('unitId', '=', unit.id)
    .where(isUnlinkedTransfer)
    .where(sql<boolean>`received_on >= ${startDate} and ${transferDate} between ${startDate} and ${endDate}`)
    .where(
      sql<boolean>`not exists (select from receipt_corrections where receipt_id = receipts.id and kind = 'reversal')`,
    ).where(sql<boolean>`id::text not in (
      select jsonb_array_elements_text(jsonb_path_query_array(jsonb_agg(candidates), '$[*][*].receiptIds[*]'))
      from bank_lines where unit_id = ${unit.id} and date between ${startDate} and ${endDate})`);
}

export async function countMissingTransfers(context: UnitContext, statement: StatementRow): Promise<number> {
  const { count } = await selectMissingTransfers(context, statement)
    .select(sql<number>`count(*)::int`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function findMissingTransfers(context: UnitContext, statement: StatementRow, page: PageQuery) {
  let query = selectMissingTransfers(context, statement)
    .select(['id', 'sequence', 'number', 'amount', 'method', 'receivedOn'])
    .select(sql<string>`(select name from payer_profiles where id = payer_id)`.as('payerName'));
  if (page.cursor) query = query.where('sequence', '>', decodeSequenceCursor(page.cursor));
  return query.orderBy('sequence').limit(getPageLimit(page)).execute();
}

export function insertStatement({ database, unit, now }: UnitContext, fileName: string, fileDigest: string) {
  return database
    .insertInto('bankStatements')
    .values({ unitId: unit.id, fileName, fileDigest, uploadedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateStatementRow(
  { database }: UnitContext,
  id: string,
  values: Updateable<BankStatements>,
) {
  await database.updateTable('bankStatements').set(values).where('id', '=', id).execute();
}

export async function clearSheets({ database }: UnitContext, ids: string[]) {
  await sql`update bank_statements set sheet = null, layout = null where id = any(${ids}::uuid[])`.execute(
    database,
  );
}

export async function deleteStatementRow({ database }: UnitContext, id: string) {
  await database.deleteFrom('bankStatements').where('id', '=', id).execute();
}

export function findLinesOnDates({ database, unit }: UnitContext, dates: string[]): Promise<StoredLine[]> {
  return database
    .selectFrom('bankLines')
    .select(['id', 'date', 'amount', 'memo', 'memoDigest', 'account', 'reference'])
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`date = any(${dates}::date[])`)
    .orderBy('sequence')
    .execute();
}

export async function insertStatementLines(
  { database, unit }: UnitContext,
  statementId: string,
  newLines: StoredLine[],
  repeatedIds: string[],
) {
  await sql`
    with inserted as (
      insert into bank_lines (unit_id, id, date, amount, memo, memo_digest, account, reference)
      select ${unit.id}, * from json_to_recordset(${JSON.stringify(newLines)})
        as line (id uuid, date date, amount numeric, memo text, "memoDigest" text, account text, reference text)
      returning id)
    insert into bank_statement_lines (unit_id, statement_id, line_id)
    select ${unit.id}, ${statementId}, id
    from (select id from inserted union all select unnest(${repeatedIds}::uuid[])) as line`.execute(database);
}

/** A line stays while another statement has it or it is linked, so a later upload cannot record it twice. */
export async function deleteStatementLines({ database }: UnitContext, statementId: string) {
  await sql`
    with removed as (delete from bank_statement_lines where statement_id = ${statementId} returning line_id)
    delete from bank_lines where id in (select line_id from removed)
      and not exists (select from bank_statement_lines where line_id = id and statement_id <> ${statementId})
      and not exists (select from bank_line_links where line_id = bank_lines.id)`.execute(database);
}
