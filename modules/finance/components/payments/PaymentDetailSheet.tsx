import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import { isPositiveAmount } from '../../invoiceLabels';
import { ReversalSheet } from './ReversalSheet';

interface PaymentDetailSheetProps {
  payment: Schemas['Payment'];
  linksToInvoice?: boolean;
  onClose(): void;
}

export function PaymentDetailSheet({
  payment,
  linksToInvoice,
  onClose,
}: PaymentDetailSheetProps): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDate } = useFormatter();
  const { audience } = useSession();
  const { shareReceipt } = useShareReceipt();
  const [visibleSheet, setVisibleSheet] = useState<'detail' | 'reversal' | null>('detail');
  const { currency, lateFeeAmount, recordedByName, reversalReason } = payment;
  const isReversal = payment.reversesPaymentId !== null;

  function openReversal(): void {
    closeSheetThen(
      () => setVisibleSheet(null),
      () => setVisibleSheet('reversal'),
    );
  }

  if (visibleSheet === null) return null;
  if (visibleSheet === 'reversal') return <ReversalSheet payment={payment} onClose={onClose} />;
  return (
    <Sheet
      title={isReversal ? t('reversal.label') : t('receipt.numbered', { number: payment.receiptNumber })}
      subtitle={payment.studentName}
      onClose={onClose}
    >
      {payment.isReversed && <Notice tone="warning" message={t('reversal.notice')} />}
      <Column gap="sm">
        <DetailRow label={t('amount')} value={formatMoney(payment.amount, { currency })} isTotal />
        {isPositiveAmount(lateFeeAmount) && (
          <DetailRow label={t('payment.feeIncluded')} value={formatMoney(lateFeeAmount, { currency })} />
        )}
        <DetailRow label={t('date')} value={formatDate(payment.receivedOn)} />
        <DetailRow label={t('payment.method')} value={t(`method.${payment.method}`)} />
        <DetailRow
          label={t('invoice.title', { number: payment.invoiceNumber })}
          value={t('installment.numbered', { number: payment.installmentNumber })}
        />
        {recordedByName ? <DetailRow label={t('payment.recordedBy')} value={recordedByName} /> : null}
        {reversalReason ? <DetailRow label={t('reversal.reason')} value={reversalReason} /> : null}
      </Column>
      <Column gap="sm">
        {!isReversal && (
          <Button
            label={t('receipt.share')}
            icon="share-outline"
            needsConnection
            onPress={() => closeSheetThen(onClose, () => shareReceipt(payment.id, payment.studentName))}
          />
        )}
        {linksToInvoice && (
          <Button
            label={t('invoice.open')}
            variant="tonal"
            onPress={() => closeSheetThen(onClose, () => router.push(`/invoices/${payment.invoiceId}`))}
          />
        )}
        {audience === 'staff' && !isReversal && !payment.isReversed && (
          <Button label={t('reversal.title')} variant="danger" needsConnection onPress={openReversal} />
        )}
      </Column>
    </Sheet>
  );
}
