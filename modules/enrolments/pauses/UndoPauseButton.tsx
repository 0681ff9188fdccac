import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

interface UndoPauseButtonProps {
  pause: Schemas['Pause'];
  onUndone(): void;
}

export function UndoPauseButton({ pause, onUndone }: UndoPauseButtonProps): ReactElement {
  const { t } = useTranslation('pauses');
  const confirm = useConfirm();
  const undoPause = useApiMutation('delete', '/pauses/{id}', {
    onSuccess() {
      showToast(t('undo.done'));
      onUndone();
    },
  });

  async function confirmUndo(): Promise<void> {
    const billing = (pause.endDate ? pause.billing : null) ?? 'keep';
    const isConfirmed = await confirm({
      title: t('undo.confirmTitle'),
      message: t(`undo.effects.${billing}`),
      confirmLabel: t('undo.label'),
      isDestructive: true,
    });
    if (isConfirmed) undoPause.mutate({ path: { id: pause.id } });
  }

  return (
    <>
      {undoPause.error && <Notice tone="error" message={getErrorMessage(undoPause.error)} />}
      <Button
        label={t('undo.label')}
        variant="text"
        size="small"
        isLoading={undoPause.isPending}
        needsConnection
        onPress={confirmUndo}
      />
    </>
  );
}
