import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { addCalendarDays, formatMonth, getNextMonthStart } from '../../values/dates.js';
import { AMOUNT_LIMIT, assertExpectedAmount } from '../../values/money.js';
import { createStatementExpenses, deleteStatementExpense } from '../finance/index.js';
import { createNotifications, withdrawNotifications } from '../notifications/index.js';
import { deleteStatement, findStatements, issueUnitStatements, type Statement } from '../statements/index.js';
import type { PayLineRow } from './lineQueries.js';
import {
  getPayMonth,
  getPayStatementRow,
  hasMonthStarted,
  loadTeacherMonth,
  loadTeacherMonths,
  type TeacherMonth,
} from './monthService.js';
import type { ApprovePayInput, ApprovePayrollInput, PayStatement } from './schemas.js';
import { recordPayActivities, recordPayActivity } from './teacherService.js';

function getNotificationKey(statementId: string): string {
  return `pay_approved:${statementId}`;
}

/** A private lesson is stored without its student's name, which anonymizing the student could not remove. */
function omitStudentName(line: PayLineRow): PayLineRow {
  return line.type === 'private' || line.type === 'missed' ? { ...line, description: null } : line;
}

interface Approval extends TeacherMonth {
  expectedAmount?: string;
}

interface IssuedPay {
  statement: Statement;
  teacher: TeacherMonth['teacher'];
}

/** Dated the month's last day, or today while the month runs. A total of 0 has no expense. */
function recordExpenses(context: UnitContext, month: string, issuedPays: IssuedPay[]): Promise<void> {
  const { language } = context.unit;
  const monthEnd = addCalendarDays(getNextMonthStart(`${month}-01`), -1);
  return createStatementExpenses(context, {
    category: getTranslator(language, 'teacherPay')('expenseCategory'),
    date: monthEnd < context.today ? monthEnd : context.today,
    entries: issuedPays
      .filter(({ statement }) => new Big(statement.total).gt(0))
      .map(({ statement, teacher }) => ({
        statementId: statement.id,
        amount: statement.total,
        note: `${teacher.fullName} · ${formatMonth(monthEnd, language)}`,
      })),
  });
}

function assertApprovable(context: UnitContext, { payMonth, lines, expectedAmount }: Approval): void {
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
  assertExpectedAmount(total, expectedAmount, context.unit.currency);
  if (AMOUNT_LIMIT.lte(total)) {
    throw new InvalidFieldError('month', 'too_big', `total ${total} must be below ${AMOUNT_LIMIT.toFixed()}`);
  }
}

/** Approves all of `approvals` or none, in a fixed number of statements. Returns the first statement's id. */
async function approveMonths(context: UnitContext, month: string, approvals: Approval[]): Promise<string> {
  const { id: unitId, currency } = context.unit;
  for (const approval of approvals) assertApprovable(context, approval);
  const statements = await issueUnitStatements(
    context,
    approvals.map(({ teacher, lines }) => ({
      kind: 'pay',
      unitId,
      currency,
      month,
      teacherId: teacher.id,
      lines: lines.map(omitStudentName),
    })),
  );
  const issuedPays = approvals.flatMap(({ teacher }) =>
    statements
      .filter(({ teacherId }) => teacherId === teacher.id)
      .map((statement) => ({ statement, teacher })),
  );
  await recordExpenses(context, month, issuedPays);
  await recordPayActivities(
    context,
    'pay_approved',
    issuedPays.map(({ statement, teacher }) => ({ teacher, values: { amount: statement.total, month } })),
  );
  await createNotifications(
    context,
    issuedPays.map(({ statement, teacher }) => ({
      kind: 'pay_approved',
      eventKey: getNotificationKey(statement.id),
      audience: { teacherIds: [teacher.id] },
      parameters: { amount: statement.total, month },
      record: { type: 'pay', id: statement.id },
    })),
  );
  return statements[0].id;
}

export async function approvePay(
  context: UnitContext,
  { teacherId, month, expectedAmount }: ApprovePayInput,
): Promise<PayStatement> {
  const teacherMonth = await loadTeacherMonth(context, teacherId, month);
  const id = await approveMonths(context, month, [{ ...teacherMonth, expectedAmount }]);
  return { ...(await getPayMonth(context, teacherId, month)), id };
}

export async function approvePayroll(context: UnitContext, input: ApprovePayrollInput): Promise<void> {
  const teacherMonths = await loadTeacherMonths(context, input.month);
  const approvals = input.approvals.map(({ teacherId, expectedAmount }) => {
    const teacherMonth = teacherMonths.find(({ teacher }) => teacher.id === teacherId);
    if (!teacherMonth) throw new NotFoundError('teacher', teacherId);
    return { ...teacherMonth, expectedAmount };
  });
  await approveMonths(context, input.month, approvals);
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
