import { expect, test } from '@playwright/test';
import { findButton, findField, findText, openApp, openOtherDevice } from '../../support/app';
import { countTaps } from '../../support/countTaps';
import { createPrivateSchool, createPrivateStudent } from '../../support/createPrivateStudent';
import { pickRecord } from '../../support/schoolForms';

test("staff sell a first ten hours in 5 taps from the student's record, and book them weekly", async ({
  page,
}) => {
  const { admin, studentId } = await createPrivateSchool();
  await openApp(page, admin, `/people/${studentId}`);
  const getTapCount = await countTaps(page);
  await findButton(page, 'Sell private hours').click();
  await findField(page, 'Total price').click();
  await findField(page, 'Total price').fill('1200');
  await pickRecord(page, 'Teacher', 'Théo Almeida');
  await findButton(page, /^Sell and invoice R\$\s?1,200\.00/).click();
  await expect(findButton(page, /^Invoice 1/)).toBeVisible();
  expect(await getTapCount()).toBe(5);

  await findButton(page, 'Book a lesson').click();
  await findField(page, 'Starts at').fill('2300');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await findButton(page, 'Book 10 lessons').click();
  await expect(findText(page, /^10\sh\sbooked$/)).toBeVisible();
});

test('a student asks for a lesson, and the teacher confirms it from Home', async ({ page, browser }) => {
  const { student, teacher } = await createPrivateStudent();
  await openApp(page, student);
  await findButton(page, /^Private lessons/).click();
  await findButton(page, 'Ask for a lesson').click();
  await findText(page, '17:00').click();
  await findButton(page, 'Send request').click();
  await expect(findText(page, 'You asked for a lesson')).toBeVisible();

  const teacherPage = await openOtherDevice(browser, teacher, '/');
  await findButton(teacherPage, /^Confirm$/).click();
  await expect(findText(page, /2\sh\sbooked/)).toBeVisible();
});

test('an admin cancels a lesson for the student, and settles the unused hours', async ({ page }) => {
  const { admin, packageId } = await createPrivateStudent();
  await openApp(page, admin, `/hour-packages/${packageId}`);
  await findButton(page, /^\w{3}\s.*14:30/).click();
  await findButton(page, 'Cancel lesson').click();
  await expect(findText(page, /No hours are used/)).toBeVisible();
  await findButton(page, 'Cancel lesson').click();
  await expect(findText(page, 'Cancelled in time')).toBeVisible();

  await findButton(page, 'More actions').click();
  await findButton(page, 'Settle unused hours').click();
  await findButton(page, /^Settle$/).click();
  await expect(findText(page, /^10\sh\ssettled$/)).toBeVisible();
});

test('staff book a private lesson in a gap of the timetable', async ({ page }) => {
  const { admin } = await createPrivateStudent();
  await admin.post('/rooms', { name: 'Blue' });
  await openApp(page, admin, '/classes?view=agenda&layout=room');
  await findButton(page, 'Book Blue at 18:00').click();
  await findButton(page, /^Private lesson/).click();
  await findButton(page, /^Caio Reis/).click();
  await findButton(page, 'Book the lesson').click();

  await expect(findButton(page, /^Caio.Reis.*18:00–19:00.*Blue/)).toBeVisible();
});

test('a student asks to cancel a private lesson from the agenda', async ({ page }) => {
  const { student } = await createPrivateStudent();
  await openApp(page, student, '/agenda');
  await findButton(page, /Private.lesson/).click();
  await findButton(page, /^Can.t come/).click();
  await findButton(page, /^Ask to cancel$/).click();

  await expect(findText(page, /^You asked to cancel/)).toBeVisible();
});
