import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { toE164 } from '../../values/phone.js';
import { findDuplicateCandidates } from './duplicateQueries.js';
import { findGuardian } from './guardianQueries.js';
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
