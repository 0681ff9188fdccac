import type { LessonStatus } from '../../../database/schema.generated.js';
import { getIsoWeekday } from '../../../values/dates.js';
import { pairLessons, type LessonOrigin, type LessonPair } from '../lessons/lessonPairing.js';
import type { Schedule, Slot } from '../schemas.js';
import {
  areOverlapping,
  isWithinRange,
  listOccurrences,
  type DateRange,
  type Occurrence,
} from './schedule.js';

export interface StoredLesson extends Occurrence {
  id: string;
  status: LessonStatus;
  slotDate: string | null;
  slotStart: string | null;
  holidayId: string | null;
  isReplacement: boolean;
  hasMarks: boolean;
}

interface ScheduleChange {
  previous: Schedule;
  next: Schedule;
  lessons: StoredLesson[];
  holidays: DateRange[];
  isFuture: (occurrence: Occurrence) => boolean;
}

export interface LessonPlan {
  removedLessons: StoredLesson[];
  /** Stored lessons with their new time or slot. */
  updatedLessons: StoredLesson[];
  additions: Occurrence[];
  /** Every lesson that is not cancelled, once the plan is applied. */
  lessonsAfterChange: Occurrence[];
}

function findSlot({ slots }: Schedule, { date, start }: Occurrence): Slot | undefined {
  const weekday = getIsoWeekday(date);
  return slots.find((slot) => slot.weekday === weekday && slot.start === start);
}

/** True when the slot at this time was added, removed or given another duration. */
function isSlotChanged({ previous, next }: ScheduleChange, occurrence: Occurrence): boolean {
  return findSlot(previous, occurrence)?.minutes !== findSlot(next, occurrence)?.minutes;
}

export function hasAttendance(lesson: StoredLesson): boolean {
  return lesson.status === 'held' || lesson.hasMarks;
}

/** True for an upcoming lesson that is still at the time of a slot that changed. */
function followsChangedSlot(change: ScheduleChange, lesson: StoredLesson): boolean {
  const isAtSlotTime = lesson.date === lesson.slotDate && lesson.start === lesson.slotStart;
  return isAtSlotTime && !hasAttendance(lesson) && isSlotChanged(change, lesson) && change.isFuture(lesson);
}

function isCutOff({ previous, next }: ScheduleChange, lesson: StoredLesson): boolean {
  return !hasAttendance(lesson) && isWithinRange(lesson.date, previous) && !isWithinRange(lesson.date, next);
}

function isNewOccurrence(change: ScheduleChange, occurrence: Occurrence): boolean {
  if (change.holidays.some((holiday) => isWithinRange(occurrence.date, holiday))) return false;
  if (!isWithinRange(occurrence.date, change.previous)) return true;
  return isSlotChanged(change, occurrence) && change.isFuture(occurrence);
}

export function isOccupied(occurrence: Occurrence, lessons: StoredLesson[]): boolean {
  return lessons.some((lesson) => lesson.status !== 'cancelled' && areOverlapping(lesson, occurrence));
}

function listOrigins(lessons: StoredLesson[]): LessonOrigin<StoredLesson>[] {
  return lessons.flatMap((lesson) =>
    lesson.slotDate && lesson.slotStart ? [{ lesson, date: lesson.slotDate, start: lesson.slotStart }] : [],
  );
}

/** Finds each lesson's occurrence in the next schedule: at the same start, else that day, else that week. */
function assignOccurrences(
  change: ScheduleChange,
  lessons: StoredLesson[],
): { pairs: LessonPair<StoredLesson>[]; newOccurrences: Occurrence[] } {
  const byStart = pairLessons(listOrigins(lessons), listOccurrences(change.next, []), 'start');
  const byDay = pairLessons(
    byStart.unpairedOrigins,
    byStart.unpairedOccurrences.filter(
      (occurrence) => isSlotChanged(change, occurrence) || isNewOccurrence(change, occurrence),
    ),
    'day',
  );
  // A holiday's cancellation applies to its date, so that lesson cannot move to another day.
  const byWeek = pairLessons(
    byDay.unpairedOrigins.filter(({ lesson }) => followsChangedSlot(change, lesson) && !lesson.holidayId),
    byDay.unpairedOccurrences.filter((occurrence) => isNewOccurrence(change, occurrence)),
    'week',
  );
  return {
    pairs: [...byStart.pairs, ...byDay.pairs, ...byWeek.pairs],
    newOccurrences: byWeek.unpairedOccurrences,
  };
}

/** Omits each move onto a lesson that stays. That move's lesson then stays too, and may block another. */
function omitBlockedMoves(
  moves: LessonPair<StoredLesson>[],
  lessons: StoredLesson[],
): LessonPair<StoredLesson>[] {
  const movedLessons = new Set(moves.map(({ lesson }) => lesson));
  const fixedLessons = lessons.filter((lesson) => !movedLessons.has(lesson));
  const freeMoves = moves.filter(({ occurrence }) => !isOccupied(occurrence, fixedLessons));
  return freeMoves.length === moves.length ? moves : omitBlockedMoves(freeMoves, lessons);
}

/** A lesson that keeps its time still takes the new slot, so that the slot generates no second lesson. */
function listUpdatedLessons(
  change: ScheduleChange,
  pairs: LessonPair<StoredLesson>[],
  lessons: StoredLesson[],
): StoredLesson[] {
  const changedPairs = pairs.filter(
    ({ lesson, occurrence }) =>
      (isSlotChanged(change, occurrence) || followsChangedSlot(change, lesson)) &&
      change.isFuture(occurrence),
  );
  const requestedMoves = changedPairs.filter(({ lesson }) => followsChangedSlot(change, lesson));
  const moves = new Set(omitBlockedMoves(requestedMoves, lessons));
  return changedPairs.map((pair) => ({
    ...pair.lesson,
    ...(moves.has(pair) && pair.occurrence),
    slotDate: pair.occurrence.date,
    slotStart: pair.occurrence.start,
  }));
}

/** Compares two schedules. Lessons with marks always stay, and a change of slots affects only the future. */
export function planLessonChanges(change: ScheduleChange): LessonPlan {
  const lessonsInRange = change.lessons.filter((lesson) => !isCutOff(change, lesson));
  const { pairs, newOccurrences } = assignOccurrences(change, lessonsInRange);
  const pairedLessons = new Set(pairs.map(({ lesson }) => lesson));
  const retainedLessons = lessonsInRange.filter(
    (lesson) => pairedLessons.has(lesson) || lesson.isReplacement || !followsChangedSlot(change, lesson),
  );
  const updatedLessons = listUpdatedLessons(change, pairs, retainedLessons);
  const nextLessonById = new Map(
    [...retainedLessons, ...updatedLessons].map((lesson) => [lesson.id, lesson]),
  );
  const nextLessons = [...nextLessonById.values()];
  const additions = newOccurrences.filter((occurrence) => !isOccupied(occurrence, nextLessons));
  return {
    removedLessons: change.lessons.filter((lesson) => !nextLessonById.has(lesson.id)),
    updatedLessons,
    additions,
    lessonsAfterChange: [...nextLessons.filter((lesson) => lesson.status !== 'cancelled'), ...additions],
  };
}
