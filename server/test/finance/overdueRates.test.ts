import { describe, expect, test } from 'vitest';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, TODAY, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

describe('a change of lateFeePct', () => {
  test.each([
    [[2, 10], '102.00'],
    [[10], '110.00'],
    [[10, 2], '102.00'],
    [[2, 1, 10], '101.00'],
    [[2, null], '100.00'],
    [[2, null, 10], '100.00'],
    [[2, 0, 10], '100.00'],
    [[0, 10], '110.00'],
  ])('through %j leaves an overdue 100 owing %s', async (rates, expectedAmount) => {
    const { admin, getInstallment } = await createInvoiceFixture(server, { firstDueDate: YESTERDAY });
    for (const lateFeePct of rates) await readBody(admin.patch('/settings', { lateFeePct }));
    expect((await getInstallment()).amountDue).toBe(expectedAmount);
  });

  test('applies to an installment that falls overdue later', async () => {
    const { admin, getInstallment } = await createInvoiceFixture(server, {
      lateFeePct: 2,
      firstDueDate: TODAY,
    });
    await readBody(admin.patch('/settings', { lateFeePct: 10 }));
    server.adapters.clock.setTime('2027-03-11T12:00:00Z');
    expect((await getInstallment()).amountDue).toBe('110.00');
  });

  test('applies to a later invoice with a past due date', async () => {
    const { admin, student } = await createInvoiceFixture(server, { lateFeePct: 2 });
    await readBody(admin.patch('/settings', { lateFeePct: 10 }));
    const { installments } = await createTestInvoice(admin, student.id, { firstDueDate: YESTERDAY });
    expect(installments[0].amountDue).toBe('110.00');
  });

  test('does not raise the fee of an installment that a reversal reopens', async () => {
    const { admin, installmentId, getInstallment } = await createInvoiceFixture(server, {
      lateFeePct: 2,
      firstDueDate: YESTERDAY,
    });
    const payment = await recordTestPayment(admin, installmentId, '102');
    await readBody(admin.patch('/settings', { lateFeePct: 10 }));
    await readBody(admin.post(`/payments/${payment.id}/reverse`, { reason: 'Cheque bounced' }));
    expect((await getInstallment()).amountDue).toBe('102.00');
  });
});

describe('interest of 1 percent a month on 300, 15 days late', () => {
  async function createInterestFixture(overrides = {}) {
    const fixture = await createInvoiceFixture(server, {
      amount: '300',
      firstDueDate: '2027-02-23',
      ...overrides,
    });
    await readBody(fixture.admin.patch('/settings', { monthlyInterestPct: 1 }));
    return fixture;
  }

  test('is 1.50', async () => {
    const { getInstallment } = await createInterestFixture();
    expect(await getInstallment()).toMatchObject({ daysOverdue: 15, lateFee: '1.50', amountDue: '301.50' });
  });

  test('is added to the late fee on the delinquency list', async () => {
    const { getDelinquency } = await createInterestFixture({ lateFeePct: 2 });
    expect(await getDelinquency()).toMatchObject({
      items: [{ lateFee: '7.50' }],
      totals: [{ lateFee: '7.50' }],
    });
  });

  test.each([
    ['before the due date', '2027-02-20', '0.75'],
    ['5 days late', '2027-02-28', '1.00'],
  ])('stops on the half that was paid %s', async (_, receivedOn, expectedInterest) => {
    const { admin, installmentId, getInstallment } = await createInterestFixture();
    await recordTestPayment(admin, installmentId, '150', { receivedOn });
    expect((await getInstallment()).lateFee).toBe(expectedInterest);
  });

  test('stays 1.50 when the rate is raised', async () => {
    const { admin, getInstallment } = await createInterestFixture();
    await readBody(admin.patch('/settings', { monthlyInterestPct: 5 }));
    expect((await getInstallment()).lateFee).toBe('1.50');
  });
});
