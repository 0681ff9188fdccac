import type { RequestContext, UnitContext } from '../../context.js';
import type { PersonKind } from '../../database/schema.generated.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { parsePhone } from '../../values/phone.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { assertNoDuplicatePerson } from './duplicateService.js';
import { findStudentGuardians } from './familyQueries.js';
import { linkGuardian, publishGuardianEvents } from './familyService.js';
import { applyGuardianFields } from './guardianFieldService.js';
import { deleteUnusedGuardian } from './guardianService.js';
import {
  deleteUnreferencedPerson,
  findPeople,
  findPerson,
  findStudentInFinanceScope,
  insertPerson,
  updatePersonRow,
} from './queries.js';
import type {
  CreatePersonInput,
  DeletePersonResult,
  PeopleQuery,
  Person,
  PersonSummary,
  UpdatePersonInput,
} from './schemas.js';

type PersonColumns = Omit<UpdatePersonInput, 'guardian' | 'guardianName'>;

export async function listPeople(context: RequestContext, query: PeopleQuery): Promise<Page<PersonSummary>> {
  return toPage(await findPeople(context, query), query.limit, (person) => [person.searchName, person.id]);
}

/** Throws 404 when the person is outside the actor's scope, or is not of the given `kind`. */
export async function getPerson(context: UnitContext, id: string, kind?: PersonKind): Promise<Person> {
  const person = await findPerson(context, id);
  if (!person || (kind && person.kind !== kind)) throw new NotFoundError(kind ?? 'person', id);
  return { ...person, guardianName: person.guardian?.fullName ?? null };
}

/** Throws 404 unless the actor may see the student's finance. */
export async function assertFinanceAccess(context: UnitContext, studentId: string): Promise<void> {
  if (!(await findStudentInFinanceScope(context, studentId))) throw new NotFoundError('student', studentId);
}

export function assertNotArchived({
  id,
  fullName,
  archivedAt,
}: Pick<Person, 'id' | 'fullName' | 'archivedAt'>): void {
  if (archivedAt) throw new ConflictError('person_archived', `person ${id} is archived`, { name: fullName });
}

export async function getEditablePerson(
  context: UnitContext,
  id: string,
  kind?: PersonKind,
): Promise<Person> {
  const person = await getPerson(context, id, kind);
  if (person.anonymizedAt) throw new ConflictError('person_anonymized', `person ${id} is anonymized`);
  return person;
}

export function recordPersonActivity(
  context: UnitContext,
  type: Activity['type'],
  person: Person,
): Promise<void> {
  const parameters = { name: person.fullName };
  return recordActivity(context, {
    type,
    parameters,
    entity: 'person',
    entityId: person.id,
    personId: person.id,
  });
}

function toPersonColumns({ today, unit }: UnitContext, columns: PersonColumns): PersonColumns {
  if (columns.birthDate && columns.birthDate > today) {
    throw new InvalidFieldError('birthDate', 'future_date', `birthDate ${columns.birthDate} is after today`);
  }
  return { ...columns, phone: parsePhone(columns.phone, unit.countryCode) };
}

async function copyGuardians(context: UnitContext, siblingId: string, studentId: string): Promise<void> {
  for (const guardian of await findStudentGuardians(context, siblingId)) {
    await linkGuardian(context, studentId, guardian.id, guardian);
  }
}

export async function createPersonRecord(context: UnitContext, input: CreatePersonInput): Promise<Person> {
  const { kind, fullName, guardian, guardianName, siblingId, allowDuplicate, ...details } = input;
  const sibling = siblingId ? await getPerson(context, siblingId, 'student') : null;
  const columns = toPersonColumns(context, { address: sibling?.address, ...details });
  if (!allowDuplicate) await assertNoDuplicatePerson(context, input);
  const { id } = await insertPerson(context, { ...columns, kind, fullName });
  if (kind === 'student') {
    if (sibling) await copyGuardians(context, sibling.id, id);
    await applyGuardianFields(context, id, { guardian, guardianName }, null);
  }
  const person = await getPerson(context, id);
  await recordPersonActivity(context, `${person.kind}_created`, person);
  return person;
}

/** Writes only the person and the guardian. `updatePerson` in workflows/people also applies a departure. */
export async function updatePersonRecord(
  context: UnitContext,
  id: string,
  input: UpdatePersonInput,
): Promise<Person> {
  const { guardian, guardianName, ...columns } = input;
  const { kind, guardian: currentGuardian } = await getEditablePerson(context, id);
  await updatePersonRow(context, id, toPersonColumns(context, columns));
  if (kind === 'student') await applyGuardianFields(context, id, { guardian, guardianName }, currentGuardian);
  const person = await getPerson(context, id);
  await recordPersonActivity(context, 'person_updated', person);
  return person;
}

/** Writes only the person. `archivePerson` in workflows/people also applies the departure. */
export async function archivePersonRecord(context: UnitContext, person: Person): Promise<Person> {
  if (person.archivedAt) return person;
  await updatePersonRow(context, person.id, { archivedAt: context.now });
  await recordPersonActivity(context, 'person_archived', person);
  return { ...person, archivedAt: context.now };
}

/** Deletes a person who has no records. One with an invoice, enrolment, class, document or book is archived. */
export async function deletePersonRecord(context: UnitContext, id: string): Promise<DeletePersonResult> {
  const person = await getPerson(context, id);
  const guardianIds = (await findStudentGuardians(context, id)).map((guardian) => guardian.id);
  if (!(await deleteUnreferencedPerson(context, id))) {
    await archivePersonRecord(context, person);
    return { outcome: 'archived' };
  }
  for (const guardianId of guardianIds) await deleteUnusedGuardian(context, guardianId);
  await publishGuardianEvents(context, guardianIds);
  await recordPersonActivity(context, 'person_deleted', person);
  return { outcome: 'deleted' };
}

export async function restorePersonRecord(context: UnitContext, id: string): Promise<Person> {
  await getEditablePerson(context, id);
  await updatePersonRow(context, id, { archivedAt: null });
  const person = await getPerson(context, id);
  await recordPersonActivity(context, 'person_restored', person);
  return person;
}
