import { TZDate, tz } from '@date-fns/tz';
import { addMonths, differenceInCalendarMonths, format } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { getLocale, type Language } from './language.js';

// A calendar date is a YYYY-MM-DD string. Arithmetic on it runs in UTC, which has no daylight saving.
const inUtc = { in: tz('UTC') };
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** An inclusive range of calendar dates. An omitted bound is open. */
export interface Period {
  from?: string;
  to?: string;
}

function toIsoDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** A format is slow to construct and holds native memory, so each one is constructed once. */
function getDateFormat(locale: string, dateStyle: 'short' | 'long', timeZone: string): Intl.DateTimeFormat {
  const key = `${locale} ${dateStyle} ${timeZone}`;
  let dateFormat = dateFormats.get(key);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat(locale, { dateStyle, timeZone });
    dateFormats.set(key, dateFormat);
  }
  return dateFormat;
}

/** The calendar date in `timeZone` at `instant`. */
export function getUnitDate(instant: Date, timeZone: string): string {
  // The Swedish locale writes dates as YYYY-MM-DD.
  return getDateFormat('sv-SE', 'short', timeZone).format(instant);
}

/** The time (HH:MM) that clocks in `timeZone` show at `instant`. */
export function getUnitTime(instant: Date, timeZone: string): string {
  return format(instant, 'HH:mm', { in: tz(timeZone) });
}

/** The instant at which clocks in `timeZone` show `date` and `time` (HH:MM). */
export function toInstant(date: string, time: string, timeZone: string): Date {
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = `${date}:${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toIsoDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: string, monthCount: number): string {
  return toIsoDate(addMonths(date, monthCount, inUtc));
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

export function getNextMonthStart(date: string): string {
  return addCalendarMonths(getMonthStart(date), 1);
}

/** The number of calendar months that the inclusive range touches. */
export function countCalendarMonths(from: string, to: string): number {
  return differenceInCalendarMonths(to, from, inUtc) + 1;
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

/** The first date on or after `from` that falls on `dueDay`, or on the last day of a shorter month. */
export function getNextDueDate(from: string, dueDay: number): string {
  const januaryDueDate = `${from.slice(0, 4)}-01-${String(dueDay).padStart(2, '0')}`;
  const month = Number(from.slice(5, 7));
  const dueDate = addCalendarMonths(januaryDueDate, month - 1);
  return dueDate >= from ? dueDate : addCalendarMonths(januaryDueDate, month);
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** A date as users read it in documents and messages. */
export function formatDate(date: string, language: Language, dateStyle: 'short' | 'long' = 'long'): string {
  return getDateFormat(getLocale(language), dateStyle, 'UTC').format(new Date(date));
}

const monthFormats = new Map<Language, Intl.DateTimeFormat>();

/** The month of `date` as users read it, such as "March 2027". */
export function formatMonth(date: string, language: Language): string {
  const monthFormat =
    monthFormats.get(language) ??
    new Intl.DateTimeFormat(getLocale(language), { month: 'long', year: 'numeric', timeZone: 'UTC' });
  monthFormats.set(language, monthFormat);
  return monthFormat.format(new Date(date));
}

/** Such as "Monday 18:00 and Wednesday 18:00". */
export function formatSchedule(slots: { weekday: number; start: string }[], language: Language): string {
  const locale = getLocale(language);
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'long', timeZone: 'UTC' });
  // 1 January 2024 was a Monday, ISO weekday 1.
  const labels = slots.map(
    ({ weekday, start }) => `${weekdayFormat.format(Date.UTC(2024, 0, weekday))} ${start}`,
  );
  return new Intl.ListFormat(locale).format(labels);
}
