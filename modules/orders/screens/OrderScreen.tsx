import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { QueryView } from '@/common/feedback/QueryView';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { CancelOrderSheet } from '../components/CancelOrderSheet';
import { CreditRefusalSheet } from '../components/CreditRefusalSheet';
import { OrderDetails } from '../components/OrderDetails';
import { isShortfallAction, ShortfallSheet, type ShortfallAction } from '../components/ShortfallSheet';
import type { CreditRefusal } from '../creditRefusal';
import { useOrderTransitions } from '../hooks/useOrderTransitions';

type OrderAction = Schemas['OrderAction'];

const iconByAction: Record<OrderAction, IconName> = {
  submit: 'paper-plane-outline',
  price: 'pricetag-outline',
  confirm: 'checkmark-outline',
  receive: 'download-outline',
  edit: 'create-outline',
  reprice: 'pricetag-outline',
  ungroup: 'layers-outline',
  report_shortfall: 'alert-circle-outline',
  dismiss_shortfall: 'time-outline',
  credit_shortfall: 'wallet-outline',
  cancel: 'close-outline',
};

export function OrderScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useApiQuery('/orders/{id}', { path: { id } });
  const [refusal, setRefusal] = useState<CreditRefusal | null>(null);
  const { requestTransition, isPending } = useOrderTransitions(setRefusal);
  const menu = useDisclosure();
  const cancelSheet = useDisclosure();
  const [shortfallAction, setShortfallAction] = useState<ShortfallAction | null>(null);
  const order = orderQuery.data;
  // A newer server can allow an action that this version cannot perform.
  const knownActions = order?.allowedActions.filter((action) => action in iconByAction) ?? [];
  const nextAction = knownActions.find((action) => action === order?.nextAction);
  const menuActions = knownActions.filter((action) => action !== nextAction);
  const title = order && t('order', { number: order.number });

  function runAction(action: OrderAction): void {
    if (action === 'edit') router.push(`/orders/${id}/edit`);
    else if (action === 'price' || action === 'reprice') router.push(`/orders/${id}/price`);
    else if (action === 'cancel') cancelSheet.open();
    else if (isShortfallAction(action)) setShortfallAction(action);
    else if (order) void requestTransition(order, action);
  }

  const toControlProps = (action: OrderAction): SheetAction => ({
    label: t(`actions.${action}.label`),
    icon: iconByAction[action],
    needsConnection: true,
    onPress: () => runAction(action),
  });

  const partialDeliveryAction: SheetAction = {
    label: t('delivery.action'),
    icon: 'cube-outline',
    needsConnection: true,
    onPress: () => router.push(`/orders/${id}/delivery`),
  };

  return (
    <ScrollScreen
      title={title ?? t('one')}
      isReadOnlyOffline
      actions={
        menuActions.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('moreActions', { ns: 'common' })}
            onPress={menu.open}
          />
        )
      }
      footer={
        nextAction && (
          <Column gap="xs">
            <Button {...toControlProps(nextAction)} isLoading={isPending} />
            {nextAction === 'receive' && <Button {...partialDeliveryAction} variant="text" />}
          </Column>
        )
      }
    >
      <QueryView query={orderQuery} skeleton={['card', 3, 2]}>
        {(loadedOrder) => <OrderDetails order={loadedOrder} />}
      </QueryView>
      {title && menu.isOpen ? (
        <ActionSheet
          title={title}
          actions={[
            menuActions.includes('receive') && partialDeliveryAction,
            ...menuActions.map((action) => ({
              ...toControlProps(action),
              isDestructive: action === 'cancel',
            })),
          ]}
          onClose={menu.close}
        />
      ) : null}
      {order && cancelSheet.isOpen && <CancelOrderSheet order={order} onClose={cancelSheet.close} />}
      {order && shortfallAction && (
        <ShortfallSheet order={order} action={shortfallAction} onClose={() => setShortfallAction(null)} />
      )}
      {refusal && <CreditRefusalSheet refusal={refusal} onClose={() => setRefusal(null)} />}
    </ScrollScreen>
  );
}
