import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'clock-offset';
// The Date header is truncated to seconds and arrives late, so a smaller difference is noise.
const CLOCK_TOLERANCE_MS = 2_000;

let clockOffsetMs = 0;

export function recordServerTime(dateHeader: string | null): void {
  const differenceMs = Date.parse(dateHeader ?? '') - Date.now();
  if (Number.isNaN(differenceMs)) return;
  const offsetMs = Math.abs(differenceMs) > CLOCK_TOLERANCE_MS ? differenceMs : 0;
  if (Math.abs(offsetMs - clockOffsetMs) <= CLOCK_TOLERANCE_MS) return;
  clockOffsetMs = offsetMs;
  // If this write fails, the offset is measured again with the first response after a restart.
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(() => undefined);
}

/** Loads the last measured offset, which dates attendance marks after an offline start. */
export async function restoreClockOffset(): Promise<void> {
  clockOffsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
}

/** The phone's time, corrected by its last known offset from the server's clock. */
export function getServerTime(): Date {
  return new Date(Date.now() + clockOffsetMs);
}
