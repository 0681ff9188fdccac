import { sql } from 'kysely';
import { matchContactScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import type { Occurrence } from '../../classes/index.js';
import { matchPendingRequest } from './requestQueries.js';
import type { AvailabilityWindow } from './requestSchemas.js';

const windows = sql<AvailabilityWindow[]>`coalesce((
  select windows from teacher_availability where teacher_id = people.id), '[]')`;

function selectTeacherWindows({ database, unit }: UnitContext, teacherId: string) {
  return database
    .selectFrom('people')
    .select(windows.as('windows'))
    .where('unitId', '=', unit.id)
    .where('id', '=', teacherId)
    .where('kind', '=', 'teacher');
}

/** A teacher finds only their own. */
export function findVisibleAvailability(context: UnitContext, teacherId: string) {
  return selectTeacherWindows(context, teacherId)
    .where(matchContactScope(context, 'people.id'))
    .executeTakeFirst();
}

/** Undefined for a teacher who has left or is archived. */
export function findCurrentAvailability(context: UnitContext, teacherId: string) {
  return selectTeacherWindows(context, teacherId)
    .where('status', '<>', 'left')
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
}

export async function upsertAvailability(
  { database, unit }: UnitContext,
  teacherId: string,
  values: AvailabilityWindow[],
) {
  const row = { windows: JSON.stringify(values) };
  await database
    .insertInto('teacherAvailability')
    .values({ ...row, unitId: unit.id, teacherId })
    .onConflict((conflict) => conflict.column('teacherId').doUpdateSet(row))
    .execute();
}

export interface Participants {
  teacherId: string;
  studentId: string;
  /** The lesson that is being moved, which does not occupy its time. */
  lessonId?: string;
}

/** The teacher's and the student's lessons from `from` to `to`, and the times that either has a pending request for. */
export async function findOccupiedTimes(
  context: UnitContext,
  { teacherId, studentId, lessonId }: Participants,
  { from, to }: { from: string; to: string },
) {
  const { rows } = await sql<Occurrence & { isRequested: boolean }>`
    select date, start, minutes, false as is_requested from lessons
    where unit_id = ${context.unit.id} and date between ${from} and ${to} and status <> 'cancelled'
      and id is distinct from ${lessonId ?? null}
      and (teacher_id = ${teacherId} or exists (
        select from enrolments
        where class_id = lessons.class_id and student_id = ${studentId} and is_in_class(enrolments, lessons.date)))
    union all
    select date, start, lesson_requests.minutes, true from lesson_requests
    join hour_packages on hour_packages.id = package_id join classes on classes.id = package_id
    where lesson_requests.unit_id = ${context.unit.id} and kind <> 'cancel' and ${matchPendingRequest(context)}
      and (classes.teacher_id = ${teacherId} or hour_packages.student_id = ${studentId})`.execute(
    context.database,
  );
  return rows;
}
