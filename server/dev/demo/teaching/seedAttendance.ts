import { sql } from 'kysely';
import type { RequestContext } from '../../../src/context.js';
import type { AttendanceMark } from '../../../src/database/schema.generated.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import type { DemoNetwork, DemoSchool } from '../demoNetwork.js';
import { random } from '../random.js';

const PENDING_LESSON_COUNT = 2;
const STREAK_DAY_COUNT = 16;

const topics = [
  'Introductions and goals',
  'Daily routines',
  'Asking for directions',
  'Food and ordering out',
  'Describing people',
  'Telling stories in the past',
  'Making plans',
  'Shopping and prices',
  'Listening workshop',
  'At the airport',
  'Giving opinions',
  'Health and habits',
  'Writing an email',
  'Pronunciation clinic',
  'Films and music',
  'Job interviews',
  'Comparing cities',
  'Review and games',
];

async function seedTopics({ database, unit, today }: RequestContext): Promise<void> {
  await sql`
    update lessons set topic = (${topics}::text[])[1 + (numbered.position + length(classes.name)) % ${topics.length}]
    from classes, (
      select id, row_number() over (partition by class_id order by date) as position
      from lessons where unit_id = ${unit.id}
    ) as numbered
    where lessons.id = numbered.id and classes.id = lessons.class_id
      and lessons.date <= ${addCalendarDays(today, 14)}`.execute(database);
}

/** Holds every lesson before today, except the teacher login's last few. The trigger adds the unmarked rows. */
async function markPastLessonsHeld({ context }: DemoSchool, pendingTeacherId: string | null): Promise<void> {
  const pastLessons = context.database
    .selectFrom('lessons')
    .select('id')
    .where('unitId', '=', context.unit.id)
    .where('status', '=', 'scheduled')
    .where('date', '<', context.today);
  const pendingLessons = pastLessons
    .where(sql<boolean>`teacher_id = ${pendingTeacherId}`)
    .orderBy('date', 'desc')
    .orderBy('start', 'desc')
    .limit(PENDING_LESSON_COUNT);
  await context.database
    .updateTable('lessons')
    .set({ status: 'held', heldAt: sql`date + time '23:00'` })
    .where('id', 'in', pastLessons)
    .where('id', 'not in', pendingLessons)
    .execute();
}

/** Most students miss few lessons. One in twenty misses many, and one in thirty has stopped coming. */
function generateMark(studentIndex: number, isRecent: boolean): AttendanceMark {
  if (isRecent && studentIndex % 30 === 14) return 'absent';
  return random.helpers.weightedArrayElement([
    { value: 'present', weight: 86 },
    { value: 'late', weight: 7 },
    { value: 'absent', weight: studentIndex % 20 === 9 ? 40 : 6 },
  ]);
}

async function seedMarks({ context, students }: DemoSchool): Promise<void> {
  const { database, unit, today } = context;
  const indexByStudentId = new Map(students.map((student, index) => [student.id, index]));
  const streakStartDate = addCalendarDays(today, -STREAK_DAY_COUNT);
  const rows = await database
    .selectFrom('attendance')
    .innerJoin('people', 'people.id', 'attendance.studentId')
    .select(['lessonId', 'studentId', 'lessonDate'])
    .where('attendance.unitId', '=', unit.id)
    .orderBy('lessonDate')
    .orderBy('people.searchName')
    .execute();
  const marks = rows.map((row) =>
    generateMark(indexByStudentId.get(row.studentId) ?? 0, row.lessonDate >= streakStartDate),
  );
  await sql`
    update attendance set mark = marks.mark, updated_at = lesson_date + time '23:00'
    from unnest(
      ${rows.map((row) => row.lessonId)}::uuid[], ${rows.map((row) => row.studentId)}::uuid[],
      ${marks}::attendance_mark[]
    ) as marks (lesson_id, student_id, mark)
    where attendance.lesson_id = marks.lesson_id and attendance.student_id = marks.student_id`.execute(
    database,
  );
}

export async function seedAttendance({ schools }: DemoNetwork): Promise<void> {
  const teacherLoginId = schools[0]?.teachers[0]?.id ?? null;
  for (const school of schools) {
    await seedTopics(school.context);
    await markPastLessonsHeld(school, teacherLoginId);
    await seedMarks(school);
  }
}
