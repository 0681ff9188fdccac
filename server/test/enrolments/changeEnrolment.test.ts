import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createEnrolmentFixture() {
  const { admin } = await createTestSchool(server);
  const enrolment = await createTestEnrolment(admin, { startDate: '2027-03-01', discountPct: 10 });
  const { studentId } = enrolment;
  return {
    admin,
    enrolment,
    path: `/enrolments/${enrolment.id}`,
    listEnrolments: async (status) =>
      (await readBody(admin.get('/enrolments').query({ studentId, status }))).items,
    getAttendancePct: async () =>
      (await readBody(admin.get(`/students/${studentId}/transcript`))).items[0].attendancePct,
  };
}

describe('cancelEnrolment', () => {
  test('ends the enrolment today and stores the reason', async () => {
    const { admin, path } = await createEnrolmentFixture();
    const response = await admin.post(`${path}/cancel`, { reason: 'Moved away' });
    expect(response.body).toMatchObject({
      status: 'cancelled',
      endDate: '2027-03-10',
      cancellationReason: 'Moved away',
    });
  });

  test('keeps the recorded attendance', async () => {
    const { admin, enrolment, path, getAttendancePct } = await createEnrolmentFixture();
    await markTestLesson(admin, enrolment, '2027-03-08');
    await readBody(admin.post(`${path}/cancel`, { endDate: '2027-03-05' }));
    expect(await getAttendancePct()).toBe(100);
  });

  test('returns 409 enrolment_not_active the second time', async () => {
    const { admin, path } = await createEnrolmentFixture();
    await readBody(admin.post(`${path}/cancel`, {}));
    expect((await admin.post(`${path}/cancel`, {})).body.code).toBe('enrolment_not_active');
  });
});

describe('transferEnrolment', () => {
  test('starts the new enrolment today with the same discount', async () => {
    const { admin, path } = await createEnrolmentFixture();
    const { id: classId } = await createTestClass(admin);
    const response = await admin.post(`${path}/transfer`, { classId });
    expect(response.body).toMatchObject({
      classId,
      status: 'active',
      startDate: '2027-03-10',
      discountPct: 10,
    });
  });

  test('ends the previous enrolment the day before and names the new class', async () => {
    const { admin, path, listEnrolments } = await createEnrolmentFixture();
    const { id: classId } = await createTestClass(admin, { name: 'English B2' });
    await readBody(admin.post(`${path}/transfer`, { classId, startDate: '2027-03-08' }));
    expect(await listEnrolments('cancelled')).toMatchObject([
      { endDate: '2027-03-07', transferredToClassName: 'English B2' },
    ]);
  });

  test('keeps the enrolment when the target class is full', async () => {
    const { admin, enrolment, path, listEnrolments } = await createEnrolmentFixture();
    const { id: classId } = await createTestClass(admin, { capacity: 1 });
    await createTestEnrolment(admin, { classId });
    const response = await admin.post(`${path}/transfer`, { classId });
    expect([response.body.code, await listEnrolments('active')]).toMatchObject([
      'class_full',
      [{ id: enrolment.id }],
    ]);
  });
});

describe('updateEnrolment', () => {
  test('an earlier startDate makes the lessons held since then count', async () => {
    const { admin, enrolment, path, getAttendancePct } = await createEnrolmentFixture();
    const classmate = await createTestEnrolment(admin, {
      classId: enrolment.classId,
      startDate: '2027-02-01',
    });
    await markTestLesson(admin, classmate, '2027-02-24');
    await markTestLesson(admin, enrolment, '2027-03-01');
    await readBody(admin.patch(path, { startDate: '2027-02-24' }));
    expect(await getAttendancePct()).toBe(50);
  });

  test('records the previous startDate in an activity', async () => {
    const { admin, path } = await createEnrolmentFixture();
    await readBody(admin.patch(path, { startDate: '2027-02-24' }));
    const { items } = await readBody(admin.get('/activities').query({ limit: 1 }));
    expect(items).toMatchObject([{ parameters: { date: '2027-02-24', previousDate: '2027-03-01' } }]);
  });
});
