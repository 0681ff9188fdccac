import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireText } from '@/common/forms/validation';
import { useSession } from '@/common/session/useSession';

const paymentDetailsSchema = z.object({
  transferInstructions: allowBlank(requireText(1000)),
  pixKey: allowBlank(requireText(100)),
  pixCity: allowBlank(requireText(60)),
});

function PaymentDetailsForm({ details }: { details: Schemas['PaymentDetails'] }): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const supportsPix = useSession().unit.currency === 'BRL';
  const saveDetails = useApiMutation('patch', '/settings/payment-details');
  const form = useAppForm({
    schema: paymentDetailsSchema,
    defaultValues: {
      transferInstructions: details.transferInstructions ?? '',
      pixKey: details.pixKey ?? '',
      pixCity: details.pixCity ?? '',
    },
    async onSubmit(_input, changes) {
      if (changes) await saveDetails.mutateAsync({ body: changes });
      showToast(t('common:saved'));
      goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t('details.title')} needsConnection>
      <Notice message={t('details.explanation')} />
      {supportsPix && (
        <>
          <TextField
            control={control}
            name="pixKey"
            label={t('details.pixKey')}
            hint={t('details.pixKeyHint')}
            kind="code"
          />
          <TextField control={control} name="pixCity" label={t('details.pixCity')} kind="name" />
        </>
      )}
      <TextField
        control={control}
        name="transferInstructions"
        label={t('transfer.bankTransfer')}
        hint={t('details.instructionsHint')}
        kind="paragraph"
      />
    </FormScreen>
  );
}

export function PaymentDetailsScreen(): ReactElement {
  const { t } = useTranslation('checkout');
  const detailsQuery = useApiQuery('/settings/payment-details', {});
  return (
    <EditScreenLoader query={detailsQuery} title={t('details.title')}>
      {(details) => <PaymentDetailsForm details={details} />}
    </EditScreenLoader>
  );
}
