import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestDocument } from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** The payer has no account. */
async function remindPayer(contactFields) {
  const { admin } = await createTestSchool(server, { whatsappPhoneNumberId: randomUUID() });
  const student = await createTestStudent(admin, {
    guardian: { fullName: 'Paula Carvalho', ...contactFields },
  });
  const path = `/documents/${(await createTestDocument(admin, student.id)).id}`;
  await readBody(admin.post(`${path}/reminders`));
  await server.runJobs();
  await server.runJobs();
  return { getStatus: async () => (await readBody(admin.get(path))).status };
}

function acceptThroughLink(text: string) {
  const [path] = /\/contract\?token=\S+/.exec(text) ?? [];
  return createTestClient(server)
    .post(path)
    .type('form')
    .send({ fullName: 'Paula Carvalho', agreement: 'on' });
}

test("the link in a reminder's WhatsApp copy accepts the contract", async () => {
  const { getStatus } = await remindPayer({ phone: '11988880001' });
  const { content } = server.adapters.whatsAppSender.acceptedMessages.at(-1);
  await acceptThroughLink(content.parameters.join(' '));
  expect(await getStatus()).toBe('accepted');
});

test("the link in a reminder's email copy accepts the contract", async () => {
  const email = `${randomUUID()}@example.com`;
  const { getStatus } = await remindPayer({ email });
  const [message] = server.adapters.mailSender.getMessagesTo(email);
  await acceptThroughLink(message.text);
  expect(await getStatus()).toBe('accepted');
});
