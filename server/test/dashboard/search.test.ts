import { expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { createTestCompany } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createTestDebt, insertTestLeads } from '../factories/reports.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function searchRecords(user, search: string) {
  return readBody(user.get('/search').query({ search }));
}

test('finds people, classes, invoices and leads, ignoring accents and letter case', async () => {
  const { unit, admin } = await createTestSchool(server);
  await createTestDebt(admin, '100.00', '2027-04-10', 'Inês França');
  await createTestClass(admin, { name: 'Français A1' });
  await insertTestLeads(server, unit.id, [{ name: 'Franca Neri' }, { name: 'Lucas Prado' }]);
  expect(await searchRecords(admin, 'FRANCA')).toMatchObject({
    people: [{ fullName: 'Inês França' }],
    classes: [{ name: 'Français A1' }],
    invoices: [{ studentName: 'Inês França', total: '100.00' }],
    leads: [{ name: 'Franca Neri' }],
  });
});

test('finds an invoice by its number', async () => {
  const { admin } = await createTestSchool(server);
  await createTestDebt(admin, '100.00', '2027-04-10');
  const { invoiceId } = await createTestDebt(admin, '100.00', '2027-04-10');
  expect((await searchRecords(admin, '#2')).invoices).toMatchObject([{ id: invoiceId }]);
});

test('lists first the people whose name starts with the text', async () => {
  const { admin } = await createTestSchool(server);
  await createTestStudent(admin, { fullName: 'Adriana Lima' });
  await createTestStudent(admin, { fullName: 'Ana Ribeiro' });
  const { people } = await searchRecords(admin, 'ana');
  expect(people.map((person) => person.fullName)).toEqual(['Ana Ribeiro', 'Adriana Lima']);
});

test('treats "%" as text', async () => {
  const { admin } = await createTestSchool(server);
  await createTestStudent(admin);
  expect((await searchRecords(admin, '%')).people).toEqual([]);
});

test('finds a company as a payer', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestCompany(admin, { name: 'Atlântica Logística' });
  expect((await searchRecords(admin, 'atlantica')).payers).toMatchObject([{ id, kind: 'company' }]);
});
