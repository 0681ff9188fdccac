import { useEffect, useRef } from 'react';
import { useApiQuery, useCacheScope } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import type { Schemas } from '@/common/api/types';
import { usePermissions } from '@/common/session/usePermissions';

type Portal = Schemas['Portal'];

/** Undefined for staff, and until it has loaded. */
function usePortal(): Portal | undefined {
  const { hasPermission } = usePermissions();
  return useApiQuery('/portal', {}, { enabled: hasPermission('portal.read') }).data;
}

export function useHasPortalFinance(): boolean {
  return usePortal()?.hasFinanceAccess ?? true;
}

function hasLostAccess(previous: Portal, current: Portal): boolean {
  return previous.students.some(({ id, hasFinanceAccess }) => {
    const student = current.students.find((candidate) => candidate.id === id);
    return !student || (hasFinanceAccess && !student.hasFinanceAccess);
  });
}

/**
 * Erases a guardian's cache when they lose a student, or a student's finance. Invalidating is not enough: a hidden
 * screen and the stored cache would keep their data. It also covers a change made while the app was closed.
 */
export function useLostAccessPurge(): void {
  const portal = usePortal();
  const scope = useCacheScope();
  const previous = useRef({ portal, scope });

  useEffect(() => {
    const previousPortal = previous.current.scope === scope && previous.current.portal;
    previous.current = { portal, scope };
    if (!portal || !previousPortal || !hasLostAccess(previousPortal, portal)) return;
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== '/portal' && queryKey.includes(scope),
    });
  }, [portal, scope]);
}
