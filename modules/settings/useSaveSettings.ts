import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { ApiInput } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import type { FormChanges } from '@/common/forms/formChanges';

type SettingsChanges = FormChanges<ApiInput<'patch', '/settings'>['body']>;

/** The `onSubmit` of a settings form: saves the changed fields and closes the screen. */
export function useSaveSettings(): (input: unknown, changes: SettingsChanges) => Promise<void> {
  const { t } = useTranslation();
  const updateSettings = useApiMutation('patch', '/settings');
  return async (_input, changes) => {
    if (changes) await updateSettings.mutateAsync({ body: changes });
    showToast(t('saved'));
    goBack();
  };
}
