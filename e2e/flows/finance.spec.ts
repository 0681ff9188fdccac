import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool, getSchoolDate } from '../support/api';
import {
  disconnectApi,
  findButton,
  findField,
  findText,
  openApp,
  openTab,
  pressConfirmationButton,
} from '../support/app';
import { createClassroom } from '../support/createClassroom';

/** A school whose student owes 100.00 in one installment, due yesterday unless overridden. */
async function createSchoolWithInvoice({ lateFeePct = null, ...terms } = {}) {
  const admin = await createEmptySchool();
  await admin.patch('/settings', { lateFeePct });
  const student = await admin.post('/people', { kind: 'student', fullName: 'Bruno Carvalho' });
  const invoice = await admin.post('/invoices', {
    studentId: student.id,
    kind: 'tuition',
    items: [{ description: 'English A2', quantity: 1, unitPrice: '100.00' }],
    installmentCount: 1,
    firstDueDate: getSchoolDate(-1),
    ...terms,
  });
  return { admin, invoice, invoicePath: `/invoices/${invoice.id}` };
}

async function recordPayment(page: Page, amount: string) {
  await findField(page, 'Amount received').fill(amount);
  await findButton(page, new RegExp(`^Record R\\$\\s${amount}`)).click();
  await findButton(page, 'Done').click();
}

test('acceptance check 2: an invoice for 1000 in 3 installments is 333.33, 333.33 and 333.34', async ({
  page,
}) => {
  const admin = await createEmptySchool();
  await admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro' });
  await openApp(page, admin, '/finance');
  await findButton(page, 'Create an invoice').click();
  await findButton(page, 'Student').click();
  await findButton(page, /Ana Ribeiro/).click();
  await findField(page, 'Description').fill('English B1');
  await findField(page, 'Unit price').fill('1,000.00');
  await findField(page, 'Monthly installments').fill('3');
  await expect(findText(page, /333[.,]34/)).toBeVisible();
  await findButton(page, /^Issue invoice/).click();

  await expect(page.getByRole('button', { name: /\d of 3/ })).toHaveText([
    /333[.,]33/,
    /333[.,]33/,
    /333[.,]34/,
  ]);
});

test("an enrolment fills in its class's price, discount and installments, and is linked", async ({
  page,
}) => {
  const { admin, classId } = await createClassroom();
  await admin.patch(`/classes/${classId}`, { tuitionAmount: '1800', installmentCount: 6 });
  const { id: studentId } = await admin.post('/people', { kind: 'student', fullName: 'Camila Duarte' });
  const { id: enrolmentId } = await admin.post('/enrolments', { classId, studentId, discountPct: 10 });
  await openApp(page, admin, `/invoices/new?studentId=${studentId}`);
  await page.getByRole('checkbox', { name: 'English B1' }).click();
  await findButton(page, /^Issue invoice for R\$\s1.620/).click();

  await expect(findButton(page, /R\$\s270[.,]00 6 of 6/)).toBeVisible();
  expect((await admin.get('/invoices')).items).toMatchObject([{ enrolmentId }]);
});

test('acceptance check 3: an installment due yesterday is overdue and its student is delinquent', async ({
  page,
}) => {
  const { admin } = await createSchoolWithInvoice();
  await openApp(page, admin);
  await findButton(page, /^Overdue\sR\$\s100/).click();
  await expect(findButton(page, /^Bruno Carvalho 1 day overdue/)).toBeVisible();
});

test('acceptance check 4: a payment of 60 on 100 leaves the installment overdue and the invoice partial', async ({
  page,
}) => {
  const { admin, invoicePath } = await createSchoolWithInvoice();
  await openApp(page, admin, invoicePath);
  await findButton(page, 'Record payment').click();
  await recordPayment(page, '60');

  await expect(findText(page, 'Partial')).toBeVisible();
  await expect(findButton(page, /R\$\s40[.,]00 1 day overdue/)).toBeVisible();
});

test('a full payment takes three taps from the overdue card', async ({ page }) => {
  const { admin, invoicePath } = await createSchoolWithInvoice({ lateFeePct: 2 });
  await openApp(page, admin);
  await findButton(page, /^Overdue\sR\$/).click();
  await findButton(page, /^Bruno Carvalho \d/).click();
  await findButton(page, /^Record R\$\s102/).click();

  await expect(findText(page, 'Payment recorded')).toBeVisible();
  expect(await admin.get(invoicePath)).toMatchObject({ status: 'paid', payments: [{ amount: '102.00' }] });
});

