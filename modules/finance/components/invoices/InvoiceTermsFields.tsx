import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/content/Text';
import { DateField } from '@/common/forms/DateField';
import { MoneyField, TextField } from '@/common/forms/TextField';
import type { InvoiceTermsValues } from '../../validation/invoiceForm';

/** The discount, as an amount or a percentage, of the form in the enclosing FormProvider. */
export function DiscountField(): ReactElement {
  const { t } = useTranslation('finance');
  const { control, setValue } = useFormContext<InvoiceTermsValues>();
  const [isPercentage, setIsPercentage] = useState(false);
  // An enrolment can fill in either field while the other one shows.
  const hasPercentage = useWatch({ control, name: 'discountPct' }) !== '';
  if (hasPercentage && !isPercentage) setIsPercentage(true);
  const hasAmount = useWatch({ control, name: 'discount' }) !== '';
  if (hasAmount && !hasPercentage && isPercentage) setIsPercentage(false);

  function switchDiscountField(): void {
    setValue(isPercentage ? 'discountPct' : 'discount', '', { shouldDirty: true, shouldValidate: true });
    setIsPercentage(!isPercentage);
  }

  const discountProps = {
    control,
    label: t('terms.discount'),
    labelAction: {
      label: t(isPercentage ? 'terms.useAmount' : 'terms.usePercentage'),
      onPress: switchDiscountField,
    },
  };

  return isPercentage ? (
    <TextField
      {...discountProps}
      name="discountPct"
      kind="decimal"
      leading={<Text color="secondaryText">%</Text>}
    />
  ) : (
    <MoneyField {...discountProps} name="discount" />
  );
}

/** The installment count and first due date of the form in the enclosing FormProvider. */
export function InstallmentPlanFields(): ReactElement {
  const { t } = useTranslation('finance');
  const { control } = useFormContext<InvoiceTermsValues>();
  return (
    <>
      <TextField
        control={control}
        name="installmentCount"
        kind="integer"
        label={t('terms.installmentCount')}
      />
      <DateField
        control={control}
        name="firstDueDate"
        label={t('terms.firstDueDate')}
        hint={t('terms.firstDueDateHint')}
      />
    </>
  );
}
