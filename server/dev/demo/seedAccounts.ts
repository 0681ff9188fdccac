import { hash } from '@node-rs/argon2';
import type { Insertable } from 'kysely';
import { isNetworkRole } from '../../src/access/accountRoles.js';
import { authenticateAccessToken } from '../../src/access/authentication.js';
import { toUnitContext } from '../../src/access/unitContext.js';
import type { Context, RequestContext } from '../../src/context.js';
import type { Units, Users } from '../../src/database/schema.generated.js';
import { startSession } from '../../src/modules/auth/sessionService.js';
import { insertUnit } from '../../src/modules/units/queries.js';
import { DEMO_PASSWORD } from './logins.js';

const passwordHash = await hash(DEMO_PASSWORD);

type DemoUser = Omit<Insertable<Users>, 'language'>;

/** Creates a login with the demo password and returns a context that acts as it. */
export async function seedUser(context: Context, user: DemoUser): Promise<RequestContext> {
  const { id } = await context.database
    .insertInto('users')
    .values({ ...user, passwordHash, language: 'en' })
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
