import { beforeAll, describe, expect, test } from 'vitest';
import { hasPermission, userRoles } from '../../src/access/roles.js';
import { routes } from '../../src/routes.js';
import { createTestSchool } from '../factories/users.js';
import { createTestClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { accessCases, sendRequest } from './accessCases.js';
import { createAccessFixture, createOwners, type AccessRequest } from './accessFixture.js';
import { readUnitRows } from './readUnitRows.js';

const server = await startTestServer();
const protectedRoutes = routes.filter((route) => route.permission !== 'public');

test('every protected route has an access case', () => {
  const operationIds = protectedRoutes.map((route) => route.operationId);
  expect(Object.keys(accessCases).sort()).toEqual(operationIds.sort());
});

describe.each(protectedRoutes.filter((route) => accessCases[route.operationId]))('$operationId', (route) => {
  let owners;
  let outsiders;
  let accessRequest: AccessRequest;

  beforeAll(async () => {
    ({ owners, outsiders } = await createAccessFixture(server));
    accessRequest = await accessCases[route.operationId](owners);
  });

  test('returns 401 without a token', async () => {
    const response = await sendRequest(createTestClient(server), route, accessRequest);
    expect(response.status).toBe(401);
  });

  test.each(userRoles.filter((role) => !hasPermission({ role }, route.permission)))(
    'returns 403 to a %s',
    async (role) => {
      const response = await sendRequest(owners[role], route, accessRequest);
      expect(response.status).toBe(403);
    },
  );

  test("discloses nothing to users outside the record's scope", async () => {
    const { privateIds, sharedWith } = accessRequest;
    for (const [label, outsider] of Object.entries(outsiders)) {
      const response = await sendRequest(outsider, route, accessRequest);
      if (!hasPermission(outsider.user, route.permission)) {
        expect(response.status, label).toBe(403);
      } else if (
        sharedWith === 'network' ||
        (sharedWith === 'unit' && outsider.user.unitId === owners.unit.id)
      ) {
        expect(response.serverError, label).toBe(false);
      } else if (privateIds) {
        const disclosedIds = privateIds.filter((id) => response.text?.includes(id));
        expect({ disclosedIds, failed: response.serverError }, label).toEqual({
          disclosedIds: [],
          failed: false,
        });
      } else {
        expect(response.status, label).toBe(404);
      }
    }
  });

  /** A successful write changes its records, so it gets records that no other test uses. */
  async function getIsolatedFixture() {
    if (route.method === 'get') return { owners, accessRequest };
    const newOwners = await createOwners(server);
    return { owners: newOwners, accessRequest: await accessCases[route.operationId](newOwners) };
  }

  if (route.method !== 'get') {
    test("changes none of the unit's rows when another unit's admin sends it", async () => {
      const rowsBefore = await readUnitRows(server, owners.unit.id);
      const { admin } = await createTestSchool(server, { parentUnitId: owners.franchisor.user.unitId });
      await sendRequest(admin, route, accessRequest);
      expect(await readUnitRows(server, owners.unit.id)).toEqual(rowsBefore);
    });
  }

  // Proves that the refused request is a valid one, and that a leak of privateIds would be visible.
  test('succeeds for the least privileged owner, with its privateIds', async () => {
    const fixture = await getIsolatedFixture();
    const role = userRoles.findLast((candidate) => hasPermission({ role: candidate }, route.permission));
    const response = await sendRequest(fixture.owners[role], route, fixture.accessRequest);
    const { privateIds } = fixture.accessRequest;
    expect(response.ok, response.text).toBe(true);
    expect(privateIds).not.toEqual([]);
    for (const id of privateIds ?? []) expect(response.text).toContain(id);
  });
});
