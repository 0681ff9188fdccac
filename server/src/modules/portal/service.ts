import type { UnitContext } from '../../context.js';
import { listLessons } from '../classes/index.js';
import { findStudentDebts } from '../finance/index.js';
import { getTranscript, listStudentScores } from '../grades/index.js';
import { listBalancesDue } from './balanceService.js';
import type { BalanceDue, StudentHome } from './schemas.js';

const OTHER_LESSON_COUNT = 4;
const LATEST_SCORE_COUNT = 3;
// Leaves room for finished and cancelled lessons before the next one, and for blank scores.
const CANDIDATE_ROW_COUNT = 20;

async function findBalanceDue(context: UnitContext, studentId: string): Promise<BalanceDue | null> {
  const [balanceDue] = await listBalancesDue(
    context,
    await findStudentDebts(context, studentId, context.today),
  );
  return balanceDue ?? null;
}

export async function getStudentHome(context: UnitContext, studentId: string): Promise<StudentHome> {
  const [transcript, lessons, scores, balanceDue] = await Promise.all([
    getTranscript(context, studentId),
    listLessons(context, { studentId, from: context.today, order: 'asc', limit: CANDIDATE_ROW_COUNT }),
    listStudentScores(context, studentId, { limit: CANDIDATE_ROW_COUNT }),
    findBalanceDue(context, studentId),
  ]);
  const upcomingLessons = lessons.items.filter(({ endsAt }) => endsAt > context.now);
  const nextLesson = upcomingLessons.find(({ status }) => status !== 'cancelled') ?? null;
  return {
    classNames: transcript.items
      .filter(({ status }) => status === 'active')
      .map(({ className }) => className),
    nextLesson,
    otherLessons: upcomingLessons.filter((lesson) => lesson !== nextLesson).slice(0, OTHER_LESSON_COUNT),
    balanceDue,
    attendancePct: transcript.attendancePct,
    averageGrade: transcript.averageGrade,
    latestScores: scores.items.filter(({ score }) => score !== null).slice(0, LATEST_SCORE_COUNT),
  };
}
