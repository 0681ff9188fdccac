import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createEmptySchool, logInAsDemo } from '../../support/api';
import {
  disconnectApi,
  findButton,
  findField,
  findText,
  openApp,
  pressConfirmationButton,
} from '../../support/app';
import { createClassroom } from '../../support/createClassroom';

function createBook(franchisor) {
  return franchisor.post('/catalogue-items', {
    title: `Workbook ${randomUUID().slice(0, 8)}`,
    format: 'physical',
  });
}

async function setUpFranchise(credit?: string) {
  const franchisor = await logInAsDemo('franchisor');
  const admin = await createEmptySchool();
  const book = await createBook(franchisor);
  if (credit)
    await franchisor.post(`/units/${admin.unitId}/credit-transactions`, { amount: credit, note: 'Deposit' });
  return { franchisor, admin, book };
}

async function submitOrder(admin, book, qty = 5) {
  const { id } = await admin.post('/orders', { lines: [{ catalogueItemId: book.id, qty }] });
  return admin.post(`/orders/${id}/submit`);
}

async function chooseBook(page, title: string) {
  await findButton(page, 'Choose books').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(title);
  await page.getByRole('checkbox', { name: title }).click();
}

async function setPrice(page, price: string) {
  await findButton(page, 'Set prices').click();
  await findField(page, 'Price per copy').fill(price);
  await findButton(page, 'Save prices').click();
}

async function pressAndConfirm(page, buttonName: string, confirmationLabel: string) {
  await findButton(page, buttonName).click();
  await pressConfirmationButton(page, confirmationLabel);
}

test('acceptance check 7: an order is refused at credit 50, confirmed at 200 and received', async ({
  page,
  browser,
}) => {
  const { franchisor, admin, book } = await setUpFranchise('50');
  await openApp(page, admin, '/unit-orders');
  await findButton(page, 'New order').click();
  await chooseBook(page, book.title);
  await findButton(page, 'Done').click();
  await findField(page, 'Copies').fill('5');
  await findButton(page, 'Save draft').click();
  await pressAndConfirm(page, 'Submit order', 'Submit');
  await expect(findText(page, /Waiting for the franchisor/)).toBeVisible();

  const franchisorPage = await browser.newPage();
  await openApp(franchisorPage, franchisor, new URL(page.url()).pathname);
  await setPrice(franchisorPage, '20');
  await pressAndConfirm(franchisorPage, 'Confirm order', 'Confirm');
  await expect(findText(franchisorPage, 'Not enough credit')).toBeVisible();

  await findButton(franchisorPage, 'Add credit').click();
  await findField(franchisorPage, 'Amount').fill('150');
  await findField(franchisorPage, 'Note').fill('Bank transfer');
  await findButton(franchisorPage, /Add R\$\s150/).click();
  await expect(findButton(franchisorPage, /200.00.*Current balance/)).toBeVisible();
  await pressAndConfirm(franchisorPage, 'Confirm order', 'Confirm');
  await expect(findButton(franchisorPage, /100.00.*Current balance/)).toBeVisible();
  await franchisorPage.close();

  await page.reload();
  await pressAndConfirm(page, 'Receive order', 'Receive');
  await expect(findText(page, 'Copies received')).toBeVisible();
  await page.goto('/inventory');
  await expect(findButton(page, new RegExp(`${book.title}.*5 available`))).toBeVisible();
});

test('an order arrives short, and the franchisor credits the missing copies', async ({ page, browser }) => {
  const { franchisor, admin, book } = await setUpFranchise('200');
  const { id, lines } = await submitOrder(admin, book);
  await franchisor.post(`/orders/${id}/price`, { lines: [{ id: lines[0].id, unitPrice: '20' }] });
  await franchisor.post(`/orders/${id}/confirm`);

  await openApp(page, admin, `/orders/${id}`);
  await findButton(page, 'Only part arrived').click();
  await findField(page, 'Copies in this delivery').fill('3');
  await findButton(page, 'Receive 3 books').click();
  await expect(findText(page, 'Partly received')).toBeVisible();
  await findButton(page, 'More actions').click();
  await findButton(page, 'Report missing books').click();
  await findButton(page, 'Send to the franchisor').click();
  await expect(findText(page, 'Books missing')).toBeVisible();

  const franchisorPage = await browser.newPage();
  await openApp(franchisorPage, franchisor, `/orders/${id}`);
  await findButton(franchisorPage, 'Credit missing books').click();
  await findButton(franchisorPage, /^Credit R\$\s?40/).click();
  await expect(findText(franchisorPage, 'Credited back: 2 books')).toBeVisible();
  expect((await admin.get(`/units/${admin.unitId}`)).creditBalance).toBe('140.00');
});

