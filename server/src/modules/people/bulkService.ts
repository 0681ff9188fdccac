import type { UnitContext } from '../../context.js';
import {
  insertGuardianLinks,
  insertGuardians,
  insertStudents,
  type NewGuardian,
  type NewStudent,
} from './bulkQueries.js';
import type { GuardianLink } from './familyQueries.js';
import { publishGuardianEvents } from './familyService.js';

/** Creates any number of validated students, and the guardians new to them, in two statements with no activity. */
export async function createStudentsInBulk(
  context: UnitContext,
  students: NewStudent[],
  guardians: NewGuardian[],
): Promise<void> {
  await insertGuardians(context, guardians);
  await insertStudents(context, students);
}

export async function createGuardiansInBulk(context: UnitContext, guardians: NewGuardian[]): Promise<void> {
  await insertGuardians(context, guardians);
}

/** Adds any number of links in two statements with no activity. It changes no student's default payer. */
export async function linkGuardiansInBulk(context: UnitContext, links: GuardianLink[]): Promise<void> {
  await insertGuardianLinks(context, links);
  await publishGuardianEvents(
    context,
    links.map(({ guardianId }) => guardianId),
  );
}
