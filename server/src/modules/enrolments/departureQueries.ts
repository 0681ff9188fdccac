import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** Includes a seat that awaits a transfer. An enrolment in a class that has ended stays, so that closing gives it a result. */
export function cancelCurrentEnrolments({ database, unit, today }: UnitContext, studentIds: string[]) {
  return database
    .updateTable('enrolments')
    .from('classes')
    .set({ status: 'cancelled', endDate: today })
    .whereRef('classes.id', '=', 'enrolments.classId')
    .where('enrolments.unitId', '=', unit.id)
    .where(sql<boolean>`student_id = any(${studentIds}::uuid[])`)
    .where(({ eb, or }) =>
      or([
        eb('enrolments.status', '=', 'active').and('classes.endDate', '>=', today),
        eb('enrolments.status', '=', 'cancelled').and('enrolments.endDate', '>', today),
      ]),
    )
    .returning(['enrolments.classId', 'enrolments.studentId'])
    .execute();
}
