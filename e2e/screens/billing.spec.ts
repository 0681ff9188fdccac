import { findButton, findText } from '../support/app';
import { createMonthlyClass } from '../support/createMonthlyClass';
import { defineScreens } from '../support/defineScreens';
import { findClassId, findPersonId } from '../support/demoRecords';
import { isDataRequest } from '../support/requestRounds';

const createAccount = async () => (await createMonthlyClass()).admin;
const getEnrolmentPath = async (account) =>
  `/enrolments/new?classId=${await findClassId(account, 'English B1')}`;

/** Only an upgrade or an import leaves an enrolment unsettled, so the list's response is replaced. */
async function showUnsettledInvoice(page) {
  const invoice = {
    enrolmentId: 'e1',
    invoiceId: 'i1',
    invoiceNumber: 42,
    studentName: 'Camila Duarte',
    className: 'English B1',
    endDate: '2026-11-20',
    installmentCount: 4,
    unpaidAmount: '1320.00',
  };
  await page.route(
    (url) => isDataRequest(url) && url.pathname.endsWith('/unsettled-invoices'),
    (route) => route.fulfill({ json: { items: [invoice], nextCursor: null, invoiceCount: 1 } }),
  );
  await page.reload();
  await findText(page, 'Camila Duarte').waitFor();
}

defineScreens([
  { name: 'billing-fees', path: '/settings/fees', hasEmptyState: true },
  {
    name: 'billing-discount',
    path: '/settings/fees',
    prepare: (page) => findButton(page, /^Sibling/).click(),
  },
  { name: 'billing-notice', path: '/finance', createAccount },
  { name: 'billing-pending', path: '/pending-charges', createAccount, hasEmptyState: true },
  {
    name: 'billing-pending-menu',
    path: '/pending-charges',
    createAccount,
    prepare: (page) =>
      findButton(page, /English B1/)
        .first()
        .click(),
  },
  { name: 'billing-unsettled-none', path: '/unsettled-invoices' },
  { name: 'billing-unsettled', path: '/unsettled-invoices', prepare: showUnsettledInvoice },
  {
    name: 'billing-enrolment-warning',
    path: async (account) => {
      const studentId = await findPersonId(account, 'Bruno Carvalho');
      const { items } = await account.get(`/enrolments?studentId=${studentId}&status=active`);
      return `/enrolments/new?classId=${items[0].classId}&studentId=${studentId}`;
    },
  },
  {
    name: 'billing-enrolment-monthly',
    path: getEnrolmentPath,
    createAccount,
    prepare: (page) => findText(page, /a task asks you/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'billing-monthly-class',
    path: async (account) => `/classes/${await findClassId(account, 'Saturday Club')}/edit`,
    prepare: (page) => findText(page, /keep the price/).scrollIntoViewIfNeeded(),
  },
]);
