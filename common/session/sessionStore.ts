import { create } from 'zustand';
import type { Schemas } from '../api/types';
import type { SecureStorage } from '../device/deviceAdapters';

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

/** Loads the stored session at start-up. `storage` then receives every later change. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  const json = await storage.getItem(STORAGE_KEY);
  useSessionStore.setState({ session: json ? (JSON.parse(json) as StoredSession) : null });
}

export async function saveSession(session: StoredSession | null): Promise<void> {
  useSessionStore.setState({ session });
  if (session) await secureStorage?.setItem(STORAGE_KEY, JSON.stringify(session));
  else await secureStorage?.removeItem(STORAGE_KEY);
}
