import { t } from 'i18next';
import { showErrorToast, showToast } from '../feedback/toastStore';
import {
  findSession,
  getSession,
  removeSession,
  setNeedsTwoFactorSetup,
  updateSession,
  type StoredSession,
} from '../session/sessionStore';
import { ApiError, hasErrorCode } from './ApiError';
import { sendRequest } from './transport';
import type { Schemas } from './types';

export interface RequestScope {
  /** The membership to act as. Defaults to the active one. */
  userId?: string;
  /** Overrides a franchisor's selected unit; null selects none. */
  unitId?: string | null;
}

const pendingRefreshByToken = new Map<string, Promise<void>>();

async function removeRefusedSession({ user }: StoredSession, error: unknown): Promise<void> {
  const wasActive = getSession()?.user.id === user.id;
  await removeSession(user.id);
  if (!getSession()) showErrorToast(error);
  else if (wasActive) showToast(t('membershipEnded', { unitName: user.unit.name }), 'error');
}

async function exchangeRefreshToken(session: StoredSession): Promise<void> {
  const isSessionUnchanged = (): boolean =>
    findSession(session.user.id)?.refreshToken === session.refreshToken;
  try {
    const { data } = await sendRequest('post', '/auth/refresh', {
      body: { refreshToken: session.refreshToken },
    });
    const { accessToken, refreshToken } = data as Schemas['Session'];
    if (isSessionUnchanged()) await updateSession(session.user.id, { accessToken, refreshToken });
  } catch (error) {
    // Only the server's refusal ends the session. A network failure never does.
    if (hasErrorCode(error, 'unauthenticated') && isSessionUnchanged())
      await removeRefusedSession(session, error);
    throw error;
  }
}

/** Renews the session's tokens. Concurrent callers share one request. */
export function refreshTokens(session = getSession()): Promise<void> {
  if (!session) return Promise.resolve();
  const { refreshToken } = session;
  const pendingRefresh =
    pendingRefreshByToken.get(refreshToken) ??
    exchangeRefreshToken(session).finally(() => pendingRefreshByToken.delete(refreshToken));
  pendingRefreshByToken.set(refreshToken, pendingRefresh);
  return pendingRefresh;
}

/** Calls `send` with the session's headers, and once more with renewed tokens if they had expired. */
export async function sendAuthorized<TResult>(
  send: (headers: Record<string, string>) => Promise<TResult>,
  { userId = getSession()?.user.id, unitId }: RequestScope = {},
): Promise<TResult> {
  if (!userId) return send({});
  const session = findSession(userId);
  // Another server may be selected by now, and must not receive this request's body.
  if (!session) throw new ApiError('unauthenticated', `userId ${userId} has no session`, 401);
  const selectedUnitId = unitId === undefined ? session.selectedUnitId : unitId;
  const createHeaders = ({ accessToken }: StoredSession): Record<string, string> => ({
    Authorization: `Bearer ${accessToken}`,
    ...(selectedUnitId && { 'X-Unit-Id': selectedUnitId }),
  });

  try {
    return await send(createHeaders(session));
  } catch (error) {
    if (hasErrorCode(error, 'two_factor_setup_required')) await setNeedsTwoFactorSetup(session.user.id, true);
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
    if (findSession(userId)?.accessToken === session.accessToken) await refreshTokens(session);
    const renewedSession = findSession(userId);
    if (!renewedSession) throw error;
    return send(createHeaders(renewedSession));
  }
}
