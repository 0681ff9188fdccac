import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';

// Relative to the fake clock's default time.
export const TODAY = '2027-03-10';
export const YESTERDAY = '2027-03-09';

/** A school with one student and one invoice. The other options are those of `createTestInvoice`. */
export async function createInvoiceFixture(
  server: TestServer,
  { lateFeePct = null, unitOverrides = {}, ...invoiceOverrides }: Record<string, unknown> = {},
) {
  const { unit, admin } = await createTestSchool(server, unitOverrides);
  await updateTestSettings(server, unit.id, { lateFeePct });
  const student = await createTestStudent(admin);
  const invoice = await createTestInvoice(admin, student.id, invoiceOverrides);
  const getInvoice = () => readBody(admin.get(`/invoices/${invoice.id}`));
  return {
    unit,
    admin,
    student,
    invoice,
    installmentId: invoice.installments[0].id,
    getInvoice,
    getInstallment: async () => (await getInvoice()).installments[0],
    getDelinquency: (query = {}) => readBody(admin.get('/reports/delinquency').query(query)),
    getRevenue: async (date = TODAY) =>
      (await readBody(admin.get('/payments/totals').query({ date }))).amount,
  };
}
