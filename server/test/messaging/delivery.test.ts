import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedBackend } from '../support/waitForBlockedBackend.js';

const server = await startTestServer({ environment: whatsAppEnvironment });

const TRANSIENT_ERROR_CODE = 131016;
const UNDELIVERABLE_ERROR_CODE = 131026;

async function queueReminder() {
  const school = await createWhatsAppSchool(server);
  const student = await createTestStudent(school.admin, { phone: SENDER_PHONE });
  const invoice = await createTestInvoice(school.admin, student.id, { firstDueDate: '2027-03-01' });
  await readBody(school.admin.post(`/students/${student.id}/reminders`));
  const getMessage = async () => (await school.listItems('/messages'))[0];
  return { ...school, installmentId: invoice.installments[0].id, getMessage };
}

async function sendReminder() {
  const fixture = await queueReminder();
  await server.runJobs();
  return { ...fixture, sentMessage: server.adapters.whatsAppSender.acceptedMessages[0] };
}

async function runAllRetries() {
  for (let round = 0; round < 6; round++) await server.runJobs();
}

describe('attempts', () => {
  test('an accepted message is sent', async () => {
    const { getMessage } = await sendReminder();
    expect(await getMessage()).toMatchObject({ status: 'sent', attemptCount: 1, reason: null });
  });

  test('a transient failure makes four attempts, then not_sent with the reason', async () => {
    const { getMessage } = await queueReminder();
    server.adapters.whatsAppSender.errorCode = TRANSIENT_ERROR_CODE;
    await runAllRetries();
    expect(server.adapters.whatsAppSender.attempts).toHaveLength(4);
    expect(await getMessage()).toMatchObject({
      status: 'not_sent',
      reason: 'service_unavailable',
      attemptCount: 4,
    });
  });

  test('a permanent failure is not retried', async () => {
    const { getMessage } = await queueReminder();
    server.adapters.whatsAppSender.errorCode = UNDELIVERABLE_ERROR_CODE;
    await runAllRetries();
    expect(await getMessage()).toMatchObject({
      status: 'not_sent',
      reason: 'undeliverable',
      attemptCount: 1,
    });
  });

  test.each([
    [190, /business account/],
    [132001, /template/],
  ])('error code %i raises a task for staff', async (errorCode, expectedTitle) => {
    const { listItems } = await queueReminder();
    server.adapters.whatsAppSender.errorCode = errorCode;
    await server.runJobs();
    expect(await listItems('/tasks')).toMatchObject([{ title: expect.stringMatching(expectedTitle) }]);
  });

  test('a connection that drops while an accepted message is recorded does not send it again', async () => {
    await queueReminder();
    const { whatsAppSender } = server.adapters;
    const sendMessage = whatsAppSender.send.bind(whatsAppSender);
    const transaction = await server.database.startTransaction().execute();
    vi.spyOn(whatsAppSender, 'send').mockImplementationOnce(async (message) => {
      await sql`select from outbound_messages where id = ${message.id} for update`.execute(transaction);
      return sendMessage(message);
    });

    const firstRun = server.runJobs();
    await sql`select pg_terminate_backend(${await waitForBlockedBackend(server.database)})`.execute(
      transaction,
    );
    await transaction.commit().execute();
    await firstRun;
    await runAllRetries();

    expect(whatsAppSender.acceptedMessages).toHaveLength(1);
  });

  test('a reminder is dropped when the installment is paid before the attempt', async () => {
    const { admin, installmentId, getMessage } = await queueReminder();
    await recordTestPayment(admin, installmentId, '100.00');
    await server.runJobs();
    expect(await getMessage()).toMatchObject({ status: 'not_sent', reason: 'nothing_due', attemptCount: 0 });
  });

  test('a reminder states the balance at the time of the attempt', async () => {
    const { admin, installmentId, getMessage } = await queueReminder();
    await recordTestPayment(admin, installmentId, '60.00');
    await server.runJobs();
    expect((await getMessage()).text).toContain('R$40.00');
  });
});

describe('statuses', () => {
  test.each([
    [['delivered'], 'delivered'],
    [['read', 'delivered', 'sent'], 'read'],
    [['delivered', 'failed'], 'delivered'],
    [['failed', 'sent'], 'not_sent'],
    [['played'], 'sent'],
  ])('%j ends as %s', async (statuses, expectedStatus) => {
    const { receiveStatus, sentMessage, getMessage } = await sendReminder();
    for (const status of statuses) await receiveStatus(sentMessage, status);
    expect((await getMessage()).status).toBe(expectedStatus);
  });

  test('a status without callback data is matched by the provider message id', async () => {
    const { receiveStatus, sentMessage, getMessage } = await sendReminder();
    await receiveStatus({ ...sentMessage, id: undefined }, 'read');
    expect((await getMessage()).status).toBe('read');
  });

  test('a late permanent failure stores its reason', async () => {
    const { receiveStatus, sentMessage, getMessage } = await sendReminder();
    await receiveStatus(sentMessage, 'failed', UNDELIVERABLE_ERROR_CODE);
    expect(await getMessage()).toMatchObject({ status: 'not_sent', reason: 'undeliverable' });
  });

  test('a late transient failure is retried once, however often it is reported', async () => {
    const { receiveStatus, sentMessage, getMessage } = await sendReminder();
    for (const status of ['failed', 'sent', 'failed'])
      await receiveStatus(sentMessage, status, TRANSIENT_ERROR_CODE);
    await runAllRetries();
    expect(await getMessage()).toMatchObject({ status: 'sent', attemptCount: 2 });
  });

  test("a status for another unit's number changes nothing", async () => {
    const { sentMessage, getMessage } = await sendReminder();
    await (await createWhatsAppSchool(server)).receiveStatus(sentMessage, 'read');
    expect((await getMessage()).status).toBe('sent');
  });
});

test('listMessages filters by status', async () => {
  const { listItems } = await sendReminder();
  expect(await listItems('/messages?status=sent')).toHaveLength(1);
  expect(await listItems('/messages?status=not_sent')).toHaveLength(0);
});
