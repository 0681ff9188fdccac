import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isUnstorableValue } from '../database/constraintErrors.js';
import { isTransientDatabaseError } from '../database/transientErrors.js';
import { HttpError } from '../errors/httpErrors.js';

// Express and its body parser mark a malformed request with a 4xx status.
const malformedRequestSchema = z.object({ status: z.number().min(400).max(499) });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isUnstorableValue(error)) {
    return new HttpError(400, 'invalid_input', 'a value is out of range or contains a NUL character');
  }
  if (isTransientDatabaseError(error)) {
    return new HttpError(503, 'service_unavailable', 'the database is unavailable or busy', {
      retryAfterSeconds: 1,
    });
  }
  const status = malformedRequestSchema.safeParse(error).data?.status;
  if (status === 413) return new HttpError(413, 'payload_too_large', 'the request body is too large');
  if (status) return new HttpError(400, 'invalid_input', 'the request URL or body is malformed');
  return new HttpError(500, 'internal_error', 'the server failed to process the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, details } = toHttpError(error);
    if (status === 500) logger.error({ error }, 'request failed');
    if (status === 503) logger.warn({ error }, 'database unavailable');
    if (details.retryAfterSeconds !== undefined)
      response.set('Retry-After', String(details.retryAfterSeconds));
    // Node.js would discard an unread body at full speed, past the body throttle.
    request.resume();
    response.status(status).json({ code, message, details });
  };
}
