import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { matchUnenrolledOn } from '../enrolments/index.js';
/** Deletes the rows that only a voided enrolment explains, and returns the count of marks among them. */
export async function deleteUnenrolledMarks(
  { database }: UnitContext,
  seat: { classId: string; studentId: string },
) {
  const rows = await database
    .deleteFrom('attendance')
    .where('classId', '=', seat.classId)
    .where('studentId', '=', seat.studentId)
    .where(matchUnenrolledOn(seat, sql.ref('attendance.lessonDate')))
    .returning('mark')
    .execute();
  return rows.filter(({ mark }) => mark !== null).length;
}
