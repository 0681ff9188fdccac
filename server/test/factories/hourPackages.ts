import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { saveTestMarks } from './attendance.js';
import { createTestStudent, createTestTeacher } from './people.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

/** Ten hours for 1,000.00. Creates the student and the teacher that `overrides` omits. */
export async function sellTestPackage(admin: TestUser, overrides: Record<string, unknown> = {}) {
  const studentId = overrides.studentId ?? (await createTestStudent(admin, { fullName: 'Caio Reis' })).id;
  const teacherId = overrides.teacherId ?? (await createTestTeacher(admin)).id;
  const input = { minutes: 600, price: '1000.00', ...overrides, studentId, teacherId };
  return readBody(admin.post('/hour-packages', input));
}

export function postTestBooking(user: TestUser, packageId: string, overrides = {}) {
  const input = { date: '2027-03-18', start: '14:00', minutes: 60, ...overrides };
  return user.post(`/hour-packages/${packageId}/lessons`, input);
}

/** Thursdays from 14:00 to 17:00 by default. */
export function saveTestAvailability(
  user: TestUser,
  teacherId: string,
  windows = [{ weekday: 4, start: '14:00', end: '17:00' }],
) {
  return readBody(user.put(`/people/${teacherId}/availability`, { windows }));
}

/** A new school with one package, and its teacher and student signed in. */
export async function createPackageFixture(server: TestServer, overrides = {}) {
  const { unit, admin } = await createTestSchool(server);
  const hourPackage = await sellTestPackage(admin, overrides);
  const { id, studentId, teacherId } = hourPackage;
  const path = `/hour-packages/${id}`;
  const bookLesson = (booking = {}) => readBody(postTestBooking(admin, id, booking));
  const markLesson = (lessonId: string, mark: string) =>
    saveTestMarks(admin, lessonId, { [studentId]: mark }, server.adapters.clock.getTime().toISOString());
  return {
    unit,
    admin,
    hourPackage,
    id,
    path,
    studentId,
    teacherId,
    teacher: await loginAsRole(server, unit.id, 'teacher', { personId: teacherId }),
    student: await loginAsRole(server, unit.id, 'student', { personId: studentId }),
    bookLesson,
    markLesson,
    getPackage: () => readBody(admin.get(path)),
    async holdLesson(date: string, minutes: number, mark = 'present') {
      const lesson = await bookLesson({ date, minutes });
      await markLesson(lesson.id, mark);
      return lesson;
    },
    cancelAsStudent: (lessonId: string) =>
      readBody(admin.post(`/private-lessons/${lessonId}/cancel`, { cancelledBy: 'student' })),
    listLessons: async (group = 'booked') =>
      (await readBody(admin.get(`${path}/lessons`).query({ group }))).items,
    listTaskTitles: async () =>
      (await readBody(admin.get('/tasks'))).items.filter(({ done }) => !done).map(({ title }) => title),
  };
}
