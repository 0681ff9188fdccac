import type { RequestContext } from '../../../context.js';
import { ConflictError, InvalidFieldError } from '../../../errors/httpErrors.js';
import type { Page } from '../../../http/pagination.js';
import { getClass, getClassRow } from '../../classes/index.js';
import type { Order } from '../schemas.js';
import { createOrder } from '../service.js';
import { MAX_CLASS_BOOK_COUNT, type ClassBook, type PatchClassBooksInput } from './catalogueSchemas.js';
import { getCatalogueItems } from './catalogueService.js';
import { findClassBooks, replaceClassBooks } from './classBookQueries.js';

/** Stock and open orders serve every class that uses the book, so they cannot count twice. */
function calculateSuggestedQty(book: Omit<ClassBook, 'suggestedQty'>): number {
  if (!book.active) return 0;
  const demandCount = book.studentsWithoutCopyCount + book.otherStudentsWithoutCopyCount;
  const missingCount = Math.max(0, demandCount - book.availableCount - book.onOrderCount);
  return Math.min(missingCount, book.studentsWithoutCopyCount);
}

export async function listClassBooks(context: RequestContext, classId: string): Promise<Page<ClassBook>> {
  await getClass(context, classId);
  const books = await findClassBooks(context, classId);
  const items = books.map((book) => ({ ...book, suggestedQty: calculateSuggestedQty(book) }));
  return { items, nextCursor: null };
}

export async function setClassBooks(
  context: RequestContext,
  classId: string,
  catalogueItemIds: string[],
): Promise<Page<ClassBook>> {
  await getClassRow(context, classId);
  await getCatalogueItems(context, catalogueItemIds);
  await replaceClassBooks(context, classId, catalogueItemIds);
  return listClassBooks(context, classId);
}

export async function patchClassBooks(
  context: RequestContext,
  classId: string,
  { addedItemIds = [], removedItemIds = [] }: PatchClassBooksInput,
): Promise<Page<ClassBook>> {
  const storedIds = (await findClassBooks(context, classId)).map((book) => book.catalogueItemId);
  const itemIds = [...new Set([...storedIds, ...addedItemIds])].filter((id) => !removedItemIds.includes(id));
  if (itemIds.length > MAX_CLASS_BOOK_COUNT) {
    const message = `a class has at most ${MAX_CLASS_BOOK_COUNT} books, and the changes leave ${itemIds.length}`;
    throw new InvalidFieldError('addedItemIds', 'too_big', message);
  }
  return setClassBooks(context, classId, itemIds);
}

export async function createSuggestedOrder(context: RequestContext, classId: string): Promise<Order> {
  const { name } = await getClassRow(context, classId);
  const { items } = await listClassBooks(context, classId);
  const lines = items
    .filter((book) => book.suggestedQty > 0)
    .map(({ catalogueItemId, suggestedQty }) => ({ catalogueItemId, qty: suggestedQty }));
  if (lines.length === 0) {
    throw new ConflictError('nothing_to_order', `stock and open orders cover classId ${classId}`);
  }
  return createOrder(context, { lines, note: name });
}
