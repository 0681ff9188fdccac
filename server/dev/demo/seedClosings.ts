import { listClasses } from '../../src/modules/classes/service.js';
import { closeClass } from '../../src/modules/terms/closingService.js';
import { findBlankScores } from '../../src/modules/terms/queries.js';
import { addCalendarDays } from '../../src/values/dates.js';
import { backdateContext, type DemoNetwork } from './demoNetwork.js';
import { PREVIOUS_TERM } from './seedClasses.js';

/** Closes the previous term's classes, which fixes their results and issues their certificates. */
export async function seedClosings({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) {
    const closingDate = addCalendarDays(school.context.today, PREVIOUS_TERM.endOffsetDays + 1);
    const context = backdateContext(school.context, closingDate);
    const { items: classes } = await listClasses(context, { status: 'ended', limit: 200 });
    for (const { id } of classes) {
      const blankScores = await findBlankScores(context, id);
      await closeClass(context, id, { resolutions: blankScores.map((blank) => ({ ...blank, resolution: 'exempt' })) });
    }
  }
}
