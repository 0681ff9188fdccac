import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { addCalendarDays, countDaysBetween, getIsoWeekday } from '../../../values/dates.js';
import type { Schedule, Slot } from '../schemas.js';

export const MAX_CLASS_DAY_COUNT = 3 * 366;
const MINUTES_PER_DAY = 24 * 60;

export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface Occurrence {
  date: string;
  start: string;
  minutes: number;
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The local time, as HH:MM, that is `minutes` after `start`. */
export function getEndTime({ start, minutes }: Pick<Slot, 'start' | 'minutes'>): string {
  const minuteOfDay = (toMinuteOfDay(start) + minutes) % MINUTES_PER_DAY;
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function isWithinRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function areOverlapping(first: Occurrence, second: Occurrence): boolean {
  const startsBeforeEnd = (one: Occurrence, other: Occurrence): boolean =>
    toMinuteOfDay(one.start) < toMinuteOfDay(other.start) + other.minutes;
  return first.date === second.date && startsBeforeEnd(first, second) && startsBeforeEnd(second, first);
}

export function sortSlots(slots: Slot[]): Slot[] {
  return slots.toSorted(
    (first, second) => first.weekday - second.weekday || first.start.localeCompare(second.start),
  );
}

function hasOverlappingSlots(slots: Slot[]): boolean {
  return sortSlots(slots).some((slot, index, sortedSlots) => {
    const nextSlot = sortedSlots[index + 1];
    if (nextSlot?.weekday !== slot.weekday) return false;
    return toMinuteOfDay(slot.start) + slot.minutes > toMinuteOfDay(nextSlot.start);
  });
}

export function validateDateRange({ startDate, endDate }: DateRange, maxDayCount: number): void {
  if (endDate < startDate) {
    throw new InvalidFieldError('endDate', 'before_start', `endDate ${endDate} is before ${startDate}`);
  }
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount > maxDayCount) {
    throw new InvalidFieldError(
      'endDate',
      'period_too_long',
      `startDate and endDate must span at most ${maxDayCount} days, received ${dayCount}`,
    );
  }
}

export function validateSchedule(schedule: Schedule): void {
  validateDateRange(schedule, MAX_CLASS_DAY_COUNT);
  if (hasOverlappingSlots(schedule.slots)) {
    throw new InvalidFieldError('slots', 'overlapping_slots', 'two slots overlap on the same weekday');
  }
}

/** Every occurrence of the slots within the schedule's dates and outside `holidays`, in time order. */
export function listOccurrences(schedule: Schedule, holidays: DateRange[]): Occurrence[] {
  const slots = sortSlots(schedule.slots);
  const occurrences: Occurrence[] = [];
  for (let date = schedule.startDate; date <= schedule.endDate; date = addCalendarDays(date, 1)) {
    if (holidays.some((holiday) => isWithinRange(date, holiday))) continue;
    const weekday = getIsoWeekday(date);
    for (const { start, minutes } of slots.filter((slot) => slot.weekday === weekday)) {
      occurrences.push({ date, start, minutes });
    }
  }
  return occurrences;
}
