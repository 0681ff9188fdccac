import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { LevelTile } from '@/modules/classes';
import { ScoreBadge } from '../components/ScoreBadge';

function GradebookRow({ gradebook }: { gradebook: Schemas['GradebookSummary'] }): ReactElement {
  const { t } = useTranslation('grades');
  const { classId, className, level, assessmentCount, dueScoreCount, averageGrade } = gradebook;
  const hasDueScores = dueScoreCount > 0;
  return (
    <ListRow
      leading={<LevelTile level={level} />}
      title={className}
      subtitle={
        hasDueScores
          ? t('dueScoreCount', { count: dueScoreCount })
          : t('assessmentCount', { count: assessmentCount })
      }
      subtitleColor={hasDueScores ? 'warning' : undefined}
      trailing={<ScoreBadge score={averageGrade} />}
      onPress={() => router.push(`/classes/${classId}/gradebook`)}
    />
  );
}

export function GradesScreen(): ReactElement {
  const { t } = useTranslation('grades');
  const gradebooks = useApiList('/gradebooks', {});
  return (
    <Screen title={t('title')} subtitle={t('list.subtitle')}>
      <PagedList
        list={gradebooks}
        getKey={(gradebook) => gradebook.classId}
        getGroupTitle={(gradebook) => t(gradebook.isClassClosed ? 'list.closed' : 'list.current')}
        renderRow={(gradebook) => <GradebookRow gradebook={gradebook} />}
        empty={<EmptyState icon="ribbon" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />}
      />
    </Screen>
  );
}