test('two installments paid together share one receipt', async ({ page }) => {
  const { admin, invoicePath } = await createSchoolWithInvoice({ installmentCount: 2 });
  await openApp(page, admin, invoicePath);
  await findButton(page, 'Record payment').click();
  await findButton(page, 'Show 1 more installment').click();
  await page.getByRole('checkbox', { checked: false }).click();
  await findButton(page, /^Record R\$\s100/).click();
  const download = page.waitForEvent('download');
  await findButton(page, 'Share receipt').click();

  expect((await download).suggestedFilename()).toBe('Receipt 1 Bruno Carvalho.pdf');
  await expect(page.getByText('Receipt 1', { exact: true })).toHaveCount(2);
});

test("a reversal takes a payment off the day's total", async ({ page }) => {
  const { admin, invoice } = await createSchoolWithInvoice();
  await admin.post(`/installments/${invoice.installments[0].id}/payments`, { amount: '100', method: 'cash' });
  await openApp(page, admin, '/finance');
  await openTab(page, 'Payments');
  await findButton(page, /Bruno Carvalho/).click();
  await findButton(page, 'Correct').click();
  await findButton(page, /^Reverse payment/).click();
  await findField(page, 'Reason').fill('Chargeback');
  await findButton(page, /^Reverse R\$/).click();
  await findText(page, /This receipt was reversed/).waitFor();
  await findButton(page, 'Back').click();

  await expect(findText(page, '0 receipts')).toBeVisible();
});

test('a forgiving refund states that nothing is owed again, and leaves the invoice paid', async ({
  page,
}) => {
  const { admin, invoice, invoicePath } = await createSchoolWithInvoice();
  const receipt = await admin.post('/receipts', { payerId: invoice.payerId, amount: '100', method: 'pix' });
  await openApp(page, admin, `/receipts/${receipt.id}`);
  await findButton(page, 'Correct').click();
  await findButton(page, /^Refund/).click();
  await page.getByLabel(/^Amount, up to/).fill('30');
  await findField(page, 'Reason').fill('Lesson not given');
  await expect(page.getByRole('dialog')).toContainText(/No longer chargedR\$\s30[.,]00Owed againNothing/);
  await findButton(page, /^Refund R\$\s30/).click();

  await expect(findText(page, /Partly refunded/)).toBeVisible();
  expect(await admin.get(invoicePath)).toMatchObject({ status: 'paid', total: '70.00' });
});

test('a discount lowers one installment', async ({ page }) => {
  const { admin, invoicePath } = await createSchoolWithInvoice();
  await openApp(page, admin, invoicePath);
  await findButton(page, /1 day overdue/).click();
  await findButton(page, /^Lower the amount/).click();
  await findField(page, 'Amount to take off').fill('25');
  await findField(page, 'Reason').fill('Sibling');
  await findButton(page, /^Take off R\$\s25/).click();

  await expect(findButton(page, /R\$\s75[.,]00 1 day overdue/)).toBeVisible();
});

test('a company created by mistake is deleted from its account', async ({ page }) => {
  const admin = await createEmptySchool();
  await admin.post('/payers', { name: 'Acme Ltda' });
  await openApp(page, admin, '/payers');
  await findButton(page, /Acme Ltda/).click();
  await findButton(page, 'More actions').click();
  await findButton(page, /^Delete company/).click();
  await pressConfirmationButton(page, 'Delete');

  await expect(findText(page, 'Company deleted')).toBeVisible();
  await expect(findText(page, 'Acme Ltda')).toBeHidden();
});

test("a new company takes over a student's open invoice", async ({ page }) => {
  const { admin, invoice, invoicePath } = await createSchoolWithInvoice();
  await openApp(page, admin, `/people/${invoice.studentId}?tab=finance`);
  await findButton(page, 'Change payer').click();
  await findButton(page, 'New payer').click();
  await findButton(page, 'Add a company').click();
  await findField(page, 'Company name').fill('Acme Ltda');
  await page.getByRole('dialog', { name: 'New company' }).getByRole('button', { name: 'Save' }).click();
  await findButton(page, 'New payer: Acme Ltda').waitFor();
  await findButton(page, 'Save').click();

  await expect(findText(page, 'Acme Ltda is now the payer')).toBeVisible();
  expect(await admin.get(invoicePath)).toMatchObject({ payerName: 'Acme Ltda' });
});

