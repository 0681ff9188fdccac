import { sql, type Expression, type Insertable, type Selectable } from 'kysely';
import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import type { EnrolmentPauses } from '../../../database/schema.generated.js';
import { transferChainIds } from '../billedLessonQueries.js';
import type { Pause } from './pauseSchemas.js';

export type PauseRow = Selectable<EnrolmentPauses>;

/** For a row of `table`: `date` lies between its first and last days, and in none of its pauses. */
export function matchInClassOn(date: Expression<unknown> | string, table = 'enrolments') {
  return sql<boolean>`is_in_class(${sql.table(table)}, ${date})`;
}

/** A transfer's copy of a pause is stored as `keep`, and has the billing of the source pause that covers it. */
const effectiveBilling = sql`case
  when pauses.billing <> 'keep' or enrolments.transferred_from_enrolment_id is null then pauses.billing
  else coalesce((
    select source_pauses.billing from enrolment_pauses as source_pauses
    where source_pauses.enrolment_id = any(${transferChainIds}) and source_pauses.enrolment_id <> enrolments.id
      and source_pauses.billing <> 'keep'
      and source_pauses.start_date <= pauses.start_date and source_pauses.end_date >= pauses.end_date
    limit 1), 'keep') end`;

/** For a row of `enrolments`: its pauses, earliest first. */
export function selectPauses({ actor }: UnitContext) {
  const billing = hasPermission(actor, 'enrolments.manage') ? effectiveBilling : sql`null`;
  return sql<Pause[]>`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'startDate', start_date, 'endDate', end_date, 'billing', ${billing}) order by start_date), '[]')
    from enrolment_pauses as pauses where enrolment_id = enrolments.id)`;
}

function selectPauseRows({ database, unit }: UnitContext) {
  return database.selectFrom('enrolmentPauses').selectAll().where('unitId', '=', unit.id);
}

export function findPause(context: UnitContext, id: string) {
  return selectPauseRows(context).where('id', '=', id).executeTakeFirst();
}

export function findEnrolmentPauses(context: UnitContext, enrolmentId: string) {
  return selectPauseRows(context).where('enrolmentId', '=', enrolmentId).execute();
}

/** The enrolments' pauses that waive or postpone billing on `date`. */
export function findBillingPauses(context: UnitContext, enrolmentIds: string[], date: string) {
  return selectPauseRows(context)
    .where(sql<boolean>`enrolment_id = any(${enrolmentIds}::uuid[])`)
    .where('billing', '<>', 'keep')
    .where('startDate', '<=', date)
    .where('endDate', '>=', date)
    .$narrowType<{ endDate: string }>()
    .execute();
}

export function upsertPause(
  { database, unit, now }: UnitContext,
  values: Omit<Insertable<EnrolmentPauses>, 'unitId' | 'createdAt'>,
) {
  return database
    .insertInto('enrolmentPauses')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Records installments that were issued with a pause's delay, so that changing the pause moves them back. */
export async function addPostponedInstallments(
  { database }: UnitContext,
  postponements: { pauseId: string; installmentId: string }[],
) {
  await sql`
    update enrolment_pauses set postponed_installment_ids = postponed_installment_ids || added.installment_ids
    from (
      select "pauseId", array_agg("installmentId") as installment_ids
      from jsonb_to_recordset(${JSON.stringify(postponements)}) as input("pauseId" uuid, "installmentId" uuid)
      group by "pauseId") as added
    where id = added."pauseId"`.execute(database);
}

export async function deletePauseRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('enrolmentPauses').where('unitId', '=', unit.id).where('id', '=', id).execute();
}

/** Gives each active enrolment of those of `studentIds` whose status is `paused` an open pause, unless one runs. */
export async function insertStatusPauses({ database, unit, now, today }: UnitContext, studentIds: string[]) {
  const startDate = sql`greatest(${today}::date, enrolments.start_date)`;
  const { rows } = await sql<{ classId: string; studentId: string }>`
    with inserted as (
      insert into enrolment_pauses (unit_id, enrolment_id, start_date, billing, created_at)
      select enrolments.unit_id, enrolments.id, ${startDate}, 'keep', ${now}
      from enrolments join people on people.id = enrolments.student_id and people.status = 'paused'
      join classes on classes.id = enrolments.class_id and not classes.is_private
      where enrolments.unit_id = ${unit.id} and student_id = any(${studentIds}::uuid[])
        and enrolments.status = 'active' and not exists (
          select from enrolment_pauses as pauses
          where enrolment_id = enrolments.id and pauses.end_date is null and pauses.start_date <= ${startDate})
      returning enrolment_id)
    select class_id, student_id from inserted join enrolments on enrolments.id = enrolment_id`.execute(
    database,
  );
  return rows;
}

/** Ends the students' open pauses that keep billing yesterday, and deletes those that had not begun by then. */
export async function endStatusPauses({ database, unit, today }: UnitContext, studentIds: string[]) {
  const { rows } = await sql<{ classId: string; studentId: string }>`
    with open_pauses as (
      select pauses.id, pauses.start_date < ${today} as has_begun, class_id, student_id
      from enrolment_pauses as pauses join enrolments on enrolments.id = enrolment_id
      where enrolments.unit_id = ${unit.id} and student_id = any(${studentIds}::uuid[])
        and status = 'active' and billing = 'keep' and pauses.end_date is null
        and pauses.start_date <= greatest(${today}::date, enrolments.start_date)
    ), ended as (
      update enrolment_pauses set end_date = ${today}::date - 1 where id in (select id from open_pauses where has_begun)
    ), deleted as (
      delete from enrolment_pauses where id in (select id from open_pauses where not has_begun)
    )
    select class_id, student_id from open_pauses`.execute(database);
  return rows;
}
