import type { Context } from '../../context.js';

export function dispatchCopies(_context: Context): Promise<void> {
  return Promise.resolve();
}
