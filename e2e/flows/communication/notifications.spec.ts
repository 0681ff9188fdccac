import { expect, test } from '@playwright/test';
import { createAccount } from '../../support/api';
import { findButton, findField, findText, openApp, openOtherDevice } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';
import { createBlankPdf, pickFile } from '../../support/files';

async function createStudentAccount({ admin, students }) {
  return createAccount(admin, { role: 'student', personId: students[0].id });
}

test('three taps cancel a lesson and tell its class', async ({ page, browser }) => {
  const classroom = await createClassroom();
  const studentPage = await openOtherDevice(browser, await createStudentAccount(classroom), '/');
  await openApp(page, classroom.admin, `/lessons/${classroom.lessons[3].id}`);

  await findButton(page, 'More actions').click();
  await findButton(page, 'Cancel lesson').click();
  await findText(page, /families and its teacher will be told/).waitFor();
  await findButton(page, 'Cancel lesson').click();

  await expect(findButton(studentPage, 'Notifications, 1')).toBeVisible();
  await findButton(studentPage, /^Lesson cancelled/).click();
  await expect(findText(studentPage, 'This lesson is cancelled.')).toBeVisible();
});

test('a teacher announces with an attachment, and sees who has read it', async ({ page, browser }) => {
  const classroom = await createClassroom();
  const student = await createStudentAccount(classroom);
  await openApp(page, classroom.teacher, `/classes/${classroom.classId}`);
  await findButton(page, 'More actions').click();
  await findButton(page, 'Send an announcement').click();
  await findField(page, 'Message').fill('Bring a dictionary.');
  await findButton(page, 'Attach a photo or PDF').click();
  await pickFile(page, 'Choose a file', 'homework.pdf', createBlankPdf(1));
  await findButton(page, /^Send$/).click();
  await findText(page, 'Read by 0 of 2').waitFor();

  const studentPage = await openOtherDevice(browser, student, '/notifications');
  await findButton(studentPage, /Bring a dictionary/).click();
  await findButton(studentPage, 'Open the PDF').click();
  await expect(studentPage.getByRole('heading', { name: 'homework.pdf' })).toBeVisible();
  await expect(findText(page, 'Read by 1 of 2')).toBeVisible();
});
