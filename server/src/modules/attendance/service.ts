import { systemActor, type RequestContext, type UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { publishEvents, type LiveEvent } from '../../live/events.js';
import { addCalendarDays } from '../../values/dates.js';
import { recordActivity } from '../activity/index.js';
import { assertClassOpen, getLesson, saveLessonRecord, toLesson } from '../classes/index.js';
import { getPerson } from '../people/index.js';
import {
  findAttendanceRecords,
  findRoster,
  findTeacherRosters,
  lockLessonForAttendance,
  upsertMarks,
} from './queries.js';
import { assertQueuedBeforeReplacement } from './queuedMarks.js';
import type {
  AttendanceRecord,
  Roster,
  SaveAttendanceInput,
  SavedRoster,
  TeacherSchedule,
} from './schemas.js';

const SCHEDULE_RADIUS_DAYS = 14;

type RosterRow = NonNullable<Awaited<ReturnType<typeof findRoster>>>;

function toRoster(context: UnitContext, row: RosterRow): Roster {
  return { ...toLesson(context, row), students: row.students, isTeacherReplaced: row.isTeacherReplaced };
}

/** A replaced teacher who delivers marks for a lesson that is now a colleague's gets none of its content. */
async function getSavedRoster(context: UnitContext, lessonId: string): Promise<Roster> {
  const row = await findRoster(context, lessonId);
  if (row) return toRoster(context, row);
  const lesson = await getLesson({ ...context, actor: systemActor }, lessonId);
  return { ...lesson, topic: null, note: null, students: [], isTeacherReplaced: true };
}

export async function getRoster(context: UnitContext, lessonId: string): Promise<Roster> {
  const row = await findRoster(context, lessonId);
  if (!row) throw new NotFoundError('lesson', lessonId);
  return toRoster(context, row);
}

/** Everything that a teacher needs to take attendance offline, in one response. */
export async function getTeacherSchedule(context: RequestContext): Promise<TeacherSchedule> {
  const from = addCalendarDays(context.today, -SCHEDULE_RADIUS_DAYS);
  const to = addCalendarDays(context.today, SCHEDULE_RADIUS_DAYS);
  const rows = await findTeacherRosters(context, from, to);
  return { rosters: rows.map((row) => toRoster(context, row)) };
}

/** Stores the marks of the roster's students, and lists the other students without failing the request. */
export async function saveAttendance(
  context: UnitContext,
  lessonId: string,
  input: SaveAttendanceInput,
): Promise<SavedRoster> {
  const lesson = await lockLessonForAttendance(context, lessonId);
  if (!lesson) throw new NotFoundError('lesson', lessonId);
  const { classId } = lesson;
  assertClassOpen({ id: classId, closedAt: lesson.closedAt });
  if (lesson.replacedAt) assertQueuedBeforeReplacement(input, lesson.replacedAt, context.now);

  const { marks, topic, note } = input;
  const rosterStudentIds = new Set(lesson.studentIds);
  const acceptedMarks = marks?.filter((mark) => rosterStudentIds.has(mark.studentId)) ?? [];
  const requestedStudentIds = [...new Set(marks?.map((mark) => mark.studentId))];
  const refusedStudentIds = requestedStudentIds.filter((studentId) => !rosterStudentIds.has(studentId));
  // A batch that is refused whole must not hold the lesson, which would count everyone as not attending.
  const isSubmission = acceptedMarks.length > 0 || marks?.length === 0;
  const isFirstSubmission = isSubmission && lesson.status === 'scheduled';
  const changesLesson = isFirstSubmission || topic !== undefined || note !== undefined;

  if (changesLesson) {
    await saveLessonRecord(context, lessonId, {
      status: isFirstSubmission ? 'held' : undefined,
      topic,
      note,
    });
  }
  const changedStudentIds = await upsertMarks(context, lessonId, acceptedMarks);

  const unitId = context.unit.id;
  // The first submission also changes the percentage of each student who was left unmarked.
  const affectedStudentIds = isFirstSubmission ? lesson.studentIds : changedStudentIds;
  const events = affectedStudentIds.map((studentId): LiveEvent => ({
    type: 'attendance',
    unitId,
    studentId,
    classId,
    lessonId,
  }));
  if (changesLesson) events.push({ type: 'schedule', unitId, classId });

  if (isFirstSubmission || changedStudentIds.length > 0) {
    const activity = {
      type: isFirstSubmission ? 'attendance_taken' : 'attendance_updated',
      parameters: { className: lesson.name, date: lesson.date },
      entity: 'lesson',
      entityId: lessonId,
    } as const;
    await recordActivity(context, activity, events);
  } else {
    await publishEvents(context, events);
  }
  return { ...(await getSavedRoster(context, lessonId)), refusedStudentIds };
}

export async function listAttendanceRecords(
  context: UnitContext,
  studentId: string,
  query: PageQuery & { classId?: string },
): Promise<Page<AttendanceRecord>> {
  await getPerson(context, studentId, 'student');
  const records = await findAttendanceRecords(context, studentId, query);
  return toPage(records, query.limit, (record) => [record.date, record.start, record.lessonId]);
}
