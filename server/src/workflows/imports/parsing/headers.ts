import type { Cell } from '../../../fileFormats/sheets/cells.js';
import { toWords } from '../../../values/words.js';
import { repeatableFields, type Adult, type ImportField } from '../fields.js';
import {
  FILLER_WORD,
  patternBySubject,
  SECOND_GUARDIAN_WORD,
  wordsByOwner,
  type Owner,
  type Subject,
} from './headerVocabulary.js';

const MAX_HEADER_LENGTH = 100;
const owners = Object.keys(wordsByOwner) as Owner[];
const subjects = Object.keys(patternBySubject) as Subject[];
const ownerPatterns = owners.map((owner) => ({
  owner,
  pattern: new RegExp(`^(?:${wordsByOwner[owner].source})$`),
}));
const ANY_OWNER = owners.map((owner) => wordsByOwner[owner].source).join('|');
const OWNER_THEN_SUBJECT = new RegExp(`^(${ANY_OWNER})(.{2,})$`);
const SUBJECT_THEN_OWNER = new RegExp(`^(.{2,})(${ANY_OWNER})$`);
// Filler words at the edge of a joined subject: "numerotelefono", "phonenumber", or "nomedo" from "nomedoaluno".
const JOINED_FILLER = /^(?:numero|num|nro)(?:de)?|(?:number|num|no|d[aeo]|del)$/g;

const adultSuffixBySubject: Partial<Record<Subject, 'Name' | 'LastName' | 'DocId' | 'Phone' | 'Email'>> = {
  fullName: 'Name',
  firstName: 'Name',
  lastName: 'LastName',
  secondLastName: 'LastName',
  familyName: 'LastName',
  docId: 'DocId',
  phone: 'Phone',
  email: 'Email',
};

interface Header {
  owner: 'student' | 'teacher' | Adult;
  subject: Subject;
}

function findOwner(word: string): Owner | undefined {
  return ownerPatterns.find(({ pattern }) => pattern.test(word))?.owner;
}

/** Splits "parentEmail", "Parent2Email" and "TELEFONOACUDIENTE", and drops a remark such as "(dd/mm/yyyy)". */
function splitHeader(header: Cell): string[] {
  const text = String(header)
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/\(.*\)/, (remark) => (toWords(remark).some(findOwner) ? remark : ''))
    .replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L}{3})/gu, ' ');
  return toWords(text).flatMap((word) => {
    if (findOwner(word)) return word;
    return (OWNER_THEN_SUBJECT.exec(word) ?? SUBJECT_THEN_OWNER.exec(word))?.slice(1) ?? word;
  });
}

function findSubject(words: string[]): Subject | undefined {
  const text = words.filter((word) => word !== '1' && !FILLER_WORD.test(word)).join('');
  // The last spelling is for "D.O.B.", whose "o" is no filler.
  return [text, text.replace(JOINED_FILLER, ''), words.join('')]
    .map((spelling) => subjects.find((subject) => patternBySubject[subject].test(spelling)))
    .find(Boolean);
}

/** An adult outranks the student, as in "Mãe do aluno". "Father or guardian" is a guardian. */
function resolveOwner(words: string[]): Header['owner'] {
  const namedOwners = new Set(words.flatMap((word) => findOwner(word) ?? []));
  namedOwners.delete('student');
  const [firstOwner = 'student'] = namedOwners;
  const owner = namedOwners.size > 1 ? 'guardian' : firstOwner;
  if (namedOwners.has('teacher')) return 'teacher';
  return owner === 'guardian' && words.some((word) => SECOND_GUARDIAN_WORD.test(word))
    ? 'secondGuardian'
    : owner;
}

export function parseHeader(header: Cell): Header | null {
  const words = splitHeader(header);
  const owner = resolveOwner(words);
  const subjectWords = words.filter(
    (word) => !findOwner(word) && !(owner === 'secondGuardian' && SECOND_GUARDIAN_WORD.test(word)),
  );
  // "Responsável legal" holds a name. "Student number" and the data cell "Student 1" do not.
  const isNameWord = (word: string): boolean =>
    owner === 'student' || owner === 'teacher' ? word === 'a' : word === '1' || FILLER_WORD.test(word);
  const subject =
    words.some(findOwner) && subjectWords.every(isNameWord) ? 'fullName' : findSubject(subjectWords);
  return subject ? { owner, subject } : null;
}

/** In a list of students, a "Teacher" column names someone else. */
export function listsTeachers(headers: Cell[]): boolean {
  const nameOwners = headers
    .map(parseHeader)
    .flatMap((header) =>
      header?.subject === 'fullName' || header?.subject === 'firstName' ? header.owner : [],
    );
  return nameOwners.includes('teacher') && !nameOwners.includes('student');
}

function toField({ owner, subject }: Header): ImportField | null {
  if (owner === 'student' || owner === 'teacher') {
    if (subject === 'secondName') return 'firstName';
    return subject === 'familyName' ? 'lastName' : subject;
  }
  const suffix = adultSuffixBySubject[subject];
  return suffix ? `${owner}${suffix}` : null;
}

/** Beside "Segundo nombre", and with no other column of first names, "Nombre" is the first name. */
function parseHeaders(cells: Cell[]): (Header | null)[] {
  const headers = cells.map(parseHeader);
  const presentSubjects = headers.map((header) => header?.subject);
  if (!presentSubjects.includes('secondName') || presentSubjects.includes('firstName')) return headers;
  return headers.map((header) =>
    header?.subject === 'fullName' ? { ...header, subject: 'firstName' } : header,
  );
}

/** The field of each column. When two headers mean the same, the first wins. */
export function matchHeaders(cells: Cell[]): (ImportField | null)[] {
  const isTeacherList = listsTeachers(cells);
  const usedKeys = new Set<string>();
  return parseHeaders(cells).map((header) => {
    const field = header && toField(header);
    if (!field || (header.owner === 'teacher' && !isTeacherList)) return null;
    const isSecondPart = repeatableFields.includes(field) && header.subject.startsWith('second');
    const key = isSecondPart ? `${field} 2` : field;
    if (usedKeys.has(key)) return null;
    usedKeys.add(key);
    return field;
  });
}
