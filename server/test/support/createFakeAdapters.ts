import { FakeClock } from './FakeClock.js';

export function createFakeAdapters() {
  return {
    clock: new FakeClock(),
  };
}
