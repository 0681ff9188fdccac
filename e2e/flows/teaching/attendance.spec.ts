import { expect, test, type Page } from '@playwright/test';
import {
  disconnectApi,
  findButton,
  findText,
  openApp,
  openOtherDevice,
  pressConfirmationButton,
  reconnectApi,
  submitSignIn,
} from '../../support/app';
import { createClassroom } from '../../support/createClassroom';

function findToggle(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

function waitUntilRostersCached(page: Page) {
  return page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('Bruno Carvalho'));
}

test('acceptance check 5: offline marks survive restarts, sync on reconnect and update the percentage', async ({
  page,
  browser,
}) => {
  const { admin, teacher, students, lessons } = await createClassroom();
  const marks = [{ studentId: students[1].id, mark: 'present', updatedAt: new Date().toISOString() }];
  await admin.put(`/lessons/${lessons[1].id}/attendance`, { marks });
  const adminPage = await openOtherDevice(browser, admin, `/people/${students[1].id}`);
  await expect(findButton(adminPage, /Attendance 100\.0%/)).toBeVisible();
  await openApp(page, teacher);
  await waitUntilRostersCached(page);

  await disconnectApi(page);
  await page.reload();
  await findButton(page, /Yesterday/).click();
  await findToggle(page, 'Bruno Carvalho: Absent').click();
  await page.reload();
  await expect(findToggle(page, 'Bruno Carvalho: Absent')).toBeChecked();
  await findButton(page, 'Mark 1 present and save').click();
  await expect(findButton(page, /Yesterday.*On this phone/)).toBeVisible();
  await page.reload();
  await expect(findButton(page, /Yesterday.*On this phone/)).toBeVisible();

  await reconnectApi(page);
  await expect(findButton(page, /Yesterday.*Synced/)).toBeVisible();
  await expect(findButton(adminPage, /Attendance 50\.0%/)).toBeVisible();
  await adminPage.close();
});

test('unsent attendance outlasts a sign-out, for its own user only', async ({ page }) => {
  const { admin, teacher, lessons } = await createClassroom();
  const signOut = async () => {
    await findButton(page, 'Menu').click();
    await findButton(page, 'Sign out').click();
  };
  await openApp(page, teacher);
  await findButton(page, /Yesterday/).click();
  await disconnectApi(page);
  await findButton(page, 'Mark 2 present and save').click();
  await signOut();
  await expect(findText(page, /Attendance for 1 lesson hasn’t reached the school/)).toBeVisible();
  await pressConfirmationButton(page, 'Sign out');
  await reconnectApi(page);

  await submitSignIn(page, admin);
  await signOut();
  await expect(findText(page, 'Your school’s data will be removed from this phone.')).toBeVisible();
  await pressConfirmationButton(page, 'Sign out');
  expect((await admin.get(`/lessons/${lessons[0].id}/attendance`)).status).toBe('scheduled');

  await submitSignIn(page, teacher);
  await expect(findButton(page, /Yesterday.*Synced/)).toBeVisible();
});
