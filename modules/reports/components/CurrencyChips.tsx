import type { ReactElement } from 'react';
import { FilterChips } from '@/common/components/controls/Chip';

interface CurrencyChipsProps {
  currencies: { currency: string }[];
  value: string;
  onChange(currency: string): void;
}

/** The totals in `currency`, or in the first currency when there are none. */
export function findCurrencyTotals<TTotals extends { currency: string }>(
  currencies: TTotals[],
  currency: string | undefined,
): TTotals | undefined {
  return currencies.find((totals) => totals.currency === currency) ?? currencies[0];
}

/** Amounts in different currencies are never added, so a screen shows one currency at a time. */
export function CurrencyChips({ currencies, value, onChange }: CurrencyChipsProps): ReactElement | null {
  if (currencies.length < 2) return null;
  const options = currencies.map(({ currency }) => ({ value: currency, label: currency }));
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
