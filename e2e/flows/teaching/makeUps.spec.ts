import { expect, test } from '@playwright/test';
import { createAccount, getSchoolDate } from '../../support/api';
import { findButton, findField, findText, openApp, openOtherDevice, openTab } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';

test('a student reports an absence and books its make-up', async ({ page }) => {
  const { admin, students } = await createClassroom();
  await admin.patch('/settings', { makeUpNoticeHours: 0 });
  const { id: teacherId } = await admin.post('/people', { kind: 'teacher', fullName: 'Rui Matos' });
  const { id: hostClassId } = await admin.post('/classes', {
    name: 'English B1 Evening',
    level: 'B1',
    teacherId,
    capacity: 10,
    startDate: getSchoolDate(2),
    endDate: getSchoolDate(2),
    slots: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: '19:00', minutes: 60 })),
  });
  await openApp(page, await createAccount(admin, { role: 'student', personId: students[0].id }), '/absences');

  await page
    .getByRole('button', { name: /English B1/ })
    .nth(2)
    .click();
  await page.getByRole('radio', { name: 'Travelling' }).click();
  await findButton(page, 'Tell the teacher').click();
  await findButton(page, 'Choose a lesson').click();
  await findButton(page, /English B1 Evening/).click();

  await expect(findButton(page, 'Cancel booking')).toBeVisible();
  const { items: hostLessons } = await admin.get(`/classes/${hostClassId}/lessons`);
  const { guests } = await admin.get(`/lessons/${hostLessons[0].id}/attendance`);
  expect(guests).toMatchObject([{ kind: 'make_up', fullName: 'Ana Ribeiro' }]);

  await page.goto('/agenda');
  await expect(findButton(page, /Not.coming/)).toBeVisible();
  await findButton(page, /Evening.\(make-up\)/).click();
  await findButton(page, /See or cancel the booking/).click();
  await expect(findButton(page, 'Cancel booking')).toBeVisible();
});

test('the levels that a teacher records reach the student', async ({ page, browser }) => {
  const { admin, teacher, classId, students } = await createClassroom();
  await openApp(page, teacher, `/classes/${classId}/gradebook`);
  await findButton(page, /Levels by skill/).click();
  await page
    .getByRole('radiogroup', { name: 'Ana Ribeiro: Listening' })
    .getByRole('radio', { name: 'B1' })
    .click();
  await openTab(page, 'Comments');
  await findField(page, 'Comment for Ana Ribeiro').fill('Follows films now.');
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Save')).toBeDisabled();

  const student = await createAccount(admin, { role: 'student', personId: students[0].id });
  const studentPage = await openOtherDevice(browser, student, '/transcript');
  await findButton(studentPage, 'Progress by skill').click();
  await expect(findText(studentPage, /Working towards B2/)).toBeVisible();
  await expect(findText(studentPage, 'Follows films now.')).toBeVisible();
  await studentPage.close();
});
