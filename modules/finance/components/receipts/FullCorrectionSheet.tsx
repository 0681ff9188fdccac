import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { PreviewView } from '../PreviewView';
import { CorrectionEffect } from './CorrectionEffect';

const reasonSchema = z.object({ reason: requireText(300) });
const pathByKind = { void: '/receipts/{id}/void', reversal: '/receipts/{id}/reverse' } as const;

interface FullCorrectionSheetProps {
  receipt: Schemas['Receipt'];
  kind: keyof typeof pathByKind;
  onClose(): void;
}

/** Voids or reverses all that remains of a receipt. */
export function FullCorrectionSheet({ receipt, kind, onClose }: FullCorrectionSheetProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const path = { id: receipt.id };
  const correctReceipt = useApiMutation('post', pathByKind[kind]);
  const preview = useApiPreview('/receipts/{id}/correction-preview', { path, body: { kind } });
  const form = useAppForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await correctReceipt.mutateAsync({ path, body });
      showToast(t(`${kind}.done`));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(`${kind}.title`)}
      subtitle={joinDetails(receipt.payerName, t('receipt.numbered', { number: receipt.number }))}
      form={form}
      submitLabel={t(`${kind}.submit`, { amount: formatMoney(receipt.remainingAmount) })}
      submitVariant="danger"
      isSubmitDisabled={!preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      <PreviewView preview={preview}>{(effect) => <CorrectionEffect effect={effect} />}</PreviewView>
      <TextField
        control={form.control}
        name="reason"
        label={t('correction.reason')}
        placeholder={t(`${kind}.reasonPlaceholder`)}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
