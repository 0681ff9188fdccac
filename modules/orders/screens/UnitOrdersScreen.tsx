import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Screen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useSession } from '@/common/session/useSession';
import { CreditBalanceCard } from '../components/CreditBalanceCard';
import { OrderFilterChips, OrderList, type OrderFilter } from '../components/OrderList';

export function UnitOrdersScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { id } = useSession().unit;
  const unit = useApiQuery('/units/{id}', { path: { id } }).data;
  const [filter, setFilter] = useState<OrderFilter>('all');
  const createAction = {
    label: t('newOrder'),
    needsConnection: true,
    onPress: () => router.push('/orders/new'),
  };

  return (
    <Screen title={t('title')} isReadOnlyOffline>
      <OrderList
        filter={filter}
        onClearFilter={() => setFilter('all')}
        header={
          <>
            <CreditBalanceCard unit={unit} onPress={() => router.push(`/units/${id}/credit`)} />
            <OrderFilterChips value={filter} onChange={setFilter} />
          </>
        }
        empty={
          <EmptyState icon="cube" title={t('emptyTitle')} message={t('emptyMessage')} action={createAction} />
        }
        fab={createAction}
      />
    </Screen>
  );
}
