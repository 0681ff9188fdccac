import type { UnitContext } from '../../context.js';
import type { PayerKind } from '../../database/schema.generated.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { publishEvents } from '../../live/events.js';
import {
  deleteGuardianLink,
  findSiblings,
  findStudentGuardians,
  upsertGuardianLink,
} from './familyQueries.js';
import type {
  AddGuardianInput,
  Family,
  StudentGuardian,
  UpdateGuardianLinkInput,
} from './guardianSchemas.js';
import { createGuardian, getGuardian } from './guardianService.js';
import { updatePersonRow } from './queries.js';

type LinkChanges = Partial<Pick<StudentGuardian, 'relationship' | 'pays' | 'isDefaultPayer'>>;

/** Tells each guardian's app that the students or the finance that it may show have changed. */
export function publishGuardianEvents(context: UnitContext, guardianIds: string[]): Promise<void> {
  const unitId = context.unit.id;
  return publishEvents(
    context,
    [...new Set(guardianIds)].map((guardianId) => ({ type: 'guardian', unitId, guardianId })),
  );
}

export async function getFamily(context: UnitContext, studentId: string): Promise<Family> {
  const [guardians, siblings] = await Promise.all([
    findStudentGuardians(context, studentId),
    findSiblings(context, studentId),
  ]);
  return { guardians, siblings };
}

async function getStudentGuardian(
  context: UnitContext,
  studentId: string,
  guardianId: string,
): Promise<StudentGuardian> {
  const guardian = (await findStudentGuardians(context, studentId)).find(({ id }) => id === guardianId);
  if (!guardian) throw new NotFoundError('guardian', guardianId);
  return guardian;
}

/** The caller has checked that `payer` is the student, a company, or one of the guardians, who then pays. */
export async function setDefaultPayer(
  context: UnitContext,
  studentId: string,
  payer: { id: string; kind: PayerKind },
): Promise<void> {
  if (payer.kind === 'company') return updatePersonRow(context, studentId, { companyPayerId: payer.id });
  const guardianId = payer.kind === 'guardian' ? payer.id : null;
  await updatePersonRow(context, studentId, { companyPayerId: null, guardianId });
  if (guardianId) await publishGuardianEvents(context, [guardianId]);
}

async function promoteNextPayingGuardian(context: UnitContext, studentId: string): Promise<void> {
  const guardian = (await findStudentGuardians(context, studentId)).find(({ pays }) => pays);
  if (guardian) await updatePersonRow(context, studentId, { guardianId: guardian.id });
}

/** Creates or changes a link. An omitted field keeps its value, and a new link does not pay. */
export async function linkGuardian(
  context: UnitContext,
  studentId: string,
  guardianId: string,
  changes: LinkChanges,
): Promise<void> {
  const guardians = await findStudentGuardians(context, studentId);
  const link = guardians.find(({ id }) => id === guardianId);
  if (changes.isDefaultPayer && changes.pays === false) {
    throw new InvalidFieldError('pays', 'invalid', 'pays cannot be false when isDefaultPayer is true');
  }
  const { relationship = link?.relationship ?? null, pays = link?.pays ?? false } = changes;
  await upsertGuardianLink(context, { studentId, guardianId, relationship, pays });
  await publishGuardianEvents(context, [guardianId]);

  const isFirstPayer = pays && !guardians.some((guardian) => guardian.pays);
  if (changes.isDefaultPayer || isFirstPayer) await updatePersonRow(context, studentId, { guardianId });
  else if (link?.isDefaultPayer && !pays) await promoteNextPayingGuardian(context, studentId);
}

export async function updateGuardianLink(
  context: UnitContext,
  studentId: string,
  guardianId: string,
  input: UpdateGuardianLinkInput,
): Promise<StudentGuardian> {
  await getStudentGuardian(context, studentId, guardianId);
  await linkGuardian(context, studentId, guardianId, input);
  return getStudentGuardian(context, studentId, guardianId);
}

/** The guardian loses the student at once, and keeps the record, the account and any other student. */
export async function unlinkGuardian(
  context: UnitContext,
  studentId: string,
  guardianId: string,
): Promise<void> {
  const { isDefaultPayer } = await getStudentGuardian(context, studentId, guardianId);
  await deleteGuardianLink(context, studentId, guardianId);
  await publishGuardianEvents(context, [guardianId]);
  if (isDefaultPayer) await promoteNextPayingGuardian(context, studentId);
}

async function assertNotLinked(context: UnitContext, studentId: string, guardianId: string): Promise<void> {
  const { fullName, students } = await getGuardian(context, guardianId);
  if (students.some(({ id }) => id === studentId)) {
    const message = `guardian ${guardianId} is already linked to student ${studentId}`;
    throw new ConflictError('guardian_already_linked', message, { name: fullName });
  }
}

export async function addStudentGuardian(
  context: UnitContext,
  studentId: string,
  { replacesGuardianId, ...input }: AddGuardianInput,
): Promise<StudentGuardian> {
  const replaced = replacesGuardianId
    ? await getStudentGuardian(context, studentId, replacesGuardianId)
    : null;
  if (input.guardianId) await assertNotLinked(context, studentId, input.guardianId);
  const guardianId = input.guardianId ?? (await createGuardian(context, input));
  const pays = input.pays ?? input.isDefaultPayer ?? replaced?.pays;
  const isDefaultPayer = input.isDefaultPayer ?? (pays && replaced?.isDefaultPayer);
  await linkGuardian(context, studentId, guardianId, {
    relationship: input.relationship,
    pays,
    isDefaultPayer,
  });
  if (replaced) await unlinkGuardian(context, studentId, replaced.id);
  return getStudentGuardian(context, studentId, guardianId);
}
