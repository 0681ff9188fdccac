import supertest from 'supertest';
import type { TestServer } from './testServer.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

/** An HTTP client whose methods take a path and a JSON body. `getHeaders` runs for each request. */
export function createTestClient(server: TestServer, getHeaders = () => ({})) {
  const entries = METHODS.map((method) => [
    method,
    (path: string, body?: object) => {
      const request = supertest(server.url)[method](path).set(getHeaders());
      return body ? request.send(body) : request;
    },
  ]);
  return Object.fromEntries(entries) as Record<
    (typeof METHODS)[number],
    (path: string, body?: object) => supertest.Test
  >;
}

/** The body of a successful response. Factories use it, so a failed setup step names its cause. */
export async function readBody(request: supertest.Test) {
  const response = await request;
  if (!response.ok) {
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  }
  return response.body;
}
