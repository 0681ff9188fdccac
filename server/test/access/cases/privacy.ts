import { createTestDocument } from '../../factories/documents.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

export const accessCases: AccessCases = {
  exportPersonalData: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  anonymizePerson: async ({ admin, studentPerson }) => {
    await createTestDocument(admin, studentPerson.id);
    await readBody(admin.delete(`/people/${studentPerson.id}`));
    return { params: { id: studentPerson.id } };
  },
};
