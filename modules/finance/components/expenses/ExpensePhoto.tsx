import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { EnlargeableImage } from '@/common/components/content/EnlargeableImage';
import { ExpensePhotoButton } from './ExpensePhotoButton';

/** The photo of a saved expense. A change is stored at once. */
export function ExpensePhoto({ expense: { id, photoKey } }: { expense: Schemas['Expense'] }): ReactElement {
  const { t } = useTranslation('finance');
  const confirm = useConfirm();
  const path = { id };
  const imageQuery = useApiImage('/expenses/{id}/photo', { path }, photoKey);
  const upload = useFileUpload('/expenses/{id}/photo', {
    mimeTypes: ['image/jpeg', 'image/png'],
    path,
    onSuccess: () => showToast(t('expense.photoSaved')),
  });
  const deletePhoto = useApiMutation('delete', '/expenses/{id}/photo', {
    onError: (error) => showErrorToast(error),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('expense.removePhoto'),
      message: t('expense.removePhotoEffect'),
      confirmLabel: t('expense.removePhoto'),
      isDestructive: true,
    });
    if (isConfirmed) deletePhoto.mutate({ path });
  }

  return (
    <>
      {photoKey !== null && <EnlargeableImage query={imageQuery} />}
      <ExpensePhotoButton
        hasPhoto={photoKey !== null}
        isLoading={upload.isPending || deletePhoto.isPending}
        onPick={upload.sendFile}
        onRemove={confirmRemoval}
      />
      <SubmitErrorNotice error={upload.error} />
    </>
  );
}
