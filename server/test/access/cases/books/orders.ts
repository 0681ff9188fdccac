import { randomUUID } from 'node:crypto';
import { createTestClass, createTestEnrolment } from '../../../factories/classes.js';
import {
  addTestCredit,
  createTestCatalogueItem,
  createTestOrder,
  createTestOrderGroup,
} from '../../../factories/orders.js';
import { createTestSchool } from '../../../factories/users.js';
import { readBody } from '../../../support/testClient.js';
import type { AccessCases } from '../../accessFixture.js';

function createOrderCase(status: Parameters<typeof createTestOrder>[1], createBody?: (order) => object) {
  return async (owners) => {
    const order = await createTestOrder(owners, status);
    return { params: { id: order.id }, body: createBody?.(order) };
  };
}

async function createGroupRequest(owners) {
  const group = await createTestOrderGroup(owners.franchisor, [await createTestOrder(owners, 'submitted')]);
  const lines = [{ catalogueItemId: group.lines[0].catalogueItemId, unitPrice: '20' }];
  await readBody(owners.franchisor.post(`/order-groups/${group.id}/price`, { lines }));
  return { params: { id: group.id }, body: { lines }, group };
}

async function createClassBookRequest({ admin, franchisor, teacherPerson, studentPerson }) {
  const { id } = await createTestClass(admin, { teacherId: teacherPerson.id });
  await createTestEnrolment(admin, { classId: id, studentId: studentPerson.id });
  const body = { catalogueItemIds: [(await createTestCatalogueItem(franchisor)).id] };
  await readBody(admin.put(`/classes/${id}/books`, body));
  return { params: { id }, body };
}

async function createCatalogueItemRequest({ franchisor }) {
  return { params: { id: (await createTestCatalogueItem(franchisor)).id }, body: { active: false } };
}

export const accessCases: AccessCases = {
  listCatalogueItems: () => ({ sharedWith: 'network' }),
  listCatalogueCurrencies: () => ({}),
  createCatalogueItem: () => ({ body: { title: `Pathways ${randomUUID()}`, format: 'physical' } }),
  getCatalogueItem: createCatalogueItemRequest,
  updateCatalogueItem: createCatalogueItemRequest,
  listClassBooks: createClassBookRequest,
  setClassBooks: createClassBookRequest,
  async patchClassBooks(owners) {
    const { params, body } = await createClassBookRequest(owners);
    return { params, body: { addedItemIds: body.catalogueItemIds } };
  },
  createSuggestedOrder: createClassBookRequest,
  listOrders: async (owners) => ({ privateIds: [(await createTestOrder(owners)).id] }),
  createOrder: async ({ franchisor, unit }) => ({
    body: { lines: [{ catalogueItemId: (await createTestCatalogueItem(franchisor)).id, qty: 1 }] },
    privateIds: [unit.id],
  }),
  getOrder: createOrderCase('draft'),
  updateOrder: createOrderCase('draft', ({ lines }) => ({ lines })),
  patchOrder: createOrderCase('draft', ({ lines }) => ({ lines })),
  submitOrder: createOrderCase('draft'),
  priceOrder: createOrderCase('priced', ({ lines }) => ({ lines })),
  confirmOrder: createOrderCase('priced', () => ({ overrideReason: 'Payment on its way' })),
  receiveOrder: createOrderCase('confirmed', ({ lines }) => ({ lines: [{ id: lines[0].id, qty: 1 }] })),
  reportShortfall: createOrderCase('confirmed', () => ({ note: 'The box was lost' })),
  async dismissShortfall(owners) {
    const { id } = await createTestOrder(owners, 'confirmed');
    await readBody(owners.admin.post(`/orders/${id}/shortfall/report`));
    return { params: { id }, body: { note: 'Sent again' } };
  },
  creditShortfall: createOrderCase('confirmed', () => ({ note: 'Out of print' })),
  cancelOrder: createOrderCase('submitted'),
  listOrderMaterialHistory: createOrderCase('received'),
  listOrderGroups: () => ({}),
  createOrderGroup: async (owners) => ({
    body: { name: 'March books', orderIds: [(await createTestOrder(owners, 'submitted')).id] },
  }),
  getOrderGroup: createGroupRequest,
  priceOrderGroup: createGroupRequest,
  confirmOrderGroup: createGroupRequest,
  ungroupOrder: async (owners) => ({ params: { id: (await createGroupRequest(owners)).group.orders[0].id } }),
  listCreditTransactions: ({ unit }) => ({ params: { id: unit.id } }),
  adjustCredit: ({ unit }) => ({ params: { id: unit.id }, body: { amount: '50', note: 'Bank transfer' } }),
  transferCredit: async ({ server, franchisor, unit }) => {
    await addTestCredit(franchisor, unit.id, '50');
    const toUnitId = (await createTestSchool(server)).unit.id;
    return { params: { id: unit.id }, body: { toUnitId, amount: '50', note: 'Shared purchase' } };
  },
};
