import { expect, test } from '@playwright/test';
import { createAccount, logInAsDemo } from '../../support/api';
import { findButton, findField, findText, openApp } from '../../support/app';
import { createOverdueInvoice } from '../../support/createOverdueInvoice';
import { createBlankPdf, uploadFile } from '../../support/files';
import { createTrialRequest, createWhatsAppSchool } from '../../support/leads';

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

test('failed reminders are sent again after the phone is added, and leave the list', async ({ page }) => {
  const { admin, student } = await createFamily(null);
  const sibling = await admin.post('/people', {
    kind: 'student',
    fullName: 'Rui Prado',
    siblingId: student.id,
  });
  for (const { id } of [student, sibling]) {
    await createOverdueInvoice(admin, id);
    await admin.post(`/students/${id}/reminders`, {});
  }
  await admin.patch(`/guardians/${student.guardianId}`, { phone: SENDER_PHONE });

  await openApp(page, admin, '/conversations');
  await findButton(page, 'Review').click();
  await findButton(page, 'Send all again').click();
  await findButton(page, /^Send again$/).click();
  await expect(findText(page, 'Nothing needs attention')).toBeVisible();
  await expect.poll(async () => (await admin.get('/messages?status=sent')).items).toHaveLength(2);
});

test("a parent's proof opens in the conversation, and leads to the payment", async ({ page }) => {
  const { admin, student } = await createFamily(SENDER_PHONE);
  const { guardianId } = student;
  await createOverdueInvoice(admin, student.id);
  const guardian = await createAccount(admin, { role: 'guardian', guardianId });
  await uploadFile(guardian, `/conversations/${guardianId}/attachments`, 'proof.pdf', createBlankPdf(1));

  await openApp(page, admin, `/conversations/${guardianId}`);
  await findButton(page, /proof\.pdf/).click();
  await findButton(page, 'Record payment').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Record R\$/ })
    .click();
  await findButton(page, 'Done').click();
  await expect(findButton(page, /overdue/)).toBeHidden();
});

test('two taps book the trial that a lead picked, and tell the lead', async ({ page }) => {
  const { admin, leadId } = await createTrialRequest();
  await openApp(page, admin, `/conversations/${leadId}`);
  await findButton(page, 'Book this trial').click();
  await expect(findField(page, 'Reply on WhatsApp')).toHaveValue(/^Your trial lesson is booked/);
  await findButton(page, 'Send').click();

  await expect(findField(page, 'Reply on WhatsApp')).toHaveValue('');
  expect((await admin.get(`/leads/${leadId}/trials`)).items).toMatchObject([{ status: 'booked' }]);
});
