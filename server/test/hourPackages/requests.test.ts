import { describe, expect, test } from 'vitest';
import {
  createPackageFixture,
  saveTestAvailability,
  sellTestPackage,
  postTestBooking,
} from '../factories/hourPackages.js';
import { listNotificationKinds } from '../factories/notifications.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const BOOKING = { kind: 'book', date: '2027-03-18', start: '14:00', minutes: 60 };

async function createRequestFixture(overrides = {}) {
  const fixture = await createPackageFixture(server, overrides);
  const { student, teacher, teacherId, path } = fixture;
  await saveTestAvailability(teacher, teacherId);
  const postRequest = (body: object = BOOKING) => student.post(`${path}/requests`, body);
  return {
    ...fixture,
    postRequest,
    createRequest: (body?: object) => readBody(postRequest(body)),
    confirmRequest: (id: string) => teacher.post(`/lesson-requests/${id}/confirm`),
    listRequests: async () => (await readBody(teacher.get('/lesson-requests'))).items,
    async listStarts(date = '2027-03-18') {
      const { days } = await readBody(student.get(`${path}/open-times?minutes=60`));
      return days.find((day) => day.date === date)?.starts ?? [];
    },
  };
}

describe('availability', () => {
  test('joins overlapping windows', async () => {
    const { teacher, teacherId } = await createRequestFixture();
    const saved = await saveTestAvailability(teacher, teacherId, [
      { weekday: 1, start: '10:00', end: '12:00' },
      { weekday: 1, start: '09:00', end: '11:00' },
    ]);
    expect(saved.windows).toEqual([{ weekday: 1, start: '09:00', end: '12:00' }]);
  });

  test('offers each half hour at which the lesson fits', async () => {
    const { listStarts } = await createRequestFixture();
    expect(await listStarts()).toEqual(['14:00', '14:30', '15:00', '15:30', '16:00']);
  });

  test("omits the times of the teacher's other lessons", async () => {
    const { admin, teacherId, listStarts } = await createRequestFixture();
    await readBody(
      postTestBooking(admin, (await sellTestPackage(admin, { teacherId })).id, { start: '15:00' }),
    );
    expect(await listStarts()).toEqual(['14:00', '16:00']);
  });

  test('omits a requested time', async () => {
    const { createRequest, listStarts } = await createRequestFixture();
    await createRequest();
    expect(await listStarts()).toEqual(['15:00', '15:30', '16:00']);
  });

  test('omits a holiday', async () => {
    const { admin, listStarts } = await createRequestFixture();
    await readBody(admin.post('/holidays', { name: 'Easter', startDate: '2027-03-18' }));
    expect(await listStarts()).toEqual([]);
  });
});

describe('a request to book', () => {
  test('notifies the teacher and books nothing', async () => {
    const { teacher, createRequest, listLessons } = await createRequestFixture();
    await createRequest();
    expect(await listNotificationKinds(teacher)).toEqual(['book_requested']);
    expect(await listLessons()).toEqual([]);
  });

  test('becomes a lesson when confirmed, and the student is told', async () => {
    const { student, createRequest, confirmRequest, listLessons } = await createRequestFixture();
    await readBody(confirmRequest((await createRequest()).id));
    expect(await listLessons()).toMatchObject([{ date: '2027-03-18', start: '14:00' }]);
    expect(await listNotificationKinds(student)).toEqual(['private_lesson_booked']);
  });

  test('cannot be confirmed twice', async () => {
    const { createRequest, confirmRequest } = await createRequestFixture();
    const { id } = await createRequest();
    await confirmRequest(id);
    expect((await confirmRequest(id)).body.code).toBe('request_closed');
  });

  test('cannot be confirmed after its time was taken', async () => {
    const { admin, teacherId, createRequest, confirmRequest } = await createRequestFixture();
    const { id } = await createRequest();
    await readBody(postTestBooking(admin, (await sellTestPackage(admin, { teacherId })).id));
    expect((await confirmRequest(id)).body.code).toBe('time_unavailable');
  });

  test('tells the student when it is declined', async () => {
    const { teacher, student, createRequest } = await createRequestFixture();
    await readBody(teacher.post(`/lesson-requests/${(await createRequest()).id}/decline`));
    expect(await listNotificationKinds(student)).toEqual(['request_declined']);
  });

  test("withdraws the teacher's notification when it is withdrawn", async () => {
    const { teacher, student, createRequest } = await createRequestFixture();
    await readBody(student.post(`/lesson-requests/${(await createRequest()).id}/withdraw`));
    expect(await listNotificationKinds(teacher)).toEqual([]);
  });

  test('is refused outside the availability', async () => {
    const { postRequest } = await createRequestFixture();
    expect((await postRequest({ ...BOOKING, start: '16:30' })).body.code).toBe('time_unavailable');
  });

  test('is refused when pending requests take the free hours', async () => {
    const { createRequest, postRequest } = await createRequestFixture({ minutes: 90 });
    await createRequest();
    expect((await postRequest({ ...BOOKING, start: '16:00' })).body.code).toBe('hours_exceeded');
  });

  test('lapses when its time has passed', async () => {
    const { createRequest, listRequests } = await createRequestFixture();
    await createRequest();
    server.adapters.clock.setTime('2027-03-18T17:00:00Z');
    expect(await listRequests()).toEqual([]);
  });
});

