import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconButton } from '@/common/components/controls/IconButton';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const unreadCount = useApiQuery('/notifications/unread-count', {}).data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
