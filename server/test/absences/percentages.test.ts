import { describe, expect, test } from 'vitest';
import {
  createTestClassroom,
  enrolTestStudent,
  getTranscriptItem,
  saveTestMarks,
  saveTestMarkSeries,
} from '../factories/attendance.js';
import { getTestLesson } from '../factories/classes.js';
import { createHostClass, createMakeUpSchool } from '../factories/makeUps.js';
import { cancelTestLesson } from '../factories/notifications.js';
import { createTestStudent, mergeTestPeople } from '../factories/people.js';
import { saveTestGuestMark } from '../factories/trials.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const LATER_MARK_TIME = '2027-03-10T14:30:00.000Z';

/** Ana attended 3 of 4 lessons, and is booked into yesterday's lesson of another class. */
async function createBookedMakeUp(lastMark: string | null = 'absent') {
  const { unit, admin, teacher, classId, students, lessons } = await createTestClassroom(server, [
    'Ana Ribeiro',
  ]);
  const studentId = students[0].id;
  await saveTestMarkSeries(teacher, lessons, studentId, ['present', 'present', 'late', lastMark]);
  const hostClass = await createHostClass(admin);
  const hostTeacher = await loginAsRole(server, unit.id, 'teacher', { personId: hostClass.teacherId });
  const hostLesson = await getTestLesson(admin, hostClass.id, '2027-03-09');
  const missedLessonId = lessons[3].id;
  const makeUp = await readBody(
    admin.post(`/lessons/${hostLesson.id}/guests`, { studentId, missedLessonId }),
  );
  const getAttendancePct = async () => (await getTranscriptItem(admin, studentId)).attendancePct;
  return { admin, hostTeacher, classId, studentId, missedLessonId, makeUp, getAttendancePct };
}

async function createAttendedMakeUp(lastMark?: string | null) {
  const school = await createBookedMakeUp(lastMark);
  await saveTestGuestMark(school.hostTeacher, school.makeUp, 'present');
  return school;
}

describe('3 of 4', () => {
  test('stays 75 while the make-up is only booked', async () => {
    expect(await (await createBookedMakeUp()).getAttendancePct()).toBe(75);
  });

  test.each(['absent', null])('becomes 4 of 4 after the make-up of a lesson marked %s', async (lastMark) => {
    const { admin, studentId } = await createAttendedMakeUp(lastMark);
    const { items } = await readBody(admin.get(`/students/${studentId}/transcript`));
    expect(items).toMatchObject([{ attendedCount: 4, heldCount: 4, attendancePct: 100 }]);
  });

  test('becomes 4 of 4 when the guest is marked by studentId', async () => {
    const { hostTeacher, studentId, makeUp, getAttendancePct } = await createBookedMakeUp();
    await saveTestMarks(hostTeacher, makeUp.lessonId, { [studentId]: 'present' });
    expect(await getAttendancePct()).toBe(100);
  });

  test('becomes 4 of 4 in the gradebook', async () => {
    const { admin, classId } = await createAttendedMakeUp();
    expect((await readBody(admin.get(`/classes/${classId}/gradebook`))).attendancePct).toBe(100);
  });

  test('becomes 4 of 4 in the attendance report', async () => {
    const { admin } = await createAttendedMakeUp();
    const report = await readBody(
      admin.get('/reports/attendance').query({ from: '2027-02-01', to: '2027-03-31' }),
    );
    expect(report).toMatchObject({ attendedCount: 4, heldCount: 4 });
  });

  test('becomes 4 of 4 in the result that closing stores', async () => {
    const { admin, classId } = await createAttendedMakeUp();
    expect((await readBody(admin.post(`/classes/${classId}/close`, {}))).results[0].attendancePct).toBe(100);
  });

  test('stays 4 of 4 when the missed lesson is corrected to present', async () => {
    const { admin, studentId, missedLessonId } = await createAttendedMakeUp();
    await saveTestMarks(admin, missedLessonId, { [studentId]: 'present' }, LATER_MARK_TIME);
    expect(await getTranscriptItem(admin, studentId)).toMatchObject({ attendedCount: 4, heldCount: 4 });
  });

  test('stays 4 of 4 when the student is merged into another record', async () => {
    const { admin, studentId } = await createAttendedMakeUp();
    const { id: keptId } = await createTestStudent(admin);
    await mergeTestPeople(admin, keptId, studentId);
    expect((await getTranscriptItem(admin, keptId)).attendancePct).toBe(100);
  });

  test('stays 4 of 4 when the host class is edited to start after the make-up', async () => {
    const { admin, makeUp, getAttendancePct } = await createAttendedMakeUp();
    await readBody(admin.patch(`/classes/${makeUp.classId}`, { startDate: '2027-03-20' }));
    expect(await getAttendancePct()).toBe(100);
  });

  test.each(['absent', null])("returns when the guest's mark is corrected to %s", async (mark) => {
    const { admin, makeUp, getAttendancePct } = await createAttendedMakeUp();
    await saveTestGuestMark(admin, makeUp, mark, LATER_MARK_TIME);
    expect(await getAttendancePct()).toBe(75);
  });

  test("returns when the host lesson's attendance is undone", async () => {
    const { hostTeacher, makeUp, getAttendancePct } = await createAttendedMakeUp();
    await readBody(hostTeacher.delete(`/lessons/${makeUp.lessonId}/attendance`));
    expect(await getAttendancePct()).toBe(75);
  });

  test('returns when the host lesson is cancelled', async () => {
    const { admin, makeUp, getAttendancePct } = await createAttendedMakeUp();
    await cancelTestLesson(admin, makeUp.lessonId);
    expect(await getAttendancePct()).toBe(75);
  });
});

