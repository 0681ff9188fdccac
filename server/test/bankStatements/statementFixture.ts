import { createOfxFile, createTestStatement, listTestLines } from '../factories/bankStatements.js';
import { createTestStudent } from '../factories/people.js';
import { createFamilyFixture } from '../finance/receipts/familyFixture.js';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';

export const BANK_DATE = '2027-03-05';

/** A school with a late fee of 2%, where Paula Carvalho owes `installmentCount` times 100.00 from BANK_DATE on. */
export async function createStatementFixture(server: TestServer, installmentCount = 1) {
  const family = await createFamilyFixture(server, { lateFeePct: 2 });
  const { admin } = family;
  const amount = String(100 * installmentCount);
  return {
    ...family,
    invoice: await family.createInvoice({ amount, installmentCount, firstDueDate: BANK_DATE }),
    /** Adds a student who owes 100.00 on BANK_DATE, and returns their payerId. */
    async createDebtor(fullName: string, overrides = {}) {
      const student = await createTestStudent(admin, { fullName, ...overrides });
      await family.createInvoice({ firstDueDate: BANK_DATE }, student);
      return student.payerId;
    },
    uploadStatement: (...transactions) => createTestStatement(admin, createOfxFile(transactions)),
    uploadLine: async (transaction = {}) =>
      (await createTestStatement(admin, createOfxFile([transaction]))).lines[0],
    commitStatement: ({ id }) => readBody(admin.post(`/bank-statements/${id}/commit`)),
    listLines: ({ id }) => listTestLines(admin, id),
    postLineAction: ({ id }, action: string, body = {}) => admin.post(`/bank-lines/${id}/${action}`, body),
    getReceipt: ({ id }) => readBody(admin.get(`/receipts/${id}`)),
  };
}
