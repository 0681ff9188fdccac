import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** The students who are enrolled in any of the lessons, and those lessons' teachers. */
export function findLessonAudience({ database }: UnitContext, lessonIds: string[]) {
  const ids = sql`${lessonIds}::uuid[]`;
  return database
    .selectNoFrom([
      sql<
        string[]
      >`array(select distinct student_id from lesson_enrolments where lesson_id = any(${ids}))`.as(
        'studentIds',
      ),
      sql<string[]>`array(select distinct teacher_id from lessons where id = any(${ids}))`.as('teacherIds'),
    ])
    .executeTakeFirstOrThrow();
}

/** The audiences of the lessons by their start, the earliest first. Each student and teacher is in their first one. */
export async function findFirstAudiences(
  { database }: UnitContext,
  lessons: { id: string; startsAt: Date }[],
) {
  const { rows } = await sql<{ startsAt: Date; studentIds: string[]; teacherIds: string[] }>`
    with listed as (select * from json_to_recordset(${JSON.stringify(lessons)}) as listed (id uuid, "startsAt" timestamptz)),
    members as (
      select student_id, null::uuid as teacher_id, min("startsAt") as starts_at
      from listed join lesson_enrolments on lesson_id = listed.id group by student_id
      union all
      select null, teacher_id, min("startsAt") from listed join lessons using (id) group by teacher_id)
    select starts_at, array_remove(array_agg(student_id), null) as student_ids,
      array_remove(array_agg(teacher_id), null) as teacher_ids
    from members group by starts_at order by starts_at`.execute(database);
  return rows;
}
