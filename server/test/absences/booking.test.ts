import { describe, expect, test } from 'vitest';
import { processUnitMakeUps } from '../../src/modules/absences/index.js';
import { saveTestMarks } from '../factories/attendance.js';
import { createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createTestLead } from '../factories/leads.js';
import {
  createHostClass,
  createMakeUpSchool,
  createReportedAbsence,
  reportTestAbsence,
} from '../factories/makeUps.js';
import { cancelTestLesson, listNotificationKinds } from '../factories/notifications.js';
import { createTestStudent, mergeTestPeople } from '../factories/people.js';
import { saveTestGuestMark } from '../factories/trials.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const otherCourse = { name: 'Conversation B2', level: 'B2' };

async function createBookedMakeUp() {
  const school = await createMakeUpSchool(server);
  return { ...school, makeUp: await readBody(school.bookMakeUp(school.guardian)) };
}

describe('a family', () => {
  test("is offered the same course's lessons until the make-up expires", async () => {
    const { guardian, studentId, missedLessonId } = await createMakeUpSchool(server);
    const { items } = await readBody(
      guardian.get(`/students/${studentId}/make-up-lessons`).query({ missedLessonId }),
    );
    const expectedDates = ['2027-03-11', '2027-03-16', '2027-03-18', '2027-03-23', '2027-03-25'];
    expect(items.map(({ date }) => date)).toEqual(expectedDates);
  });

  test('books its student as a guest of the host lesson', async () => {
    const { listHostGuests } = await createBookedMakeUp();
    expect(await listHostGuests()).toMatchObject([{ kind: 'make_up', fullName: 'Bruno Carvalho' }]);
  });

  test('cannot book a class of another course', async () => {
    const { guardian, bookMakeUp } = await createMakeUpSchool(server, otherCourse);
    expect((await bookMakeUp(guardian)).body.code).toBe('make_up_not_offered');
  });

  test('books a class that staff marked as equivalent from its side', async () => {
    const { admin, guardian, classId, hostClassId, bookMakeUp } = await createMakeUpSchool(
      server,
      otherCourse,
    );
    await readBody(admin.put(`/classes/${hostClassId}/equivalents/${classId}`));
    expect((await bookMakeUp(guardian)).status).toBe(201);
  });

  test('cannot book a class whose equivalence was removed', async () => {
    const { admin, guardian, classId, hostClassId, bookMakeUp } = await createMakeUpSchool(
      server,
      otherCourse,
    );
    await readBody(admin.put(`/classes/${classId}/equivalents/${hostClassId}`));
    await readBody(admin.delete(`/classes/${hostClassId}/equivalents/${classId}`));
    expect((await bookMakeUp(guardian)).body.code).toBe('make_up_not_offered');
  });

  test('cannot book a lesson after the expiry', async () => {
    const { admin, guardian, hostClassId, bookMakeUp } = await createMakeUpSchool(server);
    const lesson = await getTestLesson(admin, hostClassId, '2027-03-30');
    expect((await bookMakeUp(guardian, lesson.id)).body.code).toBe('make_up_not_offered');
  });

  test("cannot book a lesson at the time of one of the student's own", async () => {
    const { admin, guardian, studentId, bookMakeUp } = await createMakeUpSchool(server);
    const { id: classId } = await createHostClass(admin, otherCourse);
    await createTestEnrolment(admin, { classId, studentId });
    expect((await bookMakeUp(guardian)).body.code).toBe('make_up_not_offered');
  });

  test("cannot book a lesson at the time of the student's other make-up", async () => {
    const { admin, guardian, studentId, classId } = await createBookedMakeUp();
    const { id: missedLessonId } = await getTestLesson(admin, classId, '2027-03-17');
    await readBody(reportTestAbsence(guardian, studentId, missedLessonId));
    const { id: parallelClassId } = await createHostClass(admin);
    const { id: lessonId } = await getTestLesson(admin, parallelClassId, '2027-03-16');
    const response = await guardian.post(`/lessons/${lessonId}/guests`, { studentId, missedLessonId });
    expect(response.body.code).toBe('make_up_not_offered');
  });

  test('cannot book a full lesson', async () => {
    const { admin, guardian, hostClassId, bookMakeUp } = await createMakeUpSchool(server, { capacity: 1 });
    await createTestEnrolment(admin, { classId: hostClassId });
    expect((await bookMakeUp(guardian)).body.code).toBe('class_full');
  });

  test('cannot book an absence that it did not report', async () => {
    const { admin, guardian, studentId, classId, hostLessonId } = await createMakeUpSchool(server);
    const { id: missedLessonId } = await getTestLesson(admin, classId, '2027-03-08');
    await saveTestMarks(admin, missedLessonId, { [studentId]: 'absent' });
    const response = await guardian.post(`/lessons/${hostLessonId}/guests`, { studentId, missedLessonId });
    expect(response.body.code).toBe('make_up_not_available');
  });

  test('cannot book again after missing the make-up', async () => {
    const { admin, guardian, hostClassId, makeUp, bookMakeUp } = await createBookedMakeUp();
    await saveTestGuestMark(admin, makeUp, 'absent');
    const lesson = await getTestLesson(admin, hostClassId, '2027-03-18');
    expect((await bookMakeUp(guardian, lesson.id)).body.code).toBe('make_up_not_available');
  });

  test('gets the make-up back by cancelling', async () => {
    const { guardian, makeUp, getAbsence } = await createBookedMakeUp();
    await readBody(guardian.delete(`/make-ups/${makeUp.id}`));
    expect((await getAbsence()).makeUpStatus).toBe('available');
  });

  test('cannot cancel once the lesson has started', async () => {
    const { admin, guardian, hostClassId, studentId, missedLessonId } = await createMakeUpSchool(server);
    const lesson = await getTestLesson(admin, hostClassId, '2027-03-09');
    const { id } = await readBody(admin.post(`/lessons/${lesson.id}/guests`, { studentId, missedLessonId }));
    expect((await guardian.delete(`/make-ups/${id}`)).body.code).toBe('make_up_started');
  });

  test('cannot book a trial', async () => {
    const { admin, guardian, hostLessonId } = await createMakeUpSchool(server);
    const { id: leadId } = await createTestLead(admin);
    expect((await guardian.post(`/lessons/${hostLessonId}/guests`, { leadId })).status).toBe(403);
  });
});

