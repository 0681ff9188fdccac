import { useState } from 'react';
import type { BarChartProps } from '@/common/charts/BarChart';

/** The row whose bar was touched, and the props that connect it to a BarChart. */
export function useChartSelection<TRow>(rows: TRow[]): {
  selectedRow: TRow | undefined;
  selectionProps: Pick<BarChartProps, 'selectedIndex' | 'onSelect'>;
} {
  const [selectedIndex, onSelect] = useState<number | null>(null);
  return {
    selectedRow: selectedIndex === null ? undefined : rows[selectedIndex],
    selectionProps: { selectedIndex, onSelect },
  };
}
