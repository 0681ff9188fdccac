import type { UnitContext } from '../../context.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import { getPdfSchool } from '../../pdf/renderUnitPdf.js';
import { attachDocuments, type NewDocument } from '../documents/service.js';
import { contentTypes, toFileName } from '../files/fileTypes.js';
import { createCertificateDefinition, type CompletedCourse } from './certificate.js';
import type { StudentResult } from './schemas.js';

/** Attaches a PDF certificate to each student in `results` who passed. */
export async function issueCertificates(
  context: UnitContext,
  course: CompletedCourse,
  results: StudentResult[],
): Promise<void> {
  const school = await getPdfSchool(context);
  const documents: NewDocument[] = [];
  for (const result of results.filter((candidate) => candidate.result === 'passed')) {
    const { studentId, studentName, enrolmentId } = result;
    const definition = createCertificateDefinition(course, result, context.unit.language);
    const name = `${definition.title} · ${course.className}`;
    const file = {
      name: toFileName(`${definition.title} - ${studentName}`, 'pdf'),
      contentType: contentTypes.pdf,
      content: await renderPdf({ ...definition, school }),
    };
    documents.push({ kind: 'certificate', studentId, enrolmentId, name, file });
  }
  await attachDocuments(context, documents);
}
