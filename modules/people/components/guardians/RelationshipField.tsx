import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/common/forms/Field';
import { SelectField } from '@/common/forms/SelectField';
import { relationships } from '../../validation/guardianForm';

export function RelationshipField<TValues extends FieldValues>(
  props: Pick<FieldProps<TValues>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('people');
  const options = relationships.map((value) => ({ value, label: t(`relationships.${value}`) }));
  return <SelectField {...props} label={t('guardian.relationship')} options={options} />;
}
