import type { RequestContext } from '../../../src/context.js';
import { createHoliday } from '../../../src/modules/classes/holidays/holidayService.js';
import { cancelLesson, updateLesson } from '../../../src/modules/classes/lessons/lessonChangeService.js';
import { listLessons } from '../../../src/modules/classes/lessons/lessonService.js';
import type { Class } from '../../../src/modules/classes/schemas.js';
import { createClass } from '../../../src/modules/classes/service.js';
import { createEnrolmentsInBulk } from '../../../src/modules/enrolments/seatService.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { planTerms } from '../../../src/modules/enrolments/terms/agreedTerms.js';
import { createEnrolment } from '../../../src/workflows/enrolments/service.js';
import { backdateContext, type DemoNetwork, type DemoPerson, type DemoSchool } from '../demoNetwork.js';
import { createSlots, demoCourses, type DemoCourse } from './demoCourses.js';

interface Term {
  startOffsetDays: number;
  endOffsetDays: number;
  installmentCount: number;
}

export const PREVIOUS_TERM: Term = { startOffsetDays: -196, endOffsetDays: -84, installmentCount: 4 };
const CURRENT_TERM: Term = { startOffsetDays: -77, endOffsetDays: 98, installmentCount: 6 };
const INTENSIVE_TERM: Term = { startOffsetDays: -58, endOffsetDays: -2, installmentCount: 2 };
// The last students of a school registered recently. The first of them joined late; the rest have no class.
const RECENT_STUDENT_COUNT = 8;
const LATE_STUDENT_COUNT = 4;
const MIN_GROUP_SIZE = 4;

interface Group extends DemoCourse {
  teacherId: string;
  room: string;
  students: DemoPerson[];
}

/** Splits the school's long-standing students over the courses. The student login takes English and Spanish. */
function createGroups({ teachers, students }: DemoSchool): Group[] {
  const [adult, teenager, child, ...unassignedStudents] = students.slice(0, -RECENT_STUDENT_COUNT);
  const fixedStudents = [adult, teenager, undefined, child, adult];
  return demoCourses.flatMap((course, index) => {
    const teacherIndex = index < 3 ? 0 : 1 + ((index - 3) % (teachers.length - 1));
    const teacher = teachers[teacherIndex];
    if (!teacher || unassignedStudents.length < MIN_GROUP_SIZE) return [];
    const fixedStudent = fixedStudents[index];
    const members = fixedStudent ? [fixedStudent] : [];
    members.push(...unassignedStudents.splice(0, course.studentCount - members.length));
    return [{ ...course, teacherId: teacher.id, room: `Room ${teacherIndex + 1}`, students: members }];
  });
}

async function seedClass(
  context: RequestContext,
  group: Group,
  term: Term,
  renewedFromClassId?: string,
): Promise<Class> {
  const { level, teacherId, room, meetingUrl, capacity, slots } = group;
  const startDate = addCalendarDays(context.today, term.startOffsetDays);
  const earlierContext = backdateContext(context, addCalendarDays(startDate, -3));
  const schoolClass = await createClass(earlierContext, {
    name: `${group.name} ${level}`,
    level,
    teacherId,
    room,
    meetingUrl,
    capacity,
    slots,
    startDate,
    endDate: addCalendarDays(context.today, term.endOffsetDays),
    tuitionAmount: String(group.monthlyPrice * term.installmentCount),
    installmentCount: term.installmentCount,
    renewedFromClassId,
  });
  await createEnrolmentsInBulk(
    earlierContext,
    group.students.map((student, index) => ({
      classId: schoolClass.id,
      studentId: student.id,
      terms: planTerms(earlierContext, schoolClass, {
        startDate: schoolClass.startDate,
        defaultDueDay: 10,
        ...(index % 7 === 6 && { discountPct: 10, discountName: 'Sibling' }),
      }),
    })),
  );
  return schoolClass;
}

async function seedLateEnrolments({ context, students }: DemoSchool, classes: Class[]): Promise<void> {
  const lateStudents = students.slice(-RECENT_STUDENT_COUNT).slice(0, LATE_STUDENT_COUNT);
  for (const [index, student] of lateStudents.entries()) {
    const schoolClass = classes[index];
    if (!schoolClass) continue;
    const earlierContext = backdateContext(context, addCalendarDays(context.today, index * 2 - 14), '11:30');
    await createEnrolment(earlierContext, { classId: schoolClass.id, studentId: student.id });
  }
}

/** Two holidays, a cancelled lesson with its replacement, and a lesson with a substitute. */
async function seedCalendarChanges(school: DemoSchool, classId?: string): Promise<void> {
  const { today } = school.context;
  const context = backdateContext(school.context, addCalendarDays(today, -5));
  await createHoliday(context, { name: 'Teacher training day', startDate: addCalendarDays(today, 19) });
  const midTermBreak = { startDate: addCalendarDays(today, 43), endDate: addCalendarDays(today, 47) };
  await createHoliday(context, { name: 'Mid-term break', ...midTermBreak });
  const { items } = await listLessons(context, {
    classId,
    from: addCalendarDays(today, 1),
    order: 'asc',
    limit: 2,
  });
  const [firstLesson, secondLesson] = items;
  if (firstLesson) await updateLesson(context, firstLesson.id, { teacherId: school.teachers[0]?.id });
  if (secondLesson) await cancelLesson(context, secondLesson.id, true);
}

async function seedSchoolClasses(school: DemoSchool): Promise<void> {
  const { context } = school;
  const groups = createGroups(school);
  const classesWithSeats: Class[] = [];
  for (const group of groups) {
    const level = group.previousLevel;
    const previousClass = level ? await seedClass(context, { ...group, level }, PREVIOUS_TERM) : undefined;
    const schoolClass = await seedClass(context, group, CURRENT_TERM, previousClass?.id);
    if (group.students.length < group.capacity) classesWithSeats.push(schoolClass);
  }
  const lastGroup = groups.at(-1);
  if (lastGroup) {
    // This class has just ended, and is ready to be closed and renewed.
    const intensiveGroup = { ...lastGroup, name: 'Intensive', slots: createSlots([2, 4], '12:00') };
    await seedClass(context, intensiveGroup, INTENSIVE_TERM);
  }
  await seedLateEnrolments(school, classesWithSeats);
  await seedCalendarChanges(school, classesWithSeats.at(-1)?.id);
}

export async function seedClasses({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) await seedSchoolClasses(school);
}
