import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { ActiveUnit } from './database/activeUnit.js';
import type { Database } from './database/connection.js';
import type { UserRole } from './database/schema.generated.js';
import { runWithUnitLock, type UnitLockMode } from './database/unitLock.js';
import type { Adapters } from './integrations/adapters.js';
import type { RateLimits } from './rateLimits.js';
import { getUnitDate } from './values/dates.js';
import type { Language } from './values/language.js';

/** What a server instance holds for its whole lifetime. */
export interface Runtime {
  database: Database;
  config: Config;
  adapters: Adapters;
  logger: Logger;
  rateLimits: RateLimits;
}

/** One request or job. Inside a transaction, `database` is that transaction. */
export interface Context extends Runtime {
  now: Date;
  actor: Actor | NonUserActor | ContactActor;
  /** Aborts when the client disconnects before the response is complete. A job has none. */
  signal?: AbortSignal;
}

/** A signed-in user. */
export interface Actor {
  userId: string;
  loginId: string;
  sessionId: string;
  role: UserRole;
  unitId: string;
  personId: string | null;
  guardianId: string | null;
  email: string;
  displayName: string;
  language: Language;
  /** The membership must have a second factor, and its login has none. */
  needsTwoFactorSetup: boolean;
}

interface NonUserActor {
  role: 'system' | 'anonymous';
  userId: null;
  personId: null;
  guardianId: null;
  displayName: null;
}

/** Someone without a session, whom a WhatsApp number or a private link identifies. */
interface ContactActor {
  role: UserRole;
  userId: null;
  personId: string | null;
  guardianId: string | null;
  displayName: null;
}

/** Jobs and commands. It has every permission and sees every row of the context's unit. */
export const systemActor: NonUserActor = {
  role: 'system',
  userId: null,
  personId: null,
  guardianId: null,
  displayName: null,
};

/** A caller who has not authenticated. It has no permission and sees no row. */
export const anonymousActor: NonUserActor = { ...systemActor, role: 'anonymous' };

/** Work inside one unit. */
export interface UnitContext extends Context {
  unit: ActiveUnit;
  /** The unit's local date at `now`, as YYYY-MM-DD. */
  today: string;
  /** How this context's transactions lock the unit. Defaults to `exclusive`. */
  unitLock?: UnitLockMode;
}

export interface RequestContext extends UnitContext {
  actor: Actor;
  /** True when a franchisor has selected no unit. `unit` is then the franchisor's own. */
  isNetworkScope: boolean;
}

export function createContext(runtime: Runtime, actor: NonUserActor): Context {
  return { ...runtime, actor, now: runtime.adapters.clock.getTime() };
}

function isUnitContext(context: Context): context is UnitContext {
  return 'unit' in context;
}

/**
 * Runs `operation` in a transaction, joining the context's transaction when it has one. A new transaction of a
 * `UnitContext` first takes the unit's lock, so what `operation` reads and checks stays true until it commits.
 */
export function runInTransaction<TContext extends Context, TResult>(
  context: TContext,
  operation: (context: TContext) => Promise<TResult>,
): Promise<TResult> {
  if (context.database.isTransaction) return operation(context);
  if (!isUnitContext(context)) {
    return context.database.transaction().execute((database) => operation({ ...context, database }));
  }
  return runWithUnitLock(
    context.database,
    context.unit.id,
    context.unitLock ?? 'exclusive',
    (database, unit) =>
      operation({ ...context, database, unit, today: getUnitDate(context.now, unit.timeZone) }),
  );
}
