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
import { DueDateSheet } from './DueDateSheet';
import { InvoiceCard, type InvoiceCardProps } from './InvoiceCard';

interface StaffInvoiceCardProps extends Pick<InvoiceCardProps, 'invoice' | 'onPress'> {
  /** Opens the payment sheet at once. */
  initialPaymentTarget?: PaymentTarget;
}

/** An invoice whose installments can be paid and rescheduled. */
export function StaffInvoiceCard({
  invoice,
  onPress,
  initialPaymentTarget,
}: StaffInvoiceCardProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const [paymentTarget, setPaymentTarget] = useState(initialPaymentTarget);
  const [menuInstallment, setMenuInstallment] = useState<Schemas['Installment']>();
  const [rescheduledInstallment, setRescheduledInstallment] = useState<Schemas['Installment']>();
  const nextInstallmentId = findNextInstallment(invoice)?.id;

  function renderPaymentButton({ id, status }: Schemas['Installment']): ReactElement | null {
    if (status !== 'overdue' && id !== nextInstallmentId) return null;
    return (
      <Button
        label={t('installment.recordPayment')}
        variant={status === 'overdue' ? 'primary' : 'tonal'}
        size="small"
        needsConnection
        onPress={() => setPaymentTarget({ installmentIds: [id] })}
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
            {
              label: t('payment.record'),
              icon: 'cash-outline',
              needsConnection: true,
              onPress: () => setPaymentTarget({ installmentIds: [menuInstallment.id] }),
            },
            {
              label: t('dueDate.change'),
              icon: 'calendar-outline',
              needsConnection: true,
              onPress: () => setRescheduledInstallment(menuInstallment),
            },
          ]}
          onClose={() => setMenuInstallment(undefined)}
        />
      )}
      {paymentTarget && <PaymentSheet {...paymentTarget} onClose={() => setPaymentTarget(undefined)} />}
      {rescheduledInstallment && (
        <DueDateSheet
          installment={rescheduledInstallment}
          onClose={() => setRescheduledInstallment(undefined)}
        />
      )}
    </>
  );
}
