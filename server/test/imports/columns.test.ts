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
  ['PhoneNumber', 'phone'],
  ['PHONENUMBER', 'phone'],
  ['parentEmail', 'guardianEmail'],
  ['TelefonoAcudiente', 'guardianPhone'],
  ['telefonodelacudiente', 'guardianPhone'],
  ['nomedoaluno', 'fullName'],
  ['run', 'docId'],
  ['ci', 'docId'],
  ['C.I.', 'docId'],
  ['D.N.I.', 'docId'],
  ['D.O.B.', 'birthDate'],
  ['DateOfBirth', 'birthDate'],
  ['fechadenacimiento', 'birthDate'],
  ['RUT Apoderado', 'guardianDocId'],
  ['Father’s name', 'fatherName'],
  ['Celular (mãe)', 'motherPhone'],
  ['Nome da mãe do aluno', 'motherName'],
  ['Padre o tutor', 'guardianName'],
  ['Parent2Email', 'secondGuardianEmail'],
  ['Situação', 'status'],
  ['Cidade', null],
  ['Parentesco', null],
  ['País', null],
  ['Student Number', null],
])('the header %s is the field %s', (text, expectedField) => {
  expect(matchHeaders([text])).toEqual([expectedField]);
});

test.each([
  ['Nombres,A.Paterno,A.Materno', 'Ana Luz,Pérez,Gómez', 'Ana Luz Pérez Gómez'],
  ['Apellido materno,Apellido paterno,Nombre', 'Gómez,Pérez,Ana', 'Ana Pérez Gómez'],
  ['APELLIDO1,APELLIDO2,NOMBRE1,NOMBRE2', 'Pérez,Gómez,Ana,Luz', 'Ana Luz Pérez Gómez'],
  ['studentName,familyName', 'Emma Clark,Clark-Reyes Family', 'Emma Clark'],
  ['Name,Family name', 'Emma,Clark', 'Emma Clark'],
])('the columns %s give the whole name', async (headerLine, line, expectedName) => {
  const { admin } = await createTestSchool(server);
  expect((await previewTestImport(admin, createCsvFile(headerLine, line))).rows[0].fullName).toBe(
    expectedName,
  );
});

test('two columns can be assigned to lastName by hand', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await previewTestImport(admin, createCsvFile('Nombres,AP,AM', 'Ana,Pérez,Gómez'));
  await readBody(admin.patch(`/imports/${id}`, { fields: ['firstName', 'lastName', 'lastName'] }));
  expect(await listImportRows(admin, id)).toMatchObject([{ fullName: 'Ana Pérez Gómez' }]);
});

test('a column named Estado is the status only when it holds statuses', async () => {
  const { admin } = await createTestSchool(server);
  const { columns } = await previewTestImport(admin, createCsvFile('Nome,Estado,Situação', 'Ana,SP,Ativa'));
  expect(columns.map(({ field }) => field)).toEqual(['fullName', null, 'status']);
});

test("a guardian's second phone column is no second guardian", async () => {
  const { admin } = await createTestSchool(server);
  const file = createCsvFile(
    'Name,Guardian,Guardian phone 1,Guardian phone 2',
    'Ana,Paula,11 98888-0001,11 98888-0002',
  );
  expect((await previewTestImport(admin, file)).rows).toMatchObject([
    { status: 'new', otherGuardianNames: [] },
  ]);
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
