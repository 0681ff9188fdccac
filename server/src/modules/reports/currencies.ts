import type { RequestContext } from '../../context.js';

/** Each currency once, the active unit's first. An empty list becomes that currency alone. */
export function sortCurrencies({ unit }: RequestContext, currencies: string[]): string[] {
  const otherCurrencies = [...new Set(currencies)].filter((currency) => currency !== unit.currency).sort();
  const includesOwnCurrency = currencies.includes(unit.currency) || otherCurrencies.length === 0;
  return includesOwnCurrency ? [unit.currency, ...otherCurrencies] : otherCurrencies;
}
