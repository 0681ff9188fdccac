import type { NewContact, NewGuardian, NewStudent } from '../../../modules/people/index.js';
import { toComparisonKey } from '../parsing/cells.js';
import { toDocIdKey } from './StudentIndex.js';

type StudentContact = Pick<NewStudent, 'phone' | 'email' | 'address'>;

/**
 * A guardian's login shows every linked student, so a name alone never joins two families. A row that gives
 * only the guardian's name is identified by the student's contact, which siblings share.
 */
function getKeys({ fullName, docId, phone, email }: NewContact, student?: StudentContact): string[] {
  const name = toComparisonKey(fullName);
  const ownDetails = [toDocIdKey(docId), phone, email].filter(Boolean);
  const details =
    ownDetails.length > 0 || !student
      ? ownDetails
      : [student.phone, student.email, toComparisonKey(student.address ?? '')].filter(Boolean);
  return details.map((detail) => `${name} ${detail}`);
}

/** Finds a guardian by name together with one more detail. */
export class GuardianIndex {
  private readonly idByKey = new Map<string, string>();

  add(guardian: NewGuardian, student?: StudentContact): void {
    for (const key of getKeys(guardian, student)) this.idByKey.set(key, guardian.id);
  }

  findId(guardian: NewContact, student: StudentContact): string | undefined {
    return getKeys(guardian, student)
      .map((key) => this.idByKey.get(key))
      .find(Boolean);
  }
}
