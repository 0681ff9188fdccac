import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { joinDetails } from '@/common/format/text';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { PriceForm } from '../components/PriceForm';

export function PriceOrderScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useApiQuery('/orders/{id}', { path: { id } });
  const priceOrder = useApiMutation('post', '/orders/{id}/price');
  return (
    <EditScreenLoader query={orderQuery} title={t('actions.price.label')}>
      {(order) => (
        <PriceForm
          subtitle={joinDetails(order.unitName, t('order', { number: order.number }))}
          currency={order.currency}
          lines={order.lines}
          savePrices={(lines) => priceOrder.mutateAsync({ path: { id }, body: { lines } })}
        />
      )}
    </EditScreenLoader>
  );
}
