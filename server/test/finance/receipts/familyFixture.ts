import { createTestInvoice, recordTestReceipt } from '../../factories/finance.js';
import { createTestStudent } from '../../factories/people.js';
import { createTestSchool, updateTestSettings } from '../../factories/users.js';
import { readBody } from '../../support/testClient.js';
import type { TestServer } from '../../support/testServer.js';
import { TODAY } from '../financeFixture.js';

export const reason = 'Agreed with the family';

/** A school where one guardian pays for Bruno and Clara. */
export async function createFamilyFixture(server: TestServer, settings: object = { lateFeePct: null }) {
  const { unit, admin } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, settings);
  const bruno = await createTestStudent(admin, {
    fullName: 'Bruno Carvalho',
    guardian: { fullName: 'Paula Carvalho' },
  });
  const clara = await createTestStudent(admin, { fullName: 'Clara Carvalho', guardian: bruno.guardian });
  const { payerId } = bruno;
  return {
    unit,
    admin,
    bruno,
    clara,
    payerId,
    createInvoice: (terms = {}, student = bruno) => createTestInvoice(admin, student.id, terms),
    recordReceipt: (amount: string, overrides = {}) => recordTestReceipt(admin, payerId, amount, overrides),
    /** Records a receipt that selects the first installment of each invoice. */
    payInvoices: (amount: string, invoices, overrides = {}) =>
      recordTestReceipt(admin, payerId, amount, {
        installmentIds: invoices.map(({ installments }) => installments[0].id),
        ...overrides,
      }),
    postCorrection: (receipt, action: 'void' | 'refunds' | 'reverse', body = {}) =>
      admin.post(`/receipts/${receipt.id}/${action}`, { reason, ...body }),
    getInvoice: ({ id }) => readBody(admin.get(`/invoices/${id}`)),
    getBalance: (id = payerId) => readBody(admin.get(`/payers/${id}/balance`)),
    getRevenue: async (date = TODAY) =>
      (await readBody(admin.get('/payments/totals').query({ date }))).amount,
  };
}
