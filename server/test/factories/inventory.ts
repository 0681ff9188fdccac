import { readBody } from '../support/testClient.js';
import type { TestUser } from './users.js';

/** Receives copies of one title and returns them. */
export async function createTestMaterials(admin: TestUser, overrides = {}) {
  const body = { title: 'Pathways A1', format: 'physical', price: '150.00', quantity: 1, ...overrides };
  return (await readBody(admin.post('/materials', body))).items;
}

export async function createTestMaterial(admin: TestUser, overrides = {}) {
  const [material] = await createTestMaterials(admin, overrides);
  return material;
}

export function postMaterialTransaction(admin: TestUser, materialId: string, type: string, fields = {}) {
  return admin.post(`/materials/${materialId}/transactions`, { type, ...fields });
}

/** Receives a copy, then reserves or withdraws it for `studentId`. */
export async function createTestHeldMaterial(
  admin: TestUser,
  studentId: string,
  type: 'reserve' | 'withdraw' = 'withdraw',
  overrides = {},
) {
  const { id } = await createTestMaterial(admin, overrides);
  await readBody(postMaterialTransaction(admin, id, type, { studentId }));
  return readBody(admin.get(`/materials/${id}`));
}

/** The types of a copy's history entries, oldest first. */
export async function listTestHistoryTypes(admin: TestUser, materialId: string) {
  const { items } = await readBody(admin.get(`/materials/${materialId}/transactions`));
  return items.map((entry) => entry.type).reverse();
}
