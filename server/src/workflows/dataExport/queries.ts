import { sql, type Updateable } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { DataExports } from '../../database/schema.generated.js';
import { NotFoundError } from '../../errors/httpErrors.js';

const expiresAt = sql<Date>`created_at + interval '24 hours'`;

/** A unit has at most one export. */
export function findDataExport({ database, unit, now }: UnitContext) {
  const chunks = sql`from data_export_chunks where export_id = data_exports.id`;
  return database
    .selectFrom('dataExports')
    .selectAll()
    .select([
      expiresAt.as('expiresAt'),
      sql<number>`(select coalesce(sum(length(content)), 0)::float8 ${chunks})`.as('byteLength'),
      sql<number>`(select count(*)::int ${chunks})`.as('chunkCount'),
    ])
    .where('unitId', '=', unit.id)
    .where(expiresAt, '>', now)
    .executeTakeFirst();
}

export function insertDataExport({ database, unit, now }: UnitContext) {
  return database
    .insertInto('dataExports')
    .values({ unitId: unit.id, createdAt: now })
    .returningAll()
    .returning(expiresAt.as('expiresAt'))
    .executeTakeFirstOrThrow();
}

export async function updateDataExport({ database }: Context, id: string, values: Updateable<DataExports>) {
  await database.updateTable('dataExports').set(values).where('id', '=', id).execute();
}

/** A job that is still writing the export then fails on its next chunk. */
export async function deleteUnitDataExport({ database, unit }: UnitContext) {
  await database.deleteFrom('dataExports').where('unitId', '=', unit.id).execute();
}

export async function deleteExpiredDataExports({ database, now }: Context) {
  await database.deleteFrom('dataExports').where(expiresAt, '<=', now).execute();
}

export async function insertChunk(
  { database, unit }: UnitContext,
  exportId: string,
  chunkIndex: number,
  content: Buffer,
) {
  await database
    .insertInto('dataExportChunks')
    .values({ unitId: unit.id, exportId, chunkIndex, content })
    .execute();
}

export function getChunk({ database }: Context, exportId: string, chunkIndex: number) {
  return database
    .selectFrom('dataExportChunks')
    .select('content')
    .where('exportId', '=', exportId)
    .where('chunkIndex', '=', chunkIndex)
    .executeTakeFirstOrThrow(() => new NotFoundError('dataExport', exportId));
}

export async function deleteChunks({ database }: Context, exportId: string) {
  await database.deleteFrom('dataExportChunks').where('exportId', '=', exportId).execute();
}
