import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import type { ButtonProps } from '@/common/components/controls/Button';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import type { SelectionProps } from '@/common/components/controls/SegmentedControl';
import { PagedList } from '@/common/components/lists/PagedList';
import { NoMatchState } from '@/common/feedback/EmptyState';
import { OrderRow } from './OrderRow';

const statuses = ['draft', 'submitted', 'grouped', 'priced', 'confirmed', 'received', 'cancelled'] as const;

export type OrderFilter = 'all' | 'waiting' | Schemas['OrderStatus'];

function toFilterQuery(filter: OrderFilter): { status?: Schemas['OrderStatus']; waiting?: 'true' } {
  if (filter === 'all') return {};
  return filter === 'waiting' ? { waiting: 'true' } : { status: filter };
}

export function OrderFilterChips(props: Omit<SelectionProps<OrderFilter>, 'options'>): ReactElement {
  const { t } = useTranslation('orders');
  const filters: OrderFilter[] = ['all', 'waiting', ...statuses];
  return (
    <FilterChips options={filters.map((value) => ({ value, label: t(`status.${value}`) }))} {...props} />
  );
}

interface OrderListProps {
  filter: OrderFilter;
  onClearFilter(): void;
  header?: ReactNode;
  empty: ReactElement;
  fab: ButtonProps;
}

export function OrderList({ filter, onClearFilter, header, empty, fab }: OrderListProps): ReactElement {
  const orders = useApiList('/orders', { query: toFilterQuery(filter) }, { keepsPreviousData: true });
  return (
    <>
      <PagedList
        list={orders}
        header={header}
        headerSkeleton={header ? ['card'] : []}
        getKey={(order) => order.id}
        renderRow={(order) => <OrderRow order={order} />}
        empty={filter === 'all' ? empty : <NoMatchState onClear={onClearFilter} />}
      />
      {orders.items.length > 0 && <Fab needsConnection {...fab} />}
    </>
  );
}
