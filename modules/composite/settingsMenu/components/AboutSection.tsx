import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { usePermissions } from '@/common/session/usePermissions';

export function AboutSection(): ReactElement {
  const { t } = useTranslation(['branding', 'privacy']);
  const { hasPermission } = usePermissions();
  const openUrl = useOpenUrl();
  const policyUrl = useApiQuery('/branding', {}).data?.privacyPolicyUrl;
  return (
    <Section title={t('about')}>
      <RowGroup>
        {hasPermission('users.manage') && (
          <ListRow
            title={t('appCode.title')}
            leading={<IconTile icon="phone-portrait-outline" />}
            onPress={() => router.push('/settings/app-code')}
          />
        )}
        {policyUrl && (
          <ListRow
            title={t('policy.title')}
            role="link"
            leading={<IconTile icon="document-lock-outline" />}
            onPress={() => openUrl(policyUrl)}
          />
        )}
        <ListRow
          title={t('privacy:requests.title')}
          leading={<IconTile icon="person-circle-outline" />}
          onPress={() => router.push('/settings/your-data')}
        />
      </RowGroup>
    </Section>
  );
}
