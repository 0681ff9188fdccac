import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { ActivityRow } from '../components/ActivityRow';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatRelativeDate } = useFormatter();
  return (
    <Screen title={t('activity.title')}>
      <PagedList
        list={useApiList('/activities', {})}
        getKey={(activity) => activity.id}
        getGroupTitle={(activity) => formatRelativeDate(activity.date)}
        renderRow={(activity) => <ActivityRow activity={activity} />}
        empty={
          <EmptyState icon="time" title={t('activity.emptyTitle')} message={t('activity.emptyMessage')} />
        }
      />
    </Screen>
  );
}
