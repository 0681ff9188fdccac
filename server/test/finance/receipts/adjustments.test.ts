import { expect, test } from 'vitest';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createFamilyFixture, reason } from './familyFixture.js';

const server = await startTestServer();

/** One installment of 900 with 200 paid. */
async function createPartlyPaidFixture() {
  const fixture = await createFamilyFixture(server);
  const invoice = await fixture.createInvoice({ amount: '900' });
  const receipt = await fixture.payInvoices('200', [invoice]);
  const path = `/installments/${invoice.installments[0].id}`;
  const postAdjustment = (amount: string, overrides = {}) =>
    fixture.admin.post(`${path}/adjustments`, { amount, reason, ...overrides });
  return { ...fixture, invoice, receipt, path, postAdjustment };
}

test('900 with 200 paid and 100 off owes 600', async () => {
  const { postAdjustment } = await createPartlyPaidFixture();
  expect(await readBody(postAdjustment('100'))).toMatchObject({
    total: '800.00',
    adjustedAmount: '100.00',
    amountDue: '600.00',
    installments: [{ amount: '800.00' }],
    adjustments: [{ kind: 'discount', amount: '100.00', reason }],
  });
});

test("a write-off shows in the payer's history", async () => {
  const { admin, payerId, postAdjustment } = await createPartlyPaidFixture();
  await readBody(postAdjustment('700', { kind: 'write_off' }));
  expect((await readBody(admin.get(`/payers/${payerId}/history`))).items).toMatchObject([
    { kind: 'write_off', amount: '-700.00', reason },
    { kind: 'receipt', amount: '200.00', studentNames: ['Bruno Carvalho'] },
  ]);
});

test('going below what is paid gives credit', async () => {
  const { postAdjustment, getBalance } = await createPartlyPaidFixture();
  await readBody(postAdjustment('750'));
  expect(await getBalance()).toMatchObject({ unpaidAmount: '0.00', creditAmount: '50.00' });
});

test('money that was refunded does not become credit again', async () => {
  const { receipt, postCorrection, postAdjustment, getBalance } = await createPartlyPaidFixture();
  await readBody(postCorrection(receipt, 'refunds', { amount: '150' }));
  await readBody(postAdjustment('750'));
  expect((await getBalance()).creditAmount).toBe('50.00');
});

test('the preview states what the freed credit would settle', async () => {
  const { admin, path, createInvoice } = await createPartlyPaidFixture();
  await createInvoice({ amount: '80' });
  expect(await readBody(admin.post(`${path}/adjustment-preview`, { amount: '750' }))).toMatchObject({
    invoiceTotal: '150.00',
    creditAmount: '50.00',
    balance: { unpaidAmount: '30.00', creditAmount: '0.00' },
  });
});

test("more than the installment's amount is refused", async () => {
  const { postAdjustment } = await createPartlyPaidFixture();
  expect((await postAdjustment('900.01')).body.code).toBe('adjustment_exceeds_installment');
});

test('a cancelled invoice is refused', async () => {
  const { admin, invoice, postAdjustment } = await createPartlyPaidFixture();
  await readBody(admin.post(`/invoices/${invoice.id}/cancel`));
  expect((await postAdjustment('10')).body.code).toBe('invoice_cancelled');
});

test('undoing an adjustment restores the debt, and spends the credit that it had freed', async () => {
  const { admin, postAdjustment, getBalance } = await createPartlyPaidFixture();
  const { adjustments } = await readBody(postAdjustment('750'));
  await readBody(admin.post(`/adjustments/${adjustments[0].id}/undo`));
  expect(await getBalance()).toMatchObject({ unpaidAmount: '700.00', creditAmount: '0.00' });
});

test('an adjustment is undone once', async () => {
  const { admin, postAdjustment } = await createPartlyPaidFixture();
  const path = `/adjustments/${(await readBody(postAdjustment('100'))).adjustments[0].id}/undo`;
  await readBody(admin.post(path));
  expect((await admin.post(path)).body.code).toBe('adjustment_not_undoable');
});
