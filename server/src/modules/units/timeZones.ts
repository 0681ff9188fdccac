import { sql } from 'kysely';
import type { Context } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';

/** Null for an unknown name, and for a UTC offset, whose sign PostgreSQL reads the other way round. */
export function findCanonicalTimeZone(timeZone: string): string | null {
  try {
    const canonicalName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return /^[A-Za-z]/.test(canonicalName) ? canonicalName : null;
  } catch {
    return null;
  }
}

/**
 * The database's name for `timeZone`. Intl lists older names, such as Asia/Calcutta, that some
 * PostgreSQL installations know only by their current name.
 */
export async function resolveTimeZone({ database }: Context, timeZone: string): Promise<string> {
  const { rows } = await sql<{ name: string }>`select name from pg_timezone_names`.execute(database);
  const canonicalName = findCanonicalTimeZone(timeZone);
  const match =
    rows.find(({ name }) => name === timeZone) ??
    rows.find(({ name }) => findCanonicalTimeZone(name) === canonicalName);
  if (!match) throw new InvalidFieldError('timeZone', 'invalid', `PostgreSQL has no time zone ${timeZone}`);
  return match.name;
}
