import { describe, expect, test } from 'vitest';
import { createTestExpense, recordTestPayment, recordTestReceipt } from '../../factories/finance.js';
import { loginAsRole } from '../../factories/users.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createInvoiceFixture, TODAY } from '../financeFixture.js';

const server = await startTestServer();

const DUE_DATE = '2027-02-10';
const LOCKED_THROUGH = '2027-02-28';
const expectedRefusal = { status: 409, body: { code: 'period_locked' } };

async function createLockFixture() {
  const fixture = await createInvoiceFixture(server, { firstDueDate: DUE_DATE, lateFeePct: 2 });
  const setLock = (lockedThrough: string | null = LOCKED_THROUGH) =>
    readBody(fixture.admin.patch('/settings', { lockedThrough }));
  return { ...fixture, payerId: fixture.invoice.payerId, setLock };
}

describe('a receipt dated in a locked period', () => {
  test('is refused with the first open date', async () => {
    const { admin, payerId, setLock } = await createLockFixture();
    await setLock();
    const body = { payerId, amount: '100', method: 'pix', receivedOn: LOCKED_THROUGH };
    expect(await admin.post('/receipts', body)).toMatchObject({
      status: 409,
      body: { code: 'period_locked', details: { lockedThrough: LOCKED_THROUGH, openDate: TODAY } },
    });
  });

  test("is refused by an installment's payment route", async () => {
    const { admin, installmentId, setLock } = await createLockFixture();
    await setLock();
    const body = { amount: '100', method: 'pix', receivedOn: DUE_DATE };
    expect(await admin.post(`/installments/${installmentId}/payments`, body)).toMatchObject(expectedRefusal);
  });

  test("is today's revenue with deferIfLocked, and owes no fee when it was paid on time", async () => {
    const { admin, payerId, setLock, getRevenue, getInvoice } = await createLockFixture();
    await setLock();
    const receipt = await recordTestReceipt(admin, payerId, '100', {
      receivedOn: DUE_DATE,
      deferIfLocked: true,
    });
    expect(receipt).toMatchObject({ receivedOn: TODAY, paidOn: DUE_DATE });
    expect([await getRevenue(DUE_DATE), await getRevenue(TODAY)]).toEqual(['0.00', '100.00']);
    expect((await getInvoice()).status).toBe('paid');
  });

  test('counts as paid on time in the fee of the remainder', async () => {
    const { admin, installmentId, payerId, setLock } = await createLockFixture();
    await setLock();
    await recordTestPayment(admin, installmentId, '50', { receivedOn: DUE_DATE, deferIfLocked: true });
    expect((await readBody(admin.get(`/payers/${payerId}/balance`))).lateFee).toBe('1.00');
  });

  test('is voided today', async () => {
    const { admin, payerId, setLock, getRevenue } = await createLockFixture();
    const { id } = await recordTestReceipt(admin, payerId, '100', { receivedOn: DUE_DATE });
    await setLock();
    await readBody(admin.post(`/receipts/${id}/void`, { reason: 'Typo' }));
    expect([await getRevenue(DUE_DATE), await getRevenue(TODAY)]).toEqual(['100.00', '-100.00']);
  });

  test('is deferred to tomorrow when today is locked', async () => {
    const { admin, payerId, setLock } = await createLockFixture();
    await setLock(TODAY);
    const receipt = await recordTestReceipt(admin, payerId, '102', { deferIfLocked: true });
    expect(receipt).toMatchObject({ receivedOn: '2027-03-11', paidOn: TODAY });
  });
});

test('deferIfLocked keeps a date that is open', async () => {
  const { admin, payerId, setLock } = await createLockFixture();
  await setLock();
  const receipt = await recordTestReceipt(admin, payerId, '102', {
    receivedOn: '2027-03-01',
    deferIfLocked: true,
  });
  expect(receipt).toMatchObject({ receivedOn: '2027-03-01', paidOn: null });
});

describe('an expense', () => {
  test.each([
    ['created in', (admin) => admin.post('/expenses', { category: 'Rent', amount: '1', date: DUE_DATE })],
    ['edited in', (admin, lockedId) => admin.patch(`/expenses/${lockedId}`, { amount: '1' })],
    ['moved out of', (admin, lockedId) => admin.patch(`/expenses/${lockedId}`, { date: TODAY })],
    ['moved into', (admin, _lockedId, openId) => admin.patch(`/expenses/${openId}`, { date: DUE_DATE })],
    ['deleted from', (admin, lockedId) => admin.delete(`/expenses/${lockedId}`)],
  ])('cannot be %s a locked period', async (_action, sendRequest) => {
    const { admin, setLock } = await createLockFixture();
    const lockedExpense = await createTestExpense(admin, { date: DUE_DATE });
    const openExpense = await createTestExpense(admin);
    await setLock();
    expect(await sendRequest(admin, lockedExpense.id, openExpense.id)).toMatchObject(expectedRefusal);
  });
});

describe('lockedThrough', () => {
  test('cannot be after today', async () => {
    const { admin } = await createLockFixture();
    await admin.patch('/settings', { lockedThrough: '2027-03-11' }).expect(400);
  });

  test('cannot be changed by a secretary', async () => {
    const { unit } = await createLockFixture();
    const secretary = await loginAsRole(server, unit.id, 'secretary');
    await secretary.patch('/settings', { lockedThrough: null }).expect(403);
  });

  test('logs each change', async () => {
    const { admin, setLock } = await createLockFixture();
    for (const date of [LOCKED_THROUGH, LOCKED_THROUGH, '2027-01-31', null]) await setLock(date);
    const { items } = await readBody(admin.get('/activities'));
    expect(items.filter(({ type }) => type.startsWith('period_'))).toMatchObject([
      { type: 'period_lock_removed' },
      { type: 'period_unlocked', parameters: { date: '2027-02-01' } },
      { type: 'period_locked', parameters: { date: LOCKED_THROUGH } },
    ]);
  });
});
