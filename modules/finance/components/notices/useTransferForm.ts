import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview, type ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { useAppForm, type AppForm } from '@/common/forms/useAppForm';
import { requireAmount, requireDate } from '@/common/forms/validation';
import { useSession } from '@/common/session/useSession';
import { useLockedPeriodOffer } from '../../hooks/useLockedPeriodOffer';

type TransferMethod = 'pix' | 'transfer';

interface TransferValues {
  amount: string;
  receivedOn: string;
  method: TransferMethod;
}

export interface TransferForm {
  form: AppForm<TransferValues, TransferValues>;
  methods: TransferMethod[];
  /** What confirming the form's values would pay. */
  preview: ApiPreview<Schemas['ReceiptPreview']>;
}

/** The form that confirms a notice. It starts from the reported amount and date once `notice` has loaded. */
export function useTransferForm(
  notice: Schemas['PaymentNotice'] | undefined,
  onConfirmed: () => void,
): TransferForm {
  const { t } = useTranslation('checkout');
  const { formatDecimalInput, getToday } = useFormatter();
  const { currency } = useSession().unit;
  const methods: TransferMethod[] = currency === 'BRL' ? ['pix', 'transfer'] : ['transfer'];
  const confirmNotice = useApiMutation('post', '/payment-notices/{id}/confirm');
  const offerOpenDate = useLockedPeriodOffer('receipt');
  const schema = z.object({
    amount: requireAmount({ currency }),
    receivedOn: requireDate().refine((date) => date <= getToday(), 'future_date'),
    method: z.enum(methods),
  });
  const form = useAppForm({
    schema,
    defaultValues: { amount: '', receivedOn: '', method: methods[0] },
    async onSubmit(body) {
      const path = { id: notice?.id ?? '' };
      const receipt = await confirmNotice.mutateAsync({ path, body }).catch(async (error: unknown) => {
        await offerOpenDate(error);
        return confirmNotice.mutateAsync({ path, body: { ...body, deferIfLocked: true } });
      });
      playSuccessHaptic();
      showToast(t('review.confirmed', { number: receipt.number }));
      onConfirmed();
    },
  });

  const { reset } = form;
  const { amount, reportedOn } = notice ?? {};
  useEffect(() => {
    if (!amount || !reportedOn) return;
    reset((values) => ({ ...values, amount: formatDecimalInput(amount), receivedOn: reportedOn }));
  }, [amount, reportedOn, formatDecimalInput, reset]);

  const values = schema.safeParse(useWatch({ control: form.control })).data;
  const previewBody = notice &&
    values && {
      payerId: notice.payerId,
      installmentIds: notice.installmentIds,
      reportedOn: notice.reportedOn,
      amount: values.amount,
      receivedOn: values.receivedOn,
    };
  return {
    form,
    methods,
    preview: useApiPreview('/receipts/preview', previewBody ? { body: previewBody } : null),
  };
}