test("one receipt on a payer's account pays for two students and keeps the rest as credit", async ({
  page,
}) => {
  const admin = await createEmptySchool();
  const { id: payerId } = await admin.post('/payers', { name: 'Acme Ltda' });
  for (const fullName of ['Bruno Carvalho', 'Clara Nunes']) {
    const { id: studentId } = await admin.post('/people', { kind: 'student', fullName });
    const items = [{ description: 'English A2', quantity: 1, unitPrice: '99.00' }];
    await admin.post('/invoices', {
      studentId,
      payerId,
      kind: 'tuition',
      items,
      firstDueDate: getSchoolDate(0),
    });
  }
  await openApp(page, admin, `/payers/${payerId}`);
  await findButton(page, /^Take R\$\s198/).click();
  await recordPayment(page, '200');

  await expect(findText(page, /R\$\s2[.,]00 of credit/)).toBeVisible();
  await expect(findButton(page, /^Receipt 1.*Bruno and Clara/)).toBeVisible();
});

test('renegotiating opens the new invoice for what is still owed', async ({ page }) => {
  const { admin, invoicePath } = await createSchoolWithInvoice({ lateFeePct: 2 });
  await openApp(page, admin, invoicePath);
  await findButton(page, 'More actions').click();
  await findButton(page, /^Renegotiate/).click();
  await findField(page, 'Monthly installments').fill('2');
  await findButton(page, /^Renegotiate for R\$\s102/).click();

  await expect(findButton(page, /R\$\s51[.,]00 2 of 2/)).toBeVisible();
});

test('an expense is added, then deleted from its changed form', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/finance?tab=expenses');
  await findButton(page, 'Add an expense').click();
  await findField(page, 'Amount').fill('1.234,56');
  await page.getByRole('checkbox', { name: 'Rent' }).click();
  await findButton(page, 'Save').click();
  await findButton(page, /Rent.*1[.,]234[.,]56/).click();
  await findField(page, 'Amount').fill('1');
  await findButton(page, 'Delete expense').click();
  await pressConfirmationButton(page, 'Delete');

  await expect(findText(page, 'No expenses in this month')).toBeVisible();
});

test('a cached invoice is read-only after an offline start', async ({ page }) => {
  const { admin, invoicePath } = await createSchoolWithInvoice();
  await openApp(page, admin, invoicePath);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('English A2');
  await disconnectApi(page);
  await page.reload();
  await expect(findButton(page, 'Record payment')).toBeDisabled();
});

test('a later due date ends the overdue status', async ({ page }) => {
  const { admin, invoicePath } = await createSchoolWithInvoice();
  await openApp(page, admin, invoicePath);
  await findButton(page, /1 day overdue/).click();
  await findButton(page, 'Change due date').click();
  await findField(page, 'Due date').fill(getSchoolDate(10));
  await findButton(page, 'Save').click();

  await expect(findButton(page, /1 of 1 · Due/)).toBeVisible();
});

test('a cancelled invoice stays visible', async ({ page }) => {
  const { admin, invoicePath } = await createSchoolWithInvoice();
  await openApp(page, admin, invoicePath);
  await findButton(page, 'More actions').click();
  await findButton(page, 'Cancel invoice').click();
  await pressConfirmationButton(page, 'Cancel invoice');

  await expect(findText(page, '1 of 1 · Cancelled')).toBeVisible();
});

test('the auto-collection settings are saved', async ({ page }) => {
  const admin = await createEmptySchool();
  await openApp(page, admin, '/finance');
  await findButton(page, 'Auto-collection').click();
  await page.getByRole('switch').click();
  await findField(page, 'Late fee (%)').fill('2,5');
  await findButton(page, 'Save').click();

  await expect(findText(page, 'Changes saved')).toBeVisible();
  expect(await admin.get('/settings')).toMatchObject({ autoCollect: true, lateFeePct: 2.5 });
});
