import { requestApi } from '../api/requestApi';
import { getSession, saveSession } from './sessionStore';

export async function signIn(credentials: { email: string; password: string }): Promise<void> {
  const session = await requestApi('post', '/auth/login', { body: credentials });
  await saveSession({ ...session, selectedUnitId: null });
}

/** Signs out at once. Offline, the server's session is left to expire. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (!session) return;
  await saveSession(null);
  requestApi('post', '/auth/logout', { body: { refreshToken: session.refreshToken } }).catch(() => undefined);
}

/** Moves a franchisor into a unit, or with null back to the network. */
export async function selectUnit(unitId: string | null): Promise<void> {
  const user = await requestApi('get', '/auth/me', {}, { unitId });
  const session = getSession();
  if (session?.user.id === user.id) await saveSession({ ...session, user, selectedUnitId: unitId });
}

/** Reloads the user and the active unit, after either may have changed. */
export async function reloadUser(): Promise<void> {
  const previousSession = getSession();
  const user = await requestApi('get', '/auth/me', {});
  const session = getSession();
  if (session?.user.id === user.id && session.selectedUnitId === previousSession?.selectedUnitId) {
    await saveSession({ ...session, user });
  }
}
