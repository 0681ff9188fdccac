import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getMonthStart,
} from '@/common/format/calendar';

/** Both days are included. */
export interface Period {
  from: string;
  to: string;
}

/** The whole month that lies `monthOffset` months from that of `date`. */
export function getMonthPeriod(date: string, monthOffset = 0): Period {
  const from = addCalendarMonths(getMonthStart(date), monthOffset);
  return { from, to: addCalendarDays(addCalendarMonths(from, 1), -1) };
}

export function isWholeMonth({ from, to }: Period): boolean {
  const month = getMonthPeriod(from);
  return from === month.from && to === month.to;
}

/** The adjacent month, or the adjacent period of as many days. */
export function shiftPeriod(period: Period, stepCount: number): Period {
  if (isWholeMonth(period)) return getMonthPeriod(period.from, stepCount);
  const dayCount = stepCount * (countDaysBetween(period.from, period.to) + 1);
  return { from: addCalendarDays(period.from, dayCount), to: addCalendarDays(period.to, dayCount) };
}
