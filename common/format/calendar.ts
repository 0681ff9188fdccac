import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a YYYY-MM-DD string, as in the API.

/** The date that the phone's calendar shows at `instant`. */
export function toCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return getISODay(parseISO(date));
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getIsoWeekday(date));
}
