import { finished } from 'node:stream/promises';
import { Router, type Request, type Response } from 'express';
import { anonymousActor, createContext, type Context, type Runtime } from '../context.js';
import type { FairQueue } from '../FairQueue.js';
import { getClientAddress } from './clientAddress.js';
import { createDisconnectSignal } from './connections.js';
import type { ProtectedRoute, PublicRoute, Route } from './defineRoute.js';
import { findStoredResponse, readIdempotencyKey, runIdempotently } from './idempotency.js';
import { createRequestContext } from './requestContext.js';
import { parseUrlInput, readInput } from './requestInput.js';
import { sendJson, sendResult, serializeResult } from './sendResult.js';
import { createTransferQueues, selectTransferQueue } from './transferQueues.js';

interface HttpExchange {
  request: Request;
  response: Response;
  queue: FairQueue | null;
}

/** The slot is held until the client has read the response, because until then the response is in memory. */
function runInQueue(
  { signal }: Context,
  { response, queue }: HttpExchange,
  key: string,
  handleRequest: () => Promise<void>,
): Promise<void> {
  if (!queue) return handleRequest();
  return queue.run(key, signal, async () => {
    await handleRequest();
    await finished(response, { signal }).catch(() => undefined);
  });
}

async function handlePublicRoute(
  context: Context,
  route: PublicRoute,
  exchange: HttpExchange,
): Promise<void> {
  const { request, response } = exchange;
  const clientAddress = getClientAddress(request);
  if (route.rateLimit) await context.rateLimits.consume(route.rateLimit, clientAddress);
  const unitId = await route.getUnitId?.(context, parseUrlInput(route, request));
  await runInQueue(context, exchange, unitId ?? clientAddress, async () => {
    const input = await readInput(context, route, request, response);
    sendResult(context, route, response, await route.handler(context, input));
  });
}

async function handleProtectedRoute(
  baseContext: Context,
  route: ProtectedRoute,
  exchange: HttpExchange,
): Promise<void> {
  const { request, response } = exchange;
  const context = { ...(await createRequestContext(baseContext, route, request)), unitLock: route.unitLock };
  if (route.rateLimit) await context.rateLimits.consume(route.rateLimit, context.actor.userId);
  await runInQueue(context, exchange, context.unit.id, async () => {
    const requestInput = await readInput(context, route, request, response);
    const isTransactional = route.method !== 'get' && route.transaction !== false;
    const idempotencyKey = isTransactional
      ? readIdempotencyKey(context, route.operationId, request)
      : undefined;
    // `prepare` precedes the transaction that claims the key, and must not run for a repeat.
    const storedResponse =
      route.prepare && idempotencyKey && (await findStoredResponse(context, idempotencyKey));
    if (storedResponse) return sendJson(route, response, storedResponse.responseBody);
    const input = { ...requestInput, prepared: await route.prepare?.(context, requestInput) };
    if (!isTransactional) {
      return sendResult(context, route, response, await route.handler(context, input));
    }
    const json = await runIdempotently(context, idempotencyKey, async (transaction) =>
      serializeResult(route, await route.handler(transaction, input)),
    );
    sendJson(route, response, json);
  });
}

export function createRouter(runtime: Runtime, routes: Route[]): Router {
  const router = Router();
  const queues = createTransferQueues();
  // Literal paths are registered first, so that /people/counts is not read as /people/{id}.
  const countParameters = (route: Route): number => route.path.split('{').length - 1;
  for (const route of routes.toSorted((first, second) => countParameters(first) - countParameters(second))) {
    router[route.method](route.path.replace(/{(\w+)}/g, ':$1'), (request, response) => {
      const context = {
        ...createContext(runtime, anonymousActor),
        signal: createDisconnectSignal(request, response),
      };
      const exchange = { request, response, queue: selectTransferQueue(queues, route, request) };
      // The app corrects the time of offline attendance marks by its offset from this clock.
      response.set({ 'Cache-Control': 'no-store', Date: context.now.toUTCString() });
      return route.permission === 'public'
        ? handlePublicRoute(context, route, exchange)
        : handleProtectedRoute(context, route, exchange);
    });
  }
  return router;
}
