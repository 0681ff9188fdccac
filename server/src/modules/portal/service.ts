import type { UnitContext } from '../../context.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { findNoticeStatus } from '../checkout/queries.js';
import { listLessons } from '../classes/lessonService.js';
import { findStudentDebts } from '../finance/paymentQueries.js';
import { getTranscript, listStudentScores } from '../grades/transcriptService.js';
import type { BalanceDue, StudentHome } from './schemas.js';

const UPCOMING_LESSON_COUNT = 5;
const LATEST_SCORE_COUNT = 3;
// Leaves room for today's finished lessons and for blank scores, which the home omits.
const CANDIDATE_ROW_COUNT = 20;

async function findBalanceDue(context: UnitContext, studentId: string): Promise<BalanceDue | null> {
  const debts = await findStudentDebts(context, studentId, context.today);
  const [oldestDebt] = debts;
  if (!oldestDebt) return null;
  const overdueDebts = debts.filter(({ dueDate }) => dueDate < context.today);
  const nextDebts = debts.filter(({ dueDate }) => dueDate === oldestDebt.dueDate);
  const dueDebts = overdueDebts.length > 0 ? overdueDebts : nextDebts;
  const amount = sumAmounts(dueDebts.flatMap(({ unpaidAmount, lateFee }) => [unpaidAmount, lateFee]));
  return {
    ...oldestDebt,
    amount: formatAmount(amount, context.unit.currency),
    dueCount: dueDebts.length,
    isOverdue: overdueDebts.length > 0,
    noticeStatus: await findNoticeStatus(context, oldestDebt.installmentId),
  };
}

export async function getStudentHome(context: UnitContext, studentId: string): Promise<StudentHome> {
  const [transcript, lessons, scores, balanceDue] = await Promise.all([
    getTranscript(context, studentId),
    listLessons(context, { studentId, from: context.today, order: 'asc', limit: CANDIDATE_ROW_COUNT }),
    listStudentScores(context, studentId, { limit: CANDIDATE_ROW_COUNT }),
    findBalanceDue(context, studentId),
  ]);
  return {
    classNames: transcript.items
      .filter(({ status }) => status === 'active')
      .map(({ className }) => className),
    upcomingLessons: lessons.items
      .filter(({ endsAt }) => endsAt > context.now)
      .slice(0, UPCOMING_LESSON_COUNT),
    balanceDue,
    attendancePct: transcript.attendancePct,
    averageGrade: transcript.averageGrade,
    latestScores: scores.items.filter(({ score }) => score !== null).slice(0, LATEST_SCORE_COUNT),
  };
}
