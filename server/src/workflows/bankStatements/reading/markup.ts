import { z } from 'zod';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import { parseAmountCell } from '../../../fileFormats/sheets/amountCells.js';
import { dateSchema } from '../../../http/schemas.js';
import { createRowError, getCellValue } from './parsedStatement.js';

/** A parser gives an element that occurs once as an object, and a repeated one as an array. */
export function createListSchema<TItem>(itemSchema: z.ZodType<TItem>): z.ZodType<TItem[]> {
  return z.preprocess((value) => (value ? [value].flat() : []), z.array(itemSchema)).default([]);
}

/** Throws 400 `statement_damaged` when `parseText` throws, or its result lacks a required element. */
export function parseDocument<TDocument>(schema: z.ZodType<TDocument>, parseText: () => unknown): TDocument {
  try {
    return schema.parse(parseText());
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new InvalidFileError('statement_damaged', `statement is malformed: ${reason.slice(0, 200)}`);
  }
}

/** The day as written. The time and its zone are dropped, because banks mislabel the zone. */
export function findLocalDate(timestamp: string): string | undefined {
  return dateSchema.safeParse(/^(\d{4})-?(\d\d)-?(\d\d)/.exec(timestamp)?.slice(1).join('-')).data;
}

export function readLocalDate(timestamp: string, rowNumber: number): string {
  const date = findLocalDate(timestamp);
  if (!date) throw createRowError(rowNumber, timestamp);
  return date;
}

/** A single separator is the decimal one, be it a point or a comma. */
export function readDecimalAmount(text: string, currency: string, rowNumber: number): string {
  const result = parseAmountCell(text.replace(/^\+/, ''), text.includes(',') ? 'comma' : 'point', currency);
  return getCellValue(result, rowNumber, text);
}
