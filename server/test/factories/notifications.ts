import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestClass, createTestEnrolment, getTestLesson } from './classes.js';
import { createTestStudent } from './people.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

export const GUARDIAN_PHONE = '+5511988880001';

/** Two siblings in one class, with their signed-in guardian and teacher. `lesson` is on Monday 15 March at 18:00. */
export async function createNotifiedClass(server: TestServer, unitOverrides = {}, guardianOverrides = {}) {
  const { unit, admin } = await createTestSchool(server, unitOverrides);
  const { id: classId, teacherId } = await createTestClass(admin);
  const bruno = await createTestStudent(admin, {
    fullName: 'Bruno Carvalho',
    guardian: { fullName: 'Paula Carvalho', phone: GUARDIAN_PHONE, ...guardianOverrides },
  });
  const clara = await createTestStudent(admin, { fullName: 'Clara Carvalho', guardian: bruno.guardian });
  for (const { id } of [bruno, clara])
    await createTestEnrolment(admin, { classId, studentId: id, startDate: '2027-02-01' });
  const guardian = await loginAsRole(server, unit.id, 'guardian', { guardianId: bruno.guardianId });
  const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
  const lesson = await getTestLesson(admin, classId, '2027-03-15');
  return { unit, admin, teacher, guardian, classId, bruno, clara, lesson };
}

export async function listTestNotifications(user: TestUser) {
  return (await readBody(user.get('/notifications'))).items;
}

export async function listNotificationKinds(user: TestUser) {
  return (await listTestNotifications(user)).map(({ kind }) => kind);
}

export function cancelTestLesson(admin: TestUser, lessonId: string, body = {}) {
  return readBody(admin.post(`/lessons/${lessonId}/cancel`, body));
}

export function createTestAnnouncement(user: TestUser, overrides = {}) {
  return readBody(user.post('/announcements', { text: 'Bring a dictionary.', ...overrides }));
}
