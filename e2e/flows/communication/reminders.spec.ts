import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool, type Account } from '../../support/api';
import { findButton, findField, findText, openApp } from '../../support/app';
import { createOverdueInvoice } from '../../support/createOverdueInvoice';
import { createWhatsAppSchool } from '../../support/leads';

async function createDebtor(admin: Account) {
  const student = await admin.post('/people', {
    kind: 'student',
    fullName: 'Ana Ribeiro',
    phone: '11988887777',
  });
  await createOverdueInvoice(admin, student.id);
  return student;
}

async function openReminderSheet(page: Page, admin: Account) {
  await createDebtor(admin);
  await openApp(page, admin, '/delinquency');
  await findButton(page, 'Actions for Ana Ribeiro').click();
  await findButton(page, 'Send reminder').click();
  await expect(findText(page, /has a payment of R\$100\.00 open/)).toBeVisible();
}

test('a reminder from the overdue list appears in Messages as sent', async ({ page }) => {
  const { admin } = await createWhatsAppSchool();
  await openReminderSheet(page, admin);
  await findButton(page, 'Send reminder').click();
  await expect.poll(async () => (await admin.get('/messages?status=sent')).items).toHaveLength(1);
  await page.goto('/messages');
  await expect(findButton(page, /Ana Ribeiro.*Sent/)).toBeVisible();
});

test("Messages shows a reminder's status without a reload", async ({ page }) => {
  const { admin } = await createWhatsAppSchool();
  const student = await createDebtor(admin);
  await openApp(page, admin, '/messages');
  await expect(findText(page, 'No messages yet')).toBeVisible();
  await admin.post(`/students/${student.id}/reminders`, {});
  await expect(findButton(page, /Ana Ribeiro.*Sent/)).toBeVisible();
});

test('without a WhatsApp number, a reminder opens on the phone with its text', async ({ page }) => {
  await openReminderSheet(page, await createEmptySchool());
  await findButton(page, 'Open WhatsApp').click();
  // The preview's adapter shows the link instead of opening it.
  await expect(findText(page, /wa\.me\/5511988887777\?text=Hello%20Ana/)).toBeVisible();
});

test('a template with an inserted field is saved and previewed', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/settings/reminders');
  await findButton(page, 'Edit the overdue message').click();
  await findField(page, 'Message').fill('This is still open: .');
  await findField(page, 'Message').press('ArrowLeft');
  await findButton(page, /^Amount$/).click();
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Edit the overdue message')).toBeVisible();
  await expect(findText(page, 'This is still open: R$300.00.')).toBeVisible();
});
