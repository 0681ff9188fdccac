import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { publishEvents, type LiveEvent } from '../../live/events.js';
import { getUnitDate } from '../../values/dates.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { assertClassOpen, queueRenewalCheck, saveLessonRecord } from '../classes/index.js';
import type { Attachment } from '../files/index.js';
import { clearGuestMarks, saveGuestRecords } from '../guests/index.js';
import { attachHomeworkFile, saveLessonHomework } from '../homework/index.js';
import { queueAbsenceNotifications } from './absenceNotifications.js';
import { separateGuestMarks } from './guestMarks.js';
import { clearLessonMarks, syncClearedMarks, upsertMarks, type StoredMark } from './markQueries.js';
import { lockLessonForAttendance } from './queries.js';
import { assertQueuedBeforeReplacement, getMarkTime, resolveMergedStudents } from './queuedMarks.js';
import type { Roster, SaveAttendanceInput, SavedRoster } from './schemas.js';
import { getRoster, getSavedRoster } from './service.js';

type LockedLesson = NonNullable<Awaited<ReturnType<typeof lockLessonForAttendance>>>;

async function lockOpenLesson(context: UnitContext, lessonId: string): Promise<LockedLesson> {
  const lesson = await lockLessonForAttendance(context, lessonId);
  if (!lesson) throw new NotFoundError('lesson', lessonId);
  assertClassOpen({ id: lesson.classId, closedAt: lesson.closedAt });
  return lesson;
}

async function lockEditableLesson(context: UnitContext, lessonId: string): Promise<LockedLesson> {
  const lesson = await lockOpenLesson(context, lessonId);
  if (lesson.replacedAt) {
    throw new ConflictError('teacher_replaced', `a replaced teacher cannot change lessonId ${lessonId}`);
  }
  return lesson;
}

function createEvents(
  { unit }: UnitContext,
  { id: lessonId, classId }: LockedLesson,
  studentIds: string[],
  changesLesson: boolean,
): LiveEvent[] {
  const subject = { unitId: unit.id, classId };
  const events = studentIds.map((studentId): LiveEvent => ({
    type: 'attendance',
    ...subject,
    studentId,
    lessonId,
  }));
  return changesLesson ? [...events, { type: 'schedule', ...subject }] : events;
}

function toActivity(
  type: Activity['type'],
  { id, name, date }: LockedLesson,
): Parameters<typeof recordActivity>[1] {
  return { type, parameters: { className: name, date }, entity: 'lesson', entityId: id };
}

/**
 * When the batch shows that the lesson took place. A mark from before the lesson's day shows nothing, nor does a
 * refused, outdated or cleared one. An empty batch records a lesson to which nobody came.
 */
function findHeldTime(
  { now, unit }: UnitContext,
  lesson: LockedLesson,
  { marks }: SaveAttendanceInput,
  storedMarks: StoredMark[],
): Date | undefined {
  if (lesson.status === 'held' || lesson.heldAt) return undefined;
  const markTimes = storedMarks
    .filter(({ mark }) => mark)
    .map(({ updatedAt }) => getMarkTime(updatedAt, now));
  return (marks?.length === 0 ? [now] : markTimes)
    .toSorted((first, second) => second.getTime() - first.getTime())
    .find((time) => getUnitDate(time, unit.timeZone) >= lesson.date);
}

/** Returns true when the batch cleared the lesson's last mark. */
async function applyClearedMarks(
  context: UnitContext,
  lessonId: string,
  storedMarks: StoredMark[],
): Promise<boolean> {
  const studentIds = storedMarks.filter(({ mark }) => !mark).map(({ studentId }) => studentId);
  return studentIds.length > 0 && (await syncClearedMarks(context, lessonId, studentIds)) === 0;
}

/** A cancelled lesson keeps its status. Its `heldAt` decides what restoring it gives. */
function toLessonRecord(
  { status }: LockedLesson,
  heldAt?: Date | null,
): Parameters<typeof saveLessonRecord>[2] {
  if (heldAt === undefined || status === 'cancelled') return { heldAt };
  return { heldAt, status: heldAt ? 'held' : 'scheduled' };
}

/** Stores the marks of the roster's students, and lists the other students without failing the request. */
export async function saveAttendance(
  context: UnitContext,
  lessonId: string,
  input: SaveAttendanceInput,
): Promise<SavedRoster> {
  const lesson = await lockOpenLesson(context, lessonId);
  if (lesson.replacedAt) assertQueuedBeforeReplacement(input, lesson.replacedAt, context.now);

  const { topic, note } = input;
  const rosterStudentIds = new Set(lesson.studentIds);
  const resolvedMarks = await resolveMergedStudents(context, input.marks ?? [], rosterStudentIds);
  const { marks, guestMarks } = await separateGuestMarks(context, lessonId, resolvedMarks, rosterStudentIds);
  const requestedStudentIds = [...new Set(marks.map((mark) => mark.studentId))];
  const refusedStudentIds = requestedStudentIds.filter((studentId) => !rosterStudentIds.has(studentId));
  const acceptedMarks = marks.filter((mark) => rosterStudentIds.has(mark.studentId));

  const storedMarks = await upsertMarks(context, lessonId, acceptedMarks);
  await queueAbsenceNotifications(context, lessonId, storedMarks);
  const isLastMarkCleared = await applyClearedMarks(context, lessonId, storedMarks);
  const heldAt = isLastMarkCleared ? null : findHeldTime(context, lesson, input, storedMarks);
  const changesLesson = [heldAt, topic, note].some((value) => value !== undefined);
  if (changesLesson)
    await saveLessonRecord(context, lessonId, { ...toLessonRecord(lesson, heldAt), topic, note });
  if (heldAt && lesson.isPrivate) await queueRenewalCheck(context);

  // A change of status also changes the percentage of each student who was left unmarked.
  const studentIds = heldAt === undefined ? storedMarks.map((mark) => mark.studentId) : lesson.studentIds;
  const events = createEvents(context, lesson, studentIds, changesLesson);
  if (heldAt || storedMarks.length > 0) {
    await recordActivity(
      context,
      toActivity(heldAt ? 'attendance_taken' : 'attendance_updated', lesson),
      events,
    );
  } else {
    await publishEvents(context, events);
  }
  const refusedGuestIds = await saveGuestRecords(context, lessonId, {
    ...input,
    guestMarks: [...(input.guestMarks ?? []), ...guestMarks],
  });
  if (input.homework !== undefined) await saveLessonHomework(context, lessonId, input.homework);
  return { ...(await getSavedRoster(context, lessonId)), refusedStudentIds, refusedGuestIds };
}

/** Clears every mark and makes the lesson scheduled again. Its topic and note stay. */
export async function undoAttendance(context: UnitContext, lessonId: string): Promise<Roster> {
  const lesson = await lockEditableLesson(context, lessonId);
  const studentIds = await clearLessonMarks(context, lessonId);
  await clearGuestMarks(context, lessonId);
  await saveLessonRecord(context, lessonId, toLessonRecord(lesson, null));
  const events = createEvents(context, lesson, studentIds, true);
  await recordActivity(context, toActivity('attendance_undone', lesson), events);
  return getRoster(context, lessonId);
}

export async function addHomeworkFile(
  context: UnitContext,
  lessonId: string,
  file: Attachment,
): Promise<Roster> {
  await lockEditableLesson(context, lessonId);
  await attachHomeworkFile(context, lessonId, file);
  return getRoster(context, lessonId);
}
