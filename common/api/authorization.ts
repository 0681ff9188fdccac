import { showErrorToast } from '../feedback/toastStore';
import { getSession, saveSession, type StoredSession } from '../session/sessionStore';
import { hasErrorCode } from './ApiError';
import { sendRequest } from './transport';
import type { Schemas } from './types';

let pendingRefresh: Promise<void> | null = null;

async function exchangeRefreshToken(refreshToken: string): Promise<void> {
  const isSessionUnchanged = (): boolean => getSession()?.refreshToken === refreshToken;
  try {
    const { data } = await sendRequest('post', '/auth/refresh', { body: { refreshToken } });
    const renewed = data as Schemas['Session'];
    const session = getSession();
    if (!session || !isSessionUnchanged()) return;
    await saveSession({ ...session, accessToken: renewed.accessToken, refreshToken: renewed.refreshToken });
  } catch (error) {
    // Only the server's refusal ends the session. A network failure never does.
    if (hasErrorCode(error, 'unauthenticated') && isSessionUnchanged()) {
      await saveSession(null);
      showErrorToast(error);
    }
    throw error;
  }
}

/** Renews the tokens. Concurrent callers share one request. */
export function refreshTokens(): Promise<void> {
  const session = getSession();
  if (!session) return Promise.resolve();
  pendingRefresh ??= exchangeRefreshToken(session.refreshToken).finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

/**
 * Calls `send` with the session's headers, and once more with renewed tokens if they had expired.
 * `unitId` overrides the selected unit; null selects none.
 */
export async function sendAuthorized<TResult>(
  send: (headers: Record<string, string>) => Promise<TResult>,
  unitId?: string | null,
): Promise<TResult> {
  const session = getSession();
  if (!session) return send({});
  const selectedUnitId = unitId === undefined ? session.selectedUnitId : unitId;
  const createHeaders = ({ accessToken }: StoredSession): Record<string, string> => ({
    Authorization: `Bearer ${accessToken}`,
    ...(selectedUnitId && { 'X-Unit-Id': selectedUnitId }),
  });

  try {
    return await send(createHeaders(session));
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
    if (getSession()?.accessToken === session.accessToken) await refreshTokens();
    const renewedSession = getSession();
    if (!renewedSession || renewedSession.user.id !== session.user.id) throw error;
    return send(createHeaders(renewedSession));
  }
}
