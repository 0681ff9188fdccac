import type { Clock } from './clock.js';

/** The outside world. An integration that is not configured is null. */
export interface Adapters {
  clock: Clock;
}
