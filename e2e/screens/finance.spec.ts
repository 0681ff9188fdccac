import type { Page } from '@playwright/test';
import type { Account } from '../support/api';
import { findButton, findField } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';
import { API_URL } from '../support/environment';

const getStudentId = (account: Account) => findPersonId(account, 'Bruno Carvalho');

async function getInvoicePath(account: Account) {
  const { items } = await account.get('/invoices?overdue=true&search=Bruno+Carvalho');
  return `/invoices/${items[0].id}`;
}

async function openPaymentSheet(page: Page) {
  await findButton(page, /^Bruno Carvalho/).click();
  await findField(page, 'Amount received').waitFor();
}

defineScreens([
  { name: 'finance-invoices', path: '/finance', hasEmptyState: true },
  { name: 'finance-payments', path: '/finance?tab=payments', hasEmptyState: true },
  { name: 'finance-secretary', role: 'secretary', path: '/finance' },
  { name: 'finance-expenses', path: '/finance?tab=expenses', hasEmptyState: true },
  { name: 'finance-delinquency', path: '/delinquency', hasEmptyState: true },
  { name: 'finance-delinquency-network', role: 'franchisor', path: '/delinquency' },
  {
    name: 'finance-delinquency-actions',
    path: '/delinquency',
    prepare: (page) => findButton(page, 'Actions for Bruno Carvalho').click(),
  },
  { name: 'finance-record-payment', path: '/delinquency', prepare: openPaymentSheet },
  {
    name: 'finance-record-several',
    path: '/delinquency',
    prepare: async (page) => {
      await openPaymentSheet(page);
      await findButton(page, /^Show \d+ more/).click();
      await page.getByRole('dialog').getByRole('checkbox').nth(1).click();
      await findField(page, 'Amount received').fill('500');
    },
  },
  {
    name: 'finance-payment-recorded',
    path: '/delinquency',
    prepare: async (page) => {
      // The answer is simulated, so that the demo installment stays unpaid.
      const receipt = {
        id: 'receipt-1',
        payerName: 'Paula Carvalho',
        amount: '340.00',
        creditAmount: '3.40',
        currency: 'BRL',
        method: 'cash',
        number: 1042,
      };
      await page.route(`${API_URL}/receipts`, (route) => route.fulfill({ json: receipt }));
      await openPaymentSheet(page);
      await findButton(page, /^Record R/).click();
    },
  },
  {
    name: 'finance-payment-unconfirmed',
    path: '/delinquency',
    prepare: async (page) => {
      await page.route(`${API_URL}/receipts`, (route) => route.abort());
      await openPaymentSheet(page);
      await findButton(page, /^Record R/).click();
      await page.getByText('Not confirmed yet').waitFor();
    },
  },
  { name: 'finance-invoice', path: getInvoicePath },
  {
    name: 'finance-invoice-actions',
    path: getInvoicePath,
    prepare: (page) => findButton(page, 'More actions').click(),
  },
  {
    name: 'finance-installment-actions',
    path: getInvoicePath,
    prepare: (page) => findButton(page, /days overdue/).click(),
  },
  {
    name: 'finance-due-date',
    path: getInvoicePath,
    prepare: async (page) => {
      await findButton(page, /days overdue/).click();
      await findButton(page, 'Change due date').click();
    },
  },
  {
    name: 'finance-adjustment',
    path: getInvoicePath,
    prepare: async (page) => {
      await findButton(page, /days overdue/).click();
      await findButton(page, /^Lower the amount/).click();
      await findField(page, 'Amount to take off').fill('50');
    },
  },
  { name: 'finance-renegotiation', path: async (account) => `${await getInvoicePath(account)}/renegotiate` },
  {
    name: 'finance-invoice-form',
    path: async (account) => `/invoices/new?studentId=${await getStudentId(account)}`,
  },
  {
    name: 'finance-invoice-plan',
    path: '/invoices/new',
    prepare: async (page) => {
      await findField(page, 'Unit price').fill('1000');
      await findField(page, 'Monthly installments').fill('3');
      await page.getByText('Total', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'finance-student', path: async (account) => `/people/${await getStudentId(account)}?tab=finance` },
  {
    name: 'finance-expense-form',
    path: async (account) => `/expenses/${(await account.get('/expenses')).items[0].id}`,
  },
  { name: 'finance-expense-new', path: '/expenses/new', hasEmptyState: true },
  { name: 'finance-auto-collection', path: '/settings/auto-collection' },
]);
