import type { UnitContext } from '../../context.js';
import { insertGuardians, insertStudents, type NewGuardian, type NewStudent } from './bulkQueries.js';

/** Creates any number of validated students, and the guardians new to them, in two statements with no activity. */
export async function createStudentsInBulk(
  context: UnitContext,
  students: NewStudent[],
  guardians: NewGuardian[],
): Promise<void> {
  await insertGuardians(context, guardians);
  await insertStudents(context, students);
}
