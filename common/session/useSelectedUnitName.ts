import { useSessionStore } from './sessionStore';

/** Null unless the session has a `selectedUnitId`. */
export function useSelectedUnitName(): string | null {
  return useSessionStore(({ session }) => (session?.selectedUnitId ? session.user.unit.name : null));
}
