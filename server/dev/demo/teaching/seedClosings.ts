import { getClass, listClasses } from '../../../src/modules/classes/service.js';
import { renderPdf } from '../../../src/pdf/renderPdf.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { attachCertificates, renderCertificates } from '../../../src/workflows/terms/certificateService.js';
import { storeClassResults } from '../../../src/workflows/terms/closingService.js';
import { findBlankScores, findUncertifiedEnrolments } from '../../../src/workflows/terms/queries.js';
import { backdateContext, type DemoNetwork } from '../demoNetwork.js';
import { PREVIOUS_TERM } from './seedClasses.js';

/** Closes the previous term's classes. Rendering a PDF is slow, so only students with a login get a certificate. */
export async function seedClosings({ schools }: DemoNetwork): Promise<void> {
  const loginStudentIds = schools[0]?.students.slice(0, 3).map((student) => student.id) ?? [];
  for (const school of schools) {
    const closingDate = addCalendarDays(school.context.today, PREVIOUS_TERM.endOffsetDays + 1);
    const context = backdateContext(school.context, closingDate);
    const { items: classes } = await listClasses(context, { status: 'ended', limit: 200 });
    for (const { id } of classes) {
      const blankScores = await findBlankScores(context, id);
      const resolutions = blankScores.map((blank) => ({ ...blank, resolution: 'exempt' as const }));
      await storeClassResults(context, id, { resolutions });
      const enrolments = (await findUncertifiedEnrolments(context, id)).filter(({ studentId }) =>
        loginStudentIds.includes(studentId),
      );
      await attachCertificates(
        context,
        await renderCertificates(context, await getClass(context, id), enrolments, renderPdf),
      );
    }
  }
}
