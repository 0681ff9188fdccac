import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Text } from '@/common/components/content/Text';
import { FormSheet } from '@/common/forms/FormScreen';
import { PasswordField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireNewPassword } from '@/common/forms/validation';

const schema = z.object({
  currentPassword: z.string().min(1, 'required'),
  newPassword: requireNewPassword(),
});

interface NewPasswordSheetProps {
  onSubmit(passwords: z.output<typeof schema>): Promise<unknown>;
  onClose(): void;
}

export function NewPasswordSheet({ onSubmit, onClose }: NewPasswordSheetProps): ReactElement {
  const { t } = useTranslation(['auth', 'users']);
  const form = useAppForm({ schema, defaultValues: { currentPassword: '', newPassword: '' }, onSubmit });
  return (
    <FormSheet
      form={form}
      title={t('newPassword.title')}
      submitLabel={t('newPassword.submit')}
      needsConnection
      onClose={onClose}
    >
      <Text variant="detail" color="secondaryText">
        {t('newPassword.message')}
      </Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('users:password.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('users:password.new')}
        hint={t('users:password.hint')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
