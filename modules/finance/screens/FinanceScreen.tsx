import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExpensesView } from '../components/ExpensesView';
import { InvoicesView } from '../components/InvoicesView';
import { PaymentsView } from '../components/PaymentsView';

/** The `tab` parameter of the route selects the view. */
export function FinanceScreen(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  if (tab === 'payments') return <PaymentsView />;
  if (tab === 'expenses') return <ExpensesView />;
  return <InvoicesView />;
}
