import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePermissions } from '@/common/session/usePermissions';
import { ExpensesView } from '../components/expenses/ExpensesView';
import { InvoicesView } from '../components/invoices/InvoicesView';
import { PaymentsView } from '../components/payments/PaymentsView';

/** The `tab` parameter of the route selects the view. */
export function FinanceScreen(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { hasPermission } = usePermissions();
  if (tab === 'payments') return <PaymentsView />;
  if (tab === 'expenses' && hasPermission('expenses.manage')) return <ExpensesView />;
  return <InvoicesView />;
}
