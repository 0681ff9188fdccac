import { getTranslator } from '../../i18n/translator.js';
import type { PdfBlock, PdfDefinition } from '../../pdf/definition.js';
import { formatDate } from '../../values/dates.js';
import { getLocale, type Language } from '../../values/language.js';
import type { Transcript, TranscriptItem } from './schemas.js';
import { skillSchema } from './skillSchemas.js';

/** Empty when no class has a skill record. */
function createSkillBlocks({ items }: Transcript, language: Language): PdfBlock[] {
  const t = getTranslator(language, 'progress');
  const rows = items.flatMap(({ className, skills }) =>
    skills ? [[className, ...skillSchema.options.map((skill) => skills[skill] ?? '–')]] : [],
  );
  if (rows.length === 0) return [];
  const skillColumns = skillSchema.options.map((skill) => ({
    header: t(`skills.${skill}`),
    align: 'center' as const,
  }));
  return [
    { type: 'heading', text: t('report.levelsBySkill') },
    { type: 'table', columns: [{ header: t('report.class'), weight: 2 }, ...skillColumns], rows },
    { type: 'paragraph', style: 'note', text: t('report.scale') },
  ];
}

export function defineTranscriptPdf(
  transcript: Transcript,
  language: Language,
  today: string,
): Omit<PdfDefinition, 'school'> {
  const t = getTranslator(language, 'grades', 'transcript');
  const numberFormat = new Intl.NumberFormat(getLocale(language), { minimumFractionDigits: 1 });
  const formatGrade = (grade: number | null): string => (grade === null ? '–' : numberFormat.format(grade));
  const formatPct = (pct: number | null): string => (pct === null ? '–' : `${numberFormat.format(pct)}%`);
  const toRow = (item: TranscriptItem): string[] => [
    item.unitName ? `${item.className} (${item.unitName})` : item.className,
    item.level,
    `${formatDate(item.startDate, language, 'short')} – ${formatDate(item.endDate, language, 'short')}`,
    t(item.isTransferred ? 'transferred' : (item.result ?? item.status)),
    `${formatGrade(item.finalGrade)}${item.isProvisional ? '*' : ''}`,
    formatPct(item.attendancePct),
  ];

  const table: PdfBlock = {
    type: 'table',
    columns: [
      { header: t('class'), weight: 2 },
      { header: t('level'), weight: 0.9 },
      { header: t('period'), weight: 2.1 },
      { header: t('outcome'), weight: 1.3 },
      { header: t('finalGrade'), weight: 1.1, align: 'right' },
      { header: t('attendance'), weight: 1.1, align: 'right' },
    ],
    rows: transcript.items.map(toRow),
    totalRow: [
      t('overall'),
      '',
      '',
      '',
      formatGrade(transcript.averageGrade),
      formatPct(transcript.attendancePct),
    ],
  };
  const notes = [
    t('scale', {
      grade: formatGrade(transcript.passingGrade),
      attendance: formatPct(transcript.minimumAttendancePct),
    }),
  ];
  for (const item of transcript.items) {
    const grade = item.passingGrade ?? transcript.passingGrade;
    const attendancePct = item.minimumAttendancePct ?? transcript.minimumAttendancePct;
    if (grade === transcript.passingGrade && attendancePct === transcript.minimumAttendancePct) continue;
    notes.push(
      t('classScale', {
        className: item.className,
        grade: formatGrade(grade),
        attendance: formatPct(attendancePct),
      }),
    );
  }
  if (transcript.items.some((item) => item.isProvisional)) notes.unshift(t('provisional'));

  return {
    language,
    title: t('title'),
    blocks: [
      {
        type: 'fields',
        fields: [
          { label: t('student'), value: transcript.studentName },
          { label: t('issuedOn'), value: formatDate(today, language) },
        ],
      },
      transcript.items.length > 0 ? table : { type: 'paragraph', text: t('empty') },
      { type: 'paragraph', style: 'note', text: notes.join('\n') },
      ...createSkillBlocks(transcript, language),
    ],
  };
}
