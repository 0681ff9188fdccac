import type { Page } from '@playwright/test';
import { createEmptySchool, getSchoolDate, type Account } from '../support/api';
import { findButton, findField } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';

/** A school whose company owes an overdue 330.00 for each of two employees. */
async function createIndebtedCompany() {
  const admin = await createEmptySchool();
  const { id: payerId } = await admin.post('/payers', {
    name: 'Horizonte Logística Ltda',
    taxId: '12.345.678/0001-95',
    orderNumber: 'PO-2041',
    contactName: 'Marta Reis',
    email: 'billing@example.com',
  });
  for (const fullName of ['Diego Prado', 'Helena Matos']) {
    const { id: studentId } = await admin.post('/people', { kind: 'student', fullName });
    await admin.put(`/students/${studentId}/payer`, { payerId, moveOpenInvoices: false });
    const items = [{ description: 'Business English', quantity: 1, unitPrice: '330.00' }];
    await admin.post('/invoices', { studentId, kind: 'tuition', items, firstDueDate: getSchoolDate(-12) });
  }
  return { admin, payerId };
}

/** A school whose company paid 700.00 on its debt of 660.00, and got 15.00 back. */
async function createSchoolWithCompany() {
  const { admin, payerId } = await createIndebtedCompany();
  const receipt = await admin.post('/receipts', { payerId, amount: '700.00', method: 'pix' });
  await admin.post(`/receipts/${receipt.id}/refunds`, { amount: '15.00', reason: 'Bank fee paid twice' });
  return admin;
}

async function findPayerPath(account: Account, name: string) {
  return `/payers/${(await account.get(`/payers?search=${name}`)).items[0].id}`;
}

async function findReceiptPath(account: Account, payerPath: string) {
  const { items } = await account.get(`${payerPath}/history`);
  return `/receipts/${items.find(({ kind }) => kind === 'receipt').receiptId}`;
}

const getFamilyPath = (account: Account) => findPayerPath(account, 'Paula+Carvalho');
const getCompanyPath = (account: Account) => findPayerPath(account, 'Horizonte');
const getReceiptPath = async (account: Account) => findReceiptPath(account, await getFamilyPath(account));
const getStudentPath = async (account: Account) =>
  `/people/${await findPersonId(account, 'Bruno Carvalho')}?tab=finance`;

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await findButton(page, name).click();
  };
}

const company = { createAccount: createSchoolWithCompany, path: getCompanyPath };

defineScreens([
  { name: 'payers', path: '/payers', hasEmptyState: true },
  { name: 'payer-account', path: getFamilyPath },
  {
    name: 'payer-account-portal',
    role: 'guardian',
    path: async (account) => `/payers/${(await account.get('/invoices')).items[0].payerId}`,
  },
  {
    name: 'payer-excess',
    path: getFamilyPath,
    prepare: async (page) => {
      await findButton(page, /^Take /).click();
      await findField(page, 'Amount received').fill('5000');
    },
  },
  { name: 'payer-company', ...company },
  {
    name: 'payer-company-overdue',
    createAccount: async () => (await createIndebtedCompany()).admin,
    path: '/delinquency',
  },
  { name: 'payer-company-actions', ...company, prepare: pressButtons('More actions') },
  { name: 'payer-company-form', ...company, prepare: pressButtons('More actions', 'Edit company') },
  { name: 'payer-monthly-report', ...company, prepare: pressButtons('More actions', /^Monthly report/) },
  { name: 'payer-change', path: getStudentPath, prepare: pressButtons('Change payer') },
  { name: 'payer-picker', path: getStudentPath, prepare: pressButtons('Change payer', 'New payer') },
  { name: 'receipt', path: getReceiptPath },
  {
    name: 'receipt-refunded',
    ...company,
    path: async (account) => findReceiptPath(account, await getCompanyPath(account)),
  },
  { name: 'receipt-corrections', path: getReceiptPath, prepare: pressButtons('Correct') },
  { name: 'receipt-void', path: getReceiptPath, prepare: pressButtons('Correct', /^Void receipt/) },
  { name: 'receipt-refund', path: getReceiptPath, prepare: pressButtons('Correct', /^Refund You/) },
]);
