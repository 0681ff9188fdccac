import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Text } from '@/common/components/content/Text';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { Timeline } from '@/common/components/lists/Timeline';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSession } from '@/common/session/useSession';
import { appearanceByDeliveryEvent, appearanceByOrderStage, getOrderStage } from '../orderAppearance';
import { CreditTransactionRow } from './CreditTransactionRow';
import { OrderLines } from './OrderLines';
import { OrderStatusBadge } from './OrderRow';
import { ReceivedCopies } from './ReceivedCopies';

export function OrderDetails({ order }: { order: Schemas['Order'] }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney, formatDateTime } = useFormatter();
  const { audience } = useSession();
  const isNarrow = useIsNarrowScreen();
  const { status, currency, groupName, receivedCount, copyCount } = order;
  const isIncomplete = receivedCount > 0 && receivedCount < copyCount;
  const isAwaitingPrices = order.nextAction === null && ['submitted', 'grouped', 'priced'].includes(status);
  const timeline = order.timeline.map((event) => ({
    ...(event.kind ? appearanceByDeliveryEvent[event.kind] : appearanceByOrderStage[event.status]),
    id: event.id,
    title: event.kind
      ? t(`delivery.events.${event.kind}`, { books: t('bookCount', { count: event.copyCount ?? 0 }) })
      : t(`status.${event.status}`),
    subtitle: joinDetails(formatDateTime(event.at), event.byUserName),
    note: event.note,
  }));

  return (
    <>
      <Card>
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="section" shrinks>
            {order.unitName}
          </Text>
          <OrderStatusBadge order={order} />
        </Row>
        <Text variant="detail" color="secondaryText">
          {t(isAwaitingPrices ? 'guidance.waiting' : `guidance.${getOrderStage(order)}`)}
        </Text>
        {isIncomplete && (
          <>
            <ProgressBar fraction={receivedCount / copyCount} />
            <Text variant="secondary" color="secondaryText">
              {t('delivery.progress', { received: receivedCount, total: copyCount })}
            </Text>
          </>
        )}
        {order.note ? <Notice icon="chatbox-outline" tone="neutral" message={order.note} /> : null}
      </Card>
      <OrderLines
        lines={order.lines}
        currency={currency}
        total={order.isPriced ? order.total : null}
        showsProgress={isIncomplete}
      />
      {groupName && audience === 'network' ? (
        <RowGroup>
          <ListRow
            title={groupName}
            subtitle={t('group.one')}
            leading={<IconTile icon="layers-outline" tone="accent" />}
            onPress={() => router.navigate(`/order-groups/${order.groupId}`)}
          />
        </RowGroup>
      ) : null}
      <Section title={t('credit.title')}>
        <RowGroup>
          {order.creditTransactions.map((transaction) => (
            <CreditTransactionRow key={transaction.id} transaction={transaction} />
          ))}
          <ListRow
            title={formatMoney(order.creditBalance, { currency })}
            isTitleAmount
            subtitle={t('credit.currentBalance')}
            leading={!isNarrow && <IconTile icon="wallet-outline" />}
            onPress={() => router.push(`/units/${order.unitId}/credit`)}
          />
        </RowGroup>
      </Section>
      <Section title={t('timeline')}>
        <Timeline entries={timeline} />
      </Section>
      {receivedCount > 0 && <ReceivedCopies order={order} />}
    </>
  );
}
