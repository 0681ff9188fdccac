import { createTestClass } from '../../factories/classes.js';
import type { AccessCases } from '../accessFixture.js';

async function createFamilyCase({ admin, studentPerson }) {
  const learners = [{ studentId: studentPerson.id, classId: (await createTestClass(admin)).id }];
  return { body: { adults: [{ fullName: 'Rita Alves' }], learners } };
}

export const accessCases: AccessCases = {
  checkFamilyMembers: createFamilyCase,
  previewFamilyEnrolment: createFamilyCase,
  enrolFamily: createFamilyCase,
  suggestClasses: async ({ admin }) => ({
    query: { level: 'Z9' },
    privateIds: [(await createTestClass(admin, { level: 'Z9' })).id],
  }),
  previewFirstPayment: async ({ admin, studentPerson }) => ({
    body: { classId: (await createTestClass(admin)).id, studentId: studentPerson.id },
  }),
  getEnrolmentPage: ({ unit }) => ({ privateIds: [unit.id] }),
  downloadEnrolmentPoster: () => ({ sharedWith: 'network' }),
  updateEnrolmentPage: ({ unit }) => ({ body: { isEnabled: true }, privateIds: [unit.id] }),
};
