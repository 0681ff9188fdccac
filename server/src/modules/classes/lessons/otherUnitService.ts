import { addMinutes } from 'date-fns';
import type { RequestContext, UnitContext } from '../../../context.js';
import { addCalendarDays, toInstant } from '../../../values/dates.js';
import { getEndTime, type Occurrence } from '../schedule/schedule.js';
import type { Clash } from '../schemas.js';
import type { OtherUnitLesson, OtherUnitLessonQuery } from './lessonSchemas.js';
import { findOtherUnitLessons } from './otherUnitQueries.js';

// One instant has local dates up to two days apart in two time zones.
const TIME_ZONE_MARGIN_DAYS = 2;

function toInterval(
  { date, start, minutes }: Occurrence,
  timeZone: string,
): { startsAt: Date; endsAt: Date } {
  const startsAt = toInstant(date, start, timeZone);
  return { startsAt, endsAt: addMinutes(startsAt, minutes) };
}

/** The caller's own lessons in their other units, each in its unit's local time. */
export async function listOtherUnitLessons(
  context: RequestContext,
  period: OtherUnitLessonQuery,
): Promise<{ items: OtherUnitLesson[] }> {
  const { personId } = context.actor;
  const rows = personId ? await findOtherUnitLessons(context, personId, period) : [];
  const items = rows
    .filter((row) => !row.needsTwoFactorSetup)
    .map((row) => ({ ...row, ...toInterval(row, row.timeZone), end: getEndTime(row), allowedActions: [] }));
  return { items };
}

/** When the teacher gives a lesson in another unit, on the local dates `from` to `to`. */
export async function listOtherUnitBusyIntervals(
  context: UnitContext,
  teacherId: string,
  { from, to }: { from: string; to: string },
): Promise<{ startMs: number; endMs: number }[]> {
  const lessons = await findOtherUnitLessons(context, teacherId, {
    from: addCalendarDays(from, -TIME_ZONE_MARGIN_DAYS),
    to: addCalendarDays(to, TIME_ZONE_MARGIN_DAYS),
  });
  return lessons
    .filter((lesson) => lesson.status !== 'cancelled' && !lesson.isClassClosed)
    .map((lesson) => toInterval(lesson, lesson.timeZone))
    .map(({ startsAt, endsAt }) => ({ startMs: startsAt.getTime(), endMs: endsAt.getTime() }));
}

/** At most one clash. It describes only `occurrences`, so it reveals no other unit, class or lesson. */
export async function findOtherUnitClashes(
  context: UnitContext,
  { occurrences, teacherId }: { occurrences: Occurrence[]; teacherId?: string },
): Promise<Clash[]> {
  const dates = occurrences.map(({ date }) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!teacherId || !from || !to) return [];
  const busyIntervals = await listOtherUnitBusyIntervals(context, teacherId, { from, to });

  function isTeacherBusy(occurrence: Occurrence): boolean {
    const { startsAt, endsAt } = toInterval(occurrence, context.unit.timeZone);
    return busyIntervals.some(
      ({ startMs, endMs }) => startMs < endsAt.getTime() && startsAt.getTime() < endMs,
    );
  }

  if (busyIntervals.length === 0) return [];
  const clashDates = occurrences.filter(isTeacherBusy).map(({ date }) => date);
  const [firstDate] = clashDates.sort();
  if (!firstDate) return [];
  const lessonCount = clashDates.length;
  return [{ classId: null, className: null, sharesTeacher: true, sharesRoom: false, firstDate, lessonCount }];
}
