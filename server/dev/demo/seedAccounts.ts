import { hash } from '@node-rs/argon2';
import type { Insertable } from 'kysely';
import { isNetworkRole } from '../../src/access/accountRoles.js';
import { authenticateAccessToken } from '../../src/access/authentication.js';
import { toUnitContext } from '../../src/access/unitContext.js';
import type { Context, RequestContext } from '../../src/context.js';
import type { Units, Users } from '../../src/database/schema.generated.js';
import { findLoginByEmail, insertLogin } from '../../src/modules/auth/loginQueries.js';
import { startSession } from '../../src/modules/auth/sessionService.js';
import { insertUnit } from '../../src/modules/units/queries.js';
import { DEMO_PASSWORD } from './logins.js';

const passwordHash = await hash(DEMO_PASSWORD);

export type DemoUser = Omit<Insertable<Users>, 'language'>;

/** Adds a membership to the login of `user.email`, creating it with the demo password. The result acts as it. */
export async function seedUser(context: Context, user: DemoUser): Promise<RequestContext> {
  const login =
    (await findLoginByEmail(context, user.email)) ??
    (await insertLogin(context, { email: user.email, passwordHash, language: 'en', isEmailVerified: true }));
  const { id } = await context.database
    .insertInto('users')
    .values({ ...user, loginId: login?.id, language: 'en' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { accessToken } = await startSession(context, id);
  const { actor, unit } = await authenticateAccessToken(context, accessToken);
  return { ...toUnitContext(context, unit), actor, isNetworkScope: isNetworkRole(actor) };
}

export async function seedUnit(
  context: Context,
  unit: Partial<Insertable<Units>> & { name: string },
  user: Omit<DemoUser, 'unitId'>,
): Promise<RequestContext> {
  const { id } = await insertUnit(context, {
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    countryCode: 'BR',
    language: 'en',
    ...unit,
  });
  return seedUser(context, { ...user, unitId: id });
}
