import { onlineManager } from '@tanstack/react-query';
import createClient from 'openapi-fetch';
import { getServerUrl, useServerStore } from '../server/serverStore';
import { ApiError, toApiError } from './ApiError';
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
  parseAs?: 'json' | 'arrayBuffer' | 'blob' | 'text';
  /** Defaults to the selected server. */
  serverUrl?: string;
}

interface UntypedOperation {
  parameters: Pick<RequestInput, 'path' | 'query'>;
  requestBody?: { content: { 'application/json': unknown } };
  responses: Record<200 | 'default', { content: { 'application/json': unknown } }>;
}

// requestApi applies the generated types. At this level every operation has the same shape.
const client = createClient<Record<string, Record<Method, UntypedOperation>>>({
  fetch: (request) => fetch(request),
});

/** Sends one request. Every failure, including a timeout, is thrown as an ApiError. */
export async function sendRequest(
  method: Method,
  path: string,
  { body, ...params }: RequestInput,
  {
    headers,
    parseAs = 'json',
    timeoutMs = REQUEST_TIMEOUT_MS,
    serverUrl = getServerUrl(),
  }: TransportOptions = {},
): Promise<{ data: unknown; response: Response }> {
  const isSelectedServer = (): boolean => serverUrl === useServerStore.getState().url;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { data, error, response } = await client
    .request(method, path, { baseUrl: serverUrl, params, body, headers, parseAs, signal: controller.signal })
    .catch(() => {
      if (controller.signal.aborted) {
        // A network that drops packets shows only as a timeout, as a slow route does.
        void checkConnectivity();
        throw new ApiError('timeout', `${path} exceeded ${timeoutMs} ms`);
      }
      if (isSelectedServer()) onlineManager.setOnline(false);
      throw new ApiError('network', `${path} is unreachable`);
    })
    .finally(() => clearTimeout(timer));

  const apiError = response.ok ? null : toApiError(response.status, error);
  if (isSelectedServer()) onlineManager.setOnline(apiError?.code !== 'network');
  if (apiError) throw apiError;
  if (isSelectedServer()) recordServerTime(response.headers.get('Date'));
  return { data: data ?? null, response };
}
