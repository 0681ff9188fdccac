import { expect, test } from 'vitest';
import { createPdfFile, uploadTestFile } from '../factories/documents.js';
import {
  createTestMaterials,
  listTestHistoryTypes,
  postMaterialTransaction,
} from '../factories/inventory.js';
import { createNotifiedClass } from '../factories/notifications.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A class of two students, and a title with `quantity` copies. */
async function createClassWithTitle(quantity: number, format = 'digital') {
  const school = await createNotifiedClass(server);
  const copies = await createTestMaterials(school.admin, { format, quantity });
  const titlePath = `/material-titles/${copies[0].id}`;
  const issueTitle = (fields = {}) =>
    school.admin.post(`${titlePath}/class-issue`, { classId: school.classId, ...fields });
  return { ...school, copies, titlePath, issueTitle };
}

async function listHeldIds(admin, student) {
  const { items } = await readBody(admin.get(`/students/${student.id}/materials`));
  return items.filter(({ status }) => status === 'withdrawn').map(({ id }) => id);
}

test.each([
  ['withdraw', 200],
  ['reserve', 404],
])('after a %s entry, the family gets %i for the PDF', async (type, expectedStatus) => {
  const { admin, guardian, bruno, copies, titlePath } = await createClassWithTitle(1);
  await readBody(uploadTestFile(admin, `${titlePath}/pdf`, await createPdfFile()));
  await readBody(postMaterialTransaction(admin, copies[0].id, type, { studentId: bruno.id }));
  expect((await guardian.get(`/materials/${copies[0].id}/pdf`)).status).toBe(expectedStatus);
});

test('a physical title returns 409 title_not_digital', async () => {
  const { issueTitle } = await createClassWithTitle(2, 'physical');
  expect((await issueTitle()).body.code).toBe('title_not_digital');
});

test('each student gets one copy, their reserved one first', async () => {
  const { admin, bruno, clara, copies, issueTitle } = await createClassWithTitle(3);
  await readBody(postMaterialTransaction(admin, copies[2].id, 'reserve', { studentId: bruno.id }));
  await readBody(issueTitle());
  expect([await listHeldIds(admin, bruno), await listHeldIds(admin, clara)]).toEqual([
    [copies[2].id],
    [copies[0].id],
  ]);
});

test('each copy gets its history entries', async () => {
  const { admin, copies, issueTitle } = await createClassWithTitle(2);
  await readBody(issueTitle());
  expect(await listTestHistoryTypes(admin, copies[1].id)).toEqual(['receive', 'reserve', 'withdraw']);
});

test('issuing again gives nobody a second copy', async () => {
  const { issueTitle } = await createClassWithTitle(4);
  await readBody(issueTitle());
  expect(await readBody(issueTitle())).toEqual({ recipientCount: 0, holderCount: 2, missingCopyCount: 0 });
});

test('a shortage returns 409 not_enough_copies', async () => {
  const { issueTitle } = await createClassWithTitle(1);
  expect((await issueTitle()).body.code).toBe('not_enough_copies');
});

test('addsMissingCopies receives only the missing copies', async () => {
  const { admin, titlePath, issueTitle } = await createClassWithTitle(1);
  await readBody(issueTitle({ addsMissingCopies: true }));
  expect(await readBody(admin.get(titlePath))).toMatchObject({ availableCount: 0, withdrawnCount: 2 });
});
