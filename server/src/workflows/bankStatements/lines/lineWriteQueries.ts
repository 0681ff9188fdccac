import { sql, type Insertable, type Updateable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { BankLineLinks, BankLines } from '../../../database/schema.generated.js';
import { preselectedPayerId } from './lineQueries.js';
import type { Line } from './lineSchemas.js';

export interface OpenLine extends Pick<Line, 'id' | 'date' | 'memo' | 'status' | 'payerId'> {
  /** The line's openAmount. */
  amount: string;
  /** True once a match of the line was undone, or its receipt voided. */
  requiresReview: boolean;
}

/** The statements' lines that are neither recorded nor ignored, oldest first. */
export async function findOpenLines({ database, unit }: UnitContext, statementIds: string[]) {
  const { rows } = await sql<OpenLine>`
    select id, date, memo, status, open_amount as amount, ${preselectedPayerId} as payer_id,
      requires_review or exists (select from bank_line_links where line_id = bank_lines.id) as requires_review
    from bank_lines join bank_line_states on line_id = id
    where unit_id = ${unit.id} and status not in ('recorded', 'ignored')
      and id in (select line_id from bank_statement_lines where statement_id = any(${statementIds}::uuid[]))
    order by date, sequence`.execute(database);
  return rows;
}

export async function updateSuggestions(
  { database }: UnitContext,
  suggestions: { id: string; candidates: object[]; isPreselected: boolean }[],
) {
  await sql`
    update bank_lines set candidates = suggestion.candidates, is_preselected = "isPreselected"
    from jsonb_to_recordset(${JSON.stringify(suggestions)}) as suggestion (id uuid, candidates jsonb, "isPreselected" boolean)
    where bank_lines.id = suggestion.id
      and (bank_lines.candidates, is_preselected) <> (suggestion.candidates, "isPreselected")`.execute(
    database,
  );
}

/** Also clears the lines' suggestions. */
export async function updateLines(
  { database }: UnitContext,
  ids: string[],
  values: Updateable<BankLines> = {},
) {
  await database
    .updateTable('bankLines')
    .set({ ...values, candidates: '[]', isPreselected: false })
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
}

export type Link = Omit<Insertable<BankLineLinks>, 'unitId'>;

export async function insertLinks(context: UnitContext, links: Link[]) {
  if (links.length === 0) return;
  await context.database
    .insertInto('bankLineLinks')
    .values(links.map((link) => ({ ...link, unitId: context.unit.id })))
    .execute();
  await updateLines(
    context,
    links.map(({ lineId }) => lineId),
  );
}

export async function insertPayerNames(
  { database, unit }: UnitContext,
  lineId: string,
  name: string,
  payerIds: string[],
) {
  await database
    .insertInto('bankPayerNames')
    .values(payerIds.map((payerId) => ({ unitId: unit.id, payerId, lineId, name })))
    .execute();
}

export async function deleteLinksAndNames({ database }: UnitContext, lineId: string) {
  await database.deleteFrom('bankLineLinks').where('lineId', '=', lineId).execute();
  await database.deleteFrom('bankPayerNames').where('lineId', '=', lineId).execute();
}
