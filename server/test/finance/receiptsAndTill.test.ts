import { describe, expect, test } from 'vitest';
import { recordTestPayment } from '../factories/finance.js';
import { loginAsRole } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createInvoiceFixture, YESTERDAY } from './financeFixture.js';

const server = await startTestServer();

async function readReceipt(admin, paymentId: string) {
  return readPdfText(await readBody(admin.get(`/payments/${paymentId}/receipt`)));
}

describe('getReceipt', () => {
  test('prints the number, the student, each installment and the total', async () => {
    const terms = { amount: '200', installmentCount: 2, firstDueDate: YESTERDAY, lateFeePct: 2 };
    const { admin, student, invoice, installmentId } = await createInvoiceFixture(server, terms);
    await readBody(admin.patch(`/people/${student.id}`, { fullName: 'Łukasz Nguyễn' }));
    const additionalInstallmentIds = [invoice.installments[1].id];
    const { id } = await recordTestPayment(admin, installmentId, '202', { additionalInstallmentIds });
    expect(await readReceipt(admin, id)).toMatch(
      /Receipt 1.*Łukasz Nguyễn.*1\/2 1 09\/03\/2027 R\$2\.00 R\$102\.00.*2\/2 .*R\$100\.00 Total received R\$202\.00/,
    );
  });

  test("is in the unit's language", async () => {
    const { admin, installmentId } = await createInvoiceFixture(server, {
      unitOverrides: { language: 'pt-BR' },
    });
    const { id } = await recordTestPayment(admin, installmentId, '100');
    expect(await readReceipt(admin, id)).toContain('Total recebido R$ 100,00');
  });

  test('marks a reversed payment and leaves it out of the total', async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    const { id } = await recordTestPayment(admin, installmentId, '100');
    await readBody(admin.post(`/payments/${id}/reverse`, { reason: 'Refund' }));
    expect(await readReceipt(admin, id)).toMatch(/Receipt 1 Reversed.*Total received R\$0\.00/);
  });

  test('numbers receipts without a gap after a refused payment', async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    await recordTestPayment(admin, installmentId, '60');
    await admin.post(`/installments/${installmentId}/payments`, { amount: '60', method: 'cash' }).expect(409);
    expect((await recordTestPayment(admin, installmentId, '40')).receiptNumber).toBe(2);
  });
});

describe("a day's payments", () => {
  async function createTillFixture() {
    const { unit, admin, installmentId } = await createInvoiceFixture(server);
    const colleague = await loginAsRole(server, unit.id, 'admin', { displayName: 'Bia' });
    await recordTestPayment(admin, installmentId, '5', { receivedOn: YESTERDAY });
    await recordTestPayment(admin, installmentId, '0.10');
    await recordTestPayment(colleague, installmentId, '0.20');
    await recordTestPayment(colleague, installmentId, '30', { method: 'card' });
    const { id } = await recordTestPayment(admin, installmentId, '7');
    await readBody(admin.post(`/payments/${id}/reverse`, { reason: 'Typo' }));
    return admin;
  }

  test('are totalled by method, net of reversals', async () => {
    const admin = await createTillFixture();
    expect((await readBody(admin.get('/payments/totals'))).byMethod).toEqual([
      { method: 'cash', amount: '0.30', paymentCount: 2 },
      { method: 'card', amount: '30.00', paymentCount: 1 },
    ]);
  });

  test('are totalled by staff member', async () => {
    const admin = await createTillFixture();
    expect((await readBody(admin.get('/payments/totals'))).byStaffMember).toMatchObject([
      { name: 'Bia', amount: '30.20', byMethod: [{ amount: '0.20' }, { amount: '30.00' }] },
      { name: 'Test admin', amount: '0.10' },
    ]);
  });

  test('are listed newest first across pages', async () => {
    const admin = await createTillFixture();
    const firstPage = await readBody(admin.get('/payments').query({ limit: 3 }));
    const secondPage = await readBody(admin.get('/payments').query({ cursor: firstPage.nextCursor }));
    const amounts = [...firstPage.items, ...secondPage.items].map(({ amount }) => amount);
    expect(amounts).toEqual(['-7.00', '7.00', '30.00', '0.20', '0.10']);
  });

  test("follow the unit's date", async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    server.adapters.clock.setTime('2027-04-01T01:30:00Z');
    expect((await recordTestPayment(admin, installmentId, '100')).receivedOn).toBe('2027-03-31');
  });
});
