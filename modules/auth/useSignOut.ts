import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/common/feedback/useConfirm';
import { signOut } from '@/common/session/sessionActions';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
