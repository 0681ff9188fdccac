import { expect, test } from '@playwright/test';
import { logInAsDemo } from '../../support/api';
import { findButton, findField, findText, openApp } from '../../support/app';
import { createOverdueInvoice } from '../../support/createOverdueInvoice';
import { createWhatsAppSchool } from '../../support/leads';

const SENDER_PHONE = '+5511976543210';

async function createFamily(guardianPhone: string | null) {
  const school = await createWhatsAppSchool();
  const student = await school.admin.post('/people', {
    kind: 'student',
    fullName: 'Lia Prado',
    guardian: { fullName: 'Joana Prado', phone: guardianPhone },
  });
  return { ...school, student };
}

test("two taps from Home start the reply to a parent's message", async ({ page }) => {
  const { admin, receiveMessage } = await createFamily(SENDER_PHONE);
  await openApp(page, admin, '/');
  await receiveMessage('Lia has a fever');
  await findButton(page, 'Inbox, 1').click();
  await findButton(page, /Joana Prado.*Lia has a fever/).click();

  await expect(findField(page, 'Reply on WhatsApp')).toBeFocused();
  await page.keyboard.type('Get well soon');
  await findButton(page, 'Send').click();
  await expect
    .poll(async () => (await admin.get('/messages')).items)
    .toMatchObject([{ text: 'Get well soon' }]);
});

test("the office's reply reaches a teacher's open conversation", async ({ page }) => {
  const teacher = await logInAsDemo('teacher');
  const { ownConversationId } = await teacher.get('/conversations/counts');
  const text = `A technician is on the way (${Date.now()})`;
  await openApp(page, teacher, '/');
  await findButton(page, /^Message the school/).click();
  await expect(findField(page, 'Write a message')).toBeVisible();
  await (await logInAsDemo('admin')).post(`/conversations/${ownConversationId}/messages`, { text });
  await expect(findText(page, text)).toBeVisible();
});

test('a failed reminder is sent again after the phone is added, and leaves the list', async ({ page }) => {
  const { admin, student } = await createFamily(null);
  await createOverdueInvoice(admin, student.id);
  await admin.post(`/students/${student.id}/reminders`, {});
  await admin.patch(`/guardians/${student.guardianId}`, { phone: SENDER_PHONE });

  await openApp(page, admin, '/conversations');
  await findButton(page, 'Review').click();
  await findButton(page, /Joana Prado.*No phone/).click();
  await findButton(page, 'Send again').click();
  await expect(findText(page, 'Nothing needs attention')).toBeVisible();
  await expect.poll(async () => (await admin.get('/messages?status=sent')).items).toHaveLength(1);
});
