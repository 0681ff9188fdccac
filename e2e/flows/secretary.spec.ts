import { expect, test } from '@playwright/test';
import { logInAsDemo } from '../support/api';
import { findText, openApp } from '../support/app';

test("a secretary's Home opens on today's lessons, without revenue", async ({ page }) => {
  await openApp(page, await logInAsDemo('secretary'));

  await expect(findText(page, 'Today’s lessons')).toBeVisible();
  await expect(page.getByText('Revenue this month')).toHaveCount(0);
});

test("a secretary's screens send no request that the server refuses", async ({ page }) => {
  const secretary = await logInAsDemo('secretary');
  const getFirstId = async (path) => (await secretary.get(path)).items[0].id;
  const studentPath = `/people/${await getFirstId('/people?kind=student')}`;
  const classPath = `/classes/${await getFirstId('/classes')}`;
  const refusedUrls = [];
  page.on('response', (response) => response.status() === 403 && refusedUrls.push(response.url()));
  await openApp(page, secretary);

  for (const path of [
    '/finance',
    '/unit-reports',
    '/templates',
    '/settings',
    studentPath,
    `${studentPath}?tab=finance`,
    `${classPath}?tab=books`,
    `${classPath}/renew`,
  ]) {
    await page.goto(path);
    await page.getByRole('heading').filter({ visible: true }).first().waitFor();
    await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
    await expect(page).toHaveURL(path);
  }

  expect(refusedUrls).toEqual([]);
});
