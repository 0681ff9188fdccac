import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Chip } from '@/common/components/controls/Chip';
import { Column, Row } from '@/common/components/layout/Layout';
import { deduplicateSpellings } from '@/common/format/text';
import type { FieldProps } from '@/common/forms/Field';
import { TextField } from '@/common/forms/TextField';

const commonCategories = ['rent', 'salaries', 'utilities', 'marketing', 'supplies', 'taxes'] as const;

/** A text field with a chip for each category that the unit uses. */
export function ExpenseCategoryField<TValues extends FieldValues>(
  props: Pick<FieldProps<TValues>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('finance');
  const { value, onChange } = useController(props).field;
  const usedCategories = useApiQuery('/expenses/categories', {}).data?.categories ?? [];
  const defaultCategories = usedCategories.length < commonCategories.length ? commonCategories : [];
  const suggestions = deduplicateSpellings([
    ...usedCategories,
    ...defaultCategories.map((key) => t(`expense.categories.${key}`)),
  ]);
  return (
    <Column gap="sm">
      <TextField {...props} label={t('expense.category')} />
      <Row gap="sm" wraps>
        {suggestions.map((name) => (
          <Chip key={name} label={name} isSelected={name === value} onPress={() => onChange(name)} />
        ))}
      </Row>
    </Column>
  );
}
