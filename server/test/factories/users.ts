import { randomUUID } from 'node:crypto';
import { authenticateAccessToken } from '../../src/access/authentication.js';
import { toUnitContext } from '../../src/access/unitContext.js';
import { insertLogin } from '../../src/modules/auth/loginQueries.js';
import { startSession } from '../../src/modules/auth/sessionService.js';
import { insertUnit } from '../../src/modules/units/queries.js';
import { createTestClient, readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { testPasswordHash } from './security.js';

// Tests move the clock freely, so their tokens are issued at a time after any they use.
const TOKEN_ISSUE_TIME = new Date('2100-01-01T00:00:00Z');

export function createTestUnit(server: TestServer, overrides = {}) {
  return insertUnit(server.createContext(), {
    name: 'Pinheiros',
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    countryCode: 'BR',
    language: 'en',
    ...overrides,
  });
}

/** Creates a login with one membership, and returns an HTTP client signed in as it. */
export async function loginAsRole(server: TestServer, unitId: string, role: string, overrides = {}) {
  const {
    email = `${randomUUID()}@example.com`,
    passwordHash = testPasswordHash,
    language = 'en',
    isEmailVerified = false,
    ...userOverrides
  } = overrides;
  const login = await insertLogin(server.createContext(), { email, passwordHash, language, isEmailVerified });
  return addTestMembership(server, { loginId: login.id, email, language }, unitId, role, userOverrides);
}

/** Adds a membership to the login of an existing user row, and returns an HTTP client signed in as it. */
export async function addTestMembership(
  server: TestServer,
  { loginId, email, language },
  unitId: string,
  role: string,
  overrides = {},
) {
  const user = await server.database
    .insertInto('users')
    .values({ unitId, role, loginId, email, language, displayName: `Test ${role}`, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  const session = await startSession({ ...server.createContext(), now: TOKEN_ISSUE_TIME }, user.id);
  const { accessToken, refreshToken } = session;
  return {
    ...createTestClient(server, () => ({ Authorization: `Bearer ${accessToken}` })),
    user,
    accessToken,
    refreshToken,
    /** A RequestContext for calling a service directly as this user. */
    async createContext() {
      const context = server.createContext();
      const { actor, unit } = await authenticateAccessToken(context, accessToken);
      return { ...toUnitContext(context, unit), actor, isNetworkScope: role === 'franchisor' };
    },
  };
}

export type TestUser = Awaited<ReturnType<typeof loginAsRole>>;

/** A new unit with a signed-in admin. */
export async function createTestSchool(server: TestServer, unitOverrides = {}) {
  const unit = await createTestUnit(server, unitOverrides);
  return { unit, admin: await loginAsRole(server, unit.id, 'admin') };
}

export async function updateTestSettings(server: TestServer, unitId: string, settings: object) {
  await server.database.updateTable('settings').set(settings).where('unitId', '=', unitId).execute();
}

/** A franchisor with one school. */
export async function createTestNetwork(server: TestServer) {
  const franchisorUnit = await createTestUnit(server, { name: 'Head office' });
  const franchisor = await loginAsRole(server, franchisorUnit.id, 'franchisor');
  return { franchisor, ...(await createTestSchool(server, { parentUnitId: franchisorUnit.id })) };
}

/** Invites an admin unless `overrides` has a role. `token` is the invitation link's. */
export async function inviteTestUser(inviter: TestUser, overrides = {}) {
  const input = { email: `${randomUUID()}@example.com`, role: 'admin', ...overrides };
  const user = await readBody(inviter.post('/users', input));
  return { ...user, token: readLinkToken(user.invitationUrl) };
}

/** The token of the first password link in `text`. */
export function readLinkToken(text: string) {
  return /\?token=([\w-]+)/.exec(text)?.[1];
}
