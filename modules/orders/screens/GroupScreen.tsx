import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { CreditRefusalSheet } from '../components/CreditRefusalSheet';
import { OrderLines } from '../components/OrderLines';
import { OrderRow } from '../components/OrderRow';
import type { CreditRefusal } from '../creditRefusal';

function RefusalList({
  refusals,
  onSelect,
}: {
  refusals: CreditRefusal[];
  onSelect(refusal: CreditRefusal): void;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  return (
    <Section title={t('group.refused')}>
      <RowGroup>
        {refusals.map((refusal) => (
          <ListRow
            key={refusal.orderId}
            title={joinDetails(t('order', { number: refusal.orderNumber }), refusal.unitName)}
            subtitle={t('group.shortBy', {
              amount: formatMoney(refusal.shortfallAmount, { currency: refusal.currency }),
            })}
            subtitleColor="error"
            leading={<IconTile icon="alert-outline" tone="error" />}
            onPress={() => onSelect(refusal)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function GroupScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const { id } = useLocalSearchParams<{ id: string }>();
  const groupQuery = useApiQuery('/order-groups/{id}', { path: { id } });
  const confirmGroup = useApiMutation('post', '/order-groups/{id}/confirm', {
    onSuccess: ({ confirmedOrderIds: { length: count } }) =>
      count > 0 && showToast(t('group.confirmed', { count })),
  });
  const [openRefusal, setOpenRefusal] = useState<CreditRefusal | null>(null);
  const group = groupQuery.data;
  const pricedOrders = group?.orders.filter((order) => order.status === 'priced') ?? [];
  const count = pricedOrders.length;
  // A refusal stays listed until its order moves on or its unit's credit changes.
  const refusals =
    confirmGroup.data?.refusals.filter((refusal) =>
      pricedOrders.some(
        (order) => order.id === refusal.orderId && order.creditBalance === refusal.creditBalance,
      ),
    ) ?? [];

  async function confirmOrders({ pricedTotal, currency }: Schemas['OrderGroup']): Promise<void> {
    const question = {
      title: t('group.confirm', { count }),
      message: t('group.confirmEffect', { amount: formatMoney(pricedTotal, { currency }) }),
      confirmLabel: t('actions.confirm.answer'),
    };
    if (await confirm(question)) confirmGroup.mutate({ path: { id }, body: { expectedAmount: pricedTotal } });
  }

  const footer = group && (
    <>
      <SubmitErrorNotice error={confirmGroup.error} />
      {count > 0 && (
        <Button
          label={t('group.confirm', { count })}
          needsConnection
          isLoading={confirmGroup.isPending}
          onPress={() => confirmOrders(group)}
        />
      )}
      <Button
        label={t(count > 0 ? 'actions.reprice.label' : 'actions.price.label')}
        variant={count > 0 ? 'tonal' : 'primary'}
        needsConnection
        onPress={() => router.push(`/order-groups/${id}/price`)}
      />
    </>
  );

  return (
    <ScrollScreen
      title={group?.name ?? t('group.one')}
      subtitle={group && t('orderCount', { count: group.orderCount })}
      isReadOnlyOffline
      footer={group && group.waitingCount > 0 && footer}
    >
      <QueryView query={groupQuery} skeleton={[4, 3]}>
        {({ lines, orders, currency, total }) => (
          <>
            {refusals.length > 0 && <RefusalList refusals={refusals} onSelect={setOpenRefusal} />}
            <Section title={t('group.quantities')}>
              <OrderLines
                lines={lines}
                currency={currency}
                total={orders.every((order) => order.isPriced || order.status === 'cancelled') ? total : null}
              />
            </Section>
            <Section title={t('title')}>
              <RowGroup>
                {orders.map((order) => (
                  <OrderRow key={order.id} order={order} />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </QueryView>
      {openRefusal && <CreditRefusalSheet refusal={openRefusal} onClose={() => setOpenRefusal(null)} />}
    </ScrollScreen>
  );
}
