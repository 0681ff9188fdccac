import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { ApiInput } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';

type TemplateChanges = ApiInput<'patch', '/templates/{id}'>['body'];

export function useUpdateTemplate(id: string): {
  updateTemplate(changes: TemplateChanges): void;
  isUpdating: boolean;
} {
  const { t } = useTranslation();
  const { mutate, isPending } = useApiMutation('patch', '/templates/{id}', {
    onSuccess: () => showToast(t('saved')),
    onError: showErrorToast,
  });
  return { updateTemplate: (body) => mutate({ path: { id }, body }), isUpdating: isPending };
}
