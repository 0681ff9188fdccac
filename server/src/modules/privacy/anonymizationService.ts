import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { getTranslator } from '../../i18n/translator.js';
import { revokeAccess } from '../auth/passwordService.js';
import { deleteStudentDocuments } from '../documents/service.js';
import type { Person } from '../people/schemas.js';
import { getPerson, recordPersonActivity } from '../people/service.js';
import {
  clearCorrespondence,
  clearPerson,
  clearStoredResponses,
  clearUsers,
  deleteGuardian,
  deletePendingImports,
  renameInActivities,
} from './anonymizationQueries.js';
import { renameInFreeText } from './freeTextQueries.js';
import { findDataSubject, findGuardianLeadIds, findSoleGuardianUserIds, lockPerson } from './queries.js';

/** Irreversibly removes what identifies an archived person. Amounts, marks and grades stay, under a pseudonym. */
export async function anonymizePerson(context: UnitContext, personId: string): Promise<Person> {
  await lockPerson(context, personId);
  const person = await getPerson(context, personId);
  if (!person.archivedAt)
    throw new ConflictError('person_not_archived', `person ${personId} is not archived`);
  if (person.anonymizedAt) return person;

  const t = getTranslator(context.unit.language, 'privacy');
  const pseudonym = t('pseudonym', { code: personId.slice(0, 6).toUpperCase() });
  const guardianUserIds =
    person.guardian && (await findSoleGuardianUserIds(context, person.guardian.id, personId));
  const soleGuardian = guardianUserIds && person.guardian;
  const subject = await findDataSubject(context, personId);
  subject.userIds.push(...(guardianUserIds ?? []));
  if (soleGuardian) subject.leadIds.push(...(await findGuardianLeadIds(context, soleGuardian.id)));
  // A single word, such as "Ana", would also match other people's names.
  const fullNames = [person.fullName, soleGuardian?.fullName ?? ''].filter((name) => name.includes(' '));

  await clearPerson(context, personId, pseudonym);
  await clearUsers(context, subject.userIds, pseudonym);
  for (const userId of subject.userIds) await revokeAccess(context, userId);
  if (soleGuardian) await deleteGuardian(context, soleGuardian.id);
  await deleteStudentDocuments(context, personId);
  await clearCorrespondence(context, subject, pseudonym);
  await renameInActivities(context, subject, pseudonym);
  for (const fullName of fullNames) await renameInFreeText(context, fullName, pseudonym);
  await clearStoredResponses(context, [personId, ...subject.leadIds, ...subject.userIds, ...fullNames]);
  await deletePendingImports(context);

  const anonymizedPerson = await getPerson(context, personId);
  await recordPersonActivity(context, 'person_anonymized', anonymizedPerson);
  return anonymizedPerson;
}
