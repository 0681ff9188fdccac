import { assertPermission } from '../../access/roles.js';
import { createAllUnitContexts } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import { bookMakeUp, processUnitMakeUps, type MakeUp } from '../../modules/absences/index.js';
import { bookTrial, processUnitTrials, type Trial } from '../trials/index.js';
import type { BookGuestInput } from './schemas.js';

export async function bookGuest(
  context: UnitContext,
  lessonId: string,
  { leadId, learnerId, studentId, missedLessonId }: BookGuestInput,
): Promise<Trial | MakeUp> {
  if (leadId) {
    assertPermission(context.actor, 'leads.manage');
    if (studentId)
      throw new InvalidFieldError('studentId', 'invalid', 'studentId cannot be sent with leadId');
    return bookTrial(context, lessonId, { leadId, learnerId });
  }
  if (!studentId) throw new InvalidFieldError('studentId', 'required', 'leadId or studentId is required');
  if (!missedLessonId) {
    throw new InvalidFieldError('missedLessonId', 'required', 'missedLessonId is required with studentId');
  }
  return bookMakeUp(context, lessonId, { studentId, missedLessonId });
}

async function processUnitGuests(context: UnitContext): Promise<void> {
  await processUnitTrials(context);
  await processUnitMakeUps(context);
}

/** One unit's failure does not stop the others. The next run retries it. */
export async function processGuests(context: Context): Promise<void> {
  for (const unitContext of await createAllUnitContexts(context)) {
    await runInTransaction(unitContext, processUnitGuests).catch((error: unknown) => {
      context.logger.error({ error, unitId: unitContext.unit.id }, 'processUnitGuests failed');
    });
  }
}