describe('staff', () => {
  test('book a class of another course', async () => {
    const { admin, bookMakeUp } = await createMakeUpSchool(server, otherCourse);
    expect((await bookMakeUp(admin)).status).toBe(201);
  });

  test('grant a make-up for a coming lesson that nobody reported', async () => {
    const { admin, studentId, classId, hostLessonId, listHostGuests } = await createMakeUpSchool(server);
    const { id: missedLessonId } = await getTestLesson(admin, classId, '2027-03-22');
    await readBody(admin.post(`/lessons/${hostLessonId}/guests`, { studentId, missedLessonId }));
    expect(await listHostGuests()).toMatchObject([{ missedLesson: { date: '2027-03-22' } }]);
  });

  test('cannot book a second make-up for one lesson', async () => {
    const { admin, hostClassId, bookMakeUp } = await createBookedMakeUp();
    const lesson = await getTestLesson(admin, hostClassId, '2027-03-18');
    expect((await bookMakeUp(admin, lesson.id)).body.code).toBe('make_up_already_booked');
  });

  test('cannot make up two lessons in one', async () => {
    const { admin, studentId, classId, hostLessonId } = await createBookedMakeUp();
    const { id: missedLessonId } = await getTestLesson(admin, classId, '2027-03-22');
    const response = await admin.post(`/lessons/${hostLessonId}/guests`, { studentId, missedLessonId });
    expect(response.body.code).toBe('guest_already_booked');
  });

  test('cannot grant a make-up for a lesson that the student attended', async () => {
    const { admin, studentId, missedLessonId, bookMakeUp } = await createMakeUpSchool(server);
    await saveTestMarks(admin, missedLessonId, { [studentId]: 'present' });
    expect((await bookMakeUp(admin)).body.code).toBe('make_up_not_applicable');
  });
});

