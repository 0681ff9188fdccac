import { describe, expect, test } from 'vitest';
import { createTestPayer } from '../factories/checkout.js';
import { createTestClass } from '../factories/classes.js';
import { createTestMaterial } from '../factories/inventory.js';
import {
  addTestCredit,
  createTestFranchise,
  createTestOrder,
  createTestOrderGroup,
} from '../factories/orders.js';
import { updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createFundedFranchise() {
  const franchise = await createTestFranchise(server);
  await addTestCredit(franchise.franchisor, franchise.unit.id, '500.00');
  return franchise;
}

async function createBookSale() {
  const { admin, unit, studentId } = await createTestPayer(server);
  await updateTestSettings(server, unit.id, { autoCollect: true });
  return { admin, studentId, materialId: (await createTestMaterial(admin, { price: '100.00' })).id };
}

/** Each prepares a request whose amount the server calculates as 100.00. */
const prepareByAction = {
  async payInstallment() {
    const { admin, student, installmentId } = await createTestPayer(server);
    return { admin, sender: student, path: `/installments/${installmentId}/pay` };
  },
  async paySeveralInstallments() {
    const { admin, student, invoice, installmentId } = await createTestPayer(server, { installmentCount: 2 });
    const body = { additionalInstallmentIds: [invoice.installments[1].id] };
    return { admin, sender: student, path: `/installments/${installmentId}/pay`, body };
  },
  async reportPayment() {
    const { admin, student, installmentId } = await createTestPayer(server);
    return { admin, sender: student, path: `/installments/${installmentId}/payment-notices` };
  },
  async renegotiateInvoice() {
    const { admin, invoice } = await createTestPayer(server);
    return {
      admin,
      sender: admin,
      path: `/invoices/${invoice.id}/renegotiate`,
      body: { installmentCount: 2 },
    };
  },
  async createEnrolment() {
    const { admin, unit, studentId } = await createTestPayer(server);
    await updateTestSettings(server, unit.id, { autoCollect: true });
    const { id: classId } = await createTestClass(admin, { tuitionAmount: '100.00' });
    return { admin, sender: admin, path: '/enrolments', body: { classId, studentId } };
  },
  async withdrawMaterial() {
    const { admin, studentId, materialId } = await createBookSale();
    return {
      admin,
      sender: admin,
      path: `/materials/${materialId}/transactions`,
      body: { type: 'withdraw', studentId },
    };
  },
  async confirmOrder() {
    const franchise = await createFundedFranchise();
    const { id } = await createTestOrder(franchise, 'priced');
    return { admin: franchise.admin, sender: franchise.franchisor, path: `/orders/${id}/confirm` };
  },
  async confirmOrderGroup() {
    const franchise = await createFundedFranchise();
    const { admin, franchisor } = franchise;
    const { id, lines } = await createTestOrderGroup(franchisor, [
      await createTestOrder(franchise, 'submitted'),
    ]);
    const prices = [{ catalogueItemId: lines[0].catalogueItemId, unitPrice: '20.00' }];
    await readBody(franchisor.post(`/order-groups/${id}/price`, { lines: prices }));
    return { admin, sender: franchisor, path: `/order-groups/${id}/confirm` };
  },
};

describe.each(Object.entries(prepareByAction))('%s', (_action, prepareRequest) => {
  test('accepts an expectedAmount of equal value', async () => {
    const { sender, path, body } = await prepareRequest();
    expect((await sender.post(path, { ...body, expectedAmount: '100' })).ok).toBe(true);
  });

  test('returns 409 amount_changed with the current amount when expectedAmount differs', async () => {
    const { sender, path, body } = await prepareRequest();
    expect(await sender.post(path, { ...body, expectedAmount: '99.99' })).toMatchObject({
      status: 409,
      body: {
        code: 'amount_changed',
        details: { amount: '100.00', expectedAmount: '99.99', currency: 'BRL' },
      },
    });
  });

  test('records no activity when expectedAmount differs', async () => {
    const { admin, sender, path, body } = await prepareRequest();
    const expectedActivities = await readBody(admin.get('/activities'));
    await sender.post(path, { ...body, expectedAmount: '100.01' });
    expect(await readBody(admin.get('/activities'))).toEqual(expectedActivities);
  });
});

test('payInstallment compares expectedAmount with the unresolved charge that it would continue', async () => {
  // The fake gateway loses its first answer to a charge of this amount.
  const { student, installmentId } = await createTestPayer(server, { amount: '100.52' });
  await readBody(student.post(`/installments/${installmentId}/pay`));
  const response = await student.post(`/installments/${installmentId}/pay`, { expectedAmount: '90.00' });
  expect(response.body.details).toMatchObject({ amount: '100.52' });
});

describe('a copy whose price differs from expectedMaterialAmounts', () => {
  const expectedMaterialAmounts = ['90.00'];

  test('is not issued', async () => {
    const { admin, studentId, materialId } = await createBookSale();
    const body = { materialIds: [materialId], expectedMaterialAmounts };
    expect((await admin.post(`/students/${studentId}/materials`, body)).body.code).toBe('amount_changed');
  });

  test('stops the enrolment', async () => {
    const { admin, studentId, materialId } = await createBookSale();
    const { id: classId } = await createTestClass(admin);
    const body = { classId, studentId, materialIds: [materialId], expectedMaterialAmounts };
    expect((await admin.post('/enrolments', body)).body.code).toBe('amount_changed');
  });
});
