import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import type { ButtonProps } from '@/common/components/controls/Button';
import { Fab } from '@/common/components/controls/Fab';
import { IconButton } from '@/common/components/controls/IconButton';
import { SegmentedControl, type Option } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { OrderFilterChips, OrderList, type OrderFilter } from '../components/OrderList';

function GroupRow({ group }: { group: Schemas['OrderGroupSummary'] }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { orderCount, waitingCount, total, currency } = group;
  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails(
        t('orderCount', { count: orderCount }),
        Number(total) > 0 && formatMoney(total, { currency }),
      )}
      leading={!isNarrow && <IconTile icon="layers-outline" tone="accent" />}
      trailing={
        waitingCount > 0 ? (
          <Badge label={t('group.waitingCount', { count: waitingCount })} tone="warning" />
        ) : undefined
      }
      onPress={() => router.push(`/order-groups/${group.id}`)}
    />
  );
}

function GroupList({ createAction }: { createAction: ButtonProps }): ReactElement {
  const { t } = useTranslation('orders');
  const groups = useApiList('/order-groups', {});
  return (
    <>
      <PagedList
        list={groups}
        getKey={(group) => group.id}
        renderRow={(group) => <GroupRow group={group} />}
        empty={
          <EmptyState
            icon="layers"
            title={t('group.emptyTitle')}
            message={t('group.emptyMessage')}
            action={createAction}
          />
        }
      />
      {groups.items.length > 0 && <Fab {...createAction} />}
    </>
  );
}

export function NetworkOrdersScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const [view, setView] = useState<'orders' | 'groups'>('orders');
  const [filter, setFilter] = useState<OrderFilter>('all');
  const groupAction: ButtonProps = {
    label: t('group.create'),
    icon: 'layers-outline',
    needsConnection: true,
    onPress: () => router.push('/order-groups/new'),
  };
  const viewOptions: Option<typeof view>[] = [
    { value: 'orders', label: t('title') },
    { value: 'groups', label: t('group.list') },
  ];
  const openCatalogue = (): void => router.push('/catalogue');

  return (
    <Screen
      title={t('title')}
      isReadOnlyOffline
      actions={<IconButton icon="book-outline" label={t('catalogue.title')} onPress={openCatalogue} />}
      toolbar={
        <>
          <SegmentedControl options={viewOptions} value={view} onChange={setView} />
          {view === 'orders' && <OrderFilterChips value={filter} onChange={setFilter} />}
        </>
      }
    >
      {view === 'groups' ? (
        <GroupList createAction={groupAction} />
      ) : (
        <OrderList
          filter={filter}
          onClearFilter={() => setFilter('all')}
          empty={
            <EmptyState
              icon="cube"
              title={t('emptyTitle')}
              message={t('emptyMessageForNetwork')}
              action={{ label: t('catalogue.open'), icon: 'book-outline', onPress: openCatalogue }}
            />
          }
          fab={groupAction}
        />
      )}
    </Screen>
  );
}
