import { expect, test } from 'vitest';
import { createClassInput, createTestClass } from '../factories/classes.js';
import { createTestTeacher } from '../factories/people.js';
import {
  addTestMembership,
  createTestSchool,
  inviteTestUser,
  loginAsRole,
  updateTestSettings,
} from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A teacher of the admin's unit who also teaches in Campinas, on Mondays and Wednesdays from 18:00 to 19:30. */
async function createSharedTeacher(otherUnitOverrides = {}) {
  const { unit, admin } = await createTestSchool(server);
  const teacherId = (await createTestTeacher(admin)).id;
  const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
  const otherSchool = await createTestSchool(server, { name: 'Campinas', ...otherUnitOverrides });
  const { teacherId: personId } = await createTestClass(otherSchool.admin);
  const { user } = await addTestMembership(server, teacher.user, otherSchool.unit.id, 'teacher', {
    personId,
  });
  return { admin, teacher, teacherId, otherAdmin: otherSchool.admin, otherUser: user };
}

async function listOtherUnitLessons(teacher) {
  return (await readBody(teacher.get('/other-unit-lessons?from=2027-03-08&to=2027-03-14'))).items;
}

/** The clashes of one hour on each Monday from 15 to 22 March. */
async function previewClashes(admin, teacherId, start) {
  const schedule = {
    startDate: '2027-03-15',
    endDate: '2027-03-22',
    slots: [{ weekday: 1, start, minutes: 60 }],
  };
  const input = await createClassInput(admin, { teacherId, ...schedule });
  return (await readBody(admin.post('/classes/preview', input))).clashes;
}

test("listOtherUnitLessons returns the teacher's lessons with their membership", async () => {
  const { teacher, otherUser } = await createSharedTeacher();
  expect(await listOtherUnitLessons(teacher)).toMatchObject(
    ['2027-03-08', '2027-03-10'].map((date) => ({ date, unitName: 'Campinas', userId: otherUser.id })),
  );
});

test('listOtherUnitLessons omits a disabled membership', async () => {
  const { teacher, otherAdmin, otherUser } = await createSharedTeacher();
  await readBody(otherAdmin.patch(`/users/${otherUser.id}`, { active: false }));
  expect(await listOtherUnitLessons(teacher)).toEqual([]);
});

test('listOtherUnitLessons omits a unit that requires a second factor which the login lacks', async () => {
  const { teacher, otherUser } = await createSharedTeacher();
  await updateTestSettings(server, otherUser.unitId, { requiresTwoFactor: true });
  expect(await listOtherUnitLessons(teacher)).toEqual([]);
});

test('a clash in another unit names no unit or class', async () => {
  const { admin, teacherId } = await createSharedTeacher();
  expect(await previewClashes(admin, teacherId, '19:00')).toEqual([
    {
      classId: null,
      className: null,
      sharesTeacher: true,
      sharesRoom: false,
      firstDate: '2027-03-15',
      lessonCount: 2,
    },
  ]);
});

test.each([
  { timeZone: 'America/Sao_Paulo', start: '19:30', clashCount: 0 },
  { timeZone: 'America/Manaus', start: '19:30', clashCount: 1 },
  { timeZone: 'America/Manaus', start: '18:00', clashCount: 0 },
])('$start has $clashCount clashes with a unit in $timeZone', async ({ timeZone, start, clashCount }) => {
  const { admin, teacherId } = await createSharedTeacher({ timeZone });
  expect(await previewClashes(admin, teacherId, start)).toHaveLength(clashCount);
});

test("an open invitation reveals none of the login's busy times", async () => {
  const { teacher } = await createSharedTeacher();
  const { admin } = await createTestSchool(server);
  const personId = (await createTestTeacher(admin)).id;
  await inviteTestUser(admin, { role: 'teacher', personId, email: teacher.user.email });
  expect(await previewClashes(admin, personId, '18:00')).toEqual([]);
});
