import { useState, type ReactNode } from 'react';
import { FilterChips } from '@/common/components/Chip';

/** Amounts in different currencies are never added, so a screen shows one currency at a time. */
export function useCurrencySelection<TFigures extends { currency: string }>(
  currencies: TFigures[],
): { figures: TFigures | undefined; currencyChips: ReactNode } {
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const figures = currencies.find(({ currency }) => currency === selectedCurrency) ?? currencies[0];
  const options = currencies.map(({ currency }) => ({ value: currency, label: currency }));
  const currencyChips = options.length > 1 && (
    <FilterChips options={options} value={figures?.currency} onChange={setSelectedCurrency} />
  );
  return { figures, currencyChips };
}
