import type { NewContact, PersonDetails } from '../../../modules/people/index.js';
import { toComparisonKey } from '../../../values/words.js';
import { toNameWords } from './nameSimilarity.js';

/** From the detail that identifies a person best. */
export const identityDetails = ['docId', 'birthDate', 'phone', 'email'] as const;
export type IdentityDetail = (typeof identityDetails)[number];

/** What a row or a record says about who a person is, as comparison keys. An unknown detail is empty. */
export interface Identity extends Record<IdentityDetail, string>, Pick<PersonDetails, 'kind'> {
  name: string;
  nameWords: string[];
  /** The address, and each guardian's name and phone. */
  household: string[];
}

/** Ignores punctuation and the leading zeros that a spreadsheet drops. Empty for an id such as "000". */
export function toDocIdKey(docId: string | null): string {
  return toComparisonKey(docId ?? '').replace(/^0+/, '');
}

export function toIdentity(
  person: Omit<PersonDetails, 'id' | 'status' | 'guardianId'> & { guardians: NewContact[] },
): Identity {
  const guardianKeys = person.guardians.flatMap(({ fullName, phone }) => [
    toComparisonKey(fullName),
    phone ?? '',
  ]);
  return {
    kind: person.kind,
    name: toComparisonKey(person.fullName),
    nameWords: toNameWords(person.fullName),
    docId: toDocIdKey(person.docId),
    birthDate: person.birthDate ?? '',
    phone: person.phone ?? '',
    email: person.email ?? '',
    household: [toComparisonKey(person.address ?? ''), ...guardianKeys].filter(Boolean),
  };
}

export function sharesDetail(first: Identity, second: Identity, detail: IdentityDetail): boolean {
  return first[detail] !== '' && first[detail] === second[detail];
}

export function contradictsDetail(first: Identity, second: Identity, detail: IdentityDetail): boolean {
  return first[detail] !== '' && second[detail] !== '' && first[detail] !== second[detail];
}

function sharesHousehold(first: Identity, second: Identity): boolean {
  return first.household.some((key) => second.household.includes(key));
}

export function sharesContact(first: Identity, second: Identity): boolean {
  return (
    sharesDetail(first, second, 'phone') ||
    sharesDetail(first, second, 'email') ||
    sharesHousehold(first, second)
  );
}

export function contradictsAnyDetail(first: Identity, second: Identity): boolean {
  return identityDetails.some((detail) => contradictsDetail(first, second, detail));
}

/** Whether nothing that both have differs, so that only the name speaks for or against a match. */
export function areCompatible(first: Identity, second: Identity): boolean {
  const haveHouseholds = first.household.length > 0 && second.household.length > 0;
  return !contradictsAnyDetail(first, second) && (!haveHouseholds || sharesHousehold(first, second));
}

/** How strongly the details prove that two namesakes are one person. Zero when they do not. */
export function scoreMatch(first: Identity, second: Identity): number {
  const sharedDetailCount = identityDetails.filter((detail) => sharesDetail(first, second, detail)).length;
  const score = sharedDetailCount + Number(sharesHousehold(first, second));
  if (sharesDetail(first, second, 'docId')) return 20 + score;
  if (contradictsDetail(first, second, 'docId') || contradictsDetail(first, second, 'birthDate')) return 0;
  if (sharesDetail(first, second, 'birthDate')) return 10 + score;
  return sharedDetailCount === 0 && contradictsAnyDetail(first, second) ? 0 : score;
}
