import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export type Responder = (response: ServerResponse, baseUrl: string) => void;

/** Serves on 127.0.0.1 until the test ends, and records each request. A JSON body is parsed. */
export async function startLoopbackServer(respond: Responder) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const body = await text(request);
    requests.push({
      url,
      headers,
      body: headers['content-type'] === 'application/json' ? JSON.parse(body) : body,
    });
    respond(response, `http://${headers.host}`);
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

export const neverRespond: Responder = () => undefined;

/** Uses one responder per request, and the last one for all further requests. */
export function respondInSequence(...responders: Responder[]): Responder {
  let requestCount = 0;
  return (...parameters) => responders[Math.min(requestCount++, responders.length - 1)](...parameters);
}
