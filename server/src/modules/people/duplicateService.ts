import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { toE164 } from '../../values/phone.js';
import { findDuplicateCandidates, findDuplicateGuardians } from './duplicateQueries.js';
import { findGuardian } from './guardianQueries.js';
import type { UpdateGuardianInput } from './guardianSchemas.js';
import type { CreatePersonInput } from './schemas.js';

/** Throws 409 `possible_duplicate` with the people of the unit whom `input` probably describes. */
export async function assertNoDuplicatePerson(context: UnitContext, input: CreatePersonInput): Promise<void> {
  const existingGuardian = input.guardian?.id ? await findGuardian(context, input.guardian.id) : undefined;
  const phones = [input.phone, input.guardian?.phone, existingGuardian?.phone]
    .map((phone) => (phone ? toE164(phone, context.unit.countryCode) : null))
    .filter((phone) => phone !== null);
  const candidates = await findDuplicateCandidates(context, {
    fullName: input.fullName.replace(/\s+/g, ' '),
    docId: input.docId ?? null,
    birthDate: input.birthDate ?? null,
    phones,
  });
  if (candidates.length === 0) return;
  const message =
    'a person has the same docId, or the same fullName and birthDate or phone; allowDuplicate creates another';
  throw new ConflictError('possible_duplicate', message, { candidates });
}

/** Throws 409 `possible_duplicate` with the guardians of the unit whom `input` probably describes. */
export async function assertNoDuplicateGuardian(
  context: UnitContext,
  input: UpdateGuardianInput,
): Promise<void> {
  const guardians = await findDuplicateGuardians(context, {
    phone: input.phone ? toE164(input.phone, context.unit.countryCode) : null,
    email: input.email ?? null,
    docId: input.docId ?? null,
  });
  if (guardians.length === 0) return;
  const candidates = guardians.map((guardian) => ({
    ...guardian,
    kind: 'guardian',
    birthDate: null,
    archivedAt: null,
  }));
  const message = 'a guardian has the same phone, email or docId; allowDuplicate creates another';
  throw new ConflictError('possible_duplicate', message, { candidates });
}
