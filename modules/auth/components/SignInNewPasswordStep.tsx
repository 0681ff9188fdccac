import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/common/components/controls/Button';
import { FormFooter } from '@/common/forms/FormScreen';
import { PasswordField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireNewPassword } from '@/common/forms/validation';
import { AuthLayout } from './AuthLayout';

const schema = z.object({ newPassword: requireNewPassword() });

interface SignInNewPasswordStepProps {
  onSubmit(values: { newPassword: string }): Promise<void>;
  onCancel(): void;
}

export function SignInNewPasswordStep({ onSubmit, onCancel }: SignInNewPasswordStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'users', 'common']);
  const form = useAppForm({ schema, defaultValues: { newPassword: '' }, onSubmit });
  return (
    <AuthLayout title={t('newPassword.title')} subtitle={t('newPassword.message')}>
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('users:password.new')}
        hint={t('users:password.hint')}
        autoComplete="new-password"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormFooter form={form} submitLabel={t('newPassword.submit')} />
      <Button label={t('common:cancel')} variant="text" onPress={onCancel} />
    </AuthLayout>
  );
}
