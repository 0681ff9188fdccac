import { createTestExpense, createTestInvoice, recordTestPayment } from '../../factories/finance.js';
import type { AccessCases } from '../accessFixture.js';

const items = [{ description: 'English B1', quantity: 1, unitPrice: '100.00' }];

function createOverdueInvoice({ admin, studentPerson }) {
  return createTestInvoice(admin, studentPerson.id, { firstDueDate: '2027-01-10' });
}

async function getInvoiceParams(owners) {
  return { id: (await createOverdueInvoice(owners)).id };
}

async function getInstallmentParams(owners) {
  return { id: (await createOverdueInvoice(owners)).installments[0].id };
}

async function createPayment(owners) {
  return recordTestPayment(owners.secretary, (await getInstallmentParams(owners)).id, '61.37');
}

async function getExpenseParams({ admin }) {
  return { id: (await createTestExpense(admin)).id };
}

async function createPrivateCategory({ admin }) {
  return (await createTestExpense(admin, { category: 'Severance', date: '2027-03-01' })).category;
}

export const accessCases: AccessCases = {
  listInvoices: async (owners) => ({
    query: { studentId: owners.studentPerson.id },
    privateIds: [(await createOverdueInvoice(owners)).id],
  }),
  getInvoiceTotals: async (owners) => ({
    query: { studentId: owners.studentPerson.id },
    privateIds: [(await createPayment(owners)).amount],
  }),
  previewInvoice: () => ({ body: { items }, sharedWith: 'network' }),
  createInvoice: ({ studentPerson }) => ({ body: { studentId: studentPerson.id, kind: 'tuition', items } }),
  getInvoice: async (owners) => ({ params: await getInvoiceParams(owners) }),
  getInvoicePdf: async (owners) => ({ params: await getInvoiceParams(owners) }),
  cancelInvoice: async (owners) => ({ params: await getInvoiceParams(owners) }),
  previewRenegotiation: async (owners) => ({ params: await getInvoiceParams(owners), body: {} }),
  renegotiateInvoice: async (owners) => ({ params: await getInvoiceParams(owners), body: {} }),
  changeDueDate: async (owners) => ({
    params: await getInstallmentParams(owners),
    body: { dueDate: '2027-05-10' },
  }),
  previewPayment: async (owners) => ({ params: await getInstallmentParams(owners), body: {} }),
  recordPayment: async (owners) => ({
    params: await getInstallmentParams(owners),
    body: { amount: '60.00', method: 'cash' },
  }),
  listPayments: async (owners) => ({ privateIds: [(await createPayment(owners)).id] }),
  getPaymentTotals: async (owners) => ({ privateIds: [(await createPayment(owners)).amount] }),
  getReceipt: async (owners) => ({ params: { id: (await createPayment(owners)).id } }),
  reversePayment: async (owners) => ({
    params: { id: (await createPayment(owners)).id },
    body: { reason: 'Wrong student' },
  }),
  getDelinquencyReport: async (owners) => ({
    query: { unitId: owners.unit.id },
    privateIds: [(await createOverdueInvoice(owners)).studentId],
  }),
  listUninvoicedEnrolments: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  getStudentBalance: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  listExpenses: async ({ admin }) => ({ privateIds: [(await createTestExpense(admin)).id] }),
  getExpenseTotals: async (owners) => ({
    query: { month: '2027-03' },
    privateIds: [await createPrivateCategory(owners)],
  }),
  listExpenseCategories: async (owners) => ({ privateIds: [await createPrivateCategory(owners)] }),
  createExpense: ({ unit }) => ({ body: { category: 'Rent', amount: '4500.00' }, privateIds: [unit.id] }),
  getExpense: async (owners) => ({ params: await getExpenseParams(owners) }),
  updateExpense: async (owners) => ({ params: await getExpenseParams(owners), body: { note: 'March' } }),
  deleteExpense: async (owners) => ({ params: await getExpenseParams(owners) }),
};
