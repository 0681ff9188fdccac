import { expect, test } from '@playwright/test';
import { findButton, findText, openApp } from '../support/app';
import { createMonthlyClass } from '../support/createMonthlyClass';

test("staff confirm the month's invoices from Finance", async ({ page }) => {
  const { admin } = await createMonthlyClass();
  await openApp(page, admin, '/finance');
  await findButton(page, 'Review').click();
  await findButton(page, /^Issue all/).click();

  await expect(findText(page, 'Nothing is waiting')).toBeVisible();
  expect((await admin.get('/invoices')).items[0]).toMatchObject({ total: '300.00' });
});

test('a named discount is stored with the enrolment', async ({ page }) => {
  const { admin, classId } = await createMonthlyClass();
  const { id: studentId } = await admin.post('/people', { kind: 'student', fullName: 'Camila Duarte' });
  await openApp(page, admin, `/enrolments/new?classId=${classId}&studentId=${studentId}`);
  await page.getByRole('checkbox', { name: /^Sibling/ }).click();
  await findButton(page, /^Enrol$/).click();

  await expect(findText(page, /Camila Duarte is enrolled/)).toBeVisible();
  expect((await admin.get(`/enrolments?studentId=${studentId}`)).items).toMatchObject([
    { terms: { amount: '270.00', discountName: 'Sibling' } },
  ]);
});
