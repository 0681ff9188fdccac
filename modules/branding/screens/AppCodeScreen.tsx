import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { useDevice } from '@/common/device/deviceAdapters';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast } from '@/common/feedback/toastStore';
import { formatServerAddress } from '@/common/server/serverAddress';
import { getServerUrl } from '@/common/server/serverStore';
import { spacing } from '@/common/theme';

const QR_CODE_SIZE = 232;

export function AppCodeScreen(): ReactElement {
  const { t } = useTranslation('branding');
  const { shareText } = useDevice();
  const { shareDownload, isSharing } = useShareDownload();
  return (
    <ScrollScreen title={t('appCode.title')}>
      <QueryView query={useApiQuery('/branding', {})} skeleton={['card']}>
        {({ joinUrl }) => (
          <>
            <Card>
              <Column gap="lg" align="center">
                <Text color="secondaryText" align="center">
                  {t('appCode.message')}
                </Text>
                <View accessible role="img" aria-label={t('appCode.title')}>
                  <QRCode value={joinUrl} size={QR_CODE_SIZE} quietZone={spacing.md} />
                </View>
                <Text variant="section" align="center" selectable>
                  {formatServerAddress(getServerUrl())}
                </Text>
              </Column>
            </Card>
            <Button
              icon="print-outline"
              label={t('appCode.print')}
              needsConnection
              isLoading={isSharing}
              onPress={() => shareDownload('/branding/poster', {}, `${t('appCode.title')}.pdf`)}
            />
            <Button
              variant="tonal"
              icon="share-outline"
              label={t('appCode.share')}
              onPress={() => void shareText(joinUrl).catch(showErrorToast)}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
