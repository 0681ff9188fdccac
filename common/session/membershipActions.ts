import { requestApi } from '../api/requestApi';
import {
  activateSession,
  addInactiveSession,
  findSession,
  getSession,
  removeSession,
  useSessionStore,
} from './sessionStore';

const pendingOpeningByUserId = new Map<string, Promise<void>>();

async function requestSession(userId: string): Promise<void> {
  const sourceUserId = getSession()?.user.id;
  const session = await requestApi('post', '/auth/switch', { body: { userId } });
  // After a sign-out during the request, the session must not join those of the phone's next user.
  if (findSession(sourceUserId)) await addInactiveSession({ ...session, selectedUnitId: null });
}

/** Gets a session of the login's membership `userId`, unless the phone has one. Concurrent callers share one request. */
function openSession(userId: string): Promise<void> {
  if (findSession(userId)) return Promise.resolve();
  const opening =
    pendingOpeningByUserId.get(userId) ??
    requestSession(userId).finally(() => pendingOpeningByUserId.delete(userId));
  pendingOpeningByUserId.set(userId, opening);
  return opening;
}

/** Works offline once `reconcileSessions` has run. */
export async function switchMembership(userId: string): Promise<void> {
  await openSession(userId);
  await activateSession(userId);
}

/** Holds one session for each of the login's memberships, and drops the inactive session of a lost one. */
export async function reconcileSessions(userIds: string[]): Promise<void> {
  const lostSessions = useSessionStore
    .getState()
    .inactiveSessions.filter(({ user }) => !userIds.includes(user.id));
  // Whatever fails is tried again after the next fetch of the memberships.
  await Promise.allSettled([
    ...lostSessions.map(({ user }) => removeSession(user.id)),
    ...userIds.map(openSession),
  ]);
}
