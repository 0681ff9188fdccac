import { createAllUnitContexts } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { raiseTasks } from '../tasks/index.js';
import { markNewAdults } from './familyQueries.js';

export const ADULT_AGE = 18;
/** A birthday that an outage or a late birth date hid still raises its task this many days later. */
const CATCH_UP_DAYS = 30;

async function raiseUnitTasks(context: UnitContext): Promise<void> {
  const t = getTranslator(context.unit.language, 'people', 'adultReview');
  const students = await markNewAdults(context, ADULT_AGE, CATCH_UP_DAYS);
  await raiseTasks(
    context,
    students.map(({ id, fullName }) => ({
      title: t('title', { name: fullName, age: ADULT_AGE }),
      note: t('note'),
      studentId: id,
    })),
  );
}

/** Asks staff, once per student, whether the guardians of a new adult keep their access. */
export async function raiseAdultReviewTasks(context: Context): Promise<void> {
  for (const unitContext of await createAllUnitContexts(context)) {
    await runInTransaction(unitContext, raiseUnitTasks).catch((error: unknown) => {
      context.logger.error({ error, unitId: unitContext.unit.id }, 'raiseAdultReviewTasks failed');
    });
  }
}
