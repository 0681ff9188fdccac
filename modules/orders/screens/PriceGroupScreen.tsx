import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { PriceForm } from '../components/PriceForm';

export function PriceGroupScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const path = { id: useLocalSearchParams<{ id: string }>().id };
  const groupQuery = useApiQuery('/order-groups/{id}', { path });
  const priceGroup = useApiMutation('post', '/order-groups/{id}/price');
  return (
    <EditScreenLoader query={groupQuery} title={t('actions.price.label')}>
      {(group) => (
        <PriceForm
          subtitle={group.name}
          currency={group.currency}
          lines={group.lines
            .filter((line) => line.isWaiting)
            .map((line) => ({ ...line, id: line.catalogueItemId }))}
          savePrices={(lines) =>
            priceGroup.mutateAsync({
              path,
              body: { lines: lines.map(({ id, unitPrice }) => ({ catalogueItemId: id, unitPrice })) },
            })
          }
        />
      )}
    </EditScreenLoader>
  );
}
