import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { useDevice } from '@/common/device/deviceAdapters';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

export function RecoveryCodesStep({ recoveryCodes }: { recoveryCodes: string[] }): ReactElement {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { shareText } = useDevice();
  const [isExported, setIsExported] = useState(false);
  const exportedText = [t('recovery.exportHeading'), ...recoveryCodes].join('\n');

  usePreventRemove(!isExported, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('recovery.leaveTitle'),
      message: t('recovery.shownOnce'),
      confirmLabel: t('recovery.leaveConfirm'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  async function copyCodes(): Promise<void> {
    await setStringAsync(exportedText);
    setIsExported(true);
    showToast(t('copied'));
  }

  return (
    <ScrollScreen
      isModal
      title={t('recovery.title')}
      footer={<Button label={t('recovery.done')} onPress={goBack} />}
    >
      <Text color="secondaryText">{t('recovery.explanation')}</Text>
      <Card>
        <Column gap="sm" align="center">
          {recoveryCodes.map((code) => (
            <Text key={code} variant="button" selectable>
              {code}
            </Text>
          ))}
        </Column>
        <Row wraps>
          <Button
            label={t('recovery.copy')}
            icon="copy-outline"
            variant="tonal"
            size="small"
            grows
            onPress={copyCodes}
          />
          <Button
            label={t('recovery.save')}
            icon="share-outline"
            variant="tonal"
            size="small"
            grows
            onPress={() => shareText(exportedText).catch(showErrorToast)}
          />
        </Row>
      </Card>
      <Notice tone="warning" message={t('recovery.shownOnce')} />
    </ScrollScreen>
  );
}
