import type { UnitContext } from '../../context.js';
import { publishEvents } from '../../live/events.js';
import { deleteAbsenceReport, findReportableLesson, upsertAbsenceReport } from './queries.js';
import type { AbsenceKey, AbsenceReason } from './schemas.js';

function publishRosterChange(
  context: UnitContext,
  { lessonId, studentId }: AbsenceKey,
  classId: string,
): Promise<void> {
  return publishEvents(context, [
    { type: 'attendance', unitId: context.unit.id, studentId, classId, lessonId },
  ]);
}

/**
 * Stores the report, or replaces its reason. Returns false when the lesson is past, held or cancelled, or the
 * student is not on its roster. The caller checks that the reporter may act for `key.studentId`.
 */
export async function reportAbsence(
  context: UnitContext,
  key: AbsenceKey,
  reason: AbsenceReason | null,
): Promise<boolean> {
  const lesson = await findReportableLesson(context, key);
  if (!lesson) return false;
  await upsertAbsenceReport(context, key, { lessonDate: lesson.date, reason });
  await publishRosterChange(context, key, lesson.classId);
  return true;
}

/** Returns false in the same cases as `reportAbsence`. */
export async function withdrawAbsenceReport(context: UnitContext, key: AbsenceKey): Promise<boolean> {
  const lesson = await findReportableLesson(context, key);
  if (!lesson) return false;
  await deleteAbsenceReport(context, key);
  await publishRosterChange(context, key, lesson.classId);
  return true;
}
