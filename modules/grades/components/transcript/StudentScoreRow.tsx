import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { ScoreBadge } from '../ScoreBadge';

/** For staff, the row opens the assessment. */
export function StudentScoreRow({ item }: { item: Schemas['StudentScore'] }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate, formatNumber } = useFormatter();
  const canOpenAssessment = usePermissions().hasPermission('grades.record');
  return (
    <ListRow
      title={item.title}
      subtitle={joinDetails(
        item.className,
        formatDate(item.date, 'short'),
        t('weight', { weight: formatNumber(item.weight) }),
      )}
      lineCount={2}
      trailing={item.score === null ? <Badge label={t('exempt')} /> : <ScoreBadge score={item.score} />}
      onPress={canOpenAssessment ? () => router.push(`/assessments/${item.assessmentId}`) : undefined}
    />
  );
}
