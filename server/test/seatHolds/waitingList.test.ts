import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestStudent, mergeTestPeople } from '../factories/people.js';
import {
  addTestWaitingStudent,
  createFullClass,
  getHoldStatus,
  listNotificationKinds,
  runSeatJob,
} from '../factories/seatHolds.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const BEFORE_EXPIRY = '2027-03-12T14:59:00Z';
const AT_EXPIRY = '2027-03-12T15:00:00Z';

/** A full class with two waiting students. */
async function createQueue() {
  const { unit, admin } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, { autoCollect: true });
  const { classId, enrolment } = await createFullClass(admin, { tuitionAmount: '880' });
  const first = await addTestWaitingStudent(admin, classId);
  const second = await addTestWaitingStudent(admin, classId);
  return {
    admin,
    classId,
    enrolment,
    first,
    second,
    getStatuses: async () => [await getHoldStatus(admin, first), await getHoldStatus(admin, second)],
    postEnrolment: (studentId: string, fields = {}) =>
      admin.post('/enrolments', { classId, studentId, ...fields }),
  };
}

/** The first waiting student holds the only seat. */
async function createHeldSeat() {
  const queue = await createQueue();
  await readBody(queue.admin.post(`/enrolments/${queue.enrolment.id}/cancel`, {}));
  return queue;
}

describe('joining', () => {
  test('numbers the students in their order of arrival', async () => {
    const { first, second } = await createQueue();
    expect([first.position, second.position]).toEqual([1, 2]);
  });

  test.each(['/enrolments', '/invoices'])('adds nothing to %s', async (path) => {
    const { admin, first } = await createQueue();
    expect((await readBody(admin.get(path).query({ studentId: first.studentId }))).items).toEqual([]);
  });

  test('returns 409 already_waiting the second time', async () => {
    const { admin, classId, first } = await createQueue();
    const response = await admin.post(`/classes/${classId}/waiting-list`, { studentId: first.studentId });
    expect(response.body).toMatchObject({ code: 'already_waiting' });
  });

  test('returns 409 already_enrolled for a student of the class', async () => {
    const { admin, classId, enrolment } = await createQueue();
    const response = await admin.post(`/classes/${classId}/waiting-list`, { studentId: enrolment.studentId });
    expect(response.body).toMatchObject({ code: 'already_enrolled' });
  });

  test('returns 409 class_not_full when a seat is free', async () => {
    const { admin, first } = await createQueue();
    const { id } = await createTestClass(admin);
    const response = await admin.post(`/classes/${id}/waiting-list`, { studentId: first.studentId });
    expect(response.body).toMatchObject({ code: 'class_not_full' });
  });

  test('puts a student who declined last in line', async () => {
    const { admin, classId, first } = await createQueue();
    await readBody(admin.post(`/seat-holds/${first.id}/decline`));
    expect((await addTestWaitingStudent(admin, classId, first.studentId)).position).toBe(2);
  });
});

describe('a freed seat', () => {
  test.each([
    ['leaving', ({ admin, enrolment }) => admin.post(`/enrolments/${enrolment.id}/cancel`, {})],
    ['an undone enrolment', ({ admin, enrolment }) => admin.post(`/enrolments/${enrolment.id}/void`)],
    ['archiving', ({ admin, enrolment }) => admin.post(`/people/${enrolment.studentId}/archive`)],
    ['a raised capacity', ({ admin, classId }) => admin.patch(`/classes/${classId}`, { capacity: 2 })],
    [
      'a transfer',
      async ({ admin, enrolment }) =>
        admin.post(`/enrolments/${enrolment.id}/transfer`, { classId: (await createTestClass(admin)).id }),
    ],
  ])('is held for the first in line after %s', async (_, freeSeat) => {
    const queue = await createQueue();
    await readBody(freeSeat(queue));
    expect(await queue.getStatuses()).toEqual(['held', 'waiting']);
  });

  test('is held after a scheduled transfer into the class is undone', async () => {
    const { admin } = await createTestSchool(server);
    const { id: classId } = await createTestClass(admin, { capacity: 1 });
    const { id } = await createTestEnrolment(admin);
    await readBody(admin.post(`/enrolments/${id}/transfer`, { classId, startDate: '2027-04-01' }));
    const entry = await addTestWaitingStudent(admin, classId);
    await readBody(admin.post(`/enrolments/${id}/undo-change`));
    expect(await getHoldStatus(admin, entry)).toBe('held');
  });

  test('does not arise when a scheduled transfer gets another date', async () => {
    const { admin } = await createTestSchool(server);
    const { id: classId } = await createTestClass(admin, { capacity: 1 });
    const { id } = await createTestEnrolment(admin);
    await readBody(admin.post(`/enrolments/${id}/transfer`, { classId, startDate: '2027-04-01' }));
    const entry = await addTestWaitingStudent(admin, classId);
    await readBody(admin.post(`/enrolments/${id}/transfer`, { classId, startDate: '2027-04-15' }));
    expect(await getHoldStatus(admin, entry)).toBe('waiting');
  });

  test('is held after two students of the class are merged', async () => {
    const { admin } = await createTestSchool(server);
    const { id: classId } = await createTestClass(admin, { capacity: 2 });
    const kept = await createTestEnrolment(admin, { classId });
    const duplicate = await createTestEnrolment(admin, { classId });
    const entry = await addTestWaitingStudent(admin, classId);
    await mergeTestPeople(admin, kept.studentId, duplicate.studentId);
    expect(await getHoldStatus(admin, entry)).toBe('held');
  });

  test.each([
    ['2027-03-15T23:00:00Z', 'waiting'],
    ['2027-03-16T03:00:00Z', 'held'],
  ])('of a leaving on 15 March makes the first in line, at %s, %s', async (instant, expectedStatus) => {
    const { admin, enrolment, first } = await createQueue();
    await readBody(admin.post(`/enrolments/${enrolment.id}/cancel`, { endDate: '2027-03-15' }));
    await runSeatJob(server, instant);
    expect(await getHoldStatus(admin, first)).toBe(expectedStatus);
  });

  test('is announced only to its holder', async () => {
    const { first, second } = await createHeldSeat();
    expect(await listNotificationKinds(server, first.studentId)).toEqual(['seat_held']);
    expect(await listNotificationKinds(server, second.studentId)).toEqual([]);
  });
});

