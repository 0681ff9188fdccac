import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { QueryView } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { useAppForm } from '@/common/forms/useAppForm';
import { priceFieldNames, PriceFields, toPriceFormValues } from '@/modules/classes';
import { NetworkPriceEffect } from '../components/NetworkPriceEffect';
import { getGroupKey, isGroupPreselected, type UnitGroup } from '../unitGroups';
import { createPriceFormSchema } from '../validation/priceForm';

interface NetworkPriceFormProps {
  courseId: string;
  network: Schemas['NetworkCoursePrices'];
  editedRow?: Schemas['NetworkCoursePrices']['prices'][number];
}

function NetworkPriceForm({ courseId, network, editedRow }: NetworkPriceFormProps): ReactElement {
  const { t } = useTranslation('courses');
  const { formatDate, getToday } = useFormatter();
  const path = { id: courseId };
  const courseQuery = useApiQuery('/courses/{id}', { path });
  const changePrice = useApiMutation('post', '/courses/{id}/network-prices');
  const [currency, setCurrency] = useState(editedRow?.currency ?? network.currencies[0] ?? '');
  const [selectionByGroupKey, setSelectionByGroupKey] = useState<Record<string, boolean>>({});
  const initialRow = editedRow ?? network.prices.find((row) => row.currency === currency);
  const schema = createPriceFormSchema(currency);

  const form = useAppForm({
    schema,
    defaultValues: {
      ...toPriceFormValues(initialRow?.price),
      startDate: editedRow?.price.startDate ?? getToday(),
      isRemoved: false,
    },
    async onSubmit(input): Promise<void> {
      await changePrice.mutateAsync({ path, body: { ...input, currency, unitIds } });
      showToast(t('network.saved', { count: unitIds.length }));
      goBack();
    },
  });

  const values = useWatch({ control: form.control });
  const change = schema.safeParse(values).data;
  const preview = useApiPreview(
    '/courses/{id}/network-price-preview',
    change ? { path, body: { ...change, currency } } : null,
  );
  const selectedGroups: UnitGroup[] = (preview.query.data?.groups ?? []).filter(
    (group, _index, groups) =>
      selectionByGroupKey[getGroupKey(group)] ?? isGroupPreselected(group, groups, editedRow?.price),
  );
  const unitIds: string[] = selectedGroups.flatMap((group) => group.units.map((unit) => unit.id));

  return (
    <FormScreen
      form={form}
      title={
        editedRow ? t('price.from', { date: formatDate(editedRow.price.startDate) }) : t('price.newTitle')
      }
      subtitle={courseQuery.data?.name}
      isSubmitDisabled={change !== undefined && (!preview.isCurrent || unitIds.length === 0)}
      needsConnection
    >
      {!editedRow && network.currencies.length > 1 && (
        <SegmentedControl
          options={network.currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setCurrency}
        />
      )}
      {!editedRow && <DateField control={form.control} name="startDate" label={t('price.startDate')} />}
      {!values.isRemoved && (
        <PriceFields control={form.control} names={priceFieldNames} currency={currency} />
      )}
      {editedRow && <SwitchField control={form.control} name="isRemoved" label={t('price.remove')} />}
      {change && (
        <QueryView query={preview.query} skeleton={['card']}>
          {({ groups }) => (
            <NetworkPriceEffect
              currency={currency}
              groups={groups}
              selectedGroups={selectedGroups}
              onSelect={(group, isSelected) =>
                setSelectionByGroupKey({ ...selectionByGroupKey, [getGroupKey(group)]: isSelected })
              }
            />
          )}
        </QueryView>
      )}
    </FormScreen>
  );
}

/** The `currency`, `startDate` and `tuitionAmount` parameters of the route edit that price. */
export function NetworkPriceScreen(): ReactElement {
  const { t } = useTranslation('courses');
  const { id, currency, startDate, tuitionAmount } = useLocalSearchParams<{
    id: string;
    currency?: string;
    startDate?: string;
    tuitionAmount?: string;
  }>();
  const pricesQuery = useApiQuery('/courses/{id}/network-prices', { path: { id } });
  return (
    <EditScreenLoader query={pricesQuery} title={t('network.title')}>
      {(network) => (
        <NetworkPriceForm
          courseId={id}
          network={network}
          editedRow={network.prices.find(
            (row) =>
              row.currency === currency &&
              row.price.startDate === startDate &&
              row.price.tuitionAmount === tuitionAmount,
          )}
        />
      )}
    </EditScreenLoader>
  );
}
