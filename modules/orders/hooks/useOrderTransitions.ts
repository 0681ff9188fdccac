import { useTranslation } from 'react-i18next';
import { getChangedAmount } from '@/common/api/ApiError';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { readCreditRefusal, type CreditRefusal } from '../creditRefusal';

export type OrderTransition = 'submit' | 'confirm' | 'receive' | 'ungroup';

interface OrderTransitions {
  /** States the effect, asks, then sends the request. */
  requestTransition(order: Schemas['Order'], transition: OrderTransition): Promise<void>;
  isPending: boolean;
}

export function useOrderTransitions(onCreditRefusal: (refusal: CreditRefusal) => void): OrderTransitions {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const submitOrder = useApiMutation('post', '/orders/{id}/submit');
  const confirmOrder = useApiMutation('post', '/orders/{id}/confirm');
  const receiveOrder = useApiMutation('post', '/orders/{id}/receive');
  const ungroupOrder = useApiMutation('post', '/orders/{id}/ungroup');
  const mutations = {
    submit: submitOrder,
    confirm: confirmOrder,
    receive: receiveOrder,
    ungroup: ungroupOrder,
  };

  async function requestTransition(order: Schemas['Order'], transition: OrderTransition): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`actions.${transition}.question`, { number: order.number }),
      message: t(`actions.${transition}.effect`, {
        unit: order.unitName,
        amount: formatMoney(order.total, { currency: order.currency }),
        books: t('bookCount', { count: order.copyCount - order.receivedCount }),
      }),
      confirmLabel: t(`actions.${transition}.answer`),
    });
    if (isConfirmed) await sendTransition(order, transition);
  }

  async function confirmChangedTotal(order: Schemas['Order'], total: string): Promise<void> {
    const { currency } = order;
    const amount = formatMoney(total, { currency });
    const previousAmount = formatMoney(order.total, { currency });
    const isConfirmed = await confirm({
      title: t('totalChanged.title'),
      message: t('totalChanged.message', { unit: order.unitName, previousAmount, amount }),
      confirmLabel: t('totalChanged.confirm', { amount }),
      cancelLabel: t('totalChanged.review'),
    });
    if (isConfirmed) await sendTransition({ ...order, total }, 'confirm');
  }

  async function sendTransition(order: Schemas['Order'], transition: OrderTransition): Promise<void> {
    const path = { id: order.id };
    try {
      if (transition === 'confirm')
        await confirmOrder.mutateAsync({ path, body: { expectedAmount: order.total } });
      else if (transition === 'receive') await receiveOrder.mutateAsync({ path, body: {} });
      else await mutations[transition].mutateAsync({ path });
      showToast(t(`actions.${transition}.done`));
    } catch (error) {
      const refusal = readCreditRefusal(error);
      const changedTotal = getChangedAmount(error);
      if (refusal) onCreditRefusal(refusal);
      else if (changedTotal) await confirmChangedTotal(order, changedTotal);
      else showErrorToast(error);
    }
  }

  return { requestTransition, isPending: Object.values(mutations).some((mutation) => mutation.isPending) };
}
