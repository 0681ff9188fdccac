import { describe, expect, test } from 'vitest';
import { createTestLead } from '../factories/leads.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createLeadFixture(overrides = {}) {
  const { admin } = await createTestSchool(server);
  const lead = await createTestLead(admin, overrides);
  const listItems = async (path: string) => (await readBody(admin.get(path))).items;
  return { admin, lead, path: `/leads/${lead.id}`, listItems };
}

test('createLead starts in stage new and stores the phone as E.164', async () => {
  const { lead } = await createLeadFixture({ phone: '(11) 98888-7777' });
  expect(lead).toMatchObject({ stage: 'new', phone: '+5511988887777' });
});

test('createLead returns 400 for an invalid phone', async () => {
  const { admin } = await createTestSchool(server);
  const response = await admin.post('/leads', { name: 'Lucas', phone: '123' });
  expect(response.body.details.fields).toEqual([{ field: 'phone', reason: 'invalid_phone' }]);
});

describe('stage changes', () => {
  test('acceptance check 10: a move to trial is saved with an activity', async () => {
    const { admin, path, listItems } = await createLeadFixture();
    await readBody(admin.patch(path, { stage: 'trial' }));
    expect((await readBody(admin.get(path))).stage).toBe('trial');
    expect((await listItems('/activities'))[0]).toMatchObject({
      type: 'lead_stage_changed',
      parameters: { name: 'Lucas Prado', previousStage: 'new', stage: 'trial' },
    });
  });

  test('a lead moves backwards from a closed stage', async () => {
    const { admin, path } = await createLeadFixture({ stage: 'lost' });
    expect((await readBody(admin.patch(path, { stage: 'new' }))).stage).toBe('new');
  });

  test('a move to the current stage records no activity', async () => {
    const { admin, path, listItems } = await createLeadFixture();
    await readBody(admin.patch(path, { stage: 'new' }));
    expect(await listItems('/activities')).toMatchObject([{ type: 'lead_created' }]);
  });
});

describe('board', () => {
  test('a column pages through its own leads, each once', async () => {
    const { admin } = await createTestSchool(server);
    for (const stage of ['trial', 'trial', 'trial', 'new']) await createTestLead(admin, { stage });
    const query = { stage: 'trial', limit: 2 };
    const firstPage = await readBody(admin.get('/leads').query(query));
    const secondPage = await readBody(admin.get('/leads').query({ ...query, cursor: firstPage.nextCursor }));
    const ids = [...firstPage.items, ...secondPage.items].map((lead) => lead.id);
    expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([3, 3, null]);
  });

  test.each(['joao', '98888'])('search %s matches the name or phone', async (search) => {
    const { admin, lead, listItems } = await createLeadFixture({ name: 'João', phone: '11988887777' });
    await createTestLead(admin);
    expect(await listItems(`/leads?search=${search}`)).toMatchObject([{ id: lead.id }]);
  });

  test("wonThisMonthPct counts the leads closed in the unit's month", async () => {
    const { admin } = await createTestSchool(server);
    server.adapters.clock.setTime('2027-03-01T02:00:00Z');
    await createTestLead(admin, { stage: 'won' });
    server.adapters.clock.setTime('2027-03-01T03:00:00Z');
    for (const stage of ['won', 'lost', 'lost', 'lost']) await createTestLead(admin, { stage });
    expect(await readBody(admin.get('/leads/counts'))).toEqual({
      stages: [
        { stage: 'won', leadCount: 2 },
        { stage: 'lost', leadCount: 3 },
      ],
      wonThisMonthPct: 25,
    });
  });
});

describe('convertLead', () => {
  test("sets won and creates a student with the lead's phone", async () => {
    const { admin, path, listItems } = await createLeadFixture({ phone: '11988887777' });
    const { stage, studentId } = await readBody(
      admin.post(`${path}/convert`, { fullName: 'Lucas A. Prado' }),
    );
    expect(stage).toBe('won');
    expect(await listItems('/people')).toMatchObject([
      { id: studentId, kind: 'student', fullName: 'Lucas A. Prado', phone: '+5511988887777' },
    ]);
  });

  test('concurrent conversions create one student', async () => {
    const { admin, path, listItems } = await createLeadFixture();
    await Promise.all([1, 2, 3].map(() => readBody(admin.post(`${path}/convert`))));
    expect(await listItems('/people')).toHaveLength(1);
  });
});

test('the log lists entries newest first, with their author', async () => {
  const { admin, path, listItems } = await createLeadFixture();
  for (const channel of ['call', 'visit'])
    await readBody(admin.post(`${path}/interactions`, { channel, text: 'Note' }));
  expect(await listItems(`${path}/interactions`)).toMatchObject([
    { channel: 'visit', authorName: 'Test admin', byAi: false },
    { channel: 'call' },
  ]);
});

test("deleteLead also deletes the lead's tasks", async () => {
  const { admin, lead, path, listItems } = await createLeadFixture();
  await readBody(admin.post('/tasks', { title: 'Call back', leadId: lead.id }));
  await readBody(admin.delete(path));
  expect([await listItems('/leads'), await listItems('/tasks')]).toEqual([[], []]);
});

describe('lostReason', () => {
  test('is cleared when the lead leaves lost', async () => {
    const { admin, path } = await createLeadFixture();
    await readBody(admin.patch(path, { stage: 'lost', lostReason: 'price' }));
    expect((await readBody(admin.patch(path, { stage: 'contacted' }))).lostReason).toBeNull();
  });

  test('returns 400 for a lead that is not lost', async () => {
    const { admin, path } = await createLeadFixture();
    expect((await admin.patch(path, { lostReason: 'price' })).status).toBe(400);
  });
});
