import { readBody } from '../support/testClient.js';
import type { TestUser } from './users.js';

export function createTestTask(admin: TestUser, overrides = {}) {
  return readBody(admin.post('/tasks', { title: 'Call the printer', ...overrides }));
}
