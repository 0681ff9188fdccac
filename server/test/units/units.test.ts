import { expect, test } from 'vitest';
import { createTestStudent } from '../factories/people.js';
import { createTestNetwork, createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const unitInput = { name: 'Madrid', currency: 'EUR', timeZone: 'Europe/Madrid', countryCode: 'ES' };

async function postUnit(overrides = {}) {
  const { franchisor } = await createTestNetwork(server);
  return franchisor.post('/units', { ...unitInput, ...overrides });
}

test("createUnit makes the franchisor's unit the parent, whichever unit is selected", async () => {
  const { franchisor, unit } = await createTestNetwork(server);
  const createdUnit = await readBody(franchisor.post('/units', unitInput).set('X-Unit-Id', unit.id));
  expect(createdUnit.parentUnitId).toBe(franchisor.user.unitId);
});

test("createUnit defaults to the country's language", async () => {
  expect((await postUnit()).body.language).toBe('es');
});

test.each([
  ['EUR', '0.00'],
  ['JPY', '0'],
])('a new unit in %s has the creditBalance %s', async (currency, expectedBalance) => {
  expect((await postUnit({ currency })).body.creditBalance).toBe(expectedBalance);
});

test.each([
  ['currency', 'ABC'],
  ['timeZone', 'Madrid'],
  ['timeZone', '+03:00'],
  ['countryCode', 'ZZ'],
  ['phone', '123'],
])('createUnit returns 400 for %s %s', async (field, value) => {
  expect((await postUnit({ [field]: value })).body.details.fields).toMatchObject([{ field }]);
});

test("createUnit stores the database's name for the time zone", async () => {
  expect((await postUnit({ timeZone: 'europe/madrid' })).body.timeZone).toBe('Europe/Madrid');
});

test("createUnit returns 409 whatsapp_number_taken for another unit's whatsappPhoneNumberId", async () => {
  await postUnit({ whatsappPhoneNumberId: '1001' });
  expect((await postUnit({ whatsappPhoneNumberId: '1001' })).body.code).toBe('whatsapp_number_taken');
});

test("listUnits leaves out the franchisor's own unit", async () => {
  const { franchisor } = await createTestNetwork(server);
  const { items } = await readBody(franchisor.get('/units?limit=200'));
  expect(items.map((unit) => unit.id)).not.toContain(franchisor.user.unitId);
});

test('getUnit counts only active students', async () => {
  const { unit, admin } = await createTestSchool(server);
  await createTestStudent(admin);
  await createTestStudent(admin, { status: 'left' });
  expect((await readBody(admin.get(`/units/${unit.id}`))).activeStudentCount).toBe(1);
});

test('updateUnit ignores creditBalance and parentUnitId', async () => {
  const { unit, admin } = await createTestNetwork(server);
  const response = await admin.patch(`/units/${unit.id}`, { creditBalance: '500', parentUnitId: null });
  expect(response.body).toMatchObject({ creditBalance: '0.00', parentUnitId: unit.parentUnitId });
});

test('updateUnit changes the currency before the first money record', async () => {
  const { unit, admin } = await createTestSchool(server);
  expect((await admin.patch(`/units/${unit.id}`, { currency: 'USD' })).body.currency).toBe('USD');
});

test('updateUnit returns 409 currency_locked after an expense', async () => {
  const { unit, admin } = await createTestSchool(server);
  await readBody(admin.post('/expenses', { category: 'rent', amount: '100.00', date: '2027-03-01' }));
  const response = await admin.patch(`/units/${unit.id}`, { currency: 'USD' });
  expect([response.status, response.body.code]).toEqual([409, 'currency_locked']);
});

test('getRegionOptions names countries in the requested language', async () => {
  const { admin } = await createTestSchool(server);
  const { countries } = await readBody(admin.get('/region-options?language=pt-BR'));
  expect(countries).toContainEqual({ code: 'ES', name: 'Espanha' });
});
