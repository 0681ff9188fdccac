import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { z } from 'zod';
import { sendRequest } from '../api/transport';
import { saveServer, useServerStore, type Server } from './serverStore';

const webUrlSchema = z.string().regex(/^https?:\/\//);

// Any host can answer a typed address, so this response is validated.
const serverInfoSchema = z.object({
  name: z.string().max(200),
  minimumAppVersion: z.string(),
  logoUrl: webUrlSchema.nullable(),
  privacyPolicyUrl: webUrlSchema,
  appStoreUrl: webUrlSchema.nullable(),
  playStoreUrl: webUrlSchema.nullable(),
});

/** Sends no credentials, and throws unless `url` is a Cognate server. */
export async function fetchServer(url: string): Promise<Server> {
  const { data } = await sendRequest('get', '/server-info', {}, { serverUrl: url });
  return { url, info: serverInfoSchema.parse(data) };
}

/** Offline, the stored information remains in use. */
async function refreshServerInfo(): Promise<void> {
  const { url } = useServerStore.getState();
  const server = url && (await fetchServer(url).catch(() => null));
  if (server && useServerStore.getState().url === url) await saveServer(server);
}

/** Refreshes the server's information now and at each return to the foreground. Returns the cleanup. */
export function monitorServerInfo(): () => void {
  void refreshServerInfo();
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && refreshServerInfo(),
  );
  return () => subscription.remove();
}

export function isOlderVersion(version: string, otherVersion: string): boolean {
  const parts = version.split('.');
  const differences = otherVersion.split('.').map((part, index) => Number(part) - Number(parts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

export function isAppOutdated(info: Server['info'] | null): boolean {
  const appVersion = Constants.expoConfig?.version;
  return Boolean(appVersion && info && isOlderVersion(appVersion, info.minimumAppVersion));
}
