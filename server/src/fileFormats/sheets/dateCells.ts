import { isExists } from 'date-fns';
import { addCalendarDays } from '../../values/dates.js';
import { getLocale, languageSchema } from '../../values/language.js';
import { toWords } from '../../values/words.js';
import type { Cell, CellResult } from './cells.js';
import type { DayOrder } from './columnFormat.js';

/** The years that a column's dates are expected in. They decide only what a cell leaves open. */
export interface YearRange {
  earliestYear: number;
  latestYear: number;
}

interface DateColumn extends YearRange {
  dayOrder: DayOrder | undefined;
  /** Whether any cell of the column passes `isCertainSerialDate`. */
  hasSerialDates: boolean;
}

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

function isInRange(result: CellResult, { earliestYear, latestYear }: YearRange): boolean {
  if ('problem' in result) return false;
  const year = Number(result.value.slice(0, 4));
  return year >= earliestYear && year <= latestYear;
}

function parseSerialNumber(digits: string): CellResult {
  return { value: addCalendarDays(SERIAL_EPOCH, Number(digits)) };
}

/** Five digits can also be a date typed without separators: 30412 is 03/04/12 less its leading zero. */
export function isCertainSerialDate(cell: Cell, range: YearRange): boolean {
  const digits = SERIAL_NUMBER.exec(removeTime(cell))?.[1];
  if (!digits || !isInRange(parseSerialNumber(digits), range)) return false;
  const [first, second, year] = [digits.slice(0, 1), digits.slice(1, 3), digits.slice(3)];
  // The range's last year is its unlikely edge, such as a student born this year.
  const latestYear = range.latestYear - 1;
  const typedDates = [toDate([year, second, first], latestYear), toDate([year, first, second], latestYear)];
  return !typedDates.some((date) => isInRange(date, range));
}

export function parseDateCell(cell: Cell, column: DateColumn): CellResult {
  const { dayOrder, latestYear, hasSerialDates } = column;
  const text = removeTime(cell);
  const serialNumber = SERIAL_NUMBER.exec(text)?.[1];
  if (serialNumber) {
    const date = parseSerialNumber(serialNumber);
    return hasSerialDates && isInRange(date, column) ? date : { problem: 'ambiguous_number' };
  }

  const yearFirstParts = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
  if (yearFirstParts) return toDate(yearFirstParts, latestYear);

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return parseNamedMonth(text, latestYear);
  const evidence = getDayOrderEvidence(cell);
  const order = evidence === 'either' ? dayOrder : (evidence ?? 'dayFirst');
  if (!order) return { problem: 'format_required' };
  return toDate(order === 'dayFirst' ? [year, second, first] : [year, first, second], latestYear);
}
