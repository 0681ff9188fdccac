import { expect, test } from '@playwright/test';
import { findButton, findField, findText, openApp, pressConfirmationButton } from '../support/app';
import { createSchoolWithDebts, createStatementCsv } from '../support/bankStatements';
import { pickFile, uploadFile } from '../support/files';

async function countPaidInvoices(admin) {
  return (await admin.get('/invoices')).items.filter(({ status }) => status === 'paid').length;
}

test('an admin uploads a statement, decides between two payers and records the rest', async ({ page }) => {
  const admin = await createSchoolWithDebts();
  await openApp(page, admin, '/bank-statements');
  const csv = createStatementCsv('PIX PAULA CARVALHO,330.00', 'TED M SILVA,330.00');
  await pickFile(page, 'Upload a statement', 'statement.csv', csv);
  await findButton(page, 'Match to Mauro Silva').click();
  await expect(findText(page, 'PIX PAULA CARVALHO')).toBeVisible();
  await findButton(page, 'Record 1 payment').click();

  await expect(findText(page, /Every credit on this statement/)).toBeVisible();
  expect(await countPaidInvoices(admin)).toBe(2);
});

test('an admin splits a credit between two payers, and undoes it', async ({ page }) => {
  const admin = await createSchoolWithDebts();
  const { id } = await uploadFile(
    admin,
    '/bank-statements',
    'a.csv',
    createStatementCsv('PIX MAURO SILVA,660.00'),
  );
  await openApp(page, admin, `/bank-statements/${id}`);
  await findButton(page, 'Match to Mauro Silva').click();
  await findButton(page, 'Add a payer').click();
  await findButton(page, /^Payer 2/).click();
  await findButton(page, /Márcia Silva/).click();
  await findField(page, 'Amount for payer 2').fill('330');
  await findButton(page, /^Match R\$/).click();
  await expect(findText(page, /Every credit on this statement/)).toBeVisible();
  expect(await countPaidInvoices(admin)).toBe(2);

  await findButton(page, /^Actions for/).click();
  await findButton(page, 'Undo the match').click();
  await pressConfirmationButton(page, 'Undo the match');
  await expect(findButton(page, 'Match to Mauro Silva')).toBeVisible();
  expect(await countPaidInvoices(admin)).toBe(0);
});
