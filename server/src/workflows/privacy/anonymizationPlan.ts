import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Person } from '../../modules/people/index.js';
import { findTextMatches, type TextMatch } from './freeTextQueries.js';
import {
  findDataSubject,
  findGuardianLeadIds,
  findSoleGuardianUserIds,
  type DataSubject,
} from './queries.js';

interface AnonymizationPlan {
  pseudonym: string;
  /** Includes the accounts and leads of a guardian who has no other student. */
  subject: DataSubject;
  soleGuardianId: string | undefined;
  /** The names of the person and of that guardian. */
  names: string[];
  /** Text with one of `names` in the subject's records. */
  ownMatches: TextMatch[];
  /** Text with one of `names` in any other record. It may be about someone else. */
  otherMatches: TextMatch[];
}

export async function planAnonymization(context: UnitContext, person: Person): Promise<AnonymizationPlan> {
  const { id, guardian } = person;
  if (!person.archivedAt) throw new ConflictError('person_not_archived', `person ${id} is not archived`);
  if (person.anonymizedAt) throw new ConflictError('person_anonymized', `person ${id} is anonymized`);

  const guardianUserIds = guardian && (await findSoleGuardianUserIds(context, guardian.id, id));
  const soleGuardian = guardianUserIds && guardian;
  const subject = await findDataSubject(context, id);
  subject.userIds.push(...(guardianUserIds ?? []));
  if (soleGuardian) subject.leadIds.push(...(await findGuardianLeadIds(context, soleGuardian.id)));

  const names = soleGuardian ? [person.fullName, soleGuardian.fullName] : [person.fullName];
  const matches = await findTextMatches(context, names);
  const subjectIds = [id, ...subject.leadIds, ...subject.userIds];
  const isOwnMatch = ({ ownerIds }: TextMatch): boolean =>
    ownerIds.some((ownerId) => subjectIds.includes(ownerId));
  const t = getTranslator(context.unit.language, 'privacy');
  return {
    pseudonym: t('pseudonym', { code: id.slice(0, 6).toUpperCase() }),
    subject,
    soleGuardianId: soleGuardian?.id,
    names,
    ownMatches: matches.filter(isOwnMatch),
    otherMatches: matches.filter((match) => !isOwnMatch(match)),
  };
}
