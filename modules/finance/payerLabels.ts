import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import { getFirstName } from '@/common/format/text';

const MAX_LISTED_NAME_COUNT = 3;

/** The first name, unless another of `fullNames` shares it. */
export function getShortName(fullName: string, fullNames: string[]): string {
  const firstName = getFirstName(fullName);
  const isAmbiguous = fullNames.some((name) => name !== fullName && getFirstName(name) === firstName);
  return isAmbiguous ? fullName : firstName;
}

/** "Bruno and Clara", or "12 students". */
export function formatStudentNames(fullNames: string[]): string {
  if (fullNames.length > MAX_LISTED_NAME_COUNT) {
    return t('finance:delinquency.studentCount', { count: fullNames.length });
  }
  const names = fullNames.map((name) => getShortName(name, fullNames));
  if (names.length < 2) return names.join('');
  return t('finance:payer.nameList', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) });
}

/** "Pays for Bruno and Clara", or the payer's kind when they pay for nobody else. */
export function describePayer({ kind, students }: Schemas['PayerSummary']): string {
  if (kind === 'student' || students.length === 0) return t(`finance:payerKind.${kind}`);
  return t('finance:payer.paysFor', { names: formatStudentNames(students.map(({ fullName }) => fullName)) });
}
