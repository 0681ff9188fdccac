import { z } from 'zod';
import { classifyWhatsAppError, type WhatsAppFailure } from '../whatsAppSender.js';

export interface CloudApiOptions {
  apiUrl: string;
  accessToken: string;
  /** Applies to each HTTP request, its response body included. */
  timeoutMs: number;
}

type GraphResult<TBody> = { body: TBody } | { failure: WhatsAppFailure };

const errorResponseSchema = z.object({ error: z.object({ code: z.int32() }) });
const unavailableResult = { failure: { reason: 'service_unavailable', errorCode: null } } as const;

/** Resolves to null when the connection fails or times out. */
export function fetchWithToken(
  { accessToken, timeoutMs }: CloudApiOptions,
  url: string,
  body?: FormData | object,
): Promise<Response | null> {
  const isJson = body !== undefined && !(body instanceof FormData);
  return fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: body instanceof FormData ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  }).catch(() => null);
}

/** Sends a POST when `body` is given, else a GET. A 2xx that does not match `responseSchema` counts as an outage. */
export async function requestGraphApi<TBody>(
  options: CloudApiOptions,
  path: string,
  responseSchema: z.ZodType<TBody>,
  body?: FormData | object,
): Promise<GraphResult<TBody>> {
  const response = await fetchWithToken(options, `${options.apiUrl.replace(/\/+$/, '')}/${path}`, body);
  if (!response) return unavailableResult;
  // A gateway's error page is not JSON, and a stalled body ends with the request's timeout.
  const responseBody: unknown = await response.json().catch(() => null);
  if (response.ok) {
    const parsed = responseSchema.safeParse(responseBody);
    return parsed.success ? { body: parsed.data } : unavailableResult;
  }
  const errorCode = errorResponseSchema.safeParse(responseBody).data?.error.code ?? null;
  return { failure: classifyWhatsAppError(errorCode, response.status) };
}
