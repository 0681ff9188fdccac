import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useSession } from '@/common/session/useSession';
import { settingsLinks } from '../settingsLinks';

export function SchoolSection(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const { unit, audience } = useSession();
  const scope = audience === 'network' ? 'network' : 'school';
  return (
    <Section title={t(`${scope}.title`)}>
      <RowGroup>
        <ListRow
          title={t(`${scope}.profile`)}
          subtitle={unit.name}
          leading={<IconTile icon="business-outline" />}
          onPress={() => router.push(`/units/${unit.id}/edit`)}
        />
        <ListRow
          title={i18n.t('branding:title')}
          leading={<IconTile icon="image-outline" />}
          onPress={() => router.push('/settings/branding')}
        />
        {scope === 'school' &&
          settingsLinks.map(({ title, subtitle, icon, href }) => (
            <ListRow
              key={href}
              title={i18n.t(title)}
              subtitle={i18n.t(subtitle)}
              lineCount={2}
              leading={<IconTile icon={icon} />}
              onPress={() => router.push(href)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
