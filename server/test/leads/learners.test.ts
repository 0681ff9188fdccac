import { expect, test } from 'vitest';
import { createTestLead } from '../factories/leads.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const yuki = { name: 'Yuki Mori', age: 9, level: 'A1' };
const ken = { name: 'Ken Mori', age: 13, level: 'B1' };

async function createLearnerFixture(learners) {
  const { admin } = await createTestSchool(server);
  const lead = await createTestLead(admin, { name: 'Aiko Mori', learners });
  const listLearners = async () => (await readBody(admin.get(`/leads/${lead.id}`))).learners;
  return { admin, lead, listLearners };
}

test('a lead lists its learners in the order of entry', async () => {
  const { admin, lead, listLearners } = await createLearnerFixture([yuki]);
  await readBody(admin.post(`/leads/${lead.id}/learners`, ken));
  expect(await listLearners()).toMatchObject([yuki, ken]);
});

test('updateLeadLearner keeps the fields that it is not sent', async () => {
  const { admin, lead, listLearners } = await createLearnerFixture([yuki]);
  await readBody(admin.patch(`/lead-learners/${lead.learners[0].id}`, { level: 'A2' }));
  expect(await listLearners()).toMatchObject([{ ...yuki, level: 'A2' }]);
});

test('deleteLeadLearner keeps the other learners', async () => {
  const { admin, lead, listLearners } = await createLearnerFixture([yuki, ken]);
  await readBody(admin.delete(`/lead-learners/${lead.learners[0].id}`));
  expect(await listLearners()).toMatchObject([ken]);
});

test('addLeadLearner returns 409 for an eleventh learner', async () => {
  const { admin, lead } = await createLearnerFixture(Array.from({ length: 10 }, () => yuki));
  const response = await admin.post(`/leads/${lead.id}/learners`, ken);
  expect(response.body.code).toBe('learner_limit_reached');
});

test('convertLead creates the student from the only learner, and links them', async () => {
  const { admin, lead } = await createLearnerFixture([yuki]);
  const { studentId, learners } = await readBody(admin.post(`/leads/${lead.id}/convert`, {}));
  expect(learners).toMatchObject([{ studentId }]);
  expect((await readBody(admin.get(`/people/${studentId}`))).fullName).toBe(yuki.name);
});

test('mergeLeads keeps the learners of both leads', async () => {
  const { admin, lead, listLearners } = await createLearnerFixture([yuki]);
  const duplicate = await createTestLead(admin, { learners: [ken] });
  await readBody(admin.post(`/leads/${lead.id}/merge`, { duplicateId: duplicate.id }));
  expect(await listLearners()).toMatchObject([yuki, ken]);
});
