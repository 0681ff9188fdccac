import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool } from '../../support/api';
import {
  disconnectApi,
  findButton,
  findText,
  openApp,
  openTab,
  pressConfirmationButton,
  reconnectApi,
  submitSignIn,
} from '../../support/app';
import { API_URL } from '../../support/environment';

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Opens People in a school with one student, and waits until the cache is stored. */
async function openCachedPeople(page: Page) {
  const admin = await createEmptySchool();
  await admin.post('/people', { kind: 'student', fullName: 'Lia Prado' });
  await openApp(page, admin, '/people');
  await expect.poll(() => readStorage(page)).toContain('Lia Prado');
  return admin;
}

async function signOut(page: Page) {
  await findButton(page, 'Menu').click();
  await findButton(page, 'Sign out').click();
  await pressConfirmationButton(page, 'Sign out');
}

test("a colleague's change appears without a refresh", async ({ page }) => {
  const admin = await openCachedPeople(page);
  await admin.post('/people', { kind: 'student', fullName: 'Caio Nunes' });
  await expect(findButton(page, /Caio Nunes/)).toBeVisible();
});

test('a cold start without the API shows the cached content under the banner', async ({ page }) => {
  await openCachedPeople(page);
  await disconnectApi(page);
  await page.reload();
  await expect(findText(page, /Offline\. Showing data from/)).toBeVisible();
  await expect(findButton(page, /Lia Prado/)).toBeVisible();
});

test('a change made during an outage appears once the API answers again', async ({ page }) => {
  const admin = await openCachedPeople(page);
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await disconnectApi(page);
  await page.reload();
  await expect(findText(page, /Offline/)).toBeVisible();
  await admin.post('/people', { kind: 'student', fullName: 'Caio Nunes' });
  await reconnectApi(page);
  await expect(findButton(page, /Caio Nunes/)).toBeVisible();
});

test('signing out removes the cache from the phone', async ({ page }) => {
  await openCachedPeople(page);
  await signOut(page);
  await expect.poll(() => readStorage(page)).not.toContain('Lia Prado');
});

test("the next user of a phone sees none of the previous user's data", async ({ page }) => {
  await openCachedPeople(page);
  await signOut(page);
  // With the list's request unanswered, any row could only come from the cache.
  await page.route(`${API_URL}/people?*`, () => undefined);
  await submitSignIn(page, await createEmptySchool());
  await openTab(page, 'People');
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Lia Prado')).toHaveCount(0);
});
