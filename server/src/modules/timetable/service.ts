import type { UnitContext } from '../../context.js';
import { toLesson } from '../classes/index.js';
import { findActiveRooms, findAssignableTeachers, findDayLessons } from './queries.js';
import type { Timetable } from './schemas.js';

export async function getTimetable(context: UnitContext, date: string): Promise<Timetable> {
  const [rooms, teachers, rows] = await Promise.all([
    findActiveRooms(context),
    findAssignableTeachers(context),
    findDayLessons(context, date),
  ]);
  const lessons = rows.map((row) => ({ ...row, ...toLesson(context, row), roomId: row.occupiedRoomId }));
  return { rooms, teachers, lessons };
}
