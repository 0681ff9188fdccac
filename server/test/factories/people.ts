import { readBody } from '../support/testClient.js';
import type { TestUser } from './users.js';

export function createTestStudent(admin: TestUser, overrides = {}) {
  return readBody(admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro', ...overrides }));
}

export function createTestTeacher(admin: TestUser, overrides = {}) {
  return readBody(admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes', ...overrides }));
}
