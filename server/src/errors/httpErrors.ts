import type { ErrorCode } from './errorCodes.js';

type ErrorDetails = Record<string, unknown>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** One invalid field. `field` is its dotted path in the request; the app translates `reason`. */
export class InvalidFieldError extends HttpError {
  constructor(field: string, reason: string, message: string) {
    super(400, 'invalid_input', message, { fields: [{ field, reason }] });
  }
}

export class UnauthenticatedError extends HttpError {
  constructor(message: string) {
    super(401, 'unauthenticated', message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string, code: ErrorCode = 'forbidden') {
    super(403, code, message);
  }
}

/** The record is absent or outside the caller's scope. The response does not tell which. */
export class NotFoundError extends HttpError {
  constructor(entity: string, id: string) {
    super(404, 'not_found', `${entity} ${id} was not found`, { entity });
  }
}

/** A business rule refuses the request. */
export class ConflictError extends HttpError {
  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

/** The caller is over a rate limit. */
export class RateLimitedError extends HttpError {
  constructor(retryAfterSeconds: number) {
    super(429, 'rate_limited', `retry after ${retryAfterSeconds} s`, { retryAfterSeconds });
  }
}

/** The reason of `context.signal`. It is a 4xx so that a disconnect is not logged as a server failure. */
export class ConnectionClosedError extends HttpError {
  constructor() {
    super(400, 'invalid_input', 'the connection closed before the request was processed');
  }
}
