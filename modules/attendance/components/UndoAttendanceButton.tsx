import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

export function UndoAttendanceButton({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation('attendance');
  const confirm = useConfirm();
  const undoAttendance = useApiMutation('delete', '/lessons/{id}/attendance', {
    onSuccess: () => showToast(t('undo.done')),
    onError: showErrorToast,
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('undo.confirmTitle'),
      message: t('undo.effect'),
      confirmLabel: t('undo.label'),
      isDestructive: true,
    });
    if (isConfirmed) undoAttendance.mutate({ path: { id: lessonId } });
  }

  return (
    <Button
      label={t('undo.label')}
      variant="text"
      size="small"
      isLoading={undoAttendance.isPending}
      needsConnection
      onPress={confirmUndo}
    />
  );
}
