import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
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
import { PriceChangeEffect } from '../components/PriceChangeEffect';
import { createPriceFormSchema } from '../validation/priceForm';

const priceFormSchema = createPriceFormSchema();

interface CoursePriceFormProps {
  course: Schemas['Course'];
  editedPrice?: Schemas['CoursePrice'];
}

function CoursePriceForm({ course, editedPrice }: CoursePriceFormProps): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const { formatDate, getToday } = useFormatter();
  const changePrice = useApiMutation('post', '/courses/{id}/prices');
  const [selectionByClassId, setSelectionByClassId] = useState<Record<string, boolean>>({});
  const path = { id: course.id };

  const form = useAppForm({
    schema: priceFormSchema,
    defaultValues: {
      ...toPriceFormValues(editedPrice ?? course.currentPrice),
      startDate: editedPrice?.startDate ?? getToday(),
      isRemoved: false,
    },
    async onSubmit(input): Promise<void> {
      await changePrice.mutateAsync({ path, body: { ...input, classIds } });
      showToast(t('common:saved'));
      goBack();
    },
  });

  const values = useWatch({ control: form.control });
  const change = priceFormSchema.safeParse(values).data;
  const preview = useApiPreview('/courses/{id}/price-preview', change ? { path, body: change } : null);
  const classIds: string[] = (preview.query.data?.classes ?? [])
    .filter(({ id, isPreselected }) => selectionByClassId[id] ?? isPreselected)
    .map(({ id }) => id);

  return (
    <FormScreen
      form={form}
      title={editedPrice ? t('price.from', { date: formatDate(editedPrice.startDate) }) : t('price.newTitle')}
      subtitle={course.name}
      isSubmitDisabled={change !== undefined && !preview.isCurrent}
      needsConnection
    >
      {!editedPrice && <DateField control={form.control} name="startDate" label={t('price.startDate')} />}
      {!values.isRemoved && <PriceFields control={form.control} names={priceFieldNames} />}
      {editedPrice && <SwitchField control={form.control} name="isRemoved" label={t('price.remove')} />}
      {change && (
        <QueryView query={preview.query} skeleton={['card']}>
          {(effect) => (
            <PriceChangeEffect
              preview={effect}
              selectedClassIds={classIds}
              onSelect={(id, isSelected) =>
                setSelectionByClassId({ ...selectionByClassId, [id]: isSelected })
              }
            />
          )}
        </QueryView>
      )}
    </FormScreen>
  );
}

/** The `startDate` parameter of the route edits the price that starts on that day. */
export function CoursePriceScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const { id, startDate } = useLocalSearchParams<{ id: string; startDate?: string }>();
  return (
    <EditScreenLoader query={useApiQuery('/courses/{id}', { path: { id } })} title={t('form.price')}>
      {(course) => (
        <CoursePriceForm
          course={course}
          editedPrice={course.prices.find((price) => price.startDate === startDate)}
        />
      )}
    </EditScreenLoader>
  );
}
