import { expect, test } from 'vitest';
import { createTestCatalogueItem, createTestFranchise } from '../factories/orders.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const prices = [
  { currency: 'BRL', unitPrice: '90.00', studentPrice: '150.00' },
  { currency: 'JPY', unitPrice: '2000', studentPrice: null },
];

test("an admin sees only the prices in the unit's currency", async () => {
  const { franchisor, admin } = await createTestFranchise(server);
  const { title } = await createTestCatalogueItem(franchisor, { prices });
  const { items } = await readBody(admin.get('/catalogue-items').query({ search: title }));
  expect(items).toMatchObject([{ prices: [prices[0]] }]);
});

test('updateCatalogueItem without prices keeps them', async () => {
  const { franchisor } = await createTestFranchise(server);
  const { id } = await createTestCatalogueItem(franchisor, { prices });
  expect(await readBody(franchisor.patch(`/catalogue-items/${id}`, { title: 'Renamed' }))).toMatchObject({
    title: 'Renamed',
    prices,
  });
});

test('listCatalogueItems with active omits inactive items', async () => {
  const { franchisor } = await createTestFranchise(server);
  const { title } = await createTestCatalogueItem(franchisor, { active: false });
  expect(
    (await readBody(franchisor.get('/catalogue-items').query({ search: title, active: true }))).items,
  ).toEqual([]);
});

test('createCatalogueItem returns 400 for more decimals than the currency has', async () => {
  const { franchisor } = await createTestFranchise(server);
  const body = { title: 'Pathways', format: 'physical', prices: [{ currency: 'JPY', unitPrice: '10.5' }] };
  expect((await franchisor.post('/catalogue-items', body)).body.details.fields).toEqual([
    { field: 'prices.0.unitPrice', reason: 'too_precise' },
  ]);
});

test('createCatalogueItem returns 409 for a title that exists in another letter case', async () => {
  const { franchisor } = await createTestFranchise(server);
  const { title, format } = await createTestCatalogueItem(franchisor);
  const response = await franchisor.post('/catalogue-items', { title: title.toUpperCase(), format });
  expect(response.body.code).toBe('title_exists');
});

test('createCatalogueItem accepts an existing title in the other format', async () => {
  const { franchisor } = await createTestFranchise(server);
  const { title } = await createTestCatalogueItem(franchisor);
  expect((await franchisor.post('/catalogue-items', { title, format: 'digital' })).status).toBe(201);
});

test("updateCatalogueItem returns 409 for another item's title", async () => {
  const { franchisor } = await createTestFranchise(server);
  const { title } = await createTestCatalogueItem(franchisor);
  const { id } = await createTestCatalogueItem(franchisor);
  expect((await franchisor.patch(`/catalogue-items/${id}`, { title })).body.code).toBe('title_exists');
});
