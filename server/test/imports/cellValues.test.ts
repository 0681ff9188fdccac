import { describe, expect, test } from 'vitest';
import { createCsvFile, listImportRows, previewTestImport } from '../factories/imports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { expectedRow, replaceValue } from './studentRow.js';

const server = await startTestServer();

test.each([
  ['Birth date', '31/02/2011', 'nonexistent_date'],
  ['Birth date', '2011', 'invalid_date'],
  ['Birth date', '12032', 'ambiguous_number'],
  ['Birth date', '30412', 'ambiguous_number'],
  ['Due date', '10227', 'ambiguous_number'],
  ['Birth date', '2031-01-01', 'future_date'],
  ['Phone', '5.51196E+12', 'scientific_notation'],
  ['Phone', '123', 'invalid_phone'],
  ['Document ID', '1,23457E+10', 'scientific_notation'],
  ['Balance', '-50', 'negative_amount'],
  ['Balance', '(R$ 50,00)', 'negative_amount'],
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

test.each([
  'Nome completo do aluno;;',
  '(required);;',
  'Text, max 50 characters;;',
  'Obligatorio;Opcional;Opcional',
  'Ex. Maria Silva;;',
  'Como no documento;;dd/mm/aaaa',
])('the row of format hints "%s" is no student', async (line) => {
  const { admin } = await createTestSchool(server);
  const { rows } = await previewTestImport(admin, createCsvFile('Name;Phone;Joined on', line));
  expect(rows[0].problems).toMatchObject([{ code: 'not_a_student' }]);
});

test('a number that could be a typed date is a serial date in a column of serial dates', async () => {
  const { admin } = await createTestSchool(server);
  const { rows } = await previewTestImport(admin, createCsvFile('Name,Birth date', 'Ana,30412', 'Bia,39999'));
  expect(rows[0].birthDate).toBe('1983-04-06');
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
