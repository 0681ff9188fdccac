import type { PdfBlock, PdfDefinition } from '../../pdf/definition.js';
import { formatDate } from '../../values/dates.js';
import { getLocale, type Language, type Translations } from '../../values/language.js';
import type { Transcript, TranscriptItem } from './schemas.js';

const englishText = {
  title: 'Academic transcript',
  student: 'Student',
  issuedOn: 'Issued on',
  class: 'Class',
  level: 'Level',
  period: 'Period',
  finalGrade: 'Final grade',
  attendance: 'Attendance',
  outcome: 'Status',
  overall: 'Overall',
  active: 'In progress',
  finished: 'Finished',
  cancelled: 'Left',
  passed: 'Passed',
  failed: 'Not passed',
  empty: 'This student has not been enrolled in a class.',
  provisional: '* Provisional: some assessments have no score yet.',
  scale: (grade: string, attendance: string): string =>
    `Grades run from 0 to 10. Passing requires a grade of ${grade} and ${attendance} attendance.`,
};

const textByLanguage: Translations<typeof englishText> = {
  en: englishText,
  'pt-BR': {
    title: 'Histórico escolar',
    student: 'Aluno(a)',
    issuedOn: 'Emitido em',
    class: 'Turma',
    level: 'Nível',
    period: 'Período',
    finalGrade: 'Nota final',
    attendance: 'Frequência',
    outcome: 'Situação',
    overall: 'Geral',
    active: 'Em curso',
    finished: 'Concluída',
    cancelled: 'Saiu',
    passed: 'Aprovado(a)',
    failed: 'Reprovado(a)',
    empty: 'Não há matrículas neste histórico.',
    provisional: '* Provisória: algumas avaliações ainda não têm nota.',
    scale: (grade, attendance) =>
      `As notas vão de 0 a 10. A aprovação exige nota ${grade} e ${attendance} de frequência.`,
  },
  es: {
    title: 'Historial académico',
    student: 'Alumno',
    issuedOn: 'Emitido el',
    class: 'Grupo',
    level: 'Nivel',
    period: 'Periodo',
    finalGrade: 'Nota final',
    attendance: 'Asistencia',
    outcome: 'Estado',
    overall: 'General',
    active: 'En curso',
    finished: 'Finalizado',
    cancelled: 'Baja',
    passed: 'Aprobado',
    failed: 'No aprobado',
    empty: 'No hay matrículas en este historial.',
    provisional: '* Provisional: algunas evaluaciones aún no tienen nota.',
    scale: (grade, attendance) =>
      `Las notas van de 0 a 10. Para aprobar se necesita un ${grade} y un ${attendance} de asistencia.`,
  },
};

export function defineTranscriptPdf(
  transcript: Transcript,
  language: Language,
  today: string,
): Omit<PdfDefinition, 'school'> {
  const text = textByLanguage[language];
  const numberFormat = new Intl.NumberFormat(getLocale(language), { minimumFractionDigits: 1 });
  const formatGrade = (grade: number | null): string => (grade === null ? '–' : numberFormat.format(grade));
  const formatPct = (pct: number | null): string => (pct === null ? '–' : `${numberFormat.format(pct)}%`);
  const toRow = (item: TranscriptItem): string[] => [
    item.className,
    item.level,
    `${formatDate(item.startDate, language, 'short')} – ${formatDate(item.endDate, language, 'short')}`,
    text[item.result ?? item.status],
    `${formatGrade(item.finalGrade)}${item.isProvisional ? '*' : ''}`,
    formatPct(item.attendancePct),
  ];

  const table: PdfBlock = {
    type: 'table',
    columns: [
      { header: text.class, weight: 2 },
      { header: text.level, weight: 0.9 },
      { header: text.period, weight: 2.1 },
      { header: text.outcome, weight: 1.3 },
      { header: text.finalGrade, weight: 1.1, align: 'right' },
      { header: text.attendance, weight: 1.1, align: 'right' },
    ],
    rows: transcript.items.map(toRow),
    totalRow: [
      text.overall,
      '',
      '',
      '',
      formatGrade(transcript.averageGrade),
      formatPct(transcript.attendancePct),
    ],
  };
  const notes = [
    text.scale(formatGrade(transcript.passingGrade), formatPct(transcript.minimumAttendancePct)),
  ];
  if (transcript.items.some((item) => item.isProvisional)) notes.unshift(text.provisional);

  return {
    language,
    title: text.title,
    blocks: [
      {
        type: 'fields',
        fields: [
          { label: text.student, value: transcript.studentName },
          { label: text.issuedOn, value: formatDate(today, language) },
        ],
      },
      transcript.items.length > 0 ? table : { type: 'paragraph', text: text.empty },
      { type: 'paragraph', style: 'note', text: notes.join('\n') },
    ],
  };
}
