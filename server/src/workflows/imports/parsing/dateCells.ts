import { isExists } from 'date-fns';
import { addCalendarDays } from '../../../values/dates.js';
import { getLocale, languageSchema } from '../../../values/language.js';
import { toWords } from '../../../values/words.js';
import type { DayOrder, ProblemCode } from '../schemas.js';
import type { Cell } from './cells.js';

export type CellResult = { value: string } | { problem: ProblemCode };

const TIME_SUFFIX = /(?:T|,? )\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$|^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
// Five digits cover 1927 to 2173. Four digits are more likely a year alone.
const SERIAL_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';

const monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
  languageSchema.options.flatMap((language) =>
    toWords(new Date(2024, monthIndex, 15).toLocaleString(getLocale(language), { month: 'long' })),
  ),
);

function removeTime(cell: Cell): string {
  return String(cell).replace(TIME_SUFFIX, '');
}

/** A two-digit year is the latest one that is not after `latestYear`. */
function toDate(
  [yearText = '', monthText = '', dayText = '']: (string | undefined)[],
  latestYear: number,
): CellResult {
  const year =
    yearText.length === 2 ? latestYear - ((latestYear - Number(yearText)) % 100) : Number(yearText);
  if (year < 1900 || year >= 2200) return { problem: 'invalid_date' };
  if (!isExists(year, Number(monthText) - 1, Number(dayText))) return { problem: 'nonexistent_date' };
  return { value: `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}` };
}

/** Such as "12-Mar-2011", "March 12th, 2011" or "12 de março de 2011". */
function parseNamedMonth(text: string, latestYear: number): CellResult {
  const words = toWords(text).filter((word) => word.length >= 3);
  const monthIndex = monthNames.findIndex((names) =>
    names.some((name) => words.some((word) => name.startsWith(word))),
  );
  const [day, year, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (monthIndex < 0 || !day || !year || otherNumbers.length > 0) return { problem: 'invalid_date' };
  const month = String(monthIndex + 1);
  return toDate(day.length === 4 ? [day, month, year] : [year, month, day], latestYear);
}

/** The order that a value proves, "either" when its two readings differ, or null when it has one reading. */
export function getDayOrderEvidence(cell: Cell): DayOrder | 'either' | null {
  const [, first = 0, second = 0] = (YEAR_LAST.exec(removeTime(cell)) ?? []).map(Number);
  if (first === second || Math.min(first, second) > 12 || Math.min(first, second) === 0) return null;
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : 'either';
}

export function parseDateCell(cell: Cell, dayOrder: DayOrder | undefined, latestYear: number): CellResult {
  const text = removeTime(cell);
  const serialNumber = SERIAL_NUMBER.exec(text)?.[1];
  if (serialNumber) return { value: addCalendarDays(SERIAL_EPOCH, Number(serialNumber)) };

  const yearFirstParts = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
  if (yearFirstParts) return toDate(yearFirstParts, latestYear);

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return parseNamedMonth(text, latestYear);
  const evidence = getDayOrderEvidence(cell);
  const order = evidence === 'either' ? dayOrder : (evidence ?? 'dayFirst');
  if (!order) return { problem: 'format_required' };
  return toDate(order === 'dayFirst' ? [year, second, first] : [year, first, second], latestYear);
}
