import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { matchHeaders } from '../../src/modules/imports/headers.js';
import { createTestSchool } from '../factories/accounts.js';
import { createDocxFile, createPdfFile, uploadTestFile } from '../factories/documents.js';
import {
  commitTestImport,
  createCsvFile,
  createXlsxFile,
  listImportRows,
  previewTestImport,
} from '../factories/imports.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const header = ['Name', 'Document ID', 'Birth date', 'Phone', 'Balance', 'Due date'];
const values = ["Lia D'Ávila", '00123456789', '2011-03-25', '11 96123-4567', '1250.50', '2027-02-20'];
const expectedRow = {
  status: 'new',
  fullName: "Lia D'Ávila",
  docId: '00123456789',
  birthDate: '2011-03-25',
  phone: '+5511961234567',
  balance: { amount: '1250.50', dueDate: '2027-02-20' },
};

function toText(rows: string[][], delimiter = ',', lineEnd = '\n') {
  return rows.map((cells) => cells.join(delimiter) + lineEnd).join('');
}

function replaceValue(column: string, value: string) {
  return toText([header, values.with(header.indexOf(column), value)], ';');
}

describe('a CSV gives the same row with', () => {
  test.each([
    ['commas', toText([header, values])],
    ['semicolons', toText([header, values], ';')],
    ['tabs', toText([header, values], '\t')],
    ['a byte order mark', `\uFEFF${toText([header, values])}`],
    ['CRLF line ends', toText([header, values], ',', '\r\n')],
    ['CR line ends', toText([header, values], ',', '\r')],
    ['quoted cells', toText([header, values].map((cells) => cells.map((cell) => `"${cell}"`)))],
    ['a title above the header', toText([['Students, by class, 2027'], [], header, values], ';')],
    ['empty rows', toText([[], header, ['', '', ''], values, []])],
    ['a repeated header', toText([header, values, header])],
    [
      'extra columns',
      toText([
        ['Password', ...header, 'Notes'],
        ['secret', ...values, 'Likes chess'],
      ]),
    ],
    ['upper-case headers', toText([header.map((cell) => cell.toUpperCase()), values])],
    [
      'Portuguese headers',
      toText([
        ['Nome do aluno', 'CPF', 'Data de nascimento', 'Celular', 'Saldo em aberto', 'Vencimento'],
        values,
      ]),
    ],
    [
      'Spanish headers',
      toText([
        ['Nombre completo', 'DNI', 'Fecha de nacimiento', 'Teléfono', 'Saldo pendiente', 'Vencimiento'],
        values,
      ]),
    ],
    [
      'first and last names',
      toText([
        ['first_name', 'last_name', ...header.slice(1)],
        ['Lia', "D'Ávila", ...values.slice(1)],
      ]),
    ],
    [
      'Nombre and Apellidos',
      toText([
        ['Nombre', 'Apellidos', ...header.slice(1)],
        ['Lia', "D'Ávila", ...values.slice(1)],
      ]),
    ],
    ['a decimal comma', replaceValue('Balance', '1250,50')],
    ['a currency symbol and grouping', replaceValue('Balance', 'R$ 1.250,50')],
    ['grouping commas', replaceValue('Balance', '1,250.5')],
    ['full-width digits', replaceValue('Balance', '１２５０．５０')],
    ['a day-first date', replaceValue('Birth date', '25/03/2011')],
    ['a month-first date', replaceValue('Birth date', '3/25/2011')],
    ['a two-digit year', replaceValue('Birth date', '25.03.11')],
    ['a date with a time', replaceValue('Birth date', '2011-03-25 00:00:00')],
    ['a month name', replaceValue('Birth date', '25 de março de 2011')],
    ['a spreadsheet serial date', replaceValue('Birth date', '40627')],
    ['a document id kept as text by a formula', replaceValue('Document ID', '="00123456789"')],
    ['a phone with its country code and no plus sign', replaceValue('Phone', '5511961234567')],
  ])('%s', async (_form, text) => {
    const { admin } = await createTestSchool(server);
    expect((await previewTestImport(admin, createCsvFile(text))).rows).toMatchObject([expectedRow]);
  });
});

describe('an XLSX gives the same row with', () => {
  const typedValues = [values[0], values[1], new Date(values[2]), 5511961234567, 1250.5, new Date(values[5])];

  test.each([
    ['text cells', [header, values]],
    ['date and number cells', [header, typedValues]],
    ['a title above the header', [['Students'], [null], header, typedValues]],
    [
      'a document id padded by its number format',
      [header, typedValues.with(1, { value: 123456789, format: '00000000000' })],
    ],
  ])('%s', async (_form, rows) => {
    const { admin } = await createTestSchool(server);
    expect((await previewTestImport(admin, await createXlsxFile(rows))).rows).toMatchObject([expectedRow]);
  });

  test('an .xls name', async () => {
    const { admin } = await createTestSchool(server);
    const file = { ...(await createXlsxFile([header, values])), name: 'students.xls' };
    expect((await previewTestImport(admin, file)).rows).toMatchObject([expectedRow]);
  });
});

