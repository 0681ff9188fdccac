import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { addCalendarDays, formatMonth, getNextMonthStart } from '../../values/dates.js';
import { AMOUNT_LIMIT } from '../../values/money.js';
import { createExpense, deleteStatementExpense, resolveOpenDate } from '../finance/index.js';
import { createNotifications, withdrawNotifications } from '../notifications/index.js';
import { deleteStatement, findStatements, issueStatement, type Statement } from '../statements/index.js';
import type { PayLineRow } from './lineQueries.js';
import {
  getPayMonth,
  getPayroll,
  getPayStatementRow,
  hasMonthStarted,
  loadTeacherMonth,
  loadTeacherMonths,
  type TeacherMonth,
} from './monthService.js';
import type { ApprovePayInput, ApprovePayrollInput, Payroll, PayStatement } from './schemas.js';
import { recordPayActivity } from './teacherService.js';

function getNotificationKey(statementId: string): string {
  return `pay_approved:${statementId}`;
}

/** A private lesson is stored without its student's name, which anonymizing the student could not remove. */
function omitStudentName(line: PayLineRow): PayLineRow {
  return line.type === 'private' || line.type === 'missed' ? { ...line, description: null } : line;
}

/** Dated the month's last day, or today while the month runs. In a locked period it takes the first open date. */
async function recordExpense(context: UnitContext, statement: Statement, teacherName: string): Promise<void> {
  const { language } = context.unit;
  const monthEnd = addCalendarDays(getNextMonthStart(`${statement.month}-01`), -1);
  await createExpense(context, {
    statementId: statement.id,
    category: getTranslator(language, 'teacherPay')('expenseCategory'),
    amount: statement.total,
    date: await resolveOpenDate(context, monthEnd < context.today ? monthEnd : context.today),
    note: `${teacherName} · ${formatMonth(monthEnd, language)}`,
  });
}

function assertApprovable(context: UnitContext, { payMonth, lines }: TeacherMonth): void {
  const { teacherId, month, total, statementId, unratedLessons } = payMonth;
  if (!hasMonthStarted(context, month)) {
    throw new InvalidFieldError('month', 'future_date', `month ${month} has not started`);
  }
  if (!statementId && lines.length === 0 && unratedLessons.length > 0) {
    throw new ConflictError(
      'pay_rate_missing',
      `no lesson of teacherId ${teacherId} in month ${month} has a rate`,
    );
  }
  if (AMOUNT_LIMIT.lte(total)) {
    throw new InvalidFieldError('month', 'too_big', `total ${total} must be below ${AMOUNT_LIMIT.toFixed()}`);
  }
}

async function approveMonth(
  context: UnitContext,
  teacherMonth: TeacherMonth,
  expectedAmount?: string,
): Promise<string> {
  assertApprovable(context, teacherMonth);
  const { teacher, payMonth, lines } = teacherMonth;
  const { month } = payMonth;
  const statement = await issueStatement(
    context,
    { kind: 'pay', teacherId: teacher.id, month, lines: lines.map(omitStudentName) },
    expectedAmount,
  );
  const amount = statement.total;
  if (new Big(amount).gt(0)) await recordExpense(context, statement, teacher.fullName);
  await recordPayActivity(context, 'pay_approved', teacher, { amount, month });
  await createNotifications(context, [
    {
      kind: 'pay_approved',
      eventKey: getNotificationKey(statement.id),
      audience: { teacherIds: [teacher.id] },
      parameters: { amount, month },
      record: { type: 'pay', id: statement.id },
    },
  ]);
  return statement.id;
}

export async function approvePay(
  context: UnitContext,
  { teacherId, month, expectedAmount }: ApprovePayInput,
): Promise<PayStatement> {
  const id = await approveMonth(context, await loadTeacherMonth(context, teacherId, month), expectedAmount);
  return { ...(await getPayMonth(context, teacherId, month)), id };
}

/** Approves all of `approvals`, or none. */
export async function approvePayroll(
  context: UnitContext,
  { month, approvals }: ApprovePayrollInput,
): Promise<Payroll> {
  const teacherMonths = await loadTeacherMonths(context, month);
  for (const { teacherId, expectedAmount } of approvals) {
    const teacherMonth = teacherMonths.find(({ teacher }) => teacher.id === teacherId);
    if (!teacherMonth) throw new NotFoundError('teacher', teacherId);
    await approveMonth(context, teacherMonth, expectedAmount);
  }
  return getPayroll(context, month);
}

export async function getPayStatement(context: UnitContext, id: string): Promise<PayStatement> {
  const { teacher, month } = await getPayStatementRow(context, id);
  return { ...(await getPayMonth(context, teacher.id, month)), id };
}

/** Deletes the teacher's last statement and its expense. An earlier one stays, since later ones were derived from it. */
export async function undoPayApproval(context: UnitContext, id: string): Promise<void> {
  const { teacher, month, total } = await getPayStatementRow(context, id);
  const statements = await findStatements(context, { kind: 'pay', teacherId: teacher.id });
  if (statements.at(-1)?.id !== id) {
    throw new ConflictError(
      'statement_not_latest',
      `statement ${id} is not the last of teacherId ${teacher.id}`,
    );
  }
  await deleteStatementExpense(context, id);
  await deleteStatement(context, id);
  await withdrawNotifications(context, [getNotificationKey(id)]);
  await recordPayActivity(context, 'pay_approval_undone', teacher, { amount: total, month });
}

/** Throws 409 when both teachers have a statement for one month, which one teacher cannot have. */
export async function assertStatementsMergeable(
  context: UnitContext,
  keptId: string,
  duplicateId: string,
): Promise<void> {
  const kept = await findStatements(context, { kind: 'pay', teacherId: keptId });
  const duplicate = await findStatements(context, { kind: 'pay', teacherId: duplicateId });
  const collision = duplicate.find(({ month }) => kept.some((statement) => statement.month === month));
  if (collision) {
    throw new ConflictError(
      'merge_statements_overlap',
      `both teachers have a statement for month ${collision.month}`,
    );
  }
}
