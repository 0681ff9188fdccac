import type { RequestContext, UnitContext } from '../../context.js';
import type { DeletePersonResult, Person, UpdatePersonInput } from '../people/schemas.js';
import { deletePerson, getPerson, updatePerson } from '../people/service.js';
import { cancelStudentEnrolments } from './changeService.js';

/** Edits a person. A change of status to `left` also frees the student's seats. */
export async function updatePersonAndEnrolments(
  context: UnitContext,
  id: string,
  input: UpdatePersonInput,
): Promise<Person> {
  const { status: previousStatus } = await getPerson(context, id);
  if (input.status === 'left' && previousStatus !== 'left') await cancelStudentEnrolments(context, id);
  return updatePerson(context, id, input);
}

/** Frees a student's seats, then deletes or archives the person. */
export async function removePerson(context: RequestContext, id: string): Promise<DeletePersonResult> {
  await cancelStudentEnrolments(context, id);
  return deletePerson(context, id);
}
