import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { getClass } from '../../modules/classes/index.js';
import {
  attachDocument,
  deleteCertificates,
  getDocument,
  recordDocumentActivity,
  type Document,
  type NewDocument,
} from '../../modules/documents/index.js';
import { getEnrolment, type Enrolment } from '../../modules/enrolments/index.js';
import { renderPdfTask } from '../../pdf/subprocessTasks.js';
import { runTask } from '../../subprocess/runTask.js';
import { renderCertificates } from './certificateService.js';

async function getCertifiedEnrolment(context: UnitContext, documentId: string): Promise<Enrolment> {
  const { kind, enrolmentId } = await getDocument(context, documentId);
  if (kind !== 'certificate' || !enrolmentId) throw new NotFoundError('certificate', documentId);
  return getEnrolment(context, enrolmentId);
}

/** Renders the certificate again, with the current names and the result that closing stored. */
export async function renderReplacementCertificate(
  context: UnitContext,
  documentId: string,
): Promise<NewDocument> {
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
  replacement: NewDocument,
): Promise<Document> {
  const enrolment = await getCertifiedEnrolment(context, documentId);
  await deleteCertificates(context, [enrolment.id]);
  const certificate = await attachDocument(context, replacement);
  await recordDocumentActivity(context, 'certificate_reissued', certificate);
  return certificate;
}
