import { describe, expect, test } from 'vitest';
import { createTestPayer, proofFile, reportTestPayment, requestCheckout } from '../factories/checkout.js';
import { createPdfFile, uploadTestFile } from '../factories/documents.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { listTestNotifications } from '../factories/notifications.js';
import { TEST_PASSWORD } from '../factories/security.js';
import { updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getCheckout = ({ student, installmentId }) => readBody(requestCheckout(student, [installmentId]));
const listOpenNotices = async ({ admin }) =>
  (await readBody(admin.get('/payment-notices?status=open'))).items;
const getBalance = ({ admin, studentId }) => readBody(admin.get(`/payers/${studentId}/balance`));
const listTasks = async ({ admin }) => (await readBody(admin.get('/tasks'))).items;
const renegotiateInvoice = ({ admin, invoice }) =>
  readBody(admin.post(`/invoices/${invoice.id}/renegotiate`, { installmentCount: 2 }));

/** A transfer of 300.00 that was reported on 10 March 2027. */
async function createReportedPayment(invoiceOverrides = {}) {
  const payer = await createTestPayer(server, { amount: '300.00', ...invoiceOverrides });
  await updateTestSettings(server, payer.unit.id, { lateFeePct: 2 });
  const { id } = await reportTestPayment(payer.student, [payer.installmentId]);
  return { ...payer, noticePath: `/payment-notices/${id}` };
}

test('reporting a payment leaves the amount due unchanged', async () => {
  const payer = await createReportedPayment();
  expect(await getCheckout(payer)).toMatchObject({ amountDue: '300.00', noticeStatus: 'pending' });
});

test('a payment reported twice is one pending request', async () => {
  const { admin, student, installmentId } = await createReportedPayment();
  await reportTestPayment(student, [installmentId]);
  expect((await readBody(admin.get('/dashboard'))).pendingRequests).toMatchObject([
    { kind: 'payment', amount: '300.00', date: '2027-03-10' },
  ]);
});

describe('an open notice', () => {
  test.each([
    [
      'the desk takes 20 in cash',
      ({ admin, installmentId }) => recordTestPayment(admin, installmentId, '20'),
    ],
    [
      'the desk takes the whole amount',
      ({ admin, installmentId }) => recordTestPayment(admin, installmentId, '300'),
    ],
    ['the invoice is renegotiated', renegotiateInvoice],
  ])('stays on both sides when %s', async (_, changeDebt) => {
    const payer = await createReportedPayment();
    await changeDebt(payer);
    const { notices } = await readBody(payer.student.get('/portal/balance'));
    expect([await listOpenNotices(payer), notices]).toMatchObject([
      [{ amount: '300.00' }],
      [{ amount: '300.00' }],
    ]);
  });

  test('shows on the invoice that renegotiates its own', async () => {
    const payer = await createReportedPayment();
    const { id: invoiceId } = await renegotiateInvoice(payer);
    expect((await readBody(payer.admin.get('/pending-payments').query({ invoiceId }))).notices).toHaveLength(
      1,
    );
  });

  test("does not show on the payer's other invoices", async () => {
    const { admin, studentId } = await createReportedPayment();
    const { id: invoiceId } = await createTestInvoice(admin, studentId);
    expect((await readBody(admin.get('/pending-payments').query({ invoiceId }))).notices).toEqual([]);
  });

  test('shows on the delinquency list', async () => {
    const { admin } = await createReportedPayment({ firstDueDate: '2027-03-01' });
    expect((await readBody(admin.get('/reports/delinquency'))).items).toMatchObject([
      { hasOpenNotice: true },
    ]);
  });
});

describe('after a report of 200, a book invoice of 85', () => {
  async function createBookDebt() {
    const payer = await createReportedPayment({ amount: '200.00' });
    await payer.admin.put('/settings/payment-details', {
      currentPassword: TEST_PASSWORD,
      pixKey: 'school@example.com',
      pixCity: 'Santos',
    });
    const { installments } = await createTestInvoice(payer.admin, payer.studentId, { amount: '85.00' });
    return { ...payer, installmentIds: [payer.installmentId, installments[0].id] };
  }

  test("is Home's whole balance", async () => {
    const { student } = await createBookDebt();
    expect((await readBody(student.get('/portal/balance'))).balancesDue).toMatchObject([{ amount: '85.00' }]);
  });

  test('gets a Pix code for 85', async () => {
    const { student, installmentIds } = await createBookDebt();
    expect(await readBody(requestCheckout(student, installmentIds))).toMatchObject({
      pixCode: expect.stringContaining('540585.00'),
      noticeStatus: null,
    });
  });

  test('can be reported as a second transfer', async () => {
    const payer = await createBookDebt();
    await reportTestPayment(payer.student, payer.installmentIds);
    expect(await listOpenNotices(payer)).toMatchObject([{ amount: '200.00' }, { amount: '85.00' }]);
  });
});

describe('confirming', () => {
  test('records the reported amount and date, so a transfer made on time owes no fee', async () => {
    const payer = await createReportedPayment({ firstDueDate: '2027-03-10' });
    server.adapters.clock.setTime('2027-03-15T12:00:00Z');
    const receipt = await readBody(payer.admin.post(`${payer.noticePath}/confirm`));
    expect([receipt, await getBalance(payer)]).toMatchObject([
      { amount: '300.00', receivedOn: '2027-03-10', method: 'transfer' },
      { unpaidAmount: '0.00', lateFee: '0.00' },
    ]);
  });

  test("takes the bank's amount and date instead", async () => {
    const { admin, noticePath } = await createReportedPayment();
    const input = { amount: '250.00', receivedOn: '2027-03-08', method: 'pix' };
    expect(await readBody(admin.post(`${noticePath}/confirm`, input))).toMatchObject(input);
  });

  test('after a renegotiation pays the new invoice, with no task', async () => {
    const payer = await createReportedPayment();
    await renegotiateInvoice(payer);
    await readBody(payer.admin.post(`${payer.noticePath}/confirm`));
    expect([(await getBalance(payer)).unpaidAmount, await listTasks(payer)]).toEqual(['0.00', []]);
  });

  test('after the desk took cash gives credit and a task', async () => {
    const payer = await createReportedPayment();
    await recordTestPayment(payer.admin, payer.installmentId, '300');
    await readBody(payer.admin.post(`${payer.noticePath}/confirm`));
    expect([await getBalance(payer), await listTasks(payer)]).toMatchObject([
      { creditAmount: '300.00' },
      [{ title: 'Ana Ribeiro paid R$300.00 that was no longer due' }],
    ]);
  });

  test.each(['confirm', 'close', 'decline'])('after %s returns 409 notice_answered', async (action) => {
    const { admin, noticePath } = await createReportedPayment();
    await readBody(admin.post(`${noticePath}/${action}`));
    expect((await admin.post(`${noticePath}/confirm`)).body.code).toBe('notice_answered');
  });
});

test('closing a notice records no money', async () => {
  const payer = await createReportedPayment();
  await readBody(payer.admin.post(`${payer.noticePath}/close`));
  expect([await listOpenNotices(payer), (await getBalance(payer)).unpaidAmount]).toEqual([[], '300.00']);
});

describe('a declined notice', () => {
  test('is shown to the payer', async () => {
    const payer = await createReportedPayment();
    await payer.admin.post(`${payer.noticePath}/decline`);
    expect(await getCheckout(payer)).toMatchObject({
      noticeStatus: 'declined',
      notices: [{ status: 'declined' }],
    });
  });

  test('gives the payer a notification', async () => {
    const { admin, student, noticePath } = await createReportedPayment();
    await readBody(admin.post(`${noticePath}/decline`));
    expect(await listTestNotifications(student)).toMatchObject([
      { kind: 'payment_declined', text: expect.stringContaining('300.00') },
    ]);
  });

  test('is replaced by the next report', async () => {
    const payer = await createReportedPayment();
    await payer.admin.post(`${payer.noticePath}/decline`);
    await reportTestPayment(payer.student, [payer.installmentId]);
    expect((await getCheckout(payer)).notices).toMatchObject([{ status: 'open' }]);
  });
});

describe('the proof', () => {
  test('reaches staff unchanged', async () => {
    const { admin, student, noticePath } = await createReportedPayment();
    await readBody(uploadTestFile(student, `${noticePath}/proof`, proofFile));
    expect(await readBody(admin.get(`${noticePath}/proof`).responseType('blob'))).toEqual(proofFile.content);
  });

  test('must be a JPEG or a PNG', async () => {
    const { student, noticePath } = await createReportedPayment();
    const { body } = await uploadTestFile(student, `${noticePath}/proof`, await createPdfFile());
    expect(body.code).toBe('proof_unsupported');
  });

  test('deletes the file that it replaces', async () => {
    const { unit, student, noticePath } = await createReportedPayment();
    await readBody(uploadTestFile(student, `${noticePath}/proof`, proofFile));
    const { proofKey } = await readBody(uploadTestFile(student, `${noticePath}/proof`, proofFile));
    const files = await server.database
      .selectFrom('files')
      .select('key')
      .where('unitId', '=', unit.id)
      .execute();
    expect(files).toEqual([{ key: proofKey }]);
  });
});
