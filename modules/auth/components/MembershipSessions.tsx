import { useEffect } from 'react';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { reconcileSessions } from '@/common/session/membershipActions';

/**
 * Keeps a session for each membership, so that switching works offline and every outbox can sync.
 * It is a component, so that a refetch does not render the navigator.
 */
export function MembershipSessions(): null {
  const { data, dataUpdatedAt, isStale } = useApiQuery('/auth/memberships', {});
  useEffect(() => {
    // A stale list can lack a membership that was added since.
    if (data && !isStale) void reconcileSessions(data.items.map(({ userId }) => userId));
  }, [data, dataUpdatedAt, isStale]);
  return null;
}
