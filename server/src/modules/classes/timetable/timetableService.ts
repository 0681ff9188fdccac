import type { UnitContext } from '../../../context.js';
import { toLesson } from '../lessons/lessonService.js';
import { findActiveRooms, findAssignableTeachers, findDayLessons } from './timetableQueries.js';
import type { Timetable } from './timetableSchemas.js';

export async function getTimetable(context: UnitContext, date: string): Promise<Timetable> {
  const [rooms, teachers, rows] = await Promise.all([
    findActiveRooms(context),
    findAssignableTeachers(context),
    findDayLessons(context, date),
  ]);
  const lessons = rows.map((row) => ({ ...row, ...toLesson(context, row), roomId: row.occupiedRoomId }));
  return { rooms, teachers, lessons };
}
