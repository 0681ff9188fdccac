import { addTestMembership, inviteTestUser } from '../../factories/users.js';
import type { AccessCases } from '../accessFixture.js';

export const accessCases: AccessCases = {
  getCurrentUser: ({ guardian }) => ({ privateIds: [guardian.user.id] }),
  listMemberships: ({ guardian }) => ({ privateIds: [guardian.user.id] }),
  switchMembership: async ({ server, unit, guardian }) => ({
    body: { userId: (await addTestMembership(server, guardian.user, unit.id, 'admin')).user.id },
  }),
  acceptInvitation: async ({ admin, guardian }) => ({
    body: { token: (await inviteTestUser(admin, { email: guardian.user.email })).token },
  }),
  declineInvitation: async ({ admin, guardian }) => ({
    body: { token: (await inviteTestUser(admin, { email: guardian.user.email, role: 'secretary' })).token },
  }),
};
