import type { RequestContext } from '../../src/context.js';
import type { Class, Slot } from '../../src/modules/classes/schemas.js';
import { createClass } from '../../src/modules/classes/service.js';
import { createEnrolmentsInBulk } from '../../src/modules/enrolments/seatService.js';
import { createEnrolment } from '../../src/modules/enrolments/service.js';
import { addCalendarDays } from '../../src/values/dates.js';
import { backdateContext, type DemoNetwork, type DemoPerson, type DemoSchool } from './demoNetwork.js';

const PREVIOUS_TERM = { startOffsetDays: -196, endOffsetDays: -84 };
const CURRENT_TERM = { startOffsetDays: -77, endOffsetDays: 98 };
// The last students of a school registered recently. The first of them joined late; the rest have no class.
const RECENT_STUDENT_COUNT = 8;
const LATE_STUDENT_COUNT = 4;

interface Course {
  name: string;
  level: string;
  previousLevel?: string;
  slots: Slot[];
  capacity: number;
  studentCount: number;
  tuitionAmount: string;
}

function createSlots(weekdays: number[], start: string, minutes = 90): Slot[] {
  return weekdays.map((weekday) => ({ weekday, start, minutes }));
}

function defineCourse(
  name: string,
  levels: string[],
  slots: Slot[],
  seats: [number, number],
  price: number,
): Course {
  const [level = '', previousLevel] = levels;
  const [studentCount, capacity] = seats;
  return { name, level, previousLevel, slots, studentCount, capacity, tuitionAmount: String(price) };
}

// The first three courses belong to the first teacher, and cover every day of the week.
const courses = [
  defineCourse('English', ['B1', 'A2'], createSlots([1, 3, 5], '18:00'), [11, 14], 2340),
  defineCourse('Teens', ['A2', 'A1'], createSlots([2, 4, 6], '14:00', 60), [12, 12], 1980),
  defineCourse('Conversation', ['B2', 'B1'], createSlots([6, 7], '10:00'), [9, 12], 1500),
  defineCourse('Kids', ['A1', 'Starter'], createSlots([1, 3, 5, 7], '15:30', 60), [10, 12], 1800),
  defineCourse('Spanish', ['A2', 'A1'], createSlots([2, 4], '19:30'), [12, 14], 1800),
  defineCourse('Business English', ['C1', 'B2'], createSlots([1, 3], '07:30'), [8, 10], 2880),
  defineCourse('French', ['A1'], createSlots([2, 4], '18:00'), [11, 14], 2040),
  defineCourse('English Basics', ['A1'], createSlots([1, 3], '19:30'), [14, 16], 1800),
  defineCourse('IELTS Prep', ['C1', 'B2'], createSlots([6], '08:30', 180), [9, 10], 3120),
  defineCourse('German', ['A2', 'A1'], createSlots([2, 4], '09:00'), [9, 12], 2160),
  defineCourse('Italian', ['A1'], createSlots([5], '19:00', 150), [10, 12], 1800),
  defineCourse('Spanish Saturday', ['B1', 'A2'], createSlots([6], '13:00', 180), [10, 14], 1800),
  defineCourse('English Morning', ['B2', 'B1'], createSlots([1, 3], '10:00'), [12, 14], 2160),
];

interface Group {
  course: Course;
  teacherId: string;
  room: string;
  students: DemoPerson[];
}

/** Splits the school's long-standing students over the courses. Each login has a lesson on most days. */
function createGroups({ teachers, students }: DemoSchool): Group[] {
  const [adult, teenager, child, ...unassignedStudents] = students.slice(0, -RECENT_STUDENT_COUNT);
  const fixedStudents = [adult, teenager, adult, child];
  return courses.flatMap((course, index) => {
    const teacherIndex = index < 3 ? 0 : 1 + ((index - 3) % (teachers.length - 1));
    const teacher = teachers[teacherIndex];
    if (!teacher || unassignedStudents.length < 4) return [];
    const members = fixedStudents.slice(index, index + 1).filter((student) => student !== undefined);
    members.push(...unassignedStudents.splice(0, course.studentCount - members.length));
    return [{ course, teacherId: teacher.id, room: `Room ${teacherIndex + 1}`, students: members }];
  });
}

async function seedClass(
  context: RequestContext,
  { course, teacherId, room, students }: Group,
  term: typeof CURRENT_TERM,
  options: { level: string; installmentCount: number; renewedFromClassId?: string },
): Promise<Class> {
  const startDate = addCalendarDays(context.today, term.startOffsetDays);
  const earlierContext = backdateContext(context, addCalendarDays(startDate, -3));
  const schoolClass = await createClass(earlierContext, {
    ...options,
    name: `${course.name} ${options.level}`,
    teacherId,
    room,
    capacity: course.capacity,
    startDate,
    endDate: addCalendarDays(context.today, term.endOffsetDays),
    slots: course.slots,
    tuitionAmount: String((Number(course.tuitionAmount) / 6) * options.installmentCount),
  });
  await createEnrolmentsInBulk(
    earlierContext,
    students.map((student, index) => ({
      classId: schoolClass.id,
      studentId: student.id,
      discountPct: index % 7 === 6 ? 10 : null,
    })),
  );
  return schoolClass;
}

async function seedPreviousClass(context: RequestContext, group: Group): Promise<string | undefined> {
  const level = group.course.previousLevel;
  if (!level) return undefined;
  const { id, endDate } = await seedClass(context, group, PREVIOUS_TERM, { level, installmentCount: 4 });
  const { now } = backdateContext(context, addCalendarDays(endDate, 1));
  await context.database.updateTable('classes').set({ closedAt: now }).where('id', '=', id).execute();
  await context.database
    .updateTable('enrolments')
    .set({ status: 'finished', endDate })
    .where('classId', '=', id)
    .execute();
  return id;
}

async function seedSchoolClasses(school: DemoSchool): Promise<void> {
  const { context } = school;
  const classesWithSeats: Class[] = [];
  for (const group of createGroups(school)) {
    const renewedFromClassId = await seedPreviousClass(context, group);
    const options = { level: group.course.level, installmentCount: 6, renewedFromClassId };
    const schoolClass = await seedClass(context, group, CURRENT_TERM, options);
    if (group.students.length < schoolClass.capacity) classesWithSeats.push(schoolClass);
  }
  const lateStudents = school.students.slice(-RECENT_STUDENT_COUNT).slice(0, LATE_STUDENT_COUNT);
  for (const [index, student] of lateStudents.entries()) {
    const schoolClass = classesWithSeats[index];
    if (!schoolClass) continue;
    const earlierContext = backdateContext(context, addCalendarDays(context.today, index * 2 - 14), '11:30');
    await createEnrolment(earlierContext, { classId: schoolClass.id, studentId: student.id });
  }
}

export async function seedClasses({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) await seedSchoolClasses(school);
}
