import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/common/components/content/Avatar';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { AboutSection } from '../components/AboutSection';
import { AccountSection } from '../components/AccountSection';
import { IntegrationsSection } from '../components/IntegrationsSection';
import { PreferencesSection } from '../components/PreferencesSection';
import { SchoolSection } from '../components/SchoolSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['common', 'navigation']);
  const { user } = useSession();
  const isNarrow = useIsNarrowScreen();
  const canManageSettings = usePermissions().hasPermission('settings.manage');

  return (
    <ScrollScreen title={t('navigation:settings')}>
      <Card>
        <Row>
          <Avatar name={user.displayName} size={isNarrow ? 'regular' : 'large'} />
          <Column gap="xxs" grows>
            <Text variant="section">{user.displayName}</Text>
            <Text variant="secondary" color="secondaryText">
              {t(`roles.${user.role}`)}
            </Text>
            <Text variant="secondary" color="secondaryText">
              {user.email}
            </Text>
          </Column>
        </Row>
      </Card>
      {canManageSettings && <SchoolSection />}
      <PreferencesSection />
      {canManageSettings && <IntegrationsSection />}
      <AboutSection />
      <AccountSection />
      <Text variant="caption" color="secondaryText" align="center">
        {joinDetails('Cognate', Constants.expoConfig?.version)}
      </Text>
    </ScrollScreen>
  );
}
