import { defaultPathSerializer } from 'openapi-fetch';
import type { PickedFile } from '../device/deviceAdapters';
import { getServerUrl } from '../server/serverStore';
import { ApiError, toApiError } from './ApiError';
import { sendAuthorized, type RequestScope } from './authorization';
import type { ApiOutput, ApiPath } from './types';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface Upload {
  file: PickedFile;
  /** The route's path parameters. */
  path?: Record<string, string>;
  fields?: Record<string, string>;
  idempotencyKey: string;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

// fetch reports no upload progress.
function sendForm(url: string, upload: Upload, headers: Record<string, string>): Promise<unknown> {
  const form = new FormData();
  for (const [name, value] of Object.entries(upload.fields ?? {})) form.append(name, value);
  upload.file.appendTo(form, 'file');

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.setRequestHeader('Idempotency-Key', upload.idempotencyKey);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress?.(total ? loaded / total : 0);
    request.onerror = () => reject(new ApiError('network', `${url} is unreachable`));
    request.ontimeout = () => reject(new ApiError('timeout', `${url} exceeded ${UPLOAD_TIMEOUT_MS} ms`));
    request.onload = () =>
      request.status < 300 ? resolve(request.response) : reject(toApiError(request.status, request.response));
    request.send(form);
  });
}

export async function uploadFile<TPath extends ApiPath<'post'>>(
  path: TPath,
  upload: Upload,
  scope?: RequestScope,
): Promise<ApiOutput<'post', TPath>> {
  const url = getServerUrl() + defaultPathSerializer(path, upload.path ?? {});
  const output = await sendAuthorized((headers) => sendForm(url, upload, headers), scope);
  return output as ApiOutput<'post', TPath>;
}
