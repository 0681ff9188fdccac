import { z } from 'zod';
import type { WhatsAppMediaFailureReason, WhatsAppMediaResult } from '../whatsAppSender.js';
import { fetchWithToken, requestGraphApi, type CloudApiOptions } from './graphRequest.js';

const mediaInfoSchema = z.object({
  url: z.url(),
  mime_type: z.string(),
  file_size: z.coerce.number().default(0),
});

function createFailure(reason: WhatsAppMediaFailureReason): WhatsAppMediaResult {
  return { downloaded: false, reason };
}

/** The request carries the access token, which may travel in clear text only to `apiUrl` itself. */
function isSecureMediaUrl(mediaUrl: string, apiUrl: string): boolean {
  const { protocol, origin } = new URL(mediaUrl);
  return protocol === 'https:' || origin === new URL(apiUrl).origin;
}

async function readContent(
  body: AsyncIterable<Uint8Array>,
  contentType: string,
  maxBytes: number,
): Promise<WhatsAppMediaResult> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) return createFailure('too_large');
    chunks.push(chunk);
  }
  return { downloaded: true, content: Buffer.concat(chunks), contentType };
}

/** Resolves `mediaId` to a URL that lasts five minutes, then downloads it. */
export async function downloadMedia(
  options: CloudApiOptions,
  mediaId: string,
  maxBytes: number,
): Promise<WhatsAppMediaResult> {
  const result = await requestGraphApi(options, encodeURIComponent(mediaId), mediaInfoSchema);
  if ('failure' in result) {
    const { reason } = result.failure;
    return createFailure(
      reason === 'service_unavailable' || reason === 'account_fault' ? reason : 'not_found',
    );
  }
  const { url, mime_type: contentType, file_size: byteCount } = result.body;
  if (byteCount > maxBytes) return createFailure('too_large');
  if (!isSecureMediaUrl(url, options.apiUrl)) return createFailure('not_found');

  const response = await fetchWithToken(options, url);
  if (!response?.ok || !response.body) {
    // A retry gets a new URL, so an expired one is a transient failure too.
    await response?.body?.cancel().catch(() => undefined);
    return createFailure('service_unavailable');
  }
  return readContent(response.body, contentType, maxBytes).catch(() => createFailure('service_unavailable'));
}
