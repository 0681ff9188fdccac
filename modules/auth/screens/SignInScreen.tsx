import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Icon } from '@/common/components/content/Icon';
import { FormFooter } from '@/common/forms/FormScreen';
import { PasswordField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireEmail } from '@/common/forms/validation';
import { signIn } from '@/common/session/sessionActions';
import { AuthLayout } from '../components/AuthLayout';

const signInSchema = z.object({ email: requireEmail(), password: z.string().min(1, 'required') });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { invitationToken } = useLocalSearchParams<{ invitationToken?: string }>();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn({ ...credentials, invitationToken }),
  });

  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        kind="email"
        autoComplete="username"
        leading={<Icon name="mail-outline" />}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        labelAction={{
          label: t('signIn.forgotPassword'),
          onPress: () =>
            router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } }),
        }}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        leading={<Icon name="lock-closed-outline" />}
      />
      <FormFooter form={form} submitLabel={t(invitationToken ? 'invitation.signIn' : 'signIn.submit')} />
    </AuthLayout>
  );
}
