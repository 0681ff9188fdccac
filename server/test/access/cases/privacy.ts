import { createTestDocument } from '../../factories/documents.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

async function archiveStudent({ admin, studentPerson }) {
  await createTestDocument(admin, studentPerson.id);
  await readBody(admin.delete(`/people/${studentPerson.id}`));
  return { params: { id: studentPerson.id } };
}

export const accessCases: AccessCases = {
  exportPersonalData: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  previewAnonymization: archiveStudent,
  anonymizePerson: async (fixture) => ({ ...(await archiveStudent(fixture)), body: { mentionIds: [] } }),
};
