import { InvalidFileError } from '../../../fileFormats/errors.js';
import type { Cell, CellResult } from '../../../fileFormats/sheets/cells.js';
import type { Sheet } from '../../../fileFormats/sheets/readSheets.js';
import type { SheetLayout } from '../schemas.js';

const MAX_MEMO_LENGTH = 300;

export interface ParsedLine {
  /** The bank's local day. */
  date: string;
  /** Negative for a debit. */
  amount: string;
  memo: string;
  account: string | null;
  /** The bank's id of the transaction. Some banks repeat or omit it. */
  reference: string | null;
}

export interface ParsedStatement {
  lines: ParsedLine[];
  /** The ends of the period that the file declares. */
  periodDates?: string[];
  sheet?: Sheet;
  layout?: SheetLayout;
}

/** Joins the parts of a description, without those that another part contains. */
export function joinMemo(parts: (string | undefined)[]): string {
  const texts = [...new Set(parts.map((part = '') => part.replace(/[\s\p{Cc}]+/gu, ' ').trim()))];
  const memo = texts
    .filter((text) => text && !texts.some((other) => other !== text && other.includes(text)))
    .join(' - ');
  return [...memo].slice(0, MAX_MEMO_LENGTH).join('');
}

export function createCurrencyError(fileCurrency: string, unitCurrency: string): InvalidFileError {
  const message = `statement currency is ${fileCurrency}, unit currency is ${unitCurrency}`;
  return new InvalidFileError('statement_currency_mismatch', message, { fileCurrency, unitCurrency });
}

export function assertCurrency(fileCurrency: string | undefined, unitCurrency: string): void {
  if (fileCurrency && fileCurrency.toUpperCase() !== unitCurrency) {
    throw createCurrencyError(fileCurrency, unitCurrency);
  }
}

/** `rowNumber` is a sheet's row, or the position of a transaction in an OFX or CAMT file. */
export function createRowError(rowNumber: number, cell: Cell): InvalidFileError {
  const value = String(cell).slice(0, 80);
  const message = `row ${rowNumber} has no valid date or amount in "${value}"`;
  return new InvalidFileError('statement_row_invalid', message, { rowNumber, value });
}

export function createDirectionError(rowNumber: number): InvalidFileError {
  const message = `row ${rowNumber} has an unsigned amount, and a direction that is neither credit nor debit`;
  return new InvalidFileError('statement_direction_unknown', message, { rowNumber });
}

export function getCellValue(result: CellResult, rowNumber: number, cell: Cell): string {
  if ('problem' in result) throw createRowError(rowNumber, cell);
  return result.value;
}
