import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Router, type Request, type Response } from 'express';
import { createContext, type Context, type Runtime } from '../context.js';
import { getClientAddress } from './clientAddress.js';
import { fileResponseSchema, type ProtectedRoute, type PublicRoute, type Route } from './defineRoute.js';
import { ConnectionClosedError } from './errors.js';
import { runIdempotently } from './idempotency.js';
import { createRequestContext } from './requestContext.js';
import { readInput } from './requestInput.js';

/** Parsing by the response schema strips every undeclared field. */
function serializeResult(route: Route, result: unknown): string | null {
  return route.response ? JSON.stringify(route.response.parse(result)) : null;
}

function sendJson(route: Route, response: Response, json: string | null): void {
  response.status(route.status ?? (json === null ? 204 : 200));
  if (json === null) response.end();
  else response.type('application/json; charset=utf-8').end(json);
}

async function sendResult(
  { logger }: Context,
  route: Route,
  response: Response,
  result: unknown,
): Promise<void> {
  if (route.response !== fileResponseSchema) return sendJson(route, response, serializeResult(route, result));
  const { content, contentType, fileName, status = 200, headers = {} } = fileResponseSchema.parse(result);
  if (fileName) response.attachment(fileName);
  response.status(status).type(contentType).set(headers);
  if (content instanceof Readable) {
    // A failure or a lost client closes the socket, so no error response can follow.
    await pipeline(content, response).catch((error: unknown) => logger.warn({ error }, 'stream ended early'));
  } else {
    response.send(content);
  }
}

async function handlePublicRoute(
  context: Context,
  route: PublicRoute,
  request: Request,
  response: Response,
): Promise<void> {
  if (route.rateLimit) await context.rateLimits.consume(route.rateLimit, getClientAddress(request));
  await sendResult(
    context,
    route,
    response,
    await route.handler(context, await readInput(route, request, response)),
  );
}

async function handleProtectedRoute(
  baseContext: Context,
  route: ProtectedRoute,
  request: Request,
  response: Response,
): Promise<void> {
  const context = { ...(await createRequestContext(baseContext, route, request)), unitLock: route.unitLock };
  if (route.rateLimit) await context.rateLimits.consume(route.rateLimit, context.actor.userId);
  const requestInput = await readInput(route, request, response);
  const input = { ...requestInput, prepared: await route.prepare?.(context, requestInput) };
  if (route.method === 'get' || route.transaction === false) {
    return sendResult(context, route, response, await route.handler(context, input));
  }
  const json = await runIdempotently(context, route.operationId, request, async (transaction) =>
    serializeResult(route, await route.handler(transaction, input)),
  );
  sendJson(route, response, json);
}

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableFinished) controller.abort(new ConnectionClosedError());
  });
  return controller.signal;
}

export function createRouter(runtime: Runtime, routes: Route[]): Router {
  const router = Router();
  // Literal paths are registered first, so that /people/counts is not read as /people/{id}.
  const countParameters = (route: Route): number => route.path.split('{').length - 1;
  for (const route of routes.toSorted((first, second) => countParameters(first) - countParameters(second))) {
    router[route.method](route.path.replace(/{(\w+)}/g, ':$1'), (request, response) => {
      const context = { ...createContext(runtime), signal: createDisconnectSignal(response) };
      // The app corrects the time of offline attendance marks by its offset from this clock.
      response.set({ 'Cache-Control': 'no-store', Date: context.now.toUTCString() });
      return route.roles === 'public'
        ? handlePublicRoute(context, route, request, response)
        : handleProtectedRoute(context, route, request, response);
    });
  }
  return router;
}
