import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { ListRow } from '@/common/components/lists/ListRow';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ScoreBadge } from './ScoreBadge';

export function GradebookAssessments({ gradebook }: { gradebook: Schemas['Gradebook'] }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate, formatNumber, getToday } = useFormatter();

  if (gradebook.assessments.length === 0) {
    return (
      <EmptyState icon="ribbon" title={t('gradebook.emptyTitle')} message={t('gradebook.emptyMessage')} />
    );
  }
  return (
    <RowGroup>
      {gradebook.assessments.map(({ id, title, date, weight, averageScore, blankCount }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={joinDetails(formatDate(date, 'short'), t('weight', { weight: formatNumber(weight) }))}
          lineCount={2}
          trailing={
            <Row gap="sm">
              {blankCount > 0 && date <= getToday() && (
                <Badge tone="warning" label={t('blankCount', { count: blankCount })} />
              )}
              <ScoreBadge score={averageScore} passingGrade={gradebook.passingGrade} />
            </Row>
          }
          onPress={() => router.push(`/assessments/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
