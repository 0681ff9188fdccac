import { readBody } from '../support/testClient.js';
import type { TestUser } from './users.js';

export function createTestLead(admin: TestUser, overrides = {}) {
  return readBody(admin.post('/leads', { name: 'Lucas Prado', allowDuplicate: true, ...overrides }));
}

export async function createTestLearner(admin: TestUser, overrides = {}) {
  const lead = await createTestLead(admin, { learners: [{ name: 'Yuki Mori', ...overrides }] });
  return lead.learners[0];
}

export function createTestFaqEntry(admin: TestUser, overrides = {}) {
  const entry = { question: 'Do you have Saturday classes?', answer: 'Yes, from 09:00.' };
  return readBody(admin.post('/faq-entries', { ...entry, ...overrides }));
}
