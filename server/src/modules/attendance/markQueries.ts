import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MarkInput } from './schemas.js';

export type StoredMark = Omit<MarkInput, 'updatedAt'> & { updatedAt: Date };

/**
 * Keeps the greatest (updatedAt, mark) per student, in any order of arrival. A mark dated at the epoch is the
 * app's "mark the rest present", which also fills a cleared mark. Returns the marks that it stored.
 */
export async function upsertMarks({ database, now }: UnitContext, lessonId: string, marks: MarkInput[]) {
  const { rows } = await sql<StoredMark>`
    insert into attendance (unit_id, lesson_id, class_id, lesson_date, lesson_status, student_id, mark, updated_at)
    select distinct on (marks.student_id)
      lessons.unit_id, lessons.id, lessons.class_id, lessons.date, lessons.status,
      marks.student_id, marks.mark, least(marks.updated_at, ${now}) as clamped_updated_at
    from lessons, unnest(
      ${marks.map((item) => item.studentId)}::uuid[],
      ${marks.map((item) => item.mark)}::attendance_mark[],
      ${marks.map((item) => item.updatedAt)}::timestamptz[]
    ) as marks (student_id, mark, updated_at)
    where lessons.id = ${lessonId}
    order by marks.student_id, clamped_updated_at desc, marks.mark desc nulls last
    on conflict (lesson_id, student_id) do update
    set mark = excluded.mark, updated_at = excluded.updated_at, is_excluded = false
    where attendance.updated_at is null
      or (attendance.mark is null and excluded.mark is not null and excluded.updated_at = 'epoch')
      or (excluded.updated_at, excluded.mark is not null, excluded.mark)
        > (attendance.updated_at, attendance.mark is not null, attendance.mark)
    returning student_id, mark, updated_at`.execute(database);
  return rows;
}

/** Clears every row as of now, so that an older mark that is still queued on a phone does not restore it. */
export async function clearLessonMarks({ database, now }: UnitContext, lessonId: string) {
  const rows = await database
    .updateTable('attendance')
    .set({ mark: null, updatedAt: now, isExcluded: true })
    .where('lessonId', '=', lessonId)
    .returning('studentId')
    .execute();
  return rows.map((row) => row.studentId);
}

/** Decides whether the lesson still counts for `studentIds`. Returns the number of marks that it has left. */
export async function syncClearedMarks({ database }: UnitContext, lessonId: string, studentIds: string[]) {
  await sql`select sync_attendance(array[${lessonId}::uuid], ${studentIds}::uuid[])`.execute(database);
  const { markCount } = await database
    .selectFrom('attendance')
    .select(sql<number>`count(mark)::int`.as('markCount'))
    .where('lessonId', '=', lessonId)
    .executeTakeFirstOrThrow();
  return markCount;
}

/** Each id of a record that was merged into one of `studentIds`. */
export function findMergedIds({ database }: UnitContext, studentIds: string[]) {
  return database
    .selectFrom('people')
    .select(['id as studentId', sql<string>`unnest(merged_ids)`.as('mergedId')])
    .where(sql<boolean>`id = any(${studentIds}::uuid[])`)
    .execute();
}

/** Those of `studentIds` who have been marked absent since `markedBy` at the latest, and whose family gave no notice. */
export function findUnreportedAbsences(
  { database }: UnitContext,
  lessonId: string,
  studentIds: string[],
  markedBy: Date,
) {
  return database
    .selectFrom('attendance')
    .innerJoin('lessons', 'lessons.id', 'attendance.lessonId')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .select(['attendance.studentId', 'classes.name as className', 'lessons.date', 'lessons.start'])
    .where('attendance.lessonId', '=', lessonId)
    .where(sql<boolean>`attendance.student_id = any(${studentIds}::uuid[])`)
    .where('attendance.mark', '=', 'absent')
    .where('attendance.updatedAt', '<=', markedBy)
    .where('lessons.status', '<>', 'cancelled')
    .where(
      sql<boolean>`not exists (
        select from reported_absences where lesson_id = lessons.id and student_id = attendance.student_id)`,
    )
    .execute();
}
