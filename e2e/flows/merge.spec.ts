import { expect, test } from '@playwright/test';
import { createEmptySchool } from '../support/api';
import { findButton, findField, findText, openApp, pressConfirmationButton } from '../support/app';
import { createClassroom } from '../support/createClassroom';
import { createDuplicateStudent, DUPLICATE_PHONE } from '../support/createDuplicates';

async function createSchoolWithStudent() {
  const admin = await createEmptySchool();
  const student = await admin.post('/people', {
    kind: 'student',
    fullName: 'Ana Ribeiro',
    phone: DUPLICATE_PHONE,
  });
  return { admin, student };
}

test('staff add a namesake after the duplicate warning', async ({ page }) => {
  const { admin } = await createSchoolWithStudent();
  await openApp(page, admin, '/people/new');
  await findField(page, 'Full name').fill('Ana Ribeiro');
  await findField(page, 'Phone').fill(DUPLICATE_PHONE);
  await findButton(page, 'Save').click();
  await findButton(page, 'Add as someone new').click();

  await page.waitForURL(/people\/[0-9a-f-]{36}/);
  expect((await admin.get('/people')).items).toHaveLength(2);
});

test('a lead that is moved to Won is linked to the matching student', async ({ page }) => {
  const { admin, student } = await createSchoolWithStudent();
  const lead = await admin.post('/leads', { name: 'Ana Ribeiro', phone: DUPLICATE_PHONE });
  await openApp(page, admin, '/leads');
  await findButton(page, 'Move Ana Ribeiro').click();
  await page.getByRole('radio', { name: 'Won' }).click();
  await findButton(page, 'Create student').click();
  await page
    .getByLabel('Already registered?')
    .getByRole('button', { name: /Ana Ribeiro/ })
    .click();

  await page.waitForURL(/enrolments\/new/);
  expect((await admin.get(`/leads/${lead.id}`)).studentId).toBe(student.id);
});

test('staff merge the open record into the other, and land on the one that stays', async ({ page }) => {
  const { admin } = await createClassroom();
  const { keptId, duplicateId } = await createDuplicateStudent(admin);
  await openApp(page, admin, `/people/${duplicateId}`);
  await findButton(page, 'More actions').click();
  await findButton(page, /Merge with a duplicate/).click();
  await page
    .getByLabel('Choose the duplicate')
    .getByRole('button', { name: /Ana Ribeiro/ })
    .click();
  await findButton(page, 'Swap').click();
  await expect(findText(page, 'Not kept: Ana C. Ribeiro')).toBeVisible();
  await findButton(page, 'Merge into one record').click();
  await pressConfirmationButton(page, 'Merge');

  await page.waitForURL(`**/people/${keptId}`);
  expect((await admin.get(`/invoices?studentId=${keptId}`)).items).toHaveLength(1);
});
