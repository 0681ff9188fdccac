import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireNumber } from '@/common/forms/validation';
import { BookLineCard } from '../components/BookLineCard';

function listOutstandingLines(order: Schemas['Order']): Schemas['Order']['lines'] {
  return order.lines
    .map((line) => ({ ...line, qty: line.qty - line.receivedQty }))
    .filter(({ qty }) => qty > 0);
}

function DeliveryForm({ order }: { order: Schemas['Order'] }): ReactElement {
  const { t } = useTranslation('orders');
  // The fields stay as they were opened. The server refuses copies that a colleague has received since.
  const [lines] = useState(() => listOutstandingLines(order));
  const receiveOrder = useApiMutation('post', '/orders/{id}/receive');
  const form = useAppForm({
    schema: z.object({
      qtyByLineId: z.object(
        Object.fromEntries(lines.map(({ id, qty }) => [id, requireNumber({ min: 0, max: qty })])),
      ),
    }),
    defaultValues: { qtyByLineId: Object.fromEntries(lines.map(({ id, qty }) => [id, String(qty)])) },
    async onSubmit({ qtyByLineId }) {
      const body = { lines: Object.entries(qtyByLineId).map(([id, qty]) => ({ id, qty })) };
      await receiveOrder.mutateAsync({ path: { id: order.id }, body });
      showToast(t('actions.receive.done'));
      goBack();
    },
  });
  const enteredQuantities = Object.values(useWatch({ control: form.control, name: 'qtyByLineId' }));
  const copyCount = enteredQuantities.reduce((total, qty) => total + (Number(qty) || 0), 0);

  return (
    <FormScreen
      title={t('delivery.title')}
      subtitle={t('order', { number: order.number })}
      form={form}
      submitLabel={t('delivery.submit', { count: copyCount })}
      isSubmitDisabled={copyCount === 0}
      needsConnection
    >
      <Notice icon="cube-outline" message={t('delivery.hint')} />
      {lines.map((line) => (
        <BookLineCard key={line.id} book={line} details={t('delivery.outstanding', { count: line.qty })}>
          <TextField
            control={form.control}
            name={`qtyByLineId.${line.id}`}
            kind="integer"
            label={t('delivery.field')}
          />
        </BookLineCard>
      ))}
    </FormScreen>
  );
}

export function DeliveryScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useApiQuery('/orders/{id}', { path: { id } });
  return (
    <EditScreenLoader query={orderQuery} title={t('delivery.title')}>
      {(order) => <DeliveryForm order={order} />}
    </EditScreenLoader>
  );
}
