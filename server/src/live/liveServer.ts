import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { authenticateAccessToken } from '../access/authentication.js';
import { anonymousActor, createContext, type Runtime } from '../context.js';
import { UnauthenticatedError } from '../errors/httpErrors.js';
import { EventDispatcher, UNAUTHENTICATED_CLOSE_CODE } from './EventDispatcher.js';
import { startListener } from './listener.js';
import { authenticationMessageSchema } from './messages.js';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_BYTES = 4096;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

function readAccessToken(message: RawData): string {
  try {
    return authenticationMessageSchema.parse(JSON.parse(message.toString())).accessToken;
  } catch {
    throw new UnauthenticatedError('the first message must be { type: "authenticate", accessToken }');
  }
}

/** The token comes in the first message, because a URL ends up in the logs of proxies. */
function awaitAuthentication(runtime: Runtime, dispatcher: EventDispatcher, socket: WebSocket): void {
  const timeoutTimer = setTimeout(() => {
    socket.close(UNAUTHENTICATED_CLOSE_CODE, 'no authenticate message was received');
  }, AUTHENTICATION_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(timeoutTimer));
  socket.once('message', async (message) => {
    clearTimeout(timeoutTimer);
    try {
      const { actor } = await authenticateAccessToken(
        createContext(runtime, anonymousActor),
        readAccessToken(message),
      );
      if (actor.needsTwoFactorSetup) throw new UnauthenticatedError('the login must set up a second factor');
      if (socket.readyState === socket.OPEN) dispatcher.addSocket(socket, actor);
    } catch (error) {
      if (error instanceof UnauthenticatedError)
        return socket.close(UNAUTHENTICATED_CLOSE_CODE, error.message);
      runtime.logger.error({ error }, 'socket authentication failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  });
}

/** Serves /live on `httpServer`. Resolves to a function that closes every socket. */
export async function startLiveServer(runtime: Runtime, httpServer: Server): Promise<() => Promise<void>> {
  const { logger } = runtime;
  const dispatcher = new EventDispatcher(runtime);
  const checkAllSessions = (): void => {
    dispatcher.closeEndedSessions().catch((error: unknown) => logger.warn({ error }, 'session check failed'));
  };
  const stopListener = await startListener(runtime, {
    onEvent: (event) => dispatcher.enqueueEvent(event),
    onReconnect() {
      dispatcher.broadcastMessage({ type: 'resync' });
      checkAllSessions();
    },
  });

  const socketServer = new WebSocketServer({ noServer: true, path: '/live', maxPayload: MAX_MESSAGE_BYTES });
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', (error) => logger.debug({ error }, 'socket failed'));
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      awaitAuthentication(runtime, dispatcher, socket);
    });
  });

  const heartbeatTimer = setInterval(() => {
    for (const socket of socketServer.clients) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
    // A client's WebSocket API does not expose ping frames, so it needs a message to detect a dead link.
    dispatcher.broadcastMessage({ type: 'heartbeat' });
    checkAllSessions();
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(heartbeatTimer);
    socketServer.close();
    for (const socket of socketServer.clients) socket.terminate();
    await stopListener();
  };
}
