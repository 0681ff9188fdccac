import type { UnitContext } from '../../context.js';
import { addCalendarMonths, getMonthStart } from '../../values/dates.js';
import { formatAmount } from '../../values/money.js';
import { findCurrentNotices, findNoticeStates, toSelection } from '../checkout/index.js';
import { findPortalDebts, getPayerSummary, sumAmountsDue, type DebtRow } from '../finance/index.js';
import { findOwnPayer, getPortal } from './queries.js';
import type { BalanceDue, PortalBalance } from './schemas.js';

/**
 * Each student's overdue installments, or else those of their next due date. A sibling's next installment is
 * left out when it falls after the current month. `debts` are sorted oldest first.
 */
function selectDueDebts(debts: DebtRow[], today: string): DebtRow[] {
  const nextMonthStart = addCalendarMonths(getMonthStart(today), 1);
  return debts.filter(({ studentId, dueDate }) => {
    if (dueDate < today || dueDate === debts[0]?.dueDate) return true;
    const isStudentsNext = dueDate === debts.find((debt) => debt.studentId === studentId)?.dueDate;
    return isStudentsNext && dueDate < nextMonthStart;
  });
}

/** One balance for each payer of `debts`. It skips reported installments, unless all of the payer's are reported. */
export async function listBalancesDue(context: UnitContext, debts: DebtRow[]): Promise<BalanceDue[]> {
  const { today, unit } = context;
  const noticeStates = await findNoticeStates(
    context,
    debts.map(({ installmentId }) => installmentId),
  );
  return [...new Set(debts.map(({ payerId }) => payerId))].map((payerId) => {
    const payerDebts = debts.filter((debt) => debt.payerId === payerId);
    const unreportedDebts = payerDebts.filter(
      ({ installmentId }) => noticeStates.get(installmentId) !== 'open',
    );
    const dueDebts = selectDueDebts(unreportedDebts.length > 0 ? unreportedDebts : payerDebts, today);
    const overdueDebts = dueDebts.filter(({ dueDate }) => dueDate < today);
    const { oldestDebt, installmentIds, amount, noticeStatus } = toSelection(
      dueDebts,
      noticeStates,
      unit.currency,
    );
    return {
      ...oldestDebt,
      amount,
      noticeStatus,
      additionalInstallmentIds: installmentIds.slice(1),
      isOverdue: overdueDebts.length > 0,
      overdueAmount: formatAmount(sumAmountsDue(overdueDebts), unit.currency),
      studentNames: [...new Map(dueDebts.map((debt) => [debt.studentId, debt.studentName])).values()],
    };
  });
}

export async function getPortalBalance(context: UnitContext): Promise<PortalBalance> {
  const [{ students }, ownPayer, notices] = await Promise.all([
    getPortal(context),
    findOwnPayer(context),
    findCurrentNotices(context, {}),
  ]);
  const debts = await findPortalDebts(
    context,
    students.map(({ id }) => id),
    ownPayer?.id ?? null,
  );
  return {
    account: ownPayer ? await getPayerSummary(context, ownPayer.id) : null,
    balancesDue: await listBalancesDue(context, debts),
    notices,
  };
}
