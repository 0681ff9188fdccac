import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { FormSheet } from '@/common/forms/FormScreen';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireAmount, requireText } from '@/common/forms/validation';
import { isPositiveAmount } from '../../invoiceLabels';
import { Panel } from '../Panel';
import { PreviewView } from '../PreviewView';

const adjustmentKinds = ['discount', 'write_off'] as const;
const adjustmentSchema = z.object({
  kind: z.enum(adjustmentKinds),
  amount: requireAmount(),
  reason: requireText(300),
});

interface AdjustmentEffectProps {
  effect: Schemas['AdjustmentPreview'];
  hasLateFee: boolean;
}

function AdjustmentEffect({ effect, hasLateFee }: AdjustmentEffectProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  return (
    <Panel isPadded>
      <DetailRow label={t('adjustment.invoiceTotal')} value={formatMoney(effect.invoiceTotal)} />
      <DetailRow label={t('adjustment.installmentAmount')} value={formatMoney(effect.installmentAmount)} />
      <DetailRow
        label={t(hasLateFee ? 'adjustment.amountDueWithFee' : 'adjustment.amountDue')}
        value={formatMoney(effect.installmentAmountDue)}
        isTotal
      />
      {isPositiveAmount(effect.creditAmount) && (
        <Text variant="secondary" color="success">
          {t('adjustment.credit', { amount: formatMoney(effect.creditAmount) })}
        </Text>
      )}
    </Panel>
  );
}

interface AdjustmentSheetProps {
  installment: Schemas['Installment'];
  onClose(): void;
}

/** Lowers one installment as a discount or a write-off. */
export function AdjustmentSheet({ installment, onClose }: AdjustmentSheetProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const path = { id: installment.id };
  const adjustInstallment = useApiMutation('post', '/installments/{id}/adjustments');
  const form = useAppForm({
    schema: adjustmentSchema,
    defaultValues: { kind: 'discount', amount: '', reason: '' },
    async onSubmit(body) {
      await adjustInstallment.mutateAsync({ path, body });
      showToast(t('adjustment.done'));
      onClose();
    },
  });
  const { control } = form;
  const [kind, typedAmount] = useWatch({ control, name: ['kind', 'amount'] });
  const amount = adjustmentSchema.shape.amount.safeParse(typedAmount).data;
  const preview = useApiPreview(
    '/installments/{id}/adjustment-preview',
    amount ? { path, body: { amount } } : null,
  );

  return (
    <FormSheet
      title={t('adjustment.title')}
      subtitle={joinDetails(
        t('installment.numbered', { number: installment.number }),
        formatMoney(installment.amount),
        isPositiveAmount(installment.paidAmount) &&
          t('installment.partlyPaid', { amount: formatMoney(installment.paidAmount) }),
      )}
      form={form}
      submitLabel={amount ? t('adjustment.submit', { amount: formatMoney(amount) }) : t('adjustment.title')}
      isSubmitDisabled={amount !== undefined && !preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('invoice.kind')}
        hint={t(`adjustmentHint.${kind}`)}
        options={adjustmentKinds.map((value) => ({ value, label: t(`entryKind.${value}`) }))}
      />
      <MoneyField control={control} name="amount" label={t('adjustment.amount')} />
      <TextField control={control} name="reason" label={t('correction.reason')} enterKeyHint="done" />
      {amount !== undefined && (
        <PreviewView preview={preview}>
          {(effect) => (
            <AdjustmentEffect effect={effect} hasLateFee={isPositiveAmount(installment.lateFee)} />
          )}
        </PreviewView>
      )}
    </FormSheet>
  );
}
