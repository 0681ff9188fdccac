import Constants from 'expo-constants';
import { checkConnectivity } from '../api/connectivity';
import { requestApi } from '../api/requestApi';
import { saveServer, type Server } from '../server/serverStore';
import { enqueueSignOut, sendPendingSignOuts } from './pendingSignOuts';
import { getSession, saveSession } from './sessionStore';

export interface Credentials {
  email: string;
  password: string;
  invitationToken?: string;
  code?: string;
  newPassword?: string;
  removesSecondFactor?: boolean;
}

export async function signIn(credentials: Credentials): Promise<void> {
  const session = await requestApi('post', '/auth/login', {
    body: { ...credentials, deviceName: Constants.deviceName },
  });
  await saveSession({ ...session, selectedUnitId: null });
}

/** Signs out of every membership at once. The server ends their sessions when it is next reachable. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (!session) return;
  await Promise.all([enqueueSignOut(session.refreshToken), saveSession(null)]);
  void sendPendingSignOuts();
}

/** Signing out first erases the previous server's tokens and cache. */
export async function selectServer(server: Server): Promise<void> {
  await signOut();
  await saveServer(server);
  void checkConnectivity();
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
