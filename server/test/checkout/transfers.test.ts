import { expect, test } from 'vitest';
import { createTestPayer } from '../factories/checkout.js';
import { recordTestPayment } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getCheckout = ({ student, installmentId }) =>
  readBody(student.get(`/installments/${installmentId}/checkout`));
const listRequests = async ({ admin }) => (await readBody(admin.get('/dashboard'))).pendingRequests;
const reportPayment = ({ student, installmentId }) =>
  student.post(`/installments/${installmentId}/payment-notices`);

async function createReportedPayment() {
  const payer = await createTestPayer(server);
  await reportPayment(payer);
  return payer;
}

test('the Pix code holds the exact amount due', async () => {
  const payer = await createTestPayer(server, { amount: '333.33' });
  await payer.admin.put('/settings/payment-details', { pixKey: 'school@example.com', pixCity: 'São Paulo' });
  expect((await getCheckout(payer)).pixCode).toContain('5406333.335802BR5909Pinheiros6009Sao Paulo');
});

test('an invalid Pix key returns 400 naming the field', async () => {
  const { admin } = await createTestPayer(server);
  const { body } = await admin.put('/settings/payment-details', { pixKey: '12345', pixCity: 'Santos' });
  expect(body.details.fields).toEqual([{ field: 'pixKey', reason: 'invalid_pix_key' }]);
});

test('reporting a payment leaves the amount due unchanged', async () => {
  const payer = await createReportedPayment();
  expect(await getCheckout(payer)).toMatchObject({ amountDue: '100.00', noticeStatus: 'pending' });
});

test('a payment reported twice is one pending request', async () => {
  const payer = await createReportedPayment();
  await reportPayment(payer);
  expect(await listRequests(payer)).toMatchObject([
    { kind: 'payment', amount: '100.00', date: '2027-03-10' },
  ]);
});

test('recording a payment answers the request', async () => {
  const payer = await createReportedPayment();
  await recordTestPayment(payer.admin, payer.installmentId, '60.00');
  expect(await listRequests(payer)).toEqual([]);
});

test('declining a request that a payment has answered returns 404', async () => {
  const payer = await createReportedPayment();
  const [request] = await listRequests(payer);
  await recordTestPayment(payer.admin, payer.installmentId, '100.00');
  expect((await payer.admin.post(`/payment-notices/${request.id}/decline`)).status).toBe(404);
});

test('a declined request is shown to the payer', async () => {
  const payer = await createReportedPayment();
  const [request] = await listRequests(payer);
  await payer.admin.post(`/payment-notices/${request.id}/decline`);
  expect((await getCheckout(payer)).noticeStatus).toBe('declined');
});
