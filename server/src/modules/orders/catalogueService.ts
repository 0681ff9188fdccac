import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { normalizeAmount } from '../../values/money.js';
import {
  findCatalogueItems,
  findCatalogueItemsByIds,
  findUnitCurrencies,
  insertCatalogueItem,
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

function normalizePrices(prices: CataloguePriceInput[]): CataloguePriceInput[] {
  return prices.map(({ currency, unitPrice, studentPrice }, index) => ({
    currency,
    unitPrice: unitPrice && normalizeAmount(unitPrice, currency, `prices.${index}.unitPrice`),
    studentPrice: studentPrice && normalizeAmount(studentPrice, currency, `prices.${index}.studentPrice`),
  }));
}

export async function createCatalogueItem(
  context: UnitContext,
  { prices, ...columns }: CreateCatalogueItemInput,
): Promise<CatalogueItem> {
  const { id } = await insertCatalogueItem(context, columns);
  if (prices) await replaceCataloguePrices(context, id, normalizePrices(prices));
  return getCatalogueItem(context, id);
}

export async function updateCatalogueItem(
  context: UnitContext,
  id: string,
  { prices, ...columns }: UpdateCatalogueItemInput,
): Promise<CatalogueItem> {
  if (!(await updateCatalogueItemRow(context, id, columns))) throw new NotFoundError('catalogueItem', id);
  if (prices) await replaceCataloguePrices(context, id, normalizePrices(prices));
  return getCatalogueItem(context, id);
}
