import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

/** Returns a function that asks, and then cancels the booking with the guest's `id`. */
export function useCancelMakeUp(): (id: string, studentName: string) => Promise<void> {
  const { t } = useTranslation('absences');
  const confirm = useConfirm();
  const cancelMakeUp = useApiMutation('delete', '/make-ups/{id}', {
    onSuccess: () => showToast(t('cancel.done')),
    onError: showErrorToast,
  });
  return async (id, studentName) => {
    const isConfirmed = await confirm({
      title: t('cancel.title', { name: studentName }),
      message: t('cancel.effect'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelMakeUp.mutate({ path: { id } });
  };
}
