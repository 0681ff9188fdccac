import { create } from 'zustand';
import type { Schemas } from '../api/types';
import type { SecureStorage } from '../device/deviceAdapters';
import { permissionsByRole } from './rolePermissions.generated';

const STORAGE_KEY = 'session';
const INACTIVE_STORAGE_KEY = 'inactive-sessions';

export interface StoredSession extends Omit<Schemas['Session'], 'user'> {
  /** `user.unit` is the unit being worked in. */
  user: Schemas['CurrentUser'];
  /** The unit that a franchisor has opened. It is sent as X-Unit-Id. */
  selectedUnitId: string | null;
}

interface SessionState {
  /** The session of the membership on screen. */
  session: StoredSession | null;
  /** The sessions of the same login's other memberships. */
  inactiveSessions: StoredSession[];
}

export const useSessionStore = create<SessionState>(() => ({ session: null, inactiveSessions: [] }));

let secureStorage: SecureStorage | undefined;

export function getSession(): StoredSession | null {
  return useSessionStore.getState().session;
}

/** The active session, then the inactive ones. */
export function listSessions({ session, inactiveSessions } = useSessionStore.getState()): StoredSession[] {
  return session ? [session, ...inactiveSessions] : [];
}

export function findSession(userId: string | undefined): StoredSession | undefined {
  return listSessions().find(({ user }) => user.id === userId);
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
  const inactiveJson = json && (await storage.getItem(INACTIVE_STORAGE_KEY));
  useSessionStore.setState({
    session: json ? parseStoredSession(json) : null,
    inactiveSessions: inactiveJson ? (JSON.parse(inactiveJson) as StoredSession[]) : [],
  });
}

async function writeStorage(key: string, value: object | null): Promise<void> {
  if (value) await secureStorage?.setItem(key, JSON.stringify(value));
  else await secureStorage?.removeItem(key);
}

/** The first of `sessions` becomes the active one. */
async function saveSessions(sessions: StoredSession[]): Promise<void> {
  const [session = null, ...inactiveSessions] = sessions;
  useSessionStore.setState({ session, inactiveSessions });
  await Promise.all([
    writeStorage(STORAGE_KEY, session),
    writeStorage(INACTIVE_STORAGE_KEY, inactiveSessions.length > 0 ? inactiveSessions : null),
  ]);
}

function listOtherSessions(userId: string): StoredSession[] {
  return listSessions().filter(({ user }) => user.id !== userId);
}

/** Replaces the active session. Null removes every session. */
export function saveSession(session: StoredSession | null): Promise<void> {
  return saveSessions(session ? [session, ...listSessions().slice(1)] : []);
}

export function addInactiveSession(session: StoredSession): Promise<void> {
  return saveSessions([...listSessions(), session]);
}

export async function activateSession(userId: string): Promise<void> {
  const session = findSession(userId);
  if (session) await saveSessions([session, ...listOtherSessions(userId)]);
}

export function updateSession(userId: string, changes: Partial<StoredSession>): Promise<void> {
  return saveSessions(
    listSessions().map((session) => (session.user.id === userId ? { ...session, ...changes } : session)),
  );
}

export async function setNeedsTwoFactorSetup(userId: string, needsTwoFactorSetup: boolean): Promise<void> {
  const session = findSession(userId);
  if (session) await updateSession(userId, { user: { ...session.user, needsTwoFactorSetup } });
}

/** Removing the active session activates the next one, if there is one. */
export function removeSession(userId: string): Promise<void> {
  return saveSessions(listOtherSessions(userId));
}
