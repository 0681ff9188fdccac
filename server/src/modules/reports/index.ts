export { sortCurrencies } from './currencies.js';
export { selectScopedUnits, toMonthStart } from './scopeQueries.js';
