import { describe, expect, test } from 'vitest';
import { recordTestReceipt } from '../../factories/finance.js';
import { loginAsRole } from '../../factories/users.js';
import { readPdfText } from '../../support/readPdf.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createInvoiceFixture, TODAY, YESTERDAY } from '../financeFixture.js';

const server = await startTestServer();

async function createTillFixture() {
  const { unit, admin, invoice } = await createInvoiceFixture(server);
  const secretary = await loginAsRole(server, unit.id, 'secretary', { displayName: 'Bia' });
  const takeMoney = (staff, amount, overrides = {}) =>
    recordTestReceipt(staff, invoice.payerId, amount, overrides);
  return { admin, secretary, takeMoney };
}

function closeTill(staff, countedAmount: string, overrides = {}) {
  return readBody(staff.post('/till-closings', { countedAmount, ...overrides }));
}

describe('closeTill', () => {
  test("compares the count with the float and the staff member's own cash", async () => {
    const { admin, secretary, takeMoney } = await createTillFixture();
    const refunded = await takeMoney(admin, '80');
    const voided = await takeMoney(admin, '7');
    await takeMoney(admin, '500', { method: 'card' });
    await takeMoney(admin, '11', { receivedOn: YESTERDAY });
    await takeMoney(secretary, '13');
    await readBody(admin.post(`/receipts/${refunded.id}/refunds`, { amount: '5', reason: 'Book' }));
    await readBody(admin.post(`/receipts/${voided.id}/void`, { reason: 'Typo' }));
    expect(await closeTill(admin, '104.50', { openingFloat: '50', cashRemoved: '20' })).toMatchObject({
      cashIn: '80.00',
      cashRefunded: '5.00',
      expectedAmount: '105.00',
      difference: '-0.50',
    });
  });

  test("ignores the void of a locked day's receipt", async () => {
    const { admin, takeMoney } = await createTillFixture();
    const { id } = await takeMoney(admin, '11', { receivedOn: YESTERDAY });
    await readBody(admin.patch('/settings', { lockedThrough: YESTERDAY }));
    await readBody(admin.post(`/receipts/${id}/void`, { reason: 'Typo' }));
    expect((await closeTill(admin, '0')).expectedAmount).toBe('0.00');
  });

  test('defaults openingFloat to that of the previous closing', async () => {
    const { secretary } = await createTillFixture();
    await closeTill(secretary, '50', { date: YESTERDAY, openingFloat: '50' });
    expect((await closeTill(secretary, '50')).openingFloat).toBe('50.00');
  });

  test('refuses a second count until an admin reopens the till', async () => {
    const { admin, secretary } = await createTillFixture();
    const { id } = await closeTill(secretary, '1');
    await secretary.post('/till-closings', { countedAmount: '2' }).expect(409);
    await secretary.delete(`/till-closings/${id}`).expect(403);
    await admin.delete(`/till-closings/${id}`).expect(204);
    expect((await closeTill(secretary, '2')).countedAmount).toBe('2.00');
  });

  test('is outdated by later cash, and can then be repeated', async () => {
    const { secretary, takeMoney } = await createTillFixture();
    await closeTill(secretary, '0');
    await takeMoney(secretary, '30');
    const { closings } = await readBody(secretary.get('/till-entries/totals'));
    expect(closings).toMatchObject([{ isOutdated: true, cashIn: '0.00' }]);
    expect(await closeTill(secretary, '30')).toMatchObject({ isOutdated: false, difference: '0.00' });
  });
});

test("a secretary cannot see a colleague's closing", async () => {
  const { admin, secretary } = await createTillFixture();
  const { id } = await closeTill(admin, '0');
  await secretary.get(`/till-closings/${id}/pdf`).expect(404);
  expect((await readBody(secretary.get('/till-entries/totals'))).closings).toEqual([]);
});

test('the PDF prints the count, the difference and the receipts', async () => {
  const { secretary, takeMoney } = await createTillFixture();
  await takeMoney(secretary, '30');
  const { id } = await closeTill(secretary, '28');
  expect(await readPdfText(await readBody(secretary.get(`/till-closings/${id}/pdf`)))).toMatch(
    /Bia.*Counted R\$28\.00 Difference .R\$2\.00.*Payment · Cash R\$30\.00/,
  );
});

describe('the payments of a period', () => {
  const period = { from: YESTERDAY, to: TODAY };

  test('are paged by date, whenever they were recorded', async () => {
    const { admin, takeMoney } = await createTillFixture();
    for (const receivedOn of [TODAY, YESTERDAY, '2027-03-08']) await takeMoney(admin, '10', { receivedOn });
    const firstPage = await readBody(admin.get('/till-entries').query({ ...period, limit: 1 }));
    const lastPage = await readBody(
      admin.get('/till-entries').query({ ...period, cursor: firstPage.nextCursor }),
    );
    expect([...firstPage.items, ...lastPage.items].map(({ date }) => date)).toEqual([TODAY, YESTERDAY]);
    expect((await readBody(admin.get('/payments/totals').query(period))).amount).toBe('20.00');
  });

  test.each(['/till-entries', '/till-entries/totals', '/payments'])(
    'are refused to a secretary at %s',
    async (path) => {
      const { secretary } = await createTillFixture();
      await secretary.get(path).query(period).expect(403);
    },
  );
});
