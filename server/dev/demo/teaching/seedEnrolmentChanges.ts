import { updateSettingsRow } from '../../../src/modules/units/index.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { leaveClass } from '../../../src/workflows/enrolmentChanges/leavingService.js';
import type { DemoNetwork } from '../demoNetwork.js';

/** A cancellation fee in each school, whose last student leaves in three weeks. */
export async function seedEnrolmentChanges({ schools }: DemoNetwork): Promise<void> {
  for (const { context, students } of schools) {
    await updateSettingsRow(context, { cancellationFeePct: 10 });
    const endDate = addCalendarDays(context.today, 21);
    const enrolments = await context.database
      .selectFrom('enrolments')
      .innerJoin('classes', 'classes.id', 'enrolments.classId')
      .select('enrolments.id')
      .where(
        'studentId',
        'in',
        students.slice(-1).map(({ id }) => id),
      )
      .where('classes.endDate', '>', endDate)
      .where('status', '=', 'active')
      .execute();
    for (const { id } of enrolments) await leaveClass(context, id, { endDate, leavingReason: 'moving_away' });
  }
}
