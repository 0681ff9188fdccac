import type { NewContact, NewGuardian } from '../../../modules/people/index.js';
import { toComparisonKey } from '../../../values/words.js';
import { toDocIdKey } from './identity.js';
import { toNameWords } from './nameSimilarity.js';

const MAX_COMPARED_FAMILY_COUNT = 500;

/** A student, as a row or as a record. */
interface Student extends NewContact {
  address: string | null;
  guardians: NewContact[];
}

export interface Family {
  guardian: NewGuardian;
  /** Missing for a guardian who has no student. */
  student?: Student;
}

function listOwnDetails({ docId, phone, email }: NewContact): string[] {
  return [toDocIdKey(docId), phone ?? '', email ?? ''];
}

/** The guardian's own details, and what siblings share: their contact, address and other guardians. */
function listFamilyDetails(guardian: NewContact, student: Student | undefined): string[] {
  if (!student) return listOwnDetails(guardian);
  const name = toComparisonKey(guardian.fullName);
  const otherNames = student.guardians
    .map(({ fullName }) => toComparisonKey(fullName))
    .filter((key) => key !== name);
  const address = toComparisonKey(student.address ?? '');
  return [...listOwnDetails(guardian), student.phone ?? '', student.email ?? '', address, ...otherNames];
}

function sharesValue(first: string[], second: string[]): boolean {
  return first.some((value) => value !== '' && second.includes(value));
}

function contradictsGuardian(first: NewContact, second: NewContact): boolean {
  const secondDetails = listOwnDetails(second);
  return listOwnDetails(first).some(
    (value, index) => value && secondDetails[index] && value !== secondDetails[index],
  );
}

/** True when the two guardians have only their name, and their students have no different addresses. */
export function isNameOnlyMatch(guardian: NewContact, student: Student, family: Family): boolean {
  const ownDetails = [guardian, family.guardian].flatMap(listOwnDetails);
  const addresses = [student.address, family.student?.address].flatMap((address) =>
    address ? toComparisonKey(address) : [],
  );
  return ownDetails.every((value) => value === '') && new Set(addresses).size <= 1;
}

export class GuardianIndex {
  private readonly familiesByName = new Map<string, Family[]>();

  addFamily(family: Family): void {
    const families = this.getFamilies(family.guardian);
    if (families.length < MAX_COMPARED_FAMILY_COUNT) {
      this.familiesByName.set(toComparisonKey(family.guardian.fullName), families.concat(family));
    }
  }

  /** The namesake who shares a detail with `guardian`, else one whose family shares a detail with `student`'s. */
  findGuardian(guardian: NewContact, student: Student): NewGuardian | undefined {
    const families = this.getFamilies(guardian);
    if (families.length === 0) return undefined;
    const ownDetails = listOwnDetails(guardian);
    const familyDetails = listFamilyDetails(guardian, student);
    const match =
      families.find((family) => sharesValue(ownDetails, listOwnDetails(family.guardian))) ??
      families.find(
        (family) =>
          !contradictsGuardian(guardian, family.guardian) &&
          sharesValue(familyDetails, listFamilyDetails(family.guardian, family.student)),
      );
    return match?.guardian;
  }

  /** A namesake whom nothing contradicts, and whose student shares a surname with `student`. */
  findPossibleFamily(guardian: NewContact, student: Student): Family | undefined {
    const surnames = toNameWords(student.fullName).slice(1);
    return this.getFamilies(guardian).find(
      (family) =>
        !contradictsGuardian(guardian, family.guardian) &&
        sharesValue(surnames, toNameWords(family.student?.fullName ?? '').slice(1)),
    );
  }

  private getFamilies({ fullName }: NewContact): Family[] {
    return this.familiesByName.get(toComparisonKey(fullName)) ?? [];
  }
}
