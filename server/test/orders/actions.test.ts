import { expect, test } from 'vitest';
import { createTestFranchise, createTestOrder, createTestOrderGroup } from '../factories/orders.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** An order of 100.00 in `status`, as `role` reads it. */
async function readOrder(status: Parameters<typeof createTestOrder>[1], role: 'admin' | 'franchisor') {
  const franchise = await createTestFranchise(server);
  const { id } = await createTestOrder(franchise, status);
  return readBody(franchise[role].get(`/orders/${id}`));
}

test.each([
  ['draft', 'admin', 'submit'],
  ['submitted', 'admin', null],
  ['priced', 'admin', null],
  ['confirmed', 'admin', 'receive'],
  ['submitted', 'franchisor', 'price'],
  ['priced', 'franchisor', 'confirm'],
  ['received', 'franchisor', null],
] as const)('nextAction of a %s order for the %s is %s', async (status, role, expectedAction) => {
  expect((await readOrder(status, role)).nextAction).toBe(expectedAction);
});

test.each([
  ['draft', 'admin', ['submit', 'edit', 'cancel']],
  ['priced', 'admin', ['cancel']],
  ['confirmed', 'admin', ['receive', 'report_shortfall']],
  ['priced', 'franchisor', ['confirm', 'reprice', 'cancel']],
  ['confirmed', 'franchisor', ['receive', 'cancel']],
  ['received', 'franchisor', []],
] as const)('allowedActions of a %s order for the %s are %j', async (status, role, expectedActions) => {
  expect((await readOrder(status, role)).allowedActions).toEqual(expectedActions);
});

test('the franchisor can remove a waiting order from its group', async () => {
  const franchise = await createTestFranchise(server);
  const order = await createTestOrder(franchise, 'submitted');
  await createTestOrderGroup(franchise.franchisor, [order]);
  const { allowedActions } = await readBody(franchise.franchisor.get(`/orders/${order.id}`));
  expect(allowedActions).toContain('ungroup');
});

test.each([
  ['priced', null],
  ['confirmed', '100.00'],
] as const)('cancellationRefund of a %s order is %s', async (status, expectedRefund) => {
  expect((await readOrder(status, 'franchisor')).cancellationRefund).toBe(expectedRefund);
});
