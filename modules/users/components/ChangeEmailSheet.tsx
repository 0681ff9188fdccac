import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { PasswordField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireEmail } from '@/common/forms/validation';
import { reloadUser } from '@/common/session/sessionActions';
import { useSession } from '@/common/session/useSession';

const otherAccountSchema = z.object({ email: requireEmail(), currentPassword: z.string() });
const ownAccountSchema = otherAccountSchema.extend({ currentPassword: z.string().min(1, 'required') });

interface ChangeEmailSheetProps {
  user: Pick<Schemas['User'], 'id' | 'email' | 'displayName'>;
  onClose(): void;
}

export function ChangeEmailSheet({ user, onClose }: ChangeEmailSheetProps): ReactElement {
  const { t } = useTranslation(['users', 'security']);
  const isOwnAccount = useSession().user.id === user.id;
  // With gcTime 0, the query client drops the password when the sheet closes.
  const changeEmail = useApiMutation('put', '/users/{id}/email', { gcTime: 0 });
  const changeOwnEmail = useApiMutation('put', '/auth/me/email', { gcTime: 0 });

  async function requestChange(
    body: z.output<typeof ownAccountSchema>,
  ): Promise<{ pendingEmail: string | null }> {
    if (isOwnAccount) return changeOwnEmail.mutateAsync({ body });
    const path = { id: user.id };
    await changeEmail.mutateAsync({ path, body });
    return requestApi('get', '/users/{id}', { path });
  }

  const form = useAppForm({
    schema: isOwnAccount ? ownAccountSchema : otherAccountSchema,
    defaultValues: { email: user.email, currentPassword: '' },
    async onSubmit(body) {
      const { pendingEmail } = await requestChange(body);
      if (isOwnAccount) reloadUser().catch(showErrorToast);
      showToast(pendingEmail ? t('security:email.linkSent', { email: pendingEmail }) : t('email.changed'));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('email.title')} subtitle={user.displayName} onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        label={t('email.new')}
        hint={t(isOwnAccount ? 'password.otherPhones' : 'email.effect')}
        kind="email"
        autoFocus
        selectTextOnFocus
      />
      {isOwnAccount && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
        />
      )}
    </FormSheet>
  );
}
