import { createHmac, randomInt } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import {
  createTextMessage,
  createWebhookBody,
  DEV_WHATSAPP_APP_SECRET,
} from '../../server/dev/whatsAppWebhook';
import { createEmptySchool, logInAsDemo } from './api';
import { API_URL } from './environment';

const LONG_PRESS_WAIT_MS = 700;

/** An empty school with a WhatsApp number, and a function that delivers a message from Joana Prado to it. */
export async function createWhatsAppSchool() {
  const admin = await createEmptySchool();
  const whatsappPhoneNumberId = String(randomInt(2 ** 47));
  await (await logInAsDemo('franchisor')).patch(`/units/${admin.unitId}`, { whatsappPhoneNumberId });

  async function receiveMessage(text: string) {
    const from = '5511976543210';
    const body = JSON.stringify(
      createWebhookBody(whatsappPhoneNumberId, {
        contacts: [{ wa_id: from, profile: { name: 'Joana Prado' } }],
        messages: [createTextMessage({ from, text, sentAt: new Date() })],
      }),
    );
    const signature = createHmac('sha256', DEV_WHATSAPP_APP_SECRET).update(body).digest('hex');
    const headers = { 'Content-Type': 'application/json', 'X-Hub-Signature-256': `sha256=${signature}` };
    const response = await fetch(`${API_URL}/webhooks/whatsapp`, { method: 'POST', headers, body });
    if (!response.ok) throw new Error(`POST /webhooks/whatsapp returned ${response.status}`);
  }
  return { admin, receiveMessage };
}

export function findLeadCard(page: Page, stage: string, name: string) {
  return page
    .getByRole('group', { name: stage, exact: true })
    .getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Long-presses `card` and moves the pointer over `target`, without releasing it. */
export async function dragCard(page: Page, card: Locator, target: Locator) {
  await card.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_WAIT_MS);
  const { x, y, height } = await target.boundingBox();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
}
