import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { TextField, type TextFieldProps } from '@/common/forms/TextField';

export function AuthenticatorCodeField<TValues extends FieldValues>(
  props: Omit<TextFieldProps<TValues>, 'label'>,
): ReactElement {
  const { t } = useTranslation('security');
  return (
    <TextField
      label={t('code.label')}
      kind="integer"
      autoComplete="one-time-code"
      enterKeyHint="go"
      {...props}
    />
  );
}

/** Takes an authenticator's code, or a recovery code, which needs another keyboard. */
export function CodeField<TValues extends FieldValues>(
  props: Omit<TextFieldProps<TValues>, 'label'>,
): ReactElement {
  const { t } = useTranslation('security');
  const [isRecoveryCode, setIsRecoveryCode] = useState(false);
  return (
    <Column gap="xs">
      {isRecoveryCode ? (
        <TextField
          label={t('code.recoveryLabel')}
          hint={t('code.recoveryHint')}
          kind="code"
          enterKeyHint="go"
          {...props}
        />
      ) : (
        <AuthenticatorCodeField {...props} />
      )}
      <Button
        label={t(isRecoveryCode ? 'code.useAuthenticator' : 'code.useRecoveryCode')}
        variant="text"
        size="small"
        onPress={() => setIsRecoveryCode(!isRecoveryCode)}
      />
    </Column>
  );
}
