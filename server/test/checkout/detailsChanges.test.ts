import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../factories/security.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const path = '/settings/payment-details';
const input = { transferInstructions: 'Bank 1', currentPassword: TEST_PASSWORD };

async function createTwoAdmins() {
  const { unit, admin } = await createTestSchool(server);
  return { admin, colleague: await loginAsRole(server, unit.id, 'admin') };
}

describe.each(['put', 'patch'])('%s', (method) => {
  test.each([undefined, 'wrong'])('saves nothing when currentPassword is %s', async (currentPassword) => {
    const { admin } = await createTestSchool(server);
    await admin[method](path, { ...input, currentPassword });
    expect((await admin.get(path)).body.transferInstructions).toBeNull();
  });

  test('raises one task for the other admin, also when it is repeated', async () => {
    const { admin, colleague } = await createTwoAdmins();
    await admin[method](path, input);
    await admin[method](path, input);
    expect((await colleague.get('/tasks')).body.items).toMatchObject([{ assigneeId: colleague.user.id }]);
  });

  test.each(['patch', 'delete'])("refuses the author's %s of that task", async (taskMethod) => {
    const { admin, colleague } = await createTwoAdmins();
    await admin[method](path, input);
    const [task] = (await colleague.get('/tasks')).body.items;
    expect((await admin[taskMethod](`/tasks/${task.id}`, { done: true })).status).toBe(404);
  });

  test('mails the other admin', async () => {
    const { admin, colleague } = await createTwoAdmins();
    await admin[method](path, input);
    await server.runJobs();
    expect(server.adapters.mailSender.getMessagesTo(colleague.user.email)[0].text).toContain(
      'Test admin changed',
    );
  });

  test('stores no hash of the request', async () => {
    const { admin } = await createTestSchool(server);
    await readBody(admin[method](path, input).set('Idempotency-Key', 'key'));
    expect(await server.database.selectFrom('idempotencyKeys').select('key').execute()).toEqual([]);
  });
});
