import type { UnitContext } from '../../context.js';
import { publishEvents } from '../../live/events.js';
import { insertResolvedScores, type BlankScoreResolution } from './blankScoreQueries.js';

/** Turns blanks of the class into zeros or exemptions. A pair that is not a blank of this class is ignored. */
export async function resolveBlankScores(
  context: UnitContext,
  classId: string,
  resolutions: BlankScoreResolution[],
): Promise<void> {
  const grades = await insertResolvedScores(context, classId, resolutions);
  await publishEvents(
    context,
    grades.map((grade) => ({ type: 'grade', unitId: context.unit.id, classId, ...grade })),
  );
}
