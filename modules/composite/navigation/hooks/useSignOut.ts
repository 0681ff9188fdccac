import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/common/feedback/useConfirm';
import { signOut } from '@/common/session/sessionActions';
import { useSessionUserIds } from '@/common/session/useSession';
import { useUnsentLessonCount } from '@/modules/attendance';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['auth', 'attendance']);
  const confirm = useConfirm();
  const count = useUnsentLessonCount(useSessionUserIds());
  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: count > 0 ? t('attendance:signOutWarning', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
