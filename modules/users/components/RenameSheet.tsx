import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showErrorToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { reloadUser } from '@/common/session/sessionActions';

const renameSchema = z.object({ displayName: requireText() });

interface RenameSheetProps {
  user: Pick<Schemas['User'], 'id' | 'displayName'>;
  onClose(): void;
}

export function RenameSheet({ user, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation('users');
  const updateUser = useApiMutation('patch', '/users/{id}');
  const form = useAppForm({
    schema: renameSchema,
    defaultValues: { displayName: user.displayName },
    async onSubmit(_input, changes) {
      if (changes) await updateUser.mutateAsync({ path: { id: user.id }, body: changes });
      // The account may be the signed-in one.
      reloadUser().catch(showErrorToast);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('rename')} onClose={onClose}>
      <TextField control={form.control} name="displayName" label={t('fields.name')} kind="name" autoFocus />
    </FormSheet>
  );
}
