import { expect, test } from 'vitest';
import {
  addTestCredit,
  createTestCatalogueItem,
  createTestFranchise,
  createTestOrder,
  createTestOrderGroup,
} from '../factories/orders.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Two units' submitted orders, for 5 and 3 copies of one title. */
async function setUpOrders(secondUnitOverrides = {}) {
  const { franchisor, admin } = await createTestFranchise(server);
  const secondSchool = await createTestSchool(server, { name: 'Santos', ...secondUnitOverrides });
  const { id: catalogueItemId } = await createTestCatalogueItem(franchisor);
  const orders = [
    await createTestOrder({ franchisor, admin }, 'submitted', { catalogueItemId, qty: 5 }),
    await createTestOrder({ franchisor, admin: secondSchool.admin }, 'submitted', {
      catalogueItemId,
      qty: 3,
    }),
  ];
  return {
    franchisor,
    orders,
    catalogueItemId,
    body: { name: 'March', orderIds: orders.map(({ id }) => id) },
  };
}

async function setUpGroup() {
  const { franchisor, orders, catalogueItemId, body } = await setUpOrders();
  const group = await createTestOrderGroup(franchisor, orders);
  const path = `/order-groups/${group.id}`;
  const priceGroup = (unitPrice: string) =>
    readBody(franchisor.post(`${path}/price`, { lines: [{ catalogueItemId, unitPrice }] }));
  return { franchisor, orders, group, path, body, priceGroup };
}

test('a group sums the quantity per title', async () => {
  expect((await setUpGroup()).group.lines).toMatchObject([{ qty: 8, unitPrice: null }]);
});

test('createOrderGroup returns 409 for orders in two currencies', async () => {
  const { franchisor, body } = await setUpOrders({ currency: 'EUR' });
  expect((await franchisor.post('/order-groups', body)).body.code).toBe('credit_currency_mismatch');
});

test('createOrderGroup returns 409 for an order that is already grouped', async () => {
  const { franchisor, body } = await setUpGroup();
  expect((await franchisor.post('/order-groups', body)).body.code).toBe('order_status_conflict');
});

test('one price per title prices every order', async () => {
  const { priceGroup } = await setUpGroup();
  expect(await priceGroup('20')).toMatchObject({
    total: '160.00',
    lines: [{ unitPrice: '20.00' }],
    orders: [
      { status: 'priced', total: '100.00' },
      { status: 'priced', total: '60.00' },
    ],
  });
});

test('pricing again leaves a confirmed order unchanged', async () => {
  const { franchisor, orders, priceGroup } = await setUpGroup();
  await priceGroup('20');
  await franchisor.post(`/orders/${orders[0].id}/confirm`, { overrideReason: 'Pays on Friday' });
  expect((await priceGroup('10')).orders).toMatchObject([{ total: '100.00' }, { total: '30.00' }]);
});

test('confirmOrderGroup confirms the covered order and lists the refused one', async () => {
  const { franchisor, orders, path, priceGroup } = await setUpGroup();
  await priceGroup('20');
  await addTestCredit(franchisor, orders[0].unitId, '100');
  expect(await readBody(franchisor.post(`${path}/confirm`))).toMatchObject({
    confirmedOrderIds: [orders[0].id],
    refusals: [{ orderId: orders[1].id, unitName: 'Santos', shortfallAmount: '60.00' }],
  });
});

test("confirmOrderGroup counts a unit's earlier order against its credit", async () => {
  const franchise = await createTestFranchise(server);
  const { franchisor, unit } = franchise;
  const orders = [
    await createTestOrder(franchise, 'submitted'),
    await createTestOrder(franchise, 'submitted'),
  ];
  const group = await createTestOrderGroup(franchisor, orders);
  const lines = group.lines.map((line) => ({ ...line, unitPrice: '20' }));
  await franchisor.post(`/order-groups/${group.id}/price`, { lines });
  await addTestCredit(franchisor, unit.id, '150');
  const { refusals } = await readBody(franchisor.post(`/order-groups/${group.id}/confirm`));
  expect(refusals).toMatchObject([{ orderId: orders[1].id, shortfallAmount: '50.00' }]);
});

test("ungroupOrder returns the order to submitted without the group's prices", async () => {
  const { franchisor, orders, priceGroup } = await setUpGroup();
  await priceGroup('20');
  expect(await readBody(franchisor.post(`/orders/${orders[0].id}/ungroup`))).toMatchObject({
    status: 'submitted',
    groupId: null,
    isPriced: false,
    total: '0.00',
  });
});
