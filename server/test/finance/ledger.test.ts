import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestInvoice } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, TODAY } from './financeFixture.js';
import {
  getFeeCents,
  getInvoiceStatus,
  getOverdueCents,
  getPaidCents,
  getRevenueCents,
  getUnpaidCents,
  LATE_FEE_PCT,
  sumBy,
  toAmount,
  toCents,
  type ModelInstallment,
} from './ledgerModel.js';

const server = await startTestServer();
const RECEIVED_DATES = ['2027-01-05', '2027-02-20', TODAY];

const invoiceArbitrary = fc.record({
  amount: fc.integer({ min: 300, max: 200_000 }).map(toAmount),
  installmentCount: fc.integer({ min: 1, max: 3 }),
  firstDueDate: fc.constantFrom('2027-01-05', '2027-02-10', '2027-03-09', '2027-04-01'),
});

const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 10, arbitrary: fc.constant('pay') },
    { weight: 4, arbitrary: fc.constant('reverse') },
    { weight: 1, arbitrary: fc.constant('cancel') },
  ),
  targetIndex: fc.nat(100),
  amountKind: fc.constantFrom('third', 'third', 'principal', 'amountDue', 'excess'),
  receivedOn: fc.constantFrom(...RECEIVED_DATES),
});

async function applyPayment(
  admin,
  installments: ModelInstallment[],
  { targetIndex, amountKind, receivedOn },
) {
  const installment = installments[targetIndex % installments.length];
  const unpaidCents = getUnpaidCents(installment);
  const dueCents = unpaidCents + getFeeCents(installment, receivedOn);
  const centsByKind = {
    third: Math.floor(installment.amount / 3),
    principal: unpaidCents,
    amountDue: dueCents,
    excess: dueCents + 1,
  };
  const cents = Math.max(1, centsByKind[amountKind]);
  const { body } = await admin
    .post(`/installments/${installment.id}/payments`, { amount: toAmount(cents), method: 'cash', receivedOn })
    .expect(cents <= dueCents ? 201 : 409);
  if (cents > dueCents) return;
  const principal = Math.min(cents, unpaidCents);
  installment.payments.push({
    id: body.id,
    principal,
    fee: cents - principal,
    receivedOn,
    isReversed: false,
  });
}

async function applyReversal(admin, installments: ModelInstallment[], { targetIndex }) {
  const payments = installments.flatMap((installment) => installment.payments);
  const payment = payments[targetIndex % payments.length];
  if (!payment) return;
  await admin
    .post(`/payments/${payment.id}/reverse`, { reason: 'Mistake' })
    .expect(payment.isReversed ? 409 : 201);
  payment.isReversed = true;
}

async function applyCancellation(admin, installments: ModelInstallment[], { targetIndex }) {
  const { invoiceId } = installments[targetIndex % installments.length];
  await admin.post(`/invoices/${invoiceId}/cancel`).expect(200);
  for (const installment of installments) installment.isCancelled ||= installment.invoiceId === invoiceId;
}

const operationHandlers = { pay: applyPayment, reverse: applyReversal, cancel: applyCancellation };

function getExpectedAmounts(installments: ModelInstallment[]) {
  return {
    overdueAmount: toAmount(sumBy(installments, (installment) => getOverdueCents(installment, TODAY))),
    lateFee: toAmount(sumBy(installments, (installment) => getFeeCents(installment, TODAY))),
  };
}

function getExpectedLedger(invoiceIds: string[], installments: ModelInstallment[]) {
  const amounts = getExpectedAmounts(installments);
  return {
    invoices: invoiceIds.map((id) => {
      const ownInstallments = installments.filter(({ invoiceId }) => invoiceId === id);
      const paidAmount = toAmount(sumBy(ownInstallments, getPaidCents));
      return {
        status: getInvoiceStatus(ownInstallments),
        paidAmount,
        ...getExpectedAmounts(ownInstallments),
      };
    }),
    balance: { unpaidAmount: toAmount(sumBy(installments, getUnpaidCents)), ...amounts },
    delinquentStudents: amounts.overdueAmount === '0.00' ? [] : [amounts],
    revenueCents: sumBy(installments, getRevenueCents),
  };
}

async function readLedger({ admin, student, getDelinquency, getRevenue }) {
  const dailyRevenues = await Promise.all(RECEIVED_DATES.map((date) => getRevenue(date)));
  return {
    invoices: (await readBody(admin.get('/invoices'))).items.reverse(),
    balance: await readBody(admin.get(`/students/${student.id}/balance`)),
    delinquentStudents: (await getDelinquency()).items,
    revenueCents: sumBy(dailyRevenues, toCents),
  };
}

test('invoices, the balance, delinquency and revenue agree after any payments, reversals and cancellations', async () => {
  const property = fc.asyncProperty(
    invoiceArbitrary,
    invoiceArbitrary,
    fc.array(operationArbitrary, { minLength: 1, maxLength: 16, size: 'max' }),
    async (firstTerms, secondTerms, operations) => {
      const fixture = await createInvoiceFixture(server, { ...firstTerms, lateFeePct: LATE_FEE_PCT });
      const invoices = [
        fixture.invoice,
        await createTestInvoice(fixture.admin, fixture.student.id, secondTerms),
      ];
      const installments = invoices
        .flatMap((invoice) => invoice.installments)
        .map((row) => ({ ...row, amount: toCents(row.amount), isCancelled: false, payments: [] }));

      for (const operation of operations)
        await operationHandlers[operation.type](fixture.admin, installments, operation);

      const invoiceIds = invoices.map(({ id }) => id);
      expect(await readLedger(fixture)).toMatchObject(getExpectedLedger(invoiceIds, installments));
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 60 });
}, 120_000);
