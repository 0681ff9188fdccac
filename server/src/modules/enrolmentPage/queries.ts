import type { Insertable } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { LeadConsents } from '../../database/schema.generated.js';
import { selectJoinableClasses } from '../classes/index.js';

const MAX_LISTED_CLASS_COUNT = 100;

/** False for an unknown `unitId`. */
export async function isPageEnabled({ database }: Context, unitId: string) {
  const settings = await database
    .selectFrom('settings')
    .select('isEnrolmentPageEnabled')
    .where('unitId', '=', unitId)
    .executeTakeFirst();
  return settings?.isEnrolmentPageEnabled ?? false;
}

/** A one-seat class is private tuition, and is often named after its student. */
export function findListedClasses(context: UnitContext) {
  return selectJoinableClasses(context)
    .where('classes.capacity', '>', 1)
    .orderBy('classes.searchName')
    .orderBy('classes.id')
    .limit(MAX_LISTED_CLASS_COUNT)
    .execute();
}
export type ListedClass = Awaited<ReturnType<typeof findListedClasses>>[number];

export async function insertConsent(
  { database, unit, now }: UnitContext,
  values: Omit<Insertable<LeadConsents>, 'unitId' | 'givenAt'>,
) {
  await database
    .insertInto('leadConsents')
    .values({ ...values, unitId: unit.id, givenAt: now })
    .execute();
}
