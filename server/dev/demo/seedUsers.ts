import { insertUser, updateUserRow } from '../../src/modules/users/queries.js';
import type { DemoNetwork, DemoPerson, DemoSchool } from './demoNetwork.js';
import { seedUser } from './seedAccounts.js';

function createEmail({ id, fullName }: DemoPerson): string {
  const firstName = fullName
    .normalize('NFD')
    .split(' ')[0]
    ?.replace(/[^a-z]/gi, '');
  return `${firstName}.${id.slice(0, 4)}@example.com`.toLowerCase();
}

async function seedSchoolUsers({ context, teachers, students }: DemoSchool): Promise<void> {
  const toUser = (person: DemoPerson): Record<'unitId' | 'personId' | 'displayName' | 'email', string> => ({
    unitId: context.unit.id,
    personId: person.id,
    displayName: person.fullName,
    email: createEmail(person),
  });
  for (const teacher of teachers.slice(1)) await seedUser(context, { ...toUser(teacher), role: 'teacher' });
  for (const [index, student] of students.slice(10, 16).entries()) {
    const { actor } = await seedUser(context, { ...toUser(student), role: 'student' });
    if (index === 0) await updateUserRow(context, actor.userId, { active: false });
  }
  for (const student of students.slice(16, 19)) {
    await insertUser(context, { ...toUser(student), role: 'student', language: context.unit.language });
  }
}

/** Adds active, disabled and invited accounts beside the documented logins. */
export async function seedUsers({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) await seedSchoolUsers(school);
}
