import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { useConfirm } from '@/common/feedback/useConfirm';

export function RemoveSecondFactorButton({ onConfirm }: { onConfirm(): Promise<void> }): ReactElement {
  const { t } = useTranslation('security');
  const confirm = useConfirm();
  const removeSecondFactor = useMutation({ mutationFn: onConfirm, gcTime: 0 });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeSecondFactor.mutate();
  }

  return (
    <>
      {removeSecondFactor.isError && (
        <Notice tone="warning" message={getErrorMessage(removeSecondFactor.error)} />
      )}
      <Button
        label={t('removal.action')}
        variant="tonal"
        isLoading={removeSecondFactor.isPending}
        onPress={confirmRemoval}
      />
    </>
  );
}
