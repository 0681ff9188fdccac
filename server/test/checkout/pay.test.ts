import { describe, expect, test } from 'vitest';
import { createAdapters } from '../../src/integrations/createAdapters.js';
import { createTestPayer } from '../factories/checkout.js';
import { recordTestPayment } from '../factories/finance.js';
import { updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const REFUSED_AMOUNT = '100.51';
const LOST_ANSWER_AMOUNT = '100.52';

const payInstallment = ({ student, installmentId }) => student.post(`/installments/${installmentId}/pay`);
const listPayments = async ({ admin, invoice }) =>
  (await readBody(admin.get(`/invoices/${invoice.id}`))).payments;
const listTaskTitles = async ({ admin }) =>
  (await readBody(admin.get('/tasks'))).items.map((task) => task.title);

test('an approved charge records an online payment with its external reference', async () => {
  const payer = await createTestPayer(server);
  await payInstallment(payer);
  expect(await listPayments(payer)).toMatchObject([
    { amount: '100.00', method: 'online', externalRef: expect.stringMatching(/^fake-/) },
  ]);
});

test('the charge includes the late fee', async () => {
  const payer = await createTestPayer(server, { amount: '333.33', firstDueDate: '2027-03-01' });
  await updateTestSettings(server, payer.unit.id, { lateFeePct: 2 });
  expect((await payInstallment(payer)).body).toMatchObject({ outcome: 'paid', amount: '340.00' });
});

test('a refused charge records no payment', async () => {
  const payer = await createTestPayer(server, { amount: REFUSED_AMOUNT });
  const { body } = await payInstallment(payer);
  expect([body.outcome, await listPayments(payer)]).toEqual(['refused', []]);
});

test('concurrent requests charge and record once', async () => {
  const payer = await createTestPayer(server);
  await Promise.all([payInstallment(payer), payInstallment(payer), payInstallment(payer)]);
  expect([
    server.adapters.paymentGateway.chargedAmountByKey.size,
    (await listPayments(payer)).length,
  ]).toEqual([1, 1]);
});

test('a paid installment returns 409 installment_paid', async () => {
  const payer = await createTestPayer(server);
  await payInstallment(payer);
  expect((await payInstallment(payer)).body.code).toBe('installment_paid');
});

test('the production adapters cannot settle an installment', async () => {
  const payer = await createTestPayer(server);
  server.adapters.paymentGateway = createAdapters(server.config).paymentGateway;
  const { body } = await payInstallment(payer);
  expect([body.code, await listPayments(payer)]).toEqual(['online_payment_unavailable', []]);
});

describe('when the gateway does not answer', () => {
  async function createUnknownAttempt() {
    const payer = await createTestPayer(server, { amount: LOST_ANSWER_AMOUNT, firstDueDate: '2027-03-01' });
    return { payer, outcome: (await payInstallment(payer)).body.outcome };
  }

  test('the outcome is unknown', async () => {
    expect((await createUnknownAttempt()).outcome).toBe('unknown');
  });

  test('the charge shows on its invoice', async () => {
    const { payer } = await createUnknownAttempt();
    const { body } = await payer.admin.get('/pending-payments').query({ invoiceId: payer.invoice.id });
    expect(body.unconfirmedCharges).toMatchObject([{ amount: LOST_ANSWER_AMOUNT }]);
  });

  test('the charge shows on the delinquency list', async () => {
    const { payer } = await createUnknownAttempt();
    const { items } = await readBody(payer.admin.get('/reports/delinquency'));
    expect(items).toMatchObject([{ hasUnconfirmedCharge: true }]);
  });

  test('one task tells staff', async () => {
    const { payer } = await createUnknownAttempt();
    await server.runJobs();
    expect(await listTaskTitles(payer)).toEqual(['Check an online payment of R$100.52 from Ana Ribeiro']);
  });

  test("a retry that gets an answer completes staff's task", async () => {
    const { payer } = await createUnknownAttempt();
    await payInstallment(payer);
    expect((await readBody(payer.admin.get('/tasks').query({ done: false }))).items).toEqual([]);
  });

  test('a retry resolves the same charge', async () => {
    const { payer } = await createUnknownAttempt();
    const { body } = await payInstallment(payer);
    expect([body.outcome, server.adapters.paymentGateway.chargedAmountByKey.size]).toEqual(['paid', 1]);
  });
});

test('a charge approved after staff took cash becomes credit with a task', async () => {
  const payer = await createTestPayer(server);
  server.adapters.paymentGateway.charge = async () => {
    await recordTestPayment(payer.admin, payer.installmentId, '100.00');
    return { status: 'approved', externalRef: 'charge-1' };
  };
  const { body } = await payInstallment(payer);
  const balance = await readBody(payer.admin.get(`/payers/${payer.studentId}/balance`));
  expect([body, balance, await listTaskTitles(payer)]).toMatchObject([
    { outcome: 'paid', surplusAmount: '100.00' },
    { creditAmount: '100.00' },
    ['Ana Ribeiro paid R$100.00 that was no longer due'],
  ]);
});

test('a repeat under the same Idempotency-Key returns the payment of the first request', async () => {
  const payer = await createTestPayer(server);
  const first = await readBody(payInstallment(payer).set('Idempotency-Key', 'key'));
  expect((await payInstallment(payer).set('Idempotency-Key', 'key')).body).toEqual(first);
});
