import type { NewContact } from '../../../modules/people/index.js';
import { toComparisonKey } from '../../../values/words.js';
import { adults, type Adult } from '../fields.js';
import {
  createTextParser,
  MAX_NAME_LENGTH,
  parseDigits,
  parseEmail,
  type CellParser,
} from './cellParsers.js';
import { wordsByOwner } from './headerVocabulary.js';
import { appendLastName } from './names.js';
import type { RowReader } from './RowReader.js';

// What lists write in the guardian column instead of a name, as comparison keys.
const SELF_REFERENCE = /^(?:self|same|[oa]?(?:propri|mesm)[oa](?:alun[oa])?|(?:el|ella|la)?mism[oa])$/;
const referenceByParent: Partial<Record<Adult, RegExp>> = {
  mother: new RegExp(`^(?:a|la)?(?:${wordsByOwner.mother.source})$`),
  father: new RegExp(`^(?:o|el)?(?:${wordsByOwner.father.source})$`),
};
const contactFields = ['docId', 'phone', 'email'] as const;
const parseName = createTextParser(MAX_NAME_LENGTH);

export interface ParsedGuardian extends NewContact {
  adult: Adult;
  pays: boolean;
}

function hasContact(contact: NewContact): boolean {
  return contactFields.some((field) => contact[field] !== null);
}

function fillContact(target: NewContact, source: NewContact): void {
  for (const field of contactFields) target[field] ??= source[field];
}

function readAdult(reader: RowReader, adult: Adult, parsePhone: CellParser): ParsedGuardian {
  const name = reader.readCell(`${adult}Name`, parseName) ?? '';
  const fullName = appendLastName(name, reader.readCell(`${adult}LastName`, parseName) ?? '');
  if (fullName.length > MAX_NAME_LENGTH) reader.addProblem('too_long', `${adult}Name`, fullName);
  return {
    adult,
    fullName,
    docId: reader.readCell(`${adult}DocId`, parseDigits),
    phone: reader.readCell(`${adult}Phone`, parsePhone),
    email: reader.readCell(`${adult}Email`, parseEmail),
    pays: false,
  };
}

/** Without this, an adult listed as their own guardian would get a guardian with no phone, and no reminders. */
function refersToStudent(guardian: ParsedGuardian, student: NewContact): boolean {
  const name = toComparisonKey(guardian.fullName);
  if (SELF_REFERENCE.test(name)) return true;
  const hasSameDocId = guardian.docId !== null && guardian.docId === student.docId;
  return name === toComparisonKey(student.fullName) && (hasSameDocId || !hasContact(guardian));
}

/** The guardian columns can repeat a parent's name or contact, or say "Mother". */
function refersToParent(guardian: ParsedGuardian, parent: ParsedGuardian): boolean {
  const name = toComparisonKey(guardian.fullName);
  if (name === '') return contactFields.some((field) => guardian[field] && guardian[field] === parent[field]);
  return name === toComparisonKey(parent.fullName) || Boolean(referenceByParent[parent.adult]?.test(name));
}

/**
 * One guardian for each adult that the row names. The guardian column's adult pays; without one, a student who
 * `isAdult`, else the first guardian who can be reminded. A guardian who is the student fills `student`'s contact.
 */
export function parseGuardians(
  reader: RowReader,
  student: NewContact,
  isAdult: boolean,
  parsePhone: CellParser,
): ParsedGuardian[] {
  const listedAdults = adults
    .map((adult) => readAdult(reader, adult, parsePhone))
    .filter((adult) => adult.fullName !== '' || hasContact(adult));
  const parents = listedAdults.filter(({ adult }) => adult in referenceByParent);
  const guardians = [...parents];
  let payer = isAdult ? student : undefined;

  for (const guardian of listedAdults.filter((adult) => !parents.includes(adult))) {
    const isOnlyParent = parents.length === 1 && !reader.hasColumn(`${guardian.adult}Name`);
    const parent = parents.find((candidate) => isOnlyParent || refersToParent(guardian, candidate));
    const samePerson = parent ?? (refersToStudent(guardian, student) ? student : undefined);
    if (samePerson) fillContact(samePerson, guardian);
    else guardians.push(guardian);
    if (guardian.adult === 'guardian') payer = samePerson ?? guardian;
  }

  payer ??= guardians.find(({ phone }) => phone) ?? guardians.find(({ email }) => email) ?? guardians[0];
  for (const guardian of guardians) {
    guardian.pays = guardian === payer;
    if (reader.getCell(`${guardian.adult}Name`) === '')
      reader.addProblem('guardian_name_required', `${guardian.adult}Name`);
  }
  return guardians;
}
