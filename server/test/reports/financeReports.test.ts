import { describe, expect, test } from 'vitest';
import { createTestExpense, recordTestPayment } from '../factories/finance.js';
import { createTestDebt, createTestRevenue } from '../factories/reports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function getMetrics(admin, path: string, query = {}) {
  return (await readBody(admin.get(`/reports/${path}`).query(query))).currencies[0];
}

describe('getFinanceReport', () => {
  test('gives revenue, expenses and net for every month of the period', async () => {
    const { admin } = await createTestSchool(server);
    await createTestRevenue(admin, '333.33', '2027-01-31');
    await createTestRevenue(admin, '0.10', '2027-03-01');
    await createTestRevenue(admin, '0.20', '2027-03-10');
    await createTestExpense(admin, { amount: '100.00', date: '2027-03-05' });
    expect(await getMetrics(admin, 'finance', { from: '2027-01-01' })).toMatchObject({
      revenue: '333.63',
      expenses: '100.00',
      net: '233.63',
      months: [
        { month: '2027-01-01', revenue: '333.33', expenses: '0.00', net: '333.33' },
        { month: '2027-02-01', revenue: '0.00', expenses: '0.00', net: '0.00' },
        { month: '2027-03-01', revenue: '0.30', expenses: '100.00', net: '-99.70' },
      ],
    });
  });

  test('counts a payment at 22:30 on 31 March in São Paulo in March', async () => {
    const { admin } = await createTestSchool(server);
    server.adapters.clock.setTime('2027-04-01T01:30:00Z');
    await createTestRevenue(admin, '250.00');
    const { months } = await getMetrics(admin, 'finance', { from: '2027-03-01', to: '2027-04-30' });
    expect(months.map((month) => month.revenue)).toEqual(['250.00', '0.00']);
  });

  test('subtracts a reversal from revenue', async () => {
    const { admin } = await createTestSchool(server);
    await createTestRevenue(admin, '70.00');
    const payment = await createTestRevenue(admin, '250.00');
    await readBody(admin.post(`/payments/${payment.id}/reverse`, { reason: 'Wrong student' }));
    expect((await getMetrics(admin, 'finance')).revenue).toBe('70.00');
  });

  test('sums expenses by category, the largest first', async () => {
    const { admin } = await createTestSchool(server);
    await createTestExpense(admin, { category: 'Rent', amount: '900.00' });
    await createTestExpense(admin, { category: 'Payroll', amount: '600.00' });
    await createTestExpense(admin, { category: 'Payroll', amount: '400.50' });
    expect((await getMetrics(admin, 'finance')).expenseCategories).toEqual([
      { category: 'Payroll', amount: '1000.50' },
      { category: 'Rent', amount: '900.00' },
    ]);
  });

  test('expects the unpaid part of installments that are neither overdue nor cancelled', async () => {
    const { admin } = await createTestSchool(server);
    await createTestDebt(admin, '11.00', '2027-03-09');
    await createTestDebt(admin, '22.00', '2027-03-10');
    await recordTestPayment(admin, (await createTestDebt(admin, '100.00', '2027-04-10')).id, '60.00');
    const cancelledDebt = await createTestDebt(admin, '33.00', '2027-04-10');
    await readBody(admin.post(`/invoices/${cancelledDebt.invoiceId}/cancel`, {}));
    expect((await getMetrics(admin, 'finance')).expectedMonths).toEqual([
      { month: '2027-03-01', amount: '22.00', installmentCount: 1 },
      { month: '2027-04-01', amount: '40.00', installmentCount: 1 },
    ]);
  });

  test('returns 400 for a period of more than 120 months', async () => {
    const { admin } = await createTestSchool(server);
    expect((await admin.get('/reports/finance?from=2017-03-01')).status).toBe(400);
  });
});

describe('getAgingReport', () => {
  test.each([
    [1, '2027-03-09', 0],
    [30, '2027-02-08', 0],
    [31, '2027-02-07', 1],
    [60, '2027-01-09', 1],
    [61, '2027-01-08', 2],
    [90, '2026-12-10', 2],
    [91, '2026-12-09', 3],
  ])('puts a debt %i days overdue (due %s) in bucket %i', async (_dayCount, dueDate, expectedIndex) => {
    const { admin } = await createTestSchool(server);
    await createTestDebt(admin, '100.00', dueDate);
    const { buckets } = await getMetrics(admin, 'delinquency/aging');
    expect(buckets.findIndex((bucket) => bucket.amount === '100.00')).toBe(expectedIndex);
  });

  test('totals unpaid principal and leaves out what is due today', async () => {
    const { admin } = await createTestSchool(server);
    await recordTestPayment(admin, (await createTestDebt(admin, '100.00', '2027-03-01')).id, '60.00');
    await createTestDebt(admin, '25.50', '2026-11-01');
    await createTestDebt(admin, '999.00', '2027-03-10');
    expect(await getMetrics(admin, 'delinquency/aging')).toMatchObject({ amount: '65.50', studentCount: 2 });
  });
});
