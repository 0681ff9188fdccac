import { expect, test } from '@playwright/test';
import {
  disconnectApi,
  dropResponses,
  findButton,
  findField,
  findText,
  openApp,
  openOtherDevice,
  reconnectApi,
} from '../../support/app';
import { countTaps } from '../../support/countTaps';
import { createHomework } from '../../support/createHomework';
import { createBlankPdf, pickFile } from '../../support/files';

test("the last lesson's note takes one tap, and attendance with one absence three", async ({ page }) => {
  const { teacher } = await createHomework();
  await openApp(page, teacher);
  const getTapCount = await countTaps(page);

  await findButton(page, /Today|In progress/).click();
  await expect(findText(page, 'Stopped at exercise 3')).toBeInViewport();
  expect(await getTapCount()).toBe(1);
  await page.getByRole('radio', { name: 'Bruno Carvalho: Absent' }).click();
  await findButton(page, 'Mark 2 present and save').click();

  await expect(findButton(page, /(Today|In progress).*synced/i)).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test("a teacher's whole lesson works offline, survives a restart and syncs once", async ({ page }) => {
  const { admin, teacher, student, lesson } = await createHomework();
  await openApp(page, teacher);
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('Yuki Mori'));
  await disconnectApi(page);
  await page.reload();

  await findButton(page, /Today|In progress/).click();
  await expect(findText(page, 'Stopped at exercise 3')).toBeVisible();
  await expect(findButton(page, /Due today.*Page 42/)).toBeVisible();
  await findButton(page, 'Homework').click();
  await findField(page, 'What to do').fill('Read the worksheet');
  await findButton(page, 'Add a link').click();
  await findField(page, 'Link').fill('https://example.com/quiz');
  await findButton(page, 'Add a file').click();
  await pickFile(page, 'Choose a file', 'Worksheet.pdf', createBlankPdf(1));
  await expect(findText(page, 'Worksheet.pdf')).toBeVisible();
  await findButton(page, 'Save').click();
  await expect(findButton(page, /Read the worksheet.*2\sattachments/)).toBeVisible();
  await page.getByRole('radio', { name: 'Bruno Carvalho: Absent' }).click();
  await findButton(page, 'Mark 2 present and save').click();
  await expect(findText(page, /1 lesson is on this phone/)).toBeVisible();
  await page.reload();

  await dropResponses(page, `/lessons/${lesson.id}/homework-files`, 1);
  await reconnectApi(page);
  await expect
    .poll(async () => (await admin.get(`/lessons/${lesson.id}/attendance`)).homework?.files.length)
    .toBe(1);
  await page.reload();
  await expect(findButton(page, /(Today|In progress).*synced/i)).toBeVisible();
  await expect(findText(page, /1 lesson is on this phone/)).toBeHidden();

  expect(await admin.get(`/lessons/${lesson.id}/attendance`)).toMatchObject({
    students: [{ mark: 'present' }, { mark: 'absent' }],
    guests: [{ mark: 'present' }],
    homework: {
      text: 'Read the worksheet',
      links: ['https://example.com/quiz'],
      files: [{ title: 'Worksheet' }],
    },
  });
  const { items } = await student.get('/notifications');
  expect(items.filter(({ text }) => text.includes('Read the worksheet'))).toHaveLength(1);
});

test('a student hands in from Home, and sees the tick and the comment', async ({ page, browser }) => {
  const { teacher, student, homework } = await createHomework();
  await openApp(page, student);
  await findButton(page, /Page 42/)
    .first()
    .click();
  await findButton(page, 'Hand in').click();
  await findField(page, 'Answer').fill('1 went, 2 saw');
  await findButton(page, 'Send to the teacher').click();

  const teacherPage = await openOtherDevice(browser, teacher, `/homework/${homework.id}`);
  await findButton(teacherPage, /Ana Ribeiro.*Handed in/).click();
  await expect(findText(teacherPage, '1 went, 2 saw')).toBeVisible();
  await findField(teacherPage, 'Comment').fill('Well done');
  await findButton(teacherPage, 'Save').click();
  await teacherPage.getByRole('checkbox', { name: 'Ana Ribeiro: Done' }).click();

  await expect(findText(page, 'Teacher: Well done')).toBeVisible();
  await expect(findText(page, 'Done')).toBeVisible();
  await teacherPage.close();
});

test("an uploaded book is issued to a class and opens in a student's Textbook", async ({ page, browser }) => {
  const { admin, student } = await createHomework();
  const { items } = await admin.post('/materials', {
    title: 'Our reader',
    format: 'digital',
    price: '0',
    quantity: 1,
  });
  await openApp(page, admin, `/inventory/${items[0].id}`);
  await pickFile(page, /Upload a PDF/, 'reader.pdf', createBlankPdf(2));
  await expect(findButton(page, /The book’s PDF/)).toBeVisible();
  await findButton(page, /Issue to a class/).click();
  await findButton(page, /English B1/).click();
  await findButton(page, 'Add copies and issue').click();
  await expect(findText(page, 'Issued to 2 students')).toBeVisible();

  const studentPage = await openOtherDevice(browser, student, '/textbook');
  await expect(studentPage.getByTitle('Our reader')).toHaveAttribute('src', /^blob:/);
  await studentPage.close();
});
