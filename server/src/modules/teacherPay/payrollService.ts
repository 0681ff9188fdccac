import type { UnitContext } from '../../context.js';
import { toPage } from '../../http/pagination.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { loadTeacherMonths, type TeacherMonth } from './monthService.js';
import { findTeacherIdsAfter, type Teacher } from './queries.js';
import { MAX_APPROVAL_COUNT, type Payroll, type PayrollQuery } from './schemas.js';

type PayrollRow = Payroll['items'][number] & Pick<Teacher, 'searchName'>;

/** A former teacher is listed only while their month has anything in it. */
function isListed({ teacher, payMonth, lines }: TeacherMonth): boolean {
  const { statementId, unmarkedLessons, unratedLessons, queries } = payMonth;
  return (
    teacher.isEmployed ||
    statementId !== null ||
    lines.length + unmarkedLessons.length + unratedLessons.length > 0 ||
    queries.some((query) => query.answer === null)
  );
}

function toPayrollRow({ teacher, payMonth }: TeacherMonth): PayrollRow {
  const unratedCount = payMonth.unratedLessons.length;
  const openQueryCount = payMonth.queries.filter((query) => query.answer === null).length;
  return {
    ...payMonth,
    searchName: teacher.searchName,
    unmarkedCount: payMonth.unmarkedLessons.length,
    unratedCount,
    openQueryCount,
    isReady: payMonth.allowedActions.includes('approve') && unratedCount + openQueryCount === 0,
  };
}

function sumTotals({ unit }: UnitContext, rows: PayrollRow[]): string {
  return formatAmount(sumAmounts(rows.map((row) => row.total)), unit.currency);
}

/** The totals need every teacher's draft, so each page derives all of them. */
export async function getPayroll(
  context: UnitContext,
  { month, cursor, limit }: PayrollQuery,
): Promise<Payroll> {
  const rows = (await loadTeacherMonths(context, month)).filter(isListed).map(toPayrollRow);
  const readyRows = rows.filter((row) => row.isReady).slice(0, MAX_APPROVAL_COUNT);
  const followingIds = cursor ? await findTeacherIdsAfter(context, cursor) : null;
  const followingRows = followingIds ? rows.filter((row) => followingIds.has(row.teacherId)) : rows;
  return {
    ...toPage(followingRows, limit, (row) => [row.searchName, row.teacherId]),
    total: sumTotals(context, rows),
    teacherCount: rows.length,
    approvedCount: rows.filter((row) => row.statementId).length,
    ready: {
      total: sumTotals(context, readyRows),
      unmarkedCount: readyRows.reduce((count, row) => count + row.unmarkedCount, 0),
      approvals: readyRows.map(({ teacherId, total }) => ({ teacherId, expectedAmount: total })),
    },
  };
}
