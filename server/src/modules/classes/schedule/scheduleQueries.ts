import { sql, type SqlBool } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { isForeignKeyViolation } from '../../../database/constraintErrors.js';
import { selectCoveringHolidayId } from '../holidays/holidayQueries.js';
import {
  isLessonTimeFree,
  matchOverlap,
  matchUpcomingLesson,
  restoredLessonStatus,
} from '../lessons/lessonQueries.js';
import { lessonRoomId, selectRoomIdByName } from '../rooms/roomQueries.js';
import type { StoredLesson } from './lessonPlan.js';
import type { Occurrence } from './schedule.js';

const hasMarks = sql<boolean>`(
  exists (select from attendance where lesson_id = lessons.id and mark is not null)
  or exists (select from lesson_guests where lesson_id = lessons.id and mark is not null))`;

export function findStoredLessons({ database, unit }: UnitContext, classIds: string[]) {
  return database
    .selectFrom('lessons')
    .selectAll()
    .select(hasMarks.as('hasMarks'))
    .where('unitId', '=', unit.id)
    .where(sql<SqlBool>`class_id = any(${classIds}::uuid[])`)
    .execute();
}

/** A trigger deletes their unmarked attendance rows. */
export async function deleteLessons({ database, unit }: UnitContext, ids: string[]) {
  await database
    .deleteFrom('lessons')
    .where('unitId', '=', unit.id)
    .where(sql<SqlBool>`id = any(${ids}::uuid[])`)
    .execute();
}

export async function updateLessonTimes({ database, unit }: UnitContext, lessons: StoredLesson[]) {
  await sql`
    update lessons set date = input.date, start = input.start, minutes = input.minutes,
      slot_date = input."slotDate", slot_start = input."slotStart"
    from jsonb_to_recordset(${JSON.stringify(lessons)})
      as input (id uuid, date date, start text, minutes int, "slotDate" date, "slotStart" text)
    where lessons.unit_id = ${unit.id} and lessons.id = input.id`.execute(database);
}

function updateClassLessons({ database, unit }: UnitContext, classId: string) {
  return database.updateTable('lessons').where('unitId', '=', unit.id).where('classId', '=', classId);
}

/** Lessons that have a substitute keep that teacher. */
export async function reassignRemainingLessons(
  context: UnitContext,
  classId: string,
  previousTeacherId: string,
  teacherId: string,
) {
  await updateClassLessons(context, classId)
    .set({ teacherId })
    .where('teacherId', '=', previousTeacherId)
    .where('status', '<>', 'held')
    .where('date', '>=', context.today)
    .execute();
}

export async function cancelLessonsOnClosing(context: UnitContext, classId: string) {
  await updateClassLessons(context, classId)
    .set({ status: 'cancelled', cancelledByClosing: true })
    .where('status', '=', 'scheduled')
    .where(matchUpcomingLesson(context))
    .execute();
}

/** A lesson stays cancelled when its time is taken, or a holiday was added on its date while the class was closed. */
export async function restoreLessonsOnReopening(context: UnitContext, classId: string) {
  const holidayId = selectCoveringHolidayId();
  await updateClassLessons(context, classId)
    .set({
      holidayId,
      status: sql`case when ${holidayId} is null and ${isLessonTimeFree} then ${restoredLessonStatus} else status end`,
      cancelledByClosing: false,
    })
    .where('cancelledByClosing', '=', true)
    .execute();
}

/** Returns false when another record refers to the class. The transaction must then roll back. */
export async function deleteUnreferencedClass({ database, unit }: UnitContext, id: string) {
  try {
    await database.deleteFrom('lessons').where('unitId', '=', unit.id).where('classId', '=', id).execute();
    await database.deleteFrom('classes').where('unitId', '=', unit.id).where('id', '=', id).execute();
    return true;
  } catch (error) {
    if (isForeignKeyViolation(error)) return false;
    throw error;
  }
}

export interface ClashFilter {
  occurrences: Occurrence[];
  teacherId?: string;
  room?: string | null;
  excludedClassId?: string;
}

/** The lessons of open classes that overlap any of `occurrences`. */
export function selectOverlappingLessons({ database, unit }: UnitContext, occurrences: Occurrence[]) {
  const proposals = sql<Occurrence>`(
    select * from jsonb_to_recordset(${JSON.stringify(occurrences)}) as input(date date, start text, minutes int))`;
  return database
    .selectFrom(proposals.as('proposals'))
    .innerJoin('lessons', (join) => join.on(matchOverlap('lessons', 'proposals')))
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .where('lessons.unitId', '=', unit.id)
    .where('lessons.status', '<>', 'cancelled')
    .where('classes.closedAt', 'is', null);
}

/** One row per other class that uses the teacher or the room at the same time. */
export function findClashes(
  context: UnitContext,
  { occurrences, teacherId, room, excludedClassId }: ClashFilter,
) {
  const sharesTeacher = sql<boolean>`coalesce(lessons.teacher_id = ${teacherId ?? null}, false)`;
  const sharesRoom = sql<boolean>`coalesce(${lessonRoomId} = ${selectRoomIdByName(context, room ?? null)}, false)`;
  return selectOverlappingLessons(context, occurrences)
    .select([
      'classes.id as classId',
      'classes.name as className',
      sql<boolean>`bool_or(${sharesTeacher})`.as('sharesTeacher'),
      sql<boolean>`bool_or(${sharesRoom})`.as('sharesRoom'),
      sql<string>`min(lessons.date)`.as('firstDate'),
      sql<number>`count(distinct lessons.id)::int`.as('lessonCount'),
    ])
    .where(sql<SqlBool>`(${sharesTeacher} or ${sharesRoom})`)
    .where('classes.id', 'is distinct from', excludedClassId ?? null)
    .groupBy('classes.id')
    .orderBy('firstDate')
    .orderBy('classes.name')
    .execute();
}
