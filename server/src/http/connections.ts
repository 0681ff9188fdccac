import { setTimeout as delay } from 'node:timers/promises';
import type { Request, RequestHandler, Response } from 'express';
import { ConnectionClosedError } from '../errors/httpErrors.js';
import { FairQueue } from '../FairQueue.js';
import { getClientAddress } from './clientAddress.js';
import { KILOBYTE } from './defineRoute.js';

// About 20 MB a second.
const BODY_SLICE_BYTES = 64 * KILOBYTE;
const BODY_SLICE_INTERVAL_MS = 3;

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

/**
 * Limits the rate at which an instance reads large bodies, and serves client addresses in turn. Node.js reads up to
 * 2 MB from each socket in a turn of the event loop, which would delay every query of every other request.
 */
export function createBodyThrottle(maxWaitMs: number): RequestHandler {
  const queue = new FairQueue({
    concurrency: 1,
    concurrencyPerKey: 1,
    maxWaitingPerKey: Infinity,
    maxWaitMs,
  });

  function throttleBody(request: Request): void {
    let unthrottledBytes = 0;
    let isWaiting = false;

    async function waitForTurn(): Promise<void> {
      isWaiting = true;
      request.pause();
      await queue.run(getClientAddress(request), undefined, () => delay(BODY_SLICE_INTERVAL_MS));
      unthrottledBytes -= BODY_SLICE_BYTES;
      isWaiting = false;
      request.resume();
    }

    request.on('data', (chunk: Buffer) => {
      unthrottledBytes += chunk.length;
      if (unthrottledBytes > BODY_SLICE_BYTES && !isWaiting) waitForTurn().catch(() => request.destroy());
    });
    // A pipe resumes its source whenever its destination drains.
    request.on('resume', () => {
      if (isWaiting) request.pause();
    });
  }

  return (request, _response, next) => {
    // An earlier `data` listener would start the flow before the body has a reader.
    request.once('resume', () => throttleBody(request));
    next();
  };
}
