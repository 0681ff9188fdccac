import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '../api/types';

export interface Preferences {
  /** Null follows the phone's language. */
  language: Schemas['Language'] | null;
  appearance: 'system' | 'light' | 'dark';
}

/** Choices that belong to the phone and outlast a sign-out. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, appearance: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
