import { expect, test } from '@playwright/test';
import { findButton, findText, openApp, pressConfirmationButton } from '../support/app';
import { createClassroom } from '../support/createClassroom';

test("pausing for two months takes 5 taps from the student's record", async ({ page }) => {
  const { admin, students } = await createClassroom();
  await openApp(page, admin, `/people/${students[0].id}`);

  await page.getByRole('tab', { name: 'Enrolment' }).click();
  await findButton(page, /^Change enrolment/).click();
  await findButton(page, /^Pause$/).click();
  await page.getByRole('radio', { name: '2 months' }).click();
  await findButton(page, 'Pause and keep the seat').click();

  await expect(findButton(page, /Paused/)).toBeVisible();
  const { items } = await admin.get(`/enrolments?studentId=${students[0].id}`);
  const [{ startDate, endDate }] = items[0].pauses;
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / 86_400_000 + 1;
  expect(Math.round(dayCount / 30)).toBe(2);
});

test('staff pause a student from the leaving form', async ({ page }) => {
  const { admin, students } = await createClassroom();
  await openApp(page, admin, `/people/${students[0].id}?tab=enrolment`);

  await findButton(page, /^Change enrolment/).click();
  await findButton(page, /^Leave/).click();
  await findButton(page, /^Pause instead/).click();
  await findButton(page, 'Pause and keep the seat').click();

  await expect(findButton(page, /Paused/)).toBeVisible();
});

test("the invoice form's total subtracts a pause that was waived before it", async ({ page }) => {
  const { admin, classId, lessons } = await createClassroom();
  await admin.patch(`/classes/${classId}`, { tuitionAmount: '1200' });
  const { id: studentId } = await admin.post('/people', { kind: 'student', fullName: 'Camila Duarte' });
  const { id } = await admin.post('/enrolments', { classId, studentId, startDate: lessons[0].date });
  const pauseDates = { startDate: lessons[4].date, endDate: lessons[6].date };
  await admin.post(`/enrolments/${id}/pauses`, { ...pauseDates, billing: 'waive' });

  await openApp(page, admin, `/invoices/new?studentId=${studentId}&enrolmentId=${id}`);

  await expect(findButton(page, /^Issue invoice for R\$\s900/)).toBeVisible();
});

test("a teacher clears a saved mark, then undoes the lesson's attendance", async ({ page }) => {
  const { teacher } = await createClassroom();
  await openApp(page, teacher);
  await findButton(page, /Yesterday/).click();
  await findButton(page, 'Mark 2 present and save').click();

  await findButton(page, /Yesterday.*Synced/).click();
  await page.getByRole('radio', { name: 'Bruno Carvalho: Present' }).click();
  await findButton(page, 'Save with 1 unmarked').click();
  await pressConfirmationButton(page, 'Save');
  await findButton(page, /Yesterday.*Synced/).click();
  await expect(findText(page, /^1 unmarked$/)).toBeVisible();

  await findButton(page, 'Undo the attendance').click();
  await pressConfirmationButton(page, 'Undo the attendance');
  await expect(findButton(page, 'Mark 2 present and save')).toBeVisible();
});
