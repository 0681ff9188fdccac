import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useIdempotentMutation } from '@/common/api/hooks/useIdempotentMutation';
import { uploadFile } from '@/common/api/uploadFile';
import { Notice } from '@/common/components/content/Notice';
import { goBack } from '@/common/components/layout/ScreenHeader';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { ExpenseForm, type ExpenseInput } from '../components/expenses/ExpenseForm';
import { ExpensePhotoButton } from '../components/expenses/ExpensePhotoButton';
import { useLockedPeriodOffer } from '../hooks/useLockedPeriodOffer';

export function NewExpenseScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const [photo, setPhoto] = useState<PickedFile>();
  const offerOpenDate = useLockedPeriodOffer('expense');
  const createExpense = useApiMutation('post', '/expenses');
  const attachPhoto = useIdempotentMutation({
    getSubmissionId: ({ id }) => id,
    sendInput: ({ id, file }: { id: string; file: PickedFile }, idempotencyKey) =>
      uploadFile('/expenses/{id}/photo', { file, path: { id }, idempotencyKey }),
  });

  async function saveExpense(body: ExpenseInput): Promise<void> {
    const { id, date } = await createExpense
      .mutateAsync({ body })
      .catch(async (error: unknown) =>
        createExpense.mutateAsync({ body: { ...body, date: await offerOpenDate(error) } }),
      );
    try {
      if (photo) await attachPhoto.mutateAsync({ id, file: photo });
      showToast(t('expense.created', { date: formatDate(date) }));
    } catch {
      // The expense is saved, so submitting the form again would duplicate it.
      showToast(t('expense.photoNotSent'), 'error');
    }
    goBack();
  }

  return (
    <ExpenseForm onSubmit={saveExpense}>
      {photo && <Notice tone="success" icon="image-outline" message={t('expense.photoReady')} />}
      <ExpensePhotoButton
        hasPhoto={photo !== undefined}
        onPick={setPhoto}
        onRemove={() => setPhoto(undefined)}
      />
    </ExpenseForm>
  );
}
