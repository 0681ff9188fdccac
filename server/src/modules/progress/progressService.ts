import type { RequestContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { contentTypes } from '../../fileFormats/fileTypes.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { renderUnitPdf } from '../../pdf/renderUnitPdf.js';
import type { Language } from '../../values/language.js';
import { cefrLevelSchema, skillSchema } from '../grades/index.js';
import { getPerson } from '../people/index.js';
import { findCompletedClasses, selectTerms, type TermRow } from './queries.js';
import { defineProgressReport } from './reportPdf.js';
import type { Progress, ProgressTerm } from './schemas.js';

const levels = cefrLevelSchema.options;

function calculateOverallLevels(row: TermRow): Pick<ProgressTerm, 'level' | 'nextLevel'> {
  const indexes = skillSchema.options.flatMap((skill) => (row[skill] ? levels.indexOf(row[skill]) : []));
  if (indexes.length === 0) return { level: null, nextLevel: null };
  const meanIndex = Math.floor(indexes.reduce((sum, index) => sum + index) / indexes.length);
  return { level: levels[meanIndex] ?? null, nextLevel: levels[meanIndex + 1] ?? null };
}

export function toProgressTerm(row: TermRow, language: Language): ProgressTerm {
  const t = getTranslator(language, 'progress', 'descriptions');
  const skills = skillSchema.options.map((skill) => {
    const level = row[skill];
    const previousLevel = row.previousLevels?.[skill] ?? null;
    return { skill, level, previousLevel, description: level && t(`${skill}.${level}`) };
  });
  return { ...row, ...calculateOverallLevels(row), skills };
}

export async function getProgress(context: RequestContext, studentId: string): Promise<Progress> {
  const { fullName } = await getPerson(context, studentId, 'student');
  const rows = await selectTerms(context).where('people.id', '=', studentId).execute();
  return {
    studentName: fullName,
    terms: rows.map((row) => toProgressTerm(row, context.actor.language)),
    completedClasses: await findCompletedClasses(context, studentId),
  };
}

export async function getProgressReport(
  context: RequestContext,
  studentId: string,
  classId: string,
): Promise<FileResponse> {
  const { studentName, terms } = await getProgress(context, studentId);
  const term = terms.find((candidate) => candidate.classId === classId);
  if (!term) throw new NotFoundError('skill record of class', classId);
  const definition = defineProgressReport(studentName, term, context.actor.language);
  return {
    content: await renderUnitPdf(context, definition),
    contentType: contentTypes.pdf,
    fileName: `${definition.title} - ${studentName}.pdf`,
  };
}
