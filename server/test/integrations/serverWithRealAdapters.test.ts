import { describe, expect, test } from 'vitest';
import { createTextMessage } from '../../dev/whatsAppWebhook.js';
import { createChatCompletionsModel } from '../../src/integrations/chatCompletionsModel.js';
import { createCloudApiSender } from '../../src/integrations/cloudApi/cloudApiSender.js';
import { createSmtpMailSender } from '../../src/integrations/mailSender.js';
import { createWhatsAppSchool, SENDER_DIGITS, whatsAppEnvironment } from '../factories/whatsApp.js';
import {
  dropConnection,
  neverRespond,
  respondInSequence,
  respondWith,
  stallBody,
  startLoopbackServer,
} from '../support/loopbackServer.js';
import { startLoopbackSmtpServer } from '../support/loopbackSmtpServer.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const timeoutMs = 1000;

const acceptMessage = respondWith(200, { messages: [{ id: 'wamid.reply' }] });
const completeAnswer = respondWith(200, {
  choices: [
    { finish_reason: 'eos', message: { content: '```json\n{"reply":"Olá!","handover":false}\n```' } },
  ],
});

async function runJobRounds(roundCount: number) {
  for (let index = 0; index < roundCount; index++) await server.runJobs();
}

/** A lead writes once, and the real adapters call the two responders. */
async function startLeadChat({ whatsAppResponder = acceptMessage, modelResponder = completeAnswer }) {
  const whatsApp = await startLoopbackServer(whatsAppResponder);
  const model = await startLoopbackServer(modelResponder);
  Object.assign(server.adapters, {
    whatsAppSender: createCloudApiSender({ apiUrl: whatsApp.url, accessToken: 'token', timeoutMs }),
    languageModel: createChatCompletionsModel({ apiUrl: model.url, model: 'school-model', timeoutMs }),
  });
  const school = await createWhatsAppSchool(server);
  const sentAt = server.adapters.clock.getTime();
  const change = { messages: [createTextMessage({ from: SENDER_DIGITS, text: 'Oi', sentAt })] };
  await school.receiveChange(change);
  return { ...school, whatsApp, model, repeatWebhook: () => school.receiveChange(change) };
}

describe('WhatsApp', () => {
  test('a repeated webhook makes one model call and one reply', async () => {
    const { whatsApp, model, repeatWebhook } = await startLeadChat({});
    await repeatWebhook();
    expect([model.requests.length, whatsApp.requests.map(({ body }) => body.text.body)]).toEqual([
      1,
      ['Olá!'],
    ]);
  });

  test.each([
    ['a rate limit', respondWith(400, { error: { code: 130429 } })],
    ['a stalled body', stallBody],
    ['a dropped connection', dropConnection],
  ])('a reply is sent by the retry after %s', async (_label, failure) => {
    const { listItems } = await startLeadChat({
      whatsAppResponder: respondInSequence(failure, acceptMessage),
    });
    await runJobRounds(2);
    expect(await listItems('/messages')).toMatchObject([{ status: 'sent', attemptCount: 2 }]);
  });

  test('a lasting outage ends after four attempts', async () => {
    const { whatsApp, listItems } = await startLeadChat({
      whatsAppResponder: respondWith(503, 'Unavailable'),
    });
    await runJobRounds(5);
    expect(whatsApp.requests).toHaveLength(4);
    expect(await listItems('/messages')).toMatchObject([
      { status: 'not_sent', reason: 'service_unavailable' },
    ]);
  });

  test('a stalled attempt that is reported as delivered is not repeated', async () => {
    const { whatsApp, receiveStatus } = await startLeadChat({ whatsAppResponder: neverRespond });
    const id = whatsApp.requests[0].body.biz_opaque_callback_data;
    // The status must be applied before the retry, which runJobs would make due at once.
    await server.pool.query('UPDATE graphile_worker._private_jobs SET priority = 100');
    await receiveStatus({ id, providerMessageId: 'wamid.reply' }, 'delivered');
    expect(whatsApp.requests).toHaveLength(1);
  });

  test.each([
    [0, 'check the business account'],
    [131048, 'check the business account'],
    [132008, 'check its name and approval'],
  ])('error code %i raises the task to %s', async (code, expectedTitle) => {
    const { listItems } = await startLeadChat({ whatsAppResponder: respondWith(400, { error: { code } }) });
    expect(await listItems('/tasks')).toContainEqual(
      expect.objectContaining({ title: expect.stringContaining(expectedTitle) }),
    );
  });
});

describe('language model', () => {
  test.each([
    ['a refusal', respondWith(401, { error: 'invalid key' })],
    ['a stalled body', stallBody],
    ['no response', neverRespond],
  ])('%s raises a task and sends no reply', async (_label, modelResponder) => {
    const { whatsApp, listItems } = await startLeadChat({ modelResponder });
    expect([whatsApp.requests.length, (await listItems('/tasks')).length]).toEqual([0, 1]);
  });

  test('a server without json_schema answers the lead', async () => {
    const modelResponder = respondInSequence(
      respondWith(400, 'json_schema is not supported'),
      completeAnswer,
    );
    const { whatsApp } = await startLeadChat({ modelResponder });
    expect(whatsApp.requests).toHaveLength(1);
  });
});

describe('SMTP', () => {
  test.each(['refuse', 'stall'] as const)(
    'an invitation is delivered once after a first %s',
    async (failure) => {
      const smtp = await startLoopbackSmtpServer([failure]);
      const config = { SMTP_URL: smtp.createUrl(), MAIL_FROM: 'no-reply@school.example' };
      server.adapters.mailSender = createSmtpMailSender(config, timeoutMs);
      const { admin } = await createWhatsAppSchool(server);
      const email = `${failure}@example.com`;
      await readBody(admin.post('/users', { role: 'secretary', email, displayName: 'Clara' }));
      await runJobRounds(3);
      expect(smtp.deliveries.map(({ recipients }) => recipients)).toEqual([[email]]);
    },
  );
});
