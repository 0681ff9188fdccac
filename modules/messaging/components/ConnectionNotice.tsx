import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Notice } from '@/common/components/content/Notice';
import { usePermissions } from '@/common/session/usePermissions';

/** Says that automatic sending is off. Renders nothing while it is on or unknown. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation('messaging');
  const { hasPermission } = usePermissions();
  const connection = useApiQuery('/whatsapp-connection', {}).data;
  if (!connection || connection.canSend) return null;
  const setUpAction = { label: t('connection.setUp'), onPress: () => router.push('/settings/whatsapp') };
  return (
    <Notice
      tone="warning"
      message={t('connection.offNotice')}
      action={hasPermission('settings.manage') ? setUpAction : undefined}
    />
  );
}
