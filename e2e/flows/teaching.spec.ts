import { expect, test, type Browser, type Page } from '@playwright/test';
import { getSchoolDate, type Account } from '../support/api';
import {
  answerConfirmation,
  disconnectApi,
  findButton,
  findField,
  findText,
  openApp,
  openTab,
  reconnectApi,
  submitSignIn,
} from '../support/app';
import { createClassroom } from '../support/createClassroom';

function findToggle(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

async function openOtherDevice(browser: Browser, account: Account, path: string) {
  const page = await browser.newPage();
  await openApp(page, account, path);
  return page;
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
  await answerConfirmation(page, 'Sign out');
  await reconnectApi(page);

  await submitSignIn(page, admin);
  await signOut();
  await expect(findText(page, 'Your school’s data will be removed from this phone.')).toBeVisible();
  await answerConfirmation(page, 'Sign out');
  expect((await admin.get(`/lessons/${lessons[0].id}/attendance`)).status).toBe('scheduled');

  await submitSignIn(page, teacher);
  await expect(findButton(page, /Yesterday.*Synced/)).toBeVisible();
});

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
    await answerConfirmation(page, 'Keep editing');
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

test('one tap on a student at risk creates a task with the reason', async ({ page }) => {
  const { admin, classId, students } = await createClassroom();
  const { id } = await admin.post(`/classes/${classId}/assessments`, {
    title: 'Quiz',
    weight: 1,
    date: getSchoolDate(),
  });
  await admin.put(`/assessments/${id}/grades`, { grades: [{ studentId: students[0].id, score: 4 }] });
  await openApp(page, admin, '/at-risk');
  await findButton(page, 'Create a task for Ana Ribeiro').click();
  await expect(findButton(page, 'See the open task for Ana Ribeiro')).toBeVisible();
  expect((await admin.get('/tasks')).items).toMatchObject([
    { studentId: students[0].id, note: 'Low grade: 4.0 · English B1' },
  ]);
});
