import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { ListRow } from '@/common/components/lists/ListRow';
import { showErrorToast } from '@/common/feedback/toastStore';
import { activateSession, useSessionStore } from '@/common/session/sessionStore';
import { useSession } from '@/common/session/useSession';
import { AuthLayout } from '@/modules/auth';
import { useSignOut } from '../hooks/useSignOut';
import { useUserReload } from '../hooks/useUserReload';

/** Replaces every screen of a membership while its login lacks a required second factor, or has no recovery code left. */
export function TwoFactorRequiredScreen(): ReactElement {
  const { t } = useTranslation(['security', 'common', 'navigation']);
  const { unit } = useSession();
  const inactiveSessions = useSessionStore((state) => state.inactiveSessions);
  const signOut = useSignOut();
  const status = useApiQuery('/auth/two-factor', {}).data;
  const reason = status?.isEnabled && status.recoveryCodeCount === 0 ? 'noRecoveryCodes' : 'required';
  useUserReload();

  return (
    <AuthLayout title={t(`${reason}.title`)} subtitle={t(`${reason}.message`, { unitName: unit.name })}>
      <Button label={t('twoFactor.setUp')} needsConnection onPress={() => router.push('/two-factor-setup')} />
      {inactiveSessions.map(({ user }) => (
        <ListRow
          key={user.id}
          title={user.unit.name}
          subtitle={t(`common:roles.${user.role}`)}
          leading={<IconTile icon="swap-horizontal" />}
          onPress={() => activateSession(user.id).catch(showErrorToast)}
        />
      ))}
      <Button label={t('navigation:signOut')} variant="text" onPress={signOut} />
    </AuthLayout>
  );
}
