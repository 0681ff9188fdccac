import { randomUUID } from 'node:crypto';
import { createTextMessage, createWebhookBody } from '../../dev/whatsAppWebhook.js';
import { computeWebhookSignature } from '../../src/modules/messaging/webhookService.js';
import { createTestClient, readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestSchool } from './users.js';

export const SENDER_DIGITS = '5511988887777';
export const SENDER_PHONE = `+${SENDER_DIGITS}`;

export const whatsAppEnvironment = {
  WHATSAPP_APP_SECRET: 'test-app-secret',
  WHATSAPP_VERIFY_TOKEN: 'test-verify-token',
};

/** Posts `body` as it is when it is a string. */
export function postWebhook(
  server: TestServer,
  body: object | string,
  appSecret = whatsAppEnvironment.WHATSAPP_APP_SECRET,
) {
  const rawBody = typeof body === 'string' ? body : JSON.stringify(body);
  return createTestClient(server)
    .post('/webhooks/whatsapp')
    .type('json')
    .set('X-Hub-Signature-256', computeWebhookSignature(rawBody, appSecret))
    .send(rawBody);
}

/** A school with a WhatsApp number. The server needs `whatsAppEnvironment`. */
export async function createWhatsAppSchool(server: TestServer, unitOverrides = {}) {
  const phoneNumberId = randomUUID();
  const { unit, admin } = await createTestSchool(server, {
    whatsappPhoneNumberId: phoneNumberId,
    ...unitOverrides,
  });

  /** Posts the `value` of one webhook change and runs the jobs that follow from it. */
  async function receiveChange(value: object) {
    await readBody(postWebhook(server, createWebhookBody(phoneNumberId, value)));
    await server.runJobs();
  }

  /** `overrides` replaces fields of the webhook's message, such as `from` or `type`. */
  function receiveMessage(text: string, overrides = {}, sentAt = server.adapters.clock.getTime()) {
    const message = { ...createTextMessage({ from: SENDER_DIGITS, text, sentAt }), ...overrides };
    server.adapters.whatsAppSender?.openWindow(
      message.from ? `+${message.from}` : message.from_user_id,
      sentAt,
    );
    const contact = { wa_id: message.from, user_id: message.from_user_id, profile: { name: 'João Prado' } };
    return receiveChange({ contacts: [contact], messages: [message] });
  }

  /** Posts an image, audio or document message, whose file the fake sender then serves. */
  function receiveMedia(
    type: string,
    content: Buffer,
    contentType: string,
    mediaFields = {},
    overrides = {},
  ) {
    const id = randomUUID();
    server.adapters.whatsAppSender.mediaById.set(id, { content, contentType });
    const media = { id, mime_type: contentType, ...mediaFields };
    return receiveMessage('', { type, text: undefined, [type]: media, ...overrides });
  }

  /** Posts the selection of a button or list row. */
  function receiveSelection({ id, title }, overrides = {}) {
    const interactive = { type: 'button_reply', button_reply: { id, title } };
    return receiveMessage('', { type: 'interactive', text: undefined, interactive, ...overrides });
  }

  /** Reports a status for a message that the fake sender accepted. */
  function receiveStatus({ id, providerMessageId }, status: string, errorCode?: number) {
    const errors = errorCode === undefined ? undefined : [{ code: errorCode }];
    return receiveChange({
      statuses: [{ id: providerMessageId, biz_opaque_callback_data: id, status, errors }],
    });
  }

  const listItems = async (path: string) => (await readBody(admin.get(path))).items;
  return {
    unit,
    admin,
    phoneNumberId,
    receiveChange,
    receiveMessage,
    receiveMedia,
    receiveSelection,
    receiveStatus,
    listItems,
  };
}