describe('a request to move', () => {
  test('moves the lesson when confirmed', async () => {
    const { bookLesson, createRequest, confirmRequest, listLessons } = await createRequestFixture();
    const { id: lessonId } = await bookLesson();
    const { id } = await createRequest({ kind: 'move', lessonId, date: '2027-03-18', start: '14:30' });
    await readBody(confirmRequest(id));
    expect(await listLessons()).toMatchObject([{ id: lessonId, start: '14:30' }]);
  });

  test('is refused inside the notice period', async () => {
    const { bookLesson, postRequest } = await createRequestFixture();
    const { id: lessonId } = await bookLesson({ date: '2027-03-10' });
    const response = await postRequest({ kind: 'move', lessonId, date: '2027-03-18', start: '14:00' });
    expect(response.body.code).toBe('too_late_to_move');
  });
});

describe('a request to cancel', () => {
  test('uses the hours when made inside the notice period', async () => {
    const { bookLesson, createRequest, confirmRequest, getPackage } = await createRequestFixture();
    const { id } = await createRequest({
      kind: 'cancel',
      lessonId: (await bookLesson({ date: '2027-03-10' })).id,
    });
    await readBody(confirmRequest(id));
    expect(await getPackage()).toMatchObject({ usedMinutes: 60 });
  });

  test('stays timely when it is confirmed after the student was marked absent', async () => {
    const { bookLesson, markLesson, createRequest, confirmRequest, getPackage } =
      await createRequestFixture();
    const { id: lessonId } = await bookLesson();
    const { id } = await createRequest({ kind: 'cancel', lessonId });
    server.adapters.clock.setTime('2027-03-18T20:00:00Z');
    await markLesson(lessonId, 'absent');
    await readBody(confirmRequest(id));
    expect(await getPackage()).toMatchObject({ freeMinutes: 600 });
  });

  test('lapses when the student attends', async () => {
    const { bookLesson, markLesson, createRequest, listRequests } = await createRequestFixture();
    const { id: lessonId } = await bookLesson({ date: '2027-03-10' });
    await createRequest({ kind: 'cancel', lessonId });
    await markLesson(lessonId, 'present');
    expect(await listRequests()).toEqual([]);
  });

  test('is refused while another request about the lesson is pending', async () => {
    const { bookLesson, createRequest, postRequest } = await createRequestFixture();
    const body = { kind: 'cancel', lessonId: (await bookLesson()).id };
    await createRequest(body);
    expect((await postRequest(body)).body.code).toBe('request_pending');
  });
});

describe('an absence report on a private lesson', () => {
  async function createReportFixture() {
    const fixture = await createRequestFixture();
    const { id: lessonId } = await fixture.bookLesson();
    const reportPath = `/students/${fixture.studentId}/absences/${lessonId}`;
    const submitReport = (user = fixture.student) => readBody(user.put(reportPath, { reason: 'sick' }));
    return { ...fixture, lessonId, reportPath, submitReport };
  }

  test.each(['student', 'admin'])('by the %s asks to cancel the lesson', async (role) => {
    const fixture = await createReportFixture();
    await fixture.submitReport(fixture[role]);
    expect(await fixture.listRequests()).toMatchObject([{ kind: 'cancel', isLate: false }]);
  });

  test('keeps its notice when it is repeated inside the notice period', async () => {
    const { submitReport, listRequests } = await createReportFixture();
    await submitReport();
    server.adapters.clock.setTime('2027-03-18T12:00:00Z');
    await submitReport();
    expect(await listRequests()).toMatchObject([{ isLate: false }]);
  });

  test('replaces a pending request to move the lesson', async () => {
    const { lessonId, createRequest, submitReport, listRequests } = await createReportFixture();
    await createRequest({ kind: 'move', lessonId, date: '2027-03-25', start: '14:00' });
    await submitReport();
    expect(await listRequests()).toMatchObject([{ kind: 'cancel' }]);
  });

  test('withdraws its request when it is withdrawn', async () => {
    const { student, reportPath, submitReport, listRequests } = await createReportFixture();
    await submitReport();
    await readBody(student.delete(reportPath));
    expect(await listRequests()).toEqual([]);
  });

  test('is withdrawn with its request', async () => {
    const { student, teacher, lessonId, submitReport, listRequests } = await createReportFixture();
    await submitReport();
    const [{ id }] = await listRequests();
    await readBody(student.post(`/lesson-requests/${id}/withdraw`));
    const { students } = await readBody(teacher.get(`/lessons/${lessonId}/attendance`));
    expect(students).toMatchObject([{ reportedAbsence: null }]);
  });
});
