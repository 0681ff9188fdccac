import type { Adapters } from '../src/integrations/adapters.js';
import { systemClock } from '../src/integrations/clock.js';

/** Stand-ins that need no account and no network. */
export function createDevAdapters(): Adapters {
  return {
    clock: systemClock,
  };
}
