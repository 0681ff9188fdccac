import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { saveTestMarks } from './attendance.js';
import { createTestClass } from './classes.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

export function setTestRate(admin: TestUser, teacherId: string, overrides = {}) {
  return readBody(
    admin.post(`/people/${teacherId}/pay-rates`, { hourlyRate: '60', startDate: '2026-01-01', ...overrides }),
  );
}

export function addTestExtra(admin: TestUser, teacherId: string, overrides = {}) {
  const extra = { teacherId, month: '2027-01', description: 'Training day', amount: '195', ...overrides };
  return readBody(admin.post('/pay-extras', extra));
}

export function approveTestPay(admin: TestUser, teacherId: string, month = '2027-01') {
  return readBody(admin.post('/pay-statements', { teacherId, month }));
}

export function getTestPayMonth(user: TestUser, teacherId: string, month = '2027-01') {
  return readBody(user.get(`/teacher-pay/${teacherId}/month`).query({ month }));
}

export function askTestQuery(teacher: TestUser) {
  return readBody(teacher.post('/pay-queries', { month: '2027-01', question: 'Is the workshop included?' }));
}

/** A class from December 2026 whose own lessons, on Sundays at 07:00, are left unmarked. */
export function createTestPayClass(admin: TestUser, overrides = {}) {
  const slots = [{ weekday: 7, start: '07:00', minutes: 60 }];
  return createTestClass(admin, { startDate: '2026-12-01', slots, ...overrides });
}

/** Adds a lesson to the class and holds it. */
export async function giveTestLesson(admin: TestUser, classId: string, date: string, overrides = {}) {
  const lesson = await readBody(
    admin.post(`/classes/${classId}/lessons`, { date, start: '10:00', minutes: 60, ...overrides }),
  );
  await saveTestMarks(admin, lesson.id, {});
  return lesson;
}

/** A new school whose signed-in teacher has one class, and a rate of 60 unless `hasRate` is false. */
export async function createTestPaySchool(server: TestServer, { hasRate = true } = {}) {
  const { unit, admin } = await createTestSchool(server);
  const { id: classId, teacherId } = await createTestPayClass(admin);
  if (hasRate) await setTestRate(admin, teacherId);
  const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
  return { unit, admin, teacher, teacherId, classId };
}
