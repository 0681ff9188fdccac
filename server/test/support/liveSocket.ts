import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens /live until the end of the test, and records the messages and the close code. */
export async function openLiveSocket(serverUrl: string, options = {}) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`, options);
  const messages = [];
  socket.on('message', (message) => messages.push(JSON.parse(message.toString())));
  const closeCode = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return { socket, messages, closeCode };
}

/** Opens /live as `user`. `messages` holds what arrives after `ready`. */
export async function openAuthenticatedSocket(serverUrl: string, { accessToken }, options = {}) {
  const connection = await openLiveSocket(serverUrl, options);
  connection.socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  await once(connection.socket, 'message');
  connection.messages.shift();
  return connection;
}
