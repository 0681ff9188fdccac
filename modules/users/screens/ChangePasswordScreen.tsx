import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Notice } from '@/common/components/content/Notice';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { FormScreen } from '@/common/forms/FormScreen';
import { PasswordField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { passwordFormSchema } from '../validation/passwordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('users');
  // With gcTime 0, the query client drops both passwords when the screen closes.
  const changePassword = useApiMutation('put', '/auth/me/password', { gcTime: 0 });
  const form = useAppForm({
    schema: passwordFormSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      await changePassword.mutateAsync({ body });
      showToast(t('password.changed'));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('password.title')}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        autoComplete="current-password"
        autoFocus
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.new')}
        hint={t('password.hint')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Notice message={t('password.otherPhones')} />
    </FormScreen>
  );
}
