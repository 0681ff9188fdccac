import { describe, expect, test } from 'vitest';
import { createTestClassroom } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createEnrolledStudent(classOverrides = {}) {
  const { admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin, classOverrides);
  const { studentId } = await createTestEnrolment(admin, { classId, startDate: '2027-02-01' });
  return {
    admin,
    path: `/people/${studentId}`,
    listEnrolments: async () => (await readBody(admin.get('/enrolments').query({ studentId }))).items,
  };
}

describe.each([
  { name: 'archiving a student', depart: (admin, path) => admin.delete(path) },
  { name: 'the status left', depart: (admin, path) => admin.patch(path, { status: 'left' }) },
])('$name', ({ depart }) => {
  test('cancels the active enrolment as of today', async () => {
    const { admin, path, listEnrolments } = await createEnrolledStudent();
    await readBody(depart(admin, path));
    expect(await listEnrolments()).toMatchObject([{ status: 'cancelled', endDate: '2027-03-10' }]);
  });

  test('undoes a scheduled transfer, and ends the enrolment today', async () => {
    const { admin, path, listEnrolments } = await createEnrolledStudent();
    const [{ id }] = await listEnrolments();
    const transfer = { classId: (await createTestClass(admin)).id, startDate: '2027-04-05' };
    await readBody(admin.post(`/enrolments/${id}/transfer`, transfer));
    await readBody(depart(admin, path));
    expect((await listEnrolments()).map(({ endDate }) => endDate)).toEqual(['2027-03-10']);
  });

  test('keeps the enrolment in a class that has ended and is not closed', async () => {
    const { admin, path, listEnrolments } = await createEnrolledStudent({ endDate: '2027-03-09' });
    await readBody(depart(admin, path));
    expect(await listEnrolments()).toMatchObject([{ status: 'active', hasStudentLeft: true }]);
  });
});

test('the status paused keeps the seat', async () => {
  const { admin, path, listEnrolments } = await createEnrolledStudent();
  await readBody(admin.patch(path, { status: 'paused' }));
  expect(await listEnrolments()).toMatchObject([{ status: 'active' }]);
});

test.each([
  ['left', 'active'],
  ['paused', 'paused'],
])('enrolling a student with the status %s gives the status %s', async (status, expectedStatus) => {
  const { admin } = await createTestSchool(server);
  const { id: studentId } = await createTestStudent(admin, { status });
  await createTestEnrolment(admin, { studentId });
  expect((await readBody(admin.get(`/people/${studentId}`))).status).toBe(expectedStatus);
});

test("the status left ends a teacher's access", async () => {
  const { admin, teacher } = await createTestClassroom(server, []);
  await readBody(admin.patch(`/people/${teacher.user.personId}`, { status: 'left' }));
  expect((await teacher.get('/classes')).status).toBe(401);
});
