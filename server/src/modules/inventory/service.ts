import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { recordActivity } from '../activity/index.js';
import { getPerson } from '../people/index.js';
import { reserveNumbers } from '../units/index.js';
import { findMaterials, findMaterialsByIds, insertMaterialBatches, type MaterialBatch } from './queries.js';
import type { Material, MaterialQuery, MaterialTransaction, ReceiveMaterialsInput } from './schemas.js';
import { upsertCatalogueTitles } from './titleQueries.js';
import { getMaterialTitle, saveTitleByName } from './titleService.js';
import { findMaterialTransactions, type MaterialTransactionFilter } from './transactionQueries.js';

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

export function isHeldTextbook({ status, format }: Material): boolean {
  return status === 'withdrawn' && format === 'digital';
}

/** The copies that a student holds or has reserved. Only a held digital copy gives its link and its PDF. */
export async function listStudentMaterials(
  context: UnitContext,
  studentId: string,
  query: PageQuery,
): Promise<Page<Material>> {
  await getPerson(context, studentId, 'student');
  const page = await listMaterials(context, { ...query, studentId });
  const items = page.items.map((material) =>
    isHeldTextbook(material) ? material : { ...material, textbookUrl: null, pdfKey: null },
  );
  return { ...page, items };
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
async function addCopies(
  context: UnitContext,
  batches: MaterialBatch[],
  orderId: string | null = null,
): Promise<string[]> {
  const copyCount = batches.reduce((total, batch) => total + batch.quantity, 0);
  const firstNumber = await reserveNumbers(context, 'material', copyCount);
  return insertMaterialBatches(context, batches, firstNumber, orderId);
}

/** Adds the copies of an order's delivery to the unit's titles. */
export async function addOrderedCopies(
  context: UnitContext,
  orderId: string,
  lines: { catalogueItemId: string; qty: number }[],
): Promise<void> {
  const qtyByItemId = new Map(lines.map((line) => [line.catalogueItemId, line.qty]));
  const titles = await upsertCatalogueTitles(context, [...qtyByItemId.keys()]);
  const batches = titles.map((title) => ({
    titleId: title.id,
    quantity: qtyByItemId.get(title.catalogueItemId) ?? 0,
  }));
  await addCopies(context, batches, orderId);
}

async function receiveBatch(context: UnitContext, batch: MaterialBatch): Promise<Page<Material>> {
  const items = await findMaterialsByIds(context, await addCopies(context, [batch]));
  const [firstCopy] = items;
  if (firstCopy) {
    await recordActivity(context, {
      type: 'materials_received',
      parameters: { title: firstCopy.title, count: batch.quantity },
      entity: 'material',
      entityId: firstCopy.id,
    });
  }
  return { items, nextCursor: null };
}

export async function receiveMaterials(
  context: UnitContext,
  input: ReceiveMaterialsInput,
): Promise<Page<Material>> {
  return receiveBatch(context, { titleId: await saveTitleByName(context, input), quantity: input.quantity });
}

export async function receiveTitleCopies(
  context: UnitContext,
  id: string,
  quantity: number,
): Promise<Page<Material>> {
  const title = await getMaterialTitle(context, id);
  return receiveBatch(context, { titleId: title.id, quantity });
}
