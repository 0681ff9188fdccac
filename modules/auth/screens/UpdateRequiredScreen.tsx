import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { useServerStore, type Server } from '@/common/server/serverStore';
import { useSessionUserIds } from '@/common/session/useSession';
import { useUnsentLessonCount } from '@/modules/attendance';
import { AuthLayout } from '../components/AuthLayout';

export function UpdateAction({ info }: { info: Server['info'] | null }): ReactElement {
  const { t } = useTranslation('branding');
  const openUrl = useOpenUrl();
  const storeUrl = Platform.OS === 'ios' ? info?.appStoreUrl : info?.playStoreUrl;
  if (!storeUrl) return <Notice tone="warning" icon="download-outline" message={t('update.noStoreLink')} />;
  return <Button icon="download-outline" label={t('update.openStore')} onPress={() => openUrl(storeUrl)} />;
}

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation('branding');
  const info = useServerStore((server) => server.info);
  const hasUnsentAttendance = useUnsentLessonCount(useSessionUserIds()) > 0;
  return (
    <AuthLayout title={t('update.title')} subtitle={t('update.message')}>
      {hasUnsentAttendance && <Notice icon="cloud-done-outline" message={t('update.attendanceKept')} />}
      <UpdateAction info={info} />
    </AuthLayout>
  );
}
