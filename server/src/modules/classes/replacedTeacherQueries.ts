import { sql, type RawBuilder } from 'kysely';
import { isTeachingScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';

/** For a row of `lessons`: when the acting teacher was replaced in it. NULL for anyone else. */
export function selectReplacedAt(context: UnitContext): RawBuilder<Date | null> {
  if (!isTeachingScope(context)) return sql`null::timestamptz`;
  return sql`(
    select replaced_at from replaced_teachers
    where replaced_teachers.lesson_id = lessons.id and replaced_teachers.teacher_id = ${context.actor.personId})`;
}

interface TeacherChange {
  previousTeacherId: string;
  teacherId: string;
}

/**
 * Call it after storing the new teacher of the class or lesson. It records the lessons that the previous
 * teacher may have given, and skips those that they still reach as the class's teacher.
 */
export async function recordTeacherChange(
  { database, now, today }: UnitContext,
  scope: { classId: string } | { lessonId: string },
  { previousTeacherId, teacherId }: TeacherChange,
) {
  const isInScope =
    'classId' in scope ? sql`lessons.class_id = ${scope.classId}` : sql`lessons.id = ${scope.lessonId}`;
  await sql`
    delete from replaced_teachers
    where teacher_id = ${teacherId} and lesson_id in (select id from lessons where ${isInScope})
  `.execute(database);
  await sql`
    insert into replaced_teachers (unit_id, lesson_id, teacher_id, replaced_at)
    select lessons.unit_id, lessons.id, ${previousTeacherId}, ${now}
    from lessons join classes on classes.id = lessons.class_id
    where ${isInScope} and classes.teacher_id <> ${previousTeacherId}
      and (lessons.date <= ${today} or lessons.teacher_id = ${previousTeacherId})
    on conflict do nothing`.execute(database);
}
