import { beforeAll, describe, expect, test } from 'vitest';
import { getRolesWithPermission } from '../../src/access/roles.js';
import type { TestServer } from '../support/testServer.js';
import { accessCases, protectedRoutes, sendRequest } from './accessCases.js';
import { createOtherUnitUsers, createOwners, createPeers, createSecondMembership } from './accessFixture.js';
import { readUnitRows } from './readUnitRows.js';

function expectNoDisclosure(label, response, { privateIds }, isShared) {
  if (isShared) {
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

/**
 * Sends each selected route's case as users who have its permission and not its records, and last as an owner.
 * Callers who lack the permission are in permissions.test.ts.
 */
export function describeRowScope(server: TestServer, isSelected) {
  const selectedRoutes = protectedRoutes.filter(
    (route) => isSelected(route) && accessCases[route.operationId],
  );

  describe.each(selectedRoutes)('$operationId', (route) => {
    const roles = getRolesWithPermission(route.permission);
    const unitRoles = roles.filter((role) => role !== 'franchisor');
    const leastPrivilegedRole = roles.at(-1);
    let owners;
    let accessRequest;

    beforeAll(async () => {
      owners = await createOwners(server);
      accessRequest = await accessCases[route.operationId](owners);
    });

    const readWritableRows = () => (route.method === 'get' ? [] : readUnitRows(server, owners.unit.id));

    async function expectNoAccessFromOtherUnit(users, isShared) {
      const rowsBefore = await readWritableRows();
      for (const [label, user] of Object.entries(users)) {
        expectNoDisclosure(label, await sendRequest(user, route, accessRequest), accessRequest, isShared);
      }
      expect(await readWritableRows()).toEqual(rowsBefore);
    }

    if (unitRoles.length > 0) {
      test("another unit's users neither read nor change the unit's rows", async () => {
        const users = await createOtherUnitUsers(owners, unitRoles);
        await expectNoAccessFromOtherUnit(users, accessRequest.sharedWith === 'network');
      });
    }

    // The routes of account.manage act on the login, which its memberships share.
    if (unitRoles.length > 0 && route.permission !== 'account.manage') {
      test("an owner's login neither reads nor changes them while it acts in another unit", async () => {
        const secondMembership = await createSecondMembership(owners, leastPrivilegedRole);
        const isShared = ['network', 'login'].includes(accessRequest.sharedWith);
        await expectNoAccessFromOtherUnit({ secondMembership }, isShared);
      });
    }

    if (roles.some((role) => ['teacher', 'student', 'guardian'].includes(role))) {
      test("discloses nothing to the unit's other teachers and families", async () => {
        const isShared = ['network', 'unit'].includes(accessRequest.sharedWith);
        for (const [label, peer] of Object.entries(await createPeers(owners, roles))) {
          expectNoDisclosure(label, await sendRequest(peer, route, accessRequest), accessRequest, isShared);
        }
      });
    }

    // Proves that the refused request is a valid one, and that a leak of privateIds would be visible.
    test('succeeds for the least privileged owner, with its privateIds', async () => {
      const response = await sendRequest(owners[leastPrivilegedRole], route, accessRequest);
      const { privateIds } = accessRequest;
      expect(response.ok, response.text).toBe(true);
      expect(privateIds).not.toEqual([]);
      for (const id of privateIds ?? []) expect(response.text).toContain(id);
    });
  });
}
