import { describe, expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import { createTestHeldMaterial, postMaterialTransaction } from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestNetwork, createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createReservation(autoCollect = true) {
  const { admin, unit } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, { autoCollect });
  const { id: studentId } = await createTestStudent(admin);
  const { id: materialId } = await createTestHeldMaterial(admin, studentId, 'reserve', { price: '90' });
  return { admin, studentId, materialId };
}

async function createWithdrawal() {
  const { admin, studentId, materialId } = await createReservation();
  const withdrawal = await readBody(postMaterialTransaction(admin, materialId, 'withdraw'));
  const postUndo = () => admin.post(`/material-transactions/${withdrawal.id}/undo`);
  const getInvoice = () => readBody(admin.get(`/invoices/${withdrawal.invoiceId}`));
  return { admin, studentId, materialId, withdrawal, postUndo, getInvoice };
}

test.each([
  [true, '90.00'],
  [false, null],
])('with autoCollect %s a pending withdrawal has issueCharge %s', async (autoCollect, issueCharge) => {
  const { admin } = await createReservation(autoCollect);
  expect((await readBody(admin.get('/dashboard'))).pendingRequests).toMatchObject([{ issueCharge }]);
});

test("a withdrawal returns its invoice's total", async () => {
  expect((await createWithdrawal()).withdrawal.invoiceTotal).toBe('90.00');
});

describe('undoWithdrawal', () => {
  test("selects the withdrawal's unit for a franchisor who sends no X-Unit-Id", async () => {
    const { admin, franchisor } = await createTestNetwork(server);
    const material = await createTestHeldMaterial(admin, (await createTestStudent(admin)).id, 'reserve');
    const withdrawal = await readBody(postMaterialTransaction(admin, material.id, 'withdraw'));
    expect((await franchisor.post(`/material-transactions/${withdrawal.id}/undo`)).status).toBe(200);
  });

  test('reserves the copy for the same student', async () => {
    const { studentId, postUndo } = await createWithdrawal();
    expect(await readBody(postUndo())).toMatchObject({ status: 'reserved', holderStudentId: studentId });
  });

  test('cancels the invoice', async () => {
    const { postUndo, getInvoice } = await createWithdrawal();
    await readBody(postUndo());
    expect((await getInvoice()).status).toBe('cancelled');
  });

  test('returns invoice_has_payments once the invoice has a payment', async () => {
    const { admin, postUndo, getInvoice } = await createWithdrawal();
    await recordTestPayment(admin, (await getInvoice()).installments[0].id, '10');
    expect((await postUndo()).body.code).toBe('invoice_has_payments');
  });

  test('returns material_status_conflict after a later withdrawal of the copy', async () => {
    const { admin, materialId, postUndo } = await createWithdrawal();
    await readBody(postUndo());
    await readBody(postMaterialTransaction(admin, materialId, 'withdraw'));
    expect((await postUndo()).body.code).toBe('material_status_conflict');
  });
});
