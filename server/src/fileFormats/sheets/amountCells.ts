import Big from 'big.js';
import { formatAmount, getCurrencyScale } from '../../values/money.js';
import type { Cell, CellResult } from './cells.js';
import type { DecimalSeparator } from './columnFormat.js';

const MAX_AMOUNT = '1e12';
const NEGATIVE = /^\((.+)\)$|^[-−–](.+)$|^(.+)[-−–]$/;

const patternBySeparator: Record<DecimalSeparator, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
};

/** Drops the unit's currency code, any currency symbol, and the spaces or apostrophes that group digits. */
function removeSymbols(text: string, currency: string): string {
  return text.replace(currency, '').replace(/[A-Z]{0,2}\p{Sc}|[\s'’]/gu, '');
}

function removeSign(text: string): string {
  return text.replace(NEGATIVE, '$1$2$3');
}

function readDecimal(text: string, separator: DecimalSeparator): Big | null {
  const [match, integerPart = '', fraction = '0'] = patternBySeparator[separator].exec(text) ?? [];
  return match ? new Big(`0${integerPart.replace(/\D/g, '')}.${fraction}`) : null;
}

/** The separator that a value proves, "either" when its two readings differ, or null when it has none. */
export function getSeparatorEvidence(cell: Cell, currency: string): DecimalSeparator | 'either' | null {
  const text = typeof cell === 'number' ? '' : removeSign(removeSymbols(cell, currency));
  if (!/[.,]/.test(text)) return null;
  const [isPoint, isComma] = [readDecimal(text, 'point'), readDecimal(text, 'comma')];
  if (!isPoint || !isComma) return isPoint ? 'point' : isComma && 'comma';
  // In a currency without decimals, the separator in "150.000" can only group digits.
  if (getCurrencyScale(currency) === 0) return text.includes('.') ? 'comma' : 'point';
  return 'either';
}

function checkAmount(amount: Big | null, currency: string): CellResult {
  if (!amount || amount.abs().gte(MAX_AMOUNT) || !amount.round(getCurrencyScale(currency)).eq(amount)) {
    return { problem: 'invalid_amount' };
  }
  return { value: formatAmount(amount, currency) };
}

/** A minus sign on either side, or parentheses, make the amount negative. */
export function parseAmountCell(
  cell: Cell,
  separator: DecimalSeparator | undefined,
  currency: string,
): CellResult {
  // A spreadsheet shows 15 digits, which hides the binary error of a sum such as 0.1 + 0.2.
  if (typeof cell === 'number') return checkAmount(new Big(cell.toPrecision(15)), currency);
  const text = removeSymbols(cell, currency);
  // The accounting format writes zero as a dash.
  if (text === '-') return checkAmount(new Big(0), currency);
  const evidence = getSeparatorEvidence(cell, currency);
  const cellSeparator = evidence === 'either' ? separator : (evidence ?? 'point');
  if (!cellSeparator) return { problem: 'format_required' };
  const amount = readDecimal(removeSign(text), cellSeparator);
  return checkAmount(amount && NEGATIVE.test(text) ? amount.neg() : amount, currency);
}
