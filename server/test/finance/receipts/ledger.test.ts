import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestCompany } from '../../factories/finance.js';
import { loginAsRole } from '../../factories/users.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { TODAY } from '../financeFixture.js';
import { sumBy, toAmount, toCents } from '../ledgerModel.js';
import { createFamilyFixture } from './familyFixture.js';
import { listInvoices, operationHandlers } from './ledgerOperations.js';

const server = await startTestServer();
const RECEIVED_DATES = ['2027-01-05', '2027-02-20', TODAY];

const operationArbitrary = fc.record({
  type: fc.constantFrom('receipt', 'receipt', 'refund', 'adjustment', ...Object.keys(operationHandlers)),
  targetIndex: fc.nat(100),
  cents: fc.noBias(fc.integer({ min: 300, max: 60_000 })),
  sharePct: fc.constantFrom(10, 60, 100),
  receivedOn: fc.constantFrom(...RECEIVED_DATES),
  dueDate: fc.constantFrom('2027-01-05', '2027-03-09', '2027-04-01'),
  // Sets the operation's one option, such as reopensDebt.
  isAlternative: fc.boolean(),
});

function sumCents(rows, field: string) {
  return sumBy(rows, (row) => toCents(row[field]));
}

function sumDebts(invoices) {
  return {
    unpaidAmount: toAmount(sumCents(invoices, 'amountDue') - sumCents(invoices, 'lateFee')),
    overdueAmount: toAmount(sumCents(invoices, 'overdueAmount')),
    lateFee: toAmount(sumCents(invoices, 'lateFee')),
  };
}

async function assertRevenue({ admin, entries, getRevenue }) {
  const sumEntries = (dates: string[]) =>
    sumBy(entries, ({ date, cents }) => (dates.includes(date) ? cents : 0));
  for (const date of RECEIVED_DATES) expect(toCents(await getRevenue(date))).toBe(sumEntries([date]));
  const report = await readBody(admin.get('/reports/finance').query({ from: '2027-01-01', to: TODAY }));
  expect(sumCents(report.currencies, 'revenue')).toBe(sumEntries(RECEIVED_DATES));
  const dashboard = await readBody(admin.get('/dashboard'));
  expect(sumCents(dashboard.currencies, 'revenue')).toBe(sumEntries([TODAY]));
}

function assertInvoiceTotals({ total, adjustedAmount, paidAmount, installments, adjustments, payments }) {
  expect(sumCents(installments, 'amount')).toBe(toCents(total));
  expect(sumCents(adjustments, 'amount')).toBe(toCents(adjustedAmount));
  expect(sumCents(payments, 'amount') - sumCents(payments, 'lateFeeAmount')).toBe(toCents(paidAmount));
}

/** All money is on an installment or is credit, and no payer has both credit and a debt. */
async function assertPayerBalances({ payerIds, entries, getBalance }, invoices) {
  let heldCents = sumBy(invoices, ({ payments }) => sumCents(payments, 'amount'));
  for (const payerId of payerIds) {
    const balance = await getBalance(payerId);
    expect(balance).toMatchObject(sumDebts(invoices.filter((invoice) => invoice.payerId === payerId)));
    expect(Math.min(toCents(balance.creditAmount), toCents(balance.unpaidAmount))).toBe(0);
    heldCents += toCents(balance.creditAmount);
  }
  expect(heldCents).toBe(sumBy(entries, ({ cents }) => cents));
}

async function assertStudentBalances({ admin, students }, invoices) {
  const { items } = await readBody(admin.get('/reports/delinquency'));
  for (const { id } of students) {
    const ownInvoices = invoices.filter(({ studentId }) => studentId === id);
    const ownItems = items.filter(({ studentId }) => studentId === id);
    expect(await readBody(admin.get(`/students/${id}/balance`))).toMatchObject(sumDebts(ownInvoices));
    expect(sumCents(ownItems, 'overdueAmount')).toBe(sumCents(ownInvoices, 'overdueAmount'));
    expect(sumCents(ownItems, 'lateFee')).toBe(sumCents(ownInvoices, 'lateFee'));
  }
}

async function createLedger() {
  const fixture = await createFamilyFixture(server, { lateFeePct: 2 });
  const students = [fixture.bruno, fixture.clara];
  const terms = { amount: '333.34', installmentCount: 3, firstDueDate: '2027-02-05' };
  for (const student of students) await fixture.createInvoice(terms, student);
  const payerIds = [fixture.payerId, (await createTestCompany(fixture.admin)).id];
  const guardian = await loginAsRole(server, fixture.unit.id, 'guardian', { guardianId: fixture.payerId });
  return { ...fixture, guardian, students, payerIds, receipts: [], entries: [] };
}

test('revenue and the invoice, payer, student and delinquency amounts agree after any operations', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 4, maxLength: 20, size: 'max' });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const ledger = await createLedger();
    for (const operation of operations) await operationHandlers[operation.type](ledger, operation);

    const invoices = await Promise.all((await listInvoices(ledger)).map(ledger.getInvoice));
    invoices.forEach(assertInvoiceTotals);
    await assertRevenue(ledger);
    await assertPayerBalances(ledger, invoices);
    await assertStudentBalances(ledger, invoices);
  });
  await fc.assert(property, { seed: 2027, numRuns: 50, endOnFailure: true });
}, 120_000);
