import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** The uncancelled lessons from the enrolment's first day to the end of its class, whatever its last day. */
export function findBilledLessons({ database, unit }: UnitContext, enrolmentId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('lessons', 'lessons.classId', 'enrolments.classId')
    .select([
      'lessons.date',
      sql<boolean>`exists (
        select from enrolment_pauses as pauses
        where pauses.enrolment_id = enrolments.id and pauses.billing = 'waive'
          and lessons.date between pauses.start_date and pauses.end_date)`.as('isWaived'),
    ])
    .where('enrolments.unitId', '=', unit.id)
    .where('enrolments.id', '=', enrolmentId)
    .whereRef('lessons.date', '>=', 'enrolments.startDate')
    .where('lessons.status', '<>', 'cancelled')
    .execute();
}
export type BilledLesson = Awaited<ReturnType<typeof findBilledLessons>>[number];
