import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { getPayerSummary } from '../../modules/finance/index.js';
import { getGuardian, type Person } from '../../modules/people/index.js';
import { sumAmounts } from '../../values/money.js';
import { findTextMatches, type TextMatch } from './freeTextQueries.js';
import {
  findCurrentAndFormerStudentIds,
  findDataSubject,
  findSoleGuardians,
  hasPendingPayment,
  type DataSubject,
} from './queries.js';

export interface AnonymizationPlan {
  fullName: string;
  pseudonym: string;
  subject: DataSubject;
  /** The guardians who are erased with a student. */
  guardianNames: string[];
  /** The current and former students of the subject's guardians. */
  studentIds: string[];
  /** Text with one of the subject's names in the subject's records. */
  ownMatches: TextMatch[];
  /** Text with one of those names in any other record. It may be about someone else. */
  otherMatches: TextMatch[];
}

async function createPlan(
  context: UnitContext,
  { id, fullName }: Pick<Person, 'id' | 'fullName'>,
  subject: DataSubject,
  guardianNames: string[] = [],
): Promise<AnonymizationPlan> {
  const matches = await findTextMatches(context, subject.names);
  const studentIds = await findCurrentAndFormerStudentIds(context, subject.guardianIds);
  const subjectIds = [...subject.personIds, ...subject.guardianIds, ...subject.leadIds, ...subject.userIds];
  // A student's activities name their guardian as the payer or recipient.
  const isOwnMatch = ({ ownerIds, source }: TextMatch): boolean =>
    ownerIds.some(
      (ownerId) => subjectIds.includes(ownerId) || (source === 'activity' && studentIds.includes(ownerId)),
    );
  const t = getTranslator(context.unit.language, 'privacy');
  return {
    fullName,
    pseudonym: t('pseudonym', { code: id.slice(0, 6).toUpperCase() }),
    subject,
    guardianNames,
    studentIds,
    ownMatches: matches.filter(isOwnMatch),
    otherMatches: matches.filter((match) => !isOwnMatch(match)),
  };
}

export async function planPersonAnonymization(
  context: UnitContext,
  person: Person,
): Promise<AnonymizationPlan> {
  const { id } = person;
  if (!person.archivedAt) throw new ConflictError('person_not_archived', `person ${id} is not archived`);
  if (person.anonymizedAt) throw new ConflictError('person_anonymized', `person ${id} is anonymized`);
  const guardians = await findSoleGuardians(context, id);
  const guardianIds = guardians.map((guardian) => guardian.id);
  const guardianNames = guardians.map((guardian) => guardian.fullName);
  return createPlan(context, person, await findDataSubject(context, [id], guardianIds), guardianNames);
}

export async function planGuardianAnonymization(
  context: UnitContext,
  id: string,
): Promise<AnonymizationPlan> {
  const guardian = await getGuardian(context, id);
  const { unpaidAmount, creditAmount } = await getPayerSummary(context, id);
  if (sumAmounts([unpaidAmount, creditAmount]).gt(0) || (await hasPendingPayment(context, id))) {
    const message = `guardian ${id} has unpaidAmount ${unpaidAmount}, creditAmount ${creditAmount} or a pending payment`;
    throw new ConflictError('guardian_has_balance', message, { name: guardian.fullName });
  }
  return createPlan(context, guardian, await findDataSubject(context, [], [id]));
}
