import { createHash, randomBytes, webcrypto } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Actor, Context } from '../../context.js';
import { UnauthenticatedError } from '../../http/errors.js';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ACCESS_TOKEN_AUDIENCE = 'api';

const signingKeyBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** The HS256 key. Importing it costs more than a verification, so it is imported once. */
export function getSigningKey({ config }: Context): Promise<webcrypto.CryptoKey> {
  let signingKey = signingKeyBySecret.get(config.TOKEN_SECRET);
  if (!signingKey) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const secret = Buffer.from(config.TOKEN_SECRET);
    signingKey = webcrypto.subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']);
    signingKeyBySecret.set(config.TOKEN_SECRET, signingKey);
  }
  return signingKey;
}

export async function signAccessToken(context: Context, actor: Actor): Promise<string> {
  return new SignJWT({ sid: actor.sessionId, role: actor.role, unitId: actor.unitId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(actor.userId)
    .setAudience(ACCESS_TOKEN_AUDIENCE)
    .setExpirationTime(addMinutes(context.now, ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(await getSigningKey(context));
}

/** Returns the token's session id. */
export async function verifyAccessToken(context: Context, accessToken: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, await getSigningKey(context), {
      algorithms: ['HS256'],
      audience: ACCESS_TOKEN_AUDIENCE,
      currentDate: context.now,
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw new UnauthenticatedError('accessToken is invalid or expired');
    throw error;
  }
}

/** A random refresh or one-time token. Only its hash is stored. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
