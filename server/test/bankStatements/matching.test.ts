import { beforeEach, describe, expect, test } from 'vitest';
import { addTestGuardian } from '../factories/people.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { BANK_DATE, createStatementFixture } from './statementFixture.js';

const TRUNCATED_MEMO = 'PIX TRANSF PAULA CAR05/03';

const server = await startTestServer();
let school;
beforeEach(async () => {
  school = await createStatementFixture(server);
});

describe('a credit is preselected', () => {
  test.each([
    ['PIX RECEBIDO JOAO DAVILA GONCALVES', ['payer_name']],
    ['PIX TRANSF JOAO DAVI05/03', ['payer_name', 'shortened_name']],
    ['TED 237.0001 JOAO D GONCALVES', ['payer_name', 'shortened_name']],
    ['05/03 10:42 00052998224725 J D G', ['tax_id']],
    ['Pix - João Dávila Gonçalves - ***.982.247-** - ITAU', ['payer_name', 'tax_id']],
  ])('by the memo "%s"', async (memo, reasons) => {
    const payerId = await school.createDebtor("João D'Ávila Gonçalves", { docId: '529.982.247-25' });
    expect(await school.uploadLine({ memo })).toMatchObject({
      payerId,
      candidates: [{ reasons: ['same_amount', ...reasons] }],
    });
  });

  test("by another guardian's name", async () => {
    await addTestGuardian(school.admin, school.bruno.id);
    expect(await school.uploadLine({ memo: 'PIX RUI CARVALHO' })).toMatchObject({
      payerId: school.payerId,
      candidates: [{ reasons: ['same_amount', 'guardian_name'] }],
    });
  });

  test('for the installments of two children', async () => {
    await school.createInvoice({ amount: '70', firstDueDate: BANK_DATE }, school.clara);
    expect(await school.uploadLine({ amount: '170.00' })).toMatchObject({
      status: 'matched',
      candidates: [{ installments: expect.objectContaining({ length: 2 }) }],
    });
  });

  test.each([
    ['ANA DA SI', 'Ana da Silva Reis'],
    ['SAMUEL NO', 'Samuel Nogueira'],
  ])('by "%s", the first nine characters of %s', async (truncatedName, fullName) => {
    const payerId = await school.createDebtor(fullName);
    expect((await school.uploadLine({ memo: `PIX TRANSF ${truncatedName}05/03` })).payerId).toBe(payerId);
  });

  test("by a truncated name that another payer's fits only without a middle name", async () => {
    await school.createDebtor('Paula Nunes Cardoso');
    expect((await school.uploadLine({ memo: TRUNCATED_MEMO })).payerId).toBe(school.payerId);
  });

  test('when another credit pays the debt of the other payer whom its truncated name fits', async () => {
    const otherPayerId = await school.createDebtor('Paula Cardoso');
    const { lines } = await school.uploadStatement({ memo: TRUNCATED_MEMO }, { memo: 'TED PAULA CARDOSO' });
    expect(lines.map(({ payerId }) => payerId)).toEqual([school.payerId, otherPayerId]);
  });

  test('when a truncated name pays for two children in two credits', async () => {
    await school.createInvoice({ amount: '70', firstDueDate: BANK_DATE }, school.clara);
    const { lines } = await school.uploadStatement(
      { memo: TRUNCATED_MEMO },
      { memo: TRUNCATED_MEMO, amount: '70.00' },
    );
    expect(lines.map(({ status }) => status)).toEqual(['matched', 'matched']);
  });

  test("with the late fee of the bank's date", async () => {
    expect((await school.uploadLine({ date: '2027-03-08', amount: '102.00' })).status).toBe('matched');
  });

  test('without its late fee, which the statement says is waived', async () => {
    expect(await school.uploadStatement({ date: '2027-03-08' })).toMatchObject({
      commitEffect: { createdCount: 1, waivedLateFee: '2.00' },
      lines: [{ candidates: [{ reasons: ['without_late_fee', 'payer_name'] }] }],
    });
  });
});

