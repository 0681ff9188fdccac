import { createTestCompany, createTestInvoice, recordTestReceipt } from '../../factories/finance.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

const reason = 'Entered twice';

function createReceipt({ secretary, studentPerson }) {
  return recordTestReceipt(secretary, studentPerson.payerId, '0.10');
}

function createReceiptCase(body?: object) {
  return async (owners) => ({ params: { id: (await createReceipt(owners)).id }, body });
}

function createPayerCase({ studentPerson }) {
  return { params: { id: studentPerson.payerId } };
}

async function createAdjustmentCase({ admin, studentPerson }) {
  const { installments } = await createTestInvoice(admin, studentPerson.id);
  return { params: { id: installments[0].id }, body: { amount: '10.00', reason } };
}

export const accessCases: AccessCases = {
  listPayers: async ({ admin }) => ({
    query: { kind: 'company' },
    privateIds: [(await createTestCompany(admin)).id],
  }),
  createCompany: ({ unit }) => ({ body: { name: 'Acme Ltda' }, privateIds: [unit.id] }),
  updateCompany: async ({ admin }) => ({
    params: { id: (await createTestCompany(admin)).id },
    body: { orderNumber: 'PO-7' },
  }),
  deleteCompany: async ({ admin }) => ({ params: { id: (await createTestCompany(admin)).id } }),
  getPayer: createPayerCase,
  getPayerBalance: createPayerCase,
  getPayerAccount: createPayerCase,
  getPayerStatement: createPayerCase,
  getCompanyMonthlyReport: async ({ admin }) => ({
    params: { id: (await createTestCompany(admin)).id },
    query: { month: '2027-03' },
  }),
  listPayerHistory: createPayerCase,
  getStudentPayer: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  changeStudentPayer: ({ studentPerson }) => ({
    params: { id: studentPerson.id },
    body: { payerId: studentPerson.payerId, moveOpenInvoices: true },
  }),
  previewReceipt: ({ studentPerson }) => ({ body: { payerId: studentPerson.payerId } }),
  recordReceipt: ({ studentPerson }) => ({
    body: { payerId: studentPerson.payerId, amount: '0.10', method: 'pix' },
  }),
  getReceiptDetail: createReceiptCase(),
  getReceiptPdf: createReceiptCase(),
  previewCorrection: createReceiptCase({ kind: 'void' }),
  voidReceipt: createReceiptCase({ reason }),
  refundReceipt: createReceiptCase({ amount: '0.05', reason }),
  reverseReceipt: createReceiptCase({ reason }),
  previewAdjustment: createAdjustmentCase,
  adjustInstallment: createAdjustmentCase,
  undoAdjustment: async (owners) => {
    const { params, body } = await createAdjustmentCase(owners);
    const { adjustments } = await readBody(owners.admin.post(`/installments/${params.id}/adjustments`, body));
    return { params: { id: adjustments[0].id } };
  },
  listTillEntries: async (owners) => ({ privateIds: [(await createReceipt(owners)).id] }),
  getTillTotals: async (owners) => ({ privateIds: [(await createReceipt(owners)).amount] }),
};
