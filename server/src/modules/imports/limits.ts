import { HttpError } from '../../http/errors.js';

export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
/** Where reading stops. It leaves room for titles and an empty row after each student. */
export const MAX_ROW_NUMBER = 2 * MAX_ROW_COUNT + 100;

export function createTableSizeError(): HttpError {
  const message = `file has more than ${MAX_ROW_COUNT} rows or ${MAX_COLUMN_COUNT} columns`;
  return new HttpError(413, 'import_too_many_rows', message);
}
