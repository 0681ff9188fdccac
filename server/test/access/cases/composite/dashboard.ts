import { createTestHeldMaterial } from '../../../factories/inventory.js';
import type { AccessCases } from '../../accessFixture.js';

export const accessCases: AccessCases = {
  getDashboard: ({ unit, studentPerson }) => ({ privateIds: [unit.id, studentPerson.id] }),
  getFrontDesk: ({ studentPerson }) => ({ privateIds: [studentPerson.id] }),
  listPendingRequests: async ({ admin, studentPerson }) => ({
    privateIds: [(await createTestHeldMaterial(admin, studentPerson.id, 'reserve')).id],
  }),
  searchRecords: ({ studentPerson }) => ({ query: { search: 'ana' }, privateIds: [studentPerson.id] }),
};
