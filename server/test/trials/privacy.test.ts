import { expect, test } from 'vitest';
import { createTestLead } from '../factories/leads.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test("anonymizing a student erases the name and age of the lead's learner", async () => {
  const { admin } = await createTestSchool(server);
  const lead = await createTestLead(admin, { learners: [{ name: 'Yuki Mori', age: 9 }] });
  const { studentId } = await readBody(admin.post(`/leads/${lead.id}/convert`, {}));
  await readBody(admin.post(`/people/${studentId}/archive`));
  await readBody(admin.post(`/people/${studentId}/anonymize`, {}));
  const { learners } = await readBody(admin.get(`/leads/${lead.id}`));
  expect(learners).toMatchObject([{ name: expect.stringMatching(/^Anonymous /), age: null }]);
});
