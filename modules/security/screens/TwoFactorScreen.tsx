import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { DisableTwoFactorSheet } from '../components/DisableTwoFactorSheet';
import { PolicySection } from '../components/PolicySection';

const LOW_RECOVERY_CODE_COUNT = 3;

interface StatusProps {
  status: Schemas['TwoFactorStatus'];
}

function StatusCard({ status: { isEnabled, isRequired } }: StatusProps): ReactElement {
  const { t } = useTranslation('security');
  const state = isEnabled ? 'on' : 'off';
  return (
    <Card>
      <Column gap="sm" align="center">
        <IconTile
          icon={isEnabled ? 'shield-checkmark' : 'shield-outline'}
          tone={isEnabled ? 'success' : 'primary'}
          size="large"
        />
        <Text variant="section" role="heading" align="center">
          {t(`twoFactor.${state}.title`)}
        </Text>
        <Text variant="detail" color="secondaryText" align="center">
          {t(`twoFactor.${state}.message`)}
        </Text>
        {isRequired && (
          <Text variant="label" align="center">
            {t('twoFactor.required')}
          </Text>
        )}
      </Column>
      {!isEnabled && (
        <Button
          label={t('twoFactor.setUp')}
          needsConnection
          onPress={() => router.push('/two-factor-setup')}
        />
      )}
    </Card>
  );
}

function TwoFactorActions({ status: { isRequired, recoveryCodeCount } }: StatusProps): ReactElement {
  const { t } = useTranslation('security');
  const disableSheet = useDisclosure();
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('recovery.replace')}
          subtitle={t('recovery.remaining', { count: recoveryCodeCount })}
          subtitleColor={recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : undefined}
          lineCount={2}
          leading={<IconTile icon="key-outline" />}
          onPress={() => router.push('/settings/recovery-codes')}
        />
        <ListRow
          title={t('twoFactor.replaceAuthenticator')}
          lineCount={2}
          leading={<IconTile icon="phone-portrait-outline" />}
          onPress={() => router.push('/two-factor-setup?mode=replace')}
        />
        {!isRequired && (
          <ListRow
            title={t('twoFactor.turnOff')}
            titleColor="error"
            leading={<IconTile icon="lock-open-outline" tone="error" />}
            trailing={null}
            onPress={disableSheet.open}
          />
        )}
      </RowGroup>
      {disableSheet.isOpen && <DisableTwoFactorSheet onClose={disableSheet.close} />}
    </>
  );
}

export function TwoFactorScreen(): ReactElement {
  const { t } = useTranslation('security');
  const canManagePolicy = usePermissions().hasPermission('settings.manage');
  const statusQuery = useApiQuery('/auth/two-factor', {});
  return (
    <ScrollScreen title={t('twoFactor.title')} isReadOnlyOffline>
      <QueryView query={statusQuery} skeleton={['card', 2]}>
        {(status) => (
          <>
            <StatusCard status={status} />
            {status.isEnabled && <TwoFactorActions status={status} />}
            {canManagePolicy && <PolicySection hasTwoFactor={status.isEnabled} />}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
