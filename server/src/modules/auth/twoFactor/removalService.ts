import { isNetworkRole } from '../../../access/accountRoles.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { recordActivities } from '../../activity/index.js';
import type { Login } from '../loginQueries.js';
import { disableMemberships } from '../membershipQueries.js';
import { findSecondFactor } from './queries.js';
import { resetSecondFactor } from './service.js';

/**
 * Lets the owner of the login's mailbox remove a second factor that staff may have set up. It disables the
 * memberships that the factor protected, so access to the mailbox alone opens none of them.
 */
export async function removeUnverifiedSecondFactor(context: UnitContext, login: Login): Promise<void> {
  const factor = await findSecondFactor(context, login.id);
  if (!factor) return;
  if (factor.isOwnerVerified) {
    throw new ConflictError('two_factor_not_removable', 'the second factor was set up with a verified email');
  }
  if (!login.isEmailVerified) {
    throw new ConflictError(
      'email_not_verified',
      'removesSecondFactor needs a password set through a mailed link',
    );
  }
  await resetSecondFactor(context, login.id);
  const memberships = await disableMemberships(context, login.id);
  // Admins read their unit's activities, and must not learn of a franchisor's account.
  const unitMemberships = memberships.filter((membership) => !isNetworkRole(membership));
  await recordActivities(
    context,
    unitMemberships.map(({ id, unitId, displayName, personId }) => ({
      unitId,
      type: 'user_disabled_by_email_owner',
      parameters: { name: displayName },
      entity: 'user',
      entityId: id,
      personId: personId ?? undefined,
    })),
  );
}
