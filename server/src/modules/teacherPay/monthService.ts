import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { addCalendarMonths } from '../../values/dates.js';
import { groupBy } from '../../values/groupBy.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { findStatements, subtractStatedLines, type Statement } from '../statements/index.js';
import {
  findAmountLines,
  findApprovedLines,
  findLessonDifferences,
  findUnmarkedLessons,
  type PayLineRow,
} from './lineQueries.js';
import { carryNegativeTotal, priceLessonLines, sumMinutes, toPayGroups } from './payLines.js';
import {
  findMonthQueries,
  findPayRates,
  findRecentQueries,
  findVisibleTeachers,
  type Teacher,
} from './queries.js';
import type { PayMonth, TeacherPay } from './schemas.js';
import { getTeacher } from './teacherService.js';

/** A teacher's month as the API shows it, with the lines of its statement or draft. */
export interface TeacherMonth {
  teacher: Teacher;
  payMonth: PayMonth;
  lines: PayLineRow[];
}

/** One teacher's share of each query of `createMonthBuilder`. */
interface MonthRows {
  /** Every month's, in the order of issue. */
  statements: Statement[];
  approvedLines: PayLineRow[];
  lessonDifferences: Awaited<ReturnType<typeof findLessonDifferences>>;
  amountLines: Awaited<ReturnType<typeof findAmountLines>>;
  unmarkedLessons: PayMonth['unmarkedLessons'];
  queries: PayMonth['queries'];
}

export function hasMonthStarted({ today }: UnitContext, month: string): boolean {
  return `${month}-01` <= today;
}

function listAllowedActions(
  context: UnitContext,
  month: string,
  statements: Statement[],
  lines: PayLineRow[],
): PayMonth['allowedActions'] {
  if (!hasPermission(context.actor, 'pay.manage')) return ['query'];
  if (statements.at(-1)?.month === month) return ['undo'];
  if (statements.some((statement) => statement.month === month)) return [];
  return lines.length > 0 && hasMonthStarted(context, month) ? ['approve', 'add_extra'] : ['add_extra'];
}

function buildTeacherMonth(
  context: UnitContext,
  teacher: Teacher,
  month: string,
  rows: MonthRows,
): TeacherMonth {
  const { currency } = context.unit;
  const isInMonth = (line: PayLineRow): boolean => line.date.startsWith(month);
  const ratedLessons = rows.lessonDifferences.filter((line) => line.rate !== null);
  const extras = rows.amountLines.filter((line) => !line.isStated);
  const statedAmounts = rows.amountLines.filter((line) => line.isStated);
  const changes = [
    ...priceLessonLines(ratedLessons, month, currency),
    ...subtractStatedLines(extras, statedAmounts),
  ];
  const statement = rows.statements.find((candidate) => candidate.month === month);
  const lines = statement ? rows.approvedLines : carryNegativeTotal(changes, teacher.id, month);
  const ownLessons = lines.filter((line) => line.quantity !== null && isInMonth(line));
  const deletableExtras = hasPermission(context.actor, 'pay.manage') ? extras : [];
  const payMonth: PayMonth = {
    teacherId: teacher.id,
    teacherName: teacher.fullName,
    month,
    statementId: statement?.id ?? null,
    approvedAt: statement?.issuedAt ?? null,
    currency,
    total: formatAmount(sumAmounts(lines.map((line) => line.amount)), currency),
    minutes: sumMinutes(ownLessons),
    lessonCount: ownLessons.length,
    groups: toPayGroups(lines, {
      month,
      currency,
      deletableIds: new Set(deletableExtras.map((line) => line.sourceId)),
    }),
    unmarkedLessons: rows.unmarkedLessons,
    unratedLessons: rows.lessonDifferences
      .filter((line) => line.rate === null && isInMonth(line))
      .map(({ sourceId, description, date, quantity }) => ({
        lessonId: sourceId,
        className: description ?? '',
        date,
        minutes: Number(quantity),
      })),
    pendingChangeCount: statement
      ? changes.filter((line) => isInMonth(line) && line.type !== 'carry').length
      : 0,
    queries: rows.queries,
    allowedActions: listAllowedActions(context, month, rows.statements, lines),
  };
  return { teacher, payMonth, lines };
}

