import { expect, test, vi } from 'vitest';
import { createTestFaqEntry, createTestLead } from '../factories/leads.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const FAQ_QUESTION = 'Any Saturday classes?';
const TRANSIENT_ERROR_CODE = 131016;

async function createChat(leadOverrides = {}) {
  const school = await createWhatsAppSchool(server);
  const { admin } = school;
  await createTestFaqEntry(admin);
  const { id } = await createTestLead(admin, { phone: SENDER_PHONE, ...leadOverrides });
  return {
    ...school,
    id,
    getLead: () => readBody(admin.get(`/leads/${id}`)),
    sendReply: (text: string) => readBody(admin.post(`/conversations/${id}/messages`, { text })),
  };
}

function failNextAttempt() {
  vi.spyOn(server.adapters.whatsAppSender, 'send').mockResolvedValueOnce({
    accepted: false,
    reason: 'service_unavailable',
    errorCode: TRANSIENT_ERROR_CODE,
  });
}

test("a question that the assistant answered is not in staff's badge", async () => {
  const { admin, receiveMessage } = await createChat();
  await receiveMessage(FAQ_QUESTION);
  expect((await readBody(admin.get('/conversations/counts'))).badgeCount).toBe(0);
});

test("the assistant's reply is not retried after staff have answered", async () => {
  const { receiveMessage, sendReply } = await createChat();
  failNextAttempt();
  await receiveMessage(FAQ_QUESTION);
  await sendReply('Sofia here');
  await server.runJobs();
  expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([
    { content: { body: 'Sofia here' } },
  ]);
});

test('a retried reply is listed at the time when it went out', async () => {
  const { id, receiveMessage, listItems } = await createChat();
  failNextAttempt();
  await receiveMessage(FAQ_QUESTION);
  server.adapters.clock.setTime('2027-03-10T15:05:00Z');
  await server.runJobs();
  expect((await listItems(`/leads/${id}/interactions`))[0]).toMatchObject({
    byAi: true,
    at: '2027-03-10T15:05:00.000Z',
  });
});

test('a lost lead who writes returns to new', async () => {
  const { receiveMessage, getLead } = await createChat({ stage: 'lost' });
  await receiveMessage(FAQ_QUESTION);
  expect((await getLead()).stage).toBe('new');
});

test.each([
  ['logging a contact', 'interactions', { channel: 'call', text: 'Called back' }],
  ['converting the lead', 'convert', {}],
])('%s clears needsReply', async (_action, pathSegment, body) => {
  const { admin, id, receiveMessage, getLead } = await createChat();
  await receiveMessage('#fail');
  await readBody(admin.post(`/leads/${id}/${pathSegment}`, body));
  expect((await getLead()).needsReply).toBe(false);
});

test('a message that staff answer while the model runs does not need a reply', async () => {
  const { receiveMessage, sendReply, getLead } = await createChat();
  vi.spyOn(server.adapters.languageModel, 'answer').mockImplementationOnce(async () => {
    await sendReply('Sofia here');
    return { reply: 'Late answer', handover: false };
  });
  await receiveMessage(FAQ_QUESTION);
  expect((await getLead()).needsReply).toBe(false);
});

test("completing the handover task clears the conversation's needsReply", async () => {
  const { admin, receiveMessage, listItems } = await createChat();
  await receiveMessage('#fail');
  await readBody(admin.patch(`/tasks/${(await listItems('/tasks'))[0].id}`, { done: true }));
  expect(await listItems('/conversations')).toMatchObject([{ needsReply: false }]);
});
