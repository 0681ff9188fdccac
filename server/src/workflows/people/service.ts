import type { RequestContext, UnitContext } from '../../context.js';
import { applyPausedStatus, resumeStudents, type Enrolment } from '../../modules/enrolments/index.js';
import { eraseDeletedRecords } from '../../modules/activity/index.js';
import { raiseReassignmentTasks } from '../../modules/classes/index.js';
import { releaseReservations } from '../../modules/inventory/index.js';
import { releaseStudentPackages } from '../../modules/hourPackages/index.js';
import {
  archivePersonRecord,
  createPersonRecord,
  deletePersonRecord,
  getPerson,
  restorePersonRecord,
  updatePersonRecord,
  type CreatePersonInput,
  type DeletePersonResult,
  type Person,
  type UpdatePersonInput,
} from '../../modules/people/index.js';
import {
  disablePersonAccount,
  renameHolderAccount,
  restorePersonAccount,
} from '../../modules/users/index.js';
import { leaveAllClasses } from '../enrolmentChanges/index.js';
import { applyPayerChange } from './guardianService.js';

/** The student loses the seats, reserved books and booked private lessons, and keeps the account, to pay. */
export async function applyStudentDeparture(
  context: UnitContext,
  studentId: string,
  leavingReason?: Enrolment['leavingReason'],
): Promise<void> {
  await leaveAllClasses(context, studentId, leavingReason);
  await releaseReservations(context, [studentId]);
  await releaseStudentPackages(context, [studentId]);
}

/** A teacher loses the account. */
async function applyDeparture(context: RequestContext, person: Person): Promise<void> {
  if (person.kind === 'student') {
    await applyStudentDeparture(context, person.id);
  } else {
    await disablePersonAccount(context, person.id);
    await raiseReassignmentTasks(context, [person]);
  }
}

/** Gives the accounts of a person and of their guardian the names on their records. */
async function renameAccounts(
  context: UnitContext,
  { id, fullName, guardian }: Person,
  input: UpdatePersonInput,
): Promise<void> {
  await renameHolderAccount(context, { personId: id }, fullName);
  if (guardian && (input.guardian?.fullName || input.guardianName)) {
    await renameHolderAccount(context, { guardianId: guardian.id }, guardian.fullName);
  }
}

/** `input.guardian` can rename an existing guardian, who may have an account. */
export async function createPerson(context: UnitContext, input: CreatePersonInput): Promise<Person> {
  const person = await createPersonRecord(context, input);
  await renameAccounts(context, person, input);
  return person;
}

/** Edits a person. A change of status to `left` is a departure. */
export async function updatePerson(
  context: RequestContext,
  id: string,
  input: UpdatePersonInput,
): Promise<Person> {
  const person = await getPerson(context, id);
  if (input.status === 'left' && person.status !== 'left') await applyDeparture(context, person);
  const updatedPerson = await updatePersonRecord(context, id, input);
  if (person.status === 'left' && updatedPerson.status !== 'left') await restorePersonAccount(context, id);
  if (input.status === 'paused') await applyPausedStatus(context, [id]);
  if (person.status === 'paused' && input.status === 'active') await resumeStudents(context, [id]);
  await renameAccounts(context, updatedPerson, input);
  await applyPayerChange(context, person, updatedPerson);
  return updatedPerson;
}

/** Applies the departure, then deletes or archives the person. */
export async function deletePerson(context: RequestContext, id: string): Promise<DeletePersonResult> {
  const person = await getPerson(context, id);
  await applyDeparture(context, person);
  const result = await deletePersonRecord(context, id);
  if (result.outcome === 'deleted') await eraseDeletedRecords(context, [person.id]);
  return result;
}

/** Applies the departure, and keeps every record. */
export async function archivePerson(context: RequestContext, id: string): Promise<Person> {
  const person = await getPerson(context, id);
  if (!person.archivedAt) await applyDeparture(context, person);
  return archivePersonRecord(context, person);
}

/** Undoes an archival. A teacher who has not left gets the account back. */
export async function restorePerson(context: RequestContext, id: string): Promise<Person> {
  const person = await restorePersonRecord(context, id);
  if (person.status !== 'left') await restorePersonAccount(context, id);
  return person;
}
