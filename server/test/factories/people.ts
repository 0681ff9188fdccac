import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

export function createTestStudent(admin: TestUser, overrides = {}) {
  return readBody(
    admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro', allowDuplicate: true, ...overrides }),
  );
}

export function createTestTeacher(admin: TestUser, overrides = {}) {
  return readBody(
    admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes', allowDuplicate: true, ...overrides }),
  );
}

/** Adds a guardian who does not pay, unless overridden. */
export function addTestGuardian(admin: TestUser, studentId: string, overrides = {}) {
  return readBody(admin.post(`/people/${studentId}/guardians`, { fullName: 'Rui Carvalho', ...overrides }));
}

/** A student whose mother pays and whose father does not. Both are signed in. */
export async function createTestFamily(server: TestServer) {
  const { admin, unit } = await createTestSchool(server);
  const student = await createTestStudent(admin, {
    fullName: 'Bruno Carvalho',
    address: 'Rua Augusta, 12',
    guardian: { fullName: 'Paula Carvalho', phone: '11988880001', relationship: 'mother' },
  });
  const motherId = student.guardianId;
  const { id: fatherId } = await addTestGuardian(admin, student.id, {
    phone: '11977770002',
    relationship: 'father',
  });
  const mother = await loginAsRole(server, unit.id, 'guardian', {
    guardianId: motherId,
    displayName: 'Paula Carvalho',
  });
  const father = await loginAsRole(server, unit.id, 'guardian', { guardianId: fatherId });
  return { admin, unit, student, mother, motherId, father, fatherId };
}

/** A PNG of one pixel. */
export const testPhoto = {
  name: 'photo.png',
  content: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

export function mergeTestPeople(staff: TestUser, keptId: string, duplicateId: string) {
  return readBody(staff.post(`/people/${keptId}/merge`, { duplicateId }));
}

export function previewTestMerge(staff: TestUser, keptId: string, duplicateId: string) {
  return readBody(staff.get(`/people/${keptId}/merge-preview`).query({ duplicateId }));
}
