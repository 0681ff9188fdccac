import { describe, expect, test } from 'vitest';
import {
  addTestCredit,
  createTestCatalogueItem,
  createTestFranchise,
  createTestOrder,
  getCreditBalance,
} from '../factories/orders.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** An order of 5 copies at 20, in a unit that had `credit` before it. */
async function setUpOrder(
  status: Parameters<typeof createTestOrder>[1],
  credit?: string,
  itemOverrides = {},
) {
  const franchise = await createTestFranchise(server);
  const { franchisor, admin, unit } = franchise;
  if (credit) await addTestCredit(franchisor, unit.id, credit);
  const { id: catalogueItemId } = await createTestCatalogueItem(franchisor, itemOverrides);
  const order = await createTestOrder(franchise, status, { catalogueItemId });
  return {
    ...franchise,
    order,
    catalogueItemId,
    path: `/orders/${order.id}`,
    getBalance: () => getCreditBalance(admin, unit.id),
    listAvailableCopies: async () => (await readBody(admin.get('/materials?status=available'))).items,
  };
}

describe('acceptance check 7: an order of 100', () => {
  test('is refused at credit 50', async () => {
    const { franchisor, path } = await setUpOrder('priced', '50');
    const refusal = await franchisor.post(`${path}/confirm`);
    expect(refusal.status).toBe(409);
    expect(refusal.body).toMatchObject({
      code: 'insufficient_credit',
      details: { shortfallAmount: '50.00' },
    });
  });

  test('leaves 100 when it is confirmed after the credit is raised to 200', async () => {
    const { franchisor, unit, path, getBalance } = await setUpOrder('priced', '50');
    await addTestCredit(franchisor, unit.id, '150');
    await readBody(franchisor.post(`${path}/confirm`));
    expect(await getBalance()).toBe('100.00');
  });

  test('adds 5 available copies when it is received', async () => {
    const { admin, path, listAvailableCopies } = await setUpOrder('confirmed', '200');
    await readBody(admin.post(`${path}/receive`));
    expect(await listAvailableCopies()).toHaveLength(5);
  });
});

describe('drafts', () => {
  test('updateOrder replaces the lines', async () => {
    const { admin, path, catalogueItemId } = await setUpOrder('draft');
    const order = await readBody(admin.put(path, { lines: [{ catalogueItemId, qty: 9 }] }));
    expect(order.lines).toMatchObject([{ qty: 9, unitPrice: null }]);
  });

  test('updateOrder returns 409 after submission', async () => {
    const { admin, path, order } = await setUpOrder('submitted');
    expect((await admin.put(path, { lines: order.lines })).body.code).toBe('order_status_conflict');
  });

  test('createOrder returns 400 for a repeated catalogueItemId', async () => {
    const { admin, order } = await setUpOrder('draft');
    expect((await admin.post('/orders', { lines: [...order.lines, ...order.lines] })).status).toBe(400);
  });

  test('createOrder returns 409 for an inactive catalogue item', async () => {
    const { admin, franchisor, order, catalogueItemId } = await setUpOrder('draft');
    await franchisor.patch(`/catalogue-items/${catalogueItemId}`, { active: false });
    expect((await admin.post('/orders', { lines: order.lines })).body.code).toBe('catalogue_item_inactive');
  });
});

describe('priceOrder', () => {
  test('totals 5 at 20 as 100', async () => {
    expect((await setUpOrder('priced')).order).toMatchObject({ status: 'priced', total: '100.00' });
  });

  test('returns 400 while a line has no price', async () => {
    const { franchisor, path } = await setUpOrder('submitted');
    expect((await franchisor.post(`${path}/price`, { lines: [] })).status).toBe(400);
  });

  test('returns 400 for a total that reaches the amount limit', async () => {
    const franchise = await createTestFranchise(server);
    const order = await createTestOrder(franchise, 'submitted', { qty: 1000 });
    const lines = [{ id: order.lines[0].id, unitPrice: '1000000000' }];
    const { body } = await franchise.franchisor.post(`/orders/${order.id}/price`, { lines });
    expect(body.details?.fields).toEqual([{ field: 'lines.0.unitPrice', reason: 'too_big' }]);
  });

  test.each(['draft', 'confirmed'] as const)('returns 409 for a %s order', async (status) => {
    const { franchisor, path, order } = await setUpOrder(status);
    const lines = [{ id: order.lines[0].id, unitPrice: '1' }];
    expect((await franchisor.post(`${path}/price`, { lines })).status).toBe(409);
  });
});

