import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Text } from '@/common/components/content/Text';
import { FormScreen } from '@/common/forms/FormScreen';
import { PasswordField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import {
  passwordAndCodeSchema,
  passwordSchema,
  type Reauthentication,
} from '../validation/reauthenticationForm';
import { CodeField } from './CodeField';

const passwordOnlySchema = passwordSchema.extend({ code: z.string() });

interface ReauthenticationStepProps {
  title: string;
  explanation: string;
  needsCode: boolean;
  onSubmit(values: Reauthentication): Promise<unknown>;
}

export function ReauthenticationStep({
  title,
  explanation,
  needsCode,
  onSubmit,
}: ReauthenticationStepProps): ReactElement {
  const { t } = useTranslation('security');
  const form = useAppForm({
    schema: needsCode ? passwordAndCodeSchema : passwordOnlySchema,
    defaultValues: { currentPassword: '', code: '' },
    onSubmit,
  });
  return (
    <FormScreen form={form} title={title} submitLabel={t('continue')} needsConnection>
      <Text color="secondaryText">{explanation}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password')}
        autoComplete="current-password"
        autoFocus
      />
      {needsCode && <CodeField control={form.control} name="code" onSubmitEditing={form.submit} />}
    </FormScreen>
  );
}
