import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSession } from '@/common/session/useSession';
import { appearanceByOrderStage, getOrderStage } from '../orderAppearance';

export function OrderStatusBadge({ order }: { order: Schemas['OrderSummary'] }): ReactElement {
  const { t } = useTranslation('orders');
  const stage = getOrderStage(order);
  return <Badge label={t(`status.${stage}`)} tone={appearanceByOrderStage[stage]?.tone} />;
}

/** A franchisor's list names each order's unit. */
export function useOrderLabels(order: Schemas['OrderSummary']): { title: string; subtitle: string } {
  const { t } = useTranslation('orders');
  const { formatMoney, formatDate } = useFormatter();
  const isNetwork = useSession().audience === 'network';
  return {
    title: joinDetails(t('order', { number: order.number }), isNetwork && order.unitName),
    subtitle: joinDetails(
      t('bookCount', { count: order.copyCount }),
      order.isPriced
        ? formatMoney(order.total, { currency: order.currency })
        : formatDate(toCalendarDate(new Date(order.updatedAt)), 'short'),
    ),
  };
}

export function OrderRow({ order }: { order: Schemas['OrderSummary'] }): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <ListRow
      {...useOrderLabels(order)}
      lineCount={2}
      leading={!isNarrow && <IconTile {...appearanceByOrderStage[getOrderStage(order)]} />}
      trailing={<OrderStatusBadge order={order} />}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
