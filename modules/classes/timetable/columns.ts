import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import { formatRoom } from '@/common/format/room';

export type Grouping = 'room' | 'teacher';
export type TimetableLesson = Schemas['TimetableLesson'];

export interface GridColumn {
  id: string;
  title: string;
  lessons: TimetableLesson[];
  /** What a booking in the column presets. Undefined when its gaps cannot be booked. */
  preset?: { room?: string; teacher?: { id: string; fullName: string } };
}

function getRoomPlacement({ roomId, room, meetingUrl }: TimetableLesson): { id: string; title: string } {
  if (roomId && room) return { id: roomId, title: formatRoom(room) };
  const id = meetingUrl ? 'online' : 'noRoom';
  return { id, title: t(`grid.${id}`, { ns: 'timetable' }) };
}

function createBookableColumns({ rooms, teachers }: Schemas['Timetable'], grouping: Grouping): GridColumn[] {
  return grouping === 'room'
    ? rooms.map(({ id, name }) => ({ id, title: formatRoom(name), lessons: [], preset: { room: name } }))
    : teachers.map(({ id, name }) => ({
        id,
        title: name,
        lessons: [],
        preset: { teacher: { id, fullName: name } },
      }));
}

/** One column for each room or teacher, then those that only a lesson names. */
export function listColumns(timetable: Schemas['Timetable'], grouping: Grouping): GridColumn[] {
  const columnById = new Map(createBookableColumns(timetable, grouping).map((column) => [column.id, column]));
  for (const lesson of timetable.lessons) {
    const placement =
      grouping === 'room' ? getRoomPlacement(lesson) : { id: lesson.teacherId, title: lesson.teacherName };
    const needsNoRoom = grouping === 'room' && !lesson.roomId;
    const column = columnById.get(placement.id) ?? {
      ...placement,
      lessons: [],
      preset: needsNoRoom ? {} : undefined,
    };
    columnById.set(column.id, { ...column, lessons: [...column.lessons, lesson] });
  }
  return [...columnById.values()];
}