describe('a held seat', () => {
  test('is not free in the class’s figures', async () => {
    const { admin, classId } = await createHeldSeat();
    expect(await readBody(admin.get(`/classes/${classId}`))).toMatchObject({
      studentCount: 0,
      freeSeatCount: 0,
      heldSeatCount: 1,
      waitingCount: 1,
    });
  });

  test('gives one enrolment to five concurrent acceptances', async () => {
    const { admin, first } = await createHeldSeat();
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => admin.post(`/seat-holds/${first.id}/accept`, {})),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  test('goes to its holder among five concurrent enrolments', async () => {
    const { admin, classId, first, second, postEnrolment } = await createHeldSeat();
    const others = await Promise.all([1, 2, 3].map(() => createTestStudent(admin)));
    const studentIds = [...others.map(({ id }) => id), second.studentId, first.studentId];
    await Promise.all(studentIds.map((studentId) => postEnrolment(studentId)));
    const { items } = await readBody(admin.get('/enrolments').query({ classId, status: 'active' }));
    expect(items).toMatchObject([{ studentId: first.studentId }]);
  });

  test('invoices the remaining 33 of 44 lessons when it is accepted', async () => {
    const { admin, first } = await createHeldSeat();
    await readBody(admin.post(`/seat-holds/${first.id}/accept`, {}));
    const { items } = await readBody(admin.get('/invoices').query({ studentId: first.studentId }));
    expect(items).toMatchObject([{ total: '660.00' }]);
  });

  test.each([
    [BEFORE_EXPIRY, ['held', 'waiting']],
    [AT_EXPIRY, ['expired', 'held']],
  ])('at %s leaves the line as %j', async (instant, expectedStatuses) => {
    const { getStatuses } = await createHeldSeat();
    await runSeatJob(server, instant);
    expect(await getStatuses()).toEqual(expectedStatuses);
  });

  test('is due to the next in line between its expiry and the job', async () => {
    const { first, second, postEnrolment } = await createHeldSeat();
    server.adapters.clock.setTime(AT_EXPIRY);
    expect((await postEnrolment(first.studentId)).body).toMatchObject({ code: 'class_full' });
    expect((await postEnrolment(second.studentId)).status).toBe(201);
  });

  test.each([
    ['declined', ({ admin, first }) => admin.post(`/seat-holds/${first.id}/decline`)],
    ['withdrawn', ({ admin, first }) => admin.delete(`/seat-holds/${first.id}`)],
    [
      'held by a student who is archived',
      ({ admin, first }) => admin.post(`/people/${first.studentId}/archive`),
    ],
  ])('passes on when it is %s', async (_, endHold) => {
    const queue = await createHeldSeat();
    await readBody(endHold(queue));
    expect(await getHoldStatus(queue.admin, queue.second)).toBe('held');
  });

  test('survives the merge of its holder into a waiting student', async () => {
    const { admin, classId, first, second } = await createHeldSeat();
    await mergeTestPeople(admin, second.studentId, first.studentId);
    const { items } = await readBody(admin.get('/seat-holds').query({ classId }));
    expect(items).toMatchObject([{ studentId: second.studentId, status: 'held' }]);
  });

  test('keeps the capacity from being lowered', async () => {
    const { admin, classId } = await createQueue();
    await readBody(admin.patch(`/classes/${classId}`, { capacity: 2 }));
    const response = await admin.patch(`/classes/${classId}`, { capacity: 1 });
    expect(response.body).toMatchObject({ code: 'capacity_below_holds' });
  });

  test('ends when the class closes', async () => {
    const { admin, classId, getStatuses } = await createHeldSeat();
    await readBody(admin.post(`/classes/${classId}/close`, {}));
    expect(await getStatuses()).toEqual(['withdrawn', 'withdrawn']);
  });
});

describe('an override', () => {
  test('returns the holder to the front of the line', async () => {
    const { admin, first, postEnrolment } = await createHeldSeat();
    await readBody(postEnrolment((await createTestStudent(admin)).id, { overridesWaitingList: true }));
    expect(await readBody(admin.get(`/seat-holds/${first.id}`))).toMatchObject({
      status: 'waiting',
      position: 1,
    });
  });

  test('tells a holder who had read the offer', async () => {
    const { first, second, postEnrolment } = await createHeldSeat();
    await server.pool.query('UPDATE notifications SET read_at = now() WHERE record_id = $1', [first.id]);
    await readBody(postEnrolment(second.studentId, { overridesWaitingList: true }));
    expect(await listNotificationKinds(server, first.studentId)).toEqual(['seat_withdrawn']);
  });

  test('never exceeds the capacity', async () => {
    const { first, postEnrolment } = await createQueue();
    const response = await postEnrolment(first.studentId, { overridesWaitingList: true });
    expect(response.body).toMatchObject({ code: 'class_full' });
  });

  test('of the order gives the next seat to the student who was moved', async () => {
    const { admin, classId, second, getStatuses } = await createQueue();
    await readBody(admin.post(`/seat-holds/${second.id}/prioritize`));
    await readBody(admin.patch(`/classes/${classId}`, { capacity: 2 }));
    expect(await getStatuses()).toEqual(['waiting', 'held']);
  });
});
