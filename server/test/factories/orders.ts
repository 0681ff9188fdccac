import { randomUUID } from 'node:crypto';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestSchool, createTestUnit, loginAsRole, type TestUser } from './users.js';

export interface OrderParties {
  franchisor: TestUser;
  admin: TestUser;
}

/** A franchisor and one of its units. */
export async function createTestFranchise(server: TestServer, unitOverrides = {}) {
  const { id: parentUnitId } = await createTestUnit(server, { name: 'Head office' });
  const franchisor = await loginAsRole(server, parentUnitId, 'franchisor');
  return { franchisor, ...(await createTestSchool(server, { parentUnitId, ...unitOverrides })) };
}

export function createTestCatalogueItem(franchisor: TestUser, overrides = {}) {
  const title = `Pathways ${randomUUID()}`;
  return readBody(franchisor.post('/catalogue-items', { title, format: 'physical', ...overrides }));
}

export function addTestCredit(franchisor: TestUser, unitId: string, amount: string) {
  return readBody(franchisor.post(`/units/${unitId}/credit-transactions`, { amount, note: 'Bank transfer' }));
}

export async function getCreditBalance(user: TestUser, unitId: string) {
  return (await readBody(user.get(`/units/${unitId}`))).creditBalance;
}

const STATUS_SEQUENCE = ['draft', 'submitted', 'priced', 'confirmed', 'received'] as const;

/** An order of one title, taken through every step up to `status`. Confirming overrides missing credit. */
export async function createTestOrder(
  { franchisor, admin }: OrderParties,
  status: (typeof STATUS_SEQUENCE)[number] = 'draft',
  { qty = 5, unitPrice = '20.00', catalogueItemId = '' } = {},
) {
  const line = { qty, catalogueItemId: catalogueItemId || (await createTestCatalogueItem(franchisor)).id };
  let order = await readBody(admin.post('/orders', { lines: [line] }));
  const path = `/orders/${order.id}`;
  const steps = [
    () => admin.post(`${path}/submit`),
    () => franchisor.post(`${path}/price`, { lines: [{ id: order.lines[0].id, unitPrice }] }),
    () => franchisor.post(`${path}/confirm`, { overrideReason: 'Test setup' }),
    () => admin.post(`${path}/receive`),
  ];
  for (const sendStep of steps.slice(0, STATUS_SEQUENCE.indexOf(status))) order = await readBody(sendStep());
  return order;
}

export function createTestOrderGroup(franchisor: TestUser, orders: { id: string }[]) {
  const orderIds = orders.map((order) => order.id);
  return readBody(franchisor.post('/order-groups', { name: 'March books', orderIds }));
}
