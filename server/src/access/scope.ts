import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext, UnitContext } from '../context.js';
import { getPermissions, getRowScope, hasPermission, type RowScope } from './roles.js';

type Condition = RawBuilder<SqlBool>;

/** How long after a lesson its substitute keeps the class's homework and materials. */
const SUBSTITUTE_DAY_COUNT = 30;

/** Picks the condition of the actor's row scope. The office sees every row, and an unlisted scope none. */
function matchRowScope({ actor }: UnitContext, conditions: Partial<Record<RowScope, Condition>>): Condition {
  const rowScope = getRowScope(actor);
  if (rowScope === 'network' || rowScope === 'unit') return sql`true`;
  return conditions[rowScope] ?? sql`false`;
}

/** Matches the active unit's rows, or every unit's for a franchisor who has selected none. */
export function matchUnitScope(context: RequestContext, unitIdColumn: string): Condition {
  if (getRowScope(context.actor) === 'none') return sql`false`;
  return context.isNetworkScope ? sql`true` : sql`${sql.ref(unitIdColumn)} = ${context.unit.id}`;
}

/** Limits a teacher to their classes' students, a student to their own rows, and a guardian to the linked students'. */
export function matchStudentScope(context: UnitContext, studentIdColumn: string): Condition {
  const { personId, guardianId } = context.actor;
  const studentId = sql.ref(studentIdColumn);
  return matchRowScope(context, {
    taught: sql`${studentId} in (
      select student_id from enrolments where class_id in (select id from classes where teacher_id = ${personId}))`,
    own: sql`${studentId} = ${personId}`,
    linked: sql`${studentId} in (select student_id from student_guardians where guardian_id = ${guardianId})`,
  });
}

/** For invoices, receipts and contracts. Limits a student to their own, and a guardian to those they pay for. */
export function matchFinanceScope(context: UnitContext, studentIdColumn: string): Condition {
  const { personId, guardianId } = context.actor;
  const studentId = sql.ref(studentIdColumn);
  return matchRowScope(context, {
    own: sql`${studentId} = ${personId}`,
    linked: sql`${studentId} in (select student_id from student_guardians where guardian_id = ${guardianId} and pays)`,
  });
}

/** Limits a student or guardian to the payer that they are. */
export function matchPayerScope(context: UnitContext, payerIdColumn: string): Condition {
  const { personId, guardianId } = context.actor;
  const payerId = sql.ref(payerIdColumn);
  return matchRowScope(context, {
    own: sql`${payerId} = ${personId}`,
    linked: sql`${payerId} = ${guardianId}`,
  });
}

/** Limits a student or guardian to what they pay, and to their students' invoices that no company pays. */
export function matchInvoiceScope(context: UnitContext, table: 'invoices' | 'installments'): Condition {
  const payerIdColumn = `${table}.payerId`;
  const isFamilyPaid = sql`(select kind from payers where id = ${sql.ref(payerIdColumn)}) <> 'company'`;
  const isVisible: Condition = sql`(${matchPayerScope(context, payerIdColumn)}
    or ${matchFinanceScope(context, `${table}.studentId`)} and ${isFamilyPaid})`;
  return matchRowScope(context, { own: isVisible, linked: isVisible });
}

/** Limits a teacher, student or guardian to the contact that they are. */
export function matchContactScope(context: UnitContext, contactIdColumn: string): Condition {
  const { personId, guardianId } = context.actor;
  const isOwn: Condition = sql`${sql.ref(contactIdColumn)} = ${guardianId ?? personId}`;
  return matchRowScope(context, { taught: isOwn, own: isOwn, linked: isOwn });
}

/** Limits staff who may not read the unit's revenue to their own till. */
export function matchTillScope({ actor }: UnitContext, userIdColumn: string): Condition {
  return hasPermission(actor, 'revenue.read') ? sql`true` : sql`${sql.ref(userIdColumn)} = ${actor.userId}`;
}

/** For a row of `classes`. Limits a teacher to their own, and a student or guardian to the enrolled ones. */
export function matchClassScope(context: UnitContext): Condition {
  const isEnrolled: Condition = sql`classes.id in (
    select class_id from enrolments where ${matchStudentScope(context, 'enrolments.studentId')})`;
  return matchRowScope(context, {
    taught: sql`classes.teacher_id = ${context.actor.personId}`,
    own: isEnrolled,
    linked: isEnrolled,
  });
}

/** Applies `condition` to a student or guardian, and nothing to the office or a teacher. */
export function matchFamilyScope(context: UnitContext, condition: Condition): Condition {
  return matchRowScope(context, { taught: sql`true`, own: condition, linked: condition });
}

/** For rows of `enrolments` and `classes`: the student has not left that class. A family gets only its own. */
export function matchClassMember(context: UnitContext): Condition {
  return sql`enrolments.class_id = classes.id and enrolments.status <> 'cancelled'
    and coalesce(enrolments.end_date, 'infinity') >= least(${context.today}, classes.end_date)
    and ${matchFamilyScope(context, matchStudentScope(context, 'enrolments.studentId'))}`;
}

/** For a row of `classes`. Limits its homework and materials to its teacher, recent substitutes and members. */
export function matchCourseworkScope(context: UnitContext): Condition {
  const { personId } = context.actor;
  const isMember: Condition = sql`exists (select from enrolments where ${matchClassMember(context)})`;
  return matchRowScope(context, {
    taught: sql`(classes.teacher_id = ${personId} or exists (
      select from lessons as covered
      where covered.class_id = classes.id and covered.teacher_id = ${personId} and covered.status <> 'cancelled'
        and covered.date >= ${context.today}::date - ${sql.lit(SUBSTITUTE_DAY_COUNT)}
        and not exists (select from replaced_teachers where lesson_id = covered.id and teacher_id = ${personId})))`,
    own: isMember,
    linked: isMember,
  });
}

/** For a row of `lessons`: it lies within the dates of an enrolment that matches `enrolmentCondition`. */
export function matchEnrolledLessons(enrolmentCondition: Condition): Condition {
  // Without the array of class ids, PostgreSQL walks all of the unit's lessons in date order.
  return sql`lessons.class_id = any(array(select class_id from enrolments where ${enrolmentCondition}))
    and exists (
    select from enrolments
    where enrolments.class_id = lessons.class_id and ${enrolmentCondition}
      and is_in_class(enrolments, lessons.date))`;
}

/**
 * For rows of `lessons` and `classes`. Limits a teacher to the lessons of their classes and those that they give
 * or gave, and a student or guardian to those within an enrolment's dates or booked as a make-up.
 */
export function matchLessonScope(context: UnitContext): Condition {
  const isAttended: Condition = sql`(${matchEnrolledLessons(matchStudentScope(context, 'enrolments.studentId'))}
    or lessons.id = any(array(
      select lesson_id from current_make_ups where ${matchStudentScope(context, 'currentMakeUps.studentId')})))`;
  return matchRowScope(context, {
    taught: sql`${context.actor.personId} in (classes.teacher_id, lessons.teacher_id)`,
    own: isAttended,
    linked: isAttended,
  });
}

/** Matches the rows whose `permissionColumn` is null or names one of the actor's permissions. */
export function matchPermission({ actor }: UnitContext, permissionColumn: string): Condition {
  return sql`coalesce(${sql.ref(permissionColumn)} = any(${getPermissions(actor)}), true)`;
}

/** Whether the actor's rows are limited to what they teach. */
export function isTeachingScope({ actor }: UnitContext): boolean {
  return getRowScope(actor) === 'taught';
}
