import { createTestStudent } from '../../factories/people.js';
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
  listGuardians: ({ studentPerson }) => ({ privateIds: [studentPerson.guardianId] }),
  listActivities: ({ studentPerson }) => ({ privateIds: [studentPerson.id] }),
};
