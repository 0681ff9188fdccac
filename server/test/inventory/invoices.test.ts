import { describe, expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import {
  createTestHeldMaterial,
  createTestMaterial,
  postMaterialTransaction,
} from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function setUpSchool(autoCollect = true) {
  const { admin, unit } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, { autoCollect });
  const { id: studentId } = await createTestStudent(admin);
  const listInvoices = async () => (await readBody(admin.get('/invoices').query({ studentId }))).items;
  return { admin, studentId, listInvoices };
}

describe('issuing', () => {
  test('books at 150 and 90 give one material invoice each', async () => {
    const { admin, studentId, listInvoices } = await setUpSchool();
    const book = await createTestMaterial(admin, { price: '150' });
    const workbook = await createTestMaterial(admin, { title: 'Workbook', price: '90' });
    await readBody(admin.post(`/students/${studentId}/materials`, { materialIds: [book.id, workbook.id] }));
    const invoices = (await listInvoices()).map(({ kind, total }) => `${kind} ${total}`);
    expect(invoices.sort()).toEqual(['material 150.00', 'material 90.00']);
  });

  test('links the withdraw entry to the invoice', async () => {
    const { admin, studentId, listInvoices } = await setUpSchool();
    const { id } = await createTestMaterial(admin);
    const entry = await readBody(postMaterialTransaction(admin, id, 'withdraw', { studentId }));
    expect(await listInvoices()).toMatchObject([{ id: entry.invoiceId }]);
  });

  test.each([
    ['auto-collect is off', false, 'withdraw', {}],
    ['the copy is digital', true, 'withdraw', { format: 'digital' }],
    ['the price is 0', true, 'withdraw', { price: '0' }],
    ['the copy is only reserved', true, 'reserve', {}],
  ] as const)('creates no invoice when %s', async (_label, autoCollect, type, overrides) => {
    const { admin, studentId, listInvoices } = await setUpSchool(autoCollect);
    await createTestHeldMaterial(admin, studentId, type, overrides);
    expect(await listInvoices()).toEqual([]);
  });
});

describe('returning', () => {
  test.each([
    [true, 'cancelled'],
    [false, 'open'],
  ])('with cancelInvoice %s leaves the invoice %s', async (cancelInvoice, status) => {
    const { admin, studentId, listInvoices } = await setUpSchool();
    const { id } = await createTestHeldMaterial(admin, studentId);
    await readBody(postMaterialTransaction(admin, id, 'return', { cancelInvoice }));
    expect(await listInvoices()).toMatchObject([{ status }]);
  });

  test('with cancelInvoice cancels the replacement of a renegotiated invoice', async () => {
    const { admin, studentId, listInvoices } = await setUpSchool();
    const { id, invoice } = await createTestHeldMaterial(admin, studentId);
    await readBody(admin.post(`/invoices/${invoice.id}/renegotiate`, { installmentCount: 2 }));
    await readBody(postMaterialTransaction(admin, id, 'return', { cancelInvoice: true }));
    expect(await listInvoices()).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
  });

  test('with cancelInvoice returns 409 when the invoice has a payment', async () => {
    const { admin, studentId } = await setUpSchool();
    const { id, invoice } = await createTestHeldMaterial(admin, studentId);
    const { installments } = await readBody(admin.get(`/invoices/${invoice.id}`));
    await recordTestPayment(admin, installments[0].id, '10.00');
    const response = await postMaterialTransaction(admin, id, 'return', { cancelInvoice: true });
    expect(response.body.code).toBe('invoice_has_payments');
  });

  test("does not show the previous holder's invoice on the copy", async () => {
    const { admin, studentId } = await setUpSchool();
    const { id } = await createTestHeldMaterial(admin, studentId);
    await postMaterialTransaction(admin, id, 'return');
    await postMaterialTransaction(admin, id, 'reserve', { studentId: (await createTestStudent(admin)).id });
    expect((await readBody(admin.get(`/materials/${id}`))).invoice).toBeNull();
  });
});
