import type { RequestContext } from '../../src/context.js';
import { addStudentGuardian } from '../../src/modules/people/familyService.js';
import type { CreatePersonInput, Person } from '../../src/modules/people/schemas.js';
import { createPersonRecord, getPerson } from '../../src/modules/people/service.js';
import { addCalendarDays } from '../../src/values/dates.js';
import { backdateContext, type DemoSchool } from './demoNetwork.js';
import { demoEmails } from './logins.js';
import { random } from './random.js';
import { seedUser } from './seedAccounts.js';

const ADULT_AGE = 18;
const SEMESTER_START_DAYS_AGO = 200;

function generateName(): string {
  return `${random.person.firstName()} ${random.person.lastName()}`;
}

function generateContact(
  fullName: string,
): Pick<CreatePersonInput, 'fullName' | 'phone' | 'email' | 'docId'> {
  const mailbox = random.helpers.slugify(fullName).toLowerCase().replaceAll('-', '.');
  return {
    fullName,
    phone: random.helpers.replaceSymbols('+551198#######'),
    email: `${mailbox}@example.com`,
    docId: random.helpers.replaceSymbols('###.###.###-##'),
  };
}

function generateStudent(today: string, fullName: string, age: number): CreatePersonInput {
  const guardianName = `${random.person.firstName()} ${fullName.split(' ').at(-1)}`;
  return {
    ...generateContact(fullName),
    kind: 'student',
    birthDate: addCalendarDays(today, -age * 365 - random.number.int({ min: 20, max: 340 })),
    address: `${random.location.street()}, ${random.number.int({ min: 10, max: 1900 })}`,
    guardian: age < ADULT_AGE ? generateContact(guardianName) : undefined,
  };
}

function registerPerson(
  context: RequestContext,
  input: CreatePersonInput,
  daysAgo = SEMESTER_START_DAYS_AGO,
): Promise<Person> {
  return createPersonRecord(backdateContext(context, addCalendarDays(context.today, -daysAgo)), {
    ...input,
    allowDuplicate: true,
  });
}

/** The teacher, student and guardian who have logins. */
export async function seedPeopleWithLogins({ context, teachers, students }: DemoSchool): Promise<void> {
  const { today, unit } = context;
  const teacher = await registerPerson(context, { ...generateContact('Marta Lopes'), kind: 'teacher' });
  const student = await registerPerson(context, generateStudent(today, 'Ana Ribeiro', 24));
  const child = await registerPerson(context, {
    ...generateStudent(today, 'Bruno Carvalho', 14),
    guardian: { ...generateContact('Paula Carvalho'), relationship: 'mother' },
    careNote: 'Peanut allergy.',
  });
  await addStudentGuardian(context, child.id, {
    fullName: 'Rui Carvalho',
    phone: '+5511977770002',
    email: 'rui.carvalho@example.com',
    relationship: 'father',
  });
  const sibling = await registerPerson(context, {
    ...generateStudent(today, 'Clara Carvalho', 11),
    guardian: undefined,
    address: child.address,
    siblingId: child.id,
  });
  teachers.push(teacher);
  students.push(student, child, sibling);

  const logins = [
    { role: 'teacher', displayName: teacher.fullName, personId: teacher.id },
    { role: 'student', displayName: student.fullName, personId: student.id },
    { role: 'guardian', displayName: 'Paula Carvalho', guardianId: child.guardianId },
  ] as const;
  for (const login of logins) {
    await seedUser(context, { ...login, unitId: unit.id, email: demoEmails[login.role] });
  }
}

/** Fills the school up to `studentCount` active students. The last few registered in recent weeks. */
export async function seedPeople(
  { context, teachers, students }: DemoSchool,
  studentCount: number,
): Promise<void> {
  const generateAnyStudent = (): CreatePersonInput =>
    generateStudent(context.today, generateName(), random.number.int({ min: 9, max: 42 }));

  while (teachers.length < studentCount / 24) {
    teachers.push(await registerPerson(context, { ...generateContact(generateName()), kind: 'teacher' }));
  }
  while (students.length < studentCount) {
    const remainingCount = studentCount - students.length;
    const daysAgo = remainingCount <= 8 ? remainingCount * 2 : undefined;
    students.push(await registerPerson(context, generateAnyStudent(), daysAgo));
  }
  for (const status of ['paused', 'paused', 'left'] as const) {
    await registerPerson(context, { ...generateAnyStudent(), status });
  }
}

/** Registers the school's newest student a second time, with the same birth date and another phone. */
export async function seedDuplicateStudent({ context, students }: DemoSchool): Promise<void> {
  const student = students.at(-1);
  if (!student) return;
  const { fullName, birthDate } = await getPerson(context, student.id);
  const notes = 'Registered again by phone. Merge with the earlier record.';
  await registerPerson(context, { kind: 'student', fullName, birthDate, phone: '+5511977770009', notes }, 1);
}
