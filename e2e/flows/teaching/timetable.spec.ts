import { expect, test } from '@playwright/test';
import { createAccount } from '../../support/api';
import { findButton, findField, findText, openApp, pressConfirmationButton } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';

test("four taps book an extra lesson in a room's gap", async ({ page }) => {
  const { admin } = await createClassroom();
  await admin.post('/rooms', { name: 'Blue' });
  await openApp(page, admin, '/classes?view=agenda&layout=room');

  await findButton(page, 'Book Blue at 18:00').click();
  await findText(page, 'Free teachers: Marta Lopes').waitFor();
  await findButton(page, /^Extra lesson/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^English B1/ })
    .click();
  await findButton(page, 'Add lesson').click();

  await expect(findButton(page, /^English.B1.*18:00–19:00.*Blue/)).toBeVisible();
});

test('a room is renamed, and merged into another', async ({ page }) => {
  const { admin, classId } = await createClassroom();
  await admin.patch(`/classes/${classId}`, { room: 'Blue' });
  await admin.post('/rooms', { name: 'Gren' });
  await openApp(page, admin, '/rooms');

  await findButton(page, /^Gren/).click();
  await findButton(page, 'Rename').click();
  await findField(page, 'Name').fill('Green');
  await findButton(page, 'Save').click();
  await findButton(page, /^Green/).waitFor();
  await findButton(page, /^Blue/).click();
  await findButton(page, /^Merge into/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Green' }).click();
  await pressConfirmationButton(page, 'Merge');

  await expect(findButton(page, /^Blue/)).toBeHidden();
  expect((await admin.get(`/classes/${classId}`)).room).toBe('Green');
});

test("a room's title follows its column when the grid scrolls sideways", async ({ page }) => {
  const { admin } = await createClassroom();
  for (const name of ['Blue', 'Green', 'Red', 'White', 'Yellow']) await admin.post('/rooms', { name });
  await openApp(page, admin, '/classes?view=agenda&layout=room');

  await findButton(page, 'Book Yellow at 18:00').scrollIntoViewIfNeeded();

  await expect(findText(page, /^Yellow$/)).toBeInViewport();
});

test('a student opens an online lesson from the agenda', async ({ page }) => {
  const { admin, classId, students } = await createClassroom();
  await admin.patch(`/classes/${classId}`, { meetingUrl: 'https://meet.example/abc' });
  await openApp(page, await createAccount(admin, { role: 'student', personId: students[0].id }), '/agenda');

  await page
    .getByRole('button', { name: /English.B1/ })
    .nth(2)
    .click();
  await findButton(page, 'Join online').click();

  await expect(findText(page, 'A phone opens https://meet.example/abc')).toBeVisible();
});

test('a teacher subscribes to a calendar feed, and turns it off', async ({ page, request }) => {
  const { teacher } = await createClassroom();
  await openApp(page, teacher, '/classes?view=agenda');
  await findButton(page, 'Sync').click();
  await findButton(page, 'Get my link').click();
  const url = await findText(page, /calendar\.ics/).innerText();
  expect(await (await request.get(url)).text()).toContain('SUMMARY:English B1');

  await findButton(page, /^Turn off/).click();
  await pressConfirmationButton(page, 'Turn off');
  await findButton(page, 'Get my link').waitFor();

  expect((await request.get(url)).status()).toBe(404);
});
