import { findButton, openTab, pressConfirmationButton } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { pickFile } from '../support/files';

const csv = `Nome;CPF;Nascimento;Celular;Saldo;Vencimento;Obs.
Laura Pires;00123456789;25/03/2011;11 98888-0001;350,00;03/04/2027;Bolsista
Bruno Carvalho;;;;;;
Marco Díaz;;31/02/2011;5.51196E+12;;;
Yuki Mori;;14/07/2001;;;;`;

const summary = {
  newCount: 248,
  existingCount: 3,
  undecidedCount: 0,
  errorCount: 2,
  enrolmentCount: 231,
  balanceCount: 18,
  balanceTotal: '6300.00',
  currency: 'BRL',
};

async function uploadCsv(page) {
  await pickFile(page, 'Choose a file', 'Alunos 2027.csv', csv);
  await page.getByRole('radio').first().waitFor();
}

async function openRows(page) {
  await uploadCsv(page);
  await page.getByRole('radio', { name: /Day first/ }).click();
  await page.getByRole('radio', { checked: true }).waitFor();
  await openTab(page, '2. Students');
}

defineScreens([
  { name: 'imports-file', path: '/import' },
  { name: 'imports-columns', path: '/import', prepare: uploadCsv },
  { name: 'imports-rows', path: '/import', prepare: openRows },
  {
    name: 'imports-match',
    path: '/import',
    prepare: (page) => openRows(page).then(() => findButton(page, /Bruno Carvalho/).click()),
  },
  {
    name: 'imports-result',
    path: '/import',
    prepare: async (page) => {
      // Answered here, so that the demo school keeps its students.
      await page.route('**/commit', (route) => route.fulfill({ json: summary }));
      await openRows(page);
      await findButton(page, 'Import 2 students').click();
      await pressConfirmationButton(page, 'Import');
      await findButton(page, 'Done').waitFor();
    },
  },
]);
