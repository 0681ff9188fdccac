import { z } from 'zod';
import type { RequestContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { raiseTask } from '../../modules/tasks/index.js';

export const privacyRequestSchema = z.object({ kind: z.enum(['export', 'deletion']) });

/** Asks the unit's admins for the caller's data, or for its deletion. A repeat adds no task while the first is open. */
export async function createPrivacyRequest(
  context: RequestContext,
  { kind }: z.infer<typeof privacyRequestSchema>,
): Promise<void> {
  const { userId, displayName, personId } = context.actor;
  const t = getTranslator(context.unit.language, 'privacy', 'requests');
  await raiseTask(context, {
    title: t(`${kind}.title`, { name: displayName }),
    note: t(`${kind}.note`),
    studentId: personId,
    permission: 'privacy.manage',
    deduplicationKey: `privacy_${kind}:${userId}`,
  });
}
