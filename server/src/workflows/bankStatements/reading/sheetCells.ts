import type { ActiveUnit } from '../../../database/activeUnit.js';
import type { Cell } from '../../../fileFormats/sheets/cells.js';
import type { DayOrder } from '../../../fileFormats/sheets/columnFormat.js';
import type { YearRange } from '../../../fileFormats/sheets/dateCells.js';
import { toComparisonKey } from '../../../values/words.js';
import { createCurrencyError } from './parsedStatement.js';

export const STATEMENT_YEARS: YearRange = { earliestYear: 2000, latestYear: 2069 };

const CREDIT_WORD = /^(?:c|cr|crdt|credit|credito|deposit|entrada|in|abono|ingreso|haber)$/;
const DEBIT_WORD = /^(?:d|dr|db|dbit|debit|debito|withdrawal|saida|out|cargo|egreso|debe)$/;
const CURRENCY_MARK = /[A-Z]{0,2}\p{Sc}|(?<![A-Z])[A-Z]{3}(?![A-Z])/gu;
const CURRENCY_TITLE = /\b(?:currency|moeda|moneda|divisa)\b[\s:]*(\S+)/i;
const currencyCodes = new Set(Intl.supportedValuesOf('currency'));

export function findDirection(cell: Cell): 'credit' | 'debit' | undefined {
  const word = toComparisonKey(String(cell));
  if (cell === '+' || CREDIT_WORD.test(word)) return 'credit';
  return DEBIT_WORD.test(word) ? 'debit' : undefined;
}

/** Rewrites "330,00 D" as "-330,00", and "330,00 C" or "+330,00" as "330,00". */
export function normalizeSign(cell: Cell): Cell {
  if (typeof cell === 'number') return cell;
  return cell.replace(/^\+|(?<=\d) ?CR?$/i, '').replace(/^-?(.*\d) ?D[RB]?$/i, '-$1');
}

export function isNegativeCell(cell: Cell): boolean {
  return /[-−–(]/.test(String(normalizeSign(cell)));
}

function getCountryLocale(countryCode: string): string {
  return `${new Intl.Locale('und', { region: countryCode }).maximize().language}-${countryCode}`;
}

export function getCountryDayOrder(countryCode: string): DayOrder {
  const types = new Intl.DateTimeFormat(getCountryLocale(countryCode))
    .formatToParts(0)
    .map(({ type }) => type);
  return types.indexOf('day') < types.indexOf('month') ? 'dayFirst' : 'monthFirst';
}

/** The currency's code, and its symbols at home and abroad: USD, $ and US$. */
function listCurrencyMarks({ currency, countryCode }: ActiveUnit): string[] {
  const formats = [
    new Intl.NumberFormat(getCountryLocale(countryCode), { style: 'currency', currency }),
    new Intl.NumberFormat('en-001', { style: 'currency', currency }),
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }),
  ];
  const parts = formats.flatMap((format) => format.formatToParts(0));
  return [currency, ...parts.filter(({ type }) => type === 'currency').map(({ value }) => value)];
}

/** Throws when a cell has the code or symbol of another currency than the unit's. */
export function assertCellCurrency(cells: Cell[], unit: ActiveUnit): void {
  const unitMarks = listCurrencyMarks(unit);
  const foreignMark = cells
    .flatMap((cell) => String(cell).match(CURRENCY_MARK) ?? [])
    .find((mark) => !unitMarks.includes(mark) && (currencyCodes.has(mark) || /\p{Sc}/u.test(mark)));
  if (foreignMark) throw createCurrencyError(foreignMark, unit.currency);
}

/** Throws when a title such as "Currency: USD" names another currency than the unit's. */
export function assertTitleCurrency(titles: string[], unit: ActiveUnit): void {
  const marks = titles.flatMap((title) => CURRENCY_TITLE.exec(title)?.[1] ?? []);
  assertCellCurrency(marks, unit);
}
