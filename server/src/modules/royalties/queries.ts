import { sql } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { StatementLine } from '../statements/index.js';
import type { MonthlyRevenue } from './draft.js';
import type { Terms, TermsInput } from './schemas.js';

/** Units with their terms, newest first. Without `unitId`, every unit that has terms. */
export function findAccounts({ database }: Context, unitId?: string) {
  const terms = sql<Terms[]>`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'startMonth', start_month, 'royaltyPct', royalty_pct, 'marketingPct', marketing_pct,
      'minimumAmount', minimum_amount::text) order by start_month desc), '[]')
    from royalty_terms where unit_id = units.id)`;
  const lastIssuedMonth = sql<string | null>`(
    select max(month) from statements where unit_id = units.id and kind = 'royalty')`;
  return database
    .selectFrom('units')
    .select(['id', 'name', 'currency', 'timeZone', terms.as('terms'), lastIssuedMonth.as('lastIssuedMonth')])
    .where(unitId ? sql<boolean>`id = ${unitId}` : sql<boolean>`id in (select unit_id from royalty_terms)`)
    .orderBy('searchName')
    .execute();
}
export type Account = Awaited<ReturnType<typeof findAccounts>>[number];

/** The issued statements of a unit or of a month, from the newest. */
export function findIssuedSummaries({ database }: Context, filter: { unitId?: string; month?: string }) {
  const baseAmount = sql<string>`(
    select coalesce(sum(quantity), 0) from statement_lines where statement_id = statements.id and type = 'royalty')`;
  return database
    .selectFrom('statements')
    .innerJoin('units', 'units.id', 'statements.unitId')
    .select([
      'statements.id',
      'unitId',
      'month',
      'currency',
      'total',
      'issuedAt',
      baseAmount.as('baseAmount'),
    ])
    .where('kind', '=', 'royalty')
    .where((row) => row.and(filter))
    .orderBy('month', 'desc')
    .execute();
}

/** The months whose revenue a unit's draft covers, as the half-open range of their dates. */
export interface DraftRange {
  unitId: string;
  startDate: string;
  endDate: string;
}

function selectRanges(ranges: DraftRange[]) {
  return sql`jsonb_to_recordset(${JSON.stringify(ranges)}) as ranges ("unitId" uuid, "startDate" date, "endDate" date)`;
}

export async function findMonthlyRevenues({ database }: Context, ranges: DraftRange[]) {
  // Grouping by date first follows the index, and formats one month per day rather than per receipt.
  const { rows } = await sql<MonthlyRevenue & { unitId: string }>`
    select ranges."unitId", months.* from ${selectRanges(ranges)}, lateral (
      select to_char(date, 'YYYY-MM') as month, sum(amount) as amount
      from (
        select date, sum(amount) as amount from revenue_entries
        where unit_id = ranges."unitId" and date >= ranges."startDate" and date < ranges."endDate"
        group by date
      ) as days
      group by 1
    ) as months`.execute(database);
  return rows;
}

export async function findStatedLines({ database }: Context, ranges: DraftRange[]) {
  const { rows } = await sql<StatementLine & { unitId: string }>`
    select unit_id, type, source_id, date, description, quantity, rate, amount
    from ${selectRanges(ranges)}
    join statements on statements.unit_id = ranges."unitId" and kind = 'royalty'
    join statement_lines using (unit_id)
    where statement_id = statements.id and type in ('royalty', 'marketing')
      and date >= ranges."startDate" and date < ranges."endDate"`.execute(database);
  return rows;
}

export function upsertTerms({ database, unit }: UnitContext, values: TermsInput) {
  return database
    .insertInto('royaltyTerms')
    .values({ ...values, unitId: unit.id })
    .onConflict((conflict) => conflict.columns(['unitId', 'startMonth']).doUpdateSet(values))
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function deleteTermsRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('royaltyTerms').where('unitId', '=', unit.id).where('id', '=', id).execute();
}
