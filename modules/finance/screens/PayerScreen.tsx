import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { PendingPayments } from '../components/notices/PendingPayments';
import { InstallmentChecklist } from '../components/payers/InstallmentChecklist';
import { PayerHistory } from '../components/payers/PayerHistory';
import { PayerMenu } from '../components/payers/PayerMenu';
import { BillingDetailsSection, DueNowCard, PayerStudentsSection } from '../components/payers/PayerSections';
import { PayButton } from '../components/payments/PayButton';
import { PaymentSheet } from '../components/payments/PaymentSheet';
import type { PaymentTarget } from '../hooks/usePaymentForm';
import { isPositiveAmount } from '../invoiceLabels';
import { describePayer } from '../payerLabels';

const HISTORY_PAGE_SIZE = 6;

interface SelectionProps {
  account: Schemas['PayerAccount'];
  selectedIds: string[];
}

function listDueIds({ installments }: Schemas['PayerAccount']): string[] {
  return installments.filter(({ isDue }) => isDue).map(({ id }) => id);
}

/** Starts with what is due and what falls due next. */
function UnpaidSection({
  account,
  selectedIds,
  onChange,
}: SelectionProps & { onChange(selectedIds: string[]): void }): ReactElement {
  const { t } = useTranslation('finance');
  const { installments } = account;
  const nextDueDate = installments.find(({ isDue }) => !isDue)?.dueDate;
  const initialInstallments = installments.filter(({ isDue, dueDate }) => isDue || dueDate === nextDueDate);
  return (
    <Section title={t('payer.toPay')}>
      <RowGroup>
        {installments.length === 0 ? (
          <ListRow
            title={t('payer.nothingToPay')}
            subtitle={isPositiveAmount(account.creditAmount) ? t('payer.creditHint') : undefined}
            lineCount={2}
            leading={<IconTile icon="checkmark-done" tone="success" />}
          />
        ) : (
          <InstallmentChecklist
            payerId={account.id}
            installments={installments}
            initialVisibleIds={initialInstallments.map(({ id }) => id)}
            selectedIds={selectedIds}
            onChange={onChange}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function TakePaymentButton({
  account,
  selectedIds,
  onPress,
}: SelectionProps & { onPress(): void }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const isDueSelection = selectedIds.join() === listDueIds(account).join();
  const body = { payerId: account.id, installmentIds: selectedIds };
  const preview = useApiPreview('/receipts/preview', isDueSelection ? null : { body });
  const previewedAmount = preview.isCurrent ? preview.query.data?.amountDue : undefined;
  const amount = isDueSelection ? account.dueNowAmount : previewedAmount;
  return (
    <Button
      label={
        amount && isPositiveAmount(amount)
          ? t('payer.take', { amount: formatMoney(amount) })
          : t('payer.takePayment')
      }
      variant={selectedIds.length > 0 ? 'primary' : 'tonal'}
      needsConnection
      onPress={onPress}
    />
  );
}

/** What one payer owes across students, their credit and their history, for staff and for that payer. */
export function PayerScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { hasPermission } = usePermissions();
  const { shareDownload, isSharing } = useShareDownload();
  const accountQuery = useApiQuery('/payers/{id}/account', { path: { id } });
  const history = useApiList('/payers/{id}/history', { path: { id }, query: { limit: HISTORY_PAGE_SIZE } });
  // Undefined follows what is due, until the user changes the selection.
  const [checkedIds, setCheckedIds] = useState<string[]>();
  const [paymentTarget, setPaymentTarget] = useState<PaymentTarget>();
  const data = hasContent(accountQuery) ? accountQuery.data : undefined;
  const selectedIds = (data?.installments ?? [])
    .filter((installment) => checkedIds?.includes(installment.id) ?? installment.isDue)
    .map((installment) => installment.id);

  function shareStatement(): void {
    shareDownload('/payers/{id}/statement', { path: { id } }, `${t('payer.statement')} ${data?.name}.pdf`);
  }

  function renderFooter(account: Schemas['PayerAccount']): ReactNode {
    if (hasPermission('payments.take')) {
      return (
        <TakePaymentButton
          account={account}
          selectedIds={selectedIds}
          onPress={() => setPaymentTarget({ payerId: id, installmentIds: selectedIds })}
        />
      );
    }
    return (
      account.installments.length > 0 && (
        <PayButton installmentIds={selectedIds} disabled={selectedIds.length === 0} />
      )
    );
  }

  return (
    <ScrollScreen
      isReadOnlyOffline
      title={data?.name ?? t('payer.account')}
      subtitle={data && describePayer(data)}
      actions={
        data && (
          <>
            <IconButton
              icon="share-outline"
              label={t('payer.shareStatement')}
              disabled={isSharing}
              onPress={shareStatement}
            />
            {hasPermission('invoices.manage') && <PayerMenu payer={data} />}
          </>
        )
      }
      footer={data && renderFooter(data)}
    >
      <QueryView query={accountQuery} skeleton={['card', 3, 2]}>
        {(account) => (
          <>
            <DueNowCard account={account} />
            <PendingPayments payerId={id} />
            <UnpaidSection account={account} selectedIds={selectedIds} onChange={setCheckedIds} />
            <Section
              title={t('payer.history')}
              action={{
                label: t('payer.statement'),
                isLoading: isSharing,
                needsConnection: true,
                onPress: shareStatement,
              }}
            >
              <PayerHistory history={history} />
            </Section>
            {hasPermission('people.manage') && <PayerStudentsSection account={account} />}
            {account.kind === 'company' && <BillingDetailsSection account={account} />}
          </>
        )}
      </QueryView>
      {paymentTarget && <PaymentSheet {...paymentTarget} onClose={() => setPaymentTarget(undefined)} />}
    </ScrollScreen>
  );
}
