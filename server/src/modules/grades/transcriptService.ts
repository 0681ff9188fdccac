import type { RequestContext, UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { renderUnitPdf } from '../../pdf/renderUnitPdf.js';
import { getPerson } from '../people/index.js';
import type { StudentScore, Transcript } from './schemas.js';
import { defineTranscriptPdf } from './transcriptPdf.js';
import { findStudentScores, findTranscript } from './transcriptQueries.js';

export async function getTranscript(context: UnitContext, studentId: string): Promise<Transcript> {
  const transcript = await findTranscript(context, studentId);
  if (!transcript) throw new NotFoundError('student', studentId);
  return { ...transcript, nextCursor: null };
}

export async function getTranscriptPdf(context: RequestContext, studentId: string): Promise<FileResponse> {
  const transcript = await getTranscript(context, studentId);
  const definition = defineTranscriptPdf(transcript, context.actor.language, context.today);
  return {
    content: await renderUnitPdf(context, definition),
    contentType: 'application/pdf',
    fileName: `${definition.title} - ${transcript.studentName}.pdf`,
  };
}

export async function listStudentScores(
  context: UnitContext,
  studentId: string,
  query: PageQuery,
): Promise<Page<StudentScore>> {
  await getPerson(context, studentId, 'student');
  const scores = await findStudentScores(context, studentId, query);
  return toPage(scores, query.limit, (score) => [score.date, score.assessmentId]);
}
