import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireNumber, requireText } from '@/common/forms/validation';

const discountFormSchema = z.object({
  name: requireText(60),
  discountPct: requireNumber({ min: 0.01, max: 100, maxDecimals: 2 }),
});

interface DiscountSheetProps {
  /** Omitted for a new discount. */
  discount?: Schemas['Discount'];
  onClose(): void;
}

export function DiscountSheet({ discount, onClose }: DiscountSheetProps): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { formatDecimalInput } = useFormatter();
  const createDiscount = useApiMutation('post', '/discounts');
  const updateDiscount = useApiMutation('patch', '/discounts/{id}');
  const form = useAppForm({
    schema: discountFormSchema,
    defaultValues: { name: discount?.name ?? '', discountPct: formatDecimalInput(discount?.discountPct) },
    async onSubmit(body, changes) {
      if (!discount) await createDiscount.mutateAsync({ body });
      else if (changes) await updateDiscount.mutateAsync({ path: { id: discount.id }, body: changes });
      showToast(t('common:saved'));
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t(discount ? 'discounts.edit' : 'discounts.add')}
      needsConnection
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('discounts.name')}
        placeholder={t('discounts.namePlaceholder')}
      />
      <TextField
        control={control}
        name="discountPct"
        kind="decimal"
        label={t('discounts.percent')}
        hint={discount && t('discounts.keepsEnrolments')}
      />
    </FormSheet>
  );
}
