import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import { recordPayment } from '../../src/modules/finance/payments/paymentService.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, TODAY, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

function postPayment(admin, installmentId: string, body: object) {
  return admin.post(`/installments/${installmentId}/payments`, { method: 'cash', ...body });
}

describe('recordPayment', () => {
  test.each([
    [TODAY, 'pending'],
    [YESTERDAY, 'overdue'],
  ])(
    'leaves 100 due %s %s and the invoice partial after 60 (acceptance check 4)',
    async (firstDueDate, status) => {
      const { admin, installmentId, getInvoice } = await createInvoiceFixture(server, { firstDueDate });
      await recordTestPayment(admin, installmentId, '60');
      expect(await getInvoice()).toMatchObject({
        status: 'partial',
        installments: [{ status, paidAmount: '60.00', amountDue: '40.00', paidAt: null }],
      });
    },
  );

  test('marks the invoice paid with its last installment', async () => {
    const { admin, invoice, getInvoice } = await createInvoiceFixture(server, { installmentCount: 2 });
    for (const { id, amount } of invoice.installments) await recordTestPayment(admin, id, amount);
    expect((await getInvoice()).status).toBe('paid');
  });

  test('stores receivedOn and the method on the paid installment', async () => {
    const { admin, installmentId, getInstallment } = await createInvoiceFixture(server);
    const { id } = await recordTestPayment(admin, installmentId, '100', {
      receivedOn: '2027-03-02',
      method: 'card',
    });
    expect(await getInstallment()).toMatchObject({
      status: 'paid',
      paidOn: '2027-03-02',
      method: 'card',
      lastPaymentId: id,
    });
  });

  test('returns 409 with amountDue for a larger amount', async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    const { status, body } = await postPayment(admin, installmentId, { amount: '100.01' });
    expect([status, body.code, body.details.amountDue]).toEqual([
      409,
      'payment_exceeds_amount_due',
      '100.00',
    ]);
  });

  test.each([
    [{ amount: '0' }, 'amount', 'too_small'],
    [{ amount: '-1' }, 'amount', 'invalid_format'],
    [{ amount: '0.001' }, 'amount', 'too_precise'],
    [{ amount: '1', receivedOn: '2027-03-11' }, 'receivedOn', 'future_date'],
  ])('returns 400 naming the field for %j', async (body, field, reason) => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    const response = await postPayment(admin, installmentId, body);
    expect([response.status, response.body.details.fields]).toEqual([400, [{ field, reason }]]);
  });

  test('records one of two concurrent payments of 60 on 100', async () => {
    const { admin, installmentId, getRevenue } = await createInvoiceFixture(server);
    const responses = await Promise.all(
      [1, 2].map(() => postPayment(admin, installmentId, { amount: '60' })),
    );
    expect([responses.map(({ status }) => status).sort(), await getRevenue()]).toEqual([[201, 409], '60.00']);
  });

  test('records one payment for concurrent and repeated requests with one Idempotency-Key', async () => {
    const { admin, installmentId, getInvoice } = await createInvoiceFixture(server);
    const sendRequest = () =>
      readBody(postPayment(admin, installmentId, { amount: '10' }).set('Idempotency-Key', 'key-1'));
    const payments = [...(await Promise.all([sendRequest(), sendRequest()])), await sendRequest()];
    expect((await getInvoice()).payments).toEqual([payments[0]]);
  });

  test('derives the invoice status from concurrent payments of its installments', async () => {
    const { admin, invoice, getInvoice } = await createInvoiceFixture(server, { installmentCount: 5 });
    await Promise.all(invoice.installments.map(({ id, amount }) => recordTestPayment(admin, id, amount)));
    expect((await getInvoice()).status).toBe('paid');
  });

  test('accepts a payment from an archived student', async () => {
    const { admin, student, installmentId } = await createInvoiceFixture(server);
    await readBody(admin.delete(`/people/${student.id}`));
    expect((await postPayment(admin, installmentId, { amount: '100' })).status).toBe(201);
  });

  test("attributes a student's online payment to no staff member", async () => {
    const { unit, admin, student, installmentId } = await createInvoiceFixture(server);
    const studentUser = await loginAsRole(server, unit.id, 'student', { personId: student.id });
    await runInTransaction(await studentUser.createContext(), (context) =>
      recordPayment(context, installmentId, { amount: '100', method: 'online', externalRef: 'charge-1' }),
    );
    const { items } = await readBody(admin.get('/payments'));
    expect(items).toMatchObject([{ method: 'online', externalRef: 'charge-1', recordedByName: null }]);
  });
});

