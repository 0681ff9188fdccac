import { z } from 'zod';
import type { Job } from '../../jobs/defineJob.js';

const payloadSchema = z.object({
  email: z.string(),
  purpose: z.enum(['invitation', 'reset']),
  /** Selects the invitation, because several units can invite one email. */
  userId: z.string().optional(),
});
export type PasswordLinkRequest = z.infer<typeof payloadSchema>;

/** The handler issues the link's token itself, so no usable token is ever stored in the queue. */
export const sendPasswordLinkJob: Job<PasswordLinkRequest> = {
  name: 'send_password_link',
  payloadSchema,
  pool: 'mail',
};
