import type { UnitContext } from '../../context.js';
import { toComparisonKey, toWords } from '../../values/words.js';
import { linkGuardian, unlinkGuardian } from './familyService.js';
import { updateGuardianRow } from './guardianQueries.js';
import type { UpdateGuardianInput } from './guardianSchemas.js';
import { createGuardian, getGuardian, toGuardianColumns } from './guardianService.js';
import type { Guardian, GuardianInput, UpdatePersonInput } from './schemas.js';

const FIELD_PREFIX = 'guardian.';

/** The words that were exchanged, and not merely added or dropped. Another first name counts as Infinity. */
function countChangedWords(name: string, otherName: string): number {
  const words = toWords(name);
  const otherWords = toWords(otherName);
  if (words[0] !== otherWords[0]) return Infinity;
  return Math.min(
    words.filter((word) => !otherWords.includes(word)).length,
    otherWords.filter((word) => !words.includes(word)).length,
  );
}

/**
 * The more of the phone, email and document id are overwritten, the less of the name may change: with none, one
 * surname may be exchanged; with one, surnames may be added or dropped; with more, no word may change.
 */
function describesAnotherAdult(guardian: Guardian, details: UpdateGuardianInput): boolean {
  const { fullName = guardian.fullName } = details;
  const overwrittenCount = (['phone', 'email', 'docId'] as const).filter(
    (field) => details[field] && guardian[field] && details[field] !== guardian[field],
  ).length;
  if (overwrittenCount > 1) return toComparisonKey(fullName) !== toComparisonKey(guardian.fullName);
  return countChangedWords(guardian.fullName, fullName) + overwrittenCount > 1;
}

/** The `guardian` that the two fields stand for, with the id of `current` when they name that adult. */
function toGuardianInput(
  { guardian, guardianName }: UpdatePersonInput,
  current: Guardian | null,
): GuardianInput | null {
  if (guardian) {
    const isCurrent = current && countChangedWords(current.fullName, guardian.fullName ?? '') === 0;
    return { id: isCurrent ? current.id : undefined, ...guardian };
  }
  if (!guardianName) return null;
  const isCurrent = current && !describesAnotherAdult(current, { fullName: guardianName });
  return { id: isCurrent ? current.id : undefined, fullName: guardianName };
}

/** Edits the guardian that `input` identifies or creates one, and returns the id. */
async function saveGuardian(context: UnitContext, { id, ...input }: GuardianInput): Promise<string> {
  if (!id) return createGuardian(context, input, FIELD_PREFIX);

  const guardian = await getGuardian(context, id);
  const details = toGuardianColumns(context, input, FIELD_PREFIX);
  // An account belongs to the adult who was invited, and never passes to another with the record.
  if (guardian.account && describesAnotherAdult(guardian, details))
    return createGuardian(context, input, FIELD_PREFIX);
  await updateGuardianRow(context, id, details);
  return id;
}

/** Applies a person's `guardian` or `guardianName`, which name the default payer. Another adult replaces `current`. */
export async function applyGuardianFields(
  context: UnitContext,
  studentId: string,
  { guardian, guardianName }: UpdatePersonInput,
  current: Guardian | null,
): Promise<void> {
  if (guardian === undefined && guardianName === undefined) return;
  const input = toGuardianInput({ guardian, guardianName }, current);
  const guardianId = input && (await saveGuardian(context, input));
  if (guardianId) {
    await linkGuardian(context, studentId, guardianId, {
      relationship: input.relationship,
      isDefaultPayer: true,
    });
  }
  if (current && current.id !== guardianId) await unlinkGuardian(context, studentId, current.id);
}
