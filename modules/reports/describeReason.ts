import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';

export function describeReason({ type, value }: Schemas['RiskReason']): string {
  const { formatPercent, formatScore } = getFormatter();
  const formattedValues = {
    absence_streak: String(value),
    low_attendance: formatPercent(value),
    low_grade: formatScore(value),
    overdue: String(value),
  };
  return t(`reports:atRisk.reasons.${type}`, { value: formattedValues[type] });
}
