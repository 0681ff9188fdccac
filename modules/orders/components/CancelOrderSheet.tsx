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

const schema = z.object({ reason: allowBlank(requireText(500)) });

export function CancelOrderSheet({
  order,
  onClose,
}: {
  order: Schemas['Order'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const cancelOrder = useApiMutation('post', '/orders/{id}/cancel');
  const form = useAppForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await cancelOrder.mutateAsync({ path: { id: order.id }, body });
      onClose();
      showToast(t('actions.cancel.done'));
    },
  });
  return (
    <FormSheet
      title={t('actions.cancel.question', { number: order.number })}
      form={form}
      submitLabel={t('actions.cancel.label')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <Text>
        {order.cancellationRefund === null
          ? t('actions.cancel.effect')
          : t('actions.cancel.refundEffect', {
              unit: order.unitName,
              amount: formatMoney(order.cancellationRefund, { currency: order.currency }),
            })}
      </Text>
      <TextField control={form.control} name="reason" label={t('actions.cancel.reason')} />
    </FormSheet>
  );
}
