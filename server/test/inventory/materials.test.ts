import { describe, expect, test } from 'vitest';
import {
  createTestHeldMaterial,
  createTestMaterial,
  createTestMaterials,
  postMaterialTransaction,
} from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const textbook = { title: 'Pathways Online', format: 'digital', textbookUrl: 'https://example.com/a1' };

async function listItems(user, path: string, query = {}) {
  return (await readBody(user.get(path).query(query))).items;
}

async function setUpSchool() {
  const { admin, unit } = await createTestSchool(server);
  return { admin, unit, student: await createTestStudent(admin) };
}

describe('receiveMaterials', () => {
  test('creates one numbered, available copy per unit of quantity', async () => {
    const { admin } = await setUpSchool();
    expect(await createTestMaterials(admin, { quantity: 3, price: '150' })).toMatchObject(
      [1, 2, 3].map((number) => ({ number, status: 'available', price: '150.00' })),
    );
  });

  test('starts the history with a receive entry by the actor', async () => {
    const { admin } = await setUpSchool();
    const { id } = await createTestMaterial(admin);
    expect(await listItems(admin, `/materials/${id}/transactions`)).toMatchObject([
      { type: 'receive', byUserId: admin.user.id },
    ]);
  });

  test.each([
    ['quantity', 0],
    ['quantity', 1001],
    ['price', '1.005'],
    ['textbookUrl', 'http://example.com/a1'],
    ['textbookUrl', 'javascript:alert(1)'],
    ['textbookUrl', 'https://user:password@example.com/a1'],
  ])('returns 400 for %s %j', async (field, value) => {
    const { admin } = await setUpSchool();
    const response = await admin.post('/materials', { ...textbook, price: '10', [field]: value });
    expect(response.body).toMatchObject({ code: 'invalid_input', details: { fields: [{ field }] } });
  });
});

describe('listMaterials', () => {
  test('filters by status and format', async () => {
    const { admin, student } = await setUpSchool();
    await createTestMaterial(admin, textbook);
    await createTestHeldMaterial(admin, student.id);
    const expectedCopy = await createTestMaterial(admin);
    expect(await listItems(admin, '/materials', { status: 'available', format: 'physical' })).toEqual([
      expectedCopy,
    ]);
  });

  test('omits written-off copies by default', async () => {
    const { admin } = await setUpSchool();
    await postMaterialTransaction(admin, (await createTestMaterial(admin)).id, 'adjust');
    expect(await listItems(admin, '/materials')).toEqual([]);
  });

  test('continues after nextCursor', async () => {
    const { admin } = await setUpSchool();
    await createTestMaterials(admin, { quantity: 3 });
    const { nextCursor } = await readBody(admin.get('/materials?limit=2'));
    expect(await listItems(admin, '/materials', { cursor: nextCursor })).toMatchObject([{ number: 3 }]);
  });
});

describe('material titles', () => {
  test('counts the copies of a title by status, whatever its letter case', async () => {
    const { admin, student } = await setUpSchool();
    await createTestMaterials(admin, { title: 'PATHWAYS a1', quantity: 2 });
    await createTestHeldMaterial(admin, student.id, 'reserve');
    await createTestHeldMaterial(admin, student.id, 'withdraw');
    expect(await listItems(admin, '/material-titles')).toMatchObject([
      { title: 'Pathways A1', availableCount: 2, reservedCount: 1, withdrawnCount: 1 },
    ]);
  });

  test.each(['ESPANOL', '9780000000019'])('finds a title by the search %s', async (search) => {
    const { admin } = await setUpSchool();
    await createTestMaterial(admin);
    await createTestMaterial(admin, { title: 'Español 1', isbn: '978-0-00-000001-9' });
    expect(await listItems(admin, '/material-titles', { search })).toMatchObject([{ title: 'Español 1' }]);
  });

  test('updateMaterialTitle changes the copies of that title only', async () => {
    const { admin } = await setUpSchool();
    const [firstCopy] = await createTestMaterials(admin, { quantity: 2 });
    await createTestMaterial(admin, textbook);
    await readBody(admin.patch(`/material-titles/${firstCopy.id}`, { price: '99' }));
    const prices = (await listItems(admin, '/materials')).map((copy) => copy.price);
    expect(prices).toEqual(['99.00', '99.00', '150.00']);
  });
});

describe('listIssuableMaterials', () => {
  test("offers the student's reserved copy before an available one", async () => {
    const { admin, student } = await setUpSchool();
    await createTestMaterial(admin);
    const { id } = await createTestHeldMaterial(admin, student.id, 'reserve');
    expect(await listItems(admin, '/materials/issuable', { studentId: student.id })).toMatchObject([
      { id, isReserved: true },
    ]);
  });

  test("omits a title whose only copy is another student's", async () => {
    const { admin, student } = await setUpSchool();
    await createTestHeldMaterial(admin, (await createTestStudent(admin)).id, 'reserve');
    expect(await listItems(admin, '/materials/issuable', { studentId: student.id })).toEqual([]);
  });

  test('continues after nextCursor', async () => {
    const { admin } = await setUpSchool();
    await createTestMaterial(admin);
    const { id } = await createTestMaterial(admin, textbook);
    const { nextCursor } = await readBody(admin.get('/materials/issuable?limit=1'));
    expect(await listItems(admin, '/materials/issuable', { cursor: nextCursor })).toMatchObject([{ id }]);
  });
});

describe('listStudentMaterials', () => {
  test.each([
    ['withdraw', textbook.textbookUrl],
    ['reserve', null],
  ] as const)('after %s gives the student textbookUrl %s', async (type, textbookUrl) => {
    const { admin, unit, student } = await setUpSchool();
    await createTestHeldMaterial(admin, student.id, type, textbook);
    const studentUser = await loginAsRole(server, unit.id, 'student', { personId: student.id });
    expect(await listItems(studentUser, `/students/${student.id}/materials`)).toMatchObject([
      { textbookUrl },
    ]);
  });
});

test('deletePerson archives a student who holds a copy', async () => {
  const { admin, student } = await setUpSchool();
  await createTestHeldMaterial(admin, student.id);
  expect(await readBody(admin.delete(`/people/${student.id}`))).toEqual({ outcome: 'archived' });
});
