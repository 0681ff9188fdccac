import { toComparisonKey } from '../parsing/cells.js';
import type { Candidate } from '../schemas.js';

const MAX_CANDIDATE_COUNT = 5;

type Identity = Pick<Candidate, 'fullName' | 'docId' | 'birthDate'>;

/** A stored student, or one that an earlier row of the file creates. */
export interface KnownStudent extends Candidate {
  id: string;
  isArchived: boolean;
}

export type Match =
  | { kind: 'none' }
  | { kind: 'certain'; student: KnownStudent }
  | { kind: 'possible'; candidates: KnownStudent[] }
  | { kind: 'conflict'; otherName: string };

/** Ignores punctuation and the leading zeros that a spreadsheet drops. Empty for an id such as "000". */
export function toDocIdKey(docId: string | null): string {
  return toComparisonKey(docId ?? '').replace(/^0+/, '');
}

/** Finds the student whom a row describes, in constant time. */
export class StudentIndex {
  private readonly studentsByKey = new Map<string, KnownStudent[]>();

  add(student: KnownStudent): void {
    const name = toComparisonKey(student.fullName);
    const docId = toDocIdKey(student.docId);
    const { birthDate } = student;
    const keys = [
      docId && `doc ${docId}`,
      birthDate && `born ${birthDate} ${name}`,
      // By the fields that a row may have without contradicting this student.
      `name ${name}`,
      !docId && `name+doc ${name}`,
      !birthDate && `name+birth ${name}`,
      !docId && !birthDate && `name+doc+birth ${name}`,
    ];
    for (const key of keys) {
      if (!key) continue;
      const students = this.getStudents(key);
      if (students.length < MAX_CANDIDATE_COUNT) this.studentsByKey.set(key, students.concat(student));
    }
  }

  findMatch(identity: Identity): Match {
    const name = toComparisonKey(identity.fullName);
    const docId = toDocIdKey(identity.docId);
    const { birthDate } = identity;

    const holders = this.getStudents(`doc ${docId}`);
    const holder = holders.find((student) => toComparisonKey(student.fullName) === name);
    if (holder) return { kind: 'certain', student: holder };
    if (holders[0]) return { kind: 'conflict', otherName: holders[0].fullName };

    const hasOtherDocId = (student: KnownStudent): boolean => Boolean(docId && toDocIdKey(student.docId));
    // Two rows of one file with different document ids are two people.
    const sameBirthStudents = this.getStudents(`born ${birthDate} ${name}`).filter(
      (student) => student.rowNumber === null || !hasOtherDocId(student),
    );
    const [student, ...otherStudents] = sameBirthStudents;
    if (student && otherStudents.length === 0 && !hasOtherDocId(student)) return { kind: 'certain', student };

    const namesakes = this.getStudents(`name${docId ? '+doc' : ''}${birthDate ? '+birth' : ''} ${name}`);
    const candidates = student ? sameBirthStudents : namesakes;
    return candidates.length > 0 ? { kind: 'possible', candidates } : { kind: 'none' };
  }

  private getStudents(key: string): KnownStudent[] {
    return this.studentsByKey.get(key) ?? [];
  }
}
