import { expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestHeldMaterial, createTestMaterial } from '../factories/inventory.js';
import { createTestCatalogueItem, createTestFranchise, createTestOrder } from '../factories/orders.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createClassWithBook(admin, catalogueItemId: string, studentCount: number) {
  const { id: classId } = await createTestClass(admin);
  await readBody(admin.put(`/classes/${classId}/books`, { catalogueItemIds: [catalogueItemId] }));
  const enrolments = await Promise.all(
    Array.from({ length: studentCount }, () => createTestEnrolment(admin, { classId })),
  );
  return { classId, enrolments, requestOrder: () => admin.post(`/classes/${classId}/suggested-order`) };
}

async function setUpClass(studentCount: number) {
  const franchise = await createTestFranchise(server);
  const book = await createTestCatalogueItem(franchise.franchisor);
  return { ...franchise, book, ...(await createClassWithBook(franchise.admin, book.id, studentCount)) };
}

test('6 students, less 1 holder, 1 copy in stock and 2 on order, draft 2 copies', async () => {
  const setup = await setUpClass(6);
  const { admin, book, enrolments, requestOrder } = setup;
  await createTestHeldMaterial(admin, enrolments[0].studentId, 'withdraw', { title: book.title });
  await createTestMaterial(admin, { title: book.title });
  await createTestOrder(setup, 'submitted', { catalogueItemId: book.id, qty: 2 });
  expect(await readBody(requestOrder())).toMatchObject({
    status: 'draft',
    lines: [{ catalogueItemId: book.id, qty: 2 }],
  });
});

test('a received order counts once, as stock', async () => {
  const setup = await setUpClass(3);
  await createTestOrder(setup, 'received', { catalogueItemId: setup.book.id, qty: 1 });
  expect((await readBody(setup.requestOrder())).lines).toMatchObject([{ qty: 2 }]);
});

test('a partly received order counts each copy once', async () => {
  const setup = await setUpClass(4);
  const { id, lines } = await createTestOrder(setup, 'confirmed', { catalogueItemId: setup.book.id, qty: 3 });
  await readBody(setup.admin.post(`/orders/${id}/receive`, { lines: [{ id: lines[0].id, qty: 2 }] }));
  expect((await readBody(setup.requestOrder())).lines).toMatchObject([{ qty: 1 }]);
});

test('a copy added by hand to a renamed ordered title counts as stock', async () => {
  const setup = await setUpClass(3);
  const { admin, book } = setup;
  await createTestOrder(setup, 'received', { catalogueItemId: book.id, qty: 1 });
  const [{ id }] = (await readBody(admin.get('/material-titles'))).items;
  await readBody(admin.patch(`/material-titles/${id}`, { title: 'Our workbook' }));
  await readBody(admin.post(`/material-titles/${id}/copies`, { quantity: 1 }));
  expect((await readBody(setup.requestOrder())).lines).toMatchObject([{ qty: 1 }]);
});

test("one class's open order does not cover another class", async () => {
  const { admin, book, requestOrder } = await setUpClass(3);
  const otherClass = await createClassWithBook(admin, book.id, 2);
  await readBody(requestOrder());
  expect((await readBody(otherClass.requestOrder())).lines).toMatchObject([{ qty: 2 }]);
});

test('two concurrent requests draft one order', async () => {
  const { requestOrder } = await setUpClass(2);
  const responses = await Promise.all([requestOrder(), requestOrder()]);
  expect(responses.map(({ body }) => body.status ?? body.code).sort()).toEqual(['draft', 'nothing_to_order']);
});

test("listIssuableMaterials puts the class's book first", async () => {
  const { admin, book, classId } = await setUpClass(0);
  await createTestMaterial(admin, { title: 'A dictionary' });
  await createTestMaterial(admin, { title: book.title });
  expect((await readBody(admin.get('/materials/issuable').query({ classId }))).items).toMatchObject([
    { title: book.title, isClassBook: true },
    { isClassBook: false },
  ]);
});
