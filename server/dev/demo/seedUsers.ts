import { subDays } from 'date-fns';
import type { RequestContext } from '../../src/context.js';
import { findLoginByEmail } from '../../src/modules/auth/loginQueries.js';
import { replacePasswordLink } from '../../src/modules/auth/passwordService.js';
import { getPerson } from '../../src/modules/people/service.js';
import { insertUser, updateUserRow } from '../../src/modules/auth/userQueries.js';
import { updatePerson } from '../../src/workflows/people/service.js';
import type { DemoNetwork, DemoSchool } from './demoNetwork.js';
import { MULTI_UNIT_TEACHER_EMAIL } from './logins.js';
import { seedUser, type DemoUser } from './seedAccounts.js';

const INVITED_STUDENT_COUNT = 3;

async function seedInvitation(context: RequestContext, user: DemoUser): Promise<void> {
  const invitedUser = await insertUser(context, { ...user, language: context.unit.language });
  if (invitedUser) await replacePasswordLink(context, invitedUser.id, 'invitation');
}

async function seedSchoolUsers({ context, teachers, students }: DemoSchool): Promise<void> {
  const personIds = [...teachers.slice(1), ...students.slice(10, 19)].map((person) => person.id);
  for (const [index, personId] of personIds.entries()) {
    const { kind: role, fullName: displayName, email } = await getPerson(context, personId);
    // Namesakes share a demo email, which only one login can have.
    if (!email || (await findLoginByEmail(context, email))) continue;
    const user = { unitId: context.unit.id, role, personId, displayName, email };
    const countFromEnd = personIds.length - index;
    if (countFromEnd <= INVITED_STUDENT_COUNT) {
      // The last one gets no link, so that invitation shows as expired.
      if (countFromEnd === 1) await insertUser(context, { ...user, language: context.unit.language });
      else await seedInvitation(context, { ...user, hasInvitationMailFailed: countFromEnd === 2 });
      continue;
    }
    const { actor } = await seedUser(context, user);
    if (countFromEnd === INVITED_STUDENT_COUNT + 1)
      await updateUserRow(context, actor.userId, { active: false });
  }
}

/** Makes one teacher of every school the same person. The last school's invitation is still open. */
async function seedMultiUnitTeacher(schools: DemoSchool[]): Promise<void> {
  const displayName = schools[0]?.teachers[1]?.fullName;
  for (const [index, { context, teachers }] of schools.entries()) {
    // Every school has the same timetable, so the same index in two of them would clash.
    const personId = teachers[index === 0 ? 1 : 2]?.id;
    if (!personId || !displayName) continue;
    const email = MULTI_UNIT_TEACHER_EMAIL;
    await updatePerson(context, personId, { fullName: displayName, email });
    const user = { unitId: context.unit.id, role: 'teacher', personId, displayName, email } as const;
    // Sign-in opens the oldest membership.
    if (index < schools.length - 1)
      await seedUser(context, { ...user, createdAt: subDays(context.now, schools.length - index) });
    else await seedInvitation(context, user);
  }
}

/** Adds active, disabled and invited accounts beside the documented logins. */
export async function seedUsers({ schools }: DemoNetwork): Promise<void> {
  await seedMultiUnitTeacher(schools);
  for (const school of schools) await seedSchoolUsers(school);
}
