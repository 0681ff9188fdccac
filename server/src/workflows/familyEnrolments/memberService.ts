import { runInTransaction, type UnitContext } from '../../context.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import {
  assertNoDuplicateGuardian,
  assertNoDuplicatePerson,
  assertNotArchived,
  createGuardian,
  createPersonRecord,
  findStudentGuardians,
  getEditablePerson,
  getGuardian,
  getPerson,
  type CreatePersonInput,
  type Person,
} from '../../modules/people/index.js';
import { addGuardian, updateStudentGuardian } from '../people/index.js';
import { runForMember } from './memberErrors.js';
import type { AdultInput, FamilyMembersInput, LearnerInput } from './schemas.js';

interface SavedAdult extends Pick<AdultInput, 'relationship'> {
  guardianId: string;
}

export interface SavedFamily<TLearner> {
  /** The paying adult. */
  guardianId: string | undefined;
  learners: { input: TLearner; student: Person }[];
}

function toStudentInput({ fullName, birthDate, docId, phone, email }: LearnerInput): CreatePersonInput {
  if (!fullName) throw new InvalidFieldError('fullName', 'required', 'a new learner needs fullName');
  return { kind: 'student', fullName, birthDate, docId, phone, email };
}

/** Precedes every write, so that members of one request who share a phone do not match each other. */
async function assertNoDuplicates(
  context: UnitContext,
  { adults, learners }: FamilyMembersInput,
): Promise<void> {
  for (const [index, adult] of adults.entries()) {
    if (adult.guardianId || adult.allowDuplicate) continue;
    await runForMember(`adults.${index}`, () => assertNoDuplicateGuardian(context, adult));
  }
  const guardian = { id: adults[0]?.guardianId, phone: adults[0]?.phone };
  for (const [index, learner] of learners.entries()) {
    if (learner.studentId || learner.allowDuplicate) continue;
    await runForMember(`learners.${index}`, () =>
      assertNoDuplicatePerson(context, { ...toStudentInput(learner), guardian }),
    );
  }
}

async function saveAdult(context: UnitContext, { guardianId, ...input }: AdultInput): Promise<SavedAdult> {
  const id = guardianId ? (await getGuardian(context, guardianId)).id : await createGuardian(context, input);
  return { guardianId: id, relationship: input.relationship };
}

/** The first adult pays. A student's earlier invoices stay with their payer. */
async function linkAdults(context: UnitContext, studentId: string, adults: SavedAdult[]): Promise<void> {
  for (const [index, adult] of adults.entries()) {
    const link = (await findStudentGuardians(context, studentId)).find(({ id }) => id === adult.guardianId);
    const changes = { pays: index === 0, moveOpenInvoices: false };
    if (!link) await addGuardian(context, studentId, { ...adult, ...changes });
    else if (changes.pays && !link.pays) await updateStudentGuardian(context, studentId, link.id, changes);
  }
}

async function saveLearner(context: UnitContext, input: LearnerInput, adults: SavedAdult[]): Promise<Person> {
  const student = input.studentId
    ? await getEditablePerson(context, input.studentId, 'student')
    : await createPersonRecord(context, { ...toStudentInput(input), allowDuplicate: true });
  assertNotArchived(student);
  await linkAdults(context, student.id, adults);
  return getPerson(context, student.id);
}

/** Creates the new members, and links every adult to every learner. */
export async function saveMembers<TLearner extends LearnerInput>(
  context: UnitContext,
  members: { adults: AdultInput[]; learners: TLearner[] },
): Promise<SavedFamily<TLearner>> {
  if (members.adults.length === 0 && members.learners.length > 1) {
    throw new InvalidFieldError('adults', 'required', 'several learners need an adult who pays for them');
  }
  await assertNoDuplicates(context, members);
  const adults: SavedAdult[] = [];
  for (const [index, adult] of members.adults.entries()) {
    adults.push(await runForMember(`adults.${index}`, () => saveAdult(context, adult)));
  }
  const learners: SavedFamily<TLearner>['learners'] = [];
  for (const [index, input] of members.learners.entries()) {
    const student = await runForMember(`learners.${index}`, () => saveLearner(context, input, adults));
    learners.push({ input, student });
  }
  return { guardianId: adults[0]?.guardianId, learners };
}

/** Throws what enrolling would throw for these members, and stores nothing. */
export async function checkMembers(context: UnitContext, members: FamilyMembersInput): Promise<void> {
  await runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () => saveMembers(transaction, members)),
  );
}
