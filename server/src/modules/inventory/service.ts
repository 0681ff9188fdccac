import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { normalizeAmount } from '../../values/money.js';
import { recordActivity } from '../activity/index.js';
import { getPerson } from '../people/index.js';
import { reserveNumbers } from '../units/index.js';
import { findMaterials, findMaterialsByIds, insertMaterialBatches, type MaterialBatch } from './queries.js';
import type {
  IssuableMaterial,
  IssuableMaterialQuery,
  Material,
  MaterialQuery,
  MaterialTitle,
  MaterialTitleQuery,
  MaterialTransaction,
  ReceiveMaterialsInput,
  UpdateMaterialTitleInput,
} from './schemas.js';
import {
  findIssuableMaterials,
  findMaterialTitle,
  findMaterialTitles,
  getIssuableSortKey,
  updateTitleCopies,
} from './titleQueries.js';
import { findMaterialTransactions, type MaterialTransactionFilter } from './transactionQueries.js';

function normalizePrice({ unit }: UnitContext, price: string): string {
  return normalizeAmount(price, unit.currency, 'price');
}

export async function getMaterial(context: UnitContext, id: string): Promise<Material> {
  const [material] = await findMaterialsByIds(context, [id]);
  if (!material) throw new NotFoundError('material', id);
  return material;
}

export async function listMaterials(
  context: UnitContext,
  query: MaterialQuery & { studentId?: string },
): Promise<Page<Material>> {
  return toPage(await findMaterials(context, query), query.limit, (material) => [material.number]);
}

/** The copies that a student holds or has reserved. Only a held digital copy gives its link. */
export async function listStudentMaterials(
  context: UnitContext,
  studentId: string,
  query: PageQuery,
): Promise<Page<Material>> {
  await getPerson(context, studentId, 'student');
  const page = await listMaterials(context, { ...query, studentId });
  const items = page.items.map((material) => {
    const isTextbook = material.status === 'withdrawn' && material.format === 'digital';
    return isTextbook ? material : { ...material, textbookUrl: null };
  });
  return { ...page, items };
}

export async function listMaterialTitles(
  context: UnitContext,
  query: MaterialTitleQuery,
): Promise<Page<MaterialTitle>> {
  const titles = await findMaterialTitles(context, query);
  return toPage(titles, query.limit, (title) => [title.searchTitle, title.format]);
}

export async function listIssuableMaterials(
  context: UnitContext,
  query: IssuableMaterialQuery,
): Promise<Page<IssuableMaterial>> {
  return toPage(await findIssuableMaterials(context, query), query.limit, getIssuableSortKey);
}

export async function getMaterialTitle(context: UnitContext, materialId: string): Promise<MaterialTitle> {
  const title = await findMaterialTitle(context, materialId);
  if (!title) throw new NotFoundError('material', materialId);
  return title;
}

/** Changes every copy of the title. Existing invoices keep their amounts. */
export async function updateMaterialTitle(
  context: UnitContext,
  materialId: string,
  input: UpdateMaterialTitleInput,
): Promise<MaterialTitle> {
  const price = input.price && normalizePrice(context, input.price);
  await updateTitleCopies(context, materialId, { ...input, price });
  const title = await getMaterialTitle(context, materialId);
  await recordActivity(context, {
    type: 'material_title_updated',
    parameters: { title: title.title },
    entity: 'material',
    entityId: title.id,
  });
  return title;
}

export async function listMaterialTransactions(
  context: UnitContext,
  filter: MaterialTransactionFilter,
  query: PageQuery,
): Promise<Page<MaterialTransaction>> {
  const transactions = await findMaterialTransactions(context, filter, query);
  return toPage(transactions, query.limit, (transaction) => [transaction.sequence]);
}

export async function listMaterialHistory(
  context: UnitContext,
  materialId: string,
  query: PageQuery,
): Promise<Page<MaterialTransaction>> {
  await getMaterial(context, materialId);
  return listMaterialTransactions(context, { materialId }, query);
}

export async function listStudentMaterialHistory(
  context: UnitContext,
  studentId: string,
  query: PageQuery,
): Promise<Page<MaterialTransaction>> {
  await getPerson(context, studentId, 'student');
  return listMaterialTransactions(context, { studentId }, query);
}

/** Adds available copies, each with a receive entry, and returns their ids. */
export async function addCopies(
  context: UnitContext,
  batches: MaterialBatch[],
  orderId: string | null = null,
): Promise<string[]> {
  const copyCount = batches.reduce((total, batch) => total + batch.quantity, 0);
  const firstNumber = await reserveNumbers(context, 'material', copyCount);
  return insertMaterialBatches(context, batches, firstNumber, orderId);
}

export async function receiveMaterials(
  context: UnitContext,
  input: ReceiveMaterialsInput,
): Promise<Page<Material>> {
  const ids = await addCopies(context, [{ ...input, price: normalizePrice(context, input.price) }]);
  const items = await findMaterialsByIds(context, ids);
  const [firstCopy] = items;
  if (firstCopy) {
    await recordActivity(context, {
      type: 'materials_received',
      parameters: { title: input.title, count: input.quantity },
      entity: 'material',
      entityId: firstCopy.id,
    });
  }
  return { items, nextCursor: null };
}
