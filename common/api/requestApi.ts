import { sendAuthorized, type RequestScope } from './authorization';
import { sendRequest } from './transport';
import type { ApiInput, ApiOutput, ApiPath, Method } from './types';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface RequestOptions extends RequestScope {
  idempotencyKey?: string;
  timeoutMs?: number;
}

/** Calls the API as the signed-in user. Components use the hooks in this directory instead. */
export async function requestApi<TMethod extends Method, TPath extends ApiPath<TMethod>>(
  method: TMethod,
  path: TPath,
  input: ApiInput<TMethod, TPath>,
  { idempotencyKey, timeoutMs, ...scope }: RequestOptions = {},
): Promise<ApiOutput<TMethod, TPath>> {
  const { data } = await sendAuthorized(
    (headers) =>
      sendRequest(method, path, input, {
        headers: { ...headers, ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) },
        timeoutMs,
      }),
    scope,
  );
  return data as ApiOutput<TMethod, TPath>;
}

/** The platform decodes the text. TextDecoder runs in JavaScript on Hermes, and takes seconds for a photo's page. */
export async function downloadText<TPath extends ApiPath<'get'>>(
  path: TPath,
  input: ApiInput<'get', TPath>,
): Promise<string> {
  const { data } = await sendAuthorized((headers) =>
    sendRequest('get', path, input, { headers, parseAs: 'text', timeoutMs: DOWNLOAD_TIMEOUT_MS }),
  );
  return data as string;
}

export async function downloadFile<TPath extends ApiPath<'get'>>(
  path: TPath,
  input: ApiInput<'get', TPath>,
): Promise<{ content: Uint8Array<ArrayBuffer>; mimeType: string }> {
  const { data, response } = await sendAuthorized((headers) =>
    sendRequest('get', path, input, { headers, parseAs: 'arrayBuffer', timeoutMs: DOWNLOAD_TIMEOUT_MS }),
  );
  const [mimeType = ''] = (response.headers.get('Content-Type') ?? '').split(';');
  return { content: new Uint8Array(data as ArrayBuffer), mimeType };
}

/** A Blob and a FileReader are native, so JavaScript never iterates over the file's bytes. */
export async function downloadDataUri<TPath extends ApiPath<'get'>>(
  path: TPath,
  input: ApiInput<'get', TPath>,
): Promise<string> {
  const { data } = await sendAuthorized((headers) =>
    sendRequest('get', path, input, { headers, parseAs: 'blob', timeoutMs: DOWNLOAD_TIMEOUT_MS }),
  );
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error(`the response of ${path} is unreadable`, { cause: reader.error }));
    reader.readAsDataURL(data as Blob);
  });
}
