import { inspect } from 'node:util';
import { getRolesWithPermission } from '../../src/access/roles.js';
import { routes } from '../../src/routes.js';
import { accessCases, sendRequest } from '../access/accessCases.js';
import { createOwners } from '../access/accessFixture.js';
import type { TestServer } from '../support/testServer.js';
import { listMutations } from './mutations.js';
import { publicCases } from './publicCases.js';

const INTERNAL_DETAIL_PATTERN = /node_modules|\.[jt]s:\d+|select .+ from|violates .*constraint|syntax error/;
const INSPECT_OPTIONS = { depth: 4, maxStringLength: 40, maxArrayLength: 2 };
const DEEP_JSON = `${'{"name":['.repeat(10_000)}${']}'.repeat(10_000)}`;

const validCases = { ...accessCases, ...publicCases };

async function sendWithinRateLimit(server: TestServer, send) {
  const response = await send();
  if (response.status !== 429) return response;
  await server.database.deleteFrom('rateLimits').execute();
  return send();
}

/** Creates new records for the operation, and returns the bad requests for them, each as a function. */
async function prepareBadRequests(server: TestServer, operation) {
  const owners = await createOwners(server);
  const { permission } = routes.find((route) => route.operationId === operation.operationId);
  const roles = permission === 'public' ? ['admin'] : getRolesWithPermission(permission);
  const client = roles.includes('admin') ? owners.admin : owners[roles[0]];
  const validRequest = await validCases[operation.operationId](owners);
  const mutations = listMutations(operation, validRequest);
  if (operation.method !== 'get' && !validRequest.file) mutations.push({ body: DEEP_JSON });
  return mutations.map((mutation) => ({
    mutation,
    send: () =>
      sendWithinRateLimit(server, () => sendRequest(client, operation, { ...validRequest, ...mutation })),
  }));
}

function isFailure({ status, text = '' }) {
  return status >= 500 || (status >= 400 && INTERNAL_DETAIL_PATTERN.test(text));
}

/** Sends every mutation of the operation, and describes each that got a 5xx, SQL or a stack trace. */
export async function sendBadRequests(server: TestServer, operation): Promise<string[]> {
  const failures = [];
  let badRequests = await prepareBadRequests(server, operation);
  let hasChangedRecords = false;
  for (const index of badRequests.keys()) {
    let response = await badRequests[index].send();
    // An accepted write can make the server refuse the next request before it uses the value.
    if (hasChangedRecords && [404, 409].includes(response.status)) {
      badRequests = await prepareBadRequests(server, operation);
      hasChangedRecords = false;
      response = await badRequests[index].send();
    }
    hasChangedRecords ||= response.ok && operation.method !== 'get';
    if (isFailure(response)) {
      failures.push(`${response.status} ${inspect(badRequests[index].mutation, INSPECT_OPTIONS)}`);
    }
  }
  return failures;
}
