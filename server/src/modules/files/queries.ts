import type { Context, UnitContext } from '../../context.js';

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
export function getFile({ database }: Context, key: string): Promise<StoredFile> {
  return database
    .selectFrom('files')
    .select(['name', 'contentType', 'content'])
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
}

export async function deleteFileRows({ database }: Context, keys: string[]) {
  await database.deleteFrom('files').where('key', 'in', keys).execute();
}
