import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestApi } from '@/common/api/requestApi';
import { Icon } from '@/common/components/content/Icon';
import { Button } from '@/common/components/controls/Button';
import { FormFooter } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireEmail } from '@/common/forms/validation';
import { AuthLayout } from '@/modules/auth';

const resetSchema = z.object({ email: requireEmail() });

const returnToSignIn = (): void => router.dismissTo('/sign-in');

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('users');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [outcome, setOutcome] = useState<{ name: 'sent' | 'noMail'; email: string }>();
  const form = useAppForm({
    schema: resetSchema,
    defaultValues: { email },
    async onSubmit(body) {
      const { isMailConfigured } = await requestApi('post', '/auth/reset', { body });
      setOutcome({ name: isMailConfigured ? 'sent' : 'noMail', email: body.email });
    },
  });

  if (outcome) {
    return (
      <AuthLayout
        title={t(`reset.${outcome.name}.title`)}
        subtitle={t(`reset.${outcome.name}.message`, { email: outcome.email })}
      >
        <Button label={t('reset.back')} onPress={returnToSignIn} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('reset.title')} subtitle={t('reset.subtitle')}>
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        kind="email"
        autoComplete="username"
        autoFocus={!email}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        leading={<Icon name="mail-outline" />}
      />
      <FormFooter form={form} submitLabel={t('reset.submit')} />
      <Button label={t('reset.back')} variant="text" size="small" onPress={returnToSignIn} />
    </AuthLayout>
  );
}
