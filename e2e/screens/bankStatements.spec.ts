import type { Page } from '@playwright/test';
import type { Account } from '../support/api';
import { findButton, findField, findText } from '../support/app';
import { createSchoolWithDebts, createStatementCsv } from '../support/bankStatements';
import { defineScreens } from '../support/defineScreens';
import { pickFile, uploadFile } from '../support/files';

const getDemoPath = async (account: Account) =>
  `/bank-statements/${(await account.get('/bank-statements')).items[0].id}`;

function defineUpload(csv: string, subpath = '') {
  return {
    createAccount: createSchoolWithDebts,
    path: async (account: Account) =>
      `/bank-statements/${(await uploadFile(account, '/bank-statements', 'extrato.csv', csv)).id}${subpath}`,
  };
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await findButton(page, name).click();
  };
}

const ambiguousCsv = 'Data;Histórico;Valor;Saldo\n02/03/2026;TED M SILVA;330,00;1.330,00';
const doubleCredit = defineUpload(createStatementCsv('PIX MAURO SILVA,660.00'));

defineScreens([
  { name: 'bank-statements', path: '/bank-statements', hasEmptyState: true },
  {
    name: 'bank-refused-file',
    path: '/bank-statements',
    prepare: async (page) => {
      await pickFile(page, 'Upload a statement', 'a.csv', 'Date,Amount (EUR)\n2026-03-02,10');
      await findText(page, /is in EUR/).waitFor();
    },
  },
  { name: 'bank-to-check', path: getDemoPath },
  { name: 'bank-debits', path: getDemoPath, prepare: (page) => findText(page, /^Debits \d/).click() },
  { name: 'bank-unknown', path: getDemoPath, prepare: (page) => findText(page, /^Unknown \d/).click() },
  { name: 'bank-menu', path: getDemoPath, prepare: pressButtons('Statement actions') },
  { name: 'bank-line-menu', path: getDemoPath, prepare: pressButtons(/^Actions for/) },
  { name: 'bank-payers', path: getDemoPath, prepare: pressButtons('Someone else') },
  { name: 'bank-missing', path: async (account) => `${await getDemoPath(account)}/missing` },
  {
    name: 'bank-two-years',
    ...defineUpload('Date,Description,Amount\n2025-12-28,TED M SILVA,330.00\n2026-01-28,TED M SILVA,330.00'),
  },
  { name: 'bank-two-payers', ...defineUpload(ambiguousCsv) },
  { name: 'bank-columns', ...defineUpload(ambiguousCsv, '/columns') },
  { name: 'bank-unmapped', ...defineUpload('2026-03-02;TED;330,00;930,00\n2026-03-03;TED;70,00;1000,00') },
  { name: 'bank-match', ...doubleCredit, prepare: pressButtons(/^Match to/) },
  {
    name: 'bank-split',
    ...doubleCredit,
    prepare: async (page) => {
      await pressButtons(/^Match to/, 'Add a payer', /^Payer 2/, /Márcia Silva/)(page);
      await findField(page, 'Amount for payer 2').fill('330');
      await findText(page, 'Lia, 1 of 1').waitFor();
    },
  },
  { name: 'bank-recorded', ...doubleCredit, prepare: pressButtons(/^Match to/, /^Match R\$/) },
  {
    name: 'bank-expense',
    ...defineUpload(createStatementCsv('TARIFA BANCARIA,-49.90')),
    prepare: pressButtons('Add expense'),
  },
]);
