import { beforeEach, describe, expect, test } from 'vitest';
import { createUnitContext } from '../../src/access/unitContext.js';
import { reportPayment } from '../../src/modules/checkout/notices/noticeService.js';
import { createTestExpense } from '../factories/finance.js';
import { updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { BANK_DATE, createStatementFixture } from './statementFixture.js';

const server = await startTestServer();
let school;
beforeEach(async () => {
  school = await createStatementFixture(server, 2);
});

const getUnpaidAmount = async (payerId?) => (await school.getBalance(payerId)).unpaidAmount;
const listItems = async (path) => (await readBody(school.admin.get(path))).items;
const runAction = (line, action, body?) => readBody(school.postLineAction(line, action, body));
const matchToPayer = (line) => runAction(line, 'match', { parts: [{ payerId: school.payerId }] });

async function commitLine(transaction = {}) {
  const statement = await school.uploadStatement(transaction);
  await school.commitStatement(statement);
  return (await school.listLines(statement))[0];
}

async function reportSecondInstallment() {
  const context = await createUnitContext(server.createContext(), school.unit.id);
  await reportPayment(context, { installmentIds: [school.invoice.installments[1].id] });
}

describe('commitBankStatement', () => {
  test("records a receipt on the bank's date, without a late fee", async () => {
    const { receipts } = await commitLine();
    expect(await school.getReceipt(receipts[0])).toMatchObject({ receivedOn: BANK_DATE, method: 'pix' });
    expect(await school.getBalance()).toMatchObject({ unpaidAmount: '100.00', lateFee: '0.00' });
  });

  test("records several payers' credits, each with the late fee of its own date", async () => {
    const payerId = await school.createDebtor('Rui Lima');
    const statement = await school.uploadStatement(
      {},
      { memo: 'PIX RUI LIMA', date: '2027-03-08', amount: '102.00' },
    );
    await school.commitStatement(statement);
    const lines = await school.listLines(statement);
    expect(await Promise.all(lines.map(({ receipts }) => school.getReceipt(receipts[0])))).toMatchObject([
      { number: 1, payerId: school.payerId, payments: [{ amount: '100.00', lateFeeAmount: '0.00' }] },
      { number: 2, payerId, payments: [{ amount: '102.00', lateFeeAmount: '2.00' }] },
    ]);
  });

  test("records one payer's two credits as two receipts", async () => {
    await school.createInvoice({ amount: '70', firstDueDate: BANK_DATE }, school.clara);
    const statement = await school.uploadStatement({}, { amount: '70.00' });
    await school.commitStatement(statement);
    expect(await school.listLines(statement)).toMatchObject([
      { receipts: [{ number: 1 }] },
      { receipts: [{ number: 2 }] },
    ]);
  });

  test('links a recorded receipt, and does not pay the next installment', async () => {
    const { id } = await school.recordReceipt('100', { method: 'transfer', receivedOn: '2027-03-04' });
    expect((await commitLine()).receipts).toMatchObject([{ id, isCreated: false }]);
    expect(await getUnpaidAmount()).toBe('100.00');
  });

  test('links a transfer that was recorded as two receipts', async () => {
    await school.createInvoice({ amount: '200', firstDueDate: '2027-05-05' });
    await school.recordReceipt('100', { method: 'pix', receivedOn: BANK_DATE });
    await school.recordReceipt('100', { method: 'pix', receivedOn: BANK_DATE });
    expect(await commitLine({ amount: '200.00' })).toMatchObject({
      status: 'recorded',
      receipts: [{ isCreated: false }, { isCreated: false }],
    });
    expect(await getUnpaidAmount()).toBe('200.00');
  });

  test('links a receipt that a colleague recorded after the upload', async () => {
    const statement = await school.uploadStatement({});
    await school.recordReceipt('100', { method: 'pix', receivedOn: BANK_DATE });
    await school.commitStatement(statement);
    expect(await getUnpaidAmount()).toBe('100.00');
  });

  test('skips a match that has since become uncertain', async () => {
    const statement = await school.uploadStatement({});
    await school.createDebtor('Paula Carvalho');
    expect(await school.commitStatement(statement)).toEqual({ recordedCount: 0, skippedCount: 1 });
  });

  test('confirms a reported transfer', async () => {
    await reportSecondInstallment();
    await commitLine();
    expect(await listItems('/payment-notices')).toMatchObject([{ status: 'confirmed' }]);
  });

  test('records once when it is sent twice at the same time', async () => {
    const statement = await school.uploadStatement({});
    await Promise.all([school.commitStatement(statement), school.commitStatement(statement)]);
    expect(await getUnpaidAmount()).toBe('100.00');
  });

  test("records a line of a locked period today, and judges its fee by the bank's date", async () => {
    await updateTestSettings(server, school.unit.id, { lockedThrough: '2027-03-07' });
    const { receipts } = await commitLine({ amount: '200.00' });
    expect(await school.getReceipt(receipts[0])).toMatchObject({
      receivedOn: '2027-03-10',
      paidOn: BANK_DATE,
      payments: [{ amount: '100.00' }, { amount: '100.00' }],
    });
  });
});

describe('matchBankLine', () => {
  test('remembers the name for the payer', async () => {
    await matchToPayer(await school.uploadLine({ memo: 'PIX TRANSF OLGA NUNE05/03' }));
    expect(await school.uploadLine({ memo: 'PIX TRANSF OLGA NUNE09/03', date: '2027-03-09' })).toMatchObject({
      payerId: school.payerId,
      candidates: [{ reasons: ['same_amount', 'remembered_name'] }],
    });
  });

  test('remembers nothing of a memo without a name', async () => {
    await matchToPayer(await school.uploadLine({ memo: 'CRED PIX' }));
    expect((await school.uploadLine({ memo: 'CRED PIX', date: '2027-03-09' })).payerId).toBeNull();
  });

  test('splits a credit between payers', async () => {
    const otherId = await school.createDebtor('Rui Lima');
    const parts = [{ payerId: otherId, amount: '100' }, { payerId: school.payerId }];
    await runAction(await school.uploadLine({ amount: '160.00' }), 'match', { parts });
    expect([await getUnpaidAmount(otherId), await getUnpaidAmount()]).toEqual(['0.00', '140.00']);
  });

  test('returns 409 when the parts do not add up to the credit', async () => {
    const parts = [{ payerId: school.payerId, amount: '99' }];
    const response = await school.postLineAction(await school.uploadLine(), 'match', { parts });
    expect(response.body.code).toBe('split_total_mismatch');
  });

  test('returns 409 for a line that a colleague has recorded', async () => {
    const response = await school.postLineAction(await commitLine(), 'match', {
      parts: [{ payerId: school.payerId }],
    });
    expect(response.body.code).toBe('bank_line_changed');
  });

  test('previews where the money goes', async () => {
    const line = await school.uploadLine({ amount: '250.00' });
    const { parts } = await runAction(line, 'match-preview', { parts: [{ payerId: school.payerId }] });
    expect(parts).toMatchObject([
      { creditAmount: '50.00', installments: [{ appliedAmount: '100.00' }, { appliedAmount: '100.00' }] },
    ]);
  });
});

describe('a debit', () => {
  const debit = { amount: '-4500.00', memo: 'ALUGUEL' };

  test("becomes an expense on the bank's date", async () => {
    await runAction(await school.uploadLine(debit), 'expense', { category: 'Rent' });
    expect(await listItems('/expenses')).toMatchObject([
      { amount: '4500.00', date: BANK_DATE, note: 'ALUGUEL' },
    ]);
  });

  test('in a locked period becomes an expense of today', async () => {
    await updateTestSettings(server, school.unit.id, { lockedThrough: '2027-03-07' });
    const line = await runAction(await school.uploadLine(debit), 'expense', { category: 'Rent' });
    expect(line.expense.date).toBe('2027-03-10');
  });

  test('takes a recorded expense away from the other debits', async () => {
    const { id: expenseId } = await createTestExpense(school.admin);
    const statement = await school.uploadStatement(debit, debit);
    await runAction(statement.lines[0], 'expense-link', {
      expenseId: statement.lines[0].expenseCandidates[0].id,
    });
    expect(await school.listLines(statement)).toMatchObject([
      { status: 'recorded', expense: { id: expenseId } },
      { status: 'debit', expenseCandidates: [] },
    ]);
  });
});

describe('undoBankLine', () => {
  test('voids the receipt that the match created, and leaves the line to check', async () => {
    expect((await runAction(await commitLine(), 'undo')).status).toBe('to_check');
    expect(await getUnpaidAmount()).toBe('200.00');
  });

  test('keeps a receipt that was only linked', async () => {
    const receipt = await school.recordReceipt('100', { method: 'pix', receivedOn: BANK_DATE });
    await runAction(await commitLine(), 'undo');
    expect((await school.getReceipt(receipt)).status).toBe('valid');
  });

  test('opens the reported transfer again', async () => {
    await reportSecondInstallment();
    await runAction(await commitLine(), 'undo');
    expect(await listItems('/payment-notices')).toMatchObject([{ status: 'open' }]);
  });

  test('forgets the name', async () => {
    const memo = 'PIX OLGA NUNES';
    await runAction(await matchToPayer(await school.uploadLine({ memo })), 'undo');
    expect((await school.uploadLine({ memo, date: '2027-03-04' })).payerId).toBeNull();
  });

  test('deletes the expense that the debit became', async () => {
    const line = await school.uploadLine({ amount: '-10.00' });
    await runAction(await runAction(line, 'expense', { category: 'Fees' }), 'undo');
    expect(await listItems('/expenses')).toEqual([]);
  });

  test('restores an ignored line', async () => {
    const line = await school.uploadLine();
    expect((await runAction(line, 'ignore')).status).toBe('ignored');
    expect(await runAction(line, 'undo')).toEqual(line);
  });
});

test('voiding a receipt opens its line again', async () => {
  const { receipts } = await commitLine();
  await school.postCorrection(receipts[0], 'void').expect(200);
  expect(await listItems('/bank-statements')).toMatchObject([{ openCreditCount: 1 }]);
});

test('a line whose receipt was voided is not preselected again', async () => {
  const { receipts } = await commitLine();
  await school.postCorrection(receipts[0], 'void').expect(200);
  expect((await school.uploadLine()).status).toBe('to_check');
});

test("voiding a receipt forgets its sender's name", async () => {
  const memo = 'PIX OLGA NUNES';
  const { receipts } = await matchToPayer(await school.uploadLine({ memo }));
  await school.postCorrection(receipts[0], 'void').expect(200);
  expect((await school.uploadLine({ memo, date: '2027-03-04' })).payerId).toBeNull();
});

test("anonymizing a payer clears their lines' memos", async () => {
  const payerId = await school.createDebtor('Rogério Lima');
  const statement = await school.uploadStatement({ memo: 'PIX TRANSF ROGERIO L05/03' });
  await school.commitStatement(statement);
  await readBody(school.admin.post(`/people/${payerId}/archive`));
  await readBody(school.admin.post(`/people/${payerId}/anonymize`));
  expect(await school.listLines(statement)).toMatchObject([{ memo: '', status: 'recorded' }]);
});
