import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { InvalidFieldError } from '../errors/httpErrors.js';
import { idSchema } from './schemas.js';

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

export function createPageSchema<TItem extends z.ZodType>(
  itemSchema: TItem,
): z.ZodObject<{ items: z.ZodArray<TItem>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query that was limited to `limit + 1` rows. */
export function toPage<TRow>(rows: TRow[], limit: number, getSortKey: (row: TRow) => unknown[]): Page<TRow> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

/** Reads back the sort key that `toPage` encoded. */
export function decodeCursor<TKey>(cursor: string, sortKeySchema: z.ZodType<TKey>): TKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidFieldError('cursor', 'invalid', 'cursor is not a nextCursor of this list');
  }
}

/** Reads the cursor of a list that is sorted by a bigint `sequence` column. */
export function decodeSequenceCursor(cursor: string): string {
  return decodeCursor(cursor, z.tuple([z.string().regex(/^\d{1,18}$/)]))[0];
}

/** `limit + 1` as a literal, for a frequent query: PostgreSQL replans a statement whose LIMIT is a parameter. */
export function getPageLimit({ limit }: Pick<PageQuery, 'limit'>): RawBuilder<number> {
  return sql.lit(limit + 1);
}

export const nameSortKeySchema = z.tuple([z.string(), idSchema]);
