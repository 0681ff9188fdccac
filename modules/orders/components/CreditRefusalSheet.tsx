import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasErrorCode } from '@/common/api/ApiError';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import type { CreditRefusal } from '../creditRefusal';
import { CreditChangeSheet } from './CreditChangeSheet';

interface RefusalProps {
  refusal: CreditRefusal;
  onClose(): void;
}

const overrideSchema = z.object({ overrideReason: requireText(500) });

function OverrideSheet({ refusal, onClose }: RefusalProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const confirmOrder = useApiMutation('post', '/orders/{id}/confirm', {
    onError(error) {
      if (!hasErrorCode(error, 'amount_changed')) return;
      // The shortfall in this sheet is outdated too, so the user starts again from the repriced order.
      onClose();
      showErrorToast(error);
    },
  });
  const form = useAppForm({
    schema: overrideSchema,
    defaultValues: { overrideReason: '' },
    async onSubmit({ overrideReason }) {
      const body = { overrideReason, expectedAmount: refusal.total };
      await confirmOrder.mutateAsync({ path: { id: refusal.orderId }, body });
      onClose();
      showToast(t('actions.confirm.done'));
    },
  });
  const amount = formatMoney(`-${refusal.shortfallAmount}`, { currency: refusal.currency });
  return (
    <FormSheet
      title={t('refusal.override')}
      form={form}
      submitLabel={t('refusal.overrideSubmit')}
      needsConnection
      onClose={onClose}
    >
      <Notice tone="warning" message={t('refusal.overrideEffect', { unit: refusal.unitName, amount })} />
      <TextField control={form.control} name="overrideReason" label={t('refusal.reason')} autoFocus />
    </FormSheet>
  );
}

/** Shows an order's shortfall, then leads to adding credit or to the override. */
export function CreditRefusalSheet({ refusal, onClose }: RefusalProps): ReactElement | null {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const [step, setStep] = useState<'shortfall' | 'credit' | 'override' | null>('shortfall');
  const { unitId: id, unitName: name, currency, creditBalance, shortfallAmount } = refusal;

  function openStep(nextStep: typeof step): void {
    closeSheetThen(
      () => setStep(null),
      () => setStep(nextStep),
    );
  }

  if (step === null) return null;
  if (step === 'override') return <OverrideSheet refusal={refusal} onClose={onClose} />;
  if (step === 'credit') {
    return (
      <CreditChangeSheet
        unit={{ id, name, currency, creditBalance }}
        change="add"
        defaultAmount={shortfallAmount}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('refusal.title')}
      subtitle={joinDetails(name, t('order', { number: refusal.orderNumber }))}
      onClose={onClose}
      footer={
        <>
          <Button label={t('credit.add.title')} needsConnection onPress={() => openStep('credit')} />
          <Button
            label={t('refusal.override')}
            variant="tonal"
            needsConnection
            onPress={() => openStep('override')}
          />
        </>
      }
    >
      <Column gap="sm">
        <DetailRow label={t('refusal.total')} value={formatMoney(refusal.total, { currency })} />
        <DetailRow label={t('credit.balance')} value={formatMoney(creditBalance, { currency })} />
        <DetailRow
          label={t('refusal.shortfall')}
          value={formatMoney(shortfallAmount, { currency })}
          valueColor="error"
          isTotal
        />
      </Column>
    </Sheet>
  );
}
