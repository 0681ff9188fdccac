import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createPackageFixture } from '../factories/hourPackages.js';
import { createMakeUpSchool } from '../factories/makeUps.js';
import { addTestGuardian, createTestStudent, createTestTeacher } from '../factories/people.js';
import { TEST_PASSWORD } from '../factories/security.js';
import { createTestSchool, loginAsRole, type TestUser } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const calendarClient = createTestClient(server);

async function subscribeToFeed(user: TestUser) {
  const { pathname, search } = new URL((await readBody(user.post('/calendar-feeds'))).url);
  const fetchFeed = () => calendarClient.get(pathname + search);

  async function listEvents() {
    const calendar = new ICAL.Component(ICAL.parse((await fetchFeed()).text));
    return calendar.getAllSubcomponents('vevent').map((component) => {
      const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
      const status = component.getFirstPropertyValue('status');
      return {
        uid,
        sequence,
        summary,
        location,
        status,
        start: startDate.toString(),
        end: endDate.toString(),
      };
    });
  }

  return {
    listEvents,
    findEvent: async (id: string) => (await listEvents()).find(({ uid }) => uid === id),
    getStatus: async () => (await fetchFeed()).status,
  };
}

/** Lessons on Wednesday 24 and Monday 29 March at 18:00. Madrid's clocks go forward on the 28th. */
async function createSubscribedFamily(classOverrides = {}) {
  const { admin, unit } = await createTestSchool(server, { name: 'Centro', timeZone: 'Europe/Madrid' });
  const schedule = { startDate: '2027-03-23', endDate: '2027-03-30' };
  const { id: classId, teacherId } = await createTestClass(admin, { ...schedule, ...classOverrides });
  const { id: studentId } = await createTestStudent(admin, { fullName: 'Bruno Carvalho' });
  await createTestEnrolment(admin, { classId, studentId });
  const { id: guardianId } = await addTestGuardian(admin, studentId);
  const guardian = await loginAsRole(server, unit.id, 'guardian', { guardianId });
  const { id: lessonId } = await getTestLesson(admin, classId, '2027-03-24');
  const feed = await subscribeToFeed(guardian);
  return { admin, unit, classId, teacherId, studentId, guardianId, guardian, lessonId, feed };
}

