import { URI } from 'otpauth';
import { describe, expect, test } from 'vitest';
import {
  enableTestTwoFactor,
  generateTestCode,
  startTestSetup,
  TEST_PASSWORD,
} from '../factories/security.js';
import {
  addTestMembership,
  createTestSchool,
  createTestUnit,
  inviteTestUser,
  loginAsRole,
  readLinkToken,
} from '../factories/users.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const currentPassword = TEST_PASSWORD;

const logIn = ({ user }, input = {}) =>
  client.post('/auth/login', { email: user.email, password: TEST_PASSWORD, ...input });
const getReason = (response) => response.body.details.fields[0].reason;

async function createEnrolledSecretary() {
  const { unit, admin } = await createTestSchool(server);
  const secretary = await loginAsRole(server, unit.id, 'secretary');
  const factor = await enableTestTwoFactor(server, secretary);
  return { unit, admin, secretary, ...factor, code: generateTestCode(server, factor.secret) };
}

describe('set-up', () => {
  test('the otpauth link holds the key and the email', async () => {
    const { admin } = await createTestSchool(server);
    const { secret, otpauthUrl } = await startTestSetup(admin);
    const generator = URI.parse(otpauthUrl);
    expect([generator.secret.base32, generator.label]).toEqual([secret, admin.user.email]);
  });

  test('needs the password', async () => {
    const { admin } = await createTestSchool(server);
    expect(getReason(await admin.post('/auth/two-factor/setup', { currentPassword: 'wrong' }))).toBe(
      'wrong_password',
    );
  });

  test('a wrong code leaves the sign-in unchanged', async () => {
    const { admin } = await createTestSchool(server);
    const { secret } = await startTestSetup(admin);
    await admin.post('/auth/two-factor/enable', { code: generateTestCode(server, secret, 5) });
    expect((await logIn(admin)).status).toBe(200);
  });

  test('starting again on the same device returns the same key', async () => {
    const { admin } = await createTestSchool(server);
    expect(await startTestSetup(admin)).toEqual(await startTestSetup(admin));
  });

  test('ends the refresh token of another device', async () => {
    const { admin } = await createTestSchool(server);
    const { refreshToken } = await readBody(logIn(admin));
    await enableTestTwoFactor(server, admin);
    expect((await client.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  test('a new authenticator replaces the previous one', async () => {
    const { secretary, code, recoveryCodes } = await createEnrolledSecretary();
    const { secret } = await startTestSetup(secretary, recoveryCodes[0]);
    await readBody(secretary.post('/auth/two-factor/enable', { code: generateTestCode(server, secret) }));
    expect(getReason(await logIn(secretary, { code }))).toBe('wrong_code');
  });

  test('stores no recovery code', async () => {
    const { recoveryCodes } = await createEnrolledSecretary();
    expect(await findTablesContaining(server, recoveryCodes[0])).toEqual([]);
  });
});

describe('sign-in', () => {
  test('the password alone is refused', async () => {
    const { secretary } = await createEnrolledSecretary();
    expect((await logIn(secretary)).body.code).toBe('two_factor_code_required');
  });

  test('a wrong password does not reveal the second factor', async () => {
    const { secretary } = await createEnrolledSecretary();
    expect((await logIn(secretary, { password: 'wrong' })).body.code).toBe('invalid_credentials');
  });

  test('a code works once', async () => {
    const { secretary, code } = await createEnrolledSecretary();
    await readBody(logIn(secretary, { code }));
    expect(getReason(await logIn(secretary, { code }))).toBe('code_used');
  });

  test.each(['authenticator', 'recovery'])(
    'one of three concurrent uses of a %s code succeeds',
    async (kind) => {
      const { secretary, code, recoveryCodes } = await createEnrolledSecretary();
      const input = { code: kind === 'recovery' ? recoveryCodes[0] : code };
      const responses = await Promise.all([1, 2, 3].map(() => logIn(secretary, input)));
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    },
  );

  test('a recovery code ignores case and separators', async () => {
    const { secretary, recoveryCodes } = await createEnrolledSecretary();
    const code = recoveryCodes[0].toUpperCase().replaceAll('-', ' ');
    expect((await logIn(secretary, { code })).status).toBe(200);
  });

  test('five wrong codes block the right one, also with sign-ins without a code between them', async () => {
    const { secretary, secret, code } = await createEnrolledSecretary();
    for (let attempt = 0; attempt < 5; attempt++) {
      await logIn(secretary, { code: generateTestCode(server, secret, 2) });
      await logIn(secretary);
    }
    expect((await logIn(secretary, { code })).status).toBe(429);
  });

  test('a reset link keeps the second factor', async () => {
    const { admin, secretary } = await createEnrolledSecretary();
    const { url } = await readBody(admin.post(`/users/${secretary.user.id}/reset-link`));
    const password = 'a different password';
    await readBody(client.post('/auth/password', { token: readLinkToken(url), password }));
    expect((await logIn(secretary, { password })).body.code).toBe('two_factor_code_required');
  });

  test('an invitation does not replace the code', async () => {
    const { secretary } = await createEnrolledSecretary();
    const { token } = await inviteTestUser((await createTestSchool(server)).admin, {
      email: secretary.user.email,
    });
    const input = { invitationToken: token, newPassword: 'another password' };
    expect((await logIn(secretary, input)).body.code).toBe('two_factor_code_required');
  });
});

describe('changes', () => {
  test.each(['setup', 'disable', 'recovery-codes'])('%s needs a code', async (action) => {
    const { secretary } = await createEnrolledSecretary();
    expect((await secretary.post(`/auth/two-factor/${action}`, { currentPassword })).body.code).toBe(
      'two_factor_code_required',
    );
  });

  test('after disabling, the password alone signs in', async () => {
    const { secretary, code } = await createEnrolledSecretary();
    await secretary.post('/auth/two-factor/disable', { currentPassword, code });
    expect((await logIn(secretary)).status).toBe(200);
  });

  test('new recovery codes end the previous ones', async () => {
    const { secretary, code, recoveryCodes } = await createEnrolledSecretary();
    await secretary.post('/auth/two-factor/recovery-codes', { currentPassword, code });
    expect(getReason(await logIn(secretary, { code: recoveryCodes[0] }))).toBe('wrong_code');
  });
});

describe('the last recovery code', () => {
  async function useRecoveryCodes() {
    const { secretary, recoveryCodes } = await createEnrolledSecretary();
    for (const code of recoveryCodes) await readBody(logIn(secretary, { code }));
    return secretary;
  }

  test('requires a new set-up', async () => {
    const secretary = await useRecoveryCodes();
    expect((await secretary.get('/people')).body.code).toBe('two_factor_setup_required');
  });

  test('lets a signed-in device set up a new authenticator with the password alone', async () => {
    const secretary = await useRecoveryCodes();
    await enableTestTwoFactor(server, secretary);
    expect((await secretary.get('/people')).status).toBe(200);
  });

  test('does not let the password alone sign in', async () => {
    expect((await logIn(await useRecoveryCodes())).body.code).toBe('two_factor_code_required');
  });
});

describe('a reset by staff', () => {
  const resetFactor = (caller, { user }) =>
    caller.post(`/users/${user.id}/two-factor-reset`, { currentPassword });

  test('lets the password alone sign in', async () => {
    const { admin, secretary } = await createEnrolledSecretary();
    await resetFactor(admin, secretary);
    expect((await logIn(secretary)).status).toBe(200);
  });

  test('ends the session of the lost phone', async () => {
    const { admin, secretary } = await createEnrolledSecretary();
    await resetFactor(admin, secretary);
    expect((await secretary.get('/auth/me')).status).toBe(401);
  });

  test('notifies the owner', async () => {
    const { admin, secretary } = await createEnrolledSecretary();
    await resetFactor(admin, secretary);
    await server.runJobs();
    const subjects = server.adapters.mailSender
      .getMessagesTo(secretary.user.email)
      .map(({ subject }) => subject);
    expect(subjects).toContain('Two-factor sign-in is off');
  });

  test('is refused for a login with a membership in another unit', async () => {
    const { admin, secretary } = await createEnrolledSecretary();
    await addTestMembership(server, secretary.user, (await createTestUnit(server)).id, 'secretary');
    expect((await resetFactor(admin, secretary)).body.code).toBe('login_managed_elsewhere');
  });

  test('is refused for the caller’s own login', async () => {
    const { admin } = await createTestSchool(server);
    await enableTestTwoFactor(server, admin);
    expect((await resetFactor(admin, admin)).status).toBe(403);
  });
});
