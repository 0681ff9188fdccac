import { describe, expect, test } from 'vitest';
import {
  createPayingGuardian,
  payTestInstallments,
  reportTestPayment,
  requestCheckout,
} from '../factories/checkout.js';
import { createTestInvoice } from '../factories/finance.js';
import { TEST_PASSWORD } from '../factories/security.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const getPortalBalance = (user) => readBody(user.get('/portal/balance'));

describe('a guardian of two children', () => {
  test('has one balance for both', async () => {
    const { guardian } = await createPayingGuardian(server);
    expect((await getPortalBalance(guardian)).balancesDue).toMatchObject([
      { amount: '300.00', studentNames: ['Bruno Carvalho', 'Clara Carvalho'] },
    ]);
  });

  test.each([
    ['2027-03-31', '300.00'],
    ['2027-04-01', '100.00'],
  ])('with one child overdue and the other due on %s owes %s in March', async (dueDate, expectedAmount) => {
    const { admin, guardian, installmentIds } = await createPayingGuardian(server, {
      firstDueDate: '2027-03-05',
    });
    await readBody(admin.patch(`/installments/${installmentIds[1]}`, { dueDate }));
    expect((await getPortalBalance(guardian)).balancesDue).toMatchObject([
      { amount: expectedAmount, overdueAmount: '100.00' },
    ]);
  });

  test('gets one Pix code for both', async () => {
    const { admin, guardian, installmentIds } = await createPayingGuardian(server);
    await admin.put('/settings/payment-details', {
      currentPassword: TEST_PASSWORD,
      pixKey: 'school@example.com',
      pixCity: 'Santos',
    });
    expect((await readBody(requestCheckout(guardian, installmentIds))).pixCode).toContain('5406300.00');
  });

  test('pays for both with one charge and one receipt', async () => {
    const { guardian, installmentIds } = await createPayingGuardian(server);
    const { receiptId } = await readBody(payTestInstallments(guardian, installmentIds));
    expect(await readBody(guardian.get(`/receipts/${receiptId}`))).toMatchObject({
      amount: '300.00',
      payments: [{ studentName: 'Bruno Carvalho' }, { studentName: 'Clara Carvalho' }],
    });
  });

  test('sees their credit', async () => {
    const { admin, guardian, guardianId } = await createPayingGuardian(server);
    await readBody(admin.post('/receipts', { payerId: guardianId, amount: '320', method: 'pix' }));
    expect((await getPortalBalance(guardian)).account).toEqual({ id: guardianId, creditAmount: '20.00' });
  });

  test("cannot pay two payers' installments together", async () => {
    const { admin, guardian, bruno, installmentIds } = await createPayingGuardian(server);
    const { installments } = await createTestInvoice(admin, bruno.id, { payerId: bruno.id });
    expect((await payTestInstallments(guardian, [installmentIds[0], installments[0].id])).status).toBe(400);
  });
});

describe('a student whose guardian pays', () => {
  test("sees their own balance, and not the guardian's account", async () => {
    const { student } = await createPayingGuardian(server);
    expect(await getPortalBalance(student)).toMatchObject({
      account: null,
      balancesDue: [{ amount: '100.00' }],
    });
  });

  test('is offered only their own installments', async () => {
    const { student, installmentIds } = await createPayingGuardian(server);
    const { installments } = await readBody(requestCheckout(student, [installmentIds[0]]));
    expect(installments).toMatchObject([{ id: installmentIds[0] }]);
  });

  test('pays their own installment, and gets its payment without the receipt', async () => {
    const { student, installmentIds } = await createPayingGuardian(server);
    expect(await readBody(payTestInstallments(student, [installmentIds[0]]))).toMatchObject({
      outcome: 'paid',
      paymentId: expect.any(String),
      receiptId: null,
    });
  });

  test('does not see a notice that also covers a sibling', async () => {
    const { guardian, student, installmentIds } = await createPayingGuardian(server);
    await reportTestPayment(guardian, installmentIds);
    expect(await getPortalBalance(student)).toMatchObject({
      notices: [],
      balancesDue: [{ noticeStatus: 'pending' }],
    });
  });

  test('gets 409 payment_in_progress while a charge for both children is unresolved', async () => {
    // FakePaymentGateway loses the first answer to a charge of 300.52.
    const { guardian, student, installmentIds } = await createPayingGuardian(server, { amount: '100.52' });
    await payTestInstallments(guardian, installmentIds);
    expect((await payTestInstallments(student, [installmentIds[0]])).body.code).toBe('payment_in_progress');
  });
});

describe('an invoice that a company pays', () => {
  async function createCompanyInvoice() {
    const family = await createPayingGuardian(server);
    const company = await readBody(family.admin.post('/payers', { name: 'Acme Ltda.' }));
    const { installments } = await createTestInvoice(family.admin, family.bruno.id, { payerId: company.id });
    return { ...family, companyInstallmentId: installments[0].id };
  }

  test("is not in the student's balance", async () => {
    const { student, guardianId } = await createCompanyInvoice();
    expect((await getPortalBalance(student)).balancesDue).toMatchObject([{ payerId: guardianId }]);
  });

  test('cannot be paid by the student', async () => {
    const { student, companyInstallmentId } = await createCompanyInvoice();
    expect((await payTestInstallments(student, [companyInstallmentId])).status).toBe(404);
  });
});
