import { expect, test } from 'vitest';
import { createTestSchool, updateTestSettings } from '../../factories/users.js';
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

test.each([
  { reminderDaysBefore: 31 },
  { defaultDueDay: 0 },
  { lateFeePct: '101' },
  { monthlyInterestPct: '-1' },
  { passingGrade: '11' },
  { minimumAttendancePct: '101' },
])('the database refuses the setting %j', async (values) => {
  const { unit } = await createTestSchool(server);
  await expect(updateTestSettings(server, unit.id, values)).rejects.toThrow('violates check constraint');
});
