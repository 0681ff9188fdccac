import type { RequestContext, UnitContext } from '../../context.js';
import { cancelStudentEnrolments } from '../enrolments/changeService.js';
import { listUsers, updateUser } from '../users/service.js';
import type { DeletePersonResult, Person, UpdatePersonInput } from './schemas.js';
import { deletePerson, getPerson, updatePerson } from './service.js';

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

async function disableTeacherAccount(context: RequestContext, personId: string): Promise<void> {
  const [user] = (await listUsers(context, { personId, limit: 1 })).items;
  if (user?.role === 'teacher') await updateUser(context, user.id, { active: false });
}

/** Deletes or archives a person. A student loses their seats but keeps the login, to pay; a teacher loses the login. */
export async function removePerson(context: RequestContext, id: string): Promise<DeletePersonResult> {
  await cancelStudentEnrolments(context, id);
  const result = await deletePerson(context, id);
  if (result.outcome === 'archived') await disableTeacherAccount(context, id);
  return result;
}
