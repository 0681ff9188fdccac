import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../../src/context.js';
import { buildInvoicePlan } from '../../../src/modules/finance/invoices/invoicePlan.js';
import { cancelInvoice, createInvoice } from '../../../src/modules/finance/invoices/invoiceService.js';
import {
  insertInvoices,
  type NewInvoice,
} from '../../../src/modules/finance/invoices/invoiceWriteQueries.js';
import { addCalendarDays, addCalendarMonths, countDaysBetween } from '../../../src/values/dates.js';
import { backdateContext, type DemoNetwork, type DemoSchool } from '../demoNetwork.js';
import { random } from '../random.js';
import { seedExpenses } from './seedExpenses.js';
import { seedMonthEnd } from './seedMonthEnd.js';
import { seedCompany } from './seedPayers.js';
import { seedPayments } from './seedPayments.js';

// Days from today to a student's due date of this month, so that some fall due today on any date.
const DUE_OFFSETS = [-15, -10, -10, -5, -5, 0, 5, 5];
const LATE_ENROLMENT_DAYS = 30;

/** Ana's first invoice falls due in five days, and Bruno's fell due five days ago. */
function createDueOffsets({ students }: DemoSchool): Map<string, number> {
  const fixedOffsets = [5, -5, -5];
  return new Map(
    students.map(({ id }, index) => [id, fixedOffsets[index] ?? random.helpers.arrayElement(DUE_OFFSETS)]),
  );
}

/** The first monthly recurrence of `dueDate` that is not before `startDate`. */
function getFirstDueDate(startDate: string, dueDate: string): string {
  const earlierDates = Array.from({ length: 8 }, (_, index) => addCalendarMonths(dueDate, index - 7));
  return earlierDates.find((date) => date >= startDate) ?? startDate;
}

async function seedTuitionInvoices(school: DemoSchool): Promise<void> {
  const { context } = school;
  const dueOffsets = createDueOffsets(school);
  const enrolments = await context.database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .selectAll('enrolments')
    .select(['classes.name', 'classes.tuitionAmount', 'classes.installmentCount'])
    .where('enrolments.unitId', '=', context.unit.id)
    .where('classes.tuitionAmount', 'is not', null)
    .$narrowType<{ tuitionAmount: string }>()
    .orderBy('enrolments.createdAt')
    .orderBy('classes.name')
    .execute();

  const invoices = enrolments.map((enrolment): NewInvoice => {
    const { studentId, startDate, createdAt } = enrolment;
    const dueDate = addCalendarDays(context.today, dueOffsets.get(studentId) ?? 0);
    const isLateEnrolment = countDaysBetween(startDate, context.today) < LATE_ENROLMENT_DAYS;
    const items = [{ description: enrolment.name, quantity: 1, unitPrice: enrolment.tuitionAmount }];
    const terms = {
      discountPct: Number(enrolment.discountPct),
      installmentCount: enrolment.installmentCount ?? 1,
      firstDueDate: isLateEnrolment ? addCalendarDays(context.today, 7) : getFirstDueDate(startDate, dueDate),
    };
    const plan = buildInvoicePlan({ ...terms, items }, context.unit.currency);
    return {
      ...plan,
      id: randomUUID(),
      studentId,
      enrolmentId: enrolment.id,
      kind: 'tuition',
      items,
      createdAt,
    };
  });
  await insertInvoices(context, invoices);
}

async function seedExamInvoices(context: RequestContext, studentIds: string[]): Promise<void> {
  const earlierContext = backdateContext(context, addCalendarDays(context.today, -6), '16:20');
  for (const [index, studentId] of studentIds.entries()) {
    const invoice = await createInvoice(earlierContext, {
      studentId,
      kind: 'other',
      items: [
        { description: 'Proficiency exam', quantity: 1, unitPrice: '760' },
        { description: 'Mock test', quantity: 2, unitPrice: '120' },
      ],
      installmentCount: 3,
      firstDueDate: addCalendarDays(context.today, 12),
    });
    if (index === 0) await cancelInvoice(earlierContext, invoice.id);
  }
}

export async function seedFinance({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) {
    const { context, students } = school;
    await context.database
      .updateTable('settings')
      .set({ lateFeePct: 2, autoCollect: true })
      .where('unitId', '=', context.unit.id)
      .execute();
    await seedCompany(school);
    await seedTuitionInvoices(school);
    await seedExamInvoices(
      context,
      students.slice(20, 23).map(({ id }) => id),
    );
    await seedPayments(school);
    await seedExpenses(context);
    await seedMonthEnd(context);
  }
}
