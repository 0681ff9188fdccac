import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/common/components/Card';
import { IconTile } from '@/common/components/IconTile';
import { ListRow } from '@/common/components/ListRow';
import { Section } from '@/common/components/Section';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSession } from '@/common/session/useSession';
import { ChangeEmailSheet } from '@/modules/accounts/components/ChangeEmailSheet';
import { RenameSheet } from '@/modules/accounts/components/RenameSheet';
import { useSignOut } from '@/modules/auth/useSignOut';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'navigation', 'accounts']);
  const { user, audience } = useSession();
  const signOut = useSignOut();
  const renameSheet = useDisclosure();
  const emailSheet = useDisclosure();
  // Inside a unit, a franchisor's own account is out of scope.
  const canEditAccount = user.role === 'admin' || audience === 'network';

  return (
    <Section title={t('account')}>
      <RowGroup>
        {canEditAccount && (
          <ListRow
            title={t('accounts:rename')}
            leading={<IconTile icon="create-outline" />}
            onPress={renameSheet.open}
          />
        )}
        {canEditAccount && (
          <ListRow
            title={t('accounts:email.title')}
            leading={<IconTile icon="mail-outline" />}
            onPress={emailSheet.open}
          />
        )}
        <ListRow
          title={t('accounts:password.title')}
          leading={<IconTile icon="lock-closed-outline" />}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          title={t('navigation:signOut')}
          titleColor="error"
          leading={<IconTile icon="log-out-outline" tone="error" />}
          trailing={null}
          onPress={signOut}
        />
      </RowGroup>
      {renameSheet.isOpen && <RenameSheet user={user} onClose={renameSheet.close} />}
      {emailSheet.isOpen && <ChangeEmailSheet user={user} onClose={emailSheet.close} />}
    </Section>
  );
}
