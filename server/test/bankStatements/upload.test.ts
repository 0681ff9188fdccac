import { beforeEach, describe, expect, test } from 'vitest';
import { createOfxFile, createTestStatement } from '../factories/bankStatements.js';
import { createCsvFile } from '../factories/imports.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createStatementFixture } from './statementFixture.js';

const server = await startTestServer();
let school;
beforeEach(async () => {
  school = await createStatementFixture(server, 3);
});

const uploadCsv = (...rows) => createTestStatement(school.admin, createCsvFile(...rows));

describe('createBankStatement', () => {
  test('returns the stored statement for the same file', async () => {
    const statement = await school.uploadStatement({});
    expect(await school.uploadStatement({})).toEqual(statement);
  });

  test('keeps two equal transfers of one day', async () => {
    expect((await school.uploadStatement({}, {})).lines).toHaveLength(2);
  });

  test('adds only the new transfer of an overlapping file', async () => {
    await school.commitStatement(await school.uploadStatement({ reference: '1' }));
    expect(await school.uploadStatement({ reference: '7' }, { reference: '8' })).toMatchObject({
      repeatedLineCount: 1,
      lines: [{ status: 'recorded', payerId: null }, { status: 'matched' }],
    });
  });

  test('recognizes a transfer that another format words differently', async () => {
    const line = await school.uploadLine();
    const { lines } = await uploadCsv('Data;Histórico;Valor', '05/03/2027;Pix - Paula Carvalho;100,00');
    expect(lines).toMatchObject([{ id: line.id }]);
  });

  test("keeps another sender's equal transfer in a later file", async () => {
    await school.uploadLine();
    expect((await school.uploadStatement({ memo: 'PIX RECEBIDO RUI LIMA' })).repeatedLineCount).toBe(0);
  });

  test('keeps an equal transfer into another account', async () => {
    await school.uploadLine();
    const statement = await createTestStatement(school.admin, createOfxFile([{}], { account: '111' }));
    expect(statement.repeatedLineCount).toBe(0);
  });

  test('refuses another currency and stores nothing', async () => {
    const { content, name } = createOfxFile([{}], { currency: 'EUR' });
    const response = await school.admin.post('/bank-statements').attach('file', content, name).expect(400);
    expect(response.body.details).toEqual({ fileCurrency: 'EUR', unitCurrency: 'BRL' });
    expect((await readBody(school.admin.get('/bank-statements'))).items).toEqual([]);
  });

  test('returns 403 for a secretary', async () => {
    const secretary = await loginAsRole(server, school.unit.id, 'secretary');
    const { content, name } = createOfxFile();
    await secretary.post('/bank-statements').attach('file', content, name).expect(403);
  });
});

describe('updateBankStatement', () => {
  const rows = ['Date,Description,Amount', '02/03/2027,Paula Carvalho,100.00'];

  test('changes the date order that the country gave', async () => {
    const statement = await uploadCsv(...rows);
    expect(statement.layout.dateQuestion).toMatchObject({ example: '02/03/2027', answer: 'dayFirst' });
    await school.admin.patch(`/bank-statements/${statement.id}`, { dayOrder: 'monthFirst' }).expect(200);
    expect(await school.listLines(statement)).toMatchObject([{ date: '2027-02-03' }]);
  });

  test('reads the lines once the user has chosen among numeric columns', async () => {
    const statement = await uploadCsv(
      '05/03/2027;Paula Carvalho;100,00;900,00',
      '06/03/2027;Rui;5,00;905,00',
    );
    expect(statement).toMatchObject({ needsMapping: true, lines: [] });
    const fields = ['date', 'description', 'amount', null];
    await school.admin.patch(`/bank-statements/${statement.id}`, { fields }).expect(200);
    expect(await school.listLines(statement)).toMatchObject([{ amount: '100.00' }, { amount: '5.00' }]);
  });

  test('returns 409 once a line is recorded', async () => {
    const statement = await uploadCsv(...rows);
    await school.commitStatement(statement);
    await school.admin.patch(`/bank-statements/${statement.id}`, { dayOrder: 'monthFirst' }).expect(409);
  });
});

test('a deleted statement that is uploaded again records nothing twice', async () => {
  const statement = await school.uploadStatement({});
  await school.commitStatement(statement);
  await school.admin.delete(`/bank-statements/${statement.id}`).expect(204);
  expect((await school.uploadLine()).status).toBe('recorded');
});
