import type { UnitContext } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import { publishEvents } from '../../live/events.js';
import { addCalendarDays } from '../../values/dates.js';
import { findHolidaysInRange } from './holidays/holidayQueries.js';
import { updateClassPrices, updateClassRow, type ClassPrice } from './queries.js';
import { listOccurrences, MAX_CLASS_DAY_COUNT } from './schedule/schedule.js';
import type { Schedule } from './schemas.js';
import { replacePlannedTopics } from './topicQueries.js';

interface ClassCourse {
  id: string;
  topics: string[];
  passingGrade: number | null;
  minimumAttendancePct: number | null;
}

/** The first day by which the slots, outside holidays, add up to `totalMinutes`. */
export async function calculateEndDate(
  context: UnitContext,
  { startDate, slots }: Omit<Schedule, 'endDate'>,
  totalMinutes: number,
): Promise<string> {
  const range = { startDate, endDate: addCalendarDays(startDate, MAX_CLASS_DAY_COUNT - 1) };
  const holidays = await findHolidaysInRange(context, range);
  let remainingMinutes = totalMinutes;
  for (const { date, minutes } of listOccurrences({ ...range, slots }, holidays)) {
    remainingMinutes -= minutes;
    if (remainingMinutes <= 0) return date;
  }
  const message = `slots must add up to ${totalMinutes} minutes within ${MAX_CLASS_DAY_COUNT} days`;
  throw new InvalidFieldError('slots', 'period_too_long', message);
}

export async function setClassCourse(
  context: UnitContext,
  classId: string,
  course: ClassCourse | null,
): Promise<void> {
  await updateClassRow(context, classId, {
    courseId: course?.id ?? null,
    passingGrade: course?.passingGrade ?? null,
    minimumAttendancePct: course?.minimumAttendancePct ?? null,
  });
  await replacePlannedTopics(context, classId, course?.topics ?? []);
}

/** The caller holds the lock of each class's unit. */
export async function repriceClasses(context: UnitContext, prices: ClassPrice[]): Promise<void> {
  await updateClassPrices(context, prices);
  await publishEvents(
    context,
    prices.map(({ id, unitId }) => ({ type: 'schedule', unitId, classId: id })),
  );
}