describe('a booked make-up', () => {
  test('takes a seat', async () => {
    const { admin, guardian, hostLessonId, bookMakeUp } = await createMakeUpSchool(server, { capacity: 1 });
    await readBody(bookMakeUp(guardian));
    const { id: leadId } = await createTestLead(admin);
    expect((await admin.post(`/lessons/${hostLessonId}/guests`, { leadId })).body.code).toBe('class_full');
  });

  test("is on the family's agenda", async () => {
    const { guardian, studentId, hostLessonId } = await createBookedMakeUp();
    const { items } = await readBody(guardian.get('/portal/lessons').query({ lessonId: hostLessonId }));
    expect(items).toMatchObject([{ studentIds: [studentId] }]);
  });

  test('returns with a new expiry when its host lesson is cancelled', async () => {
    const { admin, hostLessonId, getAbsence } = await createBookedMakeUp();
    await cancelTestLesson(admin, hostLessonId);
    expect(await getAbsence()).toMatchObject({ makeUpStatus: 'available', makeUpExpiresOn: '2027-03-30' });
  });

  test('tells the family once that its host lesson is cancelled', async () => {
    const { admin, guardian, hostLessonId } = await createBookedMakeUp();
    await cancelTestLesson(admin, hostLessonId);
    await processUnitMakeUps(await admin.createContext());
    await processUnitMakeUps(await admin.createContext());
    expect(
      (await listNotificationKinds(guardian)).filter((kind) => kind === 'make_up_cancelled'),
    ).toHaveLength(1);
  });

  test('lapses when the student attends the missed lesson after all', async () => {
    const { admin, studentId, missedLessonId, listHostGuests } = await createBookedMakeUp();
    await saveTestMarks(admin, missedLessonId, { [studentId]: 'present' });
    expect(await listHostGuests()).toEqual([]);
  });

  test('lapses when the missed lesson is cancelled', async () => {
    const { admin, missedLessonId, listHostGuests } = await createBookedMakeUp();
    await cancelTestLesson(admin, missedLessonId);
    expect(await listHostGuests()).toEqual([]);
  });

  test('lapses when the student leaves before it', async () => {
    const { admin, enrolmentId, listHostGuests } = await createBookedMakeUp();
    await readBody(admin.post(`/enrolments/${enrolmentId}/cancel`, { endDate: '2027-03-15' }));
    expect(await listHostGuests()).toEqual([]);
  });

  test('is on the roster once after a merge with another guest of its lesson', async () => {
    const { admin, studentId, hostLessonId, listHostGuests } = await createBookedMakeUp();
    const { id: duplicateId } = await createTestStudent(admin);
    const { missedLessonId } = await createReportedAbsence(admin, duplicateId);
    await readBody(admin.post(`/lessons/${hostLessonId}/guests`, { studentId: duplicateId, missedLessonId }));
    await mergeTestPeople(admin, studentId, duplicateId);
    expect(await listHostGuests()).toHaveLength(1);
  });

  test("is counted in the preview of its class's closing", async () => {
    const { admin, classId } = await createBookedMakeUp();
    expect((await readBody(admin.post(`/classes/${classId}/closing-preview`, {}))).bookedMakeUpCount).toBe(1);
  });

  test('lapses when its class closes', async () => {
    const { admin, classId, listHostGuests } = await createBookedMakeUp();
    await readBody(admin.post(`/classes/${classId}/close`, {}));
    expect(await listHostGuests()).toEqual([]);
  });
});
