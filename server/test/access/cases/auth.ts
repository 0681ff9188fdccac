import type { AccessCases } from '../accessFixture.js';

export const accessCases: AccessCases = {
  getCurrentUser: ({ guardian }) => ({ privateIds: [guardian.user.id] }),
};
