import { createOfxFile, createTestStatement } from '../../factories/bankStatements.js';
import { createTestExpense, recordTestReceipt } from '../../factories/finance.js';
import { createCsvFile } from '../../factories/imports.js';
import type { AccessCases } from '../accessFixture.js';

let fileCount = 0;

/** Each call gives a new statement with one new line. */
function createStatement(admin, sign = '') {
  const file = createCsvFile('Date,Description,Amount', `2027-03-10,PIX RUI LIMA,${sign}${++fileCount}.00`);
  return createTestStatement(admin, file);
}

async function requestStatement({ admin }) {
  return { params: { id: (await createStatement(admin)).id } };
}

async function requestCredit({ admin, studentPerson }) {
  const { lines } = await createStatement(admin);
  return { params: { id: lines[0].id }, body: { parts: [{ payerId: studentPerson.payerId }] } };
}

async function requestLine({ admin }) {
  return { params: { id: (await createStatement(admin)).lines[0].id } };
}

export const accessCases: AccessCases = {
  createBankStatement: () => ({ file: createOfxFile(), sharedWith: 'network' }),
  listBankStatements: async ({ admin }) => ({ privateIds: [(await createStatement(admin)).id] }),
  getBankStatement: requestStatement,
  updateBankStatement: requestStatement,
  deleteBankStatement: requestStatement,
  listBankLines: requestStatement,
  async listMissingTransfers({ admin, studentPerson }) {
    await recordTestReceipt(admin, studentPerson.payerId, '0.50', { method: 'pix' });
    return requestStatement({ admin });
  },
  rematchBankStatement: requestStatement,
  commitBankStatement: requestStatement,
  previewBankLineMatch: requestCredit,
  matchBankLine: requestCredit,
  ignoreBankLine: requestLine,
  undoBankLine: requestLine,
  async createBankLineExpense({ admin }) {
    const { lines } = await createStatement(admin, '-');
    return { params: { id: lines[0].id }, body: { category: 'Rent' } };
  },
  async linkBankLineExpense({ admin }) {
    const { lines } = await createStatement(admin, '-');
    const expense = await createTestExpense(admin, { amount: lines[0].openAmount });
    return { params: { id: lines[0].id }, body: { expenseId: expense.id } };
  },
};
