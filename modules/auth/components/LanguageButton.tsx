import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePreferences } from '@/common/session/preferences';
import { languageOptions, useLanguage } from '@/i18n';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useDisclosure();
  const label = languageOptions.find((option) => option.value === language)?.label ?? language;
  return (
    <>
      <Button label={label} icon="language-outline" variant="text" size="small" onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={t('language')}
          options={languageOptions}
          value={language}
          onChange={(selectedLanguage) => usePreferences.setState({ language: selectedLanguage })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
