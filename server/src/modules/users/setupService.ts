import { isNetworkRole } from '../../access/accountRoles.js';
import { createUnitContext } from '../../access/unitContext.js';
import type { Context } from '../../context.js';
import { insertUser, replacePasswordLink, updateUserRow } from '../auth/index.js';
import { registerFranchisorUnit, registerUnit, type CreateUnitInput } from '../units/index.js';
import { getEmailLocalPart } from './invitationService.js';
import { findFranchisorUnit, findUserToRecover } from './queries.js';

export interface AccountSetup {
  email: string;
  role: 'franchisor' | 'admin';
  displayName?: string;
  unit: CreateUnitInput;
}

/** Returns a new link for an existing account and enables it, or null when `email` has no account. */
export async function recoverAccount(context: Context, email: string): Promise<string | null> {
  const user = await findUserToRecover(context, email);
  if (!user) return null;
  await updateUserRow(context, user.id, { active: true, isDisabledByDeparture: false });
  return replacePasswordLink(context, user.id, 'invitation');
}

/** A deployment is one network, so a second franchisor joins the first one's unit. */
async function resolveUnitId(context: Context, { role, unit }: AccountSetup): Promise<string> {
  const franchisorUnitId = (await findFranchisorUnit(context))?.unitId ?? null;
  if (!isNetworkRole({ role })) return registerUnit(context, unit, franchisorUnitId);
  return franchisorUnitId ?? registerFranchisorUnit(context, unit);
}

/** Creates an account with its unit, on behalf of the server's operator. */
export async function setUpAccount(
  context: Context,
  setup: AccountSetup,
): Promise<{ unitName: string; invitationUrl: string }> {
  const { email, role, displayName = getEmailLocalPart(email) } = setup;
  const { unit } = await createUnitContext(context, await resolveUnitId(context, setup));
  const user = await insertUser(context, {
    unitId: unit.id,
    role,
    email,
    displayName,
    language: unit.language,
  });
  if (!user) throw new Error(`email ${email} already has an account`);
  return { unitName: unit.name, invitationUrl: await replacePasswordLink(context, user.id, 'invitation') };
}
