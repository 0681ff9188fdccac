import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { PasswordField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { passwordAndCodeSchema } from '../validation/reauthenticationForm';
import { CodeField } from './CodeField';

export function DisableTwoFactorSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('security');
  const disableTwoFactor = useApiMutation('post', '/auth/two-factor/disable', { gcTime: 0 });
  const form = useAppForm({
    schema: passwordAndCodeSchema,
    defaultValues: { currentPassword: '', code: '' },
    async onSubmit(body) {
      await disableTwoFactor.mutateAsync({ body });
      showToast(t('twoFactor.turnedOff'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('twoFactor.turnOff')}
      subtitle={t('twoFactor.title')}
      submitLabel={t('twoFactor.turnOff')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password')}
        autoComplete="current-password"
        autoFocus
      />
      <CodeField control={form.control} name="code" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
