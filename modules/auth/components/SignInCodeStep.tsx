import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { FormFooter } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { CodeField, codeSchema } from '@/modules/security';
import { AuthLayout } from './AuthLayout';

interface SignInCodeStepProps {
  onSubmit(values: { code: string }): Promise<void>;
  onCancel(): void;
}

export function SignInCodeStep({ onSubmit, onCancel }: SignInCodeStepProps): ReactElement {
  const { t } = useTranslation(['security', 'common']);
  const form = useAppForm({ schema: codeSchema, defaultValues: { code: '' }, onSubmit });
  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.message')}>
      <CodeField control={form.control} name="code" autoFocus onSubmitEditing={form.submit} />
      <FormFooter form={form} submitLabel={t('continue')} />
      <Button label={t('common:cancel')} variant="text" onPress={onCancel} />
    </AuthLayout>
  );
}
