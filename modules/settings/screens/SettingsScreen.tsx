import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/common/components/Avatar';
import { Card, RowGroup } from '@/common/components/Card';
import { IconButton } from '@/common/components/IconButton';
import { IconTile } from '@/common/components/IconTile';
import { Column, Row } from '@/common/components/Layout';
import { ListRow } from '@/common/components/ListRow';
import { ScrollScreen } from '@/common/components/Screen';
import { Section } from '@/common/components/Section';
import { Text } from '@/common/components/Text';
import { joinDetails } from '@/common/format/text';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSession } from '@/common/session/useSession';
import { ChangeEmailSheet } from '@/modules/accounts/components/ChangeEmailSheet';
import { RenameSheet } from '@/modules/accounts/components/RenameSheet';
import { useSignOut } from '@/modules/auth/useSignOut';
import { audiences } from '@/modules/navigation/screenAccess';
import { IntegrationsSection } from '../components/IntegrationsSection';
import { PreferencesSection } from '../components/PreferencesSection';
import { SchoolSection } from '../components/SchoolSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'navigation', 'accounts']);
  const { user, unit, audience } = useSession();
  const signOut = useSignOut();
  const isManager = audiences.MANAGEMENT.includes(audience);
  // A franchisor's account is not among the accounts of another unit.
  const canEditAccount = isManager && user.unitId === unit.id;
  const renameSheet = useDisclosure();
  const emailSheet = useDisclosure();

  return (
    <ScrollScreen title={t('navigation:settings')}>
      <Card>
        <Row>
          <Avatar name={user.displayName} size="large" />
          <Column gap="xxs" grows>
            <Text variant="section">{user.displayName}</Text>
            <Text variant="secondary" color="secondaryText">
              {joinDetails(t(`common:roles.${user.role}`), user.email)}
            </Text>
          </Column>
          {canEditAccount && (
            <IconButton icon="create-outline" label={t('accounts:rename')} onPress={renameSheet.open} />
          )}
        </Row>
      </Card>
      {renameSheet.isOpen && <RenameSheet user={user} onClose={renameSheet.close} />}
      {emailSheet.isOpen && <ChangeEmailSheet user={user} onClose={emailSheet.close} />}
      {isManager && <SchoolSection />}
      <PreferencesSection />
      {isManager && <IntegrationsSection />}
      <Section title={t('account')}>
        <RowGroup>
          {canEditAccount && (
            <ListRow
              title={t('accounts:email.title')}
              leading={<IconTile icon="mail-outline" />}
              onPress={emailSheet.open}
            />
          )}
          <ListRow
            title={t('changePassword')}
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
      </Section>
      <Text variant="caption" color="secondaryText" align="center">
        {joinDetails('Cognate', Constants.expoConfig?.version)}
      </Text>
    </ScrollScreen>
  );
}
