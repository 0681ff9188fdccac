import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';

/** Marks the conversation as read while it is on screen, and again for each message that arrives. */
export function useMarkRead(conversation: Schemas['Conversation'] | undefined): void {
  const { mutate } = useApiMutation('post', '/conversations/{id}/read');
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadId = conversation?.unreadCount && isFocused && isOnline ? conversation.id : undefined;
  const lastMessageAt = conversation?.lastMessageAt;
  useEffect(() => {
    if (unreadId) mutate({ path: { id: unreadId } });
  }, [unreadId, lastMessageAt, mutate]);
}
