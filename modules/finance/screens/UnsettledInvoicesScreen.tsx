import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { RowValue } from '@/common/components/lists/RowValue';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

type UnsettledInvoice = Schemas['UnsettledInvoice'];

export function UnsettledInvoicesScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDate, formatMoney } = useFormatter();
  const [selectedInvoice, setSelectedInvoice] = useState<UnsettledInvoice | null>(null);
  const invoices = useApiList('/unsettled-invoices', {});
  const keepBalance = useApiMutation('post', '/enrolments/{id}/keep-balance', {
    onSuccess: () => showToast(t('unsettled.kept')),
    onError: showErrorToast,
  });

  function listActions(invoice: UnsettledInvoice): SheetAction[] {
    return [
      {
        label: t('unsettled.open', { number: invoice.invoiceNumber }),
        description: t('unsettled.openDescription'),
        icon: 'receipt-outline',
        onPress: () => router.push(`/invoices/${invoice.invoiceId}`),
      },
      {
        label: t('unsettled.keep'),
        description: t('unsettled.keepDescription', { amount: formatMoney(invoice.unpaidAmount) }),
        icon: 'checkmark-circle-outline',
        needsConnection: true,
        onPress: () => keepBalance.mutate({ path: { id: invoice.enrolmentId } }),
      },
    ];
  }

  function renderRow(invoice: UnsettledInvoice): ReactElement {
    return (
      <ListRow
        title={invoice.studentName}
        subtitle={joinDetails(
          invoice.className,
          t('unsettled.leftOn', { date: formatDate(invoice.endDate) }),
        )}
        lineCount={2}
        trailing={
          <RowValue
            value={formatMoney(invoice.unpaidAmount)}
            caption={t('unsettled.installments', { count: invoice.installmentCount })}
          />
        }
        onPress={() => setSelectedInvoice(invoice)}
      />
    );
  }

  return (
    <Screen title={t('unsettled.title')} isReadOnlyOffline>
      <PagedList
        list={invoices}
        getKey={({ enrolmentId, invoiceId }) => `${enrolmentId} ${invoiceId}`}
        header={invoices.items.length > 0 && <Notice message={t('unsettled.hint')} />}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="checkmark-circle"
            title={t('unsettled.emptyTitle')}
            message={t('unsettled.emptyMessage')}
          />
        }
      />
      {selectedInvoice && (
        <ActionSheet
          title={selectedInvoice.studentName}
          subtitle={selectedInvoice.className}
          actions={listActions(selectedInvoice)}
          onClose={() => setSelectedInvoice(null)}
        />
      )}
    </Screen>
  );
}
