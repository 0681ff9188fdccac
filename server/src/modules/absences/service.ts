import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { getLesson } from '../classes/index.js';
import { getPerson } from '../people/index.js';
import { releaseUnmarkedMakeUp } from './makeUps/bookingService.js';
import {
  deleteAbsenceReport,
  findReportableLesson,
  findReportableLessons,
  upsertAbsenceReport,
} from './queries.js';
import type { AbsenceKey, AbsenceReason, ReportableLesson, ReportableLessonQuery } from './schemas.js';

function publishRosterChange(
  context: UnitContext,
  { lessonId, studentId }: AbsenceKey,
  classId: string,
): Promise<void> {
  return publishEvents(context, [
    { type: 'attendance', unitId: context.unit.id, studentId, classId, lessonId },
  ]);
}

export async function listReportableLessons(
  context: UnitContext,
  query: ReportableLessonQuery,
): Promise<Page<ReportableLesson>> {
  const lessons = await findReportableLessons(context, query);
  return toPage(lessons, query.limit, (row) => [row.date, row.start, row.lessonId, row.studentId]);
}

/**
 * Stores the report, or replaces its reason. Returns false when the lesson is past, held or cancelled, or the
 * student is not on its roster or outside the actor's scope.
 */
export async function reportAbsence(
  context: UnitContext,
  key: AbsenceKey,
  reason: AbsenceReason | null,
): Promise<boolean> {
  const lesson = await findReportableLesson(context, key);
  if (!lesson) return false;
  const { date: lessonDate, makeUpExpiresOn } = lesson;
  await upsertAbsenceReport(context, key, { lessonDate, reason, makeUpExpiresOn });
  await publishRosterChange(context, key, lesson.classId);
  return true;
}

/** Also cancels the make-up, unless it was marked. Returns false in the same cases as `reportAbsence`. */
export async function withdrawAbsenceReport(context: UnitContext, key: AbsenceKey): Promise<boolean> {
  const lesson = await findReportableLesson(context, key);
  if (!lesson) return false;
  await releaseUnmarkedMakeUp(context, key);
  await deleteAbsenceReport(context, key);
  await publishRosterChange(context, key, lesson.classId);
  return true;
}

/** Throws 404 for a student or lesson outside the actor's scope, and otherwise 409. */
export async function rejectUnreportableLesson(context: UnitContext, key: AbsenceKey): Promise<never> {
  await getPerson(context, key.studentId, 'student');
  await getLesson(context, key.lessonId);
  throw new ConflictError(
    'absence_not_reportable',
    `lessonId ${key.lessonId} is past, held or cancelled, or studentId ${key.studentId} is not on its roster`,
  );
}
