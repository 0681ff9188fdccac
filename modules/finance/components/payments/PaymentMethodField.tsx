import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ChoiceField } from '@/common/forms/ChoiceField';
import type { FieldProps } from '@/common/forms/Field';
import { useDeskPaymentMethods } from '../../hooks/useDeskPaymentMethods';

/** The desk's methods, and the field's initial method when that is another. */
export function PaymentMethodField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactElement {
  const { t } = useTranslation('finance');
  const [initialMethod] = useState<Schemas['PaymentMethod']>(useController(props).field.value);
  const unitMethods = useDeskPaymentMethods();
  const methods = [...new Set([...unitMethods, initialMethod])];
  return (
    <ChoiceField {...props} options={methods.map((value) => ({ value, label: t(`method.${value}`) }))} />
  );
}
