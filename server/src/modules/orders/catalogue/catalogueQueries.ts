import { sql, type Insertable, type Updateable } from 'kysely';
import { z } from 'zod';
import { hasPermission } from '../../../access/roles.js';
import type { Context, UnitContext } from '../../../context.js';
import type { CatalogueItems, CataloguePrices, MaterialFormat } from '../../../database/schema.generated.js';
import { matchSearch } from '../../../database/search.js';
import { decodeCursor } from '../../../http/pagination.js';
import { idSchema } from '../../../http/schemas.js';
import type { CatalogueItem, CatalogueQuery } from './catalogueSchemas.js';

/** A unit's staff see the prices in their own currency only. */
function selectCatalogueItems({ database, actor, unit }: UnitContext) {
  const currencyMatch = hasPermission(actor, 'catalogue.manage')
    ? sql`true`
    : sql`currency = ${unit.currency}`;
  return database
    .selectFrom('catalogueItems')
    .selectAll()
    .select(
      sql<CatalogueItem['prices']>`(
        select coalesce(json_agg(json_build_object(
          'currency', currency, 'unitPrice', unit_price::text, 'studentPrice', student_price::text
        ) order by currency), '[]')
        from catalogue_prices where catalogue_item_id = catalogue_items.id and ${currencyMatch})`.as(
        'prices',
      ),
    );
}

export function findCatalogueItemsByIds(context: UnitContext, ids: string[]) {
  return selectCatalogueItems(context)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

export function findCatalogueItems(context: UnitContext, { active, search, cursor, limit }: CatalogueQuery) {
  let query = selectCatalogueItems(context);
  if (active !== undefined) query = query.where('active', '=', active);
  if (search) {
    const isbnMatch = sql`replace(isbn, '-', '') = ${search.replaceAll('-', '')}`;
    query = query.where(sql<boolean>`(${matchSearch('searchTitle', search)} or ${isbnMatch})`);
  }
  if (cursor) {
    const [searchTitle, id] = decodeCursor(cursor, z.tuple([z.string(), idSchema]));
    query = query.where(sql<boolean>`(search_title, id) > (${searchTitle}, ${id})`);
  }
  return query
    .orderBy('searchTitle')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

export function findUnitCurrencies({ database }: Context) {
  return database.selectFrom('units').select('currency').distinct().orderBy('currency').execute();
}

export function insertCatalogueItem({ database }: Context, values: Insertable<CatalogueItems>) {
  return database.insertInto('catalogueItems').values(values).returning('id').executeTakeFirstOrThrow();
}

export function updateCatalogueItemRow(
  { database }: Context,
  id: string,
  values: Updateable<CatalogueItems>,
) {
  return database
    .updateTable('catalogueItems')
    .set({ ...values, id })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
}

export async function replaceCataloguePrices(
  { database }: Context,
  catalogueItemId: string,
  prices: Omit<Insertable<CataloguePrices>, 'catalogueItemId'>[],
) {
  await database.deleteFrom('cataloguePrices').where('catalogueItemId', '=', catalogueItemId).execute();
  if (prices.length === 0) return;
  await database
    .insertInto('cataloguePrices')
    .values(prices.map((price) => ({ ...price, catalogueItemId })))
    .execute();
}

/** The catalogue belongs to no unit, so this takes its own lock, which reads and foreign keys do not wait for. */
export async function lockAndFindItemByName(
  { database }: Context,
  name: string,
  format: MaterialFormat,
  ignoredId?: string,
) {
  await sql`lock table catalogue_items in share row exclusive mode`.execute(database);
  return database
    .selectFrom('catalogueItems')
    .select(['id', 'title'])
    .where('searchTitle', '=', sql<string>`to_search_text(${name})`)
    .where('format', '=', format)
    .where('id', 'is distinct from', ignoredId ?? null)
    .executeTakeFirst();
}
