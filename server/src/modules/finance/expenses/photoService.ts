import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import { contentTypes, getBinaryType } from '../../../fileFormats/fileTypes.js';
import type { FileResponse, UploadedFile } from '../../../http/defineRoute.js';
import { deleteFiles, openFile, storeFile } from '../../files/index.js';
import { assertPeriodOpen } from '../periodLock.js';
import { updateExpenseRow } from './expenseQueries.js';
import type { Expense } from './expenseSchemas.js';
import { getExpense, recordExpenseActivity } from './expenseService.js';

/** An expense of a locked period can get its first photo, and cannot lose one. */
async function setPhotoKey(context: UnitContext, expense: Expense, photoKey: string | null): Promise<void> {
  if (expense.photoKey) await assertPeriodOpen(context, expense.date);
  await updateExpenseRow(context, expense.id, { photoKey });
  if (expense.photoKey) await deleteFiles(context, [expense.photoKey]);
  await recordExpenseActivity(context, 'expense_updated', expense);
}

export async function attachExpensePhoto(
  context: UnitContext,
  id: string,
  { content }: UploadedFile,
): Promise<Expense> {
  const expense = await getExpense(context, id);
  const type = getBinaryType(content);
  if (type !== 'jpg' && type !== 'png')
    throw new InvalidFileError('photo_unsupported', 'file must be a JPEG or PNG');
  const photoKey = await storeFile(context, {
    name: `expense.${type}`,
    contentType: contentTypes[type],
    content,
  });
  await setPhotoKey(context, expense, photoKey);
  return { ...expense, photoKey };
}

export async function deleteExpensePhoto(context: UnitContext, id: string): Promise<void> {
  const expense = await getExpense(context, id);
  if (expense.photoKey) await setPhotoKey(context, expense, null);
}

export async function openExpensePhoto(context: UnitContext, id: string): Promise<FileResponse> {
  const { photoKey } = await getExpense(context, id);
  if (!photoKey) throw new NotFoundError('photo of expense', id);
  return openFile(context, photoKey);
}
