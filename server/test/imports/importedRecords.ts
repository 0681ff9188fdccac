import type { TestUser } from '../factories/users.js';
import { readBody } from '../support/testClient.js';

/** The unit's people of one kind, as whole records, by name. */
export async function listPersonRecords(admin: TestUser, kind = 'student') {
  const { items } = await readBody(admin.get(`/people?kind=${kind}`));
  return Promise.all(items.map(({ id }) => readBody(admin.get(`/people/${id}`))));
}

/** The invoices that are not cancelled, as "name amount dueDate", sorted. */
export async function listBalances(admin: TestUser) {
  const { items } = await readBody(admin.get('/invoices'));
  return items
    .filter(({ status }) => status !== 'cancelled')
    .map(({ studentName, total, installments }) => `${studentName} ${total} ${installments[0].dueDate}`)
    .sort();
}
