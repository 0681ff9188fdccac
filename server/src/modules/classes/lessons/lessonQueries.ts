import { sql, type Insertable, type SqlBool, type Updateable } from 'kysely';
import { z } from 'zod';
import { matchEnrolledLessons, matchLessonScope, matchStudentScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import type { Lessons, LessonStatus } from '../../../database/schema.generated.js';
import { decodeCursor } from '../../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../../http/schemas.js';
import { selectReplacedAt } from '../replacedTeacherQueries.js';
import { lessonRoomName } from '../rooms/roomQueries.js';
import type { LessonQuery } from './lessonSchemas.js';

const sortKeySchema = z.tuple([dateSchema, timeSchema, idSchema]);
// PostgreSQL accepts 65,535 parameters in a statement.
const INSERT_BATCH_SIZE = 5000;

/** The unit's lessons, joined to `classes`. It applies no access scope. */
function selectUnitLessons({ database, unit }: UnitContext) {
  return database
    .selectFrom('lessons')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .where('lessons.unitId', '=', unit.id);
}

/** The query is joined to `classes`. */
export function selectVisibleLessons(context: UnitContext) {
  return selectUnitLessons(context).where(matchLessonScope(context));
}

/** The visible lessons, and those for which a replaced teacher may still have queued marks. */
export function selectMarkableLessons(context: UnitContext) {
  return selectUnitLessons(context).where(
    sql<SqlBool>`(${matchLessonScope(context)} or ${selectReplacedAt(context)} is not null)`,
  );
}

/** The visible lessons with every column that `toLesson` needs. */
export function selectLessonDetails(context: UnitContext) {
  return selectVisibleLessons(context)
    .innerJoin('people as teachers', 'teachers.id', 'lessons.teacherId')
    .selectAll('lessons')
    .select([
      'classes.name as className',
      'classes.level',
      'classes.isPrivate',
      'classes.meetingUrl',
      lessonRoomName.as('room'),
      'teachers.fullName as teacherName',
      sql<boolean>`lessons.teacher_id <> classes.teacher_id`.as('hasSubstitute'),
      sql<boolean>`classes.closed_at is not null`.as('isClassClosed'),
    ]);
}

export function findLesson(context: UnitContext, id: string) {
  return selectLessonDetails(context).where('lessons.id', '=', id).executeTakeFirst();
}

export function findLessons(context: UnitContext, filter: LessonQuery) {
  let query = selectLessonDetails(context);
  if (filter.classId) query = query.where('lessons.classId', '=', filter.classId);
  if (filter.teacherId) query = query.where('lessons.teacherId', '=', filter.teacherId);
  if (filter.status) query = query.where('lessons.status', '=', filter.status);
  if (filter.from) query = query.where('lessons.date', '>=', filter.from);
  if (filter.to) query = query.where('lessons.date', '<=', filter.to);
  if (filter.studentId) {
    const isVisibleStudent = matchStudentScope(context, 'enrolments.studentId');
    query = query.where(
      matchEnrolledLessons(sql`enrolments.student_id = ${filter.studentId} and ${isVisibleStudent}`),
    );
  }
  if (filter.cursor) {
    const sortKey = sql`(${sql.join(decodeCursor(filter.cursor, sortKeySchema))})`;
    query = query.where(
      sql`(lessons.date, lessons.start, lessons.id)`,
      filter.order === 'asc' ? '>' : '<',
      sortKey,
    );
  }
  return query
    .orderBy('lessons.date', filter.order)
    .orderBy('lessons.start', filter.order)
    .orderBy('lessons.id', filter.order)
    .limit(filter.limit + 1)
    .execute();
}

export type NewLesson = Omit<Insertable<Lessons>, 'unitId'>;

export async function insertLessons({ database, unit }: UnitContext, lessons: NewLesson[]) {
  const rows = lessons.map((lesson) => ({ ...lesson, unitId: unit.id }));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await database
      .insertInto('lessons')
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .execute();
  }
}

export async function updateLessonRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<Lessons>,
) {
  await database
    .updateTable('lessons')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

/** For a cancelled row of `lessons`: held when its attendance was submitted, else scheduled. */
export const restoredLessonStatus = sql<LessonStatus>`(case
  when lessons.held_at is not null then 'held'
  else 'scheduled' end)::lesson_status`;

export async function restoreLessonRow({ database, unit }: UnitContext, id: string) {
  await database
    .updateTable('lessons')
    .set({
      holidayId: null,
      studentCancelledAt: null,
      isLateCancellation: false,
      status: restoredLessonStatus,
    })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

/** True for a row of `lessons` that has not started. */
export function matchUpcomingLesson({ now, unit }: UnitContext) {
  return sql<boolean>`(lessons.date + lessons.start::time > ${now}::timestamptz at time zone ${unit.timeZone})`;
}

/** True when two rows with `date`, `start` and `minutes` overlap. A lesson can run past midnight. */
export function matchOverlap(firstAlias: string, secondAlias: string) {
  const [first, second] = [sql.table(firstAlias), sql.table(secondAlias)];
  return sql<boolean>`(${first}.date between ${second}.date - 1 and ${second}.date + 1
    and (${first}.date + ${first}.start::time, make_interval(mins => ${first}.minutes))
      overlaps (${second}.date + ${second}.start::time, make_interval(mins => ${second}.minutes)))`;
}

/** For a cancelled row of `lessons`: no lesson of its class has its time, nor is restored to it by the same change. */
export const isLessonTimeFree = sql<boolean>`not exists (
  select from lessons as others
  where others.class_id = lessons.class_id and ${matchOverlap('others', 'lessons')}
    and (others.status <> 'cancelled' or (others.id < lessons.id
      and (others.holiday_id = lessons.holiday_id or (others.cancelled_by_closing and lessons.cancelled_by_closing)))))`;

/** The dates of the teachers' scheduled lessons that have not started, by teacher and class. */
export function findRemainingTeacherLessons(context: UnitContext, teacherIds: string[]) {
  return selectUnitLessons(context)
    .select([
      'lessons.teacherId',
      'classes.name as className',
      sql<string[]>`json_agg(lessons.date order by lessons.date)`.as('dates'),
    ])
    .where(sql<boolean>`lessons.teacher_id = any(${teacherIds}::uuid[])`)
    .where('lessons.status', '=', 'scheduled')
    .where(matchUpcomingLesson(context))
    .groupBy(['lessons.teacherId', 'classes.id'])
    .orderBy(sql`min(lessons.date)`)
    .execute();
}
