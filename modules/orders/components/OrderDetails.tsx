import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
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
import { appearanceByOrderStatus } from '../orderAppearance';
import { CreditTransactionRow } from './CreditTransactionRow';
import { OrderLines } from './OrderLines';
import { OrderStatusBadge } from './OrderRow';
import { ReceivedCopies } from './ReceivedCopies';

export function OrderDetails({ order }: { order: Schemas['Order'] }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney, formatDateTime } = useFormatter();
  const { audience } = useSession();
  const isNarrow = useIsNarrowScreen();
  const { status, currency, groupName } = order;
  const hasNextAction = order.nextAction !== null;
  const timeline = order.timeline.map((event) => ({
    ...appearanceByOrderStatus[event.status],
    id: event.id,
    title: t(`status.${event.status}`),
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
          <OrderStatusBadge status={status} />
        </Row>
        <Text variant="detail" color="secondaryText">
          {t(
            hasNextAction || status === 'received' || status === 'cancelled'
              ? `guidance.${status}`
              : 'guidance.waiting',
          )}
        </Text>
        {order.note ? <Notice icon="chatbox-outline" tone="neutral" message={order.note} /> : null}
      </Card>
      <OrderLines lines={order.lines} currency={currency} total={order.isPriced ? order.total : null} />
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
      {status === 'received' && <ReceivedCopies order={order} />}
    </>
  );
}
