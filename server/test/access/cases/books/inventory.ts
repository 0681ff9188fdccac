import {
  createTestHeldMaterial,
  createTestMaterial,
  postMaterialTransaction,
} from '../../../factories/inventory.js';
import { readBody } from '../../../support/testClient.js';
import type { AccessCases } from '../../accessFixture.js';

const listOwnMaterial = async ({ admin }) => ({ privateIds: [(await createTestMaterial(admin)).id] });
const readOwnMaterial = async ({ admin }) => ({ params: { id: (await createTestMaterial(admin)).id } });

async function readHeldMaterials({ admin, studentPerson }) {
  await createTestHeldMaterial(admin, studentPerson.id);
  return { params: { id: studentPerson.id } };
}

export const accessCases: AccessCases = {
  listMaterials: listOwnMaterial,
  listMaterialTitles: listOwnMaterial,
  listIssuableMaterials: listOwnMaterial,
  receiveMaterials: ({ unit }) => ({
    body: { title: 'Pathways A1', format: 'physical', price: '150' },
    privateIds: [unit.id],
  }),
  getMaterial: readOwnMaterial,
  getMaterialTitle: readOwnMaterial,
  listMaterialHistory: readOwnMaterial,
  updateMaterialTitle: async (owners) => ({ ...(await readOwnMaterial(owners)), body: { price: '90' } }),
  receiveTitleCopies: async (owners) => ({ ...(await readOwnMaterial(owners)), body: { quantity: 2 } }),
  createMaterialTransaction: async (owners) => ({
    ...(await readOwnMaterial(owners)),
    body: { type: 'withdraw', studentId: owners.studentPerson.id },
  }),
  async undoWithdrawal({ admin, studentPerson }) {
    const { id } = await createTestMaterial(admin);
    const withdrawal = postMaterialTransaction(admin, id, 'withdraw', { studentId: studentPerson.id });
    return { params: { id: (await readBody(withdrawal)).id } };
  },
  listStudentMaterials: readHeldMaterials,
  listStudentMaterialHistory: readHeldMaterials,
  issueMaterials: async ({ admin, studentPerson }) => ({
    params: { id: studentPerson.id },
    body: { materialIds: [(await createTestMaterial(admin)).id] },
  }),
};
