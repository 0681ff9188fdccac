import type { AccessCases } from '../accessFixture.js';

export const accessCases: AccessCases = {
  getCurrentUser: ({ student }) => ({ privateIds: [student.user.id] }),
};
