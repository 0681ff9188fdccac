import { createHmac, randomInt } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import {
  createTextMessage,
  createWebhookBody,
  DEV_WHATSAPP_APP_SECRET,
} from '../../server/dev/whatsAppWebhook';
import { createEmptySchool, getSchoolDate, logInAsDemo } from './api';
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

/** A lead who has picked tomorrow's lesson, in the words that the dev assistant recognizes. */
export async function createTrialRequest() {
  const { admin, receiveMessage } = await createWhatsAppSchool();
  const { id: teacherId } = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const date = getSchoolDate(1);
  await admin.post('/classes', {
    name: 'English B1',
    level: 'B1',
    teacherId,
    capacity: 10,
    startDate: date,
    endDate: getSchoolDate(7),
    slots: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: '09:00', minutes: 60 })),
  });
  const weekday = new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  await receiveMessage(`${weekday} ${date} 09:00 suits me`);
  await expect.poll(async () => (await admin.get('/tasks')).items).toHaveLength(1);
  return { admin, leadId: (await admin.get('/leads')).items[0].id };
}

export const createLeadPath = (name: string) => async (account) =>
  `/leads/${(await account.get(`/leads?search=${encodeURIComponent(name)}`)).items[0].id}`;

export function findLeadCard(page: Page, stage: string, name: string) {
  return page
    .getByRole('group', { name: stage, exact: true })
    .getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Long-presses `card` with a finger, moves it to `point` and lifts it. */
export async function dropCardByTouch(page: Page, card: Locator, point: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const box = await card.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await sendTouch('touchStart', [{ x, y }]);
  await page.waitForTimeout(LONG_PRESS_WAIT_MS);
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    await sendTouch('touchMove', [{ x: x + (point.x - x) * fraction, y: y + (point.y - y) * fraction }]);
  }
  await sendTouch('touchEnd', []);
}

/** Long-presses `card` and moves the pointer over `target`, without releasing it. */
export async function dragCard(page: Page, card: Locator, target: Locator) {
  await card.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_WAIT_MS);
  const { x, y, height } = await target.boundingBox();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
}
