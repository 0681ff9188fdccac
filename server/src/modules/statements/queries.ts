import { sql } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { StatementLine } from './lines.js';

export type StatementKind = 'pay' | 'royalty';

export interface StatementFilter {
  kind: StatementKind;
  id?: string;
  teacherId?: string;
  month?: string;
}

export interface NewStatement {
  kind: StatementKind;
  teacherId?: string;
  /** YYYY-MM */
  month: string;
  lines: StatementLine[];
}

function selectStatements({ database, unit }: UnitContext, { kind, id, teacherId, month }: StatementFilter) {
  let query = database
    .selectFrom('statements')
    .where('statements.unitId', '=', unit.id)
    .where('statements.kind', '=', kind);
  if (id) query = query.where('statements.id', '=', id);
  if (teacherId) query = query.where('statements.teacherId', '=', teacherId);
  if (month) query = query.where('statements.month', '=', month);
  return query;
}

/** In the order of issue. The caller checks that the actor may read them. */
export function findStatements(context: UnitContext, filter: StatementFilter) {
  return selectStatements(context, filter)
    .select(['id', 'unitId', 'teacherId', 'month', 'total', 'issuedAt'])
    .orderBy('sequence')
    .execute();
}
export type Statement = Awaited<ReturnType<typeof findStatements>>[number];

/** The lines of the statements that match `filter`, in the order of issue. */
export function findStatementLines(context: UnitContext, filter: StatementFilter) {
  return selectStatements(context, filter)
    .innerJoin('statementLines', 'statementLines.statementId', 'statements.id')
    .select(['statementId', 'type', 'sourceId', 'date', 'description', 'quantity', 'rate', 'amount'])
    .orderBy('sequence')
    .orderBy('position')
    .execute();
}

export type StatementValues = NewStatement & { id: string; unitId: string; total: string };

/** Skips a statement whose month already has one. */
export function insertStatements({ database, now }: Context, statements: StatementValues[]) {
  return database
    .insertInto('statements')
    .values(
      statements.map(({ id, unitId, kind, teacherId, month, total }) => ({
        id,
        unitId,
        kind,
        teacherId,
        month,
        total,
        issuedAt: now,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'unitId', 'teacherId', 'month', 'total', 'issuedAt'])
    .execute();
}

export async function insertStatementLines({ database }: Context, statements: StatementValues[]) {
  const rows = statements.flatMap(({ id, unitId, lines }) =>
    lines.map((line, position) => ({ ...line, unitId, statementId: id, position })),
  );
  await sql`
    insert into statement_lines
      (unit_id, statement_id, position, type, source_id, date, description, quantity, rate, amount)
    select line.*
    from jsonb_to_recordset(${JSON.stringify(rows)}) as line (
      "unitId" uuid, "statementId" uuid, position integer, type text, "sourceId" uuid, date date, description text,
      quantity numeric, rate numeric, amount numeric)`.execute(database);
}

export async function deleteStatement({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('statements').where('unitId', '=', unit.id).where('id', '=', id).execute();
}
