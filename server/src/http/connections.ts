import type { Request, RequestHandler, Response } from 'express';
import { ConnectionClosedError } from '../errors/httpErrors.js';

/** Listens on the socket, because the response to a pipelined request emits no `close` before its turn. */
export function createDisconnectSignal({ socket }: Request, response: Response): AbortSignal {
  const controller = new AbortController();
  const abort = (): void => controller.abort(new ConnectionClosedError());
  socket.once('close', abort);
  response.once('finish', () => socket.off('close', abort));
  return controller.signal;
}

/** Closes a connection that sends none of its body, or reads none of its response, for `timeoutMs`. */
export function createStallTimeout(timeoutMs: number): RequestHandler {
  return (request, response, next) => {
    const { socket } = request;
    response.setTimeout(timeoutMs, () => {
      const isWaitingForClient = response.headersSent || (request.readableFlowing && !request.complete);
      if (isWaitingForClient) socket.destroy();
      else socket.setTimeout(timeoutMs);
    });
    next();
  };
}