test.each([
  ['Birth date', '31/02/2011', 'nonexistent_date'],
  ['Birth date', '2011', 'invalid_date'],
  ['Birth date', '2031-01-01', 'future_date'],
  ['Phone', '5.51196E+12', 'scientific_notation'],
  ['Phone', '123', 'invalid_phone'],
  ['Document ID', '1,23457E+10', 'scientific_notation'],
  ['Balance', '-50', 'negative_amount'],
  ['Balance', '#REF!', 'formula_error'],
  ['Balance', 'paid', 'invalid_amount'],
  ['Due date', '', 'due_date_required'],
  ['Name', '', 'name_required'],
  ['Name', 'Total', 'not_a_student'],
])('%s "%s" is the row error %s', async (column, value, code) => {
  const { admin } = await createTestSchool(server);
  const { rows } = await previewTestImport(admin, createCsvFile(replaceValue(column, value)));
  expect(rows).toMatchObject([{ rowNumber: 2, status: 'error', problems: [{ code, value }] }]);
});

test('an unquoted delimiter inside a value is a row error', async () => {
  const { admin } = await createTestSchool(server);
  const { rows } = await previewTestImport(
    admin,
    createCsvFile('Name,Due date,Balance', 'Ana,2027-02-20,150,75'),
  );
  expect(rows[0].problems).toMatchObject([{ code: 'extra_cells' }]);
});

describe('an ambiguous value', () => {
  const ambiguousFile = createCsvFile('Name,Birth date', 'Ana,03/04/2011');

  test.each([
    ['25/03/2011', '2011-04-03'],
    ['03/25/2011', '2011-03-04'],
  ])('follows the order that %s proves for its column', async (otherDate, expectedDate) => {
    const { admin } = await createTestSchool(server);
    const { rows } = await previewTestImport(
      admin,
      createCsvFile('Name,Birth date', 'Ana,03/04/2011', `Bia,${otherDate}`),
    );
    expect(rows[0].birthDate).toBe(expectedDate);
  });

  test('is a question when no value of its column proves the day order', async () => {
    const { admin } = await createTestSchool(server);
    const { questions } = await previewTestImport(admin, ambiguousFile);
    expect(questions).toMatchObject([
      { field: 'birthDate', choices: [{ value: '2011-04-03' }, { value: '2011-03-04' }] },
    ]);
  });

  test('is a question when no value of its column proves the decimal separator', async () => {
    const { admin } = await createTestSchool(server);
    const { questions } = await previewTestImport(admin, createCsvFile(replaceValue('Balance', '1.250')));
    expect(questions).toMatchObject([
      { field: 'balance', choices: [{ value: '1250.00' }, { value: '1.25' }] },
    ]);
  });

  test('blocks the commit until it is answered', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await previewTestImport(admin, ambiguousFile);
    expect((await admin.post(`/imports/${id}/commit`)).body.code).toBe('import_incomplete');
  });

  test('follows the answer', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await previewTestImport(admin, ambiguousFile);
    await readBody(admin.patch(`/imports/${id}`, { formats: { birthDate: 'monthFirst' } }));
    expect(await listImportRows(admin, id)).toMatchObject([{ birthDate: '2011-03-04' }]);
  });
});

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

test.each(['Caio Prado,11 96123-4567,', 'O próprio,,11 96123-4567'])(
  'a student who is their own guardian gets none: %s',
  async (cells) => {
    const { admin } = await createTestSchool(server);
    const file = createCsvFile('Name,Guardian,Phone,Guardian phone', `Caio Prado,${cells}`);
    expect((await previewTestImport(admin, file)).rows).toMatchObject([
      { guardianName: null, phone: expectedRow.phone },
    ]);
  },
);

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

test.each([
  ['Latin-1 text', () => ({ name: 'a.csv', content: Buffer.from('Nome\nJoão', 'latin1') }), 'file_not_utf8'],
  ['a PDF', createPdfFile, 'import_type_unsupported'],
  ['a DOCX', () => createDocxFile(['Ana']), 'import_type_unsupported'],
  ['a header alone', () => createCsvFile('Name,Phone'), 'import_no_rows'],
  ['an unclosed quote', () => createCsvFile('Name', '"Ana', 'Bia'), 'import_quote_unclosed'],
  ['20,001 rows', () => createCsvFile(`Name${'\nAna'.repeat(20_001)}`), 'import_too_many_rows'],
  ['a file over 10 MB', () => createCsvFile('a'.repeat(10 * 1024 * 1024 + 1)), 'payload_too_large'],
])('refuses %s', async (_description, createFile, expectedCode) => {
  const { admin } = await createTestSchool(server);
  expect((await uploadTestFile(admin, '/imports', await createFile())).body.code).toBe(expectedCode);
});

test.each(['en', 'pt-BR', 'es'])(
  'the %s example file imports with every column matched',
  async (language) => {
    const { admin } = await createTestSchool(server);
    await server.database.updateTable('users').set({ language }).where('id', '=', admin.user.id).execute();
    const content = await readBody(admin.get('/imports/example').responseType('blob'));
    const { columns, summary } = await previewTestImport(admin, { name: 'example.xlsx', content });
    expect([columns.filter(({ field }) => !field), summary.newCount]).toEqual([[], 2]);
  },
);

test('20,000 rows import', async () => {
  const { admin } = await createTestSchool(server);
  const lines = Array.from({ length: 20_000 }, (_, index) => `Student ${index},${index + 1}`);
  await commitTestImport(admin, createCsvFile('Name,CPF', ...lines));
  expect((await readBody(admin.get('/people/counts'))).studentCount).toBe(20_000);
});
