import type { Context } from '../../../context.js';
import { HttpError, InvalidFieldError } from '../../../errors/httpErrors.js';
import { findCodeStep, hashRecoveryCode } from './codes.js';
import { findSecondFactor, updateSecondFactor } from './queries.js';

/**
 * Counts `code` against the login's limit unless `operation` succeeds. Call it outside the transaction, because
 * the limiter takes a connection of its own.
 */
export async function limitCodeAttempts<TResult>(
  { rateLimits }: Context,
  loginId: string,
  code: string | undefined,
  operation: () => Promise<TResult>,
): Promise<TResult> {
  if (!code) return operation();
  await rateLimits.consume('secondFactor', loginId);
  const result = await operation();
  await rateLimits.reset('secondFactor', loginId);
  return result;
}

/**
 * Uses up an authenticator or recovery `code`, and throws when it is missing, wrong or used. A login without a
 * second factor needs none. The transaction must hold the login's lock, which serializes uses of one code.
 */
export async function consumeCode(
  context: Context,
  loginId: string,
  code: string | undefined,
): Promise<void> {
  const factor = await findSecondFactor(context, loginId);
  if (!factor) return;
  if (!code) throw new HttpError(401, 'two_factor_code_required', 'code is required for this login');

  const codeHash = hashRecoveryCode(code);
  if (factor.recoveryCodeHashes.includes(codeHash)) {
    const recoveryCodeHashes = factor.recoveryCodeHashes.filter((hash) => hash !== codeHash);
    return updateSecondFactor(context, loginId, { recoveryCodeHashes });
  }

  const step = findCodeStep(factor.secret, code, context.now);
  if (step === null) throw createWrongCodeError();
  if (step <= factor.lastUsedStep) throw new InvalidFieldError('code', 'code_used', 'code was already used');
  await updateSecondFactor(context, loginId, { lastUsedStep: step });
}

export function createWrongCodeError(): InvalidFieldError {
  return new InvalidFieldError('code', 'wrong_code', 'code is incorrect');
}