describe('confirmOrder', () => {
  test('leaves 0 from a credit of 100', async () => {
    const { franchisor, path, getBalance } = await setUpOrder('priced', '100');
    await franchisor.post(`${path}/confirm`);
    expect(await getBalance()).toBe('0.00');
  });

  test('with overrideReason takes a credit of 50 to -50 and records the reason', async () => {
    const { franchisor, path } = await setUpOrder('priced', '50');
    const order = await readBody(franchisor.post(`${path}/confirm`, { overrideReason: 'Pays on Friday' }));
    expect(order.creditTransactions).toMatchObject([
      { amount: '-100.00', balanceAfter: '-50.00', note: 'Pays on Friday' },
    ]);
  });

  test('treats a blank overrideReason as no override', async () => {
    const { franchisor, path } = await setUpOrder('priced', '50');
    expect((await franchisor.post(`${path}/confirm`, { overrideReason: ' ' })).status).toBe(409);
  });

  test('confirms a free order without a credit transaction', async () => {
    const franchise = await createTestFranchise(server);
    const { id } = await createTestOrder(franchise, 'priced', { unitPrice: '0' });
    const order = await readBody(franchise.franchisor.post(`/orders/${id}/confirm`));
    expect(order).toMatchObject({ status: 'confirmed', creditTransactions: [] });
  });

  test('three concurrent requests debit once', async () => {
    const { franchisor, path, getBalance } = await setUpOrder('priced', '500');
    await Promise.all([1, 2, 3].map(() => franchisor.post(`${path}/confirm`)));
    expect(await getBalance()).toBe('400.00');
  });

  test('two concurrent orders cannot spend the same credit', async () => {
    const setup = await setUpOrder('priced', '150');
    const orders = [setup.order, await createTestOrder(setup, 'priced')];
    const responses = await Promise.all(
      orders.map(({ id }) => setup.franchisor.post(`/orders/${id}/confirm`)),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('receiveOrder', () => {
  test("prices the copies at the catalogue's student price in the unit's currency", async () => {
    const prices = [
      { currency: 'BRL', unitPrice: '20', studentPrice: '35' },
      { currency: 'EUR', unitPrice: '4', studentPrice: '7' },
    ];
    const { listAvailableCopies } = await setUpOrder('received', '100', { prices });
    expect((await listAvailableCopies())[0].price).toBe('35.00');
  });

  test("the copies follow a change of the catalogue's textbookUrl", async () => {
    const { franchisor, catalogueItemId, listAvailableCopies } = await setUpOrder('received', '100', {
      format: 'digital',
    });
    await franchisor.patch(`/catalogue-items/${catalogueItemId}`, { textbookUrl: 'https://example.com/b2' });
    expect((await listAvailableCopies())[0].textbookUrl).toBe('https://example.com/b2');
  });

  test('links one receive entry per copy to the order', async () => {
    const { admin, path, order } = await setUpOrder('received');
    const { items } = await readBody(admin.get(`${path}/material-transactions`));
    expect(items).toMatchObject(Array(5).fill({ type: 'receive', orderId: order.id }));
  });

  test("by the franchisor adds the copies to the order's unit", async () => {
    const { franchisor, path, listAvailableCopies } = await setUpOrder('confirmed');
    await franchisor.post(`${path}/receive`);
    expect(await listAvailableCopies()).toHaveLength(5);
  });

  test('three concurrent requests add the copies once', async () => {
    const { admin, path, listAvailableCopies } = await setUpOrder('confirmed');
    await Promise.all([1, 2, 3].map(() => admin.post(`${path}/receive`)));
    expect(await listAvailableCopies()).toHaveLength(5);
  });

  test('returns 409 before confirmation', async () => {
    const { admin, path } = await setUpOrder('priced');
    expect((await admin.post(`${path}/receive`)).status).toBe(409);
  });
});

describe('cancelOrder', () => {
  test('refunds a confirmed order', async () => {
    const { franchisor, path, getBalance } = await setUpOrder('confirmed', '200');
    await readBody(franchisor.post(`${path}/cancel`));
    expect(await getBalance()).toBe('200.00');
  });

  test('returns 403 to an admin for a confirmed order', async () => {
    const { admin, path } = await setUpOrder('confirmed');
    expect((await admin.post(`${path}/cancel`)).status).toBe(403);
  });

  test('returns 409 after receipt', async () => {
    const { franchisor, path } = await setUpOrder('received');
    expect((await franchisor.post(`${path}/cancel`)).status).toBe(409);
  });
});

test('the timeline lists each status in order', async () => {
  const { order } = await setUpOrder('received');
  const expectedStatuses = ['draft', 'submitted', 'priced', 'confirmed', 'received'];
  expect(order.timeline.map((event) => event.status)).toEqual(expectedStatuses);
});

test('listOrders with waiting returns only orders that wait for the franchisor', async () => {
  const setup = await setUpOrder('submitted');
  await createTestOrder(setup, 'draft');
  await createTestOrder(setup, 'confirmed');
  expect((await readBody(setup.admin.get('/orders?waiting=true'))).items).toMatchObject([
    { id: setup.order.id },
  ]);
});
