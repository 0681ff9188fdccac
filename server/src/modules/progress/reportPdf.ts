import { getTranslator } from '../../i18n/translator.js';
import type { PdfBlock, PdfDefinition } from '../../pdf/definition.js';
import { formatDate } from '../../values/dates.js';
import { getLocale, type Language } from '../../values/language.js';
import type { ProgressTerm } from './schemas.js';

const NO_VALUE = '–';

export function defineProgressReport(
  studentName: string,
  term: ProgressTerm,
  language: Language,
): Omit<PdfDefinition, 'school'> {
  const t = getTranslator(language, 'progress');
  const formatNumber = (value: number | null, suffix = ''): string =>
    value === null
      ? NO_VALUE
      : value.toLocaleString(getLocale(language), { minimumFractionDigits: 1 }) + suffix;
  const fields = [
    { label: t('report.class'), value: term.className },
    {
      label: t('report.period'),
      value: `${formatDate(term.startDate, language)} – ${formatDate(term.endDate, language)}`,
    },
    { label: t('report.teacher'), value: term.teacherName },
    { label: t('report.overallLevel'), value: term.level ?? NO_VALUE },
    { label: t('report.grade'), value: formatNumber(term.finalGrade) },
    { label: t('report.attendance'), value: formatNumber(term.attendancePct, '%') },
  ];
  const skillTable: PdfBlock = {
    type: 'table',
    columns: [
      { header: t('report.skill'), weight: 1.5 },
      { header: t('report.previousLevel'), weight: 0.8, align: 'center' },
      { header: t('report.level'), weight: 0.8, align: 'center' },
      { header: t('report.description'), weight: 4 },
    ],
    rows: term.skills.map(({ skill, previousLevel, level, description }) => [
      t(`skills.${skill}`),
      previousLevel ?? NO_VALUE,
      level ?? NO_VALUE,
      description ?? t('report.notAssessed'),
    ]),
  };
  // Line breaks become spaces, so that a comment of many short lines cannot fill the page.
  const commentBlocks: PdfBlock[] = term.comment
    ? [
        { type: 'heading', text: t('report.comment') },
        { type: 'paragraph', text: term.comment.replace(/\s+/g, ' ') },
      ]
    : [];
  return {
    language,
    title: t('report.title'),
    blocks: [
      { type: 'paragraph', text: studentName, style: 'display' },
      { type: 'fields', fields },
      { type: 'heading', text: t('report.levelsBySkill') },
      skillTable,
      { type: 'paragraph', text: t('report.scale'), style: 'note' },
      ...commentBlocks,
    ],
  };
}
