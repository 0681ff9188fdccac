import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconButton } from '@/common/components/controls/IconButton';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useSession } from '@/common/session/useSession';
import { NotificationRow } from '../components/NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { audience } = useSession();
  const notifications = useApiList('/notifications', { query: {} });
  const unreadCount = useApiQuery('/notifications/unread-count', {}).data?.unreadCount ?? 0;
  const markRead = useApiMutation('post', '/notifications/read', { onError: showErrorToast });

  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="checkmark-done"
              label={t('markAllRead')}
              onPress={() => markRead.mutate({ body: {} })}
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('preferences.open')}
            onPress={() => router.push('/settings/my-notifications')}
          />
        </>
      }
    >
      <PagedList
        list={notifications}
        getKey={({ id }) => id}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications"
            title={t('empty.title')}
            message={t(audience === 'portal' ? 'empty.familyMessage' : 'empty.teacherMessage')}
          />
        }
      />
    </Screen>
  );
}
