import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { revokeAccess } from '../../modules/auth/index.js';
import { deleteStudentDocuments } from '../../modules/documents/index.js';
import { getPerson, recordPersonActivity, type Person } from '../../modules/people/index.js';
import { planAnonymization } from './anonymizationPlan.js';
import {
  clearPerson,
  clearStoredResponses,
  clearUsers,
  deleteGuardian,
  deleteMessagesAndTasks,
  deletePaymentProofs,
  deletePendingImports,
  renameInActivities,
} from './anonymizationQueries.js';
import { replaceNames, type TextMatch } from './freeTextQueries.js';
import { splitAtNames } from './namePattern.js';
import type { AnonymizationPreview } from './schemas.js';

/** Lists the other records that hold the person's name, for staff to decide which are about this person. */
export async function previewAnonymization(
  context: UnitContext,
  personId: string,
): Promise<AnonymizationPreview> {
  const person = await getPerson(context, personId);
  const { pseudonym, names, otherMatches } = await planAnonymization(context, person);
  const mentions = otherMatches.map((match) => ({ ...match, segments: splitAtNames(match.text, names) }));
  return { fullName: person.fullName, pseudonym, mentions };
}

function getMatch(matches: TextMatch[], mentionId: string): TextMatch {
  const match = matches.find(({ id }) => id === mentionId);
  if (!match)
    throw new ConflictError('mention_changed', `mentionId ${mentionId} is not in the current preview`);
  return match;
}

/**
 * Irreversibly removes what identifies an archived person. Amounts, marks and grades stay, under a pseudonym.
 * Of the records that do not belong to the person, only those of `mentionIds` change.
 */
export async function anonymizePerson(
  context: UnitContext,
  personId: string,
  mentionIds: string[] = [],
): Promise<Person> {
  const person = await getPerson(context, personId);
  if (person.anonymizedAt) return person;
  const plan = await planAnonymization(context, person);
  const { pseudonym, subject, soleGuardianId, names } = plan;
  const selectedMatches = mentionIds.map((mentionId) => getMatch(plan.otherMatches, mentionId));
  // Nobody reviews the person's own records, where a single word such as "May" can have another meaning.
  const fullNames = names.filter((name) => name.includes(' '));

  await clearPerson(context, personId, pseudonym);
  await clearUsers(context, subject.userIds, pseudonym);
  for (const userId of subject.userIds) await revokeAccess(context, userId);
  if (soleGuardianId) await deleteGuardian(context, soleGuardianId, pseudonym);
  await deleteStudentDocuments(context, personId);
  await deleteMessagesAndTasks(context, subject, pseudonym);
  await deletePaymentProofs(context, subject.personId);
  await renameInActivities(context, subject, pseudonym);
  if (fullNames.length > 0) await replaceNames(context, plan.ownMatches, fullNames, pseudonym);
  await replaceNames(context, selectedMatches, names, pseudonym);
  // As JSON strings, these match whole values only, and not a longer name.
  const erasedValues = [...names, ...selectedMatches.map(({ text }) => text)].map((text) =>
    JSON.stringify(text),
  );
  await clearStoredResponses(context, [personId, ...subject.leadIds, ...subject.userIds, ...erasedValues]);
  await deletePendingImports(context);

  const anonymizedPerson = await getPerson(context, personId);
  await recordPersonActivity(context, 'person_anonymized', anonymizedPerson);
  return anonymizedPerson;
}
