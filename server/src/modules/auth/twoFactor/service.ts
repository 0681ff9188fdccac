import { runInTransaction, type Context, type RequestContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { enqueueSecurityNotices } from '../email/securityNotices.js';
import { lockLogin } from '../loginQueries.js';
import {
  lockActorLogin,
  publishEndedSessions,
  revokeLoginAccess,
  verifyCurrentPassword,
} from '../loginService.js';
import { deleteLoginSessions } from '../sessionQueries.js';
import {
  createOtpauthUrl,
  findCodeStep,
  generateRecoveryCodes,
  generateSecret,
  hashRecoveryCode,
} from './codes.js';
import {
  clearPendingSecrets,
  deleteSecondFactor,
  findPendingSecret,
  findSecondFactor,
  isRequiredOfLogin,
  storePendingSecret,
  updateSecondFactor,
  upsertSecondFactor,
} from './queries.js';
import type { ReauthenticationInput, RecoveryCodes, TwoFactorSetup, TwoFactorStatus } from './schemas.js';
import { consumeCode, createWrongCodeError, limitCodeAttempts } from './verificationService.js';

export async function getTwoFactorStatus(context: RequestContext): Promise<TwoFactorStatus> {
  const { loginId } = context.actor;
  const factor = await findSecondFactor(context, loginId);
  return {
    isEnabled: factor !== undefined,
    isRequired: await isRequiredOfLogin(context, loginId),
    recoveryCodeCount: factor?.recoveryCodeHashes.length ?? 0,
  };
}

export async function assertTwoFactorEnabled(context: RequestContext): Promise<void> {
  if (!(await findSecondFactor(context, context.actor.loginId))) {
    throw new ConflictError('two_factor_not_enabled', 'the login of the caller has no second factor');
  }
}

/** Runs `operation` under the login's lock, once the caller has given the password and any second factor. */
async function runReauthenticated<TResult>(
  context: RequestContext,
  { currentPassword, code }: ReauthenticationInput,
  operation: (transaction: RequestContext) => Promise<TResult>,
): Promise<TResult> {
  const { actor } = context;
  await verifyCurrentPassword(context, currentPassword);
  return limitCodeAttempts(context, actor.loginId, code, () =>
    runInTransaction(context, async (transaction) => {
      await lockActorLogin(transaction, actor);
      const factor = await findSecondFactor(transaction, actor.loginId);
      // Whoever has used the last recovery code has no code left to give.
      if (factor?.recoveryCodeHashes.length) await consumeCode(transaction, actor.loginId, code);
      return operation(transaction);
    }),
  );
}

/** A current authenticator stays valid until `enableTwoFactor` confirms the new one. */
export function startTwoFactorSetup(
  context: RequestContext,
  input: ReauthenticationInput,
): Promise<TwoFactorSetup> {
  const { sessionId, email } = context.actor;
  return runReauthenticated(context, input, async (transaction) => {
    // A phone can end the app while the authenticator is open. The key saved there must still work afterwards.
    const secret = (await findPendingSecret(transaction, sessionId)) ?? generateSecret();
    await storePendingSecret(transaction, sessionId, secret);
    return { secret, otpauthUrl: createOtpauthUrl(secret, email) };
  });
}

/** Ends the sessions of the login's other devices, so every remaining session has passed the second factor. */
export function enableTwoFactor(requestContext: RequestContext, code: string): Promise<RecoveryCodes> {
  const { actor } = requestContext;
  const { loginId, sessionId } = actor;
  return runInTransaction(requestContext, async (context) => {
    const { isEmailVerified: isOwnerVerified } = await lockActorLogin(context, actor);
    const secret = await findPendingSecret(context, sessionId);
    if (!secret) throw new ConflictError('two_factor_setup_ended', 'the session has no set-up in progress');
    const lastUsedStep = findCodeStep(secret, code, context.now);
    if (lastUsedStep === null) throw createWrongCodeError();

    const recoveryCodes = generateRecoveryCodes();
    const recoveryCodeHashes = recoveryCodes.map(hashRecoveryCode);
    await upsertSecondFactor(context, { loginId, secret, lastUsedStep, recoveryCodeHashes, isOwnerVerified });
    await clearPendingSecrets(context, loginId);
    await revokeLoginAccess(context, loginId, sessionId);
    await enqueueSecurityNotices(context, 'twoFactorEnabled', [actor]);
    return { recoveryCodes };
  });
}

export function disableTwoFactor(context: RequestContext, input: ReauthenticationInput): Promise<void> {
  const { actor } = context;
  return runReauthenticated(context, input, async (transaction) => {
    if (await isRequiredOfLogin(transaction, actor.loginId)) {
      throw new ConflictError('two_factor_required', 'a membership of the login requires a second factor');
    }
    if (await deleteSecondFactor(transaction, actor.loginId)) {
      await enqueueSecurityNotices(transaction, 'twoFactorDisabled', [actor]);
    }
  });
}

export function replaceRecoveryCodes(
  context: RequestContext,
  input: ReauthenticationInput,
): Promise<RecoveryCodes> {
  return runReauthenticated(context, input, async (transaction) => {
    await assertTwoFactorEnabled(transaction);
    const recoveryCodes = generateRecoveryCodes();
    const recoveryCodeHashes = recoveryCodes.map(hashRecoveryCode);
    await updateSecondFactor(transaction, context.actor.loginId, { recoveryCodeHashes });
    return { recoveryCodes };
  });
}

/** Removes a lost second factor and ends every session, the lost phone's included. Returns false when there is none. */
export async function resetSecondFactor(context: Context, loginId: string): Promise<boolean> {
  const login = await lockLogin(context, loginId);
  if (!login || !(await deleteSecondFactor(context, loginId))) return false;
  await publishEndedSessions(context, await deleteLoginSessions(context, loginId));
  await enqueueSecurityNotices(context, 'twoFactorDisabled', [login]);
  return true;
}
