import { expect, test } from 'vitest';
import {
  createTestHeldMaterial,
  createTestMaterial,
  postMaterialTransaction,
} from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('an available copy can be reserved, withdrawn or written off', async () => {
  const { admin } = await createTestSchool(server);
  expect((await createTestMaterial(admin)).allowedActions).toEqual(['reserve', 'withdraw', 'write_off']);
});

test.each([
  ['reserve', ['release', 'withdraw', 'write_off']],
  ['withdraw', ['return', 'write_off']],
] as const)('allowedActions after %s are %j', async (type, expectedActions) => {
  const { admin } = await createTestSchool(server);
  const { id: studentId } = await createTestStudent(admin);
  expect((await createTestHeldMaterial(admin, studentId, type)).allowedActions).toEqual(expectedActions);
});

test('a written-off copy allows no action', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestMaterial(admin);
  await readBody(postMaterialTransaction(admin, id, 'adjust', { adjustment: 'write_off', note: 'Lost' }));
  expect((await readBody(admin.get(`/materials/${id}`))).allowedActions).toEqual([]);
});

test.each([
  { autoCollect: true, format: 'physical', price: '90', issueCharge: '90.00' },
  { autoCollect: true, format: 'physical', price: '0', issueCharge: null },
  { autoCollect: true, format: 'digital', price: '90', issueCharge: null },
  { autoCollect: false, format: 'physical', price: '90', issueCharge: null },
])(
  'an issuable $format copy at $price has issueCharge $issueCharge when autoCollect is $autoCollect',
  async ({ autoCollect, format, price, issueCharge }) => {
    const { admin, unit } = await createTestSchool(server);
    await updateTestSettings(server, unit.id, { autoCollect });
    await createTestMaterial(admin, { format, price });
    expect((await readBody(admin.get('/materials/issuable'))).items).toMatchObject([{ issueCharge }]);
  },
);
