import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';

export function CopyableText({
  title,
  hint,
  text,
}: {
  title: string;
  hint: string;
  text: string;
}): ReactElement {
  const { t } = useTranslation('messaging');
  const copyText = (): Promise<void> =>
    setStringAsync(text).then(() => showToast(t('copied')), showErrorToast);
  return (
    <Section title={title} action={{ label: t('copy'), icon: 'copy-outline', onPress: copyText }}>
      <Card>
        <Text variant="detail" selectable>
          {text}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {hint}
        </Text>
      </Card>
    </Section>
  );
}
