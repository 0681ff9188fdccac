import { describe, expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

/** 100.00 due yesterday at a 2% late fee, of which 60.00 was paid late. */
async function createPartlyPaidFixture() {
  const fixture = await createInvoiceFixture(server, { lateFeePct: 2, firstDueDate: YESTERDAY });
  await recordTestPayment(fixture.admin, fixture.installmentId, '60');
  return fixture;
}

describe('cancelInvoice', () => {
  async function createCancelledFixture() {
    const fixture = await createPartlyPaidFixture();
    await readBody(fixture.admin.post(`/invoices/${fixture.invoice.id}/cancel`));
    return fixture;
  }

  test('keeps the invoice visible with nothing due', async () => {
    const { getInvoice } = await createCancelledFixture();
    expect(await getInvoice()).toMatchObject({
      status: 'cancelled',
      amountDue: '0.00',
      installments: [{ status: 'pending', lateFee: '0.00', amountDue: '0.00' }],
    });
  });

  test('keeps its payments as revenue', async () => {
    const { getRevenue } = await createCancelledFixture();
    expect(await getRevenue()).toBe('60.00');
  });

  test('takes the student off the delinquency list', async () => {
    const { getDelinquency } = await createCancelledFixture();
    expect((await getDelinquency()).items).toEqual([]);
  });

  test('makes a payment return 409 invoice_cancelled', async () => {
    const { admin, installmentId } = await createCancelledFixture();
    const response = await admin.post(`/installments/${installmentId}/payments`, {
      amount: '1',
      method: 'cash',
    });
    expect([response.status, response.body.code]).toEqual([409, 'invoice_cancelled']);
  });

  test('records one activity when it is repeated', async () => {
    const { admin, invoice } = await createCancelledFixture();
    await readBody(admin.post(`/invoices/${invoice.id}/cancel`));
    const { items } = await readBody(admin.get('/activities'));
    expect(items.filter(({ type }) => type === 'invoice_cancelled')).toHaveLength(1);
  });
});

describe('changeDueDate', () => {
  test('removes the late fee when the new date has not passed', async () => {
    const { admin, installmentId } = await createPartlyPaidFixture();
    const invoice = await readBody(admin.patch(`/installments/${installmentId}`, { dueDate: '2027-03-20' }));
    expect(invoice.installments).toMatchObject([
      { dueDate: '2027-03-20', status: 'pending', amountDue: '40.00' },
    ]);
  });

  test('returns 409 installment_paid for a paid installment', async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    await recordTestPayment(admin, installmentId, '100');
    const response = await admin.patch(`/installments/${installmentId}`, { dueDate: '2027-05-10' });
    expect([response.status, response.body.code]).toEqual([409, 'installment_paid']);
  });
});

describe('renegotiateInvoice', () => {
  const terms = { installmentCount: 2, firstDueDate: '2027-04-05' };

  test('issues a linked invoice for the unpaid principal and the late fee', async () => {
    const { admin, invoice } = await createPartlyPaidFixture();
    expect(await readBody(admin.post(`/invoices/${invoice.id}/renegotiate`, terms))).toMatchObject({
      renegotiatedFromInvoiceId: invoice.id,
      total: '42.00',
      installments: [{ amount: '21.00', dueDate: '2027-04-05' }, { amount: '21.00' }],
    });
  });

  test.each([
    ['2027-06-15', '2027-06-15'],
    ['2027-02-15', '2027-04-10'],
  ])('on the default due day, starts a debt due %s on %s', async (firstDueDate, expectedDueDate) => {
    const { admin, invoice } = await createInvoiceFixture(server, { firstDueDate });
    const { installments } = await readBody(admin.post(`/invoices/${invoice.id}/renegotiate`, {}));
    expect(installments).toMatchObject([{ dueDate: expectedDueDate }]);
  });

  test('cancels the original and links it to the new invoice', async () => {
    const { admin, invoice, getInvoice } = await createPartlyPaidFixture();
    const { id } = await readBody(admin.post(`/invoices/${invoice.id}/renegotiate`, terms));
    expect(await getInvoice()).toMatchObject({ status: 'cancelled', renegotiatedToInvoiceId: id });
  });

  test('leaves out the late fee with waiveLateFees', async () => {
    const { admin, invoice } = await createPartlyPaidFixture();
    const path = `/invoices/${invoice.id}/renegotiation-preview`;
    expect((await readBody(admin.post(path, { ...terms, waiveLateFees: true }))).total).toBe('40.00');
  });

  test('keeps the original when the new plan is refused', async () => {
    const { admin, invoice, getInvoice } = await createPartlyPaidFixture();
    await admin.post(`/invoices/${invoice.id}/renegotiate`, { discount: '42' }).expect(400);
    expect((await getInvoice()).status).toBe('partial');
  });

  test('accepts one of two concurrent requests', async () => {
    const { admin, invoice } = await createPartlyPaidFixture();
    const responses = await Promise.all(
      [1, 2].map(() => admin.post(`/invoices/${invoice.id}/renegotiate`, terms)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('returns 409 invoice_paid when nothing is owed', async () => {
    const { admin, invoice, installmentId } = await createInvoiceFixture(server);
    await recordTestPayment(admin, installmentId, '100');
    const response = await admin.post(`/invoices/${invoice.id}/renegotiate`, terms);
    expect([response.status, response.body.code]).toEqual([409, 'invoice_paid']);
  });
});
