import { describe, expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { createTestExpense } from '../factories/finance.js';
import { createTestAssessment } from '../factories/grades.js';
import { createTestMaterial } from '../factories/inventory.js';
import { createTestFaqEntry, createTestLead } from '../factories/leads.js';
import { createTestCatalogueItem, createTestFranchise } from '../factories/orders.js';
import { createTestStudent } from '../factories/people.js';
import { TEST_PASSWORD } from '../factories/security.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
// The catalogue belongs to the whole deployment, and takes each title once.
const { franchisor: publisher } = await createTestFranchise(server);
const itemIds = await Promise.all(
  ['A1', 'A2', 'B1'].map(async (title) => (await createTestCatalogueItem(publisher, { title })).id),
);
const phone = '+5511987654321';
const createTask = (admin) => readBody(admin.post('/tasks', { title: 'Call the printer' }));

test.each([
  [
    '/people/{id}',
    createTestStudent,
    { phone, email: 'ana@example.com', whatsappOptOut: true, status: 'paused', notes: 'Allergic' },
  ],
  ['/leads/{id}', createTestLead, { phone, source: 'referral', notes: 'Mornings', name: 'Caio' }],
  ['/tasks/{id}', createTask, { note: 'Toner', done: true, title: 'Call again' }],
  [
    '/classes/{id}',
    createTestClass,
    { room: 'Blue', capacity: 7, tuitionAmount: '900.00', installmentCount: 3, name: 'B2' },
  ],
  ['/expenses/{id}', createTestExpense, { note: 'March', amount: '12.00', category: 'Chalk' }],
  [
    '/material-titles/{id}',
    createTestMaterial,
    { textbookUrl: 'https://example.com/a1', price: '80.00', title: 'Horizons' },
  ],
  ['/faq-entries/{id}', createTestFaqEntry, { question: 'Is there parking?', answer: 'Yes.' }],
  [
    '/assessments/{id}',
    async (admin) => createTestAssessment(admin, (await createTestClass(admin)).id),
    { weight: 3, title: 'Oral' },
  ],
  [
    '/units/{id}',
    (_admin, unit) => unit,
    { legalName: 'Lingua Ltda', phone, address: 'Rua A', name: 'Lingua' },
  ],
  ['/settings', undefined, { autoCollect: true, lateFeePct: 2, defaultDueDay: 15, passingGrade: 6 }],
  [
    '/settings/payment-details',
    undefined,
    { pixCity: 'Recife', pixKey: 'pix@example.com', transferInstructions: 'Bank 1' },
  ],
])('PATCH %s keeps the fields that it omits', async (pathTemplate, createRecord, fields) => {
  const { admin, unit } = await createTestSchool(server);
  const path = pathTemplate.replace('{id}', (await createRecord?.(admin, unit))?.id);
  let record;
  for (const [field, value] of Object.entries(fields)) {
    record = await readBody(admin.patch(path, { [field]: value, currentPassword: TEST_PASSWORD }));
  }
  expect(record).toMatchObject(fields);
});

describe('guardian', () => {
  test('with id keeps the fields that it omits', async () => {
    const { admin } = await createTestSchool(server);
    const { id, guardian } = await createTestStudent(admin, {
      guardian: { fullName: 'Rita Lima', whatsappOptOut: true },
    });
    const student = await readBody(admin.patch(`/people/${id}`, { guardian: { id: guardian.id, phone } }));
    expect(student.guardian).toEqual({ ...guardian, phone });
  });

  test('without id and fullName returns 400', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestStudent(admin);
    expect((await admin.patch(`/people/${id}`, { guardian: { phone } })).status).toBe(400);
  });
});

describe('patchOrder', () => {
  async function createDraft() {
    const { admin } = await createTestFranchise(server);
    const lines = itemIds.slice(0, 2).map((catalogueItemId) => ({ catalogueItemId, qty: 5 }));
    const { id } = await readBody(admin.post('/orders', { lines, note: 'Urgent' }));
    return { patchOrder: (body) => admin.patch(`/orders/${id}`, body) };
  }

  test.each([
    ['updates', 0, 9, ['A1 9', 'A2 5']],
    ['removes', 0, 0, ['A2 5']],
    ['adds', 2, 1, ['A1 5', 'A2 5', 'B1 1']],
  ])('%s one line and keeps the others', async (_verb, itemIndex, qty, expectedLines) => {
    const { patchOrder } = await createDraft();
    const { lines } = await readBody(patchOrder({ lines: [{ catalogueItemId: itemIds[itemIndex], qty }] }));
    expect(lines.map((line) => `${line.title} ${line.qty}`)).toEqual(expectedLines);
  });

  test('keeps an omitted note', async () => {
    const { patchOrder } = await createDraft();
    expect((await readBody(patchOrder({ lines: [] }))).note).toBe('Urgent');
  });

  test('returns 400 when no line would remain', async () => {
    const { patchOrder } = await createDraft();
    const lines = itemIds.map((catalogueItemId) => ({ catalogueItemId, qty: 0 }));
    expect((await patchOrder({ lines })).status).toBe(400);
  });
});

test('patchClassBooks keeps the books that it does not name', async () => {
  const { admin } = await createTestFranchise(server);
  const path = `/classes/${(await createTestClass(admin)).id}/books`;
  await readBody(admin.put(path, { catalogueItemIds: itemIds.slice(0, 2) }));
  const { items } = await readBody(
    admin.patch(path, { addedItemIds: [itemIds[2]], removedItemIds: [itemIds[0]] }),
  );
  expect(items.map((book) => book.title)).toEqual(['A2', 'B1']);
});

test('priceChanges keeps the amounts and currencies that it omits', async () => {
  const { franchisor } = await createTestFranchise(server);
  const realPrice = { currency: 'BRL', unitPrice: '50.00', studentPrice: '90.00' };
  const euroPrice = { currency: 'EUR', unitPrice: '10.00', studentPrice: '18.00' };
  const { id } = await createTestCatalogueItem(franchisor, { prices: [realPrice, euroPrice] });
  const priceChanges = [{ currency: 'BRL', unitPrice: '55' }];
  const { prices } = await readBody(franchisor.patch(`/catalogue-items/${id}`, { priceChanges }));
  expect(prices).toEqual([{ ...realPrice, unitPrice: '55.00' }, euroPrice]);
});
