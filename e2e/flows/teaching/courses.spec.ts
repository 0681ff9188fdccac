import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createEmptySchool, getSchoolDate, logInAsDemo, type Account } from '../../support/api';
import { findButton, findField, findText, openApp } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';
import { pickRecord } from '../../support/schoolForms';

async function createPricedCourse(
  admin: Account,
  name: string,
  tuitionAmount: string,
  nextCourseId?: string,
) {
  const course = await admin.post('/courses', {
    name,
    language: 'German',
    level: 'A1',
    hours: 4,
    nextCourseId,
  });
  const price = { billingMode: 'course', tuitionAmount };
  await admin.post(`/courses/${course.id}/prices`, { startDate: getSchoolDate(-30), price });
  return course;
}

async function createUpcomingClass(admin: Account, courseId: string) {
  const teacher = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const slots = [{ weekday: 1, start: '18:00', minutes: 60 }];
  return admin.post('/classes', { courseId, teacherId: teacher.id, startDate: getSchoolDate(7), slots });
}

test('a class made from a new course needs only a teacher and its times', async ({ page }) => {
  const admin = await createEmptySchool();
  await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  await openApp(page, admin, '/courses/new');
  const fields = { Name: 'German A1', Language: 'German', Level: 'A1', Hours: '5' };
  for (const [label, value] of Object.entries(fields)) await findField(page, label).fill(value);
  await findButton(page, 'Create course').click();
  await findButton(page, 'Set a price').click();
  await findField(page, 'Whole course').fill('900');
  await findButton(page, 'Save').click();

  await findButton(page, 'Create a class').click();
  await pickRecord(page, 'Teacher', 'Marta Lopes');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await findField(page, 'Starts at').fill('1800');
  await findButton(page, 'Create class').click();

  await expect(findText(page, 'Class created with 5 lessons')).toBeVisible();
  expect((await admin.get('/classes')).items).toMatchObject([{ name: 'German A1', tuitionAmount: '900.00' }]);
});

test('a price rise shows its classes, then reprices them', async ({ page }) => {
  const admin = await createEmptySchool();
  const course = await createPricedCourse(admin, 'German A1', '900');
  const { id } = await createUpcomingClass(admin, course.id);
  await openApp(page, admin, `/courses/${course.id}`);
  await findButton(page, 'Change price').click();
  await findField(page, 'Whole course').fill('950');
  await expect(findText(page, /900\.00 → .*950\.00/)).toBeVisible();
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await admin.get(`/classes/${id}`)).tuitionAmount).toBe('950.00');
});

test('renewal proposes the next course at its price', async ({ page }) => {
  const admin = await createEmptySchool();
  const nextCourse = await createPricedCourse(admin, 'German A2', '1100');
  const course = await createPricedCourse(admin, 'German A1', '900', nextCourse.id);
  const { id } = await createUpcomingClass(admin, course.id);
  await openApp(page, admin, `/classes/${id}/renew`);
  await expect(findButton(page, 'Course: German A2')).toBeAttached();
  await expect(findField(page, 'Whole course')).toHaveValue(/^1100/);
});

test('the franchisor publishes a course and corrects a unit’s price, and that unit copies it', async ({
  page,
  browser,
}) => {
  const admin = await createEmptySchool();
  const franchisor = await logInAsDemo('franchisor');
  const name = `Italian ${randomUUID().slice(0, 8)}`;
  const { id } = await franchisor.post('/courses', { name, language: 'Italian', level: 'A1', hours: 4 });
  await openApp(page, franchisor, `/courses/${id}`);
  await findButton(page, 'Publish to all units').click();
  await expect(findText(page, /have no price/)).toBeVisible();
  const price = { billingMode: 'course', tuitionAmount: '777' };
  await admin.post(`/courses/${id}/prices`, { startDate: getSchoolDate(-30), price });
  await findButton(page, /777\.00/).click();
  await findField(page, 'Whole course').fill('900');
  await expect(findText(page, /777\.00 → .*900\.00/)).toBeVisible();
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Saved in 1 unit')).toBeVisible();

  const adminPage = await browser.newPage();
  await openApp(adminPage, admin, `/courses/${id}`);
  await findButton(adminPage, 'More actions').click();
  await findButton(adminPage, /Make a copy/).click();
  await findButton(adminPage, 'Create course').click();
  await expect(findText(adminPage, 'Course created')).toBeVisible();
  const { items } = await admin.get(`/courses?search=${encodeURIComponent(`${name} (copy)`)}`);
  expect(items).toMatchObject([{ isOwn: true, currentPrice: { tuitionAmount: '900.00' } }]);
});

test('an existing class is given a course', async ({ page }) => {
  const { admin, classId } = await createClassroom();
  const course = await createPricedCourse(admin, 'German A1', '900');
  await openApp(page, admin, `/classes/${classId}/edit`);
  await pickRecord(page, 'Course', 'German A1');
  await findButton(page, /^Save/).click();
  await expect.poll(async () => (await admin.get(`/classes/${classId}`)).course?.id).toBe(course.id);
});
