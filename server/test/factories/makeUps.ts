import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestClass, createTestEnrolment, getTestLesson } from './classes.js';
import { createTestStudent } from './people.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

/** Tuesdays and Thursdays at 18:00. Without overrides, it is of the same course as `createTestClass`. */
export function createHostClass(admin: TestUser, overrides = {}) {
  const slots = [2, 4].map((weekday) => ({ weekday, start: '18:00', minutes: 90 }));
  return createTestClass(admin, { slots, ...overrides });
}

export function reportTestAbsence(user: TestUser, studentId: string, lessonId: string, reason = 'sick') {
  return user.put(`/students/${studentId}/absences/${lessonId}`, { reason });
}

/** The student reports Monday 15 March, five days ahead, and can make it up on Tuesday 16 March. */
export async function createReportedAbsence(admin: TestUser, studentId: string, hostOverrides = {}) {
  await readBody(admin.patch('/settings', { makeUpNoticeHours: 24, makeUpValidDays: 14 }));
  const { id: enrolmentId, classId } = await createTestEnrolment(admin, {
    studentId,
    startDate: '2027-02-01',
  });
  const { id: hostClassId } = await createHostClass(admin, hostOverrides);
  const { id: missedLessonId } = await getTestLesson(admin, classId, '2027-03-15');
  const { id: hostLessonId } = await getTestLesson(admin, hostClassId, '2027-03-16');
  await readBody(reportTestAbsence(admin, studentId, missedLessonId));
  return { studentId, enrolmentId, classId, hostClassId, missedLessonId, hostLessonId };
}

/** `createReportedAbsence` in a new school, with the student's guardian signed in. */
export async function createMakeUpSchool(server: TestServer, hostOverrides = {}) {
  const { unit, admin } = await createTestSchool(server);
  const student = await createTestStudent(admin, {
    fullName: 'Bruno Carvalho',
    guardian: { fullName: 'Paula Carvalho' },
  });
  const guardian = await loginAsRole(server, unit.id, 'guardian', { guardianId: student.guardianId });
  const absence = await createReportedAbsence(admin, student.id, hostOverrides);
  const { studentId, missedLessonId, hostLessonId } = absence;
  return {
    ...absence,
    unit,
    admin,
    guardian,
    bookMakeUp: (user: TestUser, lessonId = hostLessonId) =>
      user.post(`/lessons/${lessonId}/guests`, { studentId, missedLessonId }),
    getAbsence: async () => (await readBody(guardian.get('/absences'))).items[0],
    listHostGuests: async () => (await readBody(admin.get(`/lessons/${hostLessonId}/attendance`))).guests,
  };
}
