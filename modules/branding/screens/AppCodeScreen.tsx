import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { QrCodeCard } from '@/common/components/content/QrCodeCard';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { useDevice } from '@/common/device/deviceAdapters';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast } from '@/common/feedback/toastStore';
import { formatServerAddress } from '@/common/server/serverAddress';
import { getServerUrl } from '@/common/server/serverStore';

export function AppCodeScreen(): ReactElement {
  const { t } = useTranslation('branding');
  const { shareText } = useDevice();
  const { shareDownload, isSharing } = useShareDownload();
  return (
    <ScrollScreen title={t('appCode.title')}>
      <QueryView query={useApiQuery('/branding', {})} skeleton={['card']}>
        {({ joinUrl }) => (
          <>
            <QrCodeCard
              url={joinUrl}
              label={t('appCode.title')}
              message={t('appCode.message')}
              address={formatServerAddress(getServerUrl())}
            />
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
