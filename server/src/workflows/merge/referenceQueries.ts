import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import {
  getReferenceColumns,
  personalTables,
  type PersonalTable,
  type ReferenceTarget,
} from '../privacy/index.js';

export interface MergePair {
  keptId: string;
  duplicateId: string;
}

async function deleteCollidingRows(
  { database }: UnitContext,
  [tableName, { uniqueKey = [], preference }]: [string, PersonalTable],
  column: string,
  { keptId, duplicateId }: MergePair,
): Promise<void> {
  if (!uniqueKey.includes(column)) return;
  const mergedKey = uniqueKey.map((keyColumn) =>
    keyColumn === column ? sql`${keptId}::uuid` : sql.ref(keyColumn),
  );
  const keptRowFirst = sql`${sql.ref(column)} = ${duplicateId}`;
  const ordering = preference ? sql`${sql.raw(preference)}, ${keptRowFirst}` : keptRowFirst;
  await sql`
    delete from ${sql.table(tableName)} where ctid = any(array(
      select (array_agg(ctid order by ${ordering}))[2] from ${sql.table(tableName)}
      where ${sql.ref(column)} in (${keptId}, ${duplicateId})
      group by ${sql.join(mergedKey)} having count(*) > 1))`.execute(database);
}

/** Points every reference of `targets` at the kept record. Returns the number of moved rows by table. */
export async function moveReferences(
  context: UnitContext,
  targets: ReferenceTarget[],
  pair: MergePair,
): Promise<Record<string, number>> {
  const { keptId, duplicateId } = pair;
  const rowCountByTable: Record<string, number> = {};
  for (const [tableName, table] of Object.entries(personalTables)) {
    const columns = getReferenceColumns(table, targets);
    if (table.isMoved === false || columns.length === 0) continue;
    for (const column of columns) await deleteCollidingRows(context, [tableName, table], column, pair);
    const references = columns.map((column) => sql.ref(column));
    const assignments = references.map(
      (column) => sql`${column} = case ${column} when ${duplicateId} then ${keptId} else ${column} end`,
    );
    const { numAffectedRows } = await sql`
      update ${sql.table(tableName)} set ${sql.join(assignments)}
      where ${duplicateId}::uuid in (${sql.join(references)})`.execute(context.database);
    rowCountByTable[tableName] = Number(numAffectedRows);
  }
  return rowCountByTable;
}

/** An activity refers to its record and its person without a foreign key. */
export async function moveActivities({ database, unit }: UnitContext, { keptId, duplicateId }: MergePair) {
  for (const column of ['entityId', 'personId'] as const) {
    await database
      .updateTable('activities')
      .set(column, keptId)
      .where('unitId', '=', unit.id)
      .where(column, '=', duplicateId)
      .execute();
  }
}

/** A task's deduplication key holds its record's id. Of two open tasks for one purpose, the duplicate's is completed. */
export async function moveTaskKeys({ database, unit }: UnitContext, { keptId, duplicateId }: MergePair) {
  const keptKey = sql`replace(tasks.deduplication_key, ${duplicateId}, ${keptId})`;
  await sql`
    update tasks set deduplication_key = ${keptKey}, done = exists (
      select from tasks as kept where unit_id = ${unit.id} and deduplication_key = ${keptKey} and not done)
    where unit_id = ${unit.id} and not done and strpos(deduplication_key, ${duplicateId}) > 0`.execute(
    database,
  );
}