describe('an attended make-up', () => {
  test("does not change the host class's figures", async () => {
    const { admin, studentId, makeUp } = await createBookedMakeUp();
    const hostStudent = await enrolTestStudent(admin, makeUp.classId, 'Hugo Batista');
    await saveTestMarks(admin, makeUp.lessonId, { [studentId]: 'present', [hostStudent.id]: 'absent' });
    expect((await readBody(admin.get(`/classes/${makeUp.classId}/gradebook`))).attendancePct).toBe(0);
  });

  test('makes deleting the host class return 409 class_in_use', async () => {
    const { admin, makeUp } = await createAttendedMakeUp();
    expect((await admin.delete(`/classes/${makeUp.classId}`)).body.code).toBe('class_in_use');
  });

  test('counts when it took place before the missed lesson', async () => {
    const { admin, guardian, studentId, missedLessonId, bookMakeUp } = await createMakeUpSchool(server);
    await saveTestGuestMark(admin, await readBody(bookMakeUp(guardian)), 'present');
    await saveTestMarks(admin, missedLessonId, { [studentId]: 'absent' });
    expect((await getTranscriptItem(admin, studentId)).attendancePct).toBe(100);
  });

  test("shows on the missed lesson in the student's history", async () => {
    const { admin, studentId } = await createAttendedMakeUp();
    const { items } = await readBody(admin.get(`/students/${studentId}/attendance`));
    expect(items[0]).toMatchObject({ mark: 'absent', isMadeUp: true });
  });
});

describe("a guest's mark that is corrected after the missed lesson's class closed", () => {
  async function correctAfterClosing() {
    const school = await createAttendedMakeUp();
    await readBody(school.admin.post(`/classes/${school.classId}/close`, {}));
    await saveTestGuestMark(school.admin, school.makeUp, 'absent', LATER_MARK_TIME);
    return school;
  }

  test('leaves the result and its counts as they were', async () => {
    const { admin, studentId } = await correctAfterClosing();
    expect(await getTranscriptItem(admin, studentId)).toMatchObject({ attendedCount: 4, attendancePct: 100 });
  });

  test('applies once the class is reopened', async () => {
    const { admin, classId, getAttendancePct } = await correctAfterClosing();
    await readBody(admin.post(`/classes/${classId}/reopen`));
    expect(await getAttendancePct()).toBe(75);
  });
});
