import { sql, type Insertable, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { matchClassScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { Classes } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';
import { matchCurrentEnrolment } from './enrolmentStatus.js';
import { classRoomName } from './rooms/roomQueries.js';
import type { ClassQuery, ClassStatus, ClassSummary } from './schemas.js';
import { selectFreeSeatCount, selectHeldSeatCount, waitingCount } from './seatQueries.js';

export function selectVisibleClasses(context: UnitContext) {
  return context.database
    .selectFrom('classes')
    .where('classes.unitId', '=', context.unit.id)
    .where(matchClassScope(context));
}

function selectClassStatus(today: string) {
  return sql<ClassStatus>`case
    when classes.closed_at is not null then 'closed'
    when classes.start_date > ${today} then 'upcoming'
    when classes.end_date < ${today} then 'ended'
    else 'running' end`;
}

function selectStudentCount(today: string) {
  return sql<number>`(
    select count(*)::int from enrolments where class_id = classes.id and ${matchCurrentEnrolment(today)})`;
}

function selectClassSummaries(context: UnitContext) {
  return selectVisibleClasses(context)
    .innerJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .selectAll('classes')
    .select([
      'teachers.fullName as teacherName',
      classRoomName.as('room'),
      selectClassStatus(context.today).as('status'),
      selectStudentCount(context.today).as('studentCount'),
      selectFreeSeatCount(context).as('freeSeatCount'),
      selectHeldSeatCount(context).as('heldSeatCount'),
      waitingCount.as('waitingCount'),
    ]);
}

/** The classes that have not ended and have a seat for `studentIds`, or by default for anyone. */
export function selectJoinableClasses(context: UnitContext, studentIds: string[] = []) {
  return selectClassSummaries(context)
    .where('classes.isPrivate', '=', false)
    .where('classes.closedAt', 'is', null)
    .where('classes.endDate', '>=', context.today)
    .where(selectFreeSeatCount(context, studentIds), '>', 0);
}

export function findClasses(context: UnitContext, filter: ClassQuery) {
  let query = selectClassSummaries(context).where('classes.isPrivate', '=', false);
  if (filter.status === 'open') query = query.where('classes.closedAt', 'is', null);
  else if (filter.status) query = query.where(selectClassStatus(context.today), '=', filter.status);
  if (filter.teacherId) query = query.where('classes.teacherId', '=', filter.teacherId);
  if (filter.courseId) query = query.where('classes.courseId', '=', filter.courseId);
  if (filter.search) query = query.where(matchSearch('classes.searchName', filter.search));
  if (filter.cursor) {
    const [searchName, id] = decodeCursor(filter.cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(classes.search_name, classes.id) > (${searchName}, ${id})`);
  }
  return query
    .orderBy('classes.searchName')
    .orderBy('classes.id')
    .limit(filter.limit + 1)
    .execute();
}

/** The course's classes that have not ended, by first day. The caller checks that the actor may read `unitIds`. */
export function findCurrentCourseClasses(context: UnitContext, courseId: string, unitIds: string[]) {
  return context.database
    .selectFrom('classes')
    .select(['id', 'unitId', 'name', 'startDate', 'billingMode', 'tuitionAmount', 'installmentCount'])
    .select([
      selectStudentCount(context.today).as('studentCount'),
      selectHeldSeatCount(context).as('heldSeatCount'),
    ])
    .where(sql<boolean>`unit_id = any(${unitIds}::uuid[])`)
    .where('courseId', '=', courseId)
    .where('closedAt', 'is', null)
    .where('endDate', '>=', context.today)
    .orderBy('startDate')
    .orderBy('searchName')
    .execute();
}
export type CourseClass = Awaited<ReturnType<typeof findCurrentCourseClasses>>[number];

export function findClass(context: UnitContext, id: string) {
  const countLessons = sql`select count(*)::int from lessons where class_id = classes.id`;
  return selectClassSummaries(context)
    .select((row) => [
      sql<number>`(${countLessons} and status <> 'cancelled')`.as('lessonCount'),
      sql<number>`(${countLessons} and status = 'held')`.as('heldLessonCount'),
      jsonObjectFrom(
        row
          .selectFrom('classes as nextClasses')
          .select(['nextClasses.id', 'nextClasses.name'])
          .whereRef('nextClasses.renewedFromClassId', '=', 'classes.id')
          .orderBy('nextClasses.startDate', 'desc')
          .limit(1),
      ).as('nextClass'),
      jsonObjectFrom(
        row
          .selectFrom('courses')
          .select(['courses.id', 'courses.name'])
          .whereRef('courses.id', '=', 'classes.courseId'),
      ).as('course'),
    ])
    .where('classes.id', '=', id)
    .executeTakeFirst();
}

export function findClassRows(context: UnitContext, ids: string[]) {
  return selectVisibleClasses(context)
    .selectAll('classes')
    .where(sql<boolean>`classes.id = any(${ids}::uuid[])`)
    .execute();
}

export function insertClass(
  { database, unit }: UnitContext,
  values: Omit<Insertable<Classes>, 'unitId' | 'searchName'>,
) {
  return database
    .insertInto('classes')
    .values({ ...values, unitId: unit.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateClassRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<Classes>,
) {
  await database
    .updateTable('classes')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export type ClassPrice = Pick<ClassSummary, 'id' | 'billingMode' | 'tuitionAmount' | 'installmentCount'> & {
  unitId: string;
};

export async function updateClassPrices({ database }: UnitContext, prices: ClassPrice[]) {
  await sql`
    update classes
    set (billing_mode, tuition_amount, installment_count) = ("billingMode", "tuitionAmount", "installmentCount")
    from jsonb_to_recordset(${JSON.stringify(prices)}) as prices (
      id uuid, "unitId" uuid, "billingMode" billing_mode, "tuitionAmount" numeric, "installmentCount" integer)
    where classes.id = prices.id and classes.unit_id = prices."unitId"`.execute(database);
}

/** Makes the class end on its planned last day, or with its last uncancelled lesson when that is later. */
export async function fitEndDateToLessons({ database, unit }: UnitContext, id: string) {
  const plannedEndDate = sql`greatest(start_date, coalesce(planned_end_date, end_date))`;
  const endDate = sql<string>`greatest(
    ${plannedEndDate}, (select max(date) from lessons where class_id = classes.id and status <> 'cancelled'))`;
  await database
    .updateTable('classes')
    .set({ endDate, plannedEndDate: sql`nullif(${plannedEndDate}, ${endDate})` })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}
