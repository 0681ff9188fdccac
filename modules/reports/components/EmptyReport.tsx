import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/common/feedback/EmptyState';
import type { ReportName } from '../reportFilters';

export function EmptyReport({ report }: { report: ReportName }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <EmptyState
      icon={report === 'delinquency' ? 'checkmark-done' : 'stats-chart'}
      title={t(`${report}.emptyTitle`)}
      message={t(`${report}.emptyMessage`)}
    />
  );
}
