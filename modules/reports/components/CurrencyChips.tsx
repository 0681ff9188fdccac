import type { ReactElement } from 'react';
import { FilterChips } from '@/common/components/Chip';

interface CurrencyChipsProps {
  currencies: { currency: string }[];
  value: string;
  onChange(currency: string): void;
}

/** The figures in `currency`, or in the first currency when there are none. */
export function findCurrencyFigures<TFigures extends { currency: string }>(
  currencies: TFigures[],
  currency: string | undefined,
): TFigures | undefined {
  return currencies.find((figures) => figures.currency === currency) ?? currencies[0];
}

/** Amounts in different currencies are never added, so a screen shows one currency at a time. */
export function CurrencyChips({ currencies, value, onChange }: CurrencyChipsProps): ReactElement | null {
  if (currencies.length < 2) return null;
  const options = currencies.map(({ currency }) => ({ value: currency, label: currency }));
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
