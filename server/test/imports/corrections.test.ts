import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commitTestImport, createCsvFile } from '../factories/imports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { listBalances } from './importedRecords.js';

const server = await startTestServer();

// Siblings, twins with similar names, and namesakes.
const names = [
  'Ana Lima',
  'Caio Lima',
  'Maria Reis',
  'Mario Reis',
  'João Souza',
  'João Souza',
  "Lia D'Ávila",
];

/** The cell of person `index` after `revision` corrections. Two people never get the same value. */
const createCellByColumn = {
  Name: (index, revision) =>
    revision === 0 ? names[index] : [...names[index]].toSpliced(revision, 0, 'h').join(''),
  CPF: (index, revision) => `5${index}${revision}`,
  'Birth date': (index, revision) => `201${index}-0${revision + 1}-1${revision}`,
  Phone: (index, revision) => `11 98888-00${index}${revision}`,
  Email: (index, revision) => `student${index}.${revision}@example.com`,
  Guardian: (index, revision) => `Guardian ${index}${revision}`,
  Balance: (index, revision) => `1${index}${revision}.00`,
  'Due date': (index, revision) => `2027-0${revision + 1}-1${index}`,
};
const optionalColumns = ['CPF', 'Birth date', 'Phone', 'Email', 'Guardian'];

/** One row's revision by column. With over two identifying cells changed, a row is another person. */
function createCorrectionArbitrary(columns) {
  const createRevisions = (keys, maxKeys) =>
    fc.dictionary(fc.constantFrom(...keys), fc.integer({ min: 1, max: 7 }), { maxKeys });
  const otherColumns = ['Guardian', 'Balance', 'Due date'];
  const identifyingColumns = columns.filter((column) => !otherColumns.includes(column));
  return fc
    .tuple(createRevisions(identifyingColumns, 2), createRevisions(otherColumns, 3))
    .map((revisions) => Object.assign({}, ...revisions));
}

const scenarioArbitrary = fc
  .record({
    indexes: fc.shuffledSubarray([...names.keys()], { minLength: 1 }),
    // One of the first four tells namesakes apart.
    columns: fc
      .subarray(optionalColumns, { minLength: 1 })
      .filter(([column]) => column !== 'Guardian')
      .map((columns) => ['Name', ...columns, 'Balance', 'Due date']),
  })
  .chain(({ indexes, columns }) =>
    fc.record({
      indexes: fc.constant(indexes),
      columns: fc.constant(columns),
      correctedOrder: fc.shuffledSubarray(indexes, { minLength: indexes.length }),
      revisions: fc.array(createCorrectionArbitrary(columns), {
        minLength: names.length,
        maxLength: names.length,
      }),
    }),
  );

function createRecords({ columns }, indexes, revisions = []) {
  return indexes.map((index) =>
    Object.fromEntries(
      columns.map((column) => [column, createCellByColumn[column](index, revisions[index]?.[column] ?? 0)]),
    ),
  );
}

function toFile(records) {
  return createCsvFile(
    ...[Object.keys(records[0]), ...records.map(Object.values)].map((cells) => cells.join(';')),
  );
}

/** Imports the sheet, and returns the corrected one with the student id behind each of its rows. */
async function importOriginal(scenario) {
  const { admin } = await createTestSchool(server);
  await commitTestImport(admin, toFile(createRecords(scenario, scenario.indexes)));
  const { items: invoices } = await readBody(admin.get('/invoices'));
  const studentIds = scenario.correctedOrder.map(
    (index) => invoices.find(({ total }) => total === createCellByColumn.Balance(index, 0)).studentId,
  );
  return { admin, studentIds, records: createRecords(scenario, scenario.correctedOrder, scenario.revisions) };
}

async function expectOneRecordAndBalanceEach(admin, studentIds) {
  const { items: people } = await readBody(admin.get('/people'));
  const { items: invoices } = await readBody(admin.get('/invoices'));
  const debtorIds = invoices.filter(({ status }) => status !== 'cancelled').map(({ studentId }) => studentId);
  expect(people.map(({ id }) => id).sort()).toEqual(studentIds.toSorted());
  expect(debtorIds.sort()).toEqual(studentIds.toSorted());
}

test('a sheet, any correction and that correction again leave one record and one balance per person', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, fc.boolean(), async (scenario, acceptsAll) => {
    const { admin, studentIds, records } = await importOriginal(scenario);
    const options = acceptsAll ? { acceptNameMatches: true, acceptChanges: true } : undefined;
    await commitTestImport(admin, toFile(records), options);
    await commitTestImport(admin, toFile(records), options);
    await expectOneRecordAndBalanceEach(admin, studentIds);
  });
  await fc.assert(property, { seed: 2027, numRuns: 40 });
}, 120_000);

test('once staff confirm any correction, the balances are the corrected ones and the sheet has nothing new', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { admin, studentIds, records } = await importOriginal(scenario);
    const decisions = Object.fromEntries(studentIds.map((id, index) => [index + 2, id]));
    await commitTestImport(admin, toFile(records), { decisions, acceptChanges: true });
    const summary = await commitTestImport(admin, toFile(records));
    const expectedBalances = records.map(
      (record) => `${record.Name} ${record.Balance} ${record['Due date']}`,
    );
    expect(summary).toMatchObject({ existingCount: records.length, changedCount: 0 });
    expect(await listBalances(admin)).toEqual(expectedBalances.sort());
  });
  await fc.assert(property, { seed: 2027, numRuns: 25 });
}, 120_000);
