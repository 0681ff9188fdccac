import { findActiveStudentEnrolments } from '../../../src/modules/enrolments/queries.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { createPause } from '../../../src/workflows/pauses/service.js';
import type { DemoNetwork } from '../demoNetwork.js';

const PAUSED_STUDENT_INDEX = 21;

/** One student of each school is away for four weeks from tomorrow. */
export async function seedPauses({ schools }: DemoNetwork): Promise<void> {
  for (const { context, students } of schools) {
    const student = students[PAUSED_STUDENT_INDEX];
    const startDate = addCalendarDays(context.today, 1);
    for (const { id, hasClassEnded } of student
      ? await findActiveStudentEnrolments(context, student.id)
      : []) {
      if (hasClassEnded) continue;
      await createPause(context, id, {
        startDate,
        endDate: addCalendarDays(startDate, 27),
        billing: 'postpone',
      });
    }
  }
}
