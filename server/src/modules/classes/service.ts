import type { Selectable } from 'kysely';
import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import type { Classes } from '../../database/schema.generated.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { formatAmount, parseAmount } from '../../values/money.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { assertNotArchived, getPerson, type Person } from '../people/index.js';
import { listClassActions } from './actions.js';
import { findHolidaysInRange } from './holidays/holidayQueries.js';
import { insertLessons, type NewLesson } from './lessons/lessonQueries.js';
import { findClass, findClasses, findClassRows, insertClass } from './queries.js';
import { resolveRoomId } from './rooms/roomService.js';
import { listOccurrences, sortSlots, validateSchedule, type Occurrence } from './schedule/schedule.js';
import type { Class, ClassQuery, ClassSummary, CreateClassInput } from './schemas.js';

export type ClassRow = Selectable<Classes>;

function redactPriceFields<TRow extends ClassSummary>({ actor }: UnitContext, row: TRow): TRow {
  return hasPermission(actor, 'classes.manage')
    ? row
    : { ...row, tuitionAmount: null, installmentCount: null };
}

export async function listClasses(context: UnitContext, query: ClassQuery): Promise<Page<ClassSummary>> {
  const rows = (await findClasses(context, query)).map((row) => redactPriceFields(context, row));
  return toPage(rows, query.limit, (row) => [row.searchName, row.id]);
}

/** Throws 404 when the class is outside the actor's scope. */
export async function getClass(context: UnitContext, id: string): Promise<Class> {
  const row = await findClass(context, id);
  if (!row) throw new NotFoundError('class', id);
  return { ...redactPriceFields(context, row), allowedActions: listClassActions(context.actor, row) };
}

export async function getClassRow(context: UnitContext, id: string): Promise<ClassRow> {
  const [row] = await findClassRows(context, [id]);
  if (!row) throw new NotFoundError('class', id);
  return row;
}

export function assertClassOpen({ id, closedAt }: Pick<ClassRow, 'id' | 'closedAt'>): void {
  if (closedAt) throw new ConflictError('class_closed', `classId ${id} is closed`);
}

/** A private class changes only through its hour package. */
export function assertGroupClass({ id, isPrivate }: Pick<ClassRow, 'id' | 'isPrivate'>): void {
  if (isPrivate) throw new ConflictError('private_class', `classId ${id} belongs to an hour package`);
}

export async function getOpenClassRow(context: UnitContext, id: string): Promise<ClassRow> {
  const row = await getClassRow(context, id);
  assertClassOpen(row);
  return row;
}

export async function getAssignableTeacher(context: UnitContext, teacherId: string): Promise<Person> {
  const teacher = await getPerson(context, teacherId, 'teacher');
  assertNotArchived(teacher);
  if (teacher.status === 'left') {
    throw new ConflictError('teacher_left', `teacherId ${teacherId} has status left`, {
      name: teacher.fullName,
    });
  }
  return teacher;
}

export function publishScheduleChanges(context: UnitContext, classIds: string[]): Promise<void> {
  const unitId = context.unit.id;
  return publishEvents(
    context,
    [...new Set(classIds)].map((classId) => ({ type: 'schedule', unitId, classId })),
  );
}

export async function recordClassActivity(
  context: UnitContext,
  type: Activity['type'],
  { id, name }: Pick<Class, 'id' | 'name'>,
): Promise<void> {
  await recordActivity(context, { type, parameters: { className: name }, entity: 'class', entityId: id });
  await publishScheduleChanges(context, [id]);
}

/** null and undefined pass through, to clear or keep the column. */
export function parseTuitionAmount(
  { unit }: UnitContext,
  amount: string | null | undefined,
): string | null | undefined {
  return amount && formatAmount(parseAmount(amount, unit.currency, 'tuitionAmount'), unit.currency);
}

export function toSlotLesson(
  { id, teacherId }: Pick<ClassRow, 'id' | 'teacherId'>,
  occurrence: Occurrence,
): NewLesson {
  return { ...occurrence, classId: id, teacherId, slotDate: occurrence.date, slotStart: occurrence.start };
}

/** Creates the class and one lesson for each occurrence of its slots outside the unit's holidays. */
export async function createClass(
  context: UnitContext,
  { room, ...input }: CreateClassInput & { renewedFromClassId?: string },
): Promise<Class> {
  validateSchedule(input);
  const { id: teacherId } = await getAssignableTeacher(context, input.teacherId);
  const occurrences = listOccurrences(input, await findHolidaysInRange(context, input));
  if (occurrences.length === 0) {
    throw new InvalidFieldError('slots', 'no_lessons', 'no slot occurs between startDate and endDate');
  }
  const { id } = await insertClass(context, {
    ...input,
    roomId: await resolveRoomId(context, room),
    slots: JSON.stringify(sortSlots(input.slots)),
    tuitionAmount: parseTuitionAmount(context, input.tuitionAmount),
  });
  await insertLessons(
    context,
    occurrences.map((occurrence) => toSlotLesson({ id, teacherId }, occurrence)),
  );
  await recordClassActivity(context, 'class_created', { id, name: input.name });
  return getClass(context, id);
}
