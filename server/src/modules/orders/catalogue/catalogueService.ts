import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { normalizeAmount } from '../../../values/money.js';
import {
  findCatalogueItems,
  findCatalogueItemsByIds,
  findUnitCurrencies,
  insertCatalogueItem,
  lockAndFindItemByName,
  replaceCataloguePrices,
  updateCatalogueItemRow,
} from './catalogueQueries.js';
import type {
  CatalogueItem,
  CataloguePriceInput,
  CatalogueQuery,
  CreateCatalogueItemInput,
  UpdateCatalogueItemInput,
} from './catalogueSchemas.js';

export async function listCatalogueItems(
  context: UnitContext,
  query: CatalogueQuery,
): Promise<Page<CatalogueItem>> {
  return toPage(await findCatalogueItems(context, query), query.limit, (item) => [item.searchTitle, item.id]);
}

/** The currencies in which the catalogue needs prices. */
export async function listCatalogueCurrencies(context: UnitContext): Promise<{ currencies: string[] }> {
  return { currencies: (await findUnitCurrencies(context)).map((unit) => unit.currency) };
}

/** Throws 404 for the first of `ids` that is not in the catalogue. */
export async function getCatalogueItems(context: UnitContext, ids: string[]): Promise<CatalogueItem[]> {
  const items = await findCatalogueItemsByIds(context, ids);
  const missingId = ids.find((id) => !items.some((item) => item.id === id));
  if (missingId) throw new NotFoundError('catalogueItem', missingId);
  return items;
}

export async function getCatalogueItem(context: UnitContext, id: string): Promise<CatalogueItem> {
  const [item] = await findCatalogueItemsByIds(context, [id]);
  if (!item) throw new NotFoundError('catalogueItem', id);
  return item;
}

function normalizePrices(prices: CataloguePriceInput[], field = 'prices'): CataloguePriceInput[] {
  return prices.map(({ currency, unitPrice, studentPrice }, index) => ({
    currency,
    unitPrice: unitPrice && normalizeAmount(unitPrice, currency, `${field}.${index}.unitPrice`),
    studentPrice: studentPrice && normalizeAmount(studentPrice, currency, `${field}.${index}.studentPrice`),
  }));
}

async function assertNameAvailable(
  context: UnitContext,
  { id, title, format }: Pick<CatalogueItem, 'title' | 'format'> & { id?: string },
): Promise<void> {
  const existingItem = await lockAndFindItemByName(context, title, format, id);
  if (existingItem) {
    throw new ConflictError('title_exists', `catalogueItem ${existingItem.id} is already named ${title}`, {
      title: existingItem.title,
    });
  }
}

export async function createCatalogueItem(
  context: UnitContext,
  { prices, ...columns }: CreateCatalogueItemInput,
): Promise<CatalogueItem> {
  await assertNameAvailable(context, columns);
  const { id } = await insertCatalogueItem(context, columns);
  if (prices) await replaceCataloguePrices(context, id, normalizePrices(prices));
  return getCatalogueItem(context, id);
}

async function mergePrices(context: UnitContext, id: string, changes: CataloguePriceInput[]): Promise<void> {
  const { prices } = await getCatalogueItem(context, id);
  const priceByCurrency = new Map(prices.map((price) => [price.currency, price]));
  for (const change of changes) {
    const stored = priceByCurrency.get(change.currency) ?? { unitPrice: null, studentPrice: null };
    const { currency, unitPrice = stored.unitPrice, studentPrice = stored.studentPrice } = change;
    priceByCurrency.set(currency, { currency, unitPrice, studentPrice });
  }
  await replaceCataloguePrices(context, id, [...priceByCurrency.values()]);
}

export async function updateCatalogueItem(
  context: UnitContext,
  id: string,
  { prices, priceChanges, ...columns }: UpdateCatalogueItemInput,
): Promise<CatalogueItem> {
  const item = await getCatalogueItem(context, id);
  const { title = item.title } = columns;
  if (title !== item.title) await assertNameAvailable(context, { ...item, title });
  await updateCatalogueItemRow(context, id, columns);
  if (prices) await replaceCataloguePrices(context, id, normalizePrices(prices));
  if (priceChanges) await mergePrices(context, id, normalizePrices(priceChanges, 'priceChanges'));
  return getCatalogueItem(context, id);
}
