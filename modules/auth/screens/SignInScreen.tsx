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
import { signIn, type Credentials } from '@/common/session/sessionActions';
import { AuthLayout } from '../components/AuthLayout';
import { SignInCodeStep } from '../components/SignInCodeStep';
import { SignInNewPasswordStep } from '../components/SignInNewPasswordStep';

const signInSchema = z.object({ email: requireEmail(), password: z.string().min(1, 'required') });

/** A sign-in for which the server asked for one more value. */
interface PendingSignIn {
  credentials: Credentials;
  missingField: 'newPassword' | 'code';
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { invitationToken } = useLocalSearchParams<{ invitationToken?: string }>();
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn>();

  async function submitCredentials(credentials: Credentials): Promise<void> {
    try {
      await signIn({ ...credentials, invitationToken });
    } catch (error) {
      if (hasErrorCode(error, 'new_password_required')) {
        setPendingSignIn({ credentials, missingField: 'newPassword' });
      } else if (hasErrorCode(error, 'two_factor_code_required')) {
        setPendingSignIn({ credentials, missingField: 'code' });
      } else {
        throw error;
      }
    }
  }

  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: submitCredentials,
  });

  if (pendingSignIn) {
    const stepProps = {
      onSubmit: (values: Partial<Credentials>) =>
        submitCredentials({ ...pendingSignIn.credentials, ...values }),
      onCancel: () => setPendingSignIn(undefined),
    };
    if (pendingSignIn.missingField === 'newPassword') return <SignInNewPasswordStep {...stepProps} />;
    return <SignInCodeStep {...stepProps} hasInvitation={invitationToken !== undefined} />;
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
