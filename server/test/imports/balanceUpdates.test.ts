import { describe, expect, test } from 'vitest';
import { commitTestImport, createCsvFile, previewTestImport } from '../factories/imports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { listBalances } from './importedRecords.js';

const server = await startTestServer();

function createBalanceFile(...balances: string[]) {
  return createCsvFile('Name,CPF,Balance,Due date', ...balances.map((balance) => `Ana,111,${balance}`));
}

async function importBalance() {
  const school = await createTestSchool(server);
  await commitTestImport(school.admin, createBalanceFile('300,2027-12-10'));
  const [invoice] = (await readBody(school.admin.get('/invoices'))).items;
  return { ...school, invoice };
}

describe.each([
  ['due date', '300,2027-12-15', ['Ana 300.00 2027-12-15']],
  ['amount', '350,2027-12-10', ['Ana 350.00 2027-12-10']],
  ['amount and due date', '350,2027-12-15', ['Ana 350.00 2027-12-15']],
  ['amount of zero', '0,', []],
])('a corrected %s', (_description, balance, expectedBalances) => {
  test('is undecided by default', async () => {
    const { admin } = await importBalance();
    expect((await previewTestImport(admin, createBalanceFile(balance))).rows[0].status).toBe('undecided');
  });

  test('bills nothing while undecided', async () => {
    const { admin } = await importBalance();
    await commitTestImport(admin, createBalanceFile(balance));
    expect(await listBalances(admin)).toEqual(['Ana 300.00 2027-12-10']);
  });

  test('is counted in the result of a commit that did not decide it', async () => {
    const { admin } = await importBalance();
    expect((await commitTestImport(admin, createBalanceFile(balance))).openChangeCount).toBe(1);
  });

  test('replaces the invoice when accepted', async () => {
    const { admin } = await importBalance();
    await commitTestImport(admin, createBalanceFile(balance), { acceptChanges: true });
    expect(await listBalances(admin)).toEqual(expectedBalances);
  });
});

test('a replaced invoice is recorded as cancelled in Activity', async () => {
  const { admin, invoice } = await importBalance();
  await commitTestImport(admin, createBalanceFile('30,2027-12-10'), { acceptChanges: true });
  expect((await readBody(admin.get('/activities'))).items).toContainEqual(
    expect.objectContaining({ type: 'invoice_cancelled', entityId: invoice.id }),
  );
});

test('a second debt that is listed beside the imported one is invoiced', async () => {
  const { admin } = await importBalance();
  await commitTestImport(admin, createBalanceFile('300,2027-11-10', '300,2027-12-10'));
  expect(await listBalances(admin)).toEqual(['Ana 300.00 2027-11-10', 'Ana 300.00 2027-12-10']);
});

describe('after its invoice was cancelled', () => {
  async function importCancelledBalance() {
    const { admin, invoice } = await importBalance();
    await readBody(admin.post(`/invoices/${invoice.id}/cancel`));
    return admin;
  }

  test('a corrected amount is invoiced', async () => {
    const admin = await importCancelledBalance();
    await commitTestImport(admin, createBalanceFile('350,2027-12-10'));
    expect(await listBalances(admin)).toEqual(['Ana 350.00 2027-12-10']);
  });

  test('the same balance waits for a decision', async () => {
    const admin = await importCancelledBalance();
    expect((await previewTestImport(admin, createBalanceFile('300,2027-12-10'))).rows).toMatchObject([
      { balance: null, changes: [{ kind: 'restore', field: 'balance', isAccepted: null }] },
    ]);
  });
});

describe('after a payment of 100', () => {
  test.each([
    ['the imported amount is unchanged', '300', { status: 'existing' }],
    ['the unpaid amount is unchanged', '200', { status: 'existing' }],
    ['another amount is a row error', '350', { problems: [{ code: 'balance_locked' }] }],
  ])('%s', async (_description, amount, expectedRow) => {
    const { admin, invoice } = await importBalance();
    await readBody(
      admin.post(`/installments/${invoice.installments[0].id}/payments`, { amount: '100', method: 'cash' }),
    );
    const { rows } = await previewTestImport(admin, createBalanceFile(`${amount},2027-12-10`));
    expect(rows).toMatchObject([{ ...expectedRow, balance: null }]);
  });
});

test('a renegotiated balance is not billed again', async () => {
  const { admin, invoice } = await importBalance();
  await readBody(
    admin.post(`/invoices/${invoice.id}/renegotiate`, { installmentCount: 2, firstDueDate: '2028-01-10' }),
  );
  await commitTestImport(admin, createBalanceFile('350,2027-12-10'), { acceptChanges: true });
  expect(await listBalances(admin)).toEqual(['Ana 300.00 2028-01-10']);
});
