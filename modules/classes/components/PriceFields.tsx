import type { ReactElement } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '@/common/components/layout/Layout';
import { ChoiceField } from '@/common/forms/ChoiceField';
import type { FieldProps } from '@/common/forms/Field';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { billingModes, type PriceFormValues } from '../validation/classForm';

interface PriceFieldsProps<TValues extends FieldValues> extends Pick<FieldProps<TValues>, 'control'> {
  names: Record<keyof PriceFormValues, FieldPath<TValues>>;
  /** Defaults to the active unit's. */
  currency?: string;
}

export const priceFieldNames = {
  billingMode: 'billingMode',
  tuitionAmount: 'tuitionAmount',
  installmentCount: 'installmentCount',
} as const;

export function PriceFields<TValues extends FieldValues>({
  control,
  names,
  currency,
}: PriceFieldsProps<TValues>): ReactElement {
  const { t } = useTranslation('classes');
  const isMonthly = useWatch({ control, name: names.billingMode }) === 'monthly';
  return (
    <>
      <ChoiceField
        control={control}
        name={names.billingMode}
        label={t('form.billingMode')}
        options={billingModes.map((value) => ({ value, label: t(`form.billingModes.${value}`) }))}
      />
      <Row align="flex-start">
        <MoneyField
          control={control}
          name={names.tuitionAmount}
          currency={currency}
          label={t(isMonthly ? 'form.monthlyAmount' : 'form.tuitionAmount')}
          grows
        />
        {!isMonthly && (
          <TextField
            control={control}
            name={names.installmentCount}
            label={t('form.installmentCount')}
            kind="integer"
            placeholder="1"
            grows
          />
        )}
      </Row>
    </>
  );
}
