import { assertPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { addCalendarDays, toInstant } from '../../../values/dates.js';
import {
  addPrivateLessons,
  areOverlapping,
  findHolidaysInRange,
  isWithinRange,
  listClashes,
  MAX_CLASS_DAY_COUNT,
  updatePrivateClass,
  type Lesson,
  type Occurrence,
} from '../../classes/index.js';
import { moveStartDates } from '../../enrolments/index.js';
import { createNotifications } from '../../notifications/index.js';
import { getUnvoidedPackage, type PackageRecord } from '../readService.js';
import { findUncancelledLessons } from './bookingQueries.js';
import type { BookingInput, BookingPreview } from './bookingSchemas.js';

interface BookingPlan {
  first: Occurrence;
  repeats: Occurrence[];
  skippedDates: string[];
}

/** When no week fits, the plan is the requested lesson alone, which the package then refuses with its reason. */
async function planBooking(
  context: UnitContext,
  record: PackageRecord,
  input: BookingInput,
): Promise<BookingPlan> {
  const { date: startDate, start, minutes } = input;
  const requested = { date: startDate, start, minutes };
  if (!input.repeatsWeekly) return { first: requested, repeats: [], skippedDates: [] };

  const lastClassDate = addCalendarDays(record.startDate, MAX_CLASS_DAY_COUNT - 1);
  const endDate = record.expiresOn && record.expiresOn < lastClassDate ? record.expiresOn : lastClassDate;
  const holidays = await findHolidaysInRange(context, { startDate, endDate });
  const lessons = await findUncancelledLessons(context, record.id);
  const maxLessonCount = Math.floor(record.freeMinutes / minutes);
  const occurrences: Occurrence[] = [];
  const skippedDates: string[] = [];
  for (
    let date = startDate;
    date <= endDate && occurrences.length < maxLessonCount;
    date = addCalendarDays(date, 7)
  ) {
    const occurrence = { date, start, minutes };
    const isHoliday = holidays.some((holiday) => isWithinRange(occurrence.date, holiday));
    if (isHoliday || lessons.some((lesson) => areOverlapping(lesson, occurrence))) skippedDates.push(date);
    else occurrences.push(occurrence);
  }
  const [first = requested, ...repeats] = occurrences;
  return { first, repeats, skippedDates };
}

export async function previewBooking(
  context: UnitContext,
  packageId: string,
  input: BookingInput,
): Promise<BookingPreview> {
  const record = await getUnvoidedPackage(context, packageId);
  const { first, repeats, skippedDates } = await planBooking(context, record, input);
  const occurrences = [first, ...repeats];
  const [holiday] = await findHolidaysInRange(context, { startDate: first.date, endDate: first.date });
  const { teacherId = record.teacherId, room = record.lastLessonRoom } = input;
  return {
    dates: occurrences.map(({ date }) => date),
    skippedDates,
    freeMinutes: record.freeMinutes - occurrences.length * input.minutes,
    holidayName: holiday?.name ?? null,
    clashes: await listClashes(context, { occurrences, teacherId, room, excludedClassId: packageId }),
  };
}

/** Only the office may record a lesson that has already started. */
export function assertCanScheduleAt(context: UnitContext, { date, start }: Occurrence): void {
  if (toInstant(date, start, context.unit.timeZone) <= context.now)
    assertPermission(context.actor, 'classes.manage');
}

/** Moves the first day of the package's class and seat back to `date`, so that a lesson on it has a roster. */
export async function coverDate(
  context: UnitContext,
  { id, startDate }: PackageRecord,
  date: string,
): Promise<void> {
  if (date >= startDate) return;
  const earliestDate = addCalendarDays(context.today, -MAX_CLASS_DAY_COUNT / 2);
  if (date < earliestDate)
    throw new InvalidFieldError('date', 'lesson_too_old', `date ${date} is before ${earliestDate}`);
  await updatePrivateClass(context, id, { startDate: date });
  await moveStartDates(context, id, startDate, date);
}

async function notifyBooking(
  context: UnitContext,
  record: PackageRecord,
  lesson: Lesson,
  lastDate?: string,
): Promise<void> {
  const { id, className, date, start, startsAt, teacherId, teacherName } = lesson;
  if (startsAt <= context.now && !lastDate) return;
  const kind = lastDate ? 'private_lessons_booked' : 'private_lesson_booked';
  await createNotifications(context, [
    {
      kind,
      eventKey: `${kind}:${id}`,
      audience: { studentIds: [record.studentId], teacherIds: [teacherId] },
      parameters: { className, teacherName, date, start, ...(lastDate && { lastDate }) },
      record: { type: 'hour_package', id: record.id },
      startsAt,
    },
  ]);
}

/** Books one lesson or a weekly series, and returns the first. Only the office chooses another teacher or room. */
export async function bookLessons(
  context: UnitContext,
  packageId: string,
  input: BookingInput,
): Promise<Lesson> {
  const record = await getUnvoidedPackage(context, packageId);
  const { teacherId = record.teacherId, room = record.lastLessonRoom } = input;
  if (teacherId !== record.teacherId || room !== record.lastLessonRoom)
    assertPermission(context.actor, 'classes.manage');
  const { first, repeats } = await planBooking(context, record, input);
  assertCanScheduleAt(context, first);
  await coverDate(context, record, first.date);
  const lesson = await addPrivateLessons(context, { classId: packageId, teacherId, room }, first, repeats);
  await notifyBooking(context, record, lesson, repeats.at(-1)?.date);
  return lesson;
}
