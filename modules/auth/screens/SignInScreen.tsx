import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasErrorCode } from '@/common/api/ApiError';
import { Icon } from '@/common/components/content/Icon';
import { FormFooter } from '@/common/forms/FormScreen';
import { PasswordField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireEmail } from '@/common/forms/validation';
import { signIn } from '@/common/session/sessionActions';
import { AuthLayout } from '../components/AuthLayout';
import { SignInCodeStep } from '../components/SignInCodeStep';

const signInSchema = z.object({ email: requireEmail(), password: z.string().min(1, 'required') });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { invitationToken } = useLocalSearchParams<{ invitationToken?: string }>();
  const [verifiedCredentials, setVerifiedCredentials] = useState<z.output<typeof signInSchema>>();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(credentials) {
      try {
        await signIn({ ...credentials, invitationToken });
      } catch (error) {
        if (!hasErrorCode(error, 'two_factor_code_required')) throw error;
        setVerifiedCredentials(credentials);
      }
    },
  });

  if (verifiedCredentials) {
    return (
      <SignInCodeStep
        onSubmit={({ code }) => signIn({ ...verifiedCredentials, invitationToken, code })}
        onCancel={() => setVerifiedCredentials(undefined)}
      />
    );
  }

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
