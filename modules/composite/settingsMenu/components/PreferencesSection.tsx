import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import type { SelectionProps } from '@/common/components/controls/SegmentedControl';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePreferences } from '@/common/session/preferences';
import { useSession } from '@/common/session/useSession';
import { languageOptions, useLanguage } from '@/i18n';

const appearances = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

function PreferenceRow<TValue>({
  title,
  icon,
  ...selection
}: SelectionProps<TValue> & { title: string; icon: IconName }): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={title}
        subtitle={selection.options.find((option) => option.value === selection.value)?.label}
        leading={<IconTile icon={icon} tone="accent" />}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet title={title} onClose={sheet.close} {...selection} />}
    </>
  );
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'notifications']);
  const { audience } = useSession();
  return (
    <Section title={t('preferences')}>
      <RowGroup>
        <PreferenceRow
          title={t('common:language')}
          icon="language-outline"
          options={languageOptions}
          value={useLanguage()}
          onChange={(language) => usePreferences.setState({ language })}
        />
        <PreferenceRow
          title={t('appearance.title')}
          icon="contrast-outline"
          options={appearances.map((option) => ({ ...option, label: t(`appearance.${option.value}`) }))}
          value={usePreferences((preferences) => preferences.appearance)}
          onChange={(appearance) => usePreferences.setState({ appearance })}
        />
        {(audience === 'portal' || audience === 'teacher') && (
          <ListRow
            title={t('notifications:title')}
            subtitle={t('notifications:preferences.summary')}
            lineCount={2}
            leading={<IconTile icon="notifications-outline" tone="accent" />}
            onPress={() => router.push('/settings/my-notifications')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
