import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { QrCodeCard } from '@/common/components/content/QrCodeCard';
import { Button } from '@/common/components/controls/Button';
import { SwitchRow } from '@/common/components/controls/SwitchRow';
import { Card } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { useDevice } from '@/common/device/deviceAdapters';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { QueryView } from '@/common/feedback/QueryView';
import { StateMessage } from '@/common/feedback/StateMessage';
import { showErrorToast } from '@/common/feedback/toastStore';
import { usePermissions } from '@/common/session/usePermissions';

function PageLink({ page: { url, classCount } }: { page: Schemas['EnrolmentPage'] }): ReactElement {
  const { t } = useTranslation('enrolmentPage');
  const { shareText } = useDevice();
  const { shareDownload, isSharing } = useShareDownload();
  const openUrl = useOpenUrl();
  return (
    <>
      <QrCodeCard url={url} label={t('qrCode')} message={t('classCount', { count: classCount })} />
      {classCount === 0 && <Notice tone="warning" message={t('noClasses')} />}
      <Button
        icon="share-outline"
        label={t('share')}
        onPress={() => void shareText(url).catch(showErrorToast)}
      />
      <Button
        variant="tonal"
        icon="print-outline"
        label={t('print')}
        needsConnection
        isLoading={isSharing}
        onPress={() => shareDownload('/enrolment-page/poster', {}, `${t('title')}.pdf`)}
      />
      <Button variant="text" icon="open-outline" label={t('open')} onPress={() => openUrl(url)} />
    </>
  );
}

export function EnrolmentPageScreen(): ReactElement {
  const { t } = useTranslation('enrolmentPage');
  const canManage = usePermissions().hasPermission('settings.manage');
  const isOnline = useIsOnline();
  const pageQuery = useApiQuery('/enrolment-page', {});
  const updatePage = useApiMutation('patch', '/enrolment-page', { onError: showErrorToast });
  return (
    <ScrollScreen title={t('title')} isReadOnlyOffline>
      <QueryView query={pageQuery} skeleton={[1, 'card']}>
        {(page) => (
          <>
            {canManage && (
              <Card>
                <SwitchRow
                  label={t('switch')}
                  hint={t('switchHint')}
                  value={updatePage.isPending ? updatePage.variables.body.isEnabled : page.isEnabled}
                  disabled={!isOnline || updatePage.isPending}
                  onChange={(isEnabled) => updatePage.mutate({ body: { isEnabled } })}
                />
              </Card>
            )}
            {page.isEnabled ? (
              <PageLink page={page} />
            ) : (
              <StateMessage
                illustration={<IconTile icon="qr-code-outline" size="large" />}
                title={t('off.title')}
                message={t(canManage ? 'off.message' : 'off.askAdmin')}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
