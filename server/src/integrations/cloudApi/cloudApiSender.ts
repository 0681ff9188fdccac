import { z } from 'zod';
import type { WhatsAppFile, WhatsAppMessage, WhatsAppSender, WhatsAppSendResult } from '../whatsAppSender.js';
import { downloadMedia } from './downloadMedia.js';
import { requestGraphApi, type CloudApiOptions } from './graphRequest.js';
import { listTemplates } from './listTemplates.js';
import { toContentFields, toFileFields } from './messageFields.js';

const resourceSchema = z.object({ id: z.string().min(1) });
const acceptedResponseSchema = z.object({ messages: z.tuple([resourceSchema], z.unknown()) });

function createUploadForm({ content, contentType, fileName }: WhatsAppFile): FormData {
  const form = new FormData();
  form.set('messaging_product', 'whatsapp');
  form.set('type', contentType);
  form.set('file', new Blob([new Uint8Array(content)], { type: contentType }), fileName);
  return form;
}

async function postMessage(
  options: CloudApiOptions,
  { id, phoneNumberId, recipient }: WhatsAppMessage,
  contentFields: object,
): Promise<WhatsAppSendResult> {
  const path = `${encodeURIComponent(phoneNumberId)}/messages`;
  const result = await requestGraphApi(options, path, acceptedResponseSchema, {
    messaging_product: 'whatsapp',
    ...('phone' in recipient ? { to: recipient.phone } : { recipient: recipient.userId }),
    ...contentFields,
    biz_opaque_callback_data: id,
  });
  if ('failure' in result) return { accepted: false, ...result.failure };
  return { accepted: true, providerMessageId: result.body.messages[0].id };
}

async function sendMessage(options: CloudApiOptions, message: WhatsAppMessage): Promise<WhatsAppSendResult> {
  const { content, phoneNumberId } = message;
  if (content.type !== 'file') return postMessage(options, message, toContentFields(content));

  const path = `${encodeURIComponent(phoneNumberId)}/media`;
  const upload = await requestGraphApi(options, path, resourceSchema, createUploadForm(content.file));
  if ('failure' in upload) return { accepted: false, ...upload.failure };
  return postMessage(options, message, toFileFields(content, upload.body.id));
}

/** Calls the WhatsApp Business Cloud API. One call is one attempt. */
export function createCloudApiSender({
  apiUrl,
  accessToken,
  timeoutMs = 15_000,
}: Omit<CloudApiOptions, 'timeoutMs'> & { timeoutMs?: number }): WhatsAppSender {
  const options = { apiUrl, accessToken, timeoutMs };
  return {
    send: (message) => sendMessage(options, message),
    downloadMedia: (mediaId, maxBytes) => downloadMedia(options, mediaId, maxBytes),
    listTemplates: (businessAccountId) => listTemplates(options, businessAccountId),
  };
}
