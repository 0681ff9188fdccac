import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { useSignOut } from '@/modules/composite/navigation';
import { ChangeEmailSheet, RenameSheet } from '@/modules/users';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'navigation', 'users', 'security']);
  const { hasPermission } = usePermissions();
  const { user, unit } = useSession();
  const signOut = useSignOut();
  const renameSheet = useDisclosure();
  const emailSheet = useDisclosure();
  // Inside a unit, a franchisor's own account is out of scope.
  const canRename = hasPermission('staff.manage') && user.unitId === unit.id;

  return (
    <Section title={t('account')}>
      <RowGroup>
        {canRename && (
          <ListRow
            title={t('users:rename')}
            leading={<IconTile icon="create-outline" />}
            onPress={renameSheet.open}
          />
        )}
        <ListRow
          title={t('users:email.title')}
          leading={<IconTile icon="mail-outline" />}
          onPress={emailSheet.open}
        />
        <ListRow
          title={t('users:password.title')}
          leading={<IconTile icon="lock-closed-outline" />}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          title={t('security:twoFactor.title')}
          leading={<IconTile icon="shield-checkmark-outline" />}
          onPress={() => router.push('/settings/two-factor')}
        />
        <ListRow
          title={t('security:devices.title')}
          leading={<IconTile icon="phone-portrait-outline" />}
          onPress={() => router.push('/settings/devices')}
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
