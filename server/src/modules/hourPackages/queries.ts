import { sql, type Insertable, type Updateable } from 'kysely';
import { matchClassScope, matchInvoiceScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { HourPackages } from '../../database/schema.generated.js';
import { decodeSequenceCursor } from '../../http/pagination.js';
import { bookedMinutes, usedMinutes } from '../classes/index.js';
import type { HourPackage, PackageQuery } from './schemas.js';

const remainingMinutes = sql<number>`(hour_packages.minutes - hour_packages.settled_minutes - ${usedMinutes})`;
const hasStudentLeft = sql<boolean>`(students.status = 'left' or students.archived_at is not null)`;

/** The query is joined to `classes`, `students` and `teachers`. */
export function selectVisiblePackages(context: UnitContext) {
  return context.database
    .selectFrom('hourPackages')
    .innerJoin('classes', 'classes.id', 'hourPackages.id')
    .innerJoin('people as students', 'students.id', 'hourPackages.studentId')
    .innerJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .where('hourPackages.unitId', '=', context.unit.id)
    .where(matchClassScope(context));
}

function selectPackageSummaries(context: UnitContext) {
  return selectVisiblePackages(context)
    .selectAll('hourPackages')
    .select([
      'classes.teacherId',
      'students.fullName as studentName',
      'teachers.fullName as teacherName',
      usedMinutes.as('usedMinutes'),
      bookedMinutes.as('bookedMinutes'),
    ]);
}

export function findPackages(context: UnitContext, filter: PackageQuery) {
  let query = selectPackageSummaries(context).where('hourPackages.voidedAt', 'is', null);
  if (filter.studentId) query = query.where('hourPackages.studentId', '=', filter.studentId);
  if (filter.teacherId) query = query.where('classes.teacherId', '=', filter.teacherId);
  if (filter.hasHoursLeft) query = query.where(remainingMinutes, '>', 0);
  if (filter.isBookable) {
    query = query
      .where(remainingMinutes, '>', bookedMinutes)
      .where(sql<boolean>`coalesce(hour_packages.expires_on >= ${context.today}, true)`)
      .where(sql<boolean>`not ${hasStudentLeft}`);
  }
  if (filter.cursor) query = query.where('hourPackages.sequence', '<', decodeSequenceCursor(filter.cursor));
  return query
    .orderBy('hourPackages.sequence', 'desc')
    .limit(filter.limit + 1)
    .execute();
}
export type PackageSummaryRow = Awaited<ReturnType<typeof findPackages>>[number];

function selectLatestInvoice(context: UnitContext) {
  return sql<HourPackage['invoice']>`(
    select json_build_object('id', id, 'number', number, 'status', status,
      'payerName', (select name from payer_profiles where id = invoices.payer_id))
    from invoices
    where student_id = hour_packages.student_id and enrolment_id = hour_packages.enrolment_id
      and ${matchInvoiceScope(context, 'invoices')}
    order by number desc limit 1)`;
}

export function findPackage(context: UnitContext, id: string) {
  return selectPackageSummaries(context)
    .innerJoin('settings', 'settings.unitId', 'hourPackages.unitId')
    .select([
      'classes.startDate',
      'classes.meetingUrl',
      'settings.cancellationNoticeHours',
      selectLatestInvoice(context).as('invoice'),
      hasStudentLeft.as('hasStudentLeft'),
      sql<number | null>`(
        select minutes from lessons where class_id = hour_packages.id order by date desc, start desc limit 1
      )`.as('lastLessonMinutes'),
      sql<string | null>`(
        select rooms.name from lessons left join rooms on rooms.id = lessons.room_id
        where class_id = hour_packages.id order by date desc, start desc limit 1
      )`.as('lastLessonRoom'),
      sql<string | null>`(
        select max(date) from lessons where class_id = hour_packages.id and status <> 'cancelled'
      )`.as('lastLessonDate'),
    ])
    .where('hourPackages.id', '=', id)
    .executeTakeFirst();
}
export type PackageRow = NonNullable<Awaited<ReturnType<typeof findPackage>>>;

/** The student's latest package that had a price, else the unit's. */
export function findLatestPrice({ database, unit }: UnitContext, studentId: string) {
  return database
    .selectFrom('hourPackages')
    .select(['price', 'minutes'])
    .where('unitId', '=', unit.id)
    .where('voidedAt', 'is', null)
    .where('price', '>', '0')
    .orderBy(sql`student_id = ${studentId}`, 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The teacher of the student's latest package, else of their latest class, who is still at the school. */
export function findUsualTeacher({ database }: UnitContext, studentId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('people', 'people.id', 'classes.teacherId')
    .select(['people.id', 'people.fullName'])
    .where('enrolments.studentId', '=', studentId)
    .where('enrolments.voidedAt', 'is', null)
    .where('people.archivedAt', 'is', null)
    .where('people.status', '<>', 'left')
    .orderBy('classes.isPrivate', 'desc')
    .orderBy('enrolments.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function findStudentPackages(context: UnitContext, studentIds: string[]) {
  return selectPackageSummaries(context)
    .where(sql<boolean>`hour_packages.student_id = any(${studentIds}::uuid[])`)
    .where('hourPackages.voidedAt', 'is', null)
    .execute();
}

/** The current students' latest packages that are running out or expire by `expiryDate`, and raised no task yet. */
export function findPackagesToRenew(context: UnitContext, limits: { minutes: number; expiryDate: string }) {
  return selectPackageSummaries(context)
    .where('hourPackages.isRenewalRaised', '=', false)
    .where('hourPackages.settledMinutes', '=', 0)
    .where(sql<boolean>`not ${hasStudentLeft}`)
    .where(
      sql<boolean>`not exists (
        select from hour_packages as later
        where later.student_id = hour_packages.student_id and later.sequence > hour_packages.sequence
          and later.voided_at is null)`,
    )
    .where(
      sql<boolean>`(hour_packages.expires_on <= ${limits.expiryDate}
        or ${usedMinutes} > 0 and ${remainingMinutes} <= ${limits.minutes})`,
    )
    .execute();
}

export async function insertPackage(
  { database, unit, now }: UnitContext,
  values: Omit<Insertable<HourPackages>, 'unitId' | 'createdAt'>,
) {
  await database
    .insertInto('hourPackages')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .execute();
}

export async function updatePackageRows(
  { database, unit }: UnitContext,
  ids: string[],
  values: Updateable<HourPackages>,
) {
  await database
    .updateTable('hourPackages')
    .set(values)
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
}
