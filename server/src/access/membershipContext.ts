import type { Context, UnitContext } from '../context.js';
import type { Language } from '../values/language.js';
import { needsTwoFactorSetup } from './twoFactorRequirement.js';
import { createUnitContext } from './unitContext.js';

/**
 * The context of a membership that a private link identifies, with the row scope of its role. Undefined while
 * a session of `userId` would be refused.
 */
export async function findMembershipContext(
  context: Context,
  userId: string,
): Promise<(UnitContext & { language: Language }) | undefined> {
  const user = await context.database
    .selectFrom('users')
    .select(['unitId', 'language', 'role', 'personId', 'guardianId'])
    .where('id', '=', userId)
    .where('active', '=', true)
    .where('loginId', 'is not', null)
    .where(needsTwoFactorSetup, 'is', false)
    .executeTakeFirst();
  if (!user) return undefined;
  const { unitId, language, ...identity } = user;
  const actor = { ...identity, userId: null, displayName: null };
  return { ...(await createUnitContext(context, unitId)), actor, language };
}
