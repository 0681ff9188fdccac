import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { ExpenseForm, type ExpenseInput } from '../components/expenses/ExpenseForm';

export function NewExpenseScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const createExpense = useApiMutation('post', '/expenses');

  async function saveExpense(body: ExpenseInput): Promise<void> {
    const { date } = await createExpense.mutateAsync({ body });
    showToast(t('expense.created', { date: formatDate(date) }));
    goBack();
  }

  return <ExpenseForm onSubmit={saveExpense} />;
}
