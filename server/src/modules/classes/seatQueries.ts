import { sql, type Expression } from 'kysely';
import type { UnitContext } from '../../context.js';
import { selectEnrolmentStatus } from './enrolmentStatus.js';

type Moment = Pick<UnitContext, 'now' | 'today'>;

/** For the row of `seat_holds` named `alias`. A hold ends at `expires_at`, whether or not the job has run. */
export function matchCurrentHold({ now }: Pick<Moment, 'now'>, alias = 'seat_holds') {
  const hold = sql.table(alias);
  return sql<boolean>`(${hold}.status = 'held' and ${hold}.expires_at > ${now})`;
}

// The functions below read the row `classes` of the enclosing query.

export function selectHeldSeatCount(moment: Moment) {
  return sql<number>`(select count(*)::int from seat_holds where class_id = classes.id and ${matchCurrentHold(moment)})`;
}

export const waitingCount = sql<number>`(
  select count(*)::int from seat_holds where class_id = classes.id and seat_holds.status = 'waiting')`;

/** The capacity less the active enrolments. It includes held seats. */
export function selectVacantSeatCount({ today }: Moment) {
  return sql<number>`(classes.capacity - (
    select count(*)::int from enrolments where class_id = classes.id and ${selectEnrolmentStatus(today)} = 'active'))`;
}

/**
 * The seats that `studentIds` can take together, or that anyone can take when it is omitted. It excludes other
 * students' holds, and the seats due to students who wait ahead of one of `studentIds`.
 */
export function selectFreeSeatCount(moment: Moment, studentIds: string[] | Expression<string[]> = []) {
  const ids = sql`${studentIds}::uuid[]`;
  const precedingStudentCount = sql`(
    select count(*) from seat_holds as own
    where own.class_id = classes.id and own.student_id = any(${ids})
      and (${matchCurrentHold(moment, 'own')} or own.status = 'waiting' and own.sequence < other.sequence))`;
  return sql<number>`greatest(0, ${selectVacantSeatCount(moment)} - (
    select count(*)::int from seat_holds as other
    where other.class_id = classes.id and other.student_id <> all(${ids})
      and (${matchCurrentHold(moment, 'other')}
        or other.status = 'waiting' and ${precedingStudentCount} < greatest(cardinality(${ids}), 1))))`;
}

/** `selectFreeSeatCount` of one class. 0 when the unit has no such class. */
export async function countFreeSeats(
  context: UnitContext,
  classId: string,
  studentIds: string[] = [],
): Promise<number> {
  const row = await context.database
    .selectFrom('classes')
    .select(selectFreeSeatCount(context, studentIds).as('freeSeatCount'))
    .where('unitId', '=', context.unit.id)
    .where('id', '=', classId)
    .executeTakeFirst();
  return row?.freeSeatCount ?? 0;
}
