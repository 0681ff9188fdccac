import { describe, expect, test } from 'vitest';
import { commitImport } from '../../src/workflows/imports/service.js';
import { createTestClass } from '../factories/classes.js';
import { createDefaultTemplate } from '../factories/documents.js';
import { commitTestImport, createCsvFile, previewTestImport } from '../factories/imports.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const familyFile = createCsvFile(
  'Name,CPF,Birth date,Guardian,Guardian phone,Class,Balance,Due date',
  'Bruno Carvalho,111,,Paula Carvalho,11 98888-7777,english b1,300,2027-02-10',
  'Clara Carvalho,,2015-06-01,Paula Carvalho,11 98888-7777,English B1,,',
);

async function createSchoolWithClass(classOverrides = {}) {
  const school = await createTestSchool(server);
  await createTestClass(school.admin, classOverrides);
  return school;
}

async function countRows(unitId: string, tables: string[]) {
  const entries = tables.map(async (table) => {
    const rows = await server.database.selectFrom(table).select('id').where('unitId', '=', unitId).execute();
    return [table, rows.length];
  });
  return Object.fromEntries(await Promise.all(entries));
}

describe('commitImport', () => {
  const tables = ['people', 'guardians', 'enrolments', 'invoices'];
  // The class's teacher is the third person.
  const expectedCounts = { people: 3, guardians: 1, enrolments: 2, invoices: 1 };

  test('creates the students, their shared guardian, enrolments and balance', async () => {
    const { unit, admin } = await createSchoolWithClass();
    await commitTestImport(admin, familyFile);
    expect(await countRows(unit.id, tables)).toEqual(expectedCounts);
  });

  test('adds nothing when the same file is imported again', async () => {
    const { unit, admin } = await createSchoolWithClass();
    await commitTestImport(admin, familyFile);
    await commitTestImport(admin, familyFile);
    expect(await countRows(unit.id, tables)).toEqual(expectedCounts);
  });

  test('adds each person once when two imports of a file commit concurrently', async () => {
    const { unit, admin } = await createSchoolWithClass();
    await Promise.all([commitTestImport(admin, familyFile), commitTestImport(admin, familyFile)]);
    expect(await countRows(unit.id, tables)).toEqual(expectedCounts);
  });

  test('adds nobody when a file of names alone is imported again', async () => {
    const { admin } = await createTestSchool(server);
    await commitTestImport(admin, createCsvFile('Name', 'Ana'));
    expect((await commitTestImport(admin, createCsvFile('Name', 'Ana'))).newCount).toBe(0);
  });

  test('returns the first result when it is repeated', async () => {
    const { admin } = await createSchoolWithClass();
    const { id } = await previewTestImport(admin, familyFile);
    const firstResult = await readBody(admin.post(`/imports/${id}/commit`));
    expect(await readBody(admin.post(`/imports/${id}/commit`))).toEqual(firstResult);
  });

  test('an opening balance is overdue from its original due date', async () => {
    const { admin } = await createSchoolWithClass();
    await commitTestImport(admin, familyFile);
    const [{ id }] = (await readBody(admin.get('/invoices'))).items;
    const { installments } = await readBody(admin.get(`/invoices/${id}`));
    expect(installments).toMatchObject([{ amount: '300.00', dueDate: '2027-02-10', status: 'overdue' }]);
  });

  test('creates no tuition invoice, payment, contract or message', async () => {
    const { unit, admin } = await createSchoolWithClass({ tuitionAmount: '1000' });
    await updateTestSettings(server, unit.id, { autoCollect: true });
    await createDefaultTemplate(admin);
    await commitTestImport(admin, familyFile);
    expect(await countRows(unit.id, ['invoices', 'payments', 'documents', 'outboundMessages'])).toEqual({
      invoices: 1,
      payments: 0,
      documents: 0,
      outboundMessages: 0,
    });
  });

  test('records one activity', async () => {
    const { unit, admin } = await createSchoolWithClass({ tuitionAmount: '1000' });
    const { activities } = await countRows(unit.id, ['activities']);
    await commitTestImport(admin, familyFile);
    expect(await countRows(unit.id, ['activities'])).toEqual({ activities: activities + 1 });
  });

  test('skips a row that has a problem', async () => {
    const { admin } = await createTestSchool(server);
    await commitTestImport(admin, createCsvFile('Name,Birth date', 'Ana,31/02/2011', 'Bia,28/02/2011'));
    expect((await readBody(admin.get('/people'))).items).toMatchObject([{ fullName: 'Bia' }]);
  });

  test("shares a guardian who has only a name when the students' phones are equal", async () => {
    const { unit, admin } = await createTestSchool(server);
    const rows = ['Ana,Maria Silva,11 98888-7777', 'Bia,Maria Silva,(11) 988887777'];
    await commitTestImport(admin, createCsvFile('Name,Guardian,Phone', ...rows));
    expect(await countRows(unit.id, ['guardians'])).toEqual({ guardians: 1 });
  });

  test('invoices every balance of a file that spans several batches', async () => {
    const { unit, admin } = await createTestSchool(server);
    const rows = Array.from({ length: 1_001 }, (_, index) => `Student ${index},10,2027-02-10`);
    await commitTestImport(admin, createCsvFile('Name,Balance,Due date', ...rows));
    expect(await countRows(unit.id, ['invoices'])).toEqual({ invoices: 1_001 });
  });

  test('keeps guardians apart when only their names are equal', async () => {
    const { unit, admin } = await createTestSchool(server);
    await commitTestImport(admin, createCsvFile('Name,Guardian', 'Ana,Maria Silva', 'Bia,Maria Silva'));
    expect(await countRows(unit.id, ['guardians'])).toEqual({ guardians: 2 });
  });
});

