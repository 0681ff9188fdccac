import { NO_BREAK_SPACE } from './text';

/** "46 h 30", "2 h" or "50 min", which read the same in every language of the app. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.abs(totalMinutes) / 60);
  const minutes = Math.abs(totalMinutes) % 60;
  const sign = totalMinutes < 0 ? '\u2212' : '';
  if (minutes === 0) return [sign + hours, 'h'].join(NO_BREAK_SPACE);
  if (hours === 0) return [sign + minutes, 'min'].join(NO_BREAK_SPACE);
  return [sign + hours, 'h', String(minutes).padStart(2, '0')].join(NO_BREAK_SPACE);
}
