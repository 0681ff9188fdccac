import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSession } from '@/common/session/useSession';

const iconByIntegration = {
  mail: 'mail-outline',
  whatsApp: 'logo-whatsapp',
  languageModel: 'sparkles-outline',
  payments: 'card-outline',
} as const;

interface IntegrationRowProps {
  name: keyof typeof iconByIntegration;
  isOn: boolean;
  /** Replaces the description of the state. */
  description?: string;
}

function IntegrationRow({ name, isOn, description }: IntegrationRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const isNarrow = useIsNarrowScreen();
  const state = isOn ? 'on' : 'off';
  const tone = isOn ? 'success' : 'neutral';
  return (
    <ListRow
      title={t(`integrations.${name}.title`)}
      subtitle={description ?? t(`integrations.${name}.${state}`)}
      lineCount={3}
      leading={!isNarrow && <IconTile icon={iconByIntegration[name]} tone={tone} />}
      trailing={<Badge label={t(`integrations.${state}`)} tone={tone} />}
    />
  );
}

export function IntegrationsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { audience } = useSession();
  const integrationsQuery = useApiQuery('/settings/integrations', {});
  return (
    <Section title={t('integrations.title')}>
      <QueryView query={integrationsQuery} skeleton={[4]}>
        {({ mail, whatsApp, whatsAppNumber, languageModel, payments }) => {
          const needsNumber = whatsApp && !whatsAppNumber && audience === 'staff';
          return (
            <RowGroup>
              <IntegrationRow name="mail" isOn={mail} />
              <IntegrationRow
                name="whatsApp"
                isOn={whatsApp && !needsNumber}
                description={needsNumber ? t('integrations.whatsApp.needsNumber') : undefined}
              />
              <IntegrationRow name="languageModel" isOn={languageModel} />
              <IntegrationRow name="payments" isOn={payments} />
            </RowGroup>
          );
        }}
      </QueryView>
      {hasContent(integrationsQuery) && (
        <Text variant="secondary" color="secondaryText">
          {t('integrations.hint')}
        </Text>
      )}
    </Section>
  );
}
