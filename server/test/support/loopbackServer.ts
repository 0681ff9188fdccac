import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export type Responder = (response: ServerResponse) => void;

/** Serves on 127.0.0.1 until the test ends, and records each request with its JSON body. */
export async function startLoopbackServer(respond: Responder) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/** A string is sent as it is, anything else as JSON. */
export function respondWith(status: number, body: unknown): Responder {
  return (response) => response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

export const stallBody: Responder = (response) => response.writeHead(200).write('{');

export const dropConnection: Responder = (response) => response.destroy();
