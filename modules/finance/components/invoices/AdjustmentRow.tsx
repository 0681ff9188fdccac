import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { EntryRow } from '../EntryRow';

interface AdjustmentRowProps {
  adjustment: Schemas['Adjustment'];
  currency: string;
}

/** Pressing an adjustment that can be undone offers that. */
export function AdjustmentRow({ adjustment, currency }: AdjustmentRowProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate, formatMoney } = useFormatter();
  const confirm = useConfirm();
  const undo = useApiMutation('post', '/adjustments/{id}/undo');
  const { id, kind, amount, installmentNumber: number, adjustedOn, reason, recordedByName } = adjustment;

  async function undoAdjustment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('adjustment.undoTitle'),
      message: t('adjustment.undoMessage', { amount: formatMoney(amount, { currency }), number }),
      confirmLabel: t('adjustment.undo'),
    });
    if (!isConfirmed) return;
    await undo.mutateAsync({ path: { id } });
    showToast(t('entryKind.undo'));
  }

  return (
    <EntryRow
      kind={kind}
      title={t(kind === 'refund' ? 'refund.forgiven' : `entryKind.${kind}`)}
      subtitle={joinDetails(formatDate(adjustedOn, 'short'), reason, recordedByName)}
      amount={kind === 'undo' ? amount.replace('-', '') : `-${amount}`}
      currency={currency}
      caption={t('installment.numbered', { number })}
      onPress={
        adjustment.allowedActions.includes('undo') ? () => undoAdjustment().catch(showErrorToast) : undefined
      }
    />
  );
}
