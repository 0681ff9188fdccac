import { describe, expect, test } from 'vitest';
import { createTestExpense } from '../factories/finance.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('createExpense', () => {
  test("stores the amount at the currency's scale, dated today", async () => {
    const { admin } = await createTestSchool(server);
    expect(await createTestExpense(admin, { amount: '12.5' })).toMatchObject({
      amount: '12.50',
      date: '2027-03-10',
    });
  });

  test("reuses the unit's spelling of a category", async () => {
    const { admin } = await createTestSchool(server);
    await createTestExpense(admin, { category: 'Salários' });
    expect((await createTestExpense(admin, { category: 'salarios' })).category).toBe('Salários');
  });

  test.each([
    ['0.00', 'too_small'],
    ['-1', 'invalid_format'],
    ['1.001', 'too_precise'],
    ['1000000000000', 'invalid_format'],
  ])('returns 400 for the amount %s', async (amount, reason) => {
    const { admin } = await createTestSchool(server);
    const response = await admin.post('/expenses', { category: 'Rent', amount });
    expect([response.status, response.body.details.fields]).toEqual([400, [{ field: 'amount', reason }]]);
  });
});

test('updateExpense keeps the fields that the request omits', async () => {
  const { admin } = await createTestSchool(server);
  const expense = await createTestExpense(admin, { note: 'March' });
  expect(await readBody(admin.patch(`/expenses/${expense.id}`, { amount: '10' }))).toEqual({
    ...expense,
    amount: '10.00',
  });
});

test('deleteExpense removes the expense', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestExpense(admin);
  await admin.delete(`/expenses/${id}`).expect(204);
  expect((await admin.get(`/expenses/${id}`)).status).toBe(404);
});

describe("a month's expenses", () => {
  async function createExpenses() {
    const { admin } = await createTestSchool(server);
    await createTestExpense(admin, { date: '2027-01-31' });
    await createTestExpense(admin, { date: '2027-02-01', amount: '0.10' });
    await createTestExpense(admin, { date: '2027-02-28', amount: '0.20' });
    await createTestExpense(admin, { date: '2027-02-10', amount: '80', category: 'Supplies' });
    await createTestExpense(admin, { date: '2027-03-01' });
    return admin;
  }

  test('are listed newest first for a category', async () => {
    const admin = await createExpenses();
    const { items } = await readBody(admin.get('/expenses').query({ month: '2027-02', category: 'Rent' }));
    expect(items.map(({ date }) => date)).toEqual(['2027-02-28', '2027-02-01']);
  });

  test('are totalled by category, largest first', async () => {
    const admin = await createExpenses();
    expect(await readBody(admin.get('/expenses/totals').query({ month: '2027-02' }))).toEqual({
      currency: 'BRL',
      amount: '80.30',
      byCategory: [
        { category: 'Supplies', amount: '80.00' },
        { category: 'Rent', amount: '0.30' },
      ],
    });
  });
});
