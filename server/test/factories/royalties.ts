import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestFranchise } from './orders.js';
import type { TestUser } from './users.js';

export const TEST_TERMS = { royaltyPct: 8, marketingPct: 2, minimumAmount: '0', startMonth: '2026-12' };

export function setTestTerms(franchisor: TestUser, unitId: string, overrides = {}) {
  return readBody(franchisor.put(`/units/${unitId}/royalty-terms`, { ...TEST_TERMS, ...overrides }));
}

export function issueTestStatement(franchisor: TestUser, unitId: string, month: string) {
  return readBody(franchisor.post('/royalty-statements', { unitId, month }));
}

/** A unit that owes 8% and 2% from December 2026, unless `termOverrides` differ. */
export async function createRoyaltyFranchise(server: TestServer, termOverrides = {}, unitOverrides = {}) {
  const franchise = await createTestFranchise(server, unitOverrides);
  const { franchisor, unit, admin } = franchise;
  return {
    ...franchise,
    terms: await setTestTerms(franchisor, unit.id, termOverrides),
    issueMonth: (month: string) => issueTestStatement(franchisor, unit.id, month),
    getMonth: (month: string) => readBody(admin.get(`/units/${unit.id}/royalty-statement?month=${month}`)),
  };
}
