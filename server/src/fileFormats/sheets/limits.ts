import { HttpError } from '../../errors/httpErrors.js';

export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
/** Where reading stops. It leaves room for titles and an empty row after each student. */
export const MAX_ROW_NUMBER = 2 * MAX_ROW_COUNT + 100;
/** Over all sheets, empty cells included. With MAX_TEXT_LENGTH it bounds the memory of one import. */
export const MAX_CELL_COUNT = 1_000_000;
/** An XLSX stores a repeated text once, so the file's size does not bound the length of its cells. */
export const MAX_TEXT_LENGTH = 10_000_000;

export function createTableSizeError(): HttpError {
  const limits = `${MAX_ROW_COUNT} rows, ${MAX_COLUMN_COUNT} columns, ${MAX_CELL_COUNT} cells or ${MAX_TEXT_LENGTH} characters`;
  return new HttpError(413, 'import_too_many_rows', `file has more than ${limits}`);
}
