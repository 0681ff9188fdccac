import { randomUUID } from 'node:crypto';

export const DEV_WHATSAPP_APP_SECRET = 'development-only-whatsapp-app-secret';
/** The first demo school's, and the empty data set's. */
export const DEV_PHONE_NUMBER_ID = '100000000000001';
export const DEV_BUSINESS_ACCOUNT_ID = '200000000000001';

interface TextMessageOptions {
  /** The sender's number, in digits with the country code. */
  from: string;
  text: string;
  sentAt: Date;
}

/** A webhook body in the Cloud API's shape. `value` holds `messages` and `contacts`, or `statuses`. */
export function createWebhookBody(phoneNumberId: string, value: object): object {
  const change = {
    field: 'messages',
    value: { messaging_product: 'whatsapp', metadata: { phone_number_id: phoneNumberId }, ...value },
  };
  return { object: 'whatsapp_business_account', entry: [{ id: '1', changes: [change] }] };
}

export function createTextMessage({ from, text, sentAt }: TextMessageOptions): object {
  const timestamp = String(Math.floor(sentAt.getTime() / 1000));
  return { id: `wamid.${randomUUID()}`, from, timestamp, type: 'text', text: { body: text } };
}
