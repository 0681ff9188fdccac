import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { contentTypes, toFileName } from '../../fileFormats/fileTypes.js';
import type { Job } from '../../jobs/defineJob.js';
import { findClass, getClassRow } from '../../modules/classes/index.js';
import { attachDocuments, deleteResultDocuments, type NewDocument } from '../../modules/documents/index.js';
import { createNotifications, withdrawNotifications } from '../../modules/notifications/index.js';
import { defineProgressReport, toProgressTerm } from '../../modules/progress/index.js';
import { getPdfSchool } from '../../pdf/renderUnitPdf.js';
import { renderPdfTask } from '../../pdf/subprocessTasks.js';
import { runTask } from '../../subprocess/runTask.js';
import { findUnreportedTerms } from './queries.js';

export const shareProgressReportsJob: Job<{ unitId: string; classId: string }> = {
  name: 'share_progress_reports',
  payloadSchema: z.object({ unitId: z.string(), classId: z.string() }),
  pool: 'rendering',
};

/** Attaches a report to each student who finished the class with a skill record, and tells the family. */
export async function shareProgressReports(
  baseContext: Context,
  { unitId, classId }: { unitId: string; classId: string },
): Promise<void> {
  const unitContext = await createUnitContext(baseContext, unitId);
  const { language } = unitContext.unit;
  const schoolClass = await findClass(unitContext, classId);
  if (!schoolClass?.closedAt) return;
  const closingTime = schoolClass.closedAt.getTime();
  const school = await getPdfSchool(unitContext);
  const reports: (NewDocument & { id: string })[] = [];
  for (const term of await findUnreportedTerms(unitContext, classId)) {
    const { studentId, studentName, enrolmentId } = term;
    const definition = defineProgressReport(studentName, toProgressTerm(term, language), language);
    const file = {
      name: toFileName(`${definition.title} - ${studentName}`, 'pdf'),
      contentType: contentTypes.pdf,
      content: await runTask(unitContext, renderPdfTask, [{ ...definition, school }]),
    };
    const name = `${definition.title} · ${schoolClass.name}`;
    reports.push({ id: randomUUID(), kind: 'progress_report', studentId, enrolmentId, name, file });
  }

  await runInTransaction(unitContext, async (context) => {
    // A reopening during the rendering invalidates the figures. The next closing enqueues its own job.
    if ((await getClassRow(context, classId)).closedAt?.getTime() !== closingTime) return;
    const terms = await findUnreportedTerms(context, classId);
    const missingReports = reports.filter((report) =>
      terms.some((term) => term.enrolmentId === report.enrolmentId),
    );
    await attachDocuments(context, missingReports);
    await createNotifications(
      context,
      missingReports.map(({ id, studentId }) => ({
        kind: 'progress_report',
        eventKey: getProgressReportKey(id),
        audience: { studentIds: [studentId] },
        parameters: { className: schoolClass.name },
        record: { type: 'document', id },
      })),
    );
  });
}

function getProgressReportKey(documentId: string): string {
  return `progress_report:${documentId}`;
}

export async function withdrawProgressReports(context: UnitContext, enrolmentIds: string[]): Promise<void> {
  const documentIds = await deleteResultDocuments(context, 'progress_report', enrolmentIds);
  await withdrawNotifications(context, documentIds.map(getProgressReportKey));
}
