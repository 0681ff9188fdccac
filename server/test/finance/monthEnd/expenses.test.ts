import { describe, expect, test } from 'vitest';
import { repeatExpenses } from '../../../src/modules/finance/expenses/repeatService.js';
import { proofFile } from '../../factories/checkout.js';
import { uploadTestFile } from '../../factories/documents.js';
import { createTestExpense } from '../../factories/finance.js';
import { createTestSchool } from '../../factories/users.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { TODAY } from '../financeFixture.js';

const server = await startTestServer();

async function listDatesAfterJob(admin, date: string) {
  await repeatExpenses({ ...server.createContext(), now: new Date(`${date}T15:00:00Z`) });
  const { items } = await readBody(admin.get('/expenses'));
  return items.map((expense) => expense.date).reverse();
}

describe('a monthly expense', () => {
  test('is copied once a month, and returns to its day after a short month', async () => {
    const { admin } = await createTestSchool(server);
    await createTestExpense(admin, { date: '2027-03-31', repeatsMonthly: true });
    await listDatesAfterJob(admin, '2027-04-30');
    await listDatesAfterJob(admin, '2027-04-30');
    const expectedDates = ['2027-03-31', '2027-04-30', '2027-05-31', '2027-06-30'];
    expect(await listDatesAfterJob(admin, '2027-07-30')).toEqual(expectedDates);
  });

  test('does not fill in past months', async () => {
    const { admin } = await createTestSchool(server);
    const expense = await createTestExpense(admin, { date: '2026-11-05', repeatsMonthly: true });
    expect(expense.repeatsOn).toBe('2027-04-05');
  });

  test('can be stopped in a locked period', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestExpense(admin, { repeatsMonthly: true });
    await readBody(admin.patch('/settings', { lockedThrough: TODAY }));
    await readBody(admin.patch(`/expenses/${id}`, { repeatsMonthly: false }));
    expect(await listDatesAfterJob(admin, '2027-05-01')).toEqual([TODAY]);
  });
});

describe("an expense's photo", () => {
  async function createPhotoFixture() {
    const { admin } = await createTestSchool(server);
    const path = `/expenses/${(await createTestExpense(admin)).id}`;
    await uploadTestFile(admin, `${path}/photo`, proofFile);
    return { admin, path };
  }

  test('is returned as it was uploaded', async () => {
    const { admin, path } = await createPhotoFixture();
    expect(await readBody(admin.get(`${path}/photo`))).toEqual(proofFile.content);
  });

  test('must be an image', async () => {
    const { admin, path } = await createPhotoFixture();
    await uploadTestFile(admin, `${path}/photo`, { name: 'bill.png', content: Buffer.from('text') }).expect(
      400,
    );
  });

  test('is deleted with the expense', async () => {
    const { admin, path } = await createPhotoFixture();
    const { photoKey } = await readBody(admin.get(path));
    await admin.delete(path).expect(204);
    expect((await server.pool.query('SELECT FROM files WHERE key = $1', [photoKey])).rowCount).toBe(0);
  });

  test('cannot be removed in a locked period', async () => {
    const { admin, path } = await createPhotoFixture();
    await readBody(admin.patch('/settings', { lockedThrough: TODAY }));
    await admin.delete(`${path}/photo`).expect(409);
  });
});
