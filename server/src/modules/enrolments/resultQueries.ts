import { sql, type Expression } from 'kysely';

/** For a row of `enrolments`: the classes whose attendance and scores count in its result. */
export const resultClassIds = sql<string[]>`(enrolments.class_id || enrolments.carried_class_ids)`;

/** For rows of `people` and `classes`: `resultClassIds` of the student's latest enrolment in the class. */
export const studentResultClassIds = sql<string[]>`coalesce((
  select ${resultClassIds} from enrolments
  where student_id = people.id and class_id = classes.id and voided_at is null
  order by status, start_date desc limit 1), array[classes.id])`;

/** True when no enrolment of the student in the class lasts until `date`. A voided one does not count. */
export function matchUnenrolledOn(
  { classId, studentId }: { classId: string; studentId: string },
  date: Expression<unknown>,
) {
  return sql<boolean>`not exists (
    select from enrolments
    where enrolments.class_id = ${classId} and enrolments.student_id = ${studentId} and voided_at is null
      and ${date} <= coalesce(enrolments.end_date, 'infinity'))`;
}
