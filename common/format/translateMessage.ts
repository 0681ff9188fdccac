import { t } from 'i18next';
import { getFormatter } from './useFormatter';

/**
 * Translates a key that the server chose. A parameter named `amount`, `amountDue` or `…Amount` is formatted
 * as money in the `currency` parameter, and one named `date` or `…Date` as a date.
 */
export function translateMessage(key: string, parameters: Record<string, unknown>, fallback: string): string {
  const { formatMoney, formatDate } = getFormatter();
  const currency = typeof parameters.currency === 'string' ? parameters.currency : undefined;
  const entries = Object.entries(parameters).map(([name, value]) => {
    if (typeof value !== 'string') return [name, value];
    if (/^amount(Due)?$|Amount$/.test(name)) return [name, formatMoney(value, { currency })];
    return [name, /^date$|Date$/.test(name) ? formatDate(value) : value];
  });
  const count = typeof parameters.count === 'number' ? parameters.count : undefined;
  return t(key, { defaultValue: fallback, count, replace: Object.fromEntries(entries) });
}
