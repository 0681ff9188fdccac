import type { Schemas } from '../api/types';
import { useSessionStore } from './sessionStore';

/** Which set of screens the user has. A franchisor has `network`, or `staff` inside a unit. */
export type Audience = 'network' | 'staff' | 'teacher' | 'portal';

export interface ActiveSession {
  user: Schemas['CurrentUser'];
  unit: Schemas['ActiveUnit'];
  audience: Audience;
}

const audienceByRole: Record<Schemas['Role'], Audience> = {
  franchisor: 'network',
  admin: 'staff',
  secretary: 'staff',
  teacher: 'teacher',
  student: 'portal',
  guardian: 'portal',
};

export function useSession(): ActiveSession {
  const user = useSessionStore((state) => state.session?.user);
  const hasSelectedUnit = useSessionStore((state) => Boolean(state.session?.selectedUnitId));
  if (!user) throw new Error('useSession requires a signed-in user');
  return { user, unit: user.unit, audience: hasSelectedUnit ? 'staff' : audienceByRole[user.role] };
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}
