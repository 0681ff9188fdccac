import { findLoginByEmail } from '../../src/modules/auth/loginQueries.js';
import { replacePasswordLink } from '../../src/modules/auth/passwordService.js';
import { getPerson } from '../../src/modules/people/service.js';
import { insertUser, updateUserRow } from '../../src/modules/auth/userQueries.js';
import type { DemoNetwork, DemoSchool } from './demoNetwork.js';
import { seedUser } from './seedAccounts.js';

const INVITED_STUDENT_COUNT = 3;

async function seedSchoolUsers({ context, teachers, students }: DemoSchool): Promise<void> {
  const personIds = [...teachers.slice(1), ...students.slice(10, 19)].map((person) => person.id);
  for (const [index, personId] of personIds.entries()) {
    const { kind: role, fullName: displayName, email } = await getPerson(context, personId);
    // Namesakes share a demo email, which only one login can have.
    if (!email || (await findLoginByEmail(context, email))) continue;
    const user = { unitId: context.unit.id, role, personId, displayName, email };
    const countFromEnd = personIds.length - index;
    if (countFromEnd <= INVITED_STUDENT_COUNT) {
      const invitedUser = await insertUser(context, { ...user, language: context.unit.language });
      // The last one gets no link, so that invitation shows as expired.
      if (invitedUser && countFromEnd > 1) await replacePasswordLink(context, invitedUser.id, 'invitation');
      continue;
    }
    const { actor } = await seedUser(context, user);
    if (countFromEnd === INVITED_STUDENT_COUNT + 1)
      await updateUserRow(context, actor.userId, { active: false });
  }
}

/** Adds active, disabled and invited accounts beside the documented logins. */
export async function seedUsers({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) await seedSchoolUsers(school);
}
