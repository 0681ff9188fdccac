import type { RequestContext, UnitContext } from '../../context.js';
import type { DeletePersonResult, Person, UpdatePersonInput } from '../people/schemas.js';
import { deletePerson, getPerson, updatePerson } from '../people/service.js';
import { disablePersonAccount } from '../users/service.js';
import { cancelEnrolment } from './changeService.js';
import { endPendingTransfers, findActiveStudentEnrolments } from './queries.js';

/** An enrolment in a class that has ended stays, so that closing gives it a result. */
async function cancelStudentEnrolments(context: UnitContext, studentId: string): Promise<void> {
  const enrolments = await findActiveStudentEnrolments(context, studentId);
  for (const { id } of enrolments.filter((enrolment) => !enrolment.hasClassEnded)) {
    await cancelEnrolment(context, id, { endDate: context.today });
  }
  await endPendingTransfers(context, studentId);
}

/** A student loses the seats and keeps the account, to pay. A teacher loses the account. */
function applyDeparture(context: RequestContext, { id, kind }: Person): Promise<void> {
  return kind === 'student' ? cancelStudentEnrolments(context, id) : disablePersonAccount(context, id);
}

/** Edits a person. A change of status to `left` is a departure. */
export async function updatePersonAndEnrolments(
  context: RequestContext,
  id: string,
  input: UpdatePersonInput,
): Promise<Person> {
  const person = await getPerson(context, id);
  if (input.status === 'left' && person.status !== 'left') await applyDeparture(context, person);
  return updatePerson(context, id, input);
}

/** Applies the departure, then deletes or archives the person. */
export async function removePerson(context: RequestContext, id: string): Promise<DeletePersonResult> {
  await applyDeparture(context, await getPerson(context, id));
  return deletePerson(context, id);
}
