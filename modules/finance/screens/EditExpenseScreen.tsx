import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import type { FormChanges } from '@/common/forms/formChanges';
import { ExpenseForm, type ExpenseInput } from '../components/expenses/ExpenseForm';
import { ExpensePhoto } from '../components/expenses/ExpensePhoto';

export function EditExpenseScreen(): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const { id } = useLocalSearchParams<{ id: string }>();
  const expenseQuery = useApiQuery('/expenses/{id}', { path: { id } });
  const updateExpense = useApiMutation('patch', '/expenses/{id}');
  const deleteExpense = useApiMutation('delete', '/expenses/{id}', {
    onSuccess: () => showToast(t('expense.deleted')),
    onError: (error) => showErrorToast(error),
  });

  // Leaves after the render that lifts the form's discard guard.
  const isDeleted = deleteExpense.isSuccess;
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  async function saveExpense(_input: ExpenseInput, changes: FormChanges<ExpenseInput>): Promise<void> {
    if (changes) await updateExpense.mutateAsync({ path: { id }, body: changes });
    showToast(t('common:saved'));
    goBack();
  }

  async function confirmDeletion({ amount, category, repeatsOn }: Schemas['Expense']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('expense.deleteQuestion'),
      message: t(repeatsOn ? 'expense.deleteRepeatingEffect' : 'expense.deleteEffect', {
        amount: formatMoney(amount),
        category,
      }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteExpense.mutate({ path: { id } });
  }

  return (
    <EditScreenLoader query={expenseQuery} title={t('expense.edit')}>
      {(expense) => (
        <ExpenseForm
          expense={expense}
          isDeleted={isDeleted}
          onSubmit={saveExpense}
          onDelete={() => confirmDeletion(expense)}
        >
          <ExpensePhoto expense={expenseQuery.data ?? expense} />
        </ExpenseForm>
      )}
    </EditScreenLoader>
  );
}
