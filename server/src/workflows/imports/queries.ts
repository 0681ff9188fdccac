import { subDays } from 'date-fns';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { Imports } from '../../database/schema.generated.js';

export function insertImport(
  { database, unit, now }: UnitContext,
  values: Pick<Insertable<Imports>, 'fileName' | 'sheet' | 'options'>,
) {
  return database
    .insertInto('imports')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findImport({ database, unit }: UnitContext, id: string) {
  return database
    .selectFrom('imports')
    .selectAll()
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function updateImportRow({ database }: UnitContext, id: string, values: Updateable<Imports>) {
  await database.updateTable('imports').set(values).where('id', '=', id).execute();
}

/** Held until the transaction ends, so that two commits of one file cannot both find its people new. */
export async function lockUnitImports({ database, unit }: UnitContext) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`imports ${unit.id}`}, 0))`.execute(database);
}

const IMPORT_RETENTION_DAYS = 1;

export async function deleteExpiredImports({ database, now }: Context) {
  await database.deleteFrom('imports').where('createdAt', '<', subDays(now, IMPORT_RETENTION_DAYS)).execute();
}

export function findActiveAccountHolders({ database, unit }: UnitContext, personIds: string[]) {
  return database
    .selectFrom('users')
    .select('personId')
    .where('unitId', '=', unit.id)
    .where('active', '=', true)
    .where(sql<boolean>`person_id = any(${personIds}::uuid[])`)
    .$narrowType<{ personId: string }>()
    .execute();
}
