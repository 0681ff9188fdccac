import Big from 'big.js';
import { ConflictError, InvalidFieldError } from '../errors/httpErrors.js';
import { getLocale, type Language } from './language.js';

/** The exclusive limit of `amountSchema`. It also bounds the totals that are calculated from such amounts. */
export const AMOUNT_LIMIT = new Big('1e12');

const scaleByCurrency = new Map<string, number>();
const currencyFormats = new Map<string, Intl.NumberFormat>();

/** The number of decimal digits of a currency: 2 for BRL, 0 for JPY. */
export function getCurrencyScale(currency: string): number {
  let scale = scaleByCurrency.get(currency);
  if (scale === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    scale = format.resolvedOptions().maximumFractionDigits ?? 2;
    scaleByCurrency.set(currency, scale);
  }
  return scale;
}

/** The API and storage form of an amount: a decimal string at the currency's scale, rounded half up. */
export function formatAmount(amount: Big | string, currency: string): string {
  return new Big(amount).toFixed(getCurrencyScale(currency), Big.roundHalfUp);
}

/** Reads an amount from a request, refusing more decimal digits than the currency has. */
export function parseAmount(amount: string, currency: string, field: string): Big {
  const value = new Big(amount);
  const scale = getCurrencyScale(currency);
  if (!value.round(scale).eq(value)) {
    throw new InvalidFieldError(
      field,
      'too_precise',
      `${field} allows ${scale} decimals, received ${amount}`,
    );
  }
  return value;
}

/** Like `parseAmount`, and also refuses zero. */
export function parsePositiveAmount(amount: string, currency: string, field: string): Big {
  const value = parseAmount(amount, currency, field);
  if (value.lte(0))
    throw new InvalidFieldError(field, 'too_small', `${field} must be above 0, received ${amount}`);
  return value;
}

/** `parseAmount`, then `formatAmount`: an amount from a request, ready to store. */
export function normalizeAmount(amount: string, currency: string, field: string): string {
  return formatAmount(parseAmount(amount, currency, field), currency);
}

/** Throws 409 `amount_changed` when the request has an `expectedAmount` that differs from `amount`. */
export function assertExpectedAmount(
  amount: Big | string,
  expectedAmount: string | undefined,
  currency: string,
): void {
  if (expectedAmount === undefined || new Big(amount).eq(expectedAmount)) return;
  const details = { amount: formatAmount(amount, currency), expectedAmount, currency };
  const message = `amount is ${details.amount}, received expectedAmount ${expectedAmount}`;
  throw new ConflictError('amount_changed', message, details);
}

export function sumAmounts(amounts: (Big | string)[]): Big {
  return amounts.reduce<Big>((total, amount) => total.plus(amount), new Big(0));
}

/** `pct` percent of `amount`, rounded half up to the currency's scale. */
export function calculatePercentage(amount: Big | string, pct: number, currency: string): Big {
  return new Big(amount).times(pct).div(100).round(getCurrencyScale(currency), Big.roundHalfUp);
}

export function getGreaterAmount(first: Big, second: Big): Big {
  return first.gt(second) ? first : second;
}

export function capAmount(amount: Big, maximum: Big | string): Big {
  return amount.lt(maximum) ? amount : new Big(maximum);
}

/** An amount as users read it in documents and messages, such as "R$ 1.234,56". */
export function formatCurrency(amount: Big | string, currency: string, language: Language): string {
  const decimal = formatAmount(amount, currency) as Intl.StringNumericLiteral;
  const cacheKey = `${language} ${currency}`;
  let format = currencyFormats.get(cacheKey);
  if (!format) {
    format = new Intl.NumberFormat(getLocale(language), { style: 'currency', currency });
    currencyFormats.set(cacheKey, format);
  }
  return format.format(decimal);
}
