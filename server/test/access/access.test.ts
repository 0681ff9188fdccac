import { beforeAll, describe, expect, test } from 'vitest';
import { ALL_ROLES } from '../../src/http/defineRoute.js';
import { routes } from '../../src/routes.js';
import { createTestClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { accessCases, sendRequest } from './accessCases.js';
import { createAccessFixture, type AccessRequest } from './accessFixture.js';

const server = await startTestServer();
const protectedRoutes = routes.filter((route) => route.roles !== 'public');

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

  test.each(ALL_ROLES.filter((role) => !route.roles.includes(role)))('returns 403 to a %s', async (role) => {
    const response = await sendRequest(owners[role], route, accessRequest);
    expect(response.status).toBe(403);
  });

  test("discloses nothing to users outside the record's scope", async () => {
    for (const [label, outsider] of Object.entries(outsiders)) {
      const response = await sendRequest(outsider, route, accessRequest);
      if (!route.roles.includes(outsider.user.role)) {
        expect(response.status, label).toBe(403);
      } else if (accessRequest.privateIds) {
        const disclosedIds = accessRequest.privateIds.filter((id) => response.text?.includes(id));
        expect({ disclosedIds, failed: response.serverError }, label).toEqual({
          disclosedIds: [],
          failed: false,
        });
      } else {
        expect(response.status, label).toBe(404);
      }
    }
  });

  // Runs last, because it may change the records. It proves that the refused request was a valid one.
  test('succeeds for the least privileged owner', async () => {
    const role = ALL_ROLES.findLast((candidate) => route.roles.includes(candidate));
    const response = await sendRequest(owners[role], route, accessRequest);
    expect(response.ok, response.text).toBe(true);
  });
});
