import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { recordActivity, type Activity } from '../../activity/index.js';
import { insertLessons } from '../lessons/lessonQueries.js';
import { notifyHolidayCreated, notifyHolidayDeleted } from '../notificationService.js';
import { isWithinRange, listOccurrences, validateDateRange, type DateRange } from '../schedule/schedule.js';
import { findStoredLessons } from '../schedule/scheduleQueries.js';
import { publishScheduleChanges, toSlotLesson, type ClassRow } from '../service.js';
import { assignPlannedTopics } from '../topicQueries.js';
import {
  cancelHolidayLessons,
  deleteHolidayRow,
  findHoliday,
  findHolidays,
  findHolidaysInRange,
  findOpenClassesInRange,
  insertHoliday,
} from './holidayQueries.js';
import type { CreateHolidayInput, Holiday, HolidayQuery } from './holidaySchemas.js';

const MAX_HOLIDAY_DAY_COUNT = 120;

export async function listHolidays(context: UnitContext, query: HolidayQuery): Promise<Page<Holiday>> {
  return toPage(await findHolidays(context, query), query.limit, (holiday) => [
    holiday.startDate,
    holiday.id,
  ]);
}

/** Fits the classes' planned topics to their lessons, and records the activity. */
async function completeHolidayChange(
  context: UnitContext,
  type: Activity['type'],
  { id, name, startDate }: Omit<Holiday, 'cancelledLessonCount'>,
  classIds: string[],
): Promise<void> {
  await assignPlannedTopics(context, classIds);
  const parameters = { holidayName: name, date: startDate };
  await recordActivity(context, { type, parameters, entity: 'holiday', entityId: id });
  await publishScheduleChanges(context, classIds);
}

/** Cancels the scheduled lessons on the holiday's dates. Held lessons stay. */
export async function createHoliday(context: UnitContext, input: CreateHolidayInput): Promise<Holiday> {
  const values = { ...input, endDate: input.endDate ?? input.startDate };
  validateDateRange(values, MAX_HOLIDAY_DAY_COUNT);
  const classIds = (await findOpenClassesInRange(context, values)).map((schoolClass) => schoolClass.id);
  const holiday = await insertHoliday(context, values);
  const cancelledLessons = await cancelHolidayLessons(context, holiday, classIds);
  await completeHolidayChange(context, 'holiday_created', holiday, classIds);
  await notifyHolidayCreated(context, holiday, cancelledLessons);
  return { ...holiday, cancelledLessonCount: cancelledLessons.length };
}

/** Generates the lessons, from today on, that classes skipped because `range` was a holiday. */
async function generateSkippedLessons(
  context: UnitContext,
  classes: ClassRow[],
  range: DateRange,
): Promise<void> {
  const holidays = await findHolidaysInRange(context, range);
  const lessons = await findStoredLessons(
    context,
    classes.map((schoolClass) => schoolClass.id),
  );
  // A moved lesson covers both the day of its slot and the day that it was moved to.
  const coveredDays = new Set(
    lessons.flatMap(({ classId, date, slotDate }) => [
      `${classId} ${date}`,
      `${classId} ${slotDate ?? date}`,
    ]),
  );
  const skippedLessons = classes.flatMap((schoolClass) =>
    listOccurrences({ ...range, slots: schoolClass.slots }, holidays)
      .filter(({ date }) => date >= context.today && isWithinRange(date, schoolClass))
      .filter(({ date }) => !coveredDays.has(`${schoolClass.id} ${date}`))
      .map((occurrence) => toSlotLesson(schoolClass, occurrence)),
  );
  await insertLessons(context, skippedLessons);
}

export async function deleteHoliday(context: UnitContext, id: string): Promise<void> {
  const holiday = await findHoliday(context, id);
  if (!holiday) throw new NotFoundError('holiday', id);
  const classes = await findOpenClassesInRange(context, holiday);
  const classIds = classes.map((schoolClass) => schoolClass.id);
  await deleteHolidayRow(context, id, classIds);
  await generateSkippedLessons(context, classes, holiday);
  await completeHolidayChange(context, 'holiday_deleted', holiday, classIds);
  await notifyHolidayDeleted(context, holiday);
}
