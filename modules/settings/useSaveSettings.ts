import { useTranslation } from 'react-i18next';
import type { ApiInput } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { goBack } from '@/common/components/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';

/** The `onSubmit` of a settings form: saves the given fields and closes the screen. */
export function useSaveSettings(): (body: ApiInput<'patch', '/settings'>['body']) => Promise<void> {
  const { t } = useTranslation();
  const updateSettings = useApiMutation('patch', '/settings');
  return async (body) => {
    await updateSettings.mutateAsync({ body });
    showToast(t('saved'));
    goBack();
  };
}
