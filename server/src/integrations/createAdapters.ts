import type { Adapters } from './adapters.js';
import { systemClock } from './clock.js';

/** The production adapters. */
export function createAdapters(): Adapters {
  return {
    clock: systemClock,
  };
}
