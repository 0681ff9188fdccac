import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { agreedTermsColumns } from '../../modules/enrolments/index.js';

function selectEnrolmentRecords({ database, unit }: UnitContext) {
  return database
    .selectFrom('enrolments')
    .select(['enrolments.id', 'classId', 'startDate', 'endDate', 'status', 'settlementMode'])
    .select(['transferredFromEnrolmentId', 'priceDifference', 'carriedClassIds'])
    .select(agreedTermsColumns)
    .where('unitId', '=', unit.id);
}

export function getEnrolmentRecord(context: UnitContext, id: string) {
  return selectEnrolmentRecords(context).where('id', '=', id).executeTakeFirstOrThrow();
}
export type EnrolmentRecord = Awaited<ReturnType<typeof getEnrolmentRecord>>;

/** The enrolments that transfers led through to `id`, from the first one to `id` itself. */
export function findTransferChain(context: UnitContext, id: string) {
  const chain = sql<{ id: string; depth: number }>`(
    with recursive chain (id, source_id, depth) as (
      select id, transferred_from_enrolment_id, 0 from enrolments where id = ${id}
      union all
      select enrolments.id, transferred_from_enrolment_id, depth + 1
      from chain join enrolments on enrolments.id = source_id)
    select id, depth from chain)`;
  return selectEnrolmentRecords(context)
    .innerJoin(chain.as('chain'), 'chain.id', 'enrolments.id')
    .orderBy('chain.depth', 'desc')
    .execute();
}

export function findTransferTarget(context: UnitContext, sourceId: string) {
  return selectEnrolmentRecords(context)
    .where('transferredFromEnrolmentId', '=', sourceId)
    .where('voidedAt', 'is', null)
    .executeTakeFirst();
}

export function countClassLessons({ database, unit }: UnitContext, classId: string, from: string) {
  return database
    .selectFrom('lessons')
    .select([
      sql<number>`count(*)::int`.as('lessonCount'),
      sql<number>`(count(*) filter (where date >= ${from}))::int`.as('remainingLessonCount'),
    ])
    .where('unitId', '=', unit.id)
    .where('classId', '=', classId)
    .where('status', '<>', 'cancelled')
    .executeTakeFirstOrThrow();
}

/** The class's lessons from the date `from` on, less those that a pause of the student's chain of transfers waived. */
export async function countUnwaivedLessons(
  context: UnitContext,
  enrolmentId: string,
  classId: string,
  from: string,
) {
  const enrolmentIds = (await findTransferChain(context, enrolmentId)).map(({ id }) => id);
  const { lessonCount } = await context.database
    .selectFrom('lessons')
    .select(sql<number>`count(*)::int`.as('lessonCount'))
    .where('classId', '=', classId)
    .where('status', '<>', 'cancelled')
    .where('date', '>=', from)
    .where(
      sql<boolean>`not exists (
        select from enrolment_pauses as pauses
        where pauses.enrolment_id = any(${enrolmentIds}::uuid[]) and pauses.billing = 'waive'
          and lessons.date between pauses.start_date and pauses.end_date and is_paused(${enrolmentId}, lessons.date))`,
    )
    .executeTakeFirstOrThrow();
  return lessonCount;
}
