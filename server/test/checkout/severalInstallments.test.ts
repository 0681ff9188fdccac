import { describe, expect, test } from 'vitest';
import {
  createTestPayer,
  payTestInstallments,
  reportTestPayment,
  requestCheckout,
} from '../factories/checkout.js';
import { createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { loginAsRole, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
// With the late fees this is 306.52, whose first answer FakePaymentGateway loses.
const LOST_ANSWER_TOTAL = '300.52';

/** Three overdue installments of 100.00, each with a late fee of 2.00. */
async function createOverduePayer(amount = '300') {
  const payer = await createTestPayer(server, { amount, installmentCount: 3, firstDueDate: '2027-01-05' });
  await updateTestSettings(server, payer.unit.id, { lateFeePct: 2 });
  return { ...payer, ids: payer.invoice.installments.map(({ id }) => id) };
}

const listRequests = async (admin) => (await readBody(admin.get('/dashboard'))).pendingRequests;

test.each([
  [2, '204.00'],
  [3, '306.00'],
])('the checkout of %i installments owes %s', async (selectedCount, expectedAmount) => {
  const { student, ids } = await createOverduePayer();
  expect((await readBody(requestCheckout(student, ids.slice(0, selectedCount)))).amountDue).toBe(
    expectedAmount,
  );
});

describe('a charge', () => {
  test('settles every installment under one receipt', async () => {
    const { admin, student, ids, invoice } = await createOverduePayer();
    await payTestInstallments(student, ids);
    expect((await readBody(admin.get(`/invoices/${invoice.id}`))).payments).toMatchObject(
      Array(3).fill({ amount: '102.00', method: 'online', receiptNumber: 1 }),
    );
  });

  test('with an unknown outcome is resolved, not repeated, by paying one of its installments', async () => {
    const { student, ids } = await createOverduePayer(LOST_ANSWER_TOTAL);
    await payTestInstallments(student, ids);
    await payTestInstallments(student, [ids[2]]);
    expect([...server.adapters.paymentGateway.chargedAmountByKey.values()]).toEqual(['306.52']);
  });

  test('is made once for concurrent selections that overlap', async () => {
    const { student, ids } = await createOverduePayer();
    await Promise.all(
      [ids.slice(0, 2), ids.slice(1)].map((selection) => payTestInstallments(student, selection)),
    );
    expect(server.adapters.paymentGateway.chargedAmountByKey.size).toBe(1);
  });

  test("returns 404 instead of resolving another student's unknown charge", async () => {
    const { unit, admin, student, ids } = await createOverduePayer();
    const { id: classmateId } = await createTestStudent(admin);
    const [{ id }] = (await createTestInvoice(admin, classmateId, { amount: '100.52' })).installments;
    await payTestInstallments(await loginAsRole(server, unit.id, 'student', { personId: classmateId }), [id]);
    expect((await payTestInstallments(student, [ids[0], id])).status).toBe(404);
  });
});

describe('a reported transfer', () => {
  test('is one pending request for the total, on the oldest installment', async () => {
    const { admin, student, ids } = await createOverduePayer();
    await reportTestPayment(student, [ids[1], ids[0]]);
    expect(await listRequests(admin)).toMatchObject([
      { amount: '204.00', installmentId: ids[0], additionalInstallmentIds: [ids[1]] },
    ]);
  });

  test('is pending for each of its installments', async () => {
    const { student, ids } = await createOverduePayer();
    await reportTestPayment(student, ids);
    expect((await readBody(requestCheckout(student, [ids[2]]))).noticeStatus).toBe('pending');
  });

  test('omits an installment that has been paid since', async () => {
    const { admin, student, ids } = await createOverduePayer();
    await reportTestPayment(student, ids);
    await recordTestPayment(admin, ids[1], '102');
    expect(await listRequests(admin)).toMatchObject([{ additionalInstallmentIds: [ids[2]] }]);
  });
});
