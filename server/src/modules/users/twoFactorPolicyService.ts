import type { RequestContext } from '../../context.js';
import { recordActivity } from '../activity/index.js';
import { assertTwoFactorEnabled, publishEndedSessions } from '../auth/index.js';
import { updateSettingsRow } from '../units/index.js';
import type { TwoFactorPolicy } from './schemas.js';
import { findStaffWithoutSecondFactor, getTwoFactorRequirements } from './twoFactorQueries.js';

/** The network's policy for a franchisor who has selected no unit, else the unit's. */
export async function getTwoFactorPolicy(context: RequestContext): Promise<TwoFactorPolicy> {
  const { isRequiredByUnit, isRequiredByNetwork } = await getTwoFactorRequirements(context);
  const staff = await findStaffWithoutSecondFactor(context);
  return {
    isRequired: context.isNetworkScope ? isRequiredByNetwork : isRequiredByUnit,
    isInherited: !context.isNetworkScope && isRequiredByNetwork,
    unenrolledStaffCount: new Set(staff.map(({ loginId }) => loginId)).size,
  };
}

export async function setTwoFactorPolicy(
  context: RequestContext,
  isRequired: boolean,
): Promise<TwoFactorPolicy> {
  const policy = await getTwoFactorPolicy(context);
  if (policy.isRequired === isRequired) return policy;
  await assertTwoFactorEnabled(context);
  await updateSettingsRow(
    context,
    context.isNetworkScope ? { requiresNetworkTwoFactor: isRequired } : { requiresTwoFactor: isRequired },
  );
  // Their sessions remain for the set-up, and this closes their sockets.
  if (isRequired) await publishEndedSessions(context, await findStaffWithoutSecondFactor(context));
  await recordActivity(context, {
    type: isRequired ? 'two_factor_required' : 'two_factor_made_optional',
    parameters: { name: context.unit.name },
    entity: 'unit',
    entityId: context.unit.id,
  });
  return { ...policy, isRequired };
}
