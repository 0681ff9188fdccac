import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { useOrderLabels } from '../components/OrderRow';
import { appearanceByOrderStage } from '../orderAppearance';

const schema = z.object({
  name: requireText(100),
  orderIds: z.array(z.string()).min(1, 'no_order_selected'),
});

function OrderCheckRow({
  order,
  ...props
}: {
  order: Schemas['OrderSummary'];
  isChecked: boolean;
  onToggle(): void;
}): ReactElement {
  return (
    <CheckRow
      {...useOrderLabels(order)}
      {...props}
      leading={<IconTile {...appearanceByOrderStage[order.status]} />}
    />
  );
}

export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDate, getToday } = useFormatter();
  const orders = useApiList('/orders', { query: { status: 'submitted' } });
  const createGroup = useApiMutation('post', '/order-groups');
  const form = useAppForm({
    schema,
    defaultValues: { name: t('group.defaultName', { date: formatDate(getToday()) }), orderIds: [] },
    async onSubmit({ name, orderIds }) {
      // A selected order leaves the list when its unit cancels it.
      const listedIds = orderIds.filter((orderId) => orders.items.some(({ id }) => id === orderId));
      const group = await createGroup.mutateAsync({ body: { name, orderIds: listedIds } });
      router.replace(`/order-groups/${group.id}`);
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'orderIds' });
  const selectedIds = field.value;

  function toggleOrder(id: string): void {
    field.onChange(
      selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );
  }

  if (!hasContent(orders.query) || orders.items.length === 0) {
    return (
      <ScrollScreen title={t('group.create')} isModal>
        <QueryView query={orders.query}>
          {() => (
            <EmptyState icon="layers" title={t('group.nothingTitle')} message={t('group.nothingMessage')} />
          )}
        </QueryView>
      </ScrollScreen>
    );
  }

  const selectionError = fieldState.error?.message && getFieldErrorMessage(fieldState.error.message);
  return (
    <FormScreen
      title={t('group.create')}
      form={{ ...form, errorMessage: selectionError || form.errorMessage }}
      submitLabel={t('group.submit')}
      needsConnection
    >
      <TextField control={form.control} name="name" label={t('group.name')} />
      <Section
        title={t('group.submittedOrders')}
        action={{
          label: t('group.selectAll'),
          onPress: () => field.onChange(orders.items.map(({ id }) => id)),
        }}
      >
        <RowGroup>
          {orders.items.map((order) => (
            <OrderCheckRow
              key={order.id}
              order={order}
              isChecked={selectedIds.includes(order.id)}
              onToggle={() => toggleOrder(order.id)}
            />
          ))}
        </RowGroup>
        <LoadMoreButton list={orders} />
      </Section>
    </FormScreen>
  );
}
