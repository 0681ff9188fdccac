import { permissionsByRole } from '@/common/session/rolePermissions.generated';
import { useSessionStore } from '@/common/session/sessionStore';

export function createTestSession(userOverrides = {}) {
  const unit = {
    id: 'unit-1',
    name: 'Pinheiros',
    parentUnitId: null,
    currency: 'BRL',
    countryCode: 'BR',
    timeZone: 'America/Sao_Paulo',
    utcOffsetMinutes: -180,
  };
  const user = {
    id: 'user-1',
    email: 'sofia@example.com',
    displayName: 'Sofia Martins',
    role: 'admin',
    unitId: unit.id,
    personId: null,
    language: 'en',
    unit,
    ...userOverrides,
  };
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    selectedUnitId: null,
    user: { permissions: permissionsByRole[user.role], ...user },
  };
}

/** Adds the inactive session of a second membership, `user-2`. */
export function addTestMembership() {
  const session = {
    ...createTestSession({ id: 'user-2' }),
    accessToken: 'access-2',
    refreshToken: 'refresh-2',
  };
  useSessionStore.setState({ inactiveSessions: [session] });
}

export function startTestSession(userOverrides = {}) {
  useSessionStore.setState({ session: createTestSession(userOverrides) });
}
