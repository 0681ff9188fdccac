import { expect, test } from '@playwright/test';
import { createEmptySchool, getSchoolDate, logInAsDemo } from '../../support/api';
import { findButton, findField, findText, openApp, openTab } from '../../support/app';

async function createInvoice(admin, fullName = 'Ana Ribeiro') {
  const student = await admin.post('/people', { kind: 'student', fullName });
  return admin.post('/invoices', {
    studentId: student.id,
    kind: 'tuition',
    items: [{ description: 'English B1', quantity: 1, unitPrice: '300.00' }],
    installmentCount: 1,
    firstDueDate: getSchoolDate(-1),
  });
}

test('the dashboard shows a payment that is recorded elsewhere, without a refresh', async ({ page }) => {
  const admin = await createEmptySchool();
  const invoice = await createInvoice(admin);
  await openApp(page, admin);
  await expect(findButton(page, /Overdue.*300/)).toBeVisible();

  await admin.post(`/installments/${invoice.installments[0].id}/payments`, {
    amount: '120.00',
    method: 'cash',
  });

  await expect(findButton(page, /Revenue this month.*120/)).toBeVisible();
  await expect(findButton(page, /Overdue.*180/)).toBeVisible();
});

test('an admin hands over a reserved book and completes a task on the dashboard', async ({ page }) => {
  const admin = await createEmptySchool();
  const student = await admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro' });
  const { items } = await admin.post('/materials', {
    title: 'Horizons B1',
    format: 'physical',
    price: '90',
    quantity: 1,
  });
  await admin.post(`/materials/${items[0].id}/transactions`, { type: 'reserve', studentId: student.id });
  await admin.post('/tasks', { title: 'Call the printer' });
  await openApp(page, admin);

  await findButton(page, 'Hand over').click();
  await expect(findText(page, 'Pending requests')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Call the printer' }).click();
  await expect(page.getByRole('checkbox', { name: 'Call the printer' })).toBeHidden();
});

test("a franchisor's search opens a student inside the student's unit", async ({ page }) => {
  const admin = await createEmptySchool();
  const fullName = `Zoë ${admin.unitId.slice(0, 8)}`;
  await admin.post('/people', { kind: 'student', fullName });
  await openApp(page, await logInAsDemo('franchisor'));

  await findButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(fullName.replace('ë', 'e'));
  await findButton(page, new RegExp(`${fullName}.*Student`)).click();

  await expect(page.getByRole('heading', { name: fullName })).toBeVisible();
});

test("a franchisor returns to the network from a unit's dashboard", async ({ page }) => {
  await openApp(page, await logInAsDemo('franchisor'));
  await findButton(page, /^Pinheiros R\$/).click();
  await findText(page, 'You’re working in Pinheiros').waitFor();
  await page.getByRole('button', { name: 'All units', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Units' })).toBeVisible();
});

test('a franchisor goes from the attendance card to one unit and one class', async ({ page }) => {
  await openApp(page, await logInAsDemo('franchisor'));

  await findButton(page, /Attendance.*Last 30 days/).click();
  await expect(findText(page, 'By unit')).toBeVisible();
  await findButton(page, /^Pinheiros [\d.]+%/).click();
  await expect(findText(page, 'By class')).toBeVisible();
  await findButton(page, /^(English|Spanish|French|German|Kids).* [\d.]+%$/).click();

  await expect(findText(page, 'By class')).toBeHidden();
  await expect(findText(page, 'By student')).toBeVisible();
});

test('chosen dates limit the overdue report to those due dates', async ({ page }) => {
  const admin = await createEmptySchool();
  await createInvoice(admin);
  await openApp(page, admin, '/unit-reports?report=delinquency');

  await findButton(page, 'All dates').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await findField(page, 'From').fill('01012020');
  await findField(page, 'To').fill('31012020');
  await findButton(page, 'Show report').click();

  await expect(findText(page, 'Nothing is overdue')).toBeVisible();
});

test('an admin exports the overdue report as a spreadsheet', async ({ page }) => {
  const admin = await createEmptySchool();
  await createInvoice(admin);
  await openApp(page, admin, '/unit-reports');
  await openTab(page, 'Overdue');
  await expect(findButton(page, /Ana Ribeiro.*1 day overdue/)).toBeVisible();

  await findButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await findButton(page, /Spreadsheet/).click();

  expect((await download).suggestedFilename()).toBe(`Overdue payments ${getSchoolDate()}.xlsx`);
});
