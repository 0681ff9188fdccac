import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/common/components/controls/Button';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useReportFilters } from '../hooks/useReportFilters';

export function EmptyReport(): ReactElement {
  const { t } = useTranslation('reports');
  const { report, period, setPeriod } = useReportFilters();
  const longestPeriod = report === 'finance' ? 'last12Months' : 'allDates';
  const extendPeriod: ButtonProps = {
    label: t(`showPeriod.${longestPeriod}`),
    icon: 'calendar-outline',
    variant: 'tonal',
    onPress: () => setPeriod({ period: longestPeriod }),
  };
  return (
    <EmptyState
      icon={report === 'delinquency' ? 'checkmark-done' : 'stats-chart'}
      title={t(`${report}.emptyTitle`)}
      message={t(`${report}.emptyMessage`)}
      action={period === longestPeriod ? undefined : extendPeriod}
    />
  );
}
