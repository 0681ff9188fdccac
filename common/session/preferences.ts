import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Schemas } from '../api/types';

const STORAGE_KEY = 'preferences';

interface Preferences {
  /** Null follows the phone's language. */
  language: Schemas['Language'] | null;
  appearance: 'system' | 'light' | 'dark';
}

/** Choices that belong to the phone and outlast a sign-out. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>(() => ({ language: null, appearance: 'system' }));

usePreferences.subscribe(
  (preferences) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences)),
);

export async function restorePreferences(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) usePreferences.setState(JSON.parse(json) as Preferences);
}
