import { toWords } from '../../../values/words.js';

const QUALIFIER =
  'opening|closing|beginning|starting|ending|previous|daily|available|ledger|final|initial|current';
const BALANCE_LABEL = new RegExp(
  `^(?:saldo|s a l d o|sdo)\\b|^(?:${QUALIFIER}) balance\\b|^balance(?:$| (?:brought|carried|forward|as|on|at|\\d+)\\b)`,
);
const TOTAL_LABEL = /\b(?:(?:sub)?tota(?:l|ls|is|les)|sum|soma|suma)\b/;
const PERIOD_TOTAL_LABEL =
  /^(?:sub)?tota(?:l|ls|is|les)(?: (?:de|del|do|of|for|the|geral|general|dia|day|mes|month|periodo?|credito?s|debito?s))*$/;

/** Banks list balances and a period's totals among the transactions, sometimes typed as credits. */
export function isBalanceLabel(text: string): boolean {
  const label = toWords(text).join(' ');
  return BALANCE_LABEL.test(label) || PERIOD_TOTAL_LABEL.test(label);
}

/** Only for a row without a date, since a company's name can hold these words. */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(toWords(text).join(' '));
}
