import { describe, expect, test } from 'vitest';
import { createTestStudent } from '../../factories/people.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { YESTERDAY } from '../financeFixture.js';
import { createFamilyFixture } from './familyFixture.js';

const server = await startTestServer();

describe('recordReceipt', () => {
  test('settles the installments of siblings under one number', async () => {
    const { clara, createInvoice, payInvoices } = await createFamilyFixture(server, { lateFeePct: 2 });
    const invoices = [
      await createInvoice({ amount: '330', firstDueDate: YESTERDAY }),
      await createInvoice({ amount: '270' }, clara),
    ];
    expect(await payInvoices('606.60', invoices, { method: 'pix' })).toMatchObject({
      number: 1,
      payerName: 'Paula Carvalho',
      method: 'pix',
      payments: [
        { studentName: 'Bruno Carvalho', amount: '336.60', receiptNumber: 1 },
        { studentName: 'Clara Carvalho', amount: '270.00', receiptNumber: 1 },
      ],
    });
  });

  test('returns the receipt as it is then read', async () => {
    const { admin, createInvoice, payInvoices } = await createFamilyFixture(server);
    const receipt = await payInvoices('250', [await createInvoice({ amount: '200', installmentCount: 2 })]);
    expect(await readBody(admin.get(`/receipts/${receipt.id}`))).toEqual(receipt);
  });

  test('pays the selected installment before an older one', async () => {
    const { createInvoice, payInvoices } = await createFamilyFixture(server);
    await createInvoice({ firstDueDate: YESTERDAY });
    const newerInvoice = await createInvoice();
    expect((await payInvoices('100', [newerInvoice])).payments).toMatchObject([
      { invoiceId: newerInvoice.id },
    ]);
  });

  test("returns 400 for another payer's installment", async () => {
    const { admin, payerId, createInvoice } = await createFamilyFixture(server);
    const { installments } = await createInvoice({}, await createTestStudent(admin));
    const body = { payerId, amount: '100', method: 'cash', installmentIds: [installments[0].id] };
    expect((await admin.post('/receipts', body)).status).toBe(400);
  });

  test('returns 409 amount_changed when a colleague has settled the selection', async () => {
    const { admin, payerId, createInvoice, payInvoices } = await createFamilyFixture(server);
    const invoice = await createInvoice();
    await payInvoices('100', [invoice]);
    const installmentIds = [invoice.installments[0].id];
    const body = { payerId, amount: '100', method: 'cash', installmentIds, expectedAmount: '100' };
    expect((await admin.post('/receipts', body)).body.code).toBe('amount_changed');
  });

  test('applies two concurrent receipts of 60 on 100 without overpaying', async () => {
    const { createInvoice, recordReceipt, getBalance } = await createFamilyFixture(server);
    await createInvoice();
    await Promise.all([recordReceipt('60'), recordReceipt('60')]);
    expect(await getBalance()).toMatchObject({ unpaidAmount: '0.00', creditAmount: '20.00' });
  });
});

describe('excess', () => {
  test("goes to the payer's other installments, oldest first", async () => {
    const { clara, createInvoice, payInvoices } = await createFamilyFixture(server);
    const invoice = await createInvoice({ amount: '200', installmentCount: 2 });
    await createInvoice({ firstDueDate: '2027-04-20' }, clara);
    expect((await payInvoices('230', [invoice])).payments).toMatchObject([
      { dueDate: '2027-04-10', amount: '100.00', source: 'selected' },
      { dueDate: '2027-04-20', amount: '100.00', source: 'excess' },
      { dueDate: '2027-05-10', amount: '30.00', source: 'excess' },
    ]);
  });

  test('is stated by the preview', async () => {
    const { admin, payerId, createInvoice } = await createFamilyFixture(server, { lateFeePct: 2 });
    await createInvoice({ amount: '200', installmentCount: 2, firstDueDate: YESTERDAY });
    expect(await readBody(admin.post('/receipts/preview', { payerId, amount: '210' }))).toMatchObject({
      amountDue: '102.00',
      excessAmount: '100.00',
      creditAmount: '8.00',
      installments: [
        { isSelected: true, appliedAmount: '102.00' },
        { isSelected: false, appliedAmount: '100.00' },
      ],
    });
  });
});

describe('credit from 200 on 198', () => {
  async function createCreditFixture() {
    const fixture = await createFamilyFixture(server);
    await fixture.payInvoices('200', [await fixture.createInvoice({ amount: '198' })], {
      receivedOn: YESTERDAY,
    });
    return fixture;
  }

  test('is 2', async () => {
    const { getBalance } = await createCreditFixture();
    expect(await getBalance()).toMatchObject({ unpaidAmount: '0.00', creditAmount: '2.00' });
  });

  test('leaves 98 on the next installment of 100', async () => {
    const { clara, createInvoice } = await createCreditFixture();
    expect((await createInvoice({}, clara)).installments).toMatchObject([{ amountDue: '98.00' }]);
  });

  test('is revenue once, on the day received', async () => {
    const { createInvoice, getRevenue } = await createCreditFixture();
    await createInvoice();
    expect([await getRevenue(YESTERDAY), await getRevenue()]).toEqual(['200.00', '0.00']);
  });

  test('returns when the invoice that took it is cancelled', async () => {
    const { admin, createInvoice, getBalance } = await createCreditFixture();
    await readBody(admin.post(`/invoices/${(await createInvoice({ firstDueDate: YESTERDAY })).id}/cancel`));
    expect((await getBalance()).creditAmount).toBe('2.00');
  });
});

test('a cancelled invoice keeps the payments that selected it', async () => {
  const { admin, createInvoice, payInvoices, getBalance } = await createFamilyFixture(server);
  const invoice = await createInvoice();
  await payInvoices('60', [invoice]);
  await readBody(admin.post(`/invoices/${invoice.id}/cancel`));
  expect((await getBalance()).creditAmount).toBe('0.00');
});

test('the till counts a receipt over two installments once', async () => {
  const { admin, createInvoice, recordReceipt } = await createFamilyFixture(server);
  await createInvoice({ installmentCount: 2 });
  await recordReceipt('100');
  expect((await readBody(admin.get('/payments/totals'))).paymentCount).toBe(1);
});

test("a receipt that is all credit locks the unit's currency", async () => {
  const { unit, admin, recordReceipt } = await createFamilyFixture(server);
  await recordReceipt('10.50');
  expect((await admin.patch(`/units/${unit.id}`, { currency: 'JPY' })).body.code).toBe('currency_locked');
});
