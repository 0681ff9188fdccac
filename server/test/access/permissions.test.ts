import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { hasPermission, userRoles } from '../../src/access/roles.js';
import { createTestClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { accessCases, protectedRoutes } from './accessCases.js';
import { createOwners, createSecondMembership, createUnknownRoleUser } from './accessFixture.js';

const server = await startTestServer();
const owners = await createOwners(server);
const unknownRoleUser = await createUnknownRoleUser(owners);
const adminAsStudent = await createSecondMembership(owners, 'admin', 'student');

/** A caller is refused before the input is read, so the request needs no records. */
async function getStatus(client, { method, path }) {
  return (await client[method](path.replace(/{\w+}/g, randomUUID()))).status;
}

test('every protected route has an access case', () => {
  const operationIds = protectedRoutes.map((route) => route.operationId);
  expect(Object.keys(accessCases).sort()).toEqual(operationIds.sort());
});

describe.each(protectedRoutes)('$operationId', (route) => {
  const refusedRoles = userRoles.filter((role) => !hasPermission({ role }, route.permission));

  test('returns 401 to an anonymous caller', async () => {
    expect(await getStatus(createTestClient(server), route)).toBe(401);
  });

  test('returns 403 to a role with no permissions', async () => {
    expect(await getStatus(unknownRoleUser, route)).toBe(403);
  });

  test.each(refusedRoles)('returns 403 to a %s', async (role) => {
    expect(await getStatus(owners[role], route)).toBe(403);
  });

  if (refusedRoles.includes('student')) {
    test("returns 403 to an admin's login while it acts as a student of another unit", async () => {
      expect(await getStatus(adminAsStudent, route)).toBe(403);
    });
  }
});

test("X-Unit-Id does not select the unit of the login's other membership", async () => {
  const secondMembership = await createSecondMembership(owners, 'admin');
  expect((await secondMembership.get('/people').set('X-Unit-Id', owners.unit.id)).status).toBe(404);
});

// Written by path, so that it does not depend on which permission a route names.
test.each([
  ['expenses', /\/expenses/],
  ['revenue totals', /\/dashboard$|\/(invoices|payments)\/totals/],
  ['finance reports', /\/reports\/(finance|delinquency)/],
  ['teacher pay', /\/reports\/teaching/],
  ['refunds', /\/(refunds|reverse)$/],
  ['lowering a debt', /\/invoices\/{id}\/cancel|\/adjustments$/],
  ['settings and payment details', /\/settings|\/units/],
  ['bulk exports', /\/reports\/.*\/(pdf|xlsx)|\/export$/],
  ['anonymizing', /\/anonymiz/],
])('a secretary gets 403 from every route for %s', async (_topic, pathPattern) => {
  const matchingRoutes = protectedRoutes.filter(({ path }) => pathPattern.test(path));
  expect(matchingRoutes).not.toEqual([]);
  for (const route of matchingRoutes) {
    expect(await getStatus(owners.secretary, route), route.operationId).toBe(403);
  }
});
