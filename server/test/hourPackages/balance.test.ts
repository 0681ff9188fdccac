import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addCalendarDays } from '../../src/values/dates.js';
import { createPackageFixture, postTestBooking, sellTestPackage } from '../factories/hourPackages.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const RENEWAL_TITLE = 'Renew Caio Reis’s private hours';

describe('the balance', () => {
  test('leaves 450 of 600 minutes after 90 held, 60 missed and 60 cancelled by the school', async () => {
    const { admin, bookLesson, holdLesson, getPackage } = await createPackageFixture(server);
    await holdLesson('2027-03-01', 90);
    await holdLesson('2027-03-03', 60, 'absent');
    const { id } = await bookLesson({ date: '2027-03-05' });
    await readBody(admin.post(`/lessons/${id}/cancel`, {}));
    expect(await getPackage()).toMatchObject({ remainingMinutes: 450, usedMinutes: 150, freeMinutes: 450 });
  });

  test('counts a booked lesson as remaining but not free', async () => {
    const { bookLesson, getPackage } = await createPackageFixture(server);
    await bookLesson();
    expect(await getPackage()).toMatchObject({ remainingMinutes: 600, bookedMinutes: 60, freeMinutes: 540 });
  });

  test.each([
    ['11:59', 'cancelled_late', 60],
    ['12:00', 'cancelled_in_time', 0],
  ])('makes a cancellation at noon of tomorrow %s %s', async (start, outcome, usedMinutes) => {
    const { bookLesson, cancelAsStudent, getPackage } = await createPackageFixture(server);
    const { id } = await bookLesson({ date: '2027-03-11', start });
    expect(await cancelAsStudent(id)).toMatchObject({ outcome });
    expect(await getPackage()).toMatchObject({ usedMinutes });
  });

  test("applies the unit's cancellationNoticeHours", async () => {
    const { admin, bookLesson, cancelAsStudent } = await createPackageFixture(server);
    await readBody(admin.patch('/settings', { cancellationNoticeHours: 72 }));
    const { id } = await bookLesson({ date: '2027-03-12' });
    expect(await cancelAsStudent(id)).toMatchObject({ outcome: 'cancelled_late' });
  });

  test('keeps an earlier cancellation timely after the notice period grows', async () => {
    const { admin, bookLesson, cancelAsStudent, getPackage } = await createPackageFixture(server);
    await cancelAsStudent((await bookLesson({ date: '2027-03-12' })).id);
    await readBody(admin.patch('/settings', { cancellationNoticeHours: 72 }));
    expect(await getPackage()).toMatchObject({ usedMinutes: 0 });
  });

  test('returns the minutes when attendance is undone', async () => {
    const { admin, holdLesson, getPackage } = await createPackageFixture(server);
    const { id } = await holdLesson('2027-03-01', 90);
    await readBody(admin.delete(`/lessons/${id}/attendance`));
    expect(await getPackage()).toMatchObject({ remainingMinutes: 600, bookedMinutes: 90 });
  });

  test('books a late cancellation again when it is restored', async () => {
    const { admin, bookLesson, cancelAsStudent, getPackage } = await createPackageFixture(server);
    const { id } = await bookLesson({ date: '2027-03-10' });
    await cancelAsStudent(id);
    await readBody(admin.post(`/lessons/${id}/restore`));
    expect(await getPackage()).toMatchObject({ usedMinutes: 0, bookedMinutes: 60 });
  });

  test('returns the minutes of a waived no-show', async () => {
    const { admin, holdLesson, getPackage } = await createPackageFixture(server);
    const { id } = await holdLesson('2027-03-01', 90, 'absent');
    await readBody(admin.post(`/private-lessons/${id}/waive`));
    expect(await getPackage()).toMatchObject({ freeMinutes: 600 });
  });

  test('refuses to waive an attended lesson', async () => {
    const { admin, holdLesson } = await createPackageFixture(server);
    const { id } = await holdLesson('2027-03-01', 90);
    expect((await admin.post(`/private-lessons/${id}/waive`)).body.code).toBe('lesson_not_charged');
  });

  test('equals the minutes bought in used, booked, free and settled minutes after any operations', async () => {
    const operationSchema = fc.record({
      kind: fc.constantFrom(
        ...['book', 'book', 'book', 'bookWeekly', 'attend', 'miss', 'unmark', 'cancel', 'cancelAsStudent'],
        ...['restore', 'resize', 'addHoliday', 'deleteHoliday', 'settle', 'undoSettlement'],
      ),
      index: fc.nat(),
      dayOffset: fc.integer({ min: -4, max: 4 }),
      minutes: fc.constantFrom(45, 90, 150),
    });
    const property = fc.asyncProperty(
      fc.array(operationSchema, { minLength: 20, maxLength: 25 }),
      async (operations) => {
        const { admin, id, path, studentId, getPackage, listLessons } = await createPackageFixture(server, {
          minutes: 400,
        });
        let lessons = [];
        let holidayId = id;
        for (const { kind, index, dayOffset, minutes } of operations) {
          const date = addCalendarDays('2027-03-10', dayOffset);
          const lessonId = lessons[index % lessons.length]?.id ?? id;
          const putMark = (mark) =>
            admin.put(`/lessons/${lessonId}/attendance`, {
              marks: [{ studentId, mark, updatedAt: '2027-03-10T15:00:00Z' }],
            });
          const response = await {
            book: () => postTestBooking(admin, id, { date, minutes }),
            bookWeekly: () => postTestBooking(admin, id, { date, minutes, repeatsWeekly: true }),
            attend: () => putMark('present'),
            miss: () => putMark('absent'),
            unmark: () => admin.delete(`/lessons/${lessonId}/attendance`),
            cancel: () => admin.post(`/lessons/${lessonId}/cancel`, {}),
            cancelAsStudent: () =>
              admin.post(`/private-lessons/${lessonId}/cancel`, { cancelledBy: 'student' }),
            restore: () => admin.post(`/lessons/${lessonId}/restore`),
            resize: () => admin.patch(`/lessons/${lessonId}`, { minutes }),
            addHoliday: () =>
              admin.post('/holidays', { name: 'Break', startDate: date, endDate: '2027-03-20' }),
            deleteHoliday: () => admin.delete(`/holidays/${holidayId}`),
            settle: () => admin.post(`${path}/settlement`, {}),
            undoSettlement: () => admin.post(`${path}/undo-settlement`),
          }[kind]();
          expect(response.status).toBeLessThan(500);
          if (kind === 'addHoliday') holidayId = response.body.id;

          lessons = [...(await listLessons('booked')), ...(await listLessons('history'))];
          const sumMinutes = (outcomes) =>
            lessons
              .filter(({ outcome }) => outcomes.includes(outcome))
              .reduce((total, lesson) => total + lesson.minutes, 0);
          const { usedMinutes, bookedMinutes, freeMinutes, settledMinutes } = await getPackage();
          expect(usedMinutes).toBe(sumMinutes(['attended', 'missed', 'cancelled_late']));
          expect(bookedMinutes).toBe(sumMinutes(['booked', 'unmarked']));
          expect(freeMinutes).toBeGreaterThanOrEqual(0);
          expect(usedMinutes + bookedMinutes + freeMinutes + settledMinutes).toBe(400);
        }
      },
    );
    await fc.assert(property, { seed: 26, numRuns: 5, endOnFailure: true });
  }, 60_000);
});

