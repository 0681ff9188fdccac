import { z } from 'zod';
import type { Schemas } from './types';

/** `unconfirmed` is a mutation's `network` or `timeout`. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network' | 'timeout' | 'unconfirmed';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** 0 when no response arrived. */
    readonly status = 0,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

const errorBodySchema = z.object({
  code: z.custom<Schemas['ErrorCode']>((code) => typeof code === 'string'),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/** A body in another format comes from a proxy, which means that the API did not answer. */
export function toApiError(status: number, body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  if (data) return new ApiError(data.code, data.message, status, data.details);
  return new ApiError(status === 413 ? 'payload_too_large' : 'network', `unexpected HTTP ${status}`, status);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when a write that failed with `error` may have committed: no response arrived, or a 5xx did. */
export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

/** The amount that applies now, when `error` is `amount_changed`. */
export function getChangedAmount(error: unknown): string | undefined {
  return hasErrorCode(error, 'amount_changed') ? z.string().safeParse(error.details.amount).data : undefined;
}

const fieldErrorsSchema = z.array(z.object({ field: z.string(), reason: z.string() })).catch([]);

/** The fields that the server refused. Empty for any other error. */
export function getFieldErrors(error: unknown): { field: string; reason: string }[] {
  return hasErrorCode(error, 'invalid_input') ? fieldErrorsSchema.parse(error.details.fields) : [];
}
