import { create } from 'zustand';
import type { Schemas } from '../api/types';
import type { SecureStorage } from '../device/deviceAdapters';

const STORAGE_KEY = 'server';
const compiledUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || null;

export interface Server {
  url: string;
  info: Schemas['ServerInfo'];
}

interface ServerState {
  /** True when the address is compiled into the app. */
  isFixed: boolean;
  /** Null until the user has chosen a school. */
  url: string | null;
  /** Null until the server has answered once. */
  info: Server['info'] | null;
}

export const useServerStore = create<ServerState>(() => ({
  isFixed: compiledUrl !== null,
  url: compiledUrl,
  info: null,
}));

let secureStorage: SecureStorage | undefined;

export function getServerUrl(): string {
  const { url } = useServerStore.getState();
  if (!url) throw new Error('getServerUrl requires a selected server');
  return url;
}

/** The storage key of data that must stay with the selected server. */
export function getServerStorageKey(key: string): string {
  const { isFixed, url } = useServerStore.getState();
  return isFixed ? key : `${key} ${url}`;
}

/** The server is stored beside the session's tokens, so that a reinstall cannot keep one and lose the other. */
export async function restoreServer(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  const server = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as Server | null;
  const { isFixed, url } = useServerStore.getState();
  if (server && (!isFixed || server.url === url)) useServerStore.setState(server);
}

export async function saveServer(server: Server): Promise<void> {
  useServerStore.setState(server);
  await secureStorage?.setItem(STORAGE_KEY, JSON.stringify(server));
}