function indexByTeacher<TRow extends { teacherId: string | null }>(
  rows: TRow[],
): (teacher: Teacher) => TRow[] {
  const rowsByTeacherId = groupBy(rows, (row) => row.teacherId ?? undefined);
  return (teacher) => rowsByTeacherId.get(teacher.id) ?? [];
}

/** Reads `month` for all teachers, or for `teacherId`, in six statements. The result builds one teacher's month. */
async function createMonthBuilder(
  context: UnitContext,
  month: string,
  teacherId?: string,
): Promise<(teacher: Teacher) => TeacherMonth> {
  const filter = { month, teacherId };
  const getStatements = indexByTeacher(await findStatements(context, { kind: 'pay', teacherId }));
  const getApprovedLines = indexByTeacher(await findApprovedLines(context, filter));
  const getLessonDifferences = indexByTeacher(await findLessonDifferences(context, filter));
  const getAmountLines = indexByTeacher(await findAmountLines(context, filter));
  const getUnmarkedLessons = indexByTeacher(await findUnmarkedLessons(context, filter));
  const getQueries = indexByTeacher(await findMonthQueries(context, month, teacherId));
  return (teacher) =>
    buildTeacherMonth(context, teacher, month, {
      statements: getStatements(teacher),
      approvedLines: getApprovedLines(teacher),
      lessonDifferences: getLessonDifferences(teacher),
      amountLines: getAmountLines(teacher),
      unmarkedLessons: getUnmarkedLessons(teacher),
      queries: getQueries(teacher),
    });
}

export async function loadTeacherMonths(context: UnitContext, month: string): Promise<TeacherMonth[]> {
  const teachers = await findVisibleTeachers(context);
  return teachers.map(await createMonthBuilder(context, month));
}

export async function loadTeacherMonth(
  context: UnitContext,
  teacherId: string,
  month: string,
): Promise<TeacherMonth> {
  const teacher = await getTeacher(context, teacherId);
  const buildMonth = await createMonthBuilder(context, month, teacherId);
  return buildMonth(teacher);
}

export async function getPayMonth(context: UnitContext, teacherId: string, month: string): Promise<PayMonth> {
  return (await loadTeacherMonth(context, teacherId, month)).payMonth;
}

/** Throws 404 unless the actor may read the statement's teacher. */
export async function getPayStatementRow(
  context: UnitContext,
  id: string,
): Promise<Statement & { teacher: Teacher }> {
  const [statement] = await findStatements(context, { kind: 'pay', id });
  const [teacher] = statement?.teacherId ? await findVisibleTeachers(context, statement.teacherId) : [];
  if (!statement || !teacher) throw new NotFoundError('pay statement', id);
  return { ...statement, teacher };
}

export async function getTeacherPay(context: UnitContext, teacherId: string): Promise<TeacherPay> {
  const current = await getPayMonth(context, teacherId, context.today.slice(0, 7));
  const previousMonth = addCalendarMonths(context.today, -1).slice(0, 7);
  const statements = await findStatements(context, { kind: 'pay', teacherId });
  const totalByMonth = new Map<string, string | null>([[previousMonth, null]]);
  for (const { month, total } of statements) totalByMonth.set(month, total);
  totalByMonth.delete(current.month);
  return {
    teacherId,
    teacherName: current.teacherName,
    current,
    earlierMonths: [...totalByMonth]
      .map(([month, total]) => ({ month, total }))
      .toSorted((first, second) => second.month.localeCompare(first.month)),
    rates: await findPayRates(context, teacherId),
    queries: await findRecentQueries(context, teacherId),
  };
}
