import { z } from 'zod';
import type { Job } from '../../jobs/defineJob.js';

/** Chooses the channel of a unit's pending copies, and queues each. */
export const dispatchCopiesJob: Job<{ unitId: string }> = {
  name: 'dispatch_notification_copies',
  payloadSchema: z.object({ unitId: z.string() }),
};
