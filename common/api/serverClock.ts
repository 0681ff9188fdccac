// The Date header is truncated to seconds and arrives late, so a smaller difference is noise.
const CLOCK_TOLERANCE_MS = 2_000;

let clockOffsetMs = 0;

export function recordServerTime(dateHeader: string | null): void {
  const differenceMs = Date.parse(dateHeader ?? '') - Date.now();
  if (Number.isNaN(differenceMs)) return;
  clockOffsetMs = Math.abs(differenceMs) > CLOCK_TOLERANCE_MS ? differenceMs : 0;
}

/** The phone's time, corrected by its last known offset from the server's clock. */
export function getServerTime(): Date {
  return new Date(Date.now() + clockOffsetMs);
}
