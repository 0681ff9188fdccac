import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Button, type ButtonProps } from '@/common/components/controls/Button';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { isInvoiceOutstanding } from '../invoiceLabels';
import { StaffInvoiceCard } from './invoices/StaffInvoiceCard';
import { StudentPayerCard } from './payers/StudentPayerCard';

export function StudentFinanceTab({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('finance');
  const invoices = useApiList('/invoices', { query: { studentId: student.id } });
  const outstandingFirst = [...invoices.items].sort(
    (first, second) => Number(isInvoiceOutstanding(second)) - Number(isInvoiceOutstanding(first)),
  );
  const createAction: ButtonProps = {
    label: t('invoice.create'),
    needsConnection: true,
    onPress: () => router.push({ pathname: '/invoices/new', params: { studentId: student.id } }),
  };

  return (
    <>
      <StudentPayerCard student={student} />
      <QueryView query={invoices.query} skeleton={[4]}>
        {() =>
          invoices.items.length === 0 ? (
            <EmptyState
              icon="receipt"
              title={t('invoices.emptyTitle')}
              message={t('invoices.emptyMessage')}
              action={createAction}
            />
          ) : (
            <>
              {outstandingFirst.map((invoice) => (
                <StaffInvoiceCard
                  key={invoice.id}
                  invoice={invoice}
                  onPress={() => router.push(`/invoices/${invoice.id}`)}
                />
              ))}
              <LoadMoreButton list={invoices} />
              <Button icon="add" variant="tonal" {...createAction} />
            </>
          )
        }
      </QueryView>
    </>
  );
}
