import type { LessonStatus } from '../../database/schema.generated.js';
import { getIsoWeekday } from '../../values/dates.js';
import {
  areOverlapping,
  isWithinRange,
  listOccurrences,
  type DateRange,
  type Occurrence,
} from './schedule.js';
import type { Schedule, Slot } from './schemas.js';

export interface StoredLesson extends Occurrence {
  id: string;
  status: LessonStatus;
  slotDate: string | null;
  slotStart: string | null;
  hasMarks: boolean;
}

interface ScheduleChange<TLesson> {
  previous: Schedule;
  next: Schedule;
  lessons: TLesson[];
  holidays: DateRange[];
  isFuture: (occurrence: Occurrence) => boolean;
}

export interface LessonPlan<TLesson> {
  removedLessons: TLesson[];
  /** `replacedLesson` is a removed lesson of the same date, whose id and details carry over. */
  additions: { occurrence: Occurrence; replacedLesson?: TLesson }[];
}

function isSameSlot(first: Slot, second: Slot): boolean {
  return first.weekday === second.weekday && first.start === second.start && first.minutes === second.minutes;
}

/** Compares two schedules. Lessons with marks always stay, and a change of slots affects only the future. */
export function planLessonChanges<TLesson extends StoredLesson>({
  previous,
  next,
  lessons,
  holidays,
  isFuture,
}: ScheduleChange<TLesson>): LessonPlan<TLesson> {
  const keptSlots = next.slots.filter((slot) => previous.slots.some((other) => isSameSlot(slot, other)));
  const isKeptSlot = (date: string, start: string | null): boolean =>
    keptSlots.some((slot) => slot.weekday === getIsoWeekday(date) && slot.start === start);

  function isObsolete(lesson: TLesson): boolean {
    if (lesson.status === 'held' || lesson.hasMarks) return false;
    if (!isWithinRange(lesson.date, next)) return true;
    const isAtSlotTime = lesson.date === lesson.slotDate && lesson.start === lesson.slotStart;
    return isAtSlotTime && isFuture(lesson) && !isKeptSlot(lesson.date, lesson.start);
  }
  const removedLessons = lessons.filter(isObsolete);
  const retainedLessons = lessons.filter((lesson) => !isObsolete(lesson));

  // A retained lesson of a replaced slot also stands for that day's new slot, so the day is not doubled.
  const isCovered = ({ date, start }: Occurrence): boolean =>
    retainedLessons.some(
      ({ slotDate, slotStart }) =>
        slotDate === date &&
        (slotStart === start || (!isKeptSlot(date, slotStart) && !isKeptSlot(date, start))),
    );
  const isOccupied = (occurrence: Occurrence): boolean =>
    retainedLessons.some((lesson) => lesson.status !== 'cancelled' && areOverlapping(lesson, occurrence));
  const isNew = (occurrence: Occurrence): boolean =>
    !isWithinRange(occurrence.date, previous) ||
    (isFuture(occurrence) && !isKeptSlot(occurrence.date, occurrence.start));

  const replaceableLessonByDate = new Map(removedLessons.map((lesson) => [lesson.date, lesson]));
  const additions = listOccurrences(next, holidays)
    .filter((occurrence) => isNew(occurrence) && !isCovered(occurrence) && !isOccupied(occurrence))
    .map((occurrence) => {
      const replacedLesson = replaceableLessonByDate.get(occurrence.date);
      replaceableLessonByDate.delete(occurrence.date);
      return { occurrence, replacedLesson };
    });
  return { removedLessons, additions };
}
