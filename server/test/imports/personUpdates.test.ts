import { describe, expect, test } from 'vitest';
import { commitTestImport, createCsvFile, previewTestImport } from '../factories/imports.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { listPersonRecords } from './importedRecords.js';

const server = await startTestServer();

async function importLines(...lines: string[]) {
  const school = await createTestSchool(server);
  await commitTestImport(school.admin, createCsvFile(...lines));
  return school;
}

describe('a matched row', () => {
  const header = 'Name,CPF,Phone,Address,Email';
  const importAna = () => importLines(header, 'Ana,111,11 98888-0001,Rua Um,');
  const correctedFile = createCsvFile(header, 'Ana,111,11 98888-0002,Rua Dois,');

  test('shows where it differs from the record', async () => {
    const { admin } = await importAna();
    expect((await previewTestImport(admin, correctedFile)).rows[0].changes).toMatchObject([
      { field: 'phone', currentValue: '+5511988880001', newValue: '+5511988880002', isAccepted: null },
      { field: 'address', currentValue: 'Rua Um', newValue: 'Rua Dois', isAccepted: null },
    ]);
  });

  test.each([
    ['no change by default', undefined, { phone: '+5511988880001', address: 'Rua Um' }],
    [
      'only the accepted change',
      { changeDecisions: { 2: { phone: true } } },
      { phone: '+5511988880002', address: 'Rua Um' },
    ],
    [
      'every change but a declined one with acceptChanges',
      { acceptChanges: true, changeDecisions: { 2: { phone: false } } },
      { phone: '+5511988880001', address: 'Rua Dois' },
    ],
  ])('applies %s', async (_description, options, expectedRecord) => {
    const { admin } = await importAna();
    await commitTestImport(admin, correctedFile, options);
    expect(await listPersonRecords(admin)).toMatchObject([expectedRecord]);
  });

  test('fills an empty value without a decision', async () => {
    const { admin } = await importAna();
    await commitTestImport(admin, createCsvFile(header, 'Ana,111,,,ana@example.com'));
    expect(await listPersonRecords(admin)).toMatchObject([{ email: 'ana@example.com' }]);
  });

  test('clears nothing with an empty cell', async () => {
    const { admin } = await importAna();
    await commitTestImport(admin, createCsvFile(header, 'Ana,111,,,'), { acceptChanges: true });
    expect(await listPersonRecords(admin)).toMatchObject([{ phone: '+5511988880001' }]);
  });

  test('asks again after its columns are reassigned', async () => {
    const { admin } = await importAna();
    const { id } = await previewTestImport(admin, correctedFile);
    await readBody(admin.patch(`/imports/${id}`, { acceptChanges: true }));
    const fields = ['fullName', 'docId', 'address', null, null];
    expect((await readBody(admin.patch(`/imports/${id}`, { fields }))).summary.updatedCount).toBe(0);
  });
});

test.each([
  ['birth date', 'Name,Birth date', 'Ana Ribeiro,2011-03-25', 'Ana Ribeiro,1990-01-01'],
  ['document id', 'Name,CPF', 'Ana Ribeiro,111', 'Ana Ribeiro,222'],
  ['phone', 'Name,Phone', 'Ana Ribeiro,11 98888-0001', 'Ana Ribeiro,11 98888-0002'],
  ['letter', 'Name', 'Ana Ribero', 'Ana Ribeiro'],
  ['letter beside a document id', 'Name,CPF', 'Ana Ribero,111', 'Ana Ribeiro,111'],
  ['pair of swapped letters', 'Name', 'Aan Ribeiro', 'Ana Ribeiro'],
  ['missing surname', 'Name', 'Ana Ribeiro', 'Ana da Costa Ribeiro'],
  ['word order', 'Name', 'Ribeiro Ana', 'Ana Ribeiro'],
  [
    'nickname',
    'Name,Birth date,Phone',
    'Nina,2011-03-25,11 98888-0001',
    'Ana Ribeiro,2011-03-25,11 98888-0001',
  ],
])(
  'a row with a corrected %s asks whether it is the imported student',
  async (_description, header, line, correctedLine) => {
    const { admin } = await importLines(header, line);
    expect((await previewTestImport(admin, createCsvFile(header, correctedLine))).rows).toMatchObject([
      { status: 'undecided', candidates: [{ rowNumber: null }] },
    ]);
  },
);

test("an accepted name is also the account's", async () => {
  const { admin, unit } = await createTestSchool(server);
  const { id } = await createTestStudent(admin, { fullName: 'Ana Ribero' });
  const account = await loginAsRole(server, unit.id, 'student', { personId: id });
  await commitTestImport(admin, createCsvFile('Name', 'Ana Ribeiro'), {
    decisions: { 2: id },
    acceptChanges: true,
  });
  expect((await readBody(admin.get(`/users/${account.user.id}`))).displayName).toBe('Ana Ribeiro');
});

test('a twin with a similar name is new when the file also lists the other twin', async () => {
  const lines = ['Name,Birth date', 'Maria Lima,2011-03-25'];
  const { admin } = await importLines(...lines);
  const { rows } = await previewTestImport(
    admin,
    createCsvFile(...lines.toSpliced(1, 0, 'Mario Lima,2011-03-25')),
  );
  expect(rows.map(({ status }) => status)).toEqual(['new', 'existing']);
});

describe('two rows with one name and different phones', () => {
  const lines = [
    'Name,Phone,Balance,Due date',
    'Ana Ribeiro,11 98888-0001,,',
    'Ana Ribeiro,11 98888-0002,300,2027-12-10',
  ];

  test('keep their own debts with acceptNameMatches', async () => {
    const { admin } = await createTestSchool(server);
    await commitTestImport(admin, createCsvFile(...lines), { acceptNameMatches: true });
    const [{ studentId }] = (await readBody(admin.get('/invoices'))).items;
    expect((await readBody(admin.get(`/people/${studentId}`))).phone).toBe('+5511988880002');
  });

  test('are not both matched to a stored namesake by acceptNameMatches', async () => {
    const { admin } = await importLines('Name', 'Ana Ribeiro');
    const summary = await commitTestImport(admin, createCsvFile(...lines), { acceptNameMatches: true });
    expect(summary.undecidedCount).toBe(2);
  });

  test('are not matched across two files by acceptNameMatches', async () => {
    const { admin } = await importLines(lines[0], lines[1]);
    const summary = await commitTestImport(admin, createCsvFile(lines[0], lines[2]), {
      acceptNameMatches: true,
    });
    expect(summary.undecidedCount).toBe(1);
  });

  test('are existing when imported again', async () => {
    const { admin } = await importLines(...lines);
    expect((await previewTestImport(admin, createCsvFile(...lines))).summary.existingCount).toBe(2);
  });
});
