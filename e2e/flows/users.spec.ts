import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../server/dev/demo/logins';
import { createAccount, createEmptySchool, logInAsDemo } from '../support/api';
import {
  findButton,
  findField,
  findText,
  openApp,
  openTab,
  pressConfirmationButton,
  submitSignIn,
} from '../support/app';

const createEmail = () => `${randomUUID()}@example.com`;

/** The preview's share adapter copies the text. */
async function readSharedLink(page: Page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await findButton(page, 'Share the link').click();
  await expect(findText(page, /Copied/)).toBeVisible();
  return (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/)[0];
}

async function submitPasswordPage(page: Page, password: string) {
  await page.locator('input[type=password]').fill(password);
  await page.getByRole('button').click();
}

test('a franchisor opens a unit and invites its admin, who sets a password and signs in', async ({
  page,
  browser,
}) => {
  const account = { email: createEmail(), password: 'correct horse battery' };
  await openApp(page, await logInAsDemo('franchisor'), '/units');
  await findButton(page, 'Add a unit').click();
  await findField(page, 'Name').fill('Lisboa');
  await findButton(page, /Currency/).click();
  await page.getByRole('searchbox', { name: 'Search' }).fill('euro');
  await page.getByRole('radio', { name: /EUR/ }).click();
  await findButton(page, 'Save').click();
  await expect(findText(page, '€0.00')).toBeVisible();

  await findButton(page, 'Invite an admin').click();
  await findField(page, 'Name').fill('Renata Alves');
  await findField(page, 'Email').fill(account.email);
  await findButton(page, 'Send invitation').click();

  const adminPage = await browser.newPage();
  await adminPage.goto(await readSharedLink(page));
  await submitPasswordPage(adminPage, account.password);
  await expect(findText(adminPage, 'Your password is saved')).toBeVisible();
  await adminPage.goto('/');
  await submitSignIn(adminPage, account);
  await expect(findText(adminPage, /Renata/)).toBeVisible();
});

test('a link that is replaced while its page is open is refused with an explanation', async ({ page }) => {
  const admin = await createEmptySchool();
  const { id, invitationUrl } = await admin.post('/users', { email: createEmail(), role: 'admin' });
  await page.goto(invitationUrl);
  await admin.post(`/users/${id}/invitation`, {});
  await submitPasswordPage(page, 'correct horse battery');
  await expect(findText(page, 'This link no longer works')).toBeVisible();
});

test('an admin invites a student from Accounts', async ({ page }) => {
  const admin = await createEmptySchool();
  await admin.post('/people', { kind: 'student', fullName: 'Lia Prado', email: createEmail() });
  await openApp(page, admin, '/users');
  await findButton(page, 'Invite someone').click();
  await findButton(page, /^Student/).click();
  await findButton(page, /Lia Prado/).click();
  await findButton(page, 'Send invitation').click();
  await findButton(page, 'Done').click();
  await expect(findButton(page, /Lia Prado.*Invited/)).toBeVisible();
});

test('an admin gives a locked-out teacher a link that sets a new password', async ({ page, browser }) => {
  const admin = await createEmptySchool();
  const person = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const { user } = (await createAccount(admin, { role: 'teacher', personId: person.id })).session;
  await openApp(page, admin, `/users/${user.id}`);
  await findButton(page, 'Reset password').click();
  await findButton(page, 'Create a link').click();

  const teacherPage = await browser.newPage();
  await teacherPage.goto(await readSharedLink(page));
  await submitPasswordPage(teacherPage, 'a different password');
  await expect(findText(teacherPage, 'Your password is saved')).toBeVisible();
});

test('an admin changes their own email', async ({ page }) => {
  const email = createEmail();
  await openApp(page, await createEmptySchool(), '/settings');
  await findButton(page, 'Change email').click();
  await findField(page, 'New email').fill(email);
  await findField(page, 'Current password').fill(DEMO_PASSWORD);
  await findButton(page, 'Save').click();
  await expect(findText(page, email)).toBeVisible();
});

test("disabling an account signs its user's open app out", async ({ page, browser }) => {
  const admin = await createEmptySchool();
  const colleague = await createAccount(admin, { role: 'admin' });
  const colleaguePage = await browser.newPage();
  await openApp(colleaguePage, colleague, '/settings');
  await openApp(page, admin, `/users/${colleague.session.user.id}`);
  await findButton(page, 'Disable account').click();
  await pressConfirmationButton(page, 'Disable');
  await expect(findButton(colleaguePage, 'Sign in')).toBeVisible();
});

test('signing in to a disabled account says so', async ({ page }) => {
  const admin = await createEmptySchool();
  const { id, email } = (await createAccount(admin, { role: 'admin' })).session.user;
  await admin.patch(`/users/${id}`, { active: false });
  await page.goto('/');
  await submitSignIn(page, { email, password: DEMO_PASSWORD });
  await expect(findText(page, /This account is disabled/)).toBeVisible();
});

test('a franchisor works inside a unit and returns to the network', async ({ page }) => {
  const admin = await createEmptySchool();
  await admin.post('/people', { kind: 'student', fullName: 'Lia Prado' });
  await openApp(page, await logInAsDemo('franchisor'), '/units');
  await page.getByRole('searchbox').fill(admin.session.user.unit.name);
  await findButton(page, admin.session.user.unit.name).click();
  await findButton(page, 'Work in this unit').click();
  await openTab(page, 'People');
  await expect(findButton(page, /Lia Prado/)).toBeVisible();
  await findButton(page, 'Menu').click();
  await findButton(page, 'Back to all units').click();
  await expect(page.getByRole('tab', { name: 'Units' })).toBeVisible();
});

test('an admin adds a task and completes it', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/tasks');
  await findButton(page, 'Add a task').click();
  await findField(page, 'What needs doing').fill('Order markers');
  await findButton(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Order markers' }).click();
  await expect(findText(page, 'All caught up')).toBeVisible();
});

test('a task is completed from its own screen', async ({ page }) => {
  const admin = await createEmptySchool();
  const { id } = await admin.post('/tasks', { title: 'Order markers' });
  await openApp(page, admin, `/tasks/${id}`);
  await page.getByRole('checkbox', { name: 'Mark as done' }).click();
  await expect.poll(async () => (await admin.get(`/tasks/${id}`)).done).toBe(true);
});

test("choosing a language changes the screen and the account's language", async ({ page }) => {
  const admin = await createEmptySchool();
  await openApp(page, admin, '/settings');
  await findButton(page, /Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(findText(page, 'Cambiar contraseña')).toBeVisible();
  await expect.poll(async () => (await admin.get('/auth/me')).language).toBe('es');
});

test('"Forgot password?" carries the typed email over', async ({ page }) => {
  const email = `reset+${createEmail()}`;
  await page.goto('/');
  await findField(page, 'Email').fill(email);
  await findButton(page, 'Forgot password?').click();
  await findButton(page, 'Send the link').click();
  await expect(findText(page, `If ${email} has an account`)).toBeVisible();
});
