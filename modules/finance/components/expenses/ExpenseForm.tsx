import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireAmount, requireDate, requireText } from '@/common/forms/validation';
import { ExpenseCategoryField } from './ExpenseCategoryField';

const expenseSchema = z.object({
  amount: requireAmount(),
  category: requireText(60),
  date: requireDate(),
  note: allowBlank(requireText(500)),
  repeatsMonthly: z.boolean(),
});
export type ExpenseInput = z.output<typeof expenseSchema>;

interface ExpenseFormProps extends PropsWithChildren {
  expense?: Schemas['Expense'];
  onSubmit(input: ExpenseInput, changes: FormChanges<ExpenseInput>): Promise<void>;
  onDelete?(): Promise<void>;
  /** Lets the screen close without asking about unsaved input. */
  isDeleted?: boolean;
}

export function ExpenseForm({
  expense,
  onSubmit,
  onDelete,
  isDeleted,
  children,
}: ExpenseFormProps): ReactElement {
  const { t } = useTranslation(['finance', 'errors']);
  const { formatDate, formatDecimalInput, formatMoney, getToday } = useFormatter();
  const form = useAppForm({
    schema: expenseSchema,
    defaultValues: {
      amount: formatDecimalInput(expense?.amount),
      category: expense?.category ?? '',
      date: expense?.date ?? getToday(),
      note: expense?.note ?? '',
      repeatsMonthly: Boolean(expense?.repeatsOn),
    },
    onSubmit,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(expense ? 'expense.edit' : 'expense.new')}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleted }}
      needsConnection
    >
      {expense?.statementId ? (
        <>
          <Figure value={formatMoney(expense.amount)} />
          <Notice icon="lock-closed-outline" message={t('errors:expense_has_statement')} />
        </>
      ) : (
        <MoneyField control={control} name="amount" label={t('amount')} isLarge autoFocus={!expense} />
      )}
      <ExpenseCategoryField control={control} name="category" />
      <DateField control={control} name="date" label={t('date')} />
      <TextField control={control} name="note" label={t('expense.note')} enterKeyHint="done" />
      {!expense?.statementId && (
        <SwitchField
          control={control}
          name="repeatsMonthly"
          label={t('expense.repeats')}
          hint={
            expense?.repeatsOn
              ? t('expense.repeatsOn', { date: formatDate(expense.repeatsOn) })
              : t('expense.repeatsHint')
          }
        />
      )}
      {children}
      {onDelete && !expense?.statementId && (
        <Button
          label={t('expense.delete')}
          icon="trash-outline"
          variant="danger"
          needsConnection
          onPress={onDelete}
        />
      )}
    </FormScreen>
  );
}
