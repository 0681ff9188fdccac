import { onlineManager } from '@tanstack/react-query';
import createClient from 'openapi-fetch';
import { ApiError, toApiError } from './ApiError';
import { API_URL } from './apiUrl';
import { checkConnectivity } from './connectivity';
import { recordServerTime } from './serverClock';
import type { Method } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestInput {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface TransportOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  parseAs?: 'json' | 'arrayBuffer' | 'blob';
}

interface UntypedOperation {
  parameters: Pick<RequestInput, 'path' | 'query'>;
  requestBody?: { content: { 'application/json': unknown } };
  responses: Record<200 | 'default', { content: { 'application/json': unknown } }>;
}

// requestApi applies the generated types. At this level every operation has the same shape.
const client = createClient<Record<string, Record<Method, UntypedOperation>>>({
  baseUrl: API_URL,
  fetch: (request) => fetch(request),
});

/** Sends one request. Every failure, including a timeout, is thrown as an ApiError. */
export async function sendRequest(
  method: Method,
  path: string,
  { body, ...params }: RequestInput,
  { headers, parseAs = 'json', timeoutMs = REQUEST_TIMEOUT_MS }: TransportOptions = {},
): Promise<{ data: unknown; response: Response }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { data, error, response } = await client
    .request(method, path, { params, body, headers, parseAs, signal: controller.signal })
    .catch(() => {
      if (controller.signal.aborted) {
        // A network that drops packets shows only as a timeout, as a slow route does.
        void checkConnectivity();
        throw new ApiError('timeout', `${path} exceeded ${timeoutMs} ms`);
      }
      onlineManager.setOnline(false);
      throw new ApiError('network', `${path} is unreachable`);
    })
    .finally(() => clearTimeout(timer));

  const apiError = response.ok ? null : toApiError(response.status, error);
  onlineManager.setOnline(apiError?.code !== 'network');
  if (apiError) throw apiError;
  recordServerTime(response.headers.get('Date'));
  return { data: data ?? null, response };
}
