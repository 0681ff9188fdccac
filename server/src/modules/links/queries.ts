import { sql } from 'kysely';
import { generateToken, hashToken } from '../../access/tokens.js';
import type { Context, UnitContext } from '../../context.js';

/** A token opens only the route of its purpose. */
type LinkPurpose = 'calendar' | 'contract';

interface LinkSubject {
  purpose: LinkPurpose;
  subjectId: string;
}

/** Returns the token. Only its hash is stored. With a null `expiresAt`, the link lasts until it is revoked. */
export async function createPrivateLink(
  { database, unit, now }: UnitContext,
  link: LinkSubject & { expiresAt: Date | null },
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('privateLinks')
    .values({ ...link, unitId: unit.id, tokenHash: hashToken(token), createdAt: now })
    .execute();
  return token;
}

/** Undefined when `token` is unknown, expired, revoked or for another purpose. The subject may no longer exist. */
export function findPrivateLink({ database, now }: Context, purpose: LinkPurpose, token: string) {
  return database
    .selectFrom('privateLinks')
    .select(['unitId', 'subjectId'])
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where((link) => link.or([link('expiresAt', 'is', null), link('expiresAt', '>', now)]))
    .executeTakeFirst();
}

export async function countPrivateLinks(
  { database, unit }: UnitContext,
  { purpose, subjectId }: LinkSubject,
) {
  const { linkCount } = await database
    .selectFrom('privateLinks')
    .select(sql<number>`count(*)::int`.as('linkCount'))
    .where('unitId', '=', unit.id)
    .where('purpose', '=', purpose)
    .where('subjectId', '=', subjectId)
    .executeTakeFirstOrThrow();
  return linkCount;
}

/** Revokes the links whose subject is the membership `id`, or any membership of `loginId`. */
export async function revokeUserLinks({ database }: Context, users: { id: string } | { loginId: string }) {
  const userIds = database
    .selectFrom('users')
    .select('id')
    .where((user) => user.and(users));
  await database.deleteFrom('privateLinks').where('subjectId', 'in', userIds).execute();
}

export async function revokePrivateLinks(
  { database, unit }: UnitContext,
  { purpose, subjectId }: LinkSubject,
) {
  await database
    .deleteFrom('privateLinks')
    .where('unitId', '=', unit.id)
    .where('purpose', '=', purpose)
    .where('subjectId', '=', subjectId)
    .execute();
}

export async function deleteExpiredPrivateLinks({ database, now }: Context) {
  await database.deleteFrom('privateLinks').where('expiresAt', '<=', now).execute();
}
