export { CurrencyChips, findCurrencyTotals } from './components/CurrencyChips';
