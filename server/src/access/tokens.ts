import { createHash, createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import jwt, { type JwtPayload } from 'jsonwebtoken';
import type { Actor, Context } from '../context.js';
import { UnauthenticatedError } from '../errors/httpErrors.js';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

/** A token signed for one audience is refused by the other. */
type Audience = 'api' | 'document';

/** Given a string, jsonwebtoken first tries to parse it as an asymmetric key, which is slow. */
function createSigningKey({ config }: Context): KeyObject {
  return createSecretKey(config.TOKEN_SECRET, 'utf8');
}

export function signToken(context: Context, audience: Audience, claims: JwtPayload, expiresAt: Date): string {
  const payload = { ...claims, exp: getUnixTime(expiresAt) };
  return jwt.sign(payload, createSigningKey(context), { audience, noTimestamp: true });
}

/** Returns the token's claims, or null when it is malformed, forged, expired or for another audience. */
export function verifyToken(context: Context, audience: Audience, token: string): JwtPayload | null {
  try {
    const claims = jwt.verify(token, createSigningKey(context), {
      algorithms: ['HS256'],
      audience,
      clockTimestamp: getUnixTime(context.now),
    });
    return typeof claims === 'string' ? null : claims;
  } catch {
    return null;
  }
}

export function signAccessToken(context: Context, actor: Actor): string {
  const claims = { sub: actor.userId, sid: actor.sessionId, role: actor.role, unitId: actor.unitId };
  return signToken(context, 'api', claims, addMinutes(context.now, ACCESS_TOKEN_LIFETIME_MINUTES));
}

/** Returns the token's session id. */
export function verifyAccessToken(context: Context, accessToken: string): string {
  const sessionId: unknown = verifyToken(context, 'api', accessToken)?.sid;
  if (typeof sessionId !== 'string') throw new UnauthenticatedError('accessToken is invalid or expired');
  return sessionId;
}

/** A random refresh or one-time token. Only its hash is stored. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The same `refreshToken` always has the same successor, so a repeated refresh invalidates no response. */
export function deriveNextRefreshToken(context: Context, refreshToken: string): string {
  return createHmac('sha256', createSigningKey(context))
    .update(`refresh:${refreshToken}`)
    .digest('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