describe('a credit is left to check', () => {
  test.each([
    ['by its amount alone', { memo: 'CRED PIX' }],
    ['by a first name', { memo: 'PIX PAULA' }],
    ['by an initial and a surname', { memo: 'TED P CARVALHO' }],
    ["by a name that is longer than the payer's", { memo: 'PIX ANA PAULA CARVALHO' }],
    ['for another amount than is owed', { amount: '60.00' }],
    ['when it is scheduled for a later day', { date: '2027-03-11' }],
  ])('%s', async (_, transaction) => {
    expect(await school.uploadLine(transaction)).toMatchObject({
      status: 'to_check',
      payerId: null,
      candidates: [{ payerId: school.payerId }],
    });
  });

  test('when two payers fit', async () => {
    await school.createDebtor('Paula Cardoso');
    const line = await school.uploadLine({ memo: TRUNCATED_MEMO });
    expect([line.payerId, line.candidates.length]).toEqual([null, 2]);
  });

  test("when the masked CPF is not the namesake's", async () => {
    await school.createDebtor('Rui Lima', { docId: '529.982.247-25' });
    expect((await school.uploadLine({ memo: 'Pix - Rui Lima - ***.111.222-**' })).status).toBe('to_check');
  });

  test('when an earlier credit pays the only installment', async () => {
    const { lines } = await school.uploadStatement({}, {});
    expect(lines.map(({ status }) => status)).toEqual(['matched', 'to_check']);
  });

  test('when a shortened name is on more credits than the payer has due', async () => {
    const transaction = { memo: TRUNCATED_MEMO };
    const { lines } = await school.uploadStatement(transaction, transaction);
    expect(lines.map(({ status }) => status)).toEqual(['to_check', 'to_check']);
  });

  test("when a namesake's credit would move the family's own to next month", async () => {
    await school.createInvoice({ firstDueDate: '2027-04-05' });
    const { lines } = await school.uploadStatement({}, {});
    expect(lines.map(({ status }) => status)).toEqual(['to_check', 'to_check']);
  });

  test('when two credits of one name pay the only installment, with and without its late fee', async () => {
    const { lines } = await school.uploadStatement({}, { date: '2027-03-08', amount: '102.00' });
    expect(lines.map(({ status }) => status)).toEqual(['to_check', 'to_check']);
  });

  test('when two senders of one family pay its only installment', async () => {
    await addTestGuardian(school.admin, school.bruno.id);
    const { lines } = await school.uploadStatement({ memo: 'PIX RUI CARVALHO' }, {});
    expect(lines.map(({ status }) => status)).toEqual(['to_check', 'to_check']);
  });

  test('when a receipt of another amount can be the same money', async () => {
    await school.createInvoice({ amount: '200', installmentCount: 2, firstDueDate: '2027-04-05' });
    await school.recordReceipt('200', { method: 'pix', receivedOn: BANK_DATE });
    expect(await school.uploadLine()).toMatchObject({
      status: 'to_check',
      candidates: [{ reasons: ['other_receipt', 'same_amount', 'payer_name'] }],
    });
  });

  test('when a truncated name pays for only one of two children', async () => {
    await school.createInvoice({ amount: '70', firstDueDate: BANK_DATE }, school.clara);
    expect((await school.uploadLine({ memo: TRUNCATED_MEMO })).status).toBe('to_check');
  });

  test('when a truncated name fits only an installment of a later month', async () => {
    await school.createInvoice({ amount: '70', firstDueDate: '2027-04-05' }, school.clara);
    expect((await school.uploadLine({ memo: TRUNCATED_MEMO, amount: '70.00' })).status).toBe('to_check');
  });

  test('when the family of its truncated name can have sent an ambiguous credit instead', async () => {
    await addTestGuardian(school.admin, school.bruno.id);
    await school.createDebtor('Rui Carvajal');
    await school.createDebtor('Rui Carvalhal');
    const { lines } = await school.uploadStatement(
      { memo: TRUNCATED_MEMO },
      { memo: 'PIX TRANSF RUI CARVA05/03' },
    );
    expect(lines.map(({ status }) => status)).toEqual(['to_check', 'to_check']);
  });

  test('when its receipt can be one that was recorded weeks later', async () => {
    await school.recordReceipt('100', { method: 'pix' });
    expect(await school.uploadLine({ date: '2027-02-25' })).toMatchObject({
      status: 'to_check',
      candidates: [{ receiptNumbers: [1] }],
    });
  });
});

test.each(['Rui Carvajal', 'Rui Carvalhal'])(
  '%s is suggested first once confirmed for a name that fits both',
  async (name) => {
    const payerIdByName = {
      'Rui Carvajal': await school.createDebtor('Rui Carvajal'),
      'Rui Carvalhal': await school.createDebtor('Rui Carvalhal'),
    };
    const payerId = payerIdByName[name];
    const memo = 'PIX TRANSF RUI CARVA05/03';
    const earlierLine = await school.uploadLine({ memo, amount: '50.00' });
    await readBody(school.postLineAction(earlierLine, 'match', { parts: [{ payerId }] }));
    const line = await school.uploadLine({ memo, amount: '20.00' });
    expect(line.candidates).toMatchObject([{ payerId }, {}]);
  },
);

test('a credit that fits nobody is unknown', async () => {
  expect((await school.uploadLine({ memo: 'PIX IVO NUNES', amount: '7.00' })).status).toBe('unknown');
});

test('listMissingTransfers gives the recorded transfers that no line fits', async () => {
  await school.recordReceipt('100', { method: 'pix', receivedOn: BANK_DATE });
  await school.recordReceipt('30', { method: 'cash', receivedOn: BANK_DATE });
  const receipt = await school.recordReceipt('40', { method: 'transfer', receivedOn: BANK_DATE });
  const { id } = await school.uploadStatement({});
  const { items } = await readBody(school.admin.get(`/bank-statements/${id}/missing-transfers`));
  expect(items).toMatchObject([{ id: receipt.id, payerName: 'Paula Carvalho' }]);
});
