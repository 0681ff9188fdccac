import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool } from '../../support/api';
import {
  dropResponses,
  findButton,
  findField,
  findText,
  openApp,
  pressConfirmationButton,
} from '../../support/app';
import { createBilledStudent } from '../../support/createBilledStudent';

async function recordPartialPayment(page: Page, lostResponseCount: number) {
  const { admin, invoicePath } = await createBilledStudent();
  await openApp(page, admin, invoicePath);
  await dropResponses(page, '/receipts', lostResponseCount);
  await findButton(page, 'Record payment').click();
  await findField(page, 'Amount received').fill('60');
  await findButton(page, /^Record R\$\s60/).click();
  return { listPayments: async () => (await admin.get(invoicePath)).payments };
}

test('a payment whose response is lost ends on its receipt', async ({ page }) => {
  const { listPayments } = await recordPartialPayment(page, 1);
  await expect(findButton(page, 'Share receipt')).toBeVisible();
  expect(await listPayments()).toMatchObject([{ amount: '60.00' }]);
});

test('the retry of an unconfirmed payment ends on its receipt', async ({ page }) => {
  const { listPayments } = await recordPartialPayment(page, 2);
  await findText(page, 'Not confirmed yet').waitFor();
  await findButton(page, /^Record R\$\s60/).click();
  await expect(findButton(page, 'Share receipt')).toBeVisible();
  expect(await listPayments()).toMatchObject([{ amount: '60.00' }]);
});

test('an online payment whose response is lost ends on its receipt', async ({ page }) => {
  await openApp(page, (await createBilledStudent()).student);
  await dropResponses(page, '/installments/*/pay', 1);
  await findButton(page, /^Pay$/).click();
  await findButton(page, /^Pay R/).click();
  await expect(findButton(page, 'Share receipt')).toBeVisible();
});

test('an unconfirmed new person who is edited and saved again is one person, with the edit', async ({
  page,
}) => {
  const admin = await createEmptySchool();
  await openApp(page, admin, '/people/new');
  await dropResponses(page, '/people', 2);
  await findField(page, 'Full name').fill('Ana');
  await findButton(page, 'Save').click();
  await findText(page, /nothing is saved twice/).waitFor();
  await findField(page, 'Full name').fill('Ana Ribeiro');
  await findButton(page, 'Save').click();
  await page.waitForURL(/people\/(?!new)/);
  expect((await admin.get('/people')).items).toMatchObject([{ fullName: 'Ana Ribeiro' }]);
});

test('an unconfirmed invoice that is edited and issued again asks before it bills twice', async ({
  page,
}) => {
  const admin = await createEmptySchool();
  const { id } = await admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro' });
  await openApp(page, admin, `/invoices/new?studentId=${id}`);
  await dropResponses(page, '/invoices', 2);
  await findField(page, 'Description').fill('English B1');
  await findField(page, 'Unit price').fill('100');
  await findButton(page, /^Issue invoice/).click();
  await findText(page, /nothing is saved twice/).waitFor();
  await findField(page, 'Unit price').fill('120');
  await findButton(page, /^Issue invoice/).click();
  await pressConfirmationButton(page, 'Keep the first');
  await page.waitForURL(/invoices\/(?!new)/);
  expect((await admin.get('/invoices')).items).toMatchObject([{ total: '100.00' }]);
});
