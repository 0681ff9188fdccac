import type { PdfDefinition } from '../../pdf/definition.js';
import { formatDate } from '../../values/dates.js';
import { getLocale, type Language, type Translations } from '../../values/language.js';
import type { StudentResult } from './schemas.js';

export interface CompletedCourse {
  className: string;
  level: string;
  teacherName: string;
  startDate: string;
  endDate: string;
  minutes: number;
}

interface CourseText {
  className: string;
  level: string;
  hours: string;
  from: string;
  to: string;
}

interface CertificateText {
  title: string;
  introduction: string;
  describeCourse: (course: CourseText) => string;
  finalGrade: string;
  attendance: string;
  management: string;
}

const certificateTexts: Translations<CertificateText> = {
  en: {
    title: 'Certificate of completion',
    introduction: 'This certifies that',
    describeCourse: ({ className, level, hours, from, to }) =>
      `has passed ${className}, level ${level}, a course of ${hours} held from ${from} to ${to}.`,
    finalGrade: 'Final grade',
    attendance: 'Attendance',
    management: 'School management',
  },
  'pt-BR': {
    title: 'Certificado de conclusão',
    introduction: 'Certificamos que',
    describeCourse: ({ className, level, hours, from, to }) =>
      `concluiu com aprovação o curso ${className}, nível ${level}, com carga horária de ${hours}, de ${from} a ${to}.`,
    finalGrade: 'Nota final',
    attendance: 'Frequência',
    management: 'Direção',
  },
  es: {
    title: 'Certificado de finalización',
    introduction: 'Se certifica que',
    describeCourse: ({ className, level, hours, from, to }) =>
      `ha aprobado el curso ${className}, nivel ${level}, con una duración de ${hours}, del ${from} al ${to}.`,
    finalGrade: 'Nota final',
    attendance: 'Asistencia',
    management: 'Dirección',
  },
};

export function createCertificateDefinition(
  course: CompletedCourse,
  {
    studentName,
    finalGrade,
    attendancePct,
  }: Pick<StudentResult, 'studentName' | 'finalGrade' | 'attendancePct'>,
  language: Language,
): Omit<PdfDefinition, 'school'> {
  const text = certificateTexts[language];
  const formatNumber = (value: number, options: Intl.NumberFormatOptions): string =>
    value.toLocaleString(getLocale(language), { maximumFractionDigits: 1, ...options });
  const description = text.describeCourse({
    ...course,
    hours: formatNumber(course.minutes / 60, { style: 'unit', unit: 'hour', unitDisplay: 'long' }),
    from: formatDate(course.startDate, language),
    to: formatDate(course.endDate, language),
  });
  const figures = [
    finalGrade !== null && `${text.finalGrade} ${formatNumber(finalGrade, { minimumFractionDigits: 1 })}`,
    attendancePct !== null && `${text.attendance} ${formatNumber(attendancePct / 100, { style: 'percent' })}`,
  ];
  return {
    language,
    title: text.title,
    isCertificate: true,
    blocks: [
      { type: 'spacer', height: 20 },
      { type: 'paragraph', text: text.introduction, style: 'large', align: 'center' },
      { type: 'paragraph', text: studentName, style: 'display', align: 'center' },
      { type: 'paragraph', text: description, style: 'large', align: 'center' },
      { type: 'paragraph', text: figures.filter(Boolean).join('  ·  '), align: 'center' },
      { type: 'spacer', height: 36 },
      { type: 'signatures', labels: [course.teacherName, text.management] },
    ],
  };
}
