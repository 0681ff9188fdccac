import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { normalizeAmount } from '../../values/money.js';
import { recordActivity } from '../activity/index.js';
import type {
  IssuableMaterial,
  IssuableMaterialQuery,
  MaterialTitle,
  MaterialTitleQuery,
  ReceiveMaterialsInput,
  UpdateMaterialTitleInput,
} from './schemas.js';
import {
  findIssuableMaterials,
  findMaterialTitle,
  findMaterialTitles,
  findTitleByName,
  getIssuableSortKey,
  getTitleSortKey,
  insertTitle,
  updateTitleRow,
  type TitleRow,
} from './titleQueries.js';

export async function listMaterialTitles(
  context: UnitContext,
  query: MaterialTitleQuery,
): Promise<Page<MaterialTitle>> {
  return toPage(await findMaterialTitles(context, query), query.limit, getTitleSortKey);
}

export async function listIssuableMaterials(
  context: UnitContext,
  query: IssuableMaterialQuery,
): Promise<Page<IssuableMaterial>> {
  return toPage(await findIssuableMaterials(context, query), query.limit, getIssuableSortKey);
}

export async function getMaterialTitle(context: UnitContext, id: string): Promise<TitleRow> {
  const title = await findMaterialTitle(context, id);
  if (!title) throw new NotFoundError('materialTitle', id);
  return title;
}

/** An unchanged price, or a link equal to the catalogue's, keeps following the catalogue. */
async function applyTitleChanges(
  context: UnitContext,
  title: TitleRow,
  changes: UpdateMaterialTitleInput,
): Promise<void> {
  const price = changes.price && normalizeAmount(changes.price, context.unit.currency, 'price');
  const isNewPrice = price !== undefined && !new Big(price).eq(title.price);
  await updateTitleRow(context, title.id, {
    title: changes.title,
    isbn: changes.isbn,
    textbookUrl: changes.textbookUrl === title.catalogueTextbookUrl ? null : changes.textbookUrl,
    ...(isNewPrice && { price, hasOwnPrice: true }),
  });
}

async function assertNameAvailable(context: UnitContext, title: TitleRow, name: string): Promise<void> {
  if (name === title.title) return;
  const existingTitle = await findTitleByName(context, name, title.format);
  if (existingTitle && existingTitle.id !== title.id) {
    throw new ConflictError('title_exists', `materialTitle ${existingTitle.id} is already named ${name}`, {
      title: existingTitle.title,
    });
  }
}

/** Existing invoices keep their amounts. */
export async function updateMaterialTitle(
  context: UnitContext,
  id: string,
  input: UpdateMaterialTitleInput,
): Promise<MaterialTitle> {
  const title = await getMaterialTitle(context, id);
  if (input.title) await assertNameAvailable(context, title, input.title);
  await applyTitleChanges(context, title, input);
  await recordActivity(context, {
    type: 'material_title_updated',
    parameters: { title: input.title ?? title.title },
    entity: 'material',
    entityId: title.id,
  });
  return getMaterialTitle(context, title.id);
}

/** Creates the title, or gives the title of that name and format the values that are not blank. Returns its id. */
export async function saveTitleByName(
  context: UnitContext,
  { title, format, price, isbn, textbookUrl }: ReceiveMaterialsInput,
): Promise<string> {
  const existingTitle = await findTitleByName(context, title, format);
  if (existingTitle) {
    const changes = { title, price, isbn: isbn ?? undefined, textbookUrl: textbookUrl ?? undefined };
    await applyTitleChanges(context, existingTitle, changes);
    return existingTitle.id;
  }
  const storedPrice = normalizeAmount(price, context.unit.currency, 'price');
  return (await insertTitle(context, { title, format, isbn, textbookUrl, price: storedPrice })).id;
}
