import { expect, test } from 'vitest';
import { startTestServer } from '../../support/testServer.js';
import { createFamilyFixture } from './familyFixture.js';

const server = await startTestServer();

test('the database refuses a negative payment that reverses none', async () => {
  const { createInvoice, payInvoices } = await createFamilyFixture(server);
  const { id } = await payInvoices('100', [await createInvoice()]);
  const update = server.database
    .updateTable('payments')
    .set({ amount: '-100.00' })
    .where('receiptId', '=', id);
  await expect(update.execute()).rejects.toThrow('payments_sign_check');
});

test("the database refuses an installment whose student is not its invoice's", async () => {
  const { clara, createInvoice } = await createFamilyFixture(server);
  const { id } = await createInvoice();
  const update = server.database
    .updateTable('installments')
    .set({ studentId: clara.id })
    .where('invoiceId', '=', id);
  await expect(update.execute()).rejects.toThrow('installments_invoice_id_student_id_payer_id_fkey');
});
