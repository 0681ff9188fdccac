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
import { SelectField } from '@/common/forms/SelectField';
import { PasswordField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireText } from '@/common/forms/validation';
import { useSession } from '@/common/session/useSession';
import { formatPixKey } from '../formatPixKey';

const pixKeyTypes = ['cnpj', 'cpf', 'phone', 'email', 'random'] as const;

const paymentDetailsSchema = z
  .object({
    transferInstructions: allowBlank(requireText(1000)),
    pixKeyType: z.enum(pixKeyTypes).nullable(),
    pixKey: allowBlank(requireText(100)),
    pixCity: allowBlank(requireText(60)),
    currentPassword: z.string().min(1, 'required'),
  })
  .refine(({ pixKey, pixKeyType }) => !pixKey || pixKeyType, { path: ['pixKeyType'], message: 'required' });

function SavedPixKey({
  details: { pixKey, pixKeyType },
}: {
  details: Schemas['PaymentDetails'];
}): ReactElement | null {
  const { t } = useTranslation('checkout');
  if (!pixKey) return null;
  if (!pixKeyType) return <Notice tone="warning" message={t('details.unconfirmedKey', { key: pixKey })} />;
  const values = { type: t(`details.keyTypes.${pixKeyType}`), key: formatPixKey(pixKey, pixKeyType) };
  return <Notice tone="success" icon="key-outline" message={t('details.savedKey', values)} />;
}

function PaymentDetailsForm({ details }: { details: Schemas['PaymentDetails'] }): ReactElement {
  const { t } = useTranslation(['checkout', 'common', 'security']);
  const supportsPix = useSession().unit.currency === 'BRL';
  const saveDetails = useApiMutation('patch', '/settings/payment-details', { gcTime: 0 });
  const form = useAppForm({
    schema: paymentDetailsSchema,
    defaultValues: {
      transferInstructions: details.transferInstructions ?? '',
      pixKeyType: details.pixKeyType,
      pixKey: details.pixKey ?? '',
      pixCity: details.pixCity ?? '',
      currentPassword: '',
    },
    async onSubmit({ pixKey, pixKeyType, currentPassword }, changes) {
      // A key is read by its type, so the two are sent together.
      const isKeyChanged = changes?.pixKey !== undefined || changes?.pixKeyType !== undefined;
      const saved =
        changes &&
        (await saveDetails.mutateAsync({
          body: { ...changes, ...(isKeyChanged && { pixKey, pixKeyType }), currentPassword },
        }));
      const savedKey =
        isKeyChanged && saved?.pixKey && saved.pixKeyType && formatPixKey(saved.pixKey, saved.pixKeyType);
      showToast(savedKey ? t('details.keySaved', { key: savedKey }) : t('common:saved'));
      goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t('details.title')} needsConnection>
      <Notice message={t('details.explanation')} />
      {supportsPix && (
        <>
          <SavedPixKey details={details} />
          <SelectField
            control={control}
            name="pixKeyType"
            label={t('details.keyType')}
            options={pixKeyTypes.map((value) => ({ value, label: t(`details.keyTypes.${value}`) }))}
          />
          <TextField control={control} name="pixKey" label={t('details.pixKey')} kind="code" />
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
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('security:password')}
        hint={t('security:paymentDetailsHint')}
        autoComplete="current-password"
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
