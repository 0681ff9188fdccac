import { expect, test } from '@playwright/test';
import { createAccount, createEmptySchool, logIn } from '../support/api';
import {
  findButton,
  findField,
  findText,
  openApp,
  pressConfirmationButton,
  submitSignIn,
} from '../support/app';
import { createEnrolledAdmin, generateCode } from '../support/twoFactor';

test('a secretary sets up two-factor sign-in when the school starts to require it', async ({ page }) => {
  const admin = await createEnrolledAdmin();
  const secretary = await createAccount(admin, { role: 'secretary' });
  await admin.put('/settings/two-factor', { isRequired: true });
  await openApp(page, secretary);
  await findButton(page, 'Set up').click();
  await findField(page, 'Your password').fill(secretary.password);
  await findButton(page, 'Continue').click();
  const secret = await findText(page, /^([A-Z2-7]{4} ?){8}$/).innerText();
  await findField(page, '6-digit code').fill(generateCode(secret));
  await findButton(page, 'Turn on').click();
  await findButton(page, 'Done').click();
  await pressConfirmationButton(page, 'I saved them');
  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
});

test('an admin signs in with a recovery code', async ({ page }) => {
  const admin = await createEnrolledAdmin();
  await page.goto('/sign-in');
  await submitSignIn(page, admin);
  await findButton(page, 'Use a recovery code').click();
  await findField(page, 'Recovery code').fill(admin.recoveryCodes[0]);
  await findButton(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
});

test('an admin signs another device out', async ({ page }) => {
  const admin = await createEmptySchool();
  const otherDevice = await logIn(admin.email);
  await openApp(page, admin, '/settings');
  await findButton(page, 'Signed-in devices').click();
  await findButton(page, 'Sign out Unnamed device').click();
  await pressConfirmationButton(page, 'Sign out');
  await findText(page, 'on this device only').waitFor();
  await expect(otherDevice.get('/auth/me')).rejects.toThrow('401');
});
