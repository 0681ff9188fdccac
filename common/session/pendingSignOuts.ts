import { onlineManager } from '@tanstack/react-query';
import { sendRequest } from '../api/transport';
import type { SecureStorage } from '../device/deviceAdapters';
import { getServerUrl } from '../server/serverStore';

const STORAGE_KEY = 'pending-sign-outs';
const RETRY_INTERVAL_MS = 30_000;

/** A session that has ended on this phone, and not yet on its server. */
interface SignOut {
  serverUrl: string;
  refreshToken: string;
}

let secureStorage: SecureStorage | undefined;
let pendingSignOuts: SignOut[] = [];

async function saveSignOuts(signOuts: SignOut[]): Promise<void> {
  pendingSignOuts = signOuts;
  if (signOuts.length > 0) await secureStorage?.setItem(STORAGE_KEY, JSON.stringify(signOuts));
  else await secureStorage?.removeItem(STORAGE_KEY);
}

export async function restorePendingSignOuts(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  pendingSignOuts = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as SignOut[];
}

export function enqueueSignOut(refreshToken: string): Promise<void> {
  return saveSignOuts([...pendingSignOuts, { serverUrl: getServerUrl(), refreshToken }]);
}

/** A token stays queued until its own server has confirmed the sign-out. */
export async function sendPendingSignOuts(): Promise<void> {
  await Promise.allSettled(
    pendingSignOuts.map(async ({ serverUrl, refreshToken }) => {
      await sendRequest('post', '/auth/logout', { body: { refreshToken } }, { serverUrl });
      await saveSignOuts(pendingSignOuts.filter((signOut) => signOut.refreshToken !== refreshToken));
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
