import { subMinutes } from 'date-fns';
import { createFilterContext } from '../../../access/filterContext.js';
import { createAllUnitContexts, createUnitDateExpression } from '../../../access/unitContext.js';
import type { Context, RequestContext, UnitContext } from '../../../context.js';
import { toPage } from '../../../http/pagination.js';
import { getUnitDate } from '../../../values/dates.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { assertFinanceAccess } from '../../people/index.js';
import { publishInstallmentEvents } from '../notifications.js';
import {
  findDelinquentStudents,
  findOutstandingInstallmentsDueOn,
  sumDelinquency,
  sumStudentBalance,
} from './delinquencyQueries.js';
import type {
  DelinquencyQuery,
  DelinquencyReport,
  OverdueAmounts,
  StudentBalance,
} from './delinquencySchemas.js';

/** Every time zone's offset is a multiple of this, so one run follows each unit's midnight. */
export const OVERDUE_CHECK_INTERVAL_MINUTES = 15;

function formatOverdueAmounts({
  currency,
  overdueAmount,
  lateFee,
}: Omit<OverdueAmounts, 'amountDue'>): OverdueAmounts {
  return {
    currency,
    overdueAmount: formatAmount(overdueAmount, currency),
    lateFee: formatAmount(lateFee, currency),
    amountDue: formatAmount(sumAmounts([overdueAmount, lateFee]), currency),
  };
}

/** The students with an overdue installment, oldest debt first, and the totals per currency. */
export async function getDelinquencyReport(
  context: RequestContext,
  query: DelinquencyQuery,
): Promise<DelinquencyReport> {
  const scope = await createFilterContext(context, query);
  const today = await createUnitDateExpression(scope, 'installments.unitId');
  const [rows, totals] = await Promise.all([
    findDelinquentStudents(scope, query, today),
    sumDelinquency(scope, query, today),
  ]);
  const students = rows.map((row) => ({ ...row, ...formatOverdueAmounts(row) }));
  return {
    ...toPage(students, query.limit, (student) => [
      student.oldestDueDate,
      student.studentId,
      student.payerId,
    ]),
    totals: totals.map((row) => ({ ...row, ...formatOverdueAmounts(row) })),
  };
}

export async function getStudentBalance(context: UnitContext, studentId: string): Promise<StudentBalance> {
  const { currency } = context.unit;
  await assertFinanceAccess(context, studentId);
  const { unpaidAmount, overdueAmount, lateFee } = await sumStudentBalance(context, studentId);
  return {
    currency,
    unpaidAmount: formatAmount(unpaidAmount, currency),
    overdueAmount: formatAmount(overdueAmount, currency),
    lateFee: formatAmount(lateFee, currency),
  };
}

/**
 * Publishes an event for each installment that became overdue when its unit's day turned. Statuses are
 * derived when read, so a missed run only delays an open screen until its next refetch.
 */
export async function publishOverdueEvents(context: Context): Promise<void> {
  const previousRunTime = subMinutes(context.now, OVERDUE_CHECK_INTERVAL_MINUTES);
  for (const unitContext of await createAllUnitContexts(context)) {
    const previousDate = getUnitDate(previousRunTime, unitContext.unit.timeZone);
    if (previousDate === unitContext.today) continue;
    await publishInstallmentEvents(
      unitContext,
      await findOutstandingInstallmentsDueOn(unitContext, previousDate),
    );
  }
}
