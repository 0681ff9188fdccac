import { getTranslator } from '../../i18n/translator.js';
import type { PdfDefinition } from '../../pdf/definition.js';
import { formatDate } from '../../values/dates.js';
import { getLocale, type Language } from '../../values/language.js';
import type { StudentResult } from './schemas.js';

export interface CompletedCourse {
  className: string;
  level: string;
  teacherName: string;
  startDate: string;
  endDate: string;
  minutes: number;
}

/** What a certificate says about its student, as printed. The verification page shows the same. */
export interface CertificateContent {
  language: Language;
  title: string;
  introduction: string;
  studentName: string;
  description: string;
  metrics: string;
}

export function createCertificateContent(
  course: CompletedCourse,
  {
    studentName,
    finalGrade,
    attendancePct,
  }: Pick<StudentResult, 'studentName' | 'finalGrade' | 'attendancePct'>,
  language: Language,
): CertificateContent {
  const t = getTranslator(language, 'terms', 'certificate');
  const formatNumber = (value: number, options: Intl.NumberFormatOptions): string =>
    value.toLocaleString(getLocale(language), { maximumFractionDigits: 1, ...options });
  const description = t('course', {
    className: course.className,
    level: course.level,
    hours: formatNumber(course.minutes / 60, { style: 'unit', unit: 'hour', unitDisplay: 'long' }),
    from: formatDate(course.startDate, language),
    to: formatDate(course.endDate, language),
  });
  const metrics = [
    finalGrade !== null && `${t('finalGrade')} ${formatNumber(finalGrade, { minimumFractionDigits: 1 })}`,
    attendancePct !== null && `${t('attendance')} ${formatNumber(attendancePct / 100, { style: 'percent' })}`,
  ];
  return {
    language,
    title: t('title'),
    introduction: t('introduction'),
    studentName,
    description,
    metrics: metrics.filter(Boolean).join('  ·  '),
  };
}

export function createCertificateDefinition(
  { language, title, introduction, studentName, description, metrics }: CertificateContent,
  teacherName: string,
  verificationUrl: string,
): Omit<PdfDefinition, 'school'> {
  const t = getTranslator(language, 'terms', 'certificate');
  return {
    language,
    title,
    isCertificate: true,
    footerQrCode: { text: verificationUrl, caption: t('scanToVerify') },
    blocks: [
      { type: 'spacer', height: 20 },
      { type: 'paragraph', text: introduction, style: 'large', align: 'center' },
      { type: 'paragraph', text: studentName, style: 'display', align: 'center' },
      { type: 'paragraph', text: description, style: 'large', align: 'center' },
      { type: 'paragraph', text: metrics, align: 'center' },
      { type: 'spacer', height: 36 },
      { type: 'signatures', labels: [teacherName, t('management')] },
    ],
  };
}
