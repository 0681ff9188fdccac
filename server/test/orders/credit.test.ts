import { describe, expect, test } from 'vitest';
import { addTestCredit, createTestFranchise, getCreditBalance } from '../factories/orders.js';
import { createTestUnit } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** `unit` starts with a credit of 100, and `otherUnit` with none. */
async function setUpUnits(otherUnitOverrides = {}) {
  const { franchisor, admin, unit } = await createTestFranchise(server);
  const otherUnit = await createTestUnit(server, otherUnitOverrides);
  await addTestCredit(franchisor, unit.id, '100');
  return {
    franchisor,
    admin,
    unit,
    otherUnit,
    transferCredit: (amount: string, from = unit, to = otherUnit) =>
      franchisor.post(`/units/${from.id}/credit-transfers`, {
        toUnitId: to.id,
        amount,
        note: 'Shared purchase',
      }),
    getBalances: () => Promise.all([unit, otherUnit].map(({ id }) => getCreditBalance(franchisor, id))),
  };
}

describe('statement', () => {
  test('lists the newest transaction first, with the running balance', async () => {
    const { franchisor, admin, unit } = await setUpUnits();
    await addTestCredit(franchisor, unit.id, '-30.5');
    expect((await readBody(admin.get(`/units/${unit.id}/credit-transactions`))).items).toMatchObject([
      { amount: '-30.50', balanceAfter: '69.50' },
      { amount: '100.00', balanceAfter: '100.00' },
    ]);
  });

  test('keeps the running balance on a later page', async () => {
    const { franchisor, admin, unit } = await setUpUnits();
    await addTestCredit(franchisor, unit.id, '10');
    await addTestCredit(franchisor, unit.id, '1');
    const path = `/units/${unit.id}/credit-transactions?limit=1`;
    const { nextCursor: cursor } = await readBody(admin.get(path));
    expect((await readBody(admin.get(path).query({ cursor }))).items).toMatchObject([
      { balanceAfter: '110.00' },
    ]);
  });
});

test.each([
  ['amount', '0'],
  ['amount', '1.005'],
  ['note', ' '],
])('adjustCredit returns 400 for %s %j', async (field, value) => {
  const { franchisor, unit } = await setUpUnits();
  const body = { amount: '10', note: 'Bank transfer', [field]: value };
  const response = await franchisor.post(`/units/${unit.id}/credit-transactions`, body);
  expect(response.body.details.fields).toMatchObject([{ field }]);
});

describe('transferCredit', () => {
  test('moves the amount from one unit to the other', async () => {
    const { transferCredit, getBalances } = await setUpUnits();
    await transferCredit('40');
    expect(await getBalances()).toEqual(['60.00', '40.00']);
  });

  test('returns 409 with the shortfall when the source lacks credit', async () => {
    const { transferCredit } = await setUpUnits();
    expect((await transferCredit('130')).body).toMatchObject({
      code: 'insufficient_credit',
      details: { shortfallAmount: '30.00' },
    });
  });

  test('returns 409 between currencies', async () => {
    const { transferCredit } = await setUpUnits({ currency: 'EUR' });
    expect((await transferCredit('40')).body.code).toBe('credit_currency_mismatch');
  });

  test('returns 400 when toUnitId is the source', async () => {
    const { transferCredit, unit } = await setUpUnits();
    expect((await transferCredit('40', unit, unit)).status).toBe(400);
  });

  test('concurrent transfers in opposite directions all apply', async () => {
    const { franchisor, transferCredit, unit, otherUnit, getBalances } = await setUpUnits();
    await addTestCredit(franchisor, otherUnit.id, '100');
    await Promise.all([1, 2, 3].flatMap(() => [transferCredit('10'), transferCredit('1', otherUnit, unit)]));
    expect(await getBalances()).toEqual(['73.00', '127.00']);
  });
});
