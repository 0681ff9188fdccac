import { uploadTestFile } from '../../factories/documents.js';
import { addTestGuardian, createTestStudent, testPhoto } from '../../factories/people.js';
import type { AccessCases } from '../accessFixture.js';

export const accessCases: AccessCases = {
  listPeople: ({ studentPerson }) => ({ privateIds: [studentPerson.id] }),
  async countPeople({ admin }) {
    await createTestStudent(admin, { fullName: 'Zeca Prado' });
    return { privateIds: [(await admin.get('/people/counts')).text] };
  },
  createPerson: ({ studentPerson }) => ({
    body: { kind: 'student', fullName: 'Clara Carvalho', guardian: studentPerson.guardian },
  }),
  getPerson: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  updatePerson: ({ studentPerson }) => ({ params: { id: studentPerson.id }, body: { notes: 'Left-handed' } }),
  deletePerson: async ({ admin }) => ({ params: { id: (await createTestStudent(admin)).id } }),
  restorePerson: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  archivePerson: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  previewPersonDeletion: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  getStudentOverview: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  async getPersonPhoto({ admin, studentPerson }) {
    await uploadTestFile(admin, `/people/${studentPerson.id}/photo`, testPhoto);
    return { params: { id: studentPerson.id } };
  },
  setPersonPhoto: ({ studentPerson }) => ({ params: { id: studentPerson.id }, file: testPhoto }),
  deletePersonPhoto: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  addGuardian: ({ studentPerson }) => ({
    params: { id: studentPerson.id },
    body: { fullName: 'Rui Carvalho' },
  }),
  updateStudentGuardian: ({ studentPerson: { id, guardianId } }) => ({
    params: { id, guardianId },
    body: { relationship: 'mother' },
  }),
  removeGuardian: ({ studentPerson: { id, guardianId } }) => ({ params: { id, guardianId } }),
  getGuardian: ({ studentPerson }) => ({ params: { id: studentPerson.guardianId } }),
  updateGuardian: ({ studentPerson }) => ({
    params: { id: studentPerson.guardianId },
    body: { docId: '42' },
  }),
  previewGuardianDeletion: ({ studentPerson }) => ({ params: { id: studentPerson.guardianId } }),
  deleteGuardian: async ({ admin, studentPerson }) => ({
    params: { id: (await addTestGuardian(admin, studentPerson.id)).id },
  }),
  listGuardians: ({ studentPerson }) => ({ privateIds: [studentPerson.guardianId] }),
  listActivities: ({ studentPerson }) => ({ privateIds: [studentPerson.id] }),
};
