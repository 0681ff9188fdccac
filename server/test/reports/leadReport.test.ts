import { expect, test } from 'vitest';
import { createTestLead } from '../factories/leads.js';
import { insertTestLeads } from '../factories/reports.js';
import { createTestGuest, getUpcomingTestLesson, saveTestGuestMark } from '../factories/trials.js';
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

test('getLeadReport counts conversion among the leads that attended a trial, by source', async () => {
  const { admin } = await createTestSchool(server);
  const lesson = await getUpcomingTestLesson(admin);
  const trials = [
    { source: 'referral', mark: 'present', stage: 'won' },
    { source: 'referral', mark: 'late', stage: 'lost' },
    { source: 'referral', mark: 'absent', stage: 'won' },
    { source: 'ad', mark: null, stage: 'trial' },
  ];
  for (const { source, mark, stage } of trials) {
    const guest = await createTestGuest(admin, lesson.id, { source });
    await saveTestGuestMark(admin, guest, mark);
    await readBody(admin.patch(`/leads/${guest.leadId}`, { stage }));
  }
  expect((await readBody(admin.get('/reports/leads'))).sources).toMatchObject([
    {
      trialBookedCount: 3,
      trialAttendedCount: 2,
      trialMissedCount: 1,
      trialWonCount: 1,
      trialConversionPct: 50,
    },
    { trialBookedCount: 1, trialAttendedCount: 0, trialConversionPct: null },
  ]);
});

test('getLeadReport counts the reasons for lost, with the unexplained last', async () => {
  const { admin } = await createTestSchool(server);
  for (const lostReason of [null, null, 'schedule', 'price', 'schedule']) {
    await readBody(admin.patch(`/leads/${(await createTestLead(admin)).id}`, { stage: 'lost', lostReason }));
  }
  expect((await readBody(admin.get('/reports/leads'))).lostReasons).toEqual([
    { reason: 'schedule', leadCount: 2 },
    { reason: 'price', leadCount: 1 },
    { reason: null, leadCount: 2 },
  ]);
});
