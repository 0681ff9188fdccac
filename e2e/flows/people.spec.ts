import { expect, test } from '@playwright/test';
import { createEmptySchool } from '../support/api';
import {
  disconnectApi,
  findButton,
  findField,
  findText,
  openApp,
  openTab,
  pressConfirmationButton,
  submitSignIn,
} from '../support/app';

test('an admin signs in and registers a student, who then appears in the list', async ({ page }) => {
  const admin = await createEmptySchool();
  await page.goto('/');
  await submitSignIn(page, admin);

  await openTab(page, 'People');
  await findButton(page, 'Add a student').click();
  await findField(page, 'Full name').fill('Lia D’Ávila');
  await findField(page, 'Birth date').fill('05032011');
  await findButton(page, 'Save').click();
  await findButton(page, 'Back').click();

  await expect(findButton(page, /Lia D’Ávila/)).toBeVisible();
});

test('a phone that the server refuses is reported beside its field', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/people/new');
  await findField(page, 'Full name').fill('Ana');
  await findField(page, 'Phone').fill('123');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Enter a phone number with its area code.')).toBeVisible();
});

test('a failed save keeps the input', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/people/new');
  await findField(page, 'Full name').fill('Ana');
  await disconnectApi(page);
  await findButton(page, 'Save').click();
  await expect(findText(page, /can’t reach/)).toBeVisible();
  await expect(findField(page, 'Full name')).toHaveValue('Ana');
});

test('closing a changed form asks before discarding', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/people/new');
  await findField(page, 'Full name').fill('Ana');
  await findButton(page, 'Close').click();
  await pressConfirmationButton(page, 'Keep editing');
  await expect(findField(page, 'Full name')).toHaveValue('Ana');
});
