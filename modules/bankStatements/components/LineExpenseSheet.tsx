import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Text } from '@/common/components/content/Text';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { ExpenseCategoryField } from '@/modules/finance';
import { describeLine } from '../labels';
import type { LineProps } from './lineProps';

const expenseSchema = z.object({ category: requireText(60) });

type LineExpenseSheetProps = Pick<LineProps, 'line' | 'actions'> & { onClose(): void };

export function LineExpenseSheet({ line, actions, onClose }: LineExpenseSheetProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const form = useAppForm({
    schema: expenseSchema,
    defaultValues: { category: '' },
    onSubmit: ({ category }) => actions.createExpense(line, category).then(onClose),
  });
  return (
    <FormSheet
      title={t('expense.add')}
      subtitle={describeLine(line)}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <ExpenseCategoryField control={form.control} name="category" />
      <Text variant="secondary" color="secondaryText">
        {t('expense.hint')}
      </Text>
    </FormSheet>
  );
}
