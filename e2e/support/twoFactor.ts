import { TOTP } from 'otpauth';
import { createEmptySchool, type Account } from './api';

export function generateCode(secret: string) {
  return new TOTP({ secret: secret.replace(/\s/g, '') }).generate();
}

export async function enableTwoFactor(account: Account) {
  const { secret } = await account.post('/auth/two-factor/setup', { currentPassword: account.password });
  const { recoveryCodes } = await account.post('/auth/two-factor/enable', { code: generateCode(secret) });
  return { ...account, recoveryCodes };
}

export async function createEnrolledAdmin() {
  return enableTwoFactor(await createEmptySchool());
}
