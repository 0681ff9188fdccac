import { Secret, TOTP } from 'otpauth';
import { hashToken } from '../../../access/tokens.js';

const RECOVERY_CODE_COUNT = 10;
// 80 bits, so that a fast hash is enough to store a code.
const RECOVERY_CODE_BYTES = 10;

function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toLowerCase();
}

export function generateSecret(): string {
  return new Secret().base32;
}

export function createOtpauthUrl(secret: string, email: string): string {
  return new TOTP({ issuer: 'Cognate', label: email, secret }).toString();
}

/** The time step of `code`, or null unless it is the step of `now` or an adjacent one. */
export function findCodeStep(secret: string, code: string, now: Date): number | null {
  const token = normalizeCode(code);
  if (!/^\d{6}$/.test(token)) return null;
  const generator = new TOTP({ secret });
  const timestamp = now.getTime();
  const stepOffset = generator.validate({ token, timestamp, window: 1 });
  return stepOffset === null ? null : generator.counter({ timestamp }) + stepOffset;
}

export function generateRecoveryCodes(): string[] {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    new Secret({ size: RECOVERY_CODE_BYTES }).base32.toLowerCase().replace(/.{4}(?!$)/g, '$&-'),
  );
}

/** Base32 has no 0 or 1, so those are misreadings of o and l. */
export function hashRecoveryCode(code: string): string {
  return hashToken(normalizeCode(code).replaceAll('0', 'o').replaceAll('1', 'l'));
}
