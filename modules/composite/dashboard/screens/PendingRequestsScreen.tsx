import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { PendingRequestRow } from '../components/PendingRequestRow';

export function PendingRequestsScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <Screen title={t('requests.title')} isReadOnlyOffline>
      <PagedList
        list={useApiList('/pending-requests', {})}
        getKey={(request) => request.id}
        getGroupTitle={(request) => t(`requests.kinds.${request.kind}`)}
        renderRow={(request) => <PendingRequestRow key={request.id} request={request} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
