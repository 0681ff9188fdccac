import type { UnitContext } from '../../context.js';
import {
  insertGuardianLinks,
  upsertGuardians,
  upsertPeople,
  type NewGuardian,
  type PersonDetails,
} from './bulkQueries.js';
import type { GuardianLink } from './familyQueries.js';
import { publishGuardianEvents } from './familyService.js';

/**
 * Creates or overwrites any number of validated people and guardians, in two statements with no activity.
 * The caller applies departures and renames accounts.
 */
export async function savePeopleInBulk(
  context: UnitContext,
  people: PersonDetails[],
  guardians: NewGuardian[],
): Promise<void> {
  await upsertGuardians(context, guardians);
  await upsertPeople(context, people);
}

/** Adds any number of links in two statements with no activity. It changes no student's default payer. */
export async function linkGuardiansInBulk(context: UnitContext, links: GuardianLink[]): Promise<void> {
  await insertGuardianLinks(context, links);
  await publishGuardianEvents(
    context,
    links.map(({ guardianId }) => guardianId),
  );
}
