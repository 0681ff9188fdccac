import { router } from 'expo-router';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { useSession } from '@/common/session/useSession';
import { getRecordLink } from '../recordLinks';

/** Opens the record at once. If marking fails, such as offline, the notification only stays unread. */
export function useOpenNotification(notification: Schemas['Notification']): () => void {
  const { audience } = useSession();
  const markRead = useApiMutation('post', '/notifications/read');
  return () => {
    if (!notification.isRead) markRead.mutate({ body: { ids: [notification.id] } });
    router.navigate(getRecordLink(notification).getHref(notification, audience === 'portal'));
  };
}