describe('the renewal task', () => {
  test.each([
    [480, [RENEWAL_TITLE]],
    [475, []],
  ])('after %i of 600 minutes is %j', async (minutes, expectedTitles) => {
    const { holdLesson, listTaskTitles } = await createPackageFixture(server);
    await holdLesson('2027-03-01', minutes);
    await server.runJobs();
    expect(await listTaskTitles()).toEqual(expectedTitles);
  });

  test.each([
    ['2027-03-24', [RENEWAL_TITLE]],
    ['2027-03-25', []],
  ])('for an expiry on %s is %j', async (expiresOn, expectedTitles) => {
    const { listTaskTitles } = await createPackageFixture(server, { expiresOn });
    await server.runJobs();
    expect(await listTaskTitles()).toEqual(expectedTitles);
  });

  test('is not raised again after it is completed', async () => {
    const { admin, holdLesson, listTaskTitles } = await createPackageFixture(server);
    await holdLesson('2027-03-01', 480);
    await server.runJobs();
    const [task] = (await readBody(admin.get('/tasks'))).items;
    await readBody(admin.patch(`/tasks/${task.id}`, { done: true }));
    await holdLesson('2027-03-02', 60);
    await server.runJobs();
    expect(await listTaskTitles()).toEqual([]);
  });

  test('is completed by the next sale', async () => {
    const { admin, studentId, holdLesson, listTaskTitles } = await createPackageFixture(server);
    await holdLesson('2027-03-01', 480);
    await server.runJobs();
    await sellTestPackage(admin, { studentId });
    expect(await listTaskTitles()).toEqual([]);
  });

  test('is completed by an extension', async () => {
    const { admin, path, listTaskTitles } = await createPackageFixture(server, { expiresOn: '2027-03-20' });
    await server.runJobs();
    await readBody(admin.patch(path, { expiresOn: '2027-06-30' }));
    await server.runJobs();
    expect(await listTaskTitles()).toEqual([]);
  });
});