describe('events', () => {
  test('lessons keep their local time across a daylight-saving change', async () => {
    const { feed } = await createSubscribedFamily();
    expect(await feed.listEvents()).toMatchObject([
      { start: '2027-03-24T17:00:00Z', end: '2027-03-24T18:30:00Z', summary: 'Bruno · English B1' },
      { start: '2027-03-29T16:00:00Z', end: '2027-03-29T17:30:00Z' },
    ]);
  });

  test('a lesson moved across the change keeps its UID, with a higher sequence', async () => {
    const { admin, lessonId, feed } = await createSubscribedFamily();
    await readBody(admin.patch(`/lessons/${lessonId}`, { date: '2027-03-30' }));
    expect(await feed.findEvent(lessonId)).toMatchObject({ start: '2027-03-30T16:00:00Z', sequence: 1 });
  });

  test("a change of the class's slots raises the sequence", async () => {
    const { admin, classId, lessonId, feed } = await createSubscribedFamily();
    await readBody(
      admin.patch(`/classes/${classId}`, { slots: [{ weekday: 3, start: '09:00', minutes: 60 }] }),
    );
    expect(await feed.findEvent(lessonId)).toMatchObject({ start: '2027-03-24T08:00:00Z', sequence: 1 });
  });

  test('a cancelled lesson stays at its instant as cancelled', async () => {
    const { admin, lessonId, feed } = await createSubscribedFamily();
    await readBody(admin.post(`/lessons/${lessonId}/cancel`, {}));
    expect(await feed.findEvent(lessonId)).toMatchObject({
      start: '2027-03-24T17:00:00Z',
      status: 'CANCELLED',
      sequence: 1,
    });
  });

  test('a restored lesson is confirmed with a higher sequence', async () => {
    const { admin, lessonId, feed } = await createSubscribedFamily();
    await readBody(admin.post(`/lessons/${lessonId}/cancel`, {}));
    await readBody(admin.post(`/lessons/${lessonId}/restore`));
    expect(await feed.findEvent(lessonId)).toMatchObject({ status: 'CONFIRMED', sequence: 2 });
  });

  test('a holiday is an all-day event that includes its last day', async () => {
    const { admin, feed } = await createSubscribedFamily();
    const holiday = { name: 'Easter', startDate: '2027-03-26', endDate: '2027-03-29' };
    const { id } = await readBody(admin.post('/holidays', holiday));
    expect(await feed.findEvent(id)).toMatchObject({
      summary: 'Easter · Centro',
      start: '2027-03-26',
      end: '2027-03-30',
    });
  });

  test("iCalendar syntax in a class's name and room stays text", async () => {
    const name = 'A, B; C\\D\nEND:VEVENT';
    const { lessonId, feed } = await createSubscribedFamily({ name, room: 'Sala; Três' });
    expect(await feed.findEvent(lessonId)).toMatchObject({
      summary: `Bruno · ${name}`,
      location: 'Centro, Sala; Três',
    });
  });

  test('a carriage return in a name starts no property', async () => {
    const { guardian } = await createSubscribedFamily({ name: 'A\rSTATUS:CANCELLED' });
    const { pathname, search } = new URL((await readBody(guardian.post('/calendar-feeds'))).url);
    expect((await calendarClient.get(pathname + search)).text).not.toMatch(/\r(?!\n)/);
  });

  test.each([
    ['student', 'Private lesson'],
    ['teacher', 'Caio Reis'],
  ])("a private lesson in the %s's feed is called %s", async (role, summary) => {
    const fixture = await createPackageFixture(server);
    await fixture.bookLesson();
    expect(await (await subscribeToFeed(fixture[role])).listEvents()).toMatchObject([{ summary }]);
  });

  test("omits another family's class", async () => {
    const { admin, feed } = await createSubscribedFamily();
    await createTestEnrolment(admin);
    expect(await feed.listEvents()).toHaveLength(2);
  });

  test("a teacher's feed omits a lesson that a substitute gives", async () => {
    const { admin, unit, teacherId, lessonId } = await createSubscribedFamily();
    const feed = await subscribeToFeed(
      await loginAsRole(server, unit.id, 'teacher', { personId: teacherId }),
    );
    await readBody(admin.patch(`/lessons/${lessonId}`, { teacherId: (await createTestTeacher(admin)).id }));
    expect(await feed.listEvents()).toMatchObject([{ summary: 'English B1', start: '2027-03-29T16:00:00Z' }]);
  });
});

describe('access', () => {
  test('a second feed leaves the first one working', async () => {
    const { guardian, feed } = await createSubscribedFamily();
    await subscribeToFeed(guardian);
    expect(await feed.getStatus()).toBe(200);
  });

  test('revoking ends every feed of the user', async () => {
    const { guardian, feed } = await createSubscribedFamily();
    const secondFeed = await subscribeToFeed(guardian);
    await guardian.delete('/calendar-feeds');
    expect([await feed.getStatus(), await secondFeed.getStatus()]).toEqual([404, 404]);
  });

  test("revoking keeps another user's feed", async () => {
    const { unit, studentId, feed } = await createSubscribedFamily();
    const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
    expect((await student.delete('/calendar-feeds')).status).toBe(204);
    expect(await feed.getStatus()).toBe(200);
  });

  test("a disabled account's feed stays revoked when the account is enabled again", async () => {
    const { admin, guardian, feed } = await createSubscribedFamily();
    await readBody(admin.patch(`/users/${guardian.user.id}`, { active: false }));
    await readBody(admin.patch(`/users/${guardian.user.id}`, { active: true }));
    expect(await feed.getStatus()).toBe(404);
  });

  test('a new password ends the feed', async () => {
    const { guardian, feed } = await createSubscribedFamily();
    await readBody(
      guardian.put('/auth/me/password', {
        currentPassword: TEST_PASSWORD,
        password: 'another long password',
      }),
    );
    expect(await feed.getStatus()).toBe(404);
  });

  test("an unlinked guardian's feed loses the child's lessons", async () => {
    const { admin, studentId, guardianId, feed } = await createSubscribedFamily();
    await readBody(admin.delete(`/people/${studentId}/guardians/${guardianId}`));
    expect(await feed.listEvents()).toEqual([]);
  });
});

test("a family's feed labels a make-up", async () => {
  const { guardian, hostLessonId, bookMakeUp } = await createMakeUpSchool(server);
  await readBody(bookMakeUp(guardian));
  const { findEvent } = await subscribeToFeed(guardian);
  expect((await findEvent(hostLessonId)).summary).toBe('Bruno · English B1 (make-up)');
});
