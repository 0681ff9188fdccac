import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { FormSheet } from '@/common/forms/FormScreen';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireAmount, requireText } from '@/common/forms/validation';
import { isPositiveAmount } from '../../invoiceLabels';
import { PaymentMethodField } from '../payments/PaymentMethodField';
import { PreviewView } from '../PreviewView';
import { CorrectionEffect } from './CorrectionEffect';

const refundTermsSchema = z.object({ amount: requireAmount(), reopensDebt: z.boolean() });
const refundSchema = refundTermsSchema.extend({
  method: z.custom<Schemas['PaymentMethod']>(),
  reason: requireText(300),
});

interface RefundSheetProps {
  receipt: Schemas['Receipt'];
  onClose(): void;
}

/** Starts from the money that the payer did not mean to pay: the credit, else the excess, else the remainder. */
export function RefundSheet({ receipt, onClose }: RefundSheetProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDecimalInput } = useFormatter();
  const { creditAmount, excessAmount, remainingAmount } = receipt;
  const path = { id: receipt.id };
  const refundReceipt = useApiMutation('post', '/receipts/{id}/refunds');
  const form = useAppForm({
    schema: refundSchema,
    defaultValues: {
      amount: formatDecimalInput([creditAmount, excessAmount].find(isPositiveAmount) ?? remainingAmount),
      reopensDebt: isPositiveAmount(excessAmount),
      method: receipt.method,
      reason: '',
    },
    async onSubmit(body) {
      await refundReceipt.mutateAsync({ path, body });
      showToast(t('refund.done'));
      onClose();
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const terms = refundTermsSchema.safeParse(values).data;
  const preview = useApiPreview(
    '/receipts/{id}/correction-preview',
    terms ? { path, body: { ...terms, kind: 'refund' } } : null,
  );

  return (
    <FormSheet
      title={t('refund.title')}
      subtitle={joinDetails(receipt.payerName, t('receipt.numbered', { number: receipt.number }))}
      form={form}
      submitLabel={terms ? t('refund.submit', { amount: formatMoney(terms.amount) }) : t('refund.title')}
      submitVariant="danger"
      isSubmitDisabled={terms !== undefined && !preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="amount"
        label={t('refund.amount', { amount: formatMoney(remainingAmount) })}
      />
      <ChoiceField
        control={control}
        name="reopensDebt"
        label={t('refund.kind')}
        hint={t(values.reopensDebt ? 'refund.mistakeHint' : 'refund.forgivenHint')}
        options={[
          { value: false, label: t('refund.forgiven') },
          { value: true, label: t('refund.mistake') },
        ]}
      />
      {terms && (
        <PreviewView preview={preview}>{(effect) => <CorrectionEffect effect={effect} />}</PreviewView>
      )}
      <TextField
        control={control}
        name="reason"
        label={t('correction.reason')}
        placeholder={t('refund.reasonPlaceholder')}
        enterKeyHint="done"
      />
      <PaymentMethodField
        control={control}
        name="method"
        label={t('refund.method')}
        hint={t('refund.methodHint')}
      />
    </FormSheet>
  );
}
