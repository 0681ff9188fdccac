import { describe, expect, test } from 'vitest';
import {
  addTestCredit,
  createTestFranchise,
  createTestOrder,
  getCreditBalance,
} from '../factories/orders.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** 5 copies at 20.00 are confirmed against a credit of 200.00, and `receivedQty` of them have arrived. */
async function setUpOrder(receivedQty = 3) {
  const parties = await createTestFranchise(server);
  const { admin, franchisor, unit } = parties;
  await addTestCredit(franchisor, unit.id, '200');
  const { id, lines } = await createTestOrder(parties, 'confirmed');
  const path = `/orders/${id}`;
  const receiveCopies = (qty: number) => admin.post(`${path}/receive`, { lines: [{ id: lines[0].id, qty }] });
  if (receivedQty > 0) await readBody(receiveCopies(receivedQty));
  return {
    ...parties,
    path,
    receiveCopies,
    countCopies: async () => (await readBody(admin.get('/materials'))).items.length,
    getBalance: () => getCreditBalance(franchisor, unit.id),
    listRequests: async (user) =>
      (await readBody(user.get('/pending-requests?limit=200'))).items.filter((item) => item.id === id),
  };
}

describe('receiveOrder', () => {
  test('3 of 5 copies leave the order confirmed', async () => {
    const { admin, path } = await setUpOrder();
    expect(await readBody(admin.get(path))).toMatchObject({
      status: 'confirmed',
      receivedCount: 3,
      shortfallRefund: '40.00',
      lines: [{ qty: 5, receivedQty: 3 }],
    });
  });

  test('without lines adds only the outstanding copies', async () => {
    const { admin, path, countCopies } = await setUpOrder();
    expect(await readBody(admin.post(`${path}/receive`))).toMatchObject({ status: 'received' });
    expect(await countCopies()).toBe(5);
  });

  test('returns 409 for more than is outstanding', async () => {
    const { receiveCopies } = await setUpOrder();
    expect((await receiveCopies(3)).body).toMatchObject({
      code: 'delivery_exceeds_order',
      details: { count: 2 },
    });
  });

  test('returns 400 for a delivery of no copies', async () => {
    const { receiveCopies } = await setUpOrder();
    expect((await receiveCopies(0)).status).toBe(400);
  });

  test('two concurrent deliveries cannot exceed the order', async () => {
    const { receiveCopies, countCopies } = await setUpOrder(0);
    await Promise.all([receiveCopies(3), receiveCopies(3)]);
    expect(await countCopies()).toBe(3);
  });

  test('a partly received order cannot be cancelled', async () => {
    const { franchisor, path } = await setUpOrder();
    expect((await franchisor.post(`${path}/cancel`)).body.code).toBe('order_status_conflict');
  });
});

describe('a shortfall', () => {
  test('changes no credit when the unit reports it', async () => {
    const { admin, path, getBalance } = await setUpOrder();
    await readBody(admin.post(`${path}/shortfall/report`));
    expect(await getBalance()).toBe('100.00');
  });

  test('moves from the unit’s pending requests to the franchisor’s once reported', async () => {
    const { admin, franchisor, path, listRequests } = await setUpOrder();
    await readBody(admin.post(`${path}/shortfall/report`));
    expect(await listRequests(admin)).toEqual([]);
    expect(await listRequests(franchisor)).toMatchObject([{ isShortfallReported: true, bookCount: 2 }]);
  });

  test('of 2 copies at 20.00 credits 40.00 once', async () => {
    const { franchisor, path, getBalance } = await setUpOrder();
    await Promise.all([0, 1].map(() => franchisor.post(`${path}/shortfall/credit`)));
    expect(await getBalance()).toBe('140.00');
  });

  test('closes the order when it is credited', async () => {
    const { franchisor, path, receiveCopies } = await setUpOrder();
    expect(await readBody(franchisor.post(`${path}/shortfall/credit`))).toMatchObject({ status: 'received' });
    expect((await receiveCopies(1)).status).toBe(409);
  });

  test('of every copy cancels the order', async () => {
    const { franchisor, path } = await setUpOrder(0);
    expect(await readBody(franchisor.post(`${path}/shortfall/credit`))).toMatchObject({
      status: 'cancelled',
      creditBalance: '200.00',
    });
  });

  test('returns 409 amount_changed after a later delivery', async () => {
    const { franchisor, path, receiveCopies } = await setUpOrder();
    await readBody(receiveCopies(1));
    const response = await franchisor.post(`${path}/shortfall/credit`, { expectedAmount: '40.00' });
    expect(response.body.code).toBe('amount_changed');
  });

  test.each(['receive', 'shortfall/dismiss'])('is no longer reported after %s', async (step) => {
    const { admin, path } = await setUpOrder();
    await readBody(admin.post(`${path}/shortfall/report`));
    expect(await readBody(admin.post(`${path}/${step}`))).toMatchObject({ isShortfallReported: false });
  });
});
