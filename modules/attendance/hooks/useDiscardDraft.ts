import { useTranslation } from 'react-i18next';
import { showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useSession } from '@/common/session/useSession';
import { discardDraft } from '../offline/outboxActions';

/** Returns a function that discards the lesson's draft after a confirmation. */
export function useDiscardDraft(lessonId: string): () => Promise<void> {
  const { t } = useTranslation(['attendance', 'common']);
  const { user } = useSession();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: t('common:discard.title'),
      message: t('draft.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft(user, lessonId).catch(() => showToast(t('storageFailed'), 'error'));
  };
}
