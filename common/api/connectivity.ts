import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServerStore } from '../server/serverStore';

const PROBE_TIMEOUT_MS = 5_000;
const OFFLINE_PROBE_INTERVAL_MS = 3_000;

/** Online means that the API answers, whatever the state of Wi-Fi. */
export async function checkConnectivity(): Promise<void> {
  const { url } = useServerStore.getState();
  if (!url) return;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  const response = await fetch(`${url}/health`, { signal: controller.signal }).catch(() => null);
  clearTimeout(timer);
  onlineManager.setOnline(response?.ok ?? false);
}

/** Probes the API when the phone's network changes, and repeatedly while offline. Returns the cleanup. */
export function monitorConnectivity(): () => void {
  // NetInfo's own probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(() => void checkConnectivity());
  const interval = setInterval(() => {
    if (!onlineManager.isOnline()) void checkConnectivity();
  }, OFFLINE_PROBE_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(interval);
  };
}

const subscribeToConnectivity = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