test('a group is priced once, and its refused order is confirmed with an override', async ({ page }) => {
  const { franchisor, admin, book } = await setUpFranchise('100');
  const otherAdmin = await createEmptySchool();
  const orders = [await submitOrder(admin, book, 5), await submitOrder(otherAdmin, book, 3)];
  await openApp(page, franchisor, '/order-groups/new');
  for (const { unitName } of orders) await page.getByRole('checkbox', { name: unitName }).click();
  await findButton(page, 'Create group').click();
  await expect(findText(page, '× 8')).toBeVisible();

  await setPrice(page, '20');
  await pressAndConfirm(page, 'Confirm 2 orders', 'Confirm');
  await findButton(page, /Short by R\$\s60/).click();
  await findButton(page, 'Confirm anyway').click();
  await findField(page, 'Reason').fill('Pays on Friday');
  await findButton(page, 'Confirm with negative credit').click();
  await expect(findButton(page, new RegExp(`${orders[1].unitName}.*Confirmed`))).toBeVisible();
});

test("one tap drafts an order for a class's students without the book", async ({ page }) => {
  const { admin, classId } = await createClassroom();
  const book = await createBook(await logInAsDemo('franchisor'));
  await openApp(page, admin, `/classes/${classId}?tab=books`);
  await chooseBook(page, book.title);
  await findButton(page, 'Save').click();
  await findButton(page, 'Draft an order for 2 books').click();
  await expect(findText(page, '× 2')).toBeVisible();
});

test('an order is read-only offline', async ({ page }) => {
  const { admin, book } = await setUpFranchise();
  const { id } = await admin.post('/orders', { lines: [{ catalogueItemId: book.id, qty: 1 }] });
  await openApp(page, admin, `/orders/${id}`);
  await expect(findButton(page, 'Submit order')).toBeEnabled();
  await disconnectApi(page);
  await pressAndConfirm(page, 'Submit order', 'Submit');
  await expect(findText(page, 'Reconnect to make changes')).toBeVisible();
  await expect(findButton(page, 'Submit order')).toBeDisabled();
});

test('the franchisor adds a title with its suggested price to the catalogue', async ({ page }) => {
  const title = `Workbook ${randomUUID().slice(0, 8)}`;
  await openApp(page, await logInAsDemo('franchisor'), '/catalogue');
  await findButton(page, 'New title').click();
  await findField(page, 'Title').fill(title);
  await findField(page, 'For units (BRL)').fill('42,5');
  await findButton(page, 'Save').click();
  await page.getByRole('searchbox').fill(title);
  await expect(findButton(page, new RegExp(`${title}.*42.50`))).toBeVisible();
});

test('a transfer appears on the statement with the new balance', async ({ page }) => {
  const { franchisor, admin } = await setUpFranchise('100');
  const targetName = (await createEmptySchool()).session.user.unit.name;
  await openApp(page, franchisor, `/units/${admin.unitId}`);
  await findButton(page, 'Credit balance').click();
  await findButton(page, 'Transfer').click();
  await findButton(page, 'To unit').click();
  await page.getByRole('searchbox').fill(targetName);
  await findButton(page, targetName).click();
  await findField(page, 'Amount').fill('40');
  await findField(page, 'Note').fill('Shared purchase');
  await findButton(page, /Transfer R\$\s40/).click();
  await expect(findText(page, `To ${targetName}`)).toBeVisible();
  await expect(findText(page, /^Balance R\$\s60$/)).toBeVisible();
});

test('cancelling a confirmed order shows its refund', async ({ page }) => {
  const { franchisor, admin, book } = await setUpFranchise('100');
  const { id, lines } = await submitOrder(admin, book);
  await franchisor.post(`/orders/${id}/price`, { lines: [{ id: lines[0].id, unitPrice: '20' }] });
  await franchisor.post(`/orders/${id}/confirm`);
  await openApp(page, franchisor, `/orders/${id}`);
  await findButton(page, 'More actions').click();
  await findButton(page, 'Cancel order').click();
  await findField(page, 'Reason (optional)').fill('Ordered twice');
  await findButton(page, 'Cancel order').click();
  await expect(findText(page, 'Order 1 refund')).toBeVisible();
});
