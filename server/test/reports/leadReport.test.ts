import { expect, test } from 'vitest';
import { insertTestLeads } from '../factories/reports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('getLeadReport counts stages and conversion per source', async () => {
  const { unit, admin } = await createTestSchool(server);
  await insertTestLeads(server, unit.id, [
    { source: 'referral', stage: 'won' },
    { source: 'referral', stage: 'trial' },
    { source: 'referral', stage: 'lost' },
    { source: 'ad', stage: 'trial' },
  ]);
  expect(await readBody(admin.get('/reports/leads'))).toMatchObject({
    conversionPct: 25,
    stageCounts: { new: 0, contacted: 0, trial: 2, proposal: 0, won: 1, lost: 1 },
    sources: [
      { source: 'referral', leadCount: 3, conversionPct: 33.3 },
      { source: 'ad', leadCount: 1, conversionPct: 0 },
    ],
  });
});

test("getLeadReport dates a lead in the unit's time zone", async () => {
  const { unit, admin } = await createTestSchool(server);
  await insertTestLeads(server, unit.id, [
    { createdAt: '2027-03-01T02:59:00Z' },
    { createdAt: '2027-03-01T03:00:00Z' },
  ]);
  expect((await readBody(admin.get('/reports/leads?to=2027-02-28'))).leadCount).toBe(1);
});
