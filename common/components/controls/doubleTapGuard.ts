const DOUBLE_TAP_TIMEOUT_MS = 600;
const DOUBLE_TAP_RADIUS = 32;

/** A screen reader or a keyboard presses without coordinates. */
interface TapPoint {
  pageX?: number;
  pageY?: number;
}

// Shared by all controls, because the second tap reaches the control that moved under the finger.
let firstTap: { x: number; y: number; timeMs: number } | undefined;

export function recordFirstTap({ pageX = 0, pageY = 0 }: TapPoint = {}): void {
  firstTap = { x: pageX, y: pageY, timeMs: performance.now() };
}

export function isSecondTap({ pageX, pageY }: TapPoint = {}): boolean {
  if (!firstTap || pageX === undefined || pageY === undefined) return false;
  const distance = Math.hypot(pageX - firstTap.x, pageY - firstTap.y);
  return distance <= DOUBLE_TAP_RADIUS && performance.now() - firstTap.timeMs < DOUBLE_TAP_TIMEOUT_MS;
}
