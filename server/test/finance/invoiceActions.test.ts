import { expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture } from './financeFixture.js';

const server = await startTestServer();

function listActions(invoice) {
  return [...invoice.allowedActions, ...invoice.installments[0].allowedActions];
}

test.each([
  ['admin', ['renegotiate', 'cancel', 'record_payment', 'change_due_date', 'adjust']],
  ['secretary', ['renegotiate', 'record_payment', 'change_due_date']],
] as const)('an open invoice allows the %s to %j', async (role, expectedActions) => {
  const { unit, invoice } = await createInvoiceFixture(server);
  const user = await loginAsRole(server, unit.id, role);
  expect(listActions(await readBody(user.get(`/invoices/${invoice.id}`)))).toEqual(expectedActions);
});

test('a paid invoice can only be cancelled or adjusted', async () => {
  const { admin, installmentId, getInvoice } = await createInvoiceFixture(server);
  await recordTestPayment(admin, installmentId, '100');
  expect(listActions(await getInvoice())).toEqual(['cancel', 'adjust']);
});

test('a cancelled invoice allows no action', async () => {
  const { admin, invoice } = await createInvoiceFixture(server);
  expect(listActions(await readBody(admin.post(`/invoices/${invoice.id}/cancel`)))).toEqual([]);
});
