import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool } from '../support/api';
import { findButton, findText, openApp, openTab, pressConfirmationButton } from '../support/app';
import { pickFile } from '../support/files';

async function startImport(page: Page, csv: string) {
  await findButton(page, 'Import from a spreadsheet').click();
  await pickFile(page, 'Choose a file', 'students.csv', csv);
}

test('an admin imports a spreadsheet after choosing its day order', async ({ page }) => {
  const admin = await createEmptySchool();
  await openApp(page, admin, '/people');
  await startImport(page, 'Nome;Nascimento;Telefone\nLia;03/04/2011;\nRui;;5.51196E+12');
  await page.getByRole('radio', { name: /3 April 2011/ }).click();
  await findButton(page, 'Review the people').click();
  await expect(findText(page, /5\.51196E\+12 and lost its digits/)).toBeVisible();
  await findButton(page, 'Import 1 student').click();
  await pressConfirmationButton(page, 'Import');
  await findButton(page, 'Done').click();

  await expect(findButton(page, /Lia/)).toBeVisible();
  const { items } = await admin.get('/people');
  expect((await admin.get(`/people/${items[0].id}`)).birthDate).toBe('2011-04-03');
});

test('a column with an unknown header is assigned by hand', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/people');
  await startImport(page, 'Élève\nLia');
  await findButton(page, /Élève/).click();
  await page.getByRole('radio', { name: 'Full name' }).click();
  await findButton(page, 'Review the people').click();
  await expect(findButton(page, 'Import 1 student')).toBeEnabled();
});

test('a match on the name alone adds nobody once it is confirmed', async ({ page }) => {
  const admin = await createEmptySchool();
  await admin.post('/people', { kind: 'student', fullName: 'Lia' });
  await openApp(page, admin, '/people');
  await startImport(page, 'Name\nLia');
  await openTab(page, '2. People');
  await findButton(page, /Lia.*Row 2/).click();
  await findButton(page, /The same as Lia/).click();
  await expect(findText(page, 'Already registered')).toBeVisible();
  await expect(findButton(page, 'Nothing new to import')).toBeDisabled();
});

test('a corrected spreadsheet applies only the changes that the admin accepts', async ({ page }) => {
  const admin = await createEmptySchool();
  const { id } = await admin.post('/people', { kind: 'student', fullName: 'Lia Prato', address: 'Rua Um' });
  await openApp(page, admin, '/people');
  await startImport(page, 'Name,Address\nLia Prado,Rua Dois');
  await openTab(page, '2. People');
  await findButton(page, /Lia Prado.*Row\s2/).click();
  await findButton(page, /The same as Lia Prato/).click();
  await findButton(page, /Rua Um → Rua Dois/).click();
  await page.getByRole('checkbox', { name: /Address/ }).click();
  await findButton(page, 'Accept 1 change').click();
  await findButton(page, 'Import the changes').click();
  await findButton(page, 'Done').click();

  expect(await admin.get(`/people/${id}`)).toMatchObject({ fullName: 'Lia Prado', address: 'Rua Um' });
});
