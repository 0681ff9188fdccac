import { expect, test } from 'vitest';
import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createWhatsAppSchool, SENDER_DIGITS, SENDER_PHONE } from '../factories/whatsApp.js';
import { openAuthenticatedSocket } from '../support/liveSocket.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Three installments of 100.00. Two are overdue unless `firstDueDate` is later. */
async function createDebtor({ firstDueDate = '2027-02-05', ...studentOverrides } = {}) {
  const { admin } = await createWhatsAppSchool(server);
  const student = await createTestStudent(admin, { phone: SENDER_PHONE, ...studentOverrides });
  await createTestInvoice(admin, student.id, { amount: '300.00', installmentCount: 3, firstDueDate });
  return { admin, path: `/students/${student.id}/reminders` };
}

test('states the total overdue and the oldest due date', async () => {
  const { admin, path } = await createDebtor();
  expect((await readBody(admin.post(path))).text).toContain('R$200.00 open since 5 February 2027');
});

test('publishes a live event when its status changes', async () => {
  const { admin, path } = await createDebtor();
  const { id } = await readBody(admin.post(path));
  const { messages } = await openAuthenticatedSocket(server.url, admin);
  await server.runJobs();
  await expect
    .poll(() => messages)
    .toContainEqual(expect.objectContaining({ type: 'message', messageId: id }));
});

test('returns 409 nothing_overdue when no installment is overdue', async () => {
  const { admin, path } = await createDebtor({ firstDueDate: '2027-03-10' });
  expect((await admin.post(path)).body.code).toBe('nothing_overdue');
});

test('is logged as not_sent when the payer has no phone', async () => {
  const { admin, path } = await createDebtor({ phone: null });
  expect(await readBody(admin.post(path))).toMatchObject({ status: 'not_sent', reason: 'missing_phone' });
});

test('returns a link with the text when WhatsApp is not configured', async () => {
  server.adapters.whatsAppSender = null;
  const { admin, path } = await createDebtor({ fullName: 'Ana & Bia #1' });
  const { status, text, whatsappUrl } = await readBody(admin.post(path));
  const { pathname, searchParams } = new URL(whatsappUrl);
  expect([status, pathname, searchParams.get('text')]).toEqual([
    'opened_on_phone',
    `/${SENDER_DIGITS}`,
    text,
  ]);
});

test('the preview tells when the student was last reminded', async () => {
  const { admin, path } = await createDebtor();
  const { createdAt } = await readBody(admin.post(path));
  expect((await readBody(admin.get(`${path}/preview`))).lastRemindedAt).toBe(createdAt);
});