test('20,000 rows import', async () => {
  const { admin } = await createTestSchool(server);
  const lines = Array.from({ length: 20_000 }, (_, index) => `Student ${index},${index + 1}`);
  await commitTestImport(admin, createCsvFile('Name,CPF', ...lines));
  expect((await readBody(admin.get('/people/counts'))).studentCount).toBe(20_000);
});

test('committing 100 corrected and 100 new rows takes as many statements as one of each', async () => {
  async function countCommitStatements(rowCount: number) {
    const { admin } = await createSchoolWithClass({ capacity: 200 });
    const header = 'Name,CPF,Status,Mother,Mother email,Class,Balance,Due date';
    const createLines = (firstNumber: number, status: string, amount: number) =>
      Array.from({ length: rowCount }, (_, index) => firstNumber + index).map(
        (number) =>
          `Student ${number},${number},${status},Eva ${number},eva${amount}@example.com,English B1,${amount},2027-02-10`,
      );
    await commitTestImport(admin, createCsvFile(header, ...createLines(1, 'Active', 10)));
    const { id } = await previewTestImport(
      admin,
      createCsvFile(header, ...createLines(1, 'Left', 20), ...createLines(1_001, 'Active', 10)),
    );
    await readBody(admin.patch(`/imports/${id}`, { acceptChanges: true }));
    const context = await admin.createContext();
    let statementCount = 0;
    const database = context.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        statementCount++;
        return result;
      },
    });
    const summary = await commitImport({ ...context, database }, id);
    expect(summary).toMatchObject({ updatedCount: rowCount, enrolmentCount: rowCount });
    return statementCount;
  }

  expect(await countCommitStatements(100)).toBe(await countCommitStatements(1));
});

describe('matching', () => {
  const storedStudent = { docId: '001.234.567-89', birthDate: '2011-03-25', phone: '11 98888-7777' };

  test.each([
    ['the document id', 'ANA RIBEIRO,00123456789,,', 'existing'],
    ['the name and birth date', 'Ana Ribeiro,,2011-03-25,', 'existing'],
    ['the name alone', 'Ana Ribeiro,,,', 'undecided'],
    ['the name but not the birth date', 'Ana Ribeiro,,1990-01-01,', 'new'],
    ['the phone alone', 'Bia Ribeiro,,,11 98888-7777', 'new'],
    ['the document id but not the name', 'Bia Ribeiro,00123456789,,', 'error'],
  ])('a row that shares %s with a student', async (_description, line, expectedStatus) => {
    const { admin } = await createTestSchool(server);
    await createTestStudent(admin, storedStudent);
    const { rows } = await previewTestImport(admin, createCsvFile('Name,CPF,Birth date,Phone', line));
    expect(rows[0].status).toBe(expectedStatus);
  });

  test.each([
    ["Lia D'Ávila", 'LIA DAVILA'],
    ['Андрей Ким', 'андреи ким'],
    ['王 芳', '王芳'],
  ])('the stored name %s matches the row %s', async (fullName, rowName) => {
    const { admin } = await createTestSchool(server);
    await createTestStudent(admin, { fullName });
    const { rows } = await previewTestImport(admin, createCsvFile('Name', rowName));
    expect(rows[0].candidates).toMatchObject([{ fullName }]);
  });

  test('one document id under two names in a file is an error on both rows', async () => {
    const { admin } = await createTestSchool(server);
    const { rows } = await previewTestImport(admin, createCsvFile('Name,CPF', 'Ana,111', 'Bia,111'));
    expect(rows).toMatchObject([
      { problems: [{ code: 'doc_id_conflict', value: 'Bia' }] },
      { problems: [{ code: 'doc_id_conflict', value: 'Ana' }] },
    ]);
  });

  test.each([
    ['the candidate', (id: string) => ({ decisions: { 2: id } }), { existingCount: 1 }],
    ['a different person', () => ({ decisions: { 2: 'new' } }), { newCount: 1 }],
    ['acceptNameMatches', () => ({ acceptNameMatches: true }), { existingCount: 1 }],
  ])('a match on the name alone is decided as %s', async (_description, createInput, expectedCounts) => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin);
    const { id } = await previewTestImport(admin, createCsvFile('Name', 'Ana Ribeiro'));
    await readBody(admin.patch(`/imports/${id}`, createInput(student.id)));
    expect(await readBody(admin.post(`/imports/${id}/commit`))).toMatchObject(expectedCounts);
  });

  test('a student on two rows joins both classes and owes the repeated balance once', async () => {
    const { admin } = await createSchoolWithClass();
    await createTestClass(admin, { name: 'English B1+' });
    const lines = ['English B1', 'English B1+'].map((className) => `Ana,111,${className},300,2027-02-10`);
    const summary = await commitTestImport(admin, createCsvFile('Name,CPF,Class,Balance,Due date', ...lines));
    expect(summary).toMatchObject({ newCount: 1, enrolmentCount: 2, balanceTotal: '300.00' });
  });
});

test.each([
  ['is unknown', { name: 'French A1' }, 'class_not_found'],
  ['has no seat left', { capacity: 1 }, 'class_full'],
])('a class that %s is a row error', async (_description, classOverrides, code) => {
  const { admin } = await createSchoolWithClass(classOverrides);
  expect((await previewTestImport(admin, familyFile)).rows[1].problems).toMatchObject([{ code }]);
});
