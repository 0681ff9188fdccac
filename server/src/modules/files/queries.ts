import { sql } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';

const CHUNK_BYTES = 64 * 1024;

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

/** Checks no access: the caller reads `keys` from records that it may see. */
export async function findFiles({ database }: Context, keys: string[]): Promise<Map<string, StoredFile>> {
  // One row per chunk, because pg takes several times a value's size in memory to decode it.
  const chunks = await database
    .selectFrom('files')
    .crossJoinLateral(sql`generate_series(0, length(content), ${sql.lit(CHUNK_BYTES)})`.as('byteOffset'))
    .select(['key', 'name', 'contentType'])
    .select([sql<number>`length(content)`.as('byteCount'), sql<number>`byte_offset`.as('byteOffset')])
    .select(sql<Buffer>`substring(content from byte_offset + 1 for ${sql.lit(CHUNK_BYTES)})`.as('bytes'))
    .where(sql<boolean>`key = any(${keys})`)
    .execute();
  const filesByKey = new Map<string, StoredFile>();
  for (const { key, name, contentType, byteCount, byteOffset, bytes } of chunks) {
    const file = filesByKey.get(key) ?? { name, contentType, content: Buffer.alloc(byteCount) };
    bytes.copy(file.content, byteOffset);
    filesByKey.set(key, file);
  }
  return filesByKey;
}

export async function getFile(context: Context, key: string): Promise<StoredFile> {
  const file = (await findFiles(context, [key])).get(key);
  if (!file) throw new NotFoundError('file', key);
  return file;
}

export async function deleteFileRows({ database }: Context, keys: string[]) {
  await database.deleteFrom('files').where('key', 'in', keys).execute();
}
