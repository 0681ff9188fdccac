import { expect, test, type Page } from '@playwright/test';
import { getSchoolDate } from '../../support/api';
import {
  disconnectApi,
  findButton,
  findField,
  findText,
  openApp,
  openOtherDevice,
  openTab,
  pressConfirmationButton,
  reconnectApi,
} from '../../support/app';
import { createClassroom } from '../../support/createClassroom';

test('scores entered down the roster appear on another open device', async ({ page, browser }) => {
  const { admin, teacher, students } = await createClassroom();
  const adminPage = await openOtherDevice(browser, admin, `/people/${students[1].id}?tab=grades`);
  await expect(findText(adminPage, 'No grades yet')).toBeVisible();
  await openApp(page, teacher);
  await openTab(page, 'Grades');
  await findButton(page, /English B1/).click();
  await findButton(page, 'New assessment').click();
  await findField(page, 'Title').fill('Speaking test');
  await findButton(page, 'Save').click();

  await findField(page, 'Score for Ana Ribeiro').fill('7,5');
  await findButton(page, 'Next').click();
  await page.keyboard.type('9');
  await page.keyboard.press('Enter');

  await expect(findText(page, /^8\.3$/)).toBeVisible();
  await expect(findText(page, 'Final 7.5')).toBeVisible();
  await expect(findButton(adminPage, /Speaking test.*9\.0/)).toBeVisible();
  await adminPage.close();
});

test.describe('score entry', () => {
  async function openScoreSheet(page: Page) {
    const { teacher, classId } = await createClassroom();
    await teacher.post(`/classes/${classId}/assessments`, {
      title: 'Quiz',
      weight: 1,
      date: getSchoolDate(),
    });
    await openApp(page, teacher, `/classes/${classId}/gradebook`);
    await findButton(page, /Quiz/).click();
    return findField(page, 'Score for Ana Ribeiro');
  }

  test('leaving the screen saves the score being typed', async ({ page }) => {
    await (await openScoreSheet(page)).fill('6');
    await findButton(page, 'Back').click();
    await expect(findButton(page, /Quiz.*6\.0/)).toBeVisible();
  });

  test('a score above 10 is refused, and leaving asks before discarding it', async ({ page }) => {
    await (await openScoreSheet(page)).fill('10,5');
    await findButton(page, 'Back').click();
    await pressConfirmationButton(page, 'Keep editing');
    await expect(findText(page, /Enter 0 to 10/)).toBeVisible();
  });

  test('a score that failed to save is kept and can be retried', async ({ page }) => {
    const field = await openScoreSheet(page);
    await field.fill('8');
    await disconnectApi(page);
    await findButton(page, 'Done').click();
    await expect(findText(page, 'Not saved yet')).toBeVisible();
    await reconnectApi(page);
    await findButton(page, 'Try again').click();
    await expect(findText(page, 'Final 8.0')).toBeVisible();
  });
});
