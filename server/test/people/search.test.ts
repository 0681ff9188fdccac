import { describe, expect, test } from 'vitest';
import { createTestInvoice } from '../factories/finance.js';
import { createTestFamily, createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function searchItems(admin, path, search) {
  return (await readBody(admin.get(path).query({ search }))).items;
}

describe.each([
  ['davila', "Lia D'Ávila"],
  ['davila', 'Lia D´Ávila'],
  ['oneill', 'Sean O’Neill'],
  ["o'neill", 'Sean O’Neill'],
  ['d’avila', 'Lia Davila'],
])('the search %j for the name %j', (search, name) => {
  test('finds a student', async () => {
    const { admin } = await createTestSchool(server);
    await createTestStudent(admin, { fullName: name });
    expect(await searchItems(admin, '/people', search)).toMatchObject([{ fullName: name }]);
  });

  test('finds a guardian', async () => {
    const { admin } = await createTestSchool(server);
    await createTestStudent(admin, { guardianName: name });
    expect(await searchItems(admin, '/guardians', search)).toMatchObject([{ fullName: name }]);
  });

  test('finds a lead', async () => {
    const { admin } = await createTestSchool(server);
    await readBody(admin.post('/leads', { name, phone: '11988887777' }));
    expect(await searchItems(admin, '/leads', search)).toMatchObject([{ name }]);
  });
});

test.each(['rui', '(11) 97777-0002'])("listPeople finds a child by a guardian's %j", async (search) => {
  const { admin, student } = await createTestFamily(server);
  await createTestStudent(admin);
  expect(await searchItems(admin, '/people', search)).toMatchObject([
    { id: student.id, matchedGuardianName: 'Rui Carvalho' },
  ]);
});

test('listPeople lists a child once when the guardians match too', async () => {
  const { admin } = await createTestFamily(server);
  expect(await searchItems(admin, '/people', 'carvalho')).toMatchObject([{ matchedGuardianName: null }]);
});

test("the global search finds a child by a guardian's name", async () => {
  const { admin, student } = await createTestFamily(server);
  expect((await readBody(admin.get('/search?search=paula'))).people).toMatchObject([{ id: student.id }]);
});

test("listInvoices finds a child's invoice by a guardian's name", async () => {
  const { admin, student } = await createTestFamily(server);
  const { id } = await createTestInvoice(admin, student.id);
  expect(await searchItems(admin, '/invoices', 'paula')).toMatchObject([{ id }]);
});

test('listGuardians finds a guardian by phone', async () => {
  const { admin, fatherId } = await createTestFamily(server);
  expect(await searchItems(admin, '/guardians', '97777-0002')).toMatchObject([{ id: fatherId }]);
});

test.each([
  [{}, 3],
  [{ status: 'active' }, 2],
  [{ archived: true }, 1],
  [{ search: 'bia' }, 1],
])('countPeople with the filter %j counts %i students', async (filter, expectedCount) => {
  const { admin } = await createTestSchool(server);
  await createTestStudent(admin, { fullName: 'Ana' });
  await createTestStudent(admin, { fullName: 'Bia' });
  await createTestStudent(admin, { fullName: 'Caio', status: 'left' });
  const { id } = await createTestStudent(admin, { fullName: 'Davi' });
  await readBody(admin.post(`/people/${id}/archive`));
  expect((await readBody(admin.get('/people/counts').query(filter))).studentCount).toBe(expectedCount);
});
