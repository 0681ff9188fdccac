import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { Insertable, Selectable } from 'kysely';
import { systemActor, type RequestContext } from '../../../src/context.js';
import type { Installments, PaymentMethod, Payments } from '../../../src/database/schema.generated.js';
import { updateInstallments } from '../../../src/modules/finance/payments/paymentWriteQueries.js';
import { previewReceipt, recordReceipt } from '../../../src/modules/finance/receipts/receiptService.js';
import { reserveNumbers } from '../../../src/modules/units/queries.js';
import { addCalendarDays, toInstant } from '../../../src/values/dates.js';
import { formatAmount, sumAmounts } from '../../../src/values/money.js';
import { backdateContext, type DemoSchool } from '../demoNetwork.js';
import { random } from '../random.js';
import { seedCorrections } from './seedPayers.js';

const DELINQUENT_STUDENT_INTERVAL = 12;
// How many days ago each delinquent student stopped paying.
const UNPAID_PERIODS_DAYS = [20, 50, 20, 80, 20, 50, 110];

interface PlannedReceipt {
  id: string;
  payerId: string;
  installments: Selectable<Installments>[];
  receivedOn: string;
  method: PaymentMethod;
}

function pickMethod(): PaymentMethod {
  return random.helpers.weightedArrayElement([
    { weight: 4, value: 'pix' },
    { weight: 1, value: 'transfer' },
    { weight: 3, value: 'card' },
    { weight: 2, value: 'cash' },
    { weight: 1, value: 'online' },
  ]);
}

/** By studentId, the date from which no installment is paid. Ana is not overdue, but pays none early. */
function createUnpaidFromDates({ context, students }: DemoSchool): Map<string, string> {
  const delinquentStudents = students.filter((_, index) => index % DELINQUENT_STUDENT_INTERVAL === 1);
  const unpaidPeriods = [
    ...students.slice(0, 1).map(({ id }) => [id, 0] as const),
    ...delinquentStudents.map(({ id }, index) => [id, UNPAID_PERIODS_DAYS[index % 7] ?? 0] as const),
  ];
  return new Map(unpaidPeriods.map(([id, dayCount]) => [id, addCalendarDays(context.today, -dayCount)]));
}

/** A payer settles the installments that share a due date with one receipt. */
async function planReceipts(school: DemoSchool): Promise<PlannedReceipt[]> {
  const { database, unit, today } = school.context;
  const unpaidFromDates = createUnpaidFromDates(school);
  const installments = await database
    .selectFrom('installments')
    .selectAll()
    .where('unitId', '=', unit.id)
    .where('outstanding', '=', true)
    .orderBy('dueDate')
    .execute();
  const receiptByKey = new Map<string, PlannedReceipt>();
  for (const installment of installments) {
    const { studentId, payerId, dueDate } = installment;
    if (dueDate >= (unpaidFromDates.get(studentId) ?? addCalendarDays(today, 6))) continue;
    const offsetDays = random.helpers.arrayElement([-5, -3, -2, -1, 0, 0, 0, 0, 2, 4]);
    const terms = { receivedOn: addCalendarDays(dueDate, offsetDays), method: pickMethod() };
    const key = `${payerId} ${dueDate}`;
    const receipt = receiptByKey.get(key) ?? { ...terms, id: randomUUID(), payerId, installments: [] };
    receiptByKey.set(key, { ...receipt, installments: [...receipt.installments, installment] });
  }
  return [...receiptByKey.values()].sort((first, second) =>
    first.receivedOn.localeCompare(second.receivedOn),
  );
}

function buildPayments(
  { unit }: RequestContext,
  { id, installments, receivedOn }: PlannedReceipt,
): Insertable<Payments>[] {
  return installments.map((installment) => {
    const feeRate = receivedOn > installment.dueDate ? '0.02' : '0';
    const lateFeeAmount = formatAmount(new Big(installment.amount).times(feeRate), unit.currency);
    return {
      unitId: unit.id,
      receiptId: id,
      installmentId: installment.id,
      amount: formatAmount(new Big(installment.amount).plus(lateFeeAmount), unit.currency),
      lateFeeAmount,
      receivedOn,
      at: toInstant(receivedOn, '14:00', unit.timeZone),
    };
  });
}

/** Writes receipts in bulk. The service would take seconds for the thousand of a school's history. */
async function insertHistory(context: RequestContext, receipts: PlannedReceipt[]): Promise<void> {
  const { database, unit, actor } = context;
  const firstNumber = await reserveNumbers(context, 'receipt', receipts.length);
  const rows = receipts.map((plan, index) => {
    const { installments, ...columns } = plan;
    const { method, receivedOn } = plan;
    const payments = buildPayments(context, plan);
    const at = toInstant(receivedOn, '14:00', unit.timeZone);
    const receipt = {
      ...columns,
      unitId: unit.id,
      number: firstNumber + index,
      amount: formatAmount(sumAmounts(payments.map(({ amount }) => String(amount))), unit.currency),
      recordedByUserId: method === 'online' ? null : actor.userId,
      at,
    };
    const changes = installments.map(({ id, amount }) => ({
      installmentId: id,
      paidAmountChange: amount,
      paidAt: at,
      method,
    }));
    return { receipt, payments, changes };
  });
  await database
    .insertInto('receipts')
    .values(rows.map(({ receipt }) => receipt))
    .execute();
  await database
    .insertInto('payments')
    .values(rows.flatMap(({ payments }) => payments))
    .execute();
  await updateInstallments(
    context,
    rows.flatMap(({ changes }) => changes),
  );
}

async function recordTodaysReceipts(context: RequestContext, receipts: PlannedReceipt[]): Promise<void> {
  const earliestTime = backdateContext(context, context.today, '00:00').now;
  for (const [index, { payerId, installments, method }] of receipts.entries()) {
    const selection = { payerId, installmentIds: installments.map(({ id }) => id) };
    const { amount } = await previewReceipt(context, selection);
    // The payer with credit has already paid.
    if (new Big(amount).eq(0)) continue;
    const now = new Date(context.now.getTime() - (receipts.length - index) * 11 * 60_000);
    const actor = method === 'online' ? systemActor : context.actor;
    const receiptContext = { ...context, actor, now: now > earliestTime ? now : earliestTime };
    await recordReceipt(receiptContext, { ...selection, amount, method });
  }
}

export async function seedPayments(school: DemoSchool): Promise<void> {
  const { context } = school;
  const receipts = await planReceipts(school);
  await insertHistory(
    context,
    receipts.filter(({ receivedOn }) => receivedOn < context.today),
  );
  await seedCorrections(school);
  await recordTodaysReceipts(
    context,
    receipts.filter(({ receivedOn }) => receivedOn === context.today),
  );
}
