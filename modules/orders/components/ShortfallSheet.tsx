import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireText } from '@/common/forms/validation';

const schema = z.object({ note: allowBlank(requireText(500)) });

const pathByAction = {
  report_shortfall: '/orders/{id}/shortfall/report',
  dismiss_shortfall: '/orders/{id}/shortfall/dismiss',
  credit_shortfall: '/orders/{id}/shortfall/credit',
} as const;

export type ShortfallAction = keyof typeof pathByAction;

export function isShortfallAction(action: Schemas['OrderAction']): action is ShortfallAction {
  return action in pathByAction;
}

interface ShortfallSheetProps {
  order: Schemas['Order'];
  action: ShortfallAction;
  onClose(): void;
}

/** Reports, credits or keeps waiting for the copies that have not arrived. */
export function ShortfallSheet({ order, action, onClose }: ShortfallSheetProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const mutation = useApiMutation('post', pathByAction[action]);
  const refund = order.shortfallRefund ?? '0';
  const values = {
    unit: order.unitName,
    amount: formatMoney(refund, { currency: order.currency }),
    books: t('bookCount', { count: order.copyCount - order.receivedCount }),
  };
  const form = useAppForm({
    schema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      const body = action === 'credit_shortfall' ? { note, expectedAmount: refund } : { note };
      await mutation.mutateAsync({ path: { id: order.id }, body });
      onClose();
      showToast(t(`actions.${action}.done`));
    },
  });
  return (
    <FormSheet
      title={t(`actions.${action}.label`)}
      subtitle={t('order', { number: order.number })}
      form={form}
      submitLabel={t(`actions.${action}.answer`, values)}
      needsConnection
      onClose={onClose}
    >
      <Text>{t(`actions.${action}.effect`, values)}</Text>
      <TextField control={form.control} name="note" label={t('fields.note', { ns: 'inventory' })} />
    </FormSheet>
  );
}
