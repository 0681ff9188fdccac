import { createTestDocument } from '../../factories/documents.js';
import { createTestLead } from '../../factories/leads.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

async function archiveStudent({ admin, studentPerson }) {
  await createTestDocument(admin, studentPerson.id);
  await readBody(admin.delete(`/people/${studentPerson.id}`));
  return { params: { id: studentPerson.id } };
}

export const accessCases: AccessCases = {
  exportPersonalData: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  previewGuardianAnonymization: ({ studentPerson }) => ({ params: { id: studentPerson.guardianId } }),
  anonymizeGuardian: ({ studentPerson }) => ({
    params: { id: studentPerson.guardianId },
    body: { mentionIds: [] },
  }),
  getLastErasure: async ({ admin }) => {
    await readBody(admin.delete(`/leads/${(await createTestLead(admin)).id}`));
    return { privateIds: [(await readBody(admin.get('/last-erasure'))).id], sharedWith: 'unit' };
  },
  previewAnonymization: archiveStudent,
  anonymizePerson: async (fixture) => ({ ...(await archiveStudent(fixture)), body: { mentionIds: [] } }),
};
