import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { getClass } from '../../modules/classes/index.js';
import {
  deleteResultDocuments,
  getDocument,
  recordDocumentActivity,
  type Document,
} from '../../modules/documents/index.js';
import { getEnrolment, type Enrolment } from '../../modules/enrolments/index.js';
import { renderPdfTask } from '../../pdf/subprocessTasks.js';
import { runTask } from '../../subprocess/runTask.js';
import { attachCertificates, renderCertificates, type RenderedCertificate } from './certificateService.js';

async function getCertifiedEnrolment(context: UnitContext, documentId: string): Promise<Enrolment> {
  const { kind, enrolmentId } = await getDocument(context, documentId);
  if (kind !== 'certificate' || !enrolmentId) throw new NotFoundError('certificate', documentId);
  return getEnrolment(context, enrolmentId);
}

/** Renders the certificate again, with the current names and the result that closing stored. */
export async function renderReplacementCertificate(
  context: UnitContext,
  documentId: string,
): Promise<RenderedCertificate> {
  const enrolment = await getCertifiedEnrolment(context, documentId);
  const schoolClass = await getClass(context, enrolment.classId);
  const [certificate] = await renderCertificates(context, schoolClass, [enrolment], (definition) =>
    runTask(context, renderPdfTask, [definition]),
  );
  if (!certificate) throw new NotFoundError('certificate', documentId);
  return certificate;
}

/** Throws 404 when a reopening or another reissue has withdrawn `documentId` during the rendering. */
export async function replaceCertificate(
  context: UnitContext,
  documentId: string,
  replacement: RenderedCertificate,
): Promise<Document> {
  const enrolment = await getCertifiedEnrolment(context, documentId);
  await deleteResultDocuments(context, 'certificate', [enrolment.id]);
  await attachCertificates(context, [replacement]);
  const certificate = await getDocument(context, replacement.record.id);
  await recordDocumentActivity(context, 'certificate_reissued', certificate);
  return certificate;
}
