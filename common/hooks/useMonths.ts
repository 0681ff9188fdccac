import type { Option } from '../components/controls/SegmentedControl';
import { addCalendarMonths } from '../format/calendar';
import { useFormatter } from '../format/useFormatter';

/** Every month is YYYY-MM. */
interface Months {
  currentMonth: string;
  /** "March 2027" */
  formatMonth(month: string): string;
  /** `count` consecutive months, from `firstMonth` forwards or backwards. */
  createMonthOptions(firstMonth: string, count: number, step: 1 | -1): Option<string>[];
}

export function addMonths(month: string, monthCount: number): string {
  return addCalendarMonths(`${month}-01`, monthCount).slice(0, 7);
}

export function useMonths(): Months {
  const { formatDate, getToday } = useFormatter();
  const formatMonth = (month: string): string => formatDate(`${month}-01`, 'month');
  return {
    currentMonth: getToday().slice(0, 7),
    formatMonth,
    createMonthOptions: (firstMonth, count, step) =>
      Array.from({ length: count }, (_, index) => addMonths(firstMonth, index * step)).map((value) => ({
        value,
        label: formatMonth(value),
      })),
  };
}