describe('recordPayment with additionalInstallmentIds', () => {
  /** Pays two overdue installments of 100.00, each with a fee of 2.00, starting from the newer. */
  async function payTwoInstallments(amount: string) {
    const terms = { amount: '200', installmentCount: 2, firstDueDate: '2027-02-05', lateFeePct: 2 };
    const { admin, invoice, getInvoice } = await createInvoiceFixture(server, terms);
    const [older, newer] = invoice.installments;
    await recordTestPayment(admin, newer.id, amount, { additionalInstallmentIds: [older.id] });
    return getInvoice();
  }

  test('records one payment per installment under one receipt number', async () => {
    const { payments } = await payTwoInstallments('204');
    const expectedPayment = { amount: '102.00', lateFeeAmount: '2.00', receiptNumber: 1 };
    expect(payments).toMatchObject([expectedPayment, expectedPayment]);
  });

  test('settles the older installment and its fee before the newer', async () => {
    const { installments } = await payTwoInstallments('150');
    expect(installments.map(({ paidAmount }) => paidAmount)).toEqual(['100.00', '48.00']);
  });

  test('records nothing for an installment that the amount does not reach', async () => {
    const { payments } = await payTwoInstallments('30');
    expect(payments).toMatchObject([{ installmentNumber: 1, amount: '30.00' }]);
  });

  test("returns 400 for another student's installment", async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    const otherInvoice = await createTestInvoice(admin, (await createTestStudent(admin)).id);
    const body = { amount: '200', additionalInstallmentIds: [otherInvoice.installments[0].id] };
    expect((await postPayment(admin, installmentId, body)).status).toBe(400);
  });
});

describe('reversePayment', () => {
  async function createReversedFixture() {
    const fixture = await createInvoiceFixture(server, { lateFeePct: 2, firstDueDate: '2027-02-05' });
    const { admin, installmentId } = fixture;
    const payment = await recordTestPayment(admin, installmentId, '102', { receivedOn: '2027-02-28' });
    const reversal = await readBody(
      admin.post(`/payments/${payment.id}/reverse`, { reason: 'Wrong student' }),
    );
    return { ...fixture, payment, reversal };
  }

  test('reopens the installment with its late fee', async () => {
    const { getInvoice } = await createReversedFixture();
    expect(await getInvoice()).toMatchObject({
      status: 'open',
      installments: [
        { status: 'overdue', amountDue: '102.00', paidAt: null, method: null, lastPaymentId: null },
      ],
    });
  });

  test('keeps the payment and adds its negative with the reason', async () => {
    const { payment, getInvoice } = await createReversedFixture();
    expect((await getInvoice()).payments).toMatchObject([
      {
        amount: '-102.00',
        lateFeeAmount: '-2.00',
        reversesPaymentId: payment.id,
        reversalReason: 'Wrong student',
      },
      { ...payment, remainingAmount: '0.00', isReversed: true },
    ]);
  });

  test('reduces revenue on the day of the reversal', async () => {
    const { getRevenue } = await createReversedFixture();
    expect([await getRevenue('2027-02-28'), await getRevenue(TODAY)]).toEqual(['102.00', '-102.00']);
  });

  test.each(['payment', 'reversal'])('returns 409 for the %s of a reversed pair', async (record) => {
    const fixture = await createReversedFixture();
    const response = await fixture.admin.post(`/payments/${fixture[record].id}/reverse`, { reason: 'Again' });
    expect([response.status, response.body.code]).toEqual([409, 'payment_not_reversible']);
  });

  test('accepts one of two concurrent requests', async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    const { id } = await recordTestPayment(admin, installmentId, '100');
    const responses = await Promise.all(
      [1, 2].map(() => admin.post(`/payments/${id}/reverse`, { reason: 'Refund' })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});
