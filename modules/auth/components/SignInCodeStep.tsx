import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { FormFooter } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { CodeField, codeSchema } from '@/modules/security';
import { AuthLayout } from './AuthLayout';
import { RemoveSecondFactorButton } from './RemoveSecondFactorButton';

interface SignInCodeStepProps {
  hasInvitation: boolean;
  onSubmit(values: { code: string } | { removesSecondFactor: true }): Promise<void>;
  onCancel(): void;
}

export function SignInCodeStep({ hasInvitation, onSubmit, onCancel }: SignInCodeStepProps): ReactElement {
  const { t } = useTranslation(['security', 'common']);
  const form = useAppForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit({ code }),
  });
  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.message')}>
      <CodeField control={form.control} name="code" autoFocus onSubmitEditing={form.submit} />
      <FormFooter form={form} submitLabel={t('continue')} />
      {hasInvitation && (
        <RemoveSecondFactorButton onConfirm={() => onSubmit({ removesSecondFactor: true })} />
      )}
      <Button label={t('common:cancel')} variant="text" onPress={onCancel} />
    </AuthLayout>
  );
}
