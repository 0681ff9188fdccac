import { describe, expect, test } from 'vitest';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { TODAY } from '../financeFixture.js';
import { createFamilyFixture, reason } from './familyFixture.js';

const server = await startTestServer();
const LAST_MONTH = '2027-02-02';

/** Installments of 340, the first of them paid on its due date last month. */
async function createPaidFixture(installmentCount = 1) {
  const fixture = await createFamilyFixture(server, { lateFeePct: 2 });
  const amount = String(340 * installmentCount);
  const invoice = await fixture.createInvoice({ amount, installmentCount, firstDueDate: LAST_MONTH });
  const payFirstInstallment = () => fixture.payInvoices('340', [invoice], { receivedOn: LAST_MONTH });
  const getRevenues = async () => [await fixture.getRevenue(LAST_MONTH), await fixture.getRevenue(TODAY)];
  return { ...fixture, invoice, receipt: await payFirstInstallment(), payFirstInstallment, getRevenues };
}

describe('a void', () => {
  test('leaves both months right when the receipt is entered again with its date', async () => {
    const { receipt, postCorrection, payFirstInstallment, getRevenues } = await createPaidFixture();
    await readBody(postCorrection(receipt, 'void'));
    await payFirstInstallment();
    expect(await getRevenues()).toEqual(['340.00', '0.00']);
  });

  test('returns the debt', async () => {
    const { receipt, postCorrection, getBalance } = await createPaidFixture();
    await readBody(postCorrection(receipt, 'void'));
    expect(await getBalance()).toMatchObject({ overdueAmount: '340.00', lateFee: '6.80' });
  });

  test('keeps the receipt with its number and the reason', async () => {
    const { receipt, postCorrection } = await createPaidFixture();
    expect(await readBody(postCorrection(receipt, 'void'))).toMatchObject({
      number: 1,
      status: 'voided',
      corrections: [{ kind: 'void', reason }],
      allowedCorrections: [],
    });
  });

  test("lets the payer's other credit settle the debt", async () => {
    const { receipt, postCorrection, payFirstInstallment, getBalance } = await createPaidFixture();
    await payFirstInstallment();
    await readBody(postCorrection(receipt, 'void'));
    expect(await getBalance()).toMatchObject({ unpaidAmount: '0.00', creditAmount: '0.00' });
  });

  test('is refused for a partly refunded receipt', async () => {
    const { receipt, postCorrection } = await createPaidFixture();
    await readBody(postCorrection(receipt, 'refunds', { amount: '100' }));
    expect((await postCorrection(receipt, 'void')).body.code).toBe('receipt_partly_refunded');
  });
});

describe('a forgiving refund', () => {
  test("lowers today's revenue", async () => {
    const { receipt, postCorrection, getRevenues } = await createPaidFixture();
    await readBody(postCorrection(receipt, 'refunds', { amount: '100' }));
    expect(await getRevenues()).toEqual(['340.00', '-100.00']);
  });

  test.each([
    ['100', '240.00'],
    ['340', '0.00'],
  ])('of %s lowers amount and paidAmount to %s, and nothing is owed', async (amount, expectedAmount) => {
    const { invoice, receipt, postCorrection, getInvoice } = await createPaidFixture();
    await readBody(postCorrection(receipt, 'refunds', { amount }));
    expect(await getInvoice(invoice)).toMatchObject({
      total: expectedAmount,
      amountDue: '0.00',
      installments: [{ amount: expectedAmount, paidAmount: expectedAmount, outstanding: false }],
    });
  });

  test('takes unspent credit, then the last installment', async () => {
    const { createInvoice, recordReceipt, postCorrection, getInvoice } = await createFamilyFixture(server);
    const invoice = await createInvoice({ amount: '200', installmentCount: 2 });
    await readBody(postCorrection(await recordReceipt('220'), 'refunds', { amount: '50' }));
    expect((await getInvoice(invoice)).installments).toMatchObject([
      { amount: '100.00' },
      { amount: '70.00' },
    ]);
  });

  test('of the late fee leaves the installment whole', async () => {
    const fixture = await createFamilyFixture(server, { lateFeePct: 2 });
    const invoice = await fixture.createInvoice({ firstDueDate: LAST_MONTH });
    await readBody(fixture.postCorrection(await fixture.recordReceipt('102'), 'refunds', { amount: '2' }));
    expect(await fixture.getInvoice(invoice)).toMatchObject({ total: '100.00', status: 'paid' });
  });

  test("is refused above the receipt's remainder", async () => {
    const { receipt, postCorrection } = await createPaidFixture();
    await readBody(postCorrection(receipt, 'refunds', { amount: '100' }));
    const { body } = await postCorrection(receipt, 'refunds', { amount: '240.01' });
    expect(body).toMatchObject({ code: 'refund_exceeds_receipt', details: { amount: '240.00' } });
  });
});

describe('340 paid twice', () => {
  test('shows the second receipt as excess', async () => {
    const { payFirstInstallment } = await createPaidFixture(2);
    expect((await payFirstInstallment()).excessAmount).toBe('340.00');
  });

  test('reopens the next month when the second is refunded as a mistake', async () => {
    const { invoice, payFirstInstallment, postCorrection, getInvoice } = await createPaidFixture(2);
    await readBody(
      postCorrection(await payFirstInstallment(), 'refunds', { amount: '340', reopensDebt: true }),
    );
    expect((await getInvoice(invoice)).installments).toMatchObject([
      { outstanding: false },
      { outstanding: true, amount: '340.00', paidAmount: '0.00' },
    ]);
  });
});

describe('a reversal', () => {
  test('takes only the remainder of a partly refunded receipt', async () => {
    const { receipt, postCorrection, getBalance, getRevenue } = await createPaidFixture();
    await readBody(postCorrection(receipt, 'refunds', { amount: '100' }));
    await readBody(postCorrection(receipt, 'reverse'));
    expect([(await getBalance()).unpaidAmount, await getRevenue()]).toEqual(['240.00', '-340.00']);
  });

  test('of one payment takes its whole receipt of 285.60', async () => {
    const { admin, createInvoice, recordReceipt, getRevenue } = await createFamilyFixture(server, {
      lateFeePct: 2,
    });
    for (const amount of ['200', '80']) await createInvoice({ amount, firstDueDate: LAST_MONTH });
    const { payments } = await recordReceipt('285.60');
    await readBody(admin.post(`/payments/${payments[0].id}/reverse`, { reason }));
    expect(await getRevenue()).toBe('0.00');
  });
});

describe('previewCorrection', () => {
  test.each([
    [{ kind: 'void' }, { effectiveOn: LAST_MONTH, reopenedAmount: '340.00' }],
    [
      { kind: 'refund', amount: '100' },
      { effectiveOn: TODAY, forgivenAmount: '100.00' },
    ],
    [{ kind: 'refund', amount: '100', reopensDebt: true }, { balance: { unpaidAmount: '100.00' } }],
    [{ kind: 'reversal' }, { effectiveOn: TODAY, reopenedAmount: '340.00' }],
  ])('states the effect of %j', async (body, expectedEffect) => {
    const { admin, receipt } = await createPaidFixture();
    const preview = await readBody(admin.post(`/receipts/${receipt.id}/correction-preview`, body));
    expect(preview).toMatchObject(expectedEffect);
  });

  test('changes nothing', async () => {
    const { admin, receipt } = await createPaidFixture();
    await readBody(admin.post(`/receipts/${receipt.id}/correction-preview`, { kind: 'void' }));
    expect(await readBody(admin.get(`/receipts/${receipt.id}`))).toEqual(receipt);
  });
});
