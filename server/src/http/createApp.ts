import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Runtime } from '../context.js';
import { HttpError } from '../errors/httpErrors.js';
import { createBodyThrottle, createStallTimeout } from './connections.js';
import { createRouter } from './createRouter.js';
import type { Route } from './defineRoute.js';
import { createErrorHandler } from './errorHandler.js';

/** Logs no query string, header or body, because they hold tokens and personal data. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}

export function createApp(runtime: Runtime, routes: Route[], stallTimeoutMs: number): Express {
  const { config, logger } = runtime;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT ?? 'loopback');
  app.use(createStallTimeout(stallTimeoutMs));
  app.use(createBodyThrottle(stallTimeoutMs));
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(
    cors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Date', 'Content-Disposition'], maxAge: 600 }),
  );
  app.use(createRouter(runtime, routes));
  app.use((request) => {
    throw new HttpError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
