import { expect, test } from '@playwright/test';
import { createAccount } from '../../support/api';
import { findButton, findField, findText, openApp, pressConfirmationButton } from '../../support/app';
import { createPaySchool } from '../../support/createPaySchool';
import { shareFile } from '../../support/files';

test("an admin approves ten teachers' month in four taps from Home", async ({ page }) => {
  const { admin } = await createPaySchool(10);
  await openApp(page, admin, '/');
  await findButton(page, 'Menu').click();
  await findText(page, 'Teacher pay').click();
  await findButton(page, /^Approve 10 ready.*900[.,]00/).click();
  await pressConfirmationButton(page, 'Approve');

  await expect(findText(page, '10 of 10 approved')).toBeVisible();
  expect((await admin.get('/expenses')).items).toHaveLength(10);
});

test('an admin answers a query, adds an extra and approves the month', async ({ page }) => {
  const {
    admin,
    teacherIds: [teacherId],
    month,
  } = await createPaySchool();
  const teacher = await createAccount(admin, { role: 'teacher', personId: teacherId });
  await teacher.post('/pay-queries', { month, question: 'And the training day?' });
  await openApp(page, admin, '/teacher-pay');
  await findButton(page, /Marta Lopes/).click();
  await findButton(page, 'Answer').click();
  await findField(page, 'Your answer').fill('Added now.');
  await findButton(page, 'Send').click();
  await findText(page, 'Answered').waitFor();
  await findButton(page, 'Add extra').click();
  await findField(page, 'Amount').fill('195');
  await findField(page, 'What it is for').fill('Training day');
  await findButton(page, 'Save').click();
  await findButton(page, /^Approve R\$\s285/).click();

  await expect(findButton(page, 'Undo approval')).toBeVisible();
});

test('a teacher queries a lesson of their statement and shares its PDF', async ({ page }) => {
  const {
    admin,
    teacherIds: [teacherId],
    month,
  } = await createPaySchool();
  await admin.post('/pay-statements', { teacherId, month });
  await openApp(page, await createAccount(admin, { role: 'teacher', personId: teacherId }), '/my-pay');
  await findButton(page, /90[.,]00/).click();
  await findButton(page, /English B1/).click();
  await findButton(page, /^Ask about/).click();
  await findField(page, 'Your question').fill('This lesson lasted two hours.');
  await findButton(page, 'Send').click();

  await expect(findText(page, 'Waiting')).toBeVisible();
  expect((await shareFile(page, 'Share PDF')).suggestedFilename()).toMatch(/^Pay statement.*\.pdf$/);
});
