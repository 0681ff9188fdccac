import { describe, expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { createPackageFixture, postTestBooking } from '../factories/hourPackages.js';
import { listNotificationKinds } from '../factories/notifications.js';
import { createTestTeacher } from '../factories/people.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function createHoliday(admin, startDate: string) {
  return readBody(admin.post('/holidays', { name: 'Easter', startDate }));
}

describe('bookPrivateLessons', () => {
  test('books ten Thursdays for ten hours, skipping a holiday', async () => {
    const { admin, bookLesson, listLessons } = await createPackageFixture(server);
    await createHoliday(admin, '2027-03-25');
    await bookLesson({ repeatsWeekly: true });
    const dates = (await listLessons()).map(({ date }) => date);
    expect([dates.length, dates[1], dates[9]]).toEqual([10, '2027-04-01', '2027-05-27']);
  });

  test('leaves free the minutes that are too few for another week', async () => {
    const { bookLesson, getPackage } = await createPackageFixture(server);
    await bookLesson({ minutes: 90, repeatsWeekly: true });
    expect(await getPackage()).toMatchObject({ bookedMinutes: 540, freeMinutes: 60 });
  });

  test('ends a weekly series at the expiry', async () => {
    const { bookLesson, listLessons } = await createPackageFixture(server, { expiresOn: '2027-04-01' });
    await bookLesson({ repeatsWeekly: true });
    expect(await listLessons()).toHaveLength(3);
  });

  test.each([
    ['hours_exceeded', { minutes: 605 }],
    ['hours_exceeded', { minutes: 605, repeatsWeekly: true }],
    ['package_expired', { date: '2027-04-02' }],
  ])('returns %s for %j', async (code, booking) => {
    const { admin, id } = await createPackageFixture(server, { expiresOn: '2027-04-01' });
    expect((await postTestBooking(admin, id, booking)).body.code).toBe(code);
  });

  test('accepts only as many concurrent bookings as the free hours cover', async () => {
    const { admin, id, getPackage } = await createPackageFixture(server, { minutes: 120 });
    const dates = ['2027-03-15', '2027-03-16', '2027-03-17', '2027-03-18', '2027-03-19'];
    const responses = await Promise.all(dates.map((date) => postTestBooking(admin, id, { date })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409, 409]);
    expect(await getPackage()).toMatchObject({ freeMinutes: 0 });
  });

  test('refuses a past date from the teacher', async () => {
    const { teacher, id } = await createPackageFixture(server);
    expect((await postTestBooking(teacher, id, { date: '2027-03-09' })).status).toBe(403);
  });

  test("puts the student on the teacher's roster", async () => {
    const { teacher, id } = await createPackageFixture(server);
    await readBody(postTestBooking(teacher, id));
    const { rosters } = await readBody(teacher.get('/teacher-schedule'));
    expect(rosters).toMatchObject([{ isPrivate: true, students: [{ fullName: 'Caio Reis' }] }]);
  });

  test('notifies the student once of a weekly series', async () => {
    const { student, bookLesson } = await createPackageFixture(server);
    await bookLesson({ repeatsWeekly: true });
    expect(await listNotificationKinds(student)).toEqual(['private_lessons_booked']);
  });

  test("previews a clash with the teacher's class", async () => {
    const { admin, path, teacherId } = await createPackageFixture(server);
    await createTestClass(admin, { teacherId });
    const booking = { date: '2027-03-15', start: '18:30', minutes: 60 };
    expect(await readBody(admin.post(`${path}/lesson-preview`, booking))).toMatchObject({
      freeMinutes: 540,
      clashes: [{ className: 'English B1' }],
    });
  });
});

