import { expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, TODAY, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

/** Pays `paidAmount` of the first of two installments of 100.00, applies `action`, then reverses the payment. */
async function reversePaymentAfter(action: 'renegotiate' | 'cancel', paidAmount: string, overrides = {}) {
  const terms = { amount: '200', installmentCount: 2, firstDueDate: YESTERDAY, ...overrides };
  const { admin, student, invoice, installmentId } = await createInvoiceFixture(server, terms);
  const payment = await recordTestPayment(admin, installmentId, paidAmount);
  await readBody(admin.post(`/invoices/${invoice.id}/${action}`, {}));
  await readBody(admin.post(`/payments/${payment.id}/reverse`, { reason: 'Transfer bounced' }));
  return {
    balance: await readBody(admin.get(`/students/${student.id}/balance`)),
    newestInvoice: (await readBody(admin.get('/invoices'))).items[0],
  };
}

test('the student owes the whole original total again', async () => {
  const { balance } = await reversePaymentAfter('renegotiate', '60');
  expect(balance.unpaidAmount).toBe('200.00');
});

test('the reversed amount, late fee included, is due today on an invoice that names its source', async () => {
  const { newestInvoice } = await reversePaymentAfter('renegotiate', '102', { lateFeePct: 2 });
  expect(newestInvoice).toMatchObject({
    kind: 'tuition',
    items: [{ description: 'Reversed payment of invoice 1' }],
    installments: [{ amount: '102.00', dueDate: TODAY }],
  });
});

test('a reversed advance payment keeps its future due date', async () => {
  const { newestInvoice } = await reversePaymentAfter('renegotiate', '60', { firstDueDate: '2027-05-10' });
  expect(newestInvoice.installments).toMatchObject([{ amount: '60.00', dueDate: '2027-05-10' }]);
});

test('nothing is owed when the invoice was cancelled without a renegotiation', async () => {
  const { balance } = await reversePaymentAfter('cancel', '60');
  expect(balance.unpaidAmount).toBe('0.00');
});
