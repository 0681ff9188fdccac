import { create } from 'zustand';
import type { Schemas } from '../api/types';
import type { SecureStorage } from '../device/deviceAdapters';
import { permissionsByRole } from './rolePermissions.generated';

const STORAGE_KEY = 'session';

export interface StoredSession extends Omit<Schemas['Session'], 'user'> {
  /** `user.unit` is the unit being worked in. */
  user: Schemas['CurrentUser'];
  /** The unit that a franchisor has opened. It is sent as X-Unit-Id. */
  selectedUnitId: string | null;
}

export const useSessionStore = create<{ session: StoredSession | null }>(() => ({ session: null }));

let secureStorage: SecureStorage | undefined;

export function getSession(): StoredSession | null {
  return useSessionStore.getState().session;
}

/** Version 0.1.0 stored no permissions. Its sessions get their role's, until the server sends the user again. */
function parseStoredSession(json: string): StoredSession {
  const session = JSON.parse(json) as StoredSession;
  const defaults = { permissions: permissionsByRole[session.user.role] };
  return { ...session, user: { ...defaults, ...session.user } };
}

/** Loads the stored session at start-up. `storage` then receives every later change. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  const json = await storage.getItem(STORAGE_KEY);
  useSessionStore.setState({ session: json ? parseStoredSession(json) : null });
}

export async function saveSession(session: StoredSession | null): Promise<void> {
  useSessionStore.setState({ session });
  if (session) await secureStorage?.setItem(STORAGE_KEY, JSON.stringify(session));
  else await secureStorage?.removeItem(STORAGE_KEY);
}
