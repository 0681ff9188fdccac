import { expect, test } from '@playwright/test';
import { createEmptySchool } from '../../support/api';
import { findButton, findText, openApp } from '../../support/app';

test("an admin changes the assistant's daily limit", async ({ page }) => {
  const admin = await createEmptySchool();
  await openApp(page, admin, '/settings/assistant');
  await findButton(page, /Daily limit/).click();
  await page.getByRole('radio', { name: '50 answers a day' }).click();
  await expect(findButton(page, /Daily limit.*50 answers a day/)).toBeVisible();
});

test('without a business account id, a template still shows the text to register', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/settings/whatsapp');
  await expect(findText(page, /once the business account ID is set/)).toBeVisible();
  await findButton(page, /Reply after 24 hours/).click();
  await expect(findText(page, /To stop these messages, reply STOP/)).toBeVisible();
});
