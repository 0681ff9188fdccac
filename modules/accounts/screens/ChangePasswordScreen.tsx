import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestApi } from '@/common/api/requestApi';
import { Notice } from '@/common/components/Notice';
import { goBack } from '@/common/components/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { FormScreen } from '@/common/forms/FormScreen';
import { PasswordField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { passwordFormSchema } from '../validation/passwordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useAppForm({
    schema: passwordFormSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      // A mutation would keep both passwords in the query client's memory.
      await requestApi('put', '/auth/me/password', { body });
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
