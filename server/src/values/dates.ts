import { TZDate, tz } from '@date-fns/tz';
import { addDays, addMonths, differenceInCalendarDays, getISODay } from 'date-fns';
import { getLocale, type Language } from './language.js';

// A calendar date is a YYYY-MM-DD string. Arithmetic on it runs in UTC, which has no daylight saving.
const inUtc = { in: tz('UTC') };
const dateFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** An inclusive range of calendar dates. An omitted bound is open. */
export interface Period {
  from?: string;
  to?: string;
}

function toIsoDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** The calendar date in `timeZone` at `instant`. */
export function getUnitDate(instant: Date, timeZone: string): string {
  let dateFormat = dateFormatByTimeZone.get(timeZone);
  if (!dateFormat) {
    // The Swedish locale writes dates as YYYY-MM-DD.
    dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
    dateFormatByTimeZone.set(timeZone, dateFormat);
  }
  return dateFormat.format(instant);
}

/** The instant at which clocks in `timeZone` show `date` and `time` (HH:MM). */
export function toInstant(date: string, time: string, timeZone: string): Date {
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = `${date}:${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toIsoDate(addDays(date, dayCount, inUtc));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: string, monthCount: number): string {
  return toIsoDate(addMonths(date, monthCount, inUtc));
}

export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(to, from, inUtc);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return getISODay(date, inUtc);
}

/** A date as users read it in documents and messages. */
export function formatDate(date: string, language: Language, dateStyle: 'short' | 'long' = 'long'): string {
  return new Intl.DateTimeFormat(getLocale(language), { dateStyle, timeZone: 'UTC' }).format(new Date(date));
}
