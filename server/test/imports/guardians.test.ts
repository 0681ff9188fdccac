import { describe, expect, test } from 'vitest';
import { commitTestImport, createCsvFile, previewTestImport } from '../factories/imports.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';
import { listPersonRecords } from './importedRecords.js';

const server = await startTestServer();

/** Imports each line as a file of its own. */
async function importInTurn(header: string, lines: string[], options?) {
  const { admin, unit } = await createTestSchool(server);
  for (const line of lines) await commitTestImport(admin, createCsvFile(header, line), options);
  const links = await server.database
    .selectFrom('studentGuardians')
    .innerJoin('guardians', 'guardians.id', 'guardianId')
    .select(['guardianId', 'fullName', 'phone', 'email', 'relationship', 'pays'])
    .where('guardians.unitId', '=', unit.id)
    .orderBy('fullName')
    .execute();
  return { admin, links, guardianCount: new Set(links.map(({ guardianId }) => guardianId)).size };
}

describe('father, mother and guardian columns', () => {
  const header = 'Name,father_name,mother_name,mother_email,father_email,guardian_name,guardian_phone';
  const parents = 'Ana,Rui Lima,Eva Lima,eva@example.com,rui@example.com';

  test('each become a guardian with their own details', async () => {
    const { links } = await importInTurn(header, [`${parents},Olga Reis,11 98888-0003`]);
    expect(links).toMatchObject([
      { fullName: 'Eva Lima', email: 'eva@example.com', phone: null, relationship: 'mother', pays: false },
      { fullName: 'Olga Reis', email: null, phone: '+5511988880003', relationship: null, pays: true },
      { fullName: 'Rui Lima', email: 'rui@example.com', phone: null, relationship: 'father', pays: false },
    ]);
  });

  test.each(['RUI LIMA', 'Pai'])('the guardian "%s" is the father, who pays', async (guardianName) => {
    const { links } = await importInTurn(header, [`${parents},${guardianName},11 98888-0003`]);
    expect(links).toMatchObject([
      { pays: false },
      { relationship: 'father', phone: '+5511988880003', pays: true },
    ]);
  });

  test('make the parent who has a phone the default payer', async () => {
    const { admin } = await importInTurn('Name,Mother,Father,Father phone', [
      'Ana,Eva Lima,Rui Lima,11 98888-0003',
    ]);
    expect(await listPersonRecords(admin)).toMatchObject([{ guardianName: 'Rui Lima' }]);
  });

  test('leave an adult student as their own payer', async () => {
    const { admin } = await importInTurn('Name,Birth date,Mother,Father', [
      'Ana,1990-03-25,Eva Lima,Rui Lima',
    ]);
    expect(await listPersonRecords(admin)).toMatchObject([{ guardianId: null }]);
  });

  test("never give the father a nameless mother's email", async () => {
    const { admin } = await createTestSchool(server);
    const file = createCsvFile('Name,Father,Mother email', 'Ana,Rui Lima,eva@example.com');
    expect((await previewTestImport(admin, file)).rows[0].problems).toMatchObject([
      { code: 'guardian_name_required', field: 'motherName' },
    ]);
  });
});

describe('siblings who are imported in two files', () => {
  test.each([
    ['Phone', '11 98888-7777'],
    ['Email', 'lima@example.com'],
    ['Address', 'Rua Um 5'],
  ])('share a guardian given by name when their %s is equal', async (column, value) => {
    const lines = [`Ana Lima,Eva Lima,${value}`, `Caio Lima,Eva Lima,${value}`];
    expect((await importInTurn(`Name,Guardian,${column}`, lines)).guardianCount).toBe(1);
  });

  test('share both parents when both names are equal', async () => {
    const lines = ['Ana Lima,Eva Lima,Rui Lima', 'Caio Lima,Eva Lima,Rui Lima'];
    expect((await importInTurn('Name,Mother,Father', lines)).guardianCount).toBe(2);
  });

  test.each([
    ['share a guardian who has only a name', undefined, 1],
    ['get two guardians when staff decline to share', { changeDecisions: { 2: { guardianName: false } } }, 2],
  ])('%s', async (_description, options, expectedCount) => {
    const lines = ['Ana Lima,Eva Lima', 'Caio Lima,Eva Lima'];
    expect((await importInTurn('Name,Guardian', lines, options)).guardianCount).toBe(expectedCount);
  });
});

describe("a guardian's name alone", () => {
  const header = 'Name,Guardian,Guardian phone,Address';
  const siblingFile = createCsvFile(header, 'Caio Lima,Eva Lima,,Rua Dois');
  const skippedSummary = { newCount: 0, skippedCount: 1, openGuardianCount: 1 };

  async function importFirstChild(cells) {
    const school = await createTestSchool(server);
    await commitTestImport(school.admin, createCsvFile(header, `Ana Lima,Eva Lima,${cells}`));
    return school;
  }

  test.each([
    ['has a phone', '11 98888-0001,'],
    ['has a child at another address', ',Rua Um'],
  ])('leaves the row out, despite acceptChanges, when the namesake %s', async (_description, cells) => {
    const { admin } = await importFirstChild(cells);
    expect(await commitTestImport(admin, siblingFile, { acceptChanges: true })).toMatchObject(skippedSummary);
  });

  test('leaves the row out when the namesake has an account', async () => {
    const { admin, unit } = await importFirstChild(',');
    const [{ guardianId }] = await listPersonRecords(admin);
    await loginAsRole(server, unit.id, 'guardian', { guardianId });
    expect(await commitTestImport(admin, siblingFile)).toMatchObject(skippedSummary);
  });

  test('links a namesake who has a phone once staff confirm it', async () => {
    const { admin } = await importFirstChild('11 98888-0001,');
    await commitTestImport(admin, siblingFile, { changeDecisions: { 2: { guardianName: true } } });
    const [first, second] = await listPersonRecords(admin);
    expect(second.guardianId).toBe(first.guardianId);
  });
});

describe('an accepted correction', () => {
  test.each([
    ['of the phone updates the guardian', 'Eva Lima,11 98888-0002', [{ phone: '+5511988880002' }]],
    ['of one letter renames the guardian', 'Eva Lyma,11 98888-0001', [{ fullName: 'Eva Lyma' }]],
    [
      'to another name adds a guardian who does not pay',
      'Rui Reis,11 98888-0001',
      [
        { fullName: 'Eva Lima', pays: true },
        { fullName: 'Rui Reis', pays: false },
      ],
    ],
  ])('%s', async (_description, cells, expectedLinks) => {
    const lines = ['Ana,111,Eva Lima,11 98888-0001', `Ana,111,${cells}`];
    const { links } = await importInTurn('Name,CPF,Guardian,Guardian phone', lines, { acceptChanges: true });
    expect(links).toMatchObject(expectedLinks);
  });
});

test('a stored student gets no further guardian without a decision', async () => {
  const { links } = await importInTurn('Name,CPF,Guardian', ['Ana,111,Eva Lima', 'Ana,111,Rui Reis']);
  expect(links).toMatchObject([{ fullName: 'Eva Lima' }]);
});
