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

export function toMinuteOfDay(time: string): number {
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
  const minutesApart =
    countDaysBetween(first.date, second.date) * MINUTES_PER_DAY +
    toMinuteOfDay(second.start) -
    toMinuteOfDay(first.start);
  return minutesApart < first.minutes && -minutesApart < second.minutes;
}

/** The schedule that generates a class's lessons. It omits the days added by a lesson after the last day. */
export function getPlannedSchedule({
  plannedEndDate,
  ...schedule
}: Schedule & { plannedEndDate: string | null }): Schedule {
  return { ...schedule, endDate: plannedEndDate ?? schedule.endDate };
}

export function sortSlots(slots: Slot[]): Slot[] {
  return slots.toSorted(
    (first, second) => first.weekday - second.weekday || first.start.localeCompare(second.start),
  );
}

/** Eight days of occurrences include each pair of consecutive slots, also across the end of the week. */
function hasOverlappingSlots({ startDate, slots }: Schedule): boolean {
  const occurrences = listOccurrences({ startDate, endDate: addCalendarDays(startDate, 7), slots }, []);
  return occurrences.some((occurrence, index) => {
    const nextOccurrence = occurrences[index + 1];
    return nextOccurrence !== undefined && areOverlapping(occurrence, nextOccurrence);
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
  if (hasOverlappingSlots(schedule)) {
    throw new InvalidFieldError('slots', 'overlapping_slots', 'two slots overlap');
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
