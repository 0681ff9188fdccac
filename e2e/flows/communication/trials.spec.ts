import { expect, test } from '@playwright/test';
import {
  disconnectApi,
  findButton,
  findField,
  findText,
  openApp,
  openTab,
  pressConfirmationButton,
  reconnectApi,
} from '../../support/app';
import { createClassroom } from '../../support/createClassroom';
import { createTrial } from '../../support/createTrial';

test("a lead's learner is booked, moved and cancelled from the lead", async ({ page }) => {
  const { admin } = await createClassroom();
  const lead = await admin.post('/leads', { name: 'Aiko Mori' });
  await openApp(page, admin, `/leads/${lead.id}`);
  await openTab(page, 'Learners');
  await findButton(page, 'Add a learner').click();
  await findField(page, 'Name').fill('Yuki Mori');
  await findField(page, 'Level').fill('B1');
  await findButton(page, 'Save').click();
  await expect(findButton(page, /Yuki Mori.*Level B1/)).toBeVisible();

  await findButton(page, 'Book a trial lesson').click();
  await findButton(page, /09:00.*8 seats/).click();
  await expect(findButton(page, /^Trial$/)).toBeVisible();

  await findButton(page, /Yuki Mori.*Booked/).click();
  await findButton(page, 'Move to another lesson').click();
  await findButton(page, /09:00.*8 seats/).click();
  await expect(findText(page, /Trial moved to/)).toBeVisible();

  await findButton(page, /Yuki Mori.*Booked/).click();
  await findButton(page, 'Cancel the trial').click();
  await pressConfirmationButton(page, 'Cancel the trial');
  await expect(findButton(page, /^Contacted$/)).toBeVisible();
});

test('a second learner is booked from the lesson', async ({ page }) => {
  const { admin, lesson } = await createTrial();
  await openApp(page, admin, `/lessons/${lesson.id}`);
  await findButton(page, /Book a trial lesson/).click();
  await findButton(page, /Aiko Mori/).click();
  await findButton(page, /Ken Mori/).click();
  await expect(page.getByRole('radiogroup', { name: 'Ken Mori' })).toBeVisible();
});

test("a guest's mark and level, taken offline, reach the lead's follow-up task", async ({ page }) => {
  const { admin, teacher, lead, lesson } = await createTrial();
  await openApp(page, teacher);
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('Yuki Mori'));
  await disconnectApi(page);
  await page.goto(`/lessons/${lesson.id}`);
  await findButton(page, /^Yuki Mori/).click();
  await page.getByRole('checkbox', { name: 'B2' }).click();
  await findButton(page, /^Save$/).click();
  await expect(findText(page, 'Suggested: B2')).toBeVisible();
  await findButton(page, 'Mark 3 present and save').click();

  await reconnectApi(page);
  await expect
    .poll(async () => (await admin.get(`/tasks?leadId=${lead.id}`)).items[0]?.note)
    .toMatch(/^Came to English B1 .* suggests level B2\.$/);
});
