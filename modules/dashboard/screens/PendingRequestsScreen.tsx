import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/useApiList';
import { PagedList } from '@/common/components/PagedList';
import { Screen } from '@/common/components/Screen';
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
