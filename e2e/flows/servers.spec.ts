import { expect, test, type Page } from '@playwright/test';
import { DEMO_PASSWORD, demoEmails } from '../../server/dev/demo/logins';
import { createEmptySchool, logInAsDemo } from '../support/api';
import { findButton, findText, openApp, openTab, submitSignIn } from '../support/app';
import { API_URL } from '../support/environment';
import { rewriteApiValues } from '../support/variants/rewriteApiValues';
import { findSchool, publishServer, requireNewerApp, startSecondServer } from '../support/servers';
import { sendUnknownEnumValues } from '../support/variants/unknownValues';

async function signInAt(page: Page, host: string) {
  await findSchool(page, host);
  await findButton(page, 'Yes, continue').click();
  await submitSignIn(page, { email: demoEmails.admin, password: DEMO_PASSWORD });
  await openTab(page, 'People');
}

test.describe('with a second server', () => {
  let secondServer;
  test.beforeAll(async () => {
    secondServer = await startSecondServer();
  });
  test.afterAll(() => secondServer.stop());

  test('nothing of the first school reaches the second', async ({ page }) => {
    const firstTokens = await publishServer(page, 'first.test');
    const secondTokens = await publishServer(page, 'second.test', secondServer.url);
    await page.goto('/?find-school');
    await signInAt(page, 'first.test');
    await expect(findText(page, 'Ana Ribeiro')).toBeAttached();

    await page.goto('/connect?server=https://second.test');
    await signInAt(page, 'second.test');

    await expect(findText(page, 'No students yet')).toBeVisible();
    expect([...secondTokens].filter((token) => firstTokens.has(token))).toEqual([]);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(/Pinheiros|Horizonte|Ribeiro/);
  });
});

test('a link to another server changes nothing until the user confirms', async ({ page }) => {
  await publishServer(page, 'first.test');
  await page.goto('/?find-school');
  await signInAt(page, 'first.test');
  await page.goto('/connect?server=https://other.test');
  await findButton(page, 'Cancel').click();
  await expect(findText(page, 'Revenue this month')).toBeVisible();
});

test("changing school discards the previous school's sign-in form", async ({ page }) => {
  await publishServer(page, 'first.test');
  await publishServer(page, 'second.test');
  await page.goto('/?find-school');
  await findSchool(page, 'first.test');
  await findButton(page, 'Yes, continue').click();
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);

  await findButton(page, 'Change school').click();
  await findSchool(page, 'second.test');
  await findButton(page, 'Yes, continue').click();

  await expect(findButton(page, 'Change school')).toBeVisible();
  await expect(page.locator('input[type=password]')).toHaveValue('');
});

test("a build with a compiled address leads Home from another server's link", async ({ page }) => {
  await openApp(
    page,
    await logInAsDemo('admin'),
    '/connect?server=https://other.test&invitationToken=token-1',
  );
  await expect(findText(page, 'This link is for another school')).toBeVisible();
  await findButton(page, 'Close').click();
  await expect(findText(page, 'Revenue this month')).toBeVisible();
});

test('a release build refuses an HTTP address', async ({ page }) => {
  await page.goto('/?find-school');
  await findSchool(page, 'http://school.test');
  await expect(findText(page, 'starts with https://')).toBeVisible();
});

test('an app that is too old links to the store', async ({ page }) => {
  await requireNewerApp(page);
  await openApp(page, await logInAsDemo('teacher'));
  await findButton(page, 'Update in the store').click();
  await expect(findText(page, 'https://store.example.com/cognate')).toBeVisible();
});

test("the school's link leads an app that is too old to the update screen", async ({ page }) => {
  await requireNewerApp(page);
  await page.goto('/');
  await expect(findButton(page, 'Update in the store')).toBeVisible();
  await page.goto(`/connect?server=${API_URL}`);
  await expect(findButton(page, 'Update in the store')).toBeVisible();
});

test("a newer server's enum values break none of the admin's tabs", async ({ page }) => {
  const errors = await sendUnknownEnumValues(page);
  await openApp(page, await logInAsDemo('admin'));
  for (const tab of ['People', 'Classes', 'Finance', 'Leads', 'Home']) await openTab(page, tab);
  await expect(findText(page, 'Revenue this month')).toBeVisible();
  expect(errors).toEqual([]);
});

test('a copy offers no button for an action of a newer server', async ({ page }) => {
  const admin = await logInAsDemo('admin');
  const [material] = (await admin.get('/materials')).items;
  await rewriteApiValues(page, (field, value) => (field === 'allowedActions' ? ['reserve', 'lend'] : value));
  await openApp(page, admin, `/materials/${material.id}`);
  const footerButtons = findButton(page, 'Reserve').locator('..').getByRole('button');
  await expect(footerButtons.last()).toHaveText('Reserve');
});

test("a request for one's data becomes a task", async ({ page }) => {
  const admin = await createEmptySchool();
  await openApp(page, admin, '/settings/your-data');
  await findButton(page, 'Ask for a copy').click();
  await expect(findText(page, 'Your school has your request')).toBeVisible();
  expect((await admin.get('/tasks')).items).toMatchObject([
    { title: 'Send Alex Souza a copy of their data' },
  ]);
});