describe('the lesson routes', () => {
  async function createFullPackage() {
    const fixture = await createPackageFixture(server, { minutes: 60, expiresOn: '2027-04-01' });
    return { ...fixture, lessonId: (await fixture.bookLesson()).id };
  }

  test('refuse a longer lesson than the hours cover', async () => {
    const { admin, lessonId } = await createFullPackage();
    expect((await admin.patch(`/lessons/${lessonId}`, { minutes: 90 })).body.code).toBe('hours_exceeded');
  });

  test('refuse a move past the expiry', async () => {
    const { admin, lessonId } = await createFullPackage();
    expect((await admin.patch(`/lessons/${lessonId}`, { date: '2027-04-02' })).body.code).toBe(
      'package_expired',
    );
  });

  test('refuse an added lesson beyond the hours', async () => {
    const { admin, id } = await createFullPackage();
    const lesson = { date: '2027-03-19', start: '10:00', minutes: 60 };
    expect((await admin.post(`/classes/${id}/lessons`, lesson)).body.code).toBe('hours_exceeded');
  });

  test('refuse a replacement', async () => {
    const { admin, lessonId } = await createFullPackage();
    const response = await admin.post(`/lessons/${lessonId}/cancel`, { addReplacement: true });
    expect(response.body.code).toBe('private_class');
  });

  test('refuse to restore a lesson whose hours were booked again', async () => {
    const { admin, lessonId, bookLesson } = await createFullPackage();
    await readBody(admin.post(`/lessons/${lessonId}/cancel`, {}));
    await bookLesson({ date: '2027-03-19' });
    expect((await admin.post(`/lessons/${lessonId}/restore`)).body.code).toBe('hours_exceeded');
  });

  test('free the hours of a lesson on a new holiday', async () => {
    const { admin, getPackage } = await createFullPackage();
    await createHoliday(admin, '2027-03-18');
    expect(await getPackage()).toMatchObject({ freeMinutes: 60 });
  });

  test('restore the lesson of a deleted holiday', async () => {
    const { admin, getPackage } = await createFullPackage();
    await admin.delete(`/holidays/${(await createHoliday(admin, '2027-03-18')).id}`);
    expect(await getPackage()).toMatchObject({ bookedMinutes: 60 });
  });

  test('keep the lesson of a deleted holiday cancelled when its hours were booked again', async () => {
    const { admin, bookLesson, listLessons } = await createFullPackage();
    const holiday = await createHoliday(admin, '2027-03-18');
    await bookLesson({ date: '2027-03-19' });
    await readBody(admin.delete(`/holidays/${holiday.id}`));
    expect(await listLessons()).toMatchObject([{ date: '2027-03-19' }]);
  });
});

describe('updateHourPackage', () => {
  test('gives the booked lessons to the new teacher', async () => {
    const { admin, path, bookLesson, listLessons } = await createPackageFixture(server);
    await bookLesson();
    const { id: teacherId } = await createTestTeacher(admin);
    await readBody(admin.patch(path, { teacherId }));
    expect(await listLessons()).toMatchObject([{ teacherId }]);
  });

  test('refuses an expiry before a booked lesson', async () => {
    const { admin, path, bookLesson } = await createPackageFixture(server);
    await bookLesson();
    const { details } = (await admin.patch(path, { expiresOn: '2027-03-17' })).body;
    expect(details.fields).toEqual([{ field: 'expiresOn', reason: 'expiry_before_lesson' }]);
  });

  test('makes an expired package active again', async () => {
    const { admin, path, getPackage } = await createPackageFixture(server, { expiresOn: '2027-03-10' });
    server.adapters.clock.setTime('2027-03-12T15:00:00Z');
    expect(await getPackage()).toMatchObject({ status: 'expired' });
    expect(await readBody(admin.patch(path, { expiresOn: '2027-04-30' }))).toMatchObject({
      status: 'active',
    });
  });
});

describe('listHourPackages with isBookable', () => {
  const listBookable = async (admin) =>
    (await readBody(admin.get('/hour-packages').query({ isBookable: 'true' }))).items;

  test.each([
    [30, 1],
    [60, 0],
  ])('with %i of 60 minutes booked lists %i', async (minutes, packageCount) => {
    const { admin, bookLesson } = await createPackageFixture(server, { minutes: 60 });
    await bookLesson({ minutes });
    expect(await listBookable(admin)).toHaveLength(packageCount);
  });

  test('omits an expired package', async () => {
    const { admin } = await createPackageFixture(server, { expiresOn: '2027-03-10' });
    server.adapters.clock.setTime('2027-03-11T12:00:00Z');
    expect(await listBookable(admin)).toEqual([]);
  });

  test("omits an archived student's package", async () => {
    const { admin, studentId } = await createPackageFixture(server);
    await readBody(admin.post(`/people/${studentId}/archive`));
    expect(await listBookable(admin)).toEqual([]);
  });
});
