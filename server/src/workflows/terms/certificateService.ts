import { randomUUID } from 'node:crypto';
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
import { createCertificateContent, createCertificateDefinition } from './certificate.js';
import { findStudyPeriods, insertCertificateRecords, type CertificateRecord } from './certificateQueries.js';
import { findUncertifiedEnrolments } from './queries.js';

export const issueCertificatesJob: Job<{ unitId: string; classId: string }> = {
  name: 'issue_certificates',
  payloadSchema: z.object({ unitId: z.string(), classId: z.string() }),
  pool: 'rendering',
};

export interface RenderedCertificate {
  document: NewDocument;
  record: CertificateRecord;
}

export async function renderCertificates(
  context: UnitContext,
  schoolClass: Omit<Class, 'allowedActions'>,
  enrolments: Enrolment[],
  renderPdf: (definition: PdfDefinition) => Promise<Buffer>,
): Promise<RenderedCertificate[]> {
  const school = await getPdfSchool(context);
  const studyPeriods = await findStudyPeriods(context, schoolClass.id);
  const certificates: RenderedCertificate[] = [];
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
    const id = randomUUID();
    const content = createCertificateContent(course, enrolment, context.unit.language);
    const verificationUrl = `${context.config.PUBLIC_URL}/certificates/${id}`;
    const definition = createCertificateDefinition(content, course.teacherName, verificationUrl);
    const file = {
      name: toFileName(`${definition.title} - ${studentName}`, 'pdf'),
      contentType: contentTypes.pdf,
      content: await renderPdf({ ...definition, school }),
    };
    const name = `${definition.title} · ${className}`;
    certificates.push({
      document: { id, kind: 'certificate', studentId, enrolmentId, name, file },
      record: { id, studentId, enrolmentId, content },
    });
  }
  return certificates;
}

/** Skips a student who was anonymized or deleted during the rendering. */
export async function attachCertificates(
  context: UnitContext,
  certificates: RenderedCertificate[],
): Promise<void> {
  const documentIds = await attachDocuments(
    context,
    certificates.map(({ document }) => document),
  );
  const records = certificates.map(({ record }) => record).filter(({ id }) => documentIds.includes(id));
  await insertCertificateRecords(context, records);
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
  const certificates = await renderCertificates(
    unitContext,
    schoolClass,
    await findUncertifiedEnrolments(unitContext, classId),
    (definition) => runTask(unitContext, renderPdfTask, [definition]),
  );

  await runInTransaction(unitContext, async (context) => {
    // A reopening during the rendering invalidates the figures. The next closing enqueues its own job.
    if ((await getClassRow(context, classId)).closedAt?.getTime() !== closingTime) return;
    const enrolments = await findUncertifiedEnrolments(context, classId);
    const missingCertificates = certificates.filter(({ record }) =>
      enrolments.some(({ id }) => id === record.enrolmentId),
    );
    await attachCertificates(context, missingCertificates);
  });
}
