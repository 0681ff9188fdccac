import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { PasswordField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { passwordSchema } from '../validation/reauthenticationForm';

export function ResetTwoFactorSheet({
  user,
  onClose,
}: {
  user: Schemas['User'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('security');
  const resetTwoFactor = useApiMutation('post', '/users/{id}/two-factor-reset', { gcTime: 0 });
  const form = useAppForm({
    schema: passwordSchema,
    defaultValues: { currentPassword: '' },
    async onSubmit(body) {
      await resetTwoFactor.mutateAsync({ path: { id: user.id }, body });
      showToast(t('twoFactor.turnedOff'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('reset.title')}
      subtitle={user.displayName}
      submitLabel={t('reset.submit')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <Notice tone="warning" message={t('reset.explanation')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
