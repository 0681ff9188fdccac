import type { RequestContext } from '../../../src/context.js';
import { adjustInstallment } from '../../../src/modules/finance/adjustments/adjustmentService.js';
import { createCompany } from '../../../src/modules/finance/payers/payerService.js';
import { findPayerDebts } from '../../../src/modules/finance/payments/debtQueries.js';
import { correctReceipt } from '../../../src/modules/finance/receipts/correctionService.js';
import { recordReceipt } from '../../../src/modules/finance/receipts/receiptService.js';
import { setDefaultPayer } from '../../../src/modules/people/index.js';
import { sumAmounts } from '../../../src/values/money.js';
import { backdateByDays, type DemoSchool } from '../demoNetwork.js';

// The students before this index have logins or exam invoices.
const FIRST_STUDENT_INDEX = 26;
const EMPLOYEE_COUNT = 3;

/** Students who pay for themselves. The first few become the company's employees. */
async function listAdultStudentIds({ context, students }: DemoSchool): Promise<string[]> {
  const adults = await context.database
    .selectFrom('people')
    .select('id')
    .where('unitId', '=', context.unit.id)
    .where('guardianId', 'is', null)
    .execute();
  const adultIds = new Set(adults.map(({ id }) => id));
  return students
    .slice(FIRST_STUDENT_INDEX)
    .map(({ id }) => id)
    .filter((id) => adultIds.has(id));
}

export async function seedCompany(school: DemoSchool): Promise<void> {
  const context = backdateByDays(school.context, 150);
  const company = await createCompany(context, {
    name: 'Atlântica Logística Ltda.',
    taxId: '12.345.678/0001-95',
    contactName: 'Renata Siqueira',
    email: 'billing@example.com',
    phone: '+5511955550142',
    orderNumber: 'PO-2041',
  });
  for (const studentId of (await listAdultStudentIds(school)).slice(0, EMPLOYEE_COUNT)) {
    await setDefaultPayer(context, studentId, company);
  }
}

/** The payer settles the whole course with 150 to spare, and is refunded 100 of it. */
async function seedCreditAndRefund(context: RequestContext, payerId: string): Promise<void> {
  const debts = await findPayerDebts(context, payerId, context.today);
  const amount = sumAmounts(debts.flatMap(({ unpaidAmount, lateFee }) => [unpaidAmount, lateFee])).plus(150);
  const { id } = await recordReceipt(context, { payerId, amount: amount.toFixed(), method: 'pix' });
  await correctReceipt(context, id, {
    kind: 'refund',
    amount: '100',
    reason: 'Asked for part of the credit back',
  });
}

async function seedVoidAndDiscount(context: RequestContext, payerId: string): Promise<void> {
  const { id } = await recordReceipt(context, { payerId, amount: '200', method: 'cash' });
  await correctReceipt(context, id, { kind: 'void', reason: 'Entered for the wrong student' });
  const lastDebt = (await findPayerDebts(context, payerId, context.today)).at(-1);
  if (lastDebt)
    await adjustInstallment(context, lastDebt.installmentId, { amount: '55', reason: 'Lesson not given' });
}

export async function seedCorrections(school: DemoSchool): Promise<void> {
  const context = backdateByDays(school.context, 1, '17:10');
  const [creditPayerId, voidPayerId] = (await listAdultStudentIds(school)).slice(EMPLOYEE_COUNT);
  if (creditPayerId) await seedCreditAndRefund(context, creditPayerId);
  if (voidPayerId) await seedVoidAndDiscount(context, voidPayerId);
}
