import { hasPermission } from '../../access/roles.js';
import { systemActor, type RequestContext, type UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { addCalendarDays } from '../../values/dates.js';
import { getLesson, toLesson } from '../classes/index.js';
import { isLessonBookable, toRosterGuest } from '../guests/index.js';
import { getPerson } from '../people/index.js';
import { findAttendanceRecords, findRoster, findTeacherRosters } from './queries.js';
import type { AttendanceRecord, Roster, TeacherSchedule } from './schemas.js';

const SCHEDULE_RADIUS_DAYS = 14;

type RosterRow = NonNullable<Awaited<ReturnType<typeof findRoster>>>;

const noCoursework = { previousLesson: null, earlierHomework: [], homework: null, nextLessons: [] };

function toRoster(context: UnitContext, row: RosterRow): Roster {
  const { previousLesson, earlierHomework, homework, nextLessons } = row.readsCoursework ? row : noCoursework;
  return {
    ...toLesson(context, row),
    students: row.students,
    previousLesson,
    earlierHomework,
    homework,
    nextLessons,
    canOpenStudents: Boolean(row.canOpenStudents),
    guests: row.guests.map((guest) => toRosterGuest(context, guest)),
    acceptsGuests: hasPermission(context.actor, 'leads.manage') && isLessonBookable(context, row),
    isTeacherReplaced: row.isTeacherReplaced,
  };
}

/** A replaced teacher who delivers marks for a lesson that is now a colleague's gets none of its content. */
export async function getSavedRoster(context: UnitContext, lessonId: string): Promise<Roster> {
  const row = await findRoster(context, lessonId);
  if (row) return toRoster(context, row);
  const lesson = await getLesson({ ...context, actor: systemActor }, lessonId);
  return {
    ...lesson,
    ...noCoursework,
    canOpenStudents: false,
    topic: null,
    note: null,
    students: [],
    guests: [],
    acceptsGuests: false,
    isTeacherReplaced: true,
  };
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

export async function listAttendanceRecords(
  context: UnitContext,
  studentId: string,
  query: PageQuery & { classId?: string },
): Promise<Page<AttendanceRecord>> {
  await getPerson(context, studentId, 'student');
  const records = await findAttendanceRecords(context, studentId, query);
  return toPage(records, query.limit, (record) => [record.date, record.start, record.lessonId]);
}
