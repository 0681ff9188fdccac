import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { PaymentTarget } from '../../hooks/usePaymentForm';
import { findNextInstallment } from '../../invoiceLabels';
import { PaymentSheet } from '../payments/PaymentSheet';
import { AdjustmentSheet } from './AdjustmentSheet';
import { DueDateSheet } from './DueDateSheet';
import { InvoiceCard, type InvoiceCardProps } from './InvoiceCard';

/** An invoice whose installments can be paid, rescheduled and lowered. */
export function StaffInvoiceCard({
  invoice,
  onPress,
}: Pick<InvoiceCardProps, 'invoice' | 'onPress'>): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const [paymentTarget, setPaymentTarget] = useState<PaymentTarget>();
  const [menuInstallment, setMenuInstallment] = useState<Schemas['Installment']>();
  const [rescheduledInstallment, setRescheduledInstallment] = useState<Schemas['Installment']>();
  const [adjustedInstallment, setAdjustedInstallment] = useState<Schemas['Installment']>();
  const { payerId } = invoice;
  const nextInstallmentId = findNextInstallment(invoice)?.id;

  function renderPaymentButton({ id, status }: Schemas['Installment']): ReactElement | null {
    if (status !== 'overdue' && id !== nextInstallmentId) return null;
    return (
      <Button
        label={t('installment.recordPayment')}
        variant={status === 'overdue' ? 'primary' : 'tonal'}
        size="small"
        needsConnection
        onPress={() => setPaymentTarget({ payerId, installmentIds: [id] })}
      />
    );
  }

  return (
    <>
      <InvoiceCard
        invoice={invoice}
        onPress={onPress}
        renderAction={renderPaymentButton}
        onInstallmentPress={setMenuInstallment}
      />
      {menuInstallment && (
        <ActionSheet
          title={t('installment.title', {
            number: menuInstallment.number,
            total: invoice.installments.length,
          })}
          subtitle={joinDetails(
            invoice.studentName,
            t('installment.dueOn', { date: formatDate(menuInstallment.dueDate) }),
          )}
          actions={[
            menuInstallment.allowedActions.includes('record_payment') && {
              label: t('payment.record'),
              icon: 'cash-outline',
              needsConnection: true,
              onPress: () => setPaymentTarget({ payerId, installmentIds: [menuInstallment.id] }),
            },
            menuInstallment.allowedActions.includes('change_due_date') && {
              label: t('dueDate.change'),
              icon: 'calendar-outline',
              needsConnection: true,
              onPress: () => setRescheduledInstallment(menuInstallment),
            },
            menuInstallment.allowedActions.includes('adjust') && {
              label: t('adjustment.title'),
              description: t('adjustment.description'),
              icon: 'pricetag-outline',
              needsConnection: true,
              onPress: () => setAdjustedInstallment(menuInstallment),
            },
          ]}
          onClose={() => setMenuInstallment(undefined)}
        />
      )}
      {paymentTarget && <PaymentSheet {...paymentTarget} onClose={() => setPaymentTarget(undefined)} />}
      {adjustedInstallment && (
        <AdjustmentSheet
          installment={adjustedInstallment}
          onClose={() => setAdjustedInstallment(undefined)}
        />
      )}
      {rescheduledInstallment && (
        <DueDateSheet
          installment={rescheduledInstallment}
          onClose={() => setRescheduledInstallment(undefined)}
        />
      )}
    </>
  );
}
