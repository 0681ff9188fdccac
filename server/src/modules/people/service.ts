import type { RequestContext, UnitContext } from '../../context.js';
import type { PersonKind } from '../../database/schema.generated.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { parsePhone } from '../../values/phone.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { deleteUnreferencedGuardian } from './guardianQueries.js';
import { saveGuardian } from './guardianService.js';
import {
  deleteUnreferencedPerson,
  findPeople,
  findPerson,
  insertPerson,
  setWhatsAppOptOut,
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

type PersonColumns = Omit<UpdatePersonInput, 'guardian' | 'guardianName'> & { guardianId?: string | null };

export async function listPeople(context: RequestContext, query: PeopleQuery): Promise<Page<PersonSummary>> {
  return toPage(await findPeople(context, query), query.limit, (person) => [person.searchName, person.id]);
}

/** Throws 404 when the person is outside the actor's scope, or is not of the given `kind`. */
export async function getPerson(context: UnitContext, id: string, kind?: PersonKind): Promise<Person> {
  const person = await findPerson(context, id);
  if (!person || (kind && person.kind !== kind)) throw new NotFoundError(kind ?? 'person', id);
  return { ...person, guardianName: person.guardian?.fullName ?? null };
}

export function assertNotArchived({
  id,
  fullName,
  archivedAt,
}: Pick<Person, 'id' | 'fullName' | 'archivedAt'>): void {
  if (archivedAt) throw new ConflictError('person_archived', `person ${id} is archived`, { name: fullName });
}

async function getEditablePerson(context: UnitContext, id: string): Promise<Person> {
  const person = await getPerson(context, id);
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

/** Returns the guardianId to store: undefined keeps the current guardian, and null unlinks it. */
async function resolveGuardianId(
  context: UnitContext,
  { guardian, guardianName }: UpdatePersonInput,
  currentGuardianId?: string,
): Promise<string | null | undefined> {
  if (guardian) return saveGuardian(context, guardian);
  if (guardianName) return saveGuardian(context, { id: currentGuardianId, fullName: guardianName });
  return guardian === null || guardianName === null ? null : undefined;
}

async function toPersonColumns(
  context: UnitContext,
  input: UpdatePersonInput,
  currentGuardianId?: string,
): Promise<PersonColumns> {
  const { guardian, guardianName, ...columns } = input;
  if (columns.birthDate && columns.birthDate > context.today) {
    throw new InvalidFieldError('birthDate', 'future_date', `birthDate ${columns.birthDate} is after today`);
  }
  return {
    ...columns,
    phone: parsePhone(columns.phone, context.unit.countryCode),
    guardianId: await resolveGuardianId(context, { guardian, guardianName }, currentGuardianId),
  };
}

export async function createPersonRecord(context: UnitContext, input: CreatePersonInput): Promise<Person> {
  const columns = await toPersonColumns(context, input);
  const { id } = await insertPerson(context, { ...columns, kind: input.kind, fullName: input.fullName });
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
  const { guardianId } = await getEditablePerson(context, id);
  await updatePersonRow(context, id, await toPersonColumns(context, input, guardianId ?? undefined));
  const person = await getPerson(context, id);
  await recordPersonActivity(context, 'person_updated', person);
  return person;
}

/** Deletes a person who has no records. One with an invoice, enrolment, class, document or book is archived. */
export async function deletePersonRecord(context: UnitContext, id: string): Promise<DeletePersonResult> {
  const person = await getPerson(context, id);
  const outcome = (await deleteUnreferencedPerson(context, id)) ? 'deleted' : 'archived';
  if (outcome === 'archived') await updatePersonRow(context, id, { archivedAt: context.now });
  else if (person.guardianId) await deleteUnreferencedGuardian(context, person.guardianId);
  await recordPersonActivity(context, `person_${outcome}`, person);
  return { outcome };
}

export async function restorePerson(context: UnitContext, id: string): Promise<Person> {
  await getEditablePerson(context, id);
  await updatePersonRow(context, id, { archivedAt: null });
  const person = await getPerson(context, id);
  await recordPersonActivity(context, 'person_restored', person);
  return person;
}

/** Opts out every person and guardian of the unit who has one of `phones`. */
export async function optOutOfWhatsApp(context: UnitContext, phones: string[]): Promise<void> {
  await setWhatsAppOptOut(context, phones);
}
