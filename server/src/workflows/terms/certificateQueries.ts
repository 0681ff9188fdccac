import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

export interface StudyPeriod {
  enrolmentId: string;
  startDate: string;
  minutes: number;
}

/**
 * For each finished enrolment of the class: the student's first day, and the minutes of the uncancelled lessons
 * that they were enrolled for or attended. Both cover every class that counts in the result.
 */
export async function findStudyPeriods({ database, unit }: UnitContext, classId: string) {
  const resultClassIds = sql`(finished.class_id || finished.carried_class_ids)`;
  const { rows } = await sql<StudyPeriod>`
    select id as enrolment_id,
      (select min(start_date) from enrolments
        where student_id = finished.student_id and class_id = any(${resultClassIds})
          and (id = finished.id or end_date >= start_date)) as start_date,
      (select coalesce(sum(minutes), 0)::int from lessons
        where class_id = any(${resultClassIds}) and status <> 'cancelled' and (
          exists (
            select from enrolments
            where student_id = finished.student_id and class_id = lessons.class_id
              and is_in_class(enrolments, lessons.date) and not is_enrolled_after(enrolments, lessons, ${unit.timeZone}))
          or exists (
            select from attendance
            where lesson_id = lessons.id and student_id = finished.student_id
              and mark in ('present', 'late') and not is_excluded))) as minutes
    from enrolments as finished
    where unit_id = ${unit.id} and class_id = ${classId} and status = 'finished'`.execute(database);
  return rows;
}
