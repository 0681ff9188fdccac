import { expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import { whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createFamily } from './familyFixture.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const EXPIRED_TOKEN_ERROR_CODE = 190;

/** A reminder for each child failed, and the fault has since been repaired. */
async function createFailures() {
  const family = await createFamily(server);
  server.adapters.whatsAppSender.errorCode = EXPIRED_TOKEN_ERROR_CODE;
  const brunoReminder = await family.sendReminder(family.bruno);
  const claraReminder = await family.sendReminder(family.clara);
  server.adapters.whatsAppSender.errorCode = null;
  const listFailedIds = async () => (await family.listItems('/messages?isFailed=true')).map(({ id }) => id);
  return { ...family, brunoReminder, claraReminder, listFailedIds };
}

test('a message that is sent again goes out and leaves the list', async () => {
  const { admin, brunoReminder, claraReminder, listFailedIds } = await createFailures();
  await readBody(admin.post(`/messages/${brunoReminder.id}/resend`));
  await server.runJobs();
  expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([{ id: brunoReminder.id }]);
  expect(await listFailedIds()).toEqual([claraReminder.id]);
});

test('a second resend gets 409 message_not_failed', async () => {
  const { admin, brunoReminder } = await createFailures();
  await readBody(admin.post(`/messages/${brunoReminder.id}/resend`));
  expect((await admin.post(`/messages/${brunoReminder.id}/resend`)).body.code).toBe('message_not_failed');
});

test('two concurrent requests to resend all send each message once', async () => {
  const { admin } = await createFailures();
  await Promise.all([1, 2].map(() => readBody(admin.post('/messages/resend'))));
  await server.runJobs();
  expect(server.adapters.whatsAppSender.acceptedMessages).toHaveLength(2);
});

test('a dismissed message is not among those that are sent again', async () => {
  const { admin, brunoReminder } = await createFailures();
  await readBody(admin.patch(`/messages/${brunoReminder.id}`, { isDismissed: true }));
  expect(await readBody(admin.post('/messages/resend'))).toEqual({ messageCount: 1 });
});

test('a reminder leaves the list when its debt is paid', async () => {
  const { admin, bruno, claraReminder, listFailedIds } = await createFailures();
  const [invoice] = (await readBody(admin.get(`/invoices?studentId=${bruno.id}`))).items;
  const [installment] = (await readBody(admin.get(`/invoices/${invoice.id}`))).installments;
  await recordTestPayment(admin, installment.id, installment.amountDue);
  expect(await listFailedIds()).toEqual([claraReminder.id]);
});

test('a reminder leaves the list when staff send a new one', async () => {
  const { admin, bruno, claraReminder, listFailedIds } = await createFailures();
  server.adapters.clock.setTime('2027-03-10T16:00:00Z');
  await readBody(admin.post(`/students/${bruno.id}/reminders`));
  expect(await listFailedIds()).toEqual([claraReminder.id]);
});
