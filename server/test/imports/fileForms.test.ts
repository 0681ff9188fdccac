import { describe, expect, test } from 'vitest';
import { createDocxFile, createPdfFile, uploadTestFile } from '../factories/documents.js';
import { createCsvFile, createXlsxFile, previewTestImport } from '../factories/imports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { expectedRow, header, replaceValue, toText, values } from './studentRow.js';

const server = await startTestServer();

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

test.each(['en', 'pt-BR', 'es'])(
  'the %s example file imports with every column matched',
  async (language) => {
    const { admin } = await createTestSchool(server);
    await admin.patch('/auth/me', { language });
    const content = await readBody(admin.get('/imports/example').responseType('blob'));
    const { columns, summary } = await previewTestImport(admin, { name: 'example.xlsx', content });
    expect([columns.filter(({ field }) => !field), summary.newCount]).toEqual([[], 2]);
  },
);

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
