import { describe, expect, test, vi } from 'vitest';
import { createTextMessage, createWebhookBody } from '../../dev/whatsAppWebhook.js';
import {
  createWhatsAppSchool,
  postWebhook,
  SENDER_DIGITS,
  whatsAppEnvironment,
} from '../factories/whatsApp.js';
import { createTestClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const unconfiguredServer = await startTestServer();

function createMessage(text = 'Olá', from = SENDER_DIGITS) {
  return createTextMessage({ from, text, sentAt: server.adapters.clock.getTime() });
}

describe('subscription', () => {
  const requestSubscription = (verifyToken: string) =>
    createTestClient(server)
      .get('/webhooks/whatsapp')
      .query({ 'hub.mode': 'subscribe', 'hub.verify_token': verifyToken, 'hub.challenge': '1158201444' });

  test('echoes the challenge as plain text', async () => {
    const response = await requestSubscription(whatsAppEnvironment.WHATSAPP_VERIFY_TOKEN);
    expect([response.status, response.type, response.text]).toEqual([200, 'text/plain', '1158201444']);
  });

  test('returns 403 for another verify token', async () => {
    expect((await requestSubscription('incorrect')).status).toBe(403);
  });
});

describe('signature', () => {
  test('a bad signature gets 401 and stores nothing', async () => {
    const { phoneNumberId, listItems } = await createWhatsAppSchool(server);
    const body = createWebhookBody(phoneNumberId, { messages: [createMessage()] });
    const response = await postWebhook(server, body, 'incorrect-secret');
    await server.runJobs();
    expect([response.status, await listItems('/leads')]).toEqual([401, []]);
  });

  test('a missing signature gets 401', async () => {
    expect((await createTestClient(server).post('/webhooks/whatsapp', { entry: [] })).status).toBe(401);
  });

  test('every request gets 401 without WHATSAPP_APP_SECRET', async () => {
    expect((await postWebhook(unconfiguredServer, { entry: [] }, '')).status).toBe(401);
  });

  test('is computed over the raw bytes', async () => {
    expect((await postWebhook(server, '{ "object": "Ol\\u00e1" }')).status).toBe(200);
  });
});

test('a repeated delivery adds nothing', async () => {
  const { receiveMessage, listItems } = await createWhatsAppSchool(server);
  await receiveMessage('Olá', { id: 'wamid.repeated' });
  await receiveMessage('Olá', { id: 'wamid.repeated' });
  const [lead] = await listItems('/leads');
  expect(await listItems(`/leads/${lead.id}/interactions`)).toHaveLength(2);
  expect(server.adapters.whatsAppSender.attempts).toHaveLength(1);
});

test('a message repeated within one body is processed once', async () => {
  const { receiveChange, listItems } = await createWhatsAppSchool(server);
  const message = { ...createMessage(), type: 'audio', text: undefined };
  await receiveChange({ messages: [message, message] });
  const [lead] = await listItems('/leads');
  expect(await listItems(`/leads/${lead.id}/interactions`)).toHaveLength(1);
});

test('a batch reaches the unit of each phone number id', async () => {
  const schools = [await createWhatsAppSchool(server), await createWhatsAppSchool(server)];
  const entry = schools.flatMap(
    ({ phoneNumberId }, index) =>
      createWebhookBody(phoneNumberId, { messages: [createMessage(`Unit ${index}`)] }).entry,
  );
  await postWebhook(server, { entry });
  await server.runJobs();
  expect(await schools[0].listItems('/leads')).toMatchObject([{ excerpt: 'Unit 0' }]);
  expect(await schools[1].listItems('/leads')).toMatchObject([{ excerpt: 'Unit 1' }]);
});

test('a malformed message does not lose the rest of its batch', async () => {
  const { receiveChange, listItems } = await createWhatsAppSchool(server);
  await receiveChange({ messages: [{ id: 7 }, createMessage()] });
  expect(await listItems('/leads')).toHaveLength(1);
});

test('characters that PostgreSQL cannot store are dropped from the text', async () => {
  const { receiveMessage, listItems } = await createWhatsAppSchool(server);
  await receiveMessage('Ol\0á\ud83d 👋');
  expect(await listItems('/leads')).toMatchObject([{ excerpt: 'Olá 👋' }]);
});

test('an unknown phone number id gets 200 and a logged warning', async () => {
  const warn = vi.spyOn(server.createContext().logger, 'warn');
  const response = await postWebhook(server, createWebhookBody('404', { messages: [createMessage()] }));
  expect(response.status).toBe(200);
  expect(warn).toHaveBeenCalledWith({ phoneNumberId: '404' }, expect.any(String));
});

test.each([[{}], [[]], [{ entry: [{ changes: [{ field: 'account_update', value: {} }] }] }]])(
  'the unknown body %j gets 200',
  async (body) => {
    expect((await postWebhook(server, body)).status).toBe(200);
  },
);
