import { randomUUID } from 'node:crypto';
import type { Context, UnitContext } from '../../context.js';
import { deleteFileRows, insertFiles, type StoredFile } from './queries.js';

export async function storeFile(context: UnitContext, file: StoredFile): Promise<string> {
  const key = randomUUID();
  await insertFiles(context, [{ ...file, key }]);
  return key;
}

/** Stores each record's `file` in one statement, and returns the records with `fileKey` in its place. */
export async function storeFiles<TRecord extends { file: StoredFile }>(
  context: UnitContext,
  records: TRecord[],
): Promise<(Omit<TRecord, 'file'> & { fileKey: string })[]> {
  if (records.length === 0) return [];
  const keyedRecords = records.map(({ file, ...record }) => ({ file, record, key: randomUUID() }));
  await insertFiles(
    context,
    keyedRecords.map(({ file, key }) => ({ ...file, key })),
  );
  return keyedRecords.map(({ record, key }) => ({ ...record, fileKey: key }));
}

export async function deleteFiles(context: Context, keys: string[]): Promise<void> {
  if (keys.length > 0) await deleteFileRows(context, keys);
}
