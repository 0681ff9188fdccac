import { z } from 'zod';
import {
  classifyWhatsAppError,
  type WhatsAppContent,
  type WhatsAppMessage,
  type WhatsAppSender,
  type WhatsAppSendResult,
} from './whatsAppSender.js';

interface CloudApiOptions {
  apiUrl: string;
  accessToken: string;
  timeoutMs?: number;
}

const acceptedResponseSchema = z.object({
  messages: z.tuple([z.object({ id: z.string().min(1) })], z.unknown()),
});
const errorResponseSchema = z.object({ error: z.object({ code: z.int32() }) });
const unavailableResult = { accepted: false, reason: 'service_unavailable', errorCode: null } as const;

function toContentFields(content: WhatsAppContent): object {
  if (content.type === 'text') return { type: 'text', text: { body: content.body } };
  const parameters = content.parameters.map((text) => ({ type: 'text', text }));
  return {
    type: 'template',
    template: {
      name: content.name,
      language: { code: content.languageCode },
      components: parameters.length > 0 ? [{ type: 'body', parameters }] : [],
    },
  };
}

function toRequestBody({ id, recipient, content }: WhatsAppMessage): string {
  return JSON.stringify({
    messaging_product: 'whatsapp',
    ...('phone' in recipient ? { to: recipient.phone } : { recipient: recipient.userId }),
    ...toContentFields(content),
    biz_opaque_callback_data: id,
  });
}

async function readSendResult(response: Response): Promise<WhatsAppSendResult> {
  // A gateway's error page is not JSON, and a stalled body ends with the request's timeout.
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) {
    const providerMessageId = acceptedResponseSchema.safeParse(body).data?.messages[0].id;
    return providerMessageId ? { accepted: true, providerMessageId } : unavailableResult;
  }
  const errorCode = errorResponseSchema.safeParse(body).data?.error.code ?? null;
  return { accepted: false, ...classifyWhatsAppError(errorCode, response.status) };
}

/** Sends through the WhatsApp Business Cloud API. One call is one attempt. */
export function createCloudApiSender({
  apiUrl,
  accessToken,
  timeoutMs = 15_000,
}: CloudApiOptions): WhatsAppSender {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    send: (message) =>
      fetch(`${baseUrl}/${encodeURIComponent(message.phoneNumberId)}/messages`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: toRequestBody(message),
        signal: AbortSignal.timeout(timeoutMs),
      }).then(readSendResult, () => unavailableResult),
  };
}
