import { describe, expect, test } from 'vitest';
import {
  createTestHeldMaterial,
  createTestMaterial,
  postMaterialTransaction,
} from '../factories/inventory.js';
import { createTestCatalogueItem, createTestFranchise, createTestOrder } from '../factories/orders.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listTitles(admin) {
  return (await readBody(admin.get('/material-titles'))).items;
}

async function setUpSchool() {
  const { admin, unit } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, { autoCollect: true });
  return { admin, student: await createTestStudent(admin) };
}

describe('a title', () => {
  test('cannot be renamed to another title', async () => {
    const { admin } = await setUpSchool();
    await createTestMaterial(admin, { title: 'English File A1', price: '80' });
    const { titleId } = await createTestMaterial(admin, { title: 'English File A2', price: '95' });
    const response = await admin.patch(`/material-titles/${titleId}`, {
      title: 'english file a1',
      price: '95',
    });
    expect(response.body.code).toBe('title_exists');
    expect(await listTitles(admin)).toMatchObject([{ price: '80.00' }, { price: '95.00' }]);
  });

  test('received at 89.90 and then at 120 says 120 and invoices 120', async () => {
    const { admin, student } = await setUpSchool();
    const { id } = await createTestMaterial(admin, { price: '89.90' });
    await createTestMaterial(admin, { price: '120' });
    const withdrawal = await readBody(
      postMaterialTransaction(admin, id, 'withdraw', { studentId: student.id }),
    );
    expect(await listTitles(admin)).toMatchObject([{ price: '120.00' }]);
    expect(withdrawal.invoiceTotal).toBe('120.00');
  });

  test('keeps its price when only the ISBN is edited', async () => {
    const { admin } = await setUpSchool();
    const { titleId } = await createTestMaterial(admin, { price: '89.90' });
    const title = await readBody(admin.patch(`/material-titles/${titleId}`, { isbn: '978-0' }));
    expect(title).toMatchObject({ isbn: '978-0', price: '89.90' });
  });

  test('has the id of its first copy', async () => {
    const { admin } = await setUpSchool();
    const firstCopy = await createTestMaterial(admin);
    expect(await createTestMaterial(admin)).toMatchObject({ titleId: firstCopy.id });
  });

  test('that is digital has a price and no issueCharge', async () => {
    const { admin } = await setUpSchool();
    await createTestMaterial(admin, { format: 'digital' });
    expect(await listTitles(admin)).toMatchObject([{ price: '150.00', issueCharge: null }]);
  });
});

describe('an ordered title', () => {
  const toPrices = (studentPrice: string) => [{ currency: 'BRL', studentPrice }];

  async function setUpOrderedTitle() {
    const parties = await createTestFranchise(server);
    const { admin, franchisor } = parties;
    const item = await createTestCatalogueItem(franchisor, {
      format: 'digital',
      textbookUrl: 'https://example.com/old',
      prices: toPrices('50'),
    });
    const receiveOrder = () => createTestOrder(parties, 'received', { catalogueItemId: item.id, qty: 1 });
    await receiveOrder();
    const [title] = await listTitles(admin);
    const updateItem = (changes) => readBody(franchisor.patch(`/catalogue-items/${item.id}`, changes));
    return { admin, item, title, receiveOrder, updateItem };
  }

  test('gives a copy added by hand the catalogue’s new link', async () => {
    const { admin, title, updateItem } = await setUpOrderedTitle();
    const { id } = await createTestMaterial(admin, title);
    await updateItem({ textbookUrl: 'https://example.com/new' });
    expect((await readBody(admin.get(`/materials/${id}`))).textbookUrl).toBe('https://example.com/new');
  });

  test('takes later deliveries after the unit renames it', async () => {
    const { admin, title, receiveOrder } = await setUpOrderedTitle();
    await readBody(admin.patch(`/material-titles/${title.id}`, { title: 'Our workbook' }));
    await receiveOrder();
    expect(await listTitles(admin)).toMatchObject([{ title: 'Our workbook', availableCount: 2 }]);
  });

  test('takes the catalogue’s new price at the next delivery', async () => {
    const { admin, receiveOrder, updateItem } = await setUpOrderedTitle();
    await updateItem({ prices: toPrices('60') });
    await receiveOrder();
    expect(await listTitles(admin)).toMatchObject([{ price: '60.00' }]);
  });

  test('keeps the unit’s own price at the next delivery', async () => {
    const { admin, title, receiveOrder } = await setUpOrderedTitle();
    await readBody(admin.patch(`/material-titles/${title.id}`, { price: '70' }));
    await receiveOrder();
    expect(await listTitles(admin)).toMatchObject([{ price: '70.00' }]);
  });
});

describe('archiving a student', () => {
  test('releases their reservation, which leaves the pending requests', async () => {
    const { admin, student } = await setUpSchool();
    await createTestHeldMaterial(admin, student.id, 'reserve');
    await readBody(admin.post(`/people/${student.id}/archive`));
    expect(await listTitles(admin)).toMatchObject([{ availableCount: 1, reservedCount: 0 }]);
    expect((await readBody(admin.get('/pending-requests'))).items).toEqual([]);
  });

  test('makes a copy available when its handover is then undone', async () => {
    const { admin, student } = await setUpSchool();
    const { id } = await createTestMaterial(admin);
    const withdrawal = await readBody(
      postMaterialTransaction(admin, id, 'withdraw', { studentId: student.id }),
    );
    await readBody(admin.post(`/people/${student.id}/archive`));
    expect((await readBody(admin.post(`/material-transactions/${withdrawal.id}/undo`))).status).toBe(
      'available',
    );
  });
});
