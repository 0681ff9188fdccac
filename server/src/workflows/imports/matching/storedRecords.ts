import type { UnitContext } from '../../../context.js';
import type { NewGuardian, PersonDetails } from '../../../modules/people/index.js';
import type { ImportField } from '../fields.js';
import {
  findClassRosters,
  findGuardianAccounts,
  findGuardianLinks,
  findGuardians,
  findOpeningBalances,
  findPeople,
  type ClassRoster,
  type StoredBalance,
} from './matchQueries.js';

/** A stored person, or one that a row creates. The plan edits it in memory as it accepts changes. */
export interface KnownPerson extends PersonDetails {
  isArchived: boolean;
  guardians: NewGuardian[];
  /** The row that creates the person. Null for a stored one. */
  rowNumber: number | null;
}

export interface StoredRecords {
  people: KnownPerson[];
  guardians: NewGuardian[];
  guardianIdsWithAccount: Set<string>;
  classes: ClassRoster[];
  balances: StoredBalance[];
}

/** A corrected row can differ from its record in any column, so no column narrows the people that are read. */
export async function findStoredRecords(
  context: UnitContext,
  fields: (ImportField | null)[],
): Promise<StoredRecords> {
  const people = (await findPeople(context)).map((person): KnownPerson => ({
    ...person,
    guardians: [],
    rowNumber: null,
  }));
  const guardians = await findGuardians(context);
  const personById = new Map(people.map((person) => [person.id, person]));
  const guardianById = new Map(guardians.map((guardian) => [guardian.id, guardian]));
  for (const { studentId, guardianId } of await findGuardianLinks(context)) {
    const guardian = guardianById.get(guardianId);
    if (guardian) personById.get(studentId)?.guardians.push(guardian);
  }
  return {
    people,
    guardians,
    guardianIdsWithAccount: new Set(
      (await findGuardianAccounts(context)).map(({ guardianId }) => guardianId),
    ),
    classes: fields.includes('className') ? await findClassRosters(context) : [],
    balances: fields.includes('balance') ? await findOpeningBalances(context) : [],
  };
}
