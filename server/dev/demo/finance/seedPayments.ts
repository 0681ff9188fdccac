import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { Selectable } from 'kysely';
import { systemActor, type RequestContext } from '../../../src/context.js';
import type { Installments, PaymentMethod } from '../../../src/database/schema.generated.js';
import { recordPayment } from '../../../src/modules/finance/payments/paymentService.js';
import { updateInstallments } from '../../../src/modules/finance/payments/paymentWriteQueries.js';
import { reserveNumbers } from '../../../src/modules/units/queries.js';
import { addCalendarDays, toInstant } from '../../../src/values/dates.js';
import { formatAmount } from '../../../src/values/money.js';
import { backdateContext, type DemoSchool } from '../demoNetwork.js';
import { random } from '../random.js';

const DELINQUENT_STUDENT_INTERVAL = 12;
// How many days ago each delinquent student stopped paying.
const UNPAID_PERIODS_DAYS = [20, 50, 20, 80, 20, 50, 110];

interface PlannedPayment {
  installment: Selectable<Installments>;
  receivedOn: string;
  method: PaymentMethod;
}

function pickMethod(): PaymentMethod {
  return random.helpers.weightedArrayElement([
    { weight: 5, value: 'transfer' },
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

async function planPayments(school: DemoSchool): Promise<PlannedPayment[]> {
  const { database, unit, today } = school.context;
  const unpaidFromDates = createUnpaidFromDates(school);
  const installments = await database
    .selectFrom('installments')
    .selectAll()
    .where('unitId', '=', unit.id)
    .where('outstanding', '=', true)
    .orderBy('dueDate')
    .execute();
  return installments
    .filter(
      ({ studentId, dueDate }) => dueDate < (unpaidFromDates.get(studentId) ?? addCalendarDays(today, 6)),
    )
    .map((installment) => {
      const offsetDays = random.helpers.arrayElement([-5, -3, -2, -1, 0, 0, 0, 0, 2, 4]);
      return {
        installment,
        receivedOn: addCalendarDays(installment.dueDate, offsetDays),
        method: pickMethod(),
      };
    })
    .filter(({ receivedOn }) => receivedOn <= today)
    .sort((first, second) => first.receivedOn.localeCompare(second.receivedOn));
}

/** Writes full payments in bulk. The service would take seconds for the thousand of a school's history. */
async function insertHistory(context: RequestContext, payments: PlannedPayment[]): Promise<void> {
  const { database, unit, actor } = context;
  const firstReceiptNumber = await reserveNumbers(context, 'receipt', payments.length);
  const rows = payments.map(({ installment, receivedOn, method }, index) => {
    const feeRate = receivedOn > installment.dueDate ? '0.02' : '0';
    const lateFeeAmount = formatAmount(new Big(installment.amount).times(feeRate), unit.currency);
    const amount = formatAmount(new Big(installment.amount).plus(lateFeeAmount), unit.currency);
    const at = toInstant(receivedOn, '14:00', unit.timeZone);
    const columns = { unitId: unit.id, amount, receivedOn, at };
    const receipt = {
      ...columns,
      id: randomUUID(),
      number: firstReceiptNumber + index,
      payerId: installment.payerId,
      method,
      recordedByUserId: method === 'online' ? null : actor.userId,
    };
    return {
      receipt,
      payment: { ...columns, receiptId: receipt.id, installmentId: installment.id, lateFeeAmount },
      change: { installmentId: installment.id, paidAmountChange: installment.amount, paidAt: at, method },
    };
  });
  await database
    .insertInto('receipts')
    .values(rows.map(({ receipt }) => receipt))
    .execute();
  await database
    .insertInto('payments')
    .values(rows.map(({ payment }) => payment))
    .execute();
  await updateInstallments(
    context,
    rows.map(({ change }) => change),
  );
}

export async function seedPayments(school: DemoSchool): Promise<void> {
  const { context } = school;
  const payments = await planPayments(school);
  await insertHistory(
    context,
    payments.filter(({ receivedOn }) => receivedOn < context.today),
  );

  const todaysPayments = payments.filter(({ receivedOn }) => receivedOn === context.today);
  for (const [index, { installment, method }] of todaysPayments.entries()) {
    const now = new Date(context.now.getTime() - (todaysPayments.length - index) * 11 * 60_000);
    const earliestTime = backdateContext(context, context.today, '00:00').now;
    const actor = method === 'online' ? systemActor : context.actor;
    const paymentContext = { ...context, actor, now: now > earliestTime ? now : earliestTime };
    await recordPayment(paymentContext, installment.id, { amount: installment.amount, method });
  }
}
