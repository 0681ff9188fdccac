import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import { joinDetails } from '@/common/format/text';
import { getFormatter } from '@/common/format/useFormatter';

type ResultMetrics = Pick<Schemas['Enrolment'], 'finalGrade' | 'attendancePct'>;

/** "Grade 8.2 · 87.5% attended", without a figure that is null. */
export function describeResultMetrics({ finalGrade, attendancePct }: ResultMetrics): string {
  const { formatScore, formatPercent } = getFormatter();
  return joinDetails(
    finalGrade !== null && t('enrolments:grade', { grade: formatScore(finalGrade) }),
    attendancePct !== null && t('enrolments:attendance', { percent: formatPercent(attendancePct) }),
  );
}
