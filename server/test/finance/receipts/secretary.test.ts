import { describe, expect, test } from 'vitest';
import { reportTestPayment } from '../../factories/checkout.js';
import { recordTestReceipt } from '../../factories/finance.js';
import { loginAsRole } from '../../factories/users.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { TODAY, YESTERDAY } from '../financeFixture.js';
import { createFamilyFixture, reason } from './familyFixture.js';

const server = await startTestServer();

async function createDeskFixture() {
  const fixture = await createFamilyFixture(server, { lateFeePct: 2 });
  const secretary = await loginAsRole(server, fixture.unit.id, 'secretary');
  return {
    ...fixture,
    secretary,
    recordOwnReceipt: () => recordTestReceipt(secretary, fixture.payerId, '50'),
    postVoid: ({ id }) => secretary.post(`/receipts/${id}/void`, { reason }),
  };
}

describe("a secretary's void", () => {
  test('of their own receipt gives each admin a task', async () => {
    const { admin, recordOwnReceipt, postVoid } = await createDeskFixture();
    await readBody(postVoid(await recordOwnReceipt()));
    expect((await readBody(admin.get('/tasks'))).items).toMatchObject([
      { title: 'Test secretary voided receipt 1 of R$50.00', note: reason },
    ]);
  });

  test("of a colleague's receipt is refused", async () => {
    const { recordReceipt, postVoid } = await createDeskFixture();
    expect((await postVoid(await recordReceipt('50'))).status).toBe(403);
  });

  test('is refused once they close the till', async () => {
    const { secretary, recordOwnReceipt, postVoid } = await createDeskFixture();
    const receipt = await recordOwnReceipt();
    await readBody(secretary.post('/till-closings', { countedAmount: '0' }));
    expect((await postVoid(receipt)).status).toBe(403);
  });

  test('is allowed after a colleague closes another till', async () => {
    const { admin, recordOwnReceipt, postVoid } = await createDeskFixture();
    await readBody(admin.post('/till-closings', { countedAmount: '0' }));
    expect((await postVoid(await recordOwnReceipt())).status).toBe(200);
  });
});

test("a secretary's till totals omit colleagues' receipts", async () => {
  const { secretary, recordReceipt, recordOwnReceipt } = await createDeskFixture();
  await Promise.all([recordReceipt('700'), recordOwnReceipt()]);
  expect((await readBody(secretary.get('/till-entries/totals'))).amount).toBe('50.00');
});

test.each(['/till-entries', '/payments'])("a secretary's %s omit colleagues' receipts", async (path) => {
  const { secretary, createInvoice, recordReceipt, recordOwnReceipt } = await createDeskFixture();
  await createInvoice();
  await Promise.all([recordReceipt('20'), recordOwnReceipt()]);
  expect((await readBody(secretary.get(path))).items).toMatchObject([{ amount: '50.00' }]);
});

test.each([
  [
    'taking the amount due',
    'post',
    '/installments/{installmentId}/payments',
    { amount: '102', method: 'cash' },
    201,
  ],
  [
    'waiving the fee',
    'post',
    '/installments/{installmentId}/payments',
    { amount: '100', method: 'cash' },
    403,
  ],
  [
    'dating it on time',
    'post',
    '/installments/{installmentId}/payments',
    { amount: '100', method: 'cash', receivedOn: YESTERDAY },
    403,
  ],
  ['postponing it', 'patch', '/installments/{installmentId}', { dueDate: '2027-04-10' }, 403],
  ['adjusting it', 'post', '/installments/{installmentId}/adjustments', { amount: '10', reason }, 403],
  ['renegotiating all of it', 'post', '/invoices/{invoiceId}/renegotiate', { installmentCount: 2 }, 201],
  [
    'renegotiating without the fee',
    'post',
    '/invoices/{invoiceId}/renegotiate',
    { waiveLateFees: true },
    403,
  ],
  ['renegotiating with a discount', 'post', '/invoices/{invoiceId}/renegotiate', { discountPct: 5 }, 403],
])('on an overdue installment, a secretary %s', async (_label, method, template, body, expectedStatus) => {
  const { secretary, createInvoice } = await createDeskFixture();
  const { id, installments } = await createInvoice({ firstDueDate: YESTERDAY });
  const path = template.replace('{invoiceId}', id).replace('{installmentId}', installments[0].id);
  expect((await secretary[method](path, body)).status).toBe(expectedStatus);
});

describe("a secretary's receipt dated yesterday", () => {
  async function createBackdatingFixture(firstDueDate: string) {
    const { secretary, payerId, createInvoice } = await createDeskFixture();
    await createInvoice({ firstDueDate });
    return { secretary, body: { payerId, amount: '60', method: 'cash', receivedOn: YESTERDAY } };
  }

  test('is refused when its date lowers the fee', async () => {
    const { secretary, body } = await createBackdatingFixture(YESTERDAY);
    expect((await secretary.post('/receipts', body)).body.code).toBe('admin_required');
  });

  test('is refused although the request claims a reportedOn', async () => {
    const { secretary, body } = await createBackdatingFixture(YESTERDAY);
    const response = await secretary.post('/receipts', { ...body, reportedOn: YESTERDAY });
    expect(response.body.code).toBe('admin_required');
  });

  test('has requiresAdmin in its preview when its date lowers the fee', async () => {
    const { secretary, body } = await createBackdatingFixture(YESTERDAY);
    expect((await readBody(secretary.post('/receipts/preview', body))).requiresAdmin).toBe(true);
  });

  test.each([
    ['was already overdue', '2027-03-01'],
    ['is not overdue', TODAY],
  ])('is recorded when the installment %s', async (_label, firstDueDate) => {
    const { secretary, body } = await createBackdatingFixture(firstDueDate);
    expect((await secretary.post('/receipts', body)).status).toBe(201);
  });
});

describe("a secretary's confirmation of a transfer", () => {
  /** Confirms on 12 March a transfer that was reported on 10 March. */
  async function confirmTransfer(firstDueDate: string, body: object) {
    const { unit, secretary, payerId, createInvoice } = await createDeskFixture();
    const { installments } = await createInvoice({ firstDueDate });
    const guardian = await loginAsRole(server, unit.id, 'guardian', { guardianId: payerId });
    const { id } = await reportTestPayment(guardian, [installments[0].id]);
    server.adapters.clock.setTime('2027-03-12T12:00:00Z');
    return secretary.post(`/payment-notices/${id}/confirm`, body);
  }

  test('that was reported on time charges no fee', async () => {
    const { payments } = await readBody(confirmTransfer(TODAY, {}));
    expect(payments).toMatchObject([{ amount: '100.00', lateFeeAmount: '0.00' }]);
  });

  test('is refused when a date before the report lowers the fee', async () => {
    const { body } = await confirmTransfer(YESTERDAY, { receivedOn: YESTERDAY });
    expect(body.code).toBe('admin_required');
  });
});

test.each([
  ['50', 200],
  ['100', 403],
])(
  'a secretary who moves an overdue 100 to a payer with %s of credit gets %i',
  async (amount, expectedStatus) => {
    const { secretary, bruno, createInvoice } = await createDeskFixture();
    await createInvoice({ firstDueDate: YESTERDAY });
    await recordTestReceipt(secretary, bruno.id, amount);
    const body = { payerId: bruno.id, moveOpenInvoices: true };
    expect((await secretary.put(`/students/${bruno.id}/payer`, body)).status).toBe(expectedStatus);
  },
);
