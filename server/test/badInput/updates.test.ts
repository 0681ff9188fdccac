import { expect, test } from 'vitest';
import { whatsAppEnvironment } from '../factories/whatsApp.js';
import { startTestServer } from '../support/testServer.js';
import { operations } from './mutations.js';
import { sendBadRequests } from './sendBadRequests.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const updates = operations.filter(({ method }) => ['put', 'patch', 'delete'].includes(method));

test.each(updates)('$operationId returns no 5xx and no internal detail for bad input', async (operation) => {
  expect(await sendBadRequests(server, operation)).toEqual([]);
});
