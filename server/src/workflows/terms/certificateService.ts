import { z } from 'zod';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { contentTypes, toFileName } from '../../fileFormats/fileTypes.js';
import type { Job } from '../../jobs/defineJob.js';
import { findClass, getClassRow, type Class } from '../../modules/classes/index.js';
import { attachDocuments, type NewDocument } from '../../modules/documents/index.js';
import type { Enrolment } from '../../modules/enrolments/index.js';
import type { PdfDefinition } from '../../pdf/definition.js';
import { getPdfSchool } from '../../pdf/renderUnitPdf.js';
import { renderPdfTask } from '../../pdf/subprocessTasks.js';
import { runTask } from '../../subprocess/runTask.js';
import { createCertificateDefinition } from './certificate.js';
import { findStudyPeriods } from './certificateQueries.js';
import { findUncertifiedEnrolments } from './queries.js';

export const issueCertificatesJob: Job<{ unitId: string; classId: string }> = {
  name: 'issue_certificates',
  payloadSchema: z.object({ unitId: z.string(), classId: z.string() }),
  pool: 'rendering',
};

export async function renderCertificates(
  context: UnitContext,
  schoolClass: Omit<Class, 'allowedActions'>,
  enrolments: Enrolment[],
  renderPdf: (definition: PdfDefinition) => Promise<Buffer>,
): Promise<NewDocument[]> {
  const school = await getPdfSchool(context);
  const studyPeriods = await findStudyPeriods(context, schoolClass.id);
  const documents: NewDocument[] = [];
  for (const enrolment of enrolments) {
    const { id: enrolmentId, studentId, studentName, className } = enrolment;
    const studyPeriod = studyPeriods.find((period) => period.enrolmentId === enrolmentId);
    // The class was reopened after `enrolments` was read.
    if (!studyPeriod) continue;
    const course = {
      ...schoolClass,
      ...studyPeriod,
      className,
      endDate: enrolment.endDate ?? schoolClass.endDate,
    };
    const definition = createCertificateDefinition(course, enrolment, context.unit.language);
    const file = {
      name: toFileName(`${definition.title} - ${studentName}`, 'pdf'),
      contentType: contentTypes.pdf,
      content: await renderPdf({ ...definition, school }),
    };
    documents.push({
      kind: 'certificate',
      studentId,
      enrolmentId,
      name: `${definition.title} · ${className}`,
      file,
    });
  }
  return documents;
}

/** Attaches a certificate to each student who passed and has none. Rendering is slow, so it holds no lock. */
export async function issueCertificates(
  baseContext: Context,
  { unitId, classId }: { unitId: string; classId: string },
): Promise<void> {
  const unitContext = await createUnitContext(baseContext, unitId);
  const schoolClass = await findClass(unitContext, classId);
  if (!schoolClass?.closedAt) return;
  const closingTime = schoolClass.closedAt.getTime();
  const documents = await renderCertificates(
    unitContext,
    schoolClass,
    await findUncertifiedEnrolments(unitContext, classId),
    (definition) => runTask(unitContext, renderPdfTask, [definition]),
  );

  await runInTransaction(unitContext, async (context) => {
    // A reopening during the rendering invalidates the figures. The next closing enqueues its own job.
    if ((await getClassRow(context, classId)).closedAt?.getTime() !== closingTime) return;
    const enrolments = await findUncertifiedEnrolments(context, classId);
    const missingDocuments = documents.filter(({ enrolmentId }) =>
      enrolments.some(({ id }) => id === enrolmentId),
    );
    await attachDocuments(context, missingDocuments);
  });
}
