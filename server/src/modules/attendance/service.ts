import type { RequestContext, UnitContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { publishEvents, type LiveEvent } from '../../live/events.js';
import { addCalendarDays } from '../../values/dates.js';
import { recordActivity } from '../activity/service.js';
import { saveLessonRecord, toLesson } from '../classes/lessonService.js';
import { assertClassOpen } from '../classes/service.js';
import { getPerson } from '../people/service.js';
import {
  findAttendanceRecords,
  findRoster,
  findTeacherRosters,
  lockLessonForAttendance,
  upsertMarks,
} from './queries.js';
import type {
  AttendanceRecord,
  Roster,
  SaveAttendanceInput,
  SavedRoster,
  TeacherSchedule,
} from './schemas.js';

const SCHEDULE_RADIUS_DAYS = 14;

export async function getRoster(context: UnitContext, lessonId: string): Promise<Roster> {
  const row = await findRoster(context, lessonId);
  if (!row) throw new NotFoundError('lesson', lessonId);
  return { ...toLesson(context, row), students: row.students };
}

/** Everything that a teacher needs to take attendance offline, in one response. */
export async function getTeacherSchedule(context: RequestContext): Promise<TeacherSchedule> {
  const from = addCalendarDays(context.today, -SCHEDULE_RADIUS_DAYS);
  const to = addCalendarDays(context.today, SCHEDULE_RADIUS_DAYS);
  const rows = await findTeacherRosters(context, from, to);
  return { rosters: rows.map((row) => ({ ...toLesson(context, row), students: row.students })) };
}

/** Stores the marks of the roster's students, and lists the other students without failing the request. */
export async function saveAttendance(
  context: UnitContext,
  lessonId: string,
  { marks, topic, note }: SaveAttendanceInput,
): Promise<SavedRoster> {
  const lesson = await lockLessonForAttendance(context, lessonId);
  if (!lesson) throw new NotFoundError('lesson', lessonId);
  const { classId } = lesson;
  assertClassOpen({ id: classId, closedAt: lesson.closedAt });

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
  return { ...(await getRoster(context, lessonId)), refusedStudentIds };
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
