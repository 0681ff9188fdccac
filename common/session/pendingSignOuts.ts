import { onlineManager } from '@tanstack/react-query';
import { sendRequest } from '../api/transport';
import type { SecureStorage } from '../device/deviceAdapters';

const STORAGE_KEY = 'pending-sign-outs';
const RETRY_INTERVAL_MS = 30_000;

let secureStorage: SecureStorage | undefined;
/** The refresh tokens of sessions that have ended on this phone, and not yet on the server. */
let refreshTokens: string[] = [];

async function saveRefreshTokens(tokens: string[]): Promise<void> {
  refreshTokens = tokens;
  if (tokens.length > 0) await secureStorage?.setItem(STORAGE_KEY, JSON.stringify(tokens));
  else await secureStorage?.removeItem(STORAGE_KEY);
}

export async function restorePendingSignOuts(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  refreshTokens = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

export function enqueueSignOut(refreshToken: string): Promise<void> {
  return saveRefreshTokens([...refreshTokens, refreshToken]);
}

/** A token stays queued until the server has confirmed its sign-out. */
export async function sendPendingSignOuts(): Promise<void> {
  await Promise.allSettled(
    refreshTokens.map(async (refreshToken) => {
      await sendRequest('post', '/auth/logout', { body: { refreshToken } });
      await saveRefreshTokens(refreshTokens.filter((token) => token !== refreshToken));
    }),
  );
}

/** Sends the queue now, at each reconnection and periodically. Returns the cleanup. */
export function monitorPendingSignOuts(): () => void {
  const sendIfOnline = (): void => void (onlineManager.isOnline() && sendPendingSignOuts());
  sendIfOnline();
  const unsubscribe = onlineManager.subscribe(sendIfOnline);
  const interval = setInterval(sendIfOnline, RETRY_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(interval);
  };
}
