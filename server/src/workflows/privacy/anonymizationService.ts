import type { RequestContext, UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { clearStoredResponses } from '../../http/idempotency.js';
import { recordActivity } from '../../modules/activity/index.js';
import { revokeAccess } from '../../modules/auth/index.js';
import { deleteStudentDocuments } from '../../modules/documents/index.js';
import {
  getGuardian,
  getPerson,
  recordPersonActivity,
  unlinkGuardian,
  type Person,
} from '../../modules/people/index.js';
import { deleteUnitDataExport } from '../dataExport/index.js';
import {
  planGuardianAnonymization,
  planPersonAnonymization,
  type AnonymizationPlan,
} from './anonymizationPlan.js';
import {
  clearBankStatements,
  clearLeads,
  clearMessageContents,
  clearPerson,
  clearPrivateClassNames,
  clearUsers,
  deleteAutomaticMessages,
  deleteGuardians,
  deletePaymentProofs,
  deletePendingImports,
  deleteRemindersByName,
  eraseSubjectRows,
  renameInActivities,
} from './anonymizationQueries.js';
import { replaceNames, type TextMatch } from './freeTextQueries.js';
import { splitAtNames } from './namePattern.js';
import { findLastErasure } from './queries.js';
import type { AnonymizationPreview } from './schemas.js';

/** Lists the other records that hold one of the names, for staff to decide which are about this person. */
function toPreview({
  fullName,
  pseudonym,
  guardianNames,
  subject,
  otherMatches,
}: AnonymizationPlan): AnonymizationPreview {
  const mentions = otherMatches.map((match) => ({
    ...match,
    segments: splitAtNames(match.text, subject.names),
  }));
  return { fullName, pseudonym, guardianNames, mentions };
}

export async function previewAnonymization(
  context: UnitContext,
  personId: string,
): Promise<AnonymizationPreview> {
  return toPreview(await planPersonAnonymization(context, await getPerson(context, personId)));
}

export async function previewGuardianAnonymization(
  context: UnitContext,
  guardianId: string,
): Promise<AnonymizationPreview> {
  return toPreview(await planGuardianAnonymization(context, guardianId));
}

function getMatch(matches: TextMatch[], mentionId: string): TextMatch {
  const match = matches.find(({ id }) => id === mentionId);
  if (!match)
    throw new ConflictError('mention_changed', `mentionId ${mentionId} is not in the current preview`);
  return match;
}

/** Of the records that do not belong to the subject, only those of `mentionIds` change. */
async function eraseSubject(
  context: UnitContext,
  plan: AnonymizationPlan,
  mentionIds: string[],
): Promise<void> {
  const { pseudonym, subject } = plan;
  const { personIds, guardianIds, leadIds, userIds, names } = subject;
  const selectedMatches = mentionIds.map((mentionId) => getMatch(plan.otherMatches, mentionId));
  // Nobody reviews the subject's own records, where a single word such as "May" can have another meaning.
  const fullNames = names.filter((name) => name.includes(' '));

  for (const userId of userIds) await revokeAccess(context, userId);
  await clearUsers(context, subject, pseudonym);
  await deleteAutomaticMessages(context, subject);
  await clearMessageContents(context, subject);
  await eraseSubjectRows(context, subject);
  await deleteGuardians(context, subject, pseudonym);
  await clearLeads(context, subject, pseudonym);
  await deleteRemindersByName(context, plan.studentIds, names);
  await clearBankStatements(context, subject);
  await deletePaymentProofs(context, subject);
  await renameInActivities(context, subject, pseudonym);
  await clearPrivateClassNames(context, subject, pseudonym);
  if (fullNames.length > 0) await replaceNames(context, plan.ownMatches, fullNames, pseudonym);
  await replaceNames(context, selectedMatches, names, pseudonym);
  // As JSON strings, these match whole values only, and not a longer name.
  const erasedTexts = [...plan.ownMatches, ...selectedMatches].map(({ text }) => text);
  const erasedValues = [...names, ...erasedTexts].map((text) => JSON.stringify(text));
  await clearStoredResponses(context, [
    ...personIds,
    ...guardianIds,
    ...leadIds,
    ...userIds,
    ...erasedValues,
  ]);
  await deletePendingImports(context);
  await deleteUnitDataExport(context);
}

/** Irreversibly removes what identifies an archived person. Amounts, marks and grades stay, under a pseudonym. */
export async function anonymizePerson(
  context: UnitContext,
  personId: string,
  mentionIds: string[] = [],
): Promise<Person> {
  const person = await getPerson(context, personId);
  if (person.anonymizedAt) return person;
  const plan = await planPersonAnonymization(context, person);
  await clearPerson(context, personId, plan.pseudonym);
  await deleteStudentDocuments(context, personId);
  await eraseSubject(context, plan, mentionIds);

  const anonymizedPerson = await getPerson(context, personId);
  await recordPersonActivity(context, 'person_anonymized', anonymizedPerson);
  return anonymizedPerson;
}

/** Irreversibly removes a guardian who has no balance. Invoices and receipts stay, under a pseudonym. */
export async function anonymizeGuardian(
  context: UnitContext,
  guardianId: string,
  mentionIds: string[] = [],
): Promise<void> {
  const plan = await planGuardianAnonymization(context, guardianId);
  const { students } = await getGuardian(context, guardianId);
  for (const student of students) await unlinkGuardian(context, student.id, guardianId);
  await eraseSubject(context, plan, mentionIds);
  await recordActivity(context, {
    type: 'person_anonymized',
    parameters: { name: plan.pseudonym },
    entity: 'payer',
    entityId: guardianId,
  });
}

export async function getLastErasure(context: RequestContext): Promise<{ id: string | null }> {
  return (await findLastErasure(context)) ?? { id: null };
}
