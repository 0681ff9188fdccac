import type { UnitContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { parsePhone } from '../../values/phone.js';
import { eraseDeletedRecords, recordActivity } from '../activity/index.js';
import { findGuardianStudents } from './familyQueries.js';
import {
  deleteUnreferencedGuardian,
  findGuardian,
  findGuardians,
  insertGuardian,
  updateGuardianRow,
} from './guardianQueries.js';
import type {
  GuardianQuery,
  GuardianRecord,
  GuardianSummary,
  UpdateGuardianInput,
} from './guardianSchemas.js';

export async function listGuardians(
  context: UnitContext,
  query: GuardianQuery,
): Promise<Page<GuardianSummary>> {
  const guardians = await findGuardians(context, query);
  return toPage(guardians, query.limit, (guardian) => [guardian.searchName, guardian.id]);
}

export async function getGuardian(context: UnitContext, id: string): Promise<GuardianRecord> {
  const guardian = await findGuardian(context, id);
  if (!guardian) throw new NotFoundError('guardian', id);
  return { ...guardian, students: await findGuardianStudents(context, id) };
}

/** `fieldPrefix` is the path of `input` in the request body, for field errors. */
export function toGuardianColumns(
  { unit }: UnitContext,
  { fullName, docId, phone, email, whatsappOptOut }: UpdateGuardianInput,
  fieldPrefix = '',
): UpdateGuardianInput {
  return {
    fullName,
    docId,
    email,
    whatsappOptOut,
    phone: parsePhone(phone, unit.countryCode, `${fieldPrefix}phone`),
  };
}

/** Returns the new guardian's id. */
export async function createGuardian(
  context: UnitContext,
  input: UpdateGuardianInput,
  fieldPrefix = '',
): Promise<string> {
  const { fullName, ...columns } = toGuardianColumns(context, input, fieldPrefix);
  if (!fullName)
    throw new InvalidFieldError(`${fieldPrefix}fullName`, 'required', 'a new guardian needs fullName');
  return (await insertGuardian(context, { ...columns, fullName })).id;
}

/** Corrects the details of the same adult, who keeps the account and every student. */
export async function updateGuardianRecord(
  context: UnitContext,
  id: string,
  input: UpdateGuardianInput,
): Promise<GuardianRecord> {
  await updateGuardianRow(context, id, toGuardianColumns(context, input));
  const guardian = await getGuardian(context, id);
  await recordActivity(context, {
    type: 'person_updated',
    parameters: { name: guardian.fullName },
    entity: 'guardian',
    entityId: id,
    personId: id,
  });
  return guardian;
}

/** Deletes nothing while the guardian has a student, an account or a money record. */
export async function deleteUnusedGuardian(context: UnitContext, id: string): Promise<void> {
  await deleteUnreferencedGuardian(context, id);
  if (!(await findGuardian(context, id))) await eraseDeletedRecords(context, [id]);
}
