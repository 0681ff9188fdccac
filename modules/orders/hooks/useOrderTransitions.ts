import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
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
        books: t('bookCount', { count: order.copyCount }),
      }),
      confirmLabel: t(`actions.${transition}.answer`),
    });
    if (!isConfirmed) return;
    const path = { id: order.id };
    try {
      if (transition === 'confirm') await confirmOrder.mutateAsync({ path, body: {} });
      else await mutations[transition].mutateAsync({ path });
      showToast(t(`actions.${transition}.done`));
    } catch (error) {
      const refusal = readCreditRefusal(error);
      if (refusal) onCreditRefusal(refusal);
      else showErrorToast(error);
    }
  }

  return { requestTransition, isPending: Object.values(mutations).some((mutation) => mutation.isPending) };
}
