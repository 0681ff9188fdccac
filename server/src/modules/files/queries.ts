import { sql } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';

export const CHUNK_BYTES = 256 * 1024;

export interface StoredFile {
  name: string;
  contentType: string;
  content: Buffer;
}

export async function insertFiles({ database, unit }: UnitContext, files: (StoredFile & { key: string })[]) {
  await database
    .insertInto('files')
    .values(
      files.map(({ key, name, contentType, content }) => ({
        key,
        name,
        contentType,
        content,
        unitId: unit.id,
      })),
    )
    .execute();
}

/** Checks no access: the caller reads `key` from a record that it may see. */
export async function getFile({ database }: Context, key: string): Promise<StoredFile> {
  // One row per chunk, because pg takes several times a value's size in memory to decode it.
  const chunks = await database
    .selectFrom('files')
    .crossJoinLateral(sql`generate_series(0, length(content), ${sql.lit(CHUNK_BYTES)})`.as('byteOffset'))
    .select(['name', 'contentType'])
    .select(sql<Buffer>`substring(content from byte_offset + 1 for ${sql.lit(CHUNK_BYTES)})`.as('content'))
    .where('key', '=', key)
    .orderBy(sql`byte_offset`)
    .execute();
  if (!chunks[0]) throw new NotFoundError('file', key);
  return { ...chunks[0], content: Buffer.concat(chunks.map((chunk) => chunk.content)) };
}

export function getFileMetadata({ database }: Context, key: string) {
  return database
    .selectFrom('files')
    .select(['name', 'contentType', sql<number>`length(content)`.as('byteLength')])
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => new NotFoundError('file', key));
}

export async function getFileChunk({ database }: Context, key: string, byteOffset: number): Promise<Buffer> {
  const { chunk } = await database
    .selectFrom('files')
    .select(sql<Buffer>`substring(content from ${byteOffset + 1} for ${sql.lit(CHUNK_BYTES)})`.as('chunk'))
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => new NotFoundError('file', key));
  return chunk;
}

export async function deleteFileRows({ database }: Context, keys: string[]) {
  await database.deleteFrom('files').where('key', 'in', keys).execute();
}
