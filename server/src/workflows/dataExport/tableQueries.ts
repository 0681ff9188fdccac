import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { requireCustomPlan } from '../../database/preparedStatements.js';
import { OMITTED_COLUMN_PATTERN, type ExportedTable } from './exportedTables.js';

export const BATCH_ROW_COUNT = 1_000;

export interface TableColumn {
  name: string;
  isNumeric: boolean;
}

/** Binary columns are left out: their content goes into the archive as files. */
export async function findColumns({ database }: UnitContext, tableName: string): Promise<TableColumn[]> {
  const { rows } = await sql<TableColumn>`
    select attname as name, typcategory = 'N' as is_numeric
    from pg_attribute join pg_type on pg_type.oid = atttypid
    where attrelid = ${tableName}::regclass and attnum > 0 and typname <> 'bytea'
    order by attnum`.execute(database);
  return rows.filter(({ name }) => !OMITTED_COLUMN_PATTERN.test(name));
}

function matchExportedRows({ unit }: UnitContext, { scope }: ExportedTable) {
  switch (scope) {
    case 'unit':
      return sql`unit_id = ${unit.id}`;
    case 'unitRow':
      return sql`id = ${unit.id}`;
    case 'franchisor':
      return sql.lit(unit.parentUnitId === null);
  }
}

/** Yields the unit's rows as text, BATCH_ROW_COUNT at a time. The cursor needs a transaction. */
export async function* readRowBatches(
  context: UnitContext,
  table: ExportedTable,
  columns: TableColumn[],
): AsyncGenerator<(string | null)[][]> {
  const { database } = context;
  const cells = columns.map(({ name }) => sql`${sql.id(name)}::text`);
  await requireCustomPlan(sql`
    declare exported_rows no scroll cursor for
    select to_json(array[${sql.join(cells)}]) as cells
    from ${sql.table(table.name)} where ${matchExportedRows(context, table)}
  `).execute(database);
  const fetchBatch = sql<{ cells: (string | null)[] }>`fetch ${sql.lit(BATCH_ROW_COUNT)} from exported_rows`;
  let rowCount: number;
  do {
    const { rows } = await requireCustomPlan(fetchBatch).execute(database);
    yield rows.map((row) => row.cells);
    rowCount = rows.length;
  } while (rowCount === BATCH_ROW_COUNT);
  await sql`close exported_rows`.execute(database);
}

export function findFileNames({ database, unit }: UnitContext) {
  return database.selectFrom('files').select(['key', 'name']).where('unitId', '=', unit.id).execute();
}
