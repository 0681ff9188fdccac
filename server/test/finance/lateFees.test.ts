import { describe, expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, TODAY, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

function createOverdueFixture(overrides = {}) {
  return createInvoiceFixture(server, { lateFeePct: 2, firstDueDate: YESTERDAY, ...overrides });
}

test.each([
  ['2027-03-11T01:30:00Z', 'pending'],
  ['2027-03-11T03:00:00Z', 'overdue'],
])('an installment due on 10 March in São Paulo is, at %s, %s', async (instant, expectedStatus) => {
  const { getInstallment } = await createInvoiceFixture(server, { firstDueDate: TODAY });
  server.adapters.clock.setTime(instant);
  expect((await getInstallment()).status).toBe(expectedStatus);
});

describe('the late fee', () => {
  test('is zero while lateFeePct is unset', async () => {
    const { getInstallment } = await createOverdueFixture({ lateFeePct: null });
    expect(await getInstallment()).toMatchObject({ lateFee: '0.00', amountDue: '100.00' });
  });

  test.each([
    [1, YESTERDAY],
    [90, '2026-12-10'],
  ])('on 333.33 at 2 percent is 6.67 on day %i', async (daysOverdue, firstDueDate) => {
    const { getInstallment } = await createOverdueFixture({ amount: '333.33', firstDueDate });
    expect(await getInstallment()).toMatchObject({ daysOverdue, lateFee: '6.67', amountDue: '340.00' });
  });

  test.each([
    ['BRL', '100.25', '2.01'],
    ['JPY', '3325', '67'],
    ['KWD', '1.025', '0.021'],
  ])('is rounded half up to the scale of %s', async (currency, amount, expectedFee) => {
    const { getInstallment } = await createOverdueFixture({ amount, unitOverrides: { currency } });
    expect((await getInstallment()).lateFee).toBe(expectedFee);
  });

  test('stays outside amount, paidAmount and total, and inside revenue', async () => {
    const { admin, installmentId, getInvoice, getRevenue } = await createOverdueFixture();
    await recordTestPayment(admin, installmentId, '102');
    expect({ ...(await getInvoice()), revenue: await getRevenue() }).toMatchObject({
      total: '100.00',
      installments: [{ amount: '100.00', paidAmount: '100.00' }],
      revenue: '102.00',
    });
  });

  test.each([
    ['on time', YESTERDAY, '0.80'],
    ['late', TODAY, '2.00'],
  ])(
    'after 60 of 100 paid %s is on the principal unpaid at the due date',
    async (_, receivedOn, expectedFee) => {
      const { admin, installmentId, getInstallment } = await createOverdueFixture();
      await recordTestPayment(admin, installmentId, '60', { receivedOn });
      expect((await getInstallment()).lateFee).toBe(expectedFee);
    },
  );

  test('ignores an on-time payment that was reversed later', async () => {
    const { admin, installmentId, getInstallment } = await createOverdueFixture();
    const { id } = await recordTestPayment(admin, installmentId, '60', { receivedOn: YESTERDAY });
    await readBody(admin.post(`/payments/${id}/reverse`, { reason: 'Cheque bounced' }));
    expect((await getInstallment()).lateFee).toBe('2.00');
  });

  test('is not charged again when a reversal reopens the installment', async () => {
    const { admin, installmentId, getInstallment } = await createOverdueFixture();
    const { id } = await recordTestPayment(admin, installmentId, '60');
    await recordTestPayment(admin, installmentId, '42');
    await readBody(admin.post(`/payments/${id}/reverse`, { reason: 'Cheque bounced' }));
    expect(await getInstallment()).toMatchObject({ lateFee: '0.00', amountDue: '60.00' });
  });

  test('is not owed by a payment whose receivedOn is on time', async () => {
    const { admin, installmentId } = await createOverdueFixture();
    const body = { amount: '102', method: 'cash', receivedOn: YESTERDAY };
    const response = await admin.post(`/installments/${installmentId}/payments`, body);
    expect([response.status, response.body.details.amountDue]).toEqual([409, '100.00']);
  });
});

describe('a payment of the principal only', () => {
  test('marks the installment paid with nothing due', async () => {
    const { admin, installmentId, getInstallment } = await createOverdueFixture();
    await recordTestPayment(admin, installmentId, '100');
    expect(await getInstallment()).toMatchObject({ status: 'paid', amountDue: '0.00' });
  });

  test('records the waived fee as an activity', async () => {
    const { admin, installmentId } = await createOverdueFixture();
    await recordTestPayment(admin, installmentId, '100');
    const { items } = await readBody(admin.get('/activities'));
    expect(items.filter(({ type }) => type === 'late_fee_waived')).toMatchObject([
      { parameters: { amount: '2.00' } },
    ]);
  });
});

test.each([
  [{}, { lateFee: '2.00', amountDue: '102.00', waivedLateFee: '0.00', remainingAmount: '0.00' }],
  [{ amount: '100' }, { waivedLateFee: '2.00', remainingAmount: '0.00' }],
  [{ amount: '101.50' }, { waivedLateFee: '0.50', remainingAmount: '0.00' }],
  [{ amount: '60' }, { waivedLateFee: '0.00', remainingAmount: '42.00' }],
  [{ receivedOn: YESTERDAY }, { lateFee: '0.00', amountDue: '100.00' }],
])('previewPayment states the effect of %j', async (body, expectedPreview) => {
  const { admin, installmentId } = await createOverdueFixture();
  expect(await readBody(admin.post(`/installments/${installmentId}/payment-preview`, body))).toMatchObject(
    expectedPreview,
  );
});
