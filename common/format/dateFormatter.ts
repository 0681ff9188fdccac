import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { getServerTime } from '../api/serverClock';
import { countDaysBetween, toCalendarDate } from './calendar';
import { NO_BREAK_SPACE } from './text';

const dateStyles = {
  /** 5 March */
  long: { day: 'numeric', month: 'long' },
  /** 5 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 5 Mar 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 5 March */
  weekday: { weekday: 'short', day: 'numeric', month: 'long' },
  /** 05/03/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Mar */
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormatter {
  isMonthFirst: boolean;
  /** The unit's date, as YYYY-MM-DD. */
  getToday(): string;
  /** The unit's time of day, as HH:MM. */
  getUnitTime(): string;
  /** A style with a day adds the year when it is not the current one. */
  formatDate(date: string, style?: keyof typeof dateStyles): string;
  /** "5 Mar – 9 Mar", or one date when both are the same. */
  formatDateRange(startDate: string, endDate: string): string;
  /** Today, Tomorrow, Yesterday, or the date with its weekday. */
  formatRelativeDate(date: string): string;
  /** Takes an ISO weekday. */
  formatWeekday(weekday: number, style?: 'narrow' | 'short' | 'long'): string;
  /** An instant's time of day on the phone. */
  formatTime(instant: string): string;
  formatDateTime(instant: string): string;
  /** "4 min ago", or the date and time after a day. */
  formatTimeAgo(instant: string, now: Date): string;
  /** "Mon, Wed 18:00" */
  formatSlots(slots: { weekday: number; start: string }[]): string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Prevents a line break beside the day or the year. */
function preventNumberBreaks(text: string): string {
  return text.replace(/\d | \d/g, (match) => match.replace(' ', NO_BREAK_SPACE));
}

export function createDateFormatter(locale: string, utcOffsetMinutes: number): DateFormatter {
  const formatByOptions = new Map<string, Intl.DateTimeFormat>();
  function formatWithOptions(date: string, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const dateFormat =
      formatByOptions.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formatByOptions.set(key, dateFormat);
    return dateFormat.format(new Date(`${date}T12:00:00Z`)).replace(/\.(?=,|$)/g, '');
  }
  const getUnitClock = (): string =>
    new Date(getServerTime().getTime() + utcOffsetMinutes * 60_000).toISOString();

  const formatter: DateFormatter = {
    isMonthFirst: locale === 'en-US',
    getToday: () => getUnitClock().slice(0, 10),
    getUnitTime: () => getUnitClock().slice(11, 16),
    formatDate(date, style = 'long') {
      const options = dateStyles[style];
      const needsYear = 'day' in options && !date.startsWith(getUnitClock().slice(0, 4));
      const text = formatWithOptions(date, needsYear ? { ...options, year: 'numeric' } : options);
      // A short month goes inside sentences, where Portuguese and Spanish write it in lower case.
      if (style === 'shortMonth') return text;
      // A date with a long month can be wider than its column, so it must be able to wrap.
      return capitalizeText(options.month === 'short' ? preventNumberBreaks(text) : text);
    },
    formatDateRange(startDate, endDate) {
      const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      const style = isOneYear ? 'short' : 'shortWithYear';
      return [...new Set([startDate, endDate])].map((date) => formatter.formatDate(date, style)).join(' – ');
    },
    formatRelativeDate(date) {
      const relativeKey = (['yesterday', 'today', 'tomorrow'] as const)[
        countDaysBetween(formatter.getToday(), date) + 1
      ];
      return relativeKey ? t(`time.${relativeKey}`) : formatter.formatDate(date, 'weekday');
    },
    // 1 January 2024 was a Monday.
    formatWeekday: (weekday, style = 'short') =>
      capitalizeText(formatWithOptions(`2024-01-0${weekday}`, { weekday: style })),
    formatTime: (instant) => format(new Date(instant), 'HH:mm'),
    formatDateTime: (instant) =>
      `${formatter.formatDate(toCalendarDate(new Date(instant)), 'short')}, ${formatter.formatTime(instant)}`,
    formatTimeAgo(instant, now) {
      const minuteCount = differenceInMinutes(now, new Date(instant));
      if (minuteCount < 1) return t('time.justNow');
      if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
      if (minuteCount < 24 * 60) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
      return formatter.formatDateTime(instant);
    },
    formatSlots(slots) {
      const sortedSlots = [...slots].sort((first, second) => first.weekday - second.weekday);
      const startTimes = [...new Set(sortedSlots.map((slot) => slot.start))];
      const formatWeekdays = (start: string): string =>
        sortedSlots
          .filter((slot) => slot.start === start)
          .map((slot) => formatter.formatWeekday(slot.weekday))
          .join(', ');
      return startTimes.map((start) => `${formatWeekdays(start)} ${start}`).join(', ');
    },
  };
  return formatter;
}
