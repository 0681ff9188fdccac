import { useShallow } from 'zustand/react/shallow';
import type { Schemas } from '../api/types';
import { listSessions, useSessionStore } from './sessionStore';

/**
 * The layout of the tabs and of Home. A franchisor has `network`, or `staff` inside a unit.
 * What the user may open or do comes from `usePermissions`.
 */
export type Audience = 'network' | 'staff' | 'teacher' | 'portal';

export interface ActiveSession {
  user: Schemas['CurrentUser'];
  unit: Schemas['ActiveUnit'];
  audience: Audience;
}

function getAudience({ permissions }: Schemas['CurrentUser'], hasSelectedUnit: boolean): Audience {
  if (permissions.includes('network.manage') && !hasSelectedUnit) return 'network';
  if (permissions.includes('classes.teach')) return 'teacher';
  return permissions.includes('portal.read') ? 'portal' : 'staff';
}

export function useSession(): ActiveSession {
  const user = useSessionStore((state) => state.session?.user);
  const hasSelectedUnit = useSessionStore((state) => Boolean(state.session?.selectedUnitId));
  if (!user) throw new Error('useSession requires a signed-in user');
  return { user, unit: user.unit, audience: getAudience(user, hasSelectedUnit) };
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

/** The memberships that this phone holds a session for. */
export function useSessionUserIds(): string[] {
  return useSessionStore(useShallow((state) => listSessions(state).map(({ user }) => user.id)));
}
