import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createTestNetwork, createTestSchool, readLinkToken } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const password = 'correct horse battery';
const unitOptions = { 'unit-name': 'Lisboa', currency: 'EUR', 'time-zone': 'Europe/Lisbon', country: 'PT' };

beforeEach(async () => {
  // The command uses the system clock.
  server.adapters.clock.setTime(new Date());
  await sql`truncate units, logins cascade`.execute(server.database);
});

function runCreateAccount(options) {
  const { DATABASE_URL, TOKEN_SECRET, PUBLIC_URL } = server.config;
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return promisify(execFile)('npm', ['run', '--silent', 'create-account', '--', ...optionArguments], {
    env: { ...process.env, DATABASE_URL, TOKEN_SECRET, PUBLIC_URL },
  });
}

/** Runs the command, sets a password through the printed link, and returns the signed-in user. */
async function createAccountAndLogIn(options) {
  const { stdout } = await runCreateAccount(options);
  await readBody(client.post('/auth/password', { token: readLinkToken(stdout), password }));
  return (await readBody(client.post('/auth/login', { email: options.email, password }))).user;
}

test('create-account creates the unit and an admin whose link sets the password', async () => {
  expect(
    await createAccountAndLogIn({ email: 'Ana@example.com', role: 'admin', ...unitOptions }),
  ).toMatchObject({
    role: 'admin',
    unit: {
      name: 'Lisboa',
      currency: 'EUR',
      timeZone: 'Europe/Lisbon',
      countryCode: 'PT',
      parentUnitId: null,
    },
  });
});

test('a new franchisor becomes the parent of the existing units', async () => {
  const { admin } = await createTestSchool(server);
  const franchisor = await createAccountAndLogIn({
    email: 'f@example.com',
    role: 'franchisor',
    ...unitOptions,
  });
  expect((await readBody(admin.get('/auth/me'))).unit.parentUnitId).toBe(franchisor.unitId);
});

test("a new admin's unit joins the existing network", async () => {
  const { franchisor } = await createTestNetwork(server);
  const admin = await createAccountAndLogIn({ email: 'a@example.com', role: 'admin', ...unitOptions });
  expect(admin.unit.parentUnitId).toBe(franchisor.user.unitId);
});

test("a second franchisor joins the first one's unit", async () => {
  const { franchisor } = await createTestNetwork(server);
  const second = await createAccountAndLogIn({ email: 'f@example.com', role: 'franchisor', ...unitOptions });
  expect(second.unitId).toBe(franchisor.user.unitId);
});

test('an existing email gets a new link, and keeps its role and unit', async () => {
  const { unit, admin } = await createTestSchool(server);
  const user = await createAccountAndLogIn({ email: admin.user.email, role: 'franchisor', ...unitOptions });
  expect(user).toMatchObject({ id: admin.user.id, role: 'admin', unit: { id: unit.id, parentUnitId: null } });
});

test('an invalid option exits with code 1 and names the option', async () => {
  const options = { email: 'a@example.com', role: 'admin', ...unitOptions, 'time-zone': 'Lisbon' };
  await expect(runCreateAccount(options)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--time-zone: must be an IANA name'),
  });
});
