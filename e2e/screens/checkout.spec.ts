import { createAccount, createEmptySchool, getSchoolDate } from '../support/api';
import { findButton, findField, findText, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { API_URL } from '../support/environment';

async function getPayPath(account) {
  const [balanceDue] = (await account.get('/portal/balance')).balancesDue;
  return `/pay/${[balanceDue.installmentId, ...balanceDue.additionalInstallmentIds].join(',')}`;
}

/** A school of its own, where a student has reported a transfer for the first of two installments. */
async function createReportingStudent() {
  const admin = await createEmptySchool('Pinheiros');
  await admin.put('/settings/payment-details', {
    pixKey: 'school@example.com',
    pixCity: 'Santos',
    currentPassword: admin.password,
  });
  const { id: studentId } = await admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro' });
  const { installments } = await admin.post('/invoices', {
    studentId,
    kind: 'tuition',
    items: [{ description: 'English B1', quantity: 1, unitPrice: '600.00' }],
    installmentCount: 2,
    firstDueDate: getSchoolDate(-3),
  });
  const student = await createAccount(admin, { role: 'student', personId: studentId });
  await student.post(`/installments/${installments[0].id}/payment-notices`);
  return { admin, student };
}

/** The student of `createReportingStudent`, whose transfer left 20.00 of credit. */
async function createStudentWithCredit() {
  const { admin, student } = await createReportingStudent();
  const [notice] = (await admin.get('/payment-notices')).items;
  await admin.post(`/payment-notices/${notice.id}/confirm`, { amount: '620' });
  return student;
}

const createNotifiedAdmin = async () => (await createReportingStudent()).admin;

async function getReportedPayPath(account) {
  return `/pay/${(await account.get('/portal/balance')).notices[0].installmentIds.join(',')}`;
}

async function getReportedInvoicePath(account) {
  const { pendingRequests } = await account.get('/dashboard');
  return `/invoices/${pendingRequests.find(({ kind }) => kind === 'payment').invoiceId}`;
}

/** The outcome is simulated, so that the demo installment stays unpaid. */
function defineOutcomeScreen(outcome: string, expectedText: string) {
  const paymentId = outcome === 'paid' ? 'payment-1' : null;
  return {
    name: `checkout-pay-${outcome}`,
    role: 'student',
    path: getPayPath,
    prepare: async (page) => {
      await page.route(`${API_URL}/installments/*/pay`, async (route) => {
        if (outcome !== 'confirming') await route.fulfill({ json: { outcome, amount: '300.00', paymentId } });
      });
      await findButton(page, /^Pay R/).click();
      await findText(page, expectedText).waitFor();
    },
  };
}

defineScreens([
  {
    name: 'checkout-pay-choose',
    role: 'guardian',
    path: getPayPath,
    prepare: async (page) => {
      await findButton(page, 'Choose installments').click();
      await page.getByRole('checkbox', { checked: false }).first().click();
    },
  },
  { name: 'checkout-pay', role: 'guardian', path: getPayPath },
  {
    name: 'checkout-pay-transfer',
    role: 'guardian',
    path: getPayPath,
    prepare: (page) => openTab(page, 'Transfer'),
  },
  {
    name: 'checkout-pay-amount-changed',
    role: 'student',
    path: getPayPath,
    prepare: async (page) => {
      await page.route(`${API_URL}/installments/*/pay`, (route) =>
        route.continue({ postData: { ...route.request().postDataJSON(), expectedAmount: '102.00' } }),
      );
      await findButton(page, /^Pay R/).click();
      await findText(page, 'The amount changed').waitFor();
    },
  },
  defineOutcomeScreen('confirming', 'a few seconds'),
  defineOutcomeScreen('paid', 'Thank you'),
  defineOutcomeScreen('refused', 'Payment refused'),
  defineOutcomeScreen('unknown', 'Not confirmed yet'),
  {
    name: 'checkout-reported',
    createAccount: async () => (await createReportingStudent()).student,
    path: getReportedPayPath,
  },
  {
    name: 'checkout-reported-home',
    createAccount: async () => (await createReportingStudent()).student,
    path: '/',
  },
  {
    name: 'checkout-declined-home',
    createAccount: async () => {
      const { admin, student } = await createReportingStudent();
      await admin.post(`/payment-notices/${(await admin.get('/payment-notices')).items[0].id}/decline`);
      return student;
    },
    path: '/',
  },
  { name: 'checkout-credit-home', createAccount: createStudentWithCredit, path: '/' },
  { name: 'checkout-credit-invoices', createAccount: createStudentWithCredit, path: '/invoices' },
  { name: 'checkout-reported-delinquency', createAccount: createNotifiedAdmin, path: '/delinquency' },
  {
    name: 'checkout-reported-account',
    createAccount: createNotifiedAdmin,
    path: async (account) => `/payers/${(await account.get('/payers')).items[0].id}`,
  },
  { name: 'checkout-reported-invoice', path: getReportedInvoicePath },
  {
    name: 'checkout-review',
    path: '/',
    prepare: (page) => findButton(page, /^Review/).click(),
  },
  {
    name: 'checkout-review-proof',
    path: '/',
    // A screenshot stands in for the proof, so that the demo notice stays unchanged.
    prepare: async (page) => {
      const body = await page.screenshot();
      await page.route(`${API_URL}/payment-notices/*/proof`, (route) =>
        route.fulfill({ body, contentType: 'image/png' }),
      );
      await page.route(`${API_URL}/payment-notices/*`, async (route) =>
        route.fulfill({ json: { ...(await (await route.fetch()).json()), proofKey: 'proof-1' } }),
      );
      await findButton(page, /^Review/).click();
    },
  },
  {
    name: 'checkout-review-corrected',
    path: '/',
    prepare: async (page) => {
      await findButton(page, /^Review/).click();
      await findField(page, 'Amount at the bank').fill('100');
      await findText(page, 'Still owed').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'checkout-transfer-settings-unconfirmed',
    path: '/settings',
    // Only an upgrade stores a key without a type.
    prepare: async (page) => {
      const json = { transferInstructions: null, pixKey: '11987650034', pixKeyType: null, pixCity: 'Santos' };
      await page.route(`${API_URL}/settings/payment-details`, (route) => route.fulfill({ json }));
      await findButton(page, /Transfer details/).click();
      await findText(page, 'could be a CPF').waitFor();
    },
  },
  { name: 'checkout-transfer-settings', path: '/settings/payment-details', hasEmptyState: true },
]);
