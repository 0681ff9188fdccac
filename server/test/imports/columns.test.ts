import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { matchHeaders } from '../../src/workflows/imports/parsing/headers.js';
import { createCsvFile, listImportRows, previewTestImport } from '../factories/imports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { expectedRow, header, values } from './studentRow.js';

const server = await startTestServer();

test.each([
  ['Cel.', 'phone'],
  ['Telefone/WhatsApp', 'phone'],
  ['Telefone 1', 'phone'],
  ['Contact phone', 'phone'],
  ['Tel. resp.', 'guardianPhone'],
  ['CPF/RG', 'docId'],
  ['Em aberto (R$)', 'balance'],
])('the header %s is the field %s', (text, expectedField) => {
  expect(matchHeaders([text])).toEqual([expectedField]);
});

describe('a workbook with several sheets', () => {
  async function previewWorkbook() {
    const { admin } = await createTestSchool(server);
    const content = await writeExcelFile([
      {
        sheet: 'Totals',
        data: [
          ['Level', 'Count'],
          ['B1', 2],
        ],
      },
      { sheet: 'English', data: [header, values] },
      {
        sheet: 'Spanish',
        data: [
          ['CPF', 'Nome'],
          ['123', 'Bia'],
        ],
      },
    ]).toBuffer();
    return { admin, preview: await previewTestImport(admin, { name: 'students.xlsx', content }) };
  }

  test('starts with the sheet that has the best header', async () => {
    const { preview } = await previewWorkbook();
    expect(preview).toMatchObject({ sheetNames: ['English', 'Spanish', 'Totals'], rows: [expectedRow] });
  });

  test("matches another sheet's own columns when it is chosen", async () => {
    const { admin, preview } = await previewWorkbook();
    await readBody(admin.patch(`/imports/${preview.id}`, { sheetIndex: 1 }));
    expect(await listImportRows(admin, preview.id)).toMatchObject([{ fullName: 'Bia', docId: '123' }]);
  });

  test('refuses a sheetIndex past the last sheet', async () => {
    const { admin, preview } = await previewWorkbook();
    expect((await admin.patch(`/imports/${preview.id}`, { sheetIndex: 3 })).status).toBe(400);
  });
});

test('unknown headers can be assigned by hand', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await previewTestImport(admin, createCsvFile('Numéro,Élève', '7,Ana'));
  await readBody(admin.patch(`/imports/${id}`, { fields: ['docId', 'fullName'] }));
  expect(await listImportRows(admin, id)).toMatchObject([{ fullName: 'Ana', docId: '7' }]);
});

test('the first row is a student when hasHeader is false', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await previewTestImport(admin, createCsvFile('Ana', 'Bia'));
  const { summary } = await readBody(
    admin.patch(`/imports/${id}`, { fields: ['fullName'], hasHeader: false }),
  );
  expect(summary.newCount).toBe(2);
});
