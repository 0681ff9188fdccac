import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';
import type { TestServer } from './testServer.js';

/** The bytes of a request. `requestLine` is its method and path. */
export function formatRequest(requestLine: string, headers = {}, body = '') {
  const allHeaders = {
    Host: 'localhost',
    'Content-Type': 'application/json',
    'Content-Length': Buffer.byteLength(body),
    ...headers,
  };
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}`);
  return [`${requestLine} HTTP/1.1`, ...headerLines, '', body].join('\r\n');
}

export function formatUpload(path: string, headers: object, html: string) {
  const body = `--b\r\nContent-Disposition: form-data; name="file"; filename="contract.html"\r\n\r\n${html}\r\n--b--`;
  return formatRequest(
    `POST ${path}`,
    { ...headers, 'Content-Type': 'multipart/form-data; boundary=b' },
    body,
  );
}

/** Writes `text` to a new connection, which reads no response until it is resumed. */
export async function writeToSocket(server: TestServer, text: string) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  socket.write(text);
  return socket;
}

/** Writes `text`, closes the connection at once, and resolves when the server has closed its side. */
export async function writeAndClose(server: TestServer, text: string) {
  const socket = await writeToSocket(server, text);
  await once(socket.end().resume(), 'close');
}
