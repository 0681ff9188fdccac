import type { Slot } from '../../../src/modules/classes/schemas.js';
import { addCalendarDays, countDaysBetween, getIsoWeekday } from '../../../src/values/dates.js';
import type { DemoNetwork, DemoSchool } from '../demoNetwork.js';
import { random } from '../random.js';

// `progress` is the assessment's position in the term, from 0 to 1.
const assessmentPlan = [
  { titles: ['Listening quiz', 'Vocabulary quiz', 'Unit 1 check', 'Dictation'], weight: 1, progress: 0.1 },
  { titles: ['Writing task', 'Informal email', 'Short story', 'Reading test'], weight: 2, progress: 0.2 },
  { titles: ['Speaking test', 'Role play', 'Oral presentation', 'Interview'], weight: 2, progress: 0.32 },
  { titles: ['Midterm exam', 'Progress test', 'Units 1–5 test'], weight: 3, progress: 0.42 },
  { titles: ['Group project', 'Book report', 'Podcast project', 'Debate'], weight: 2, progress: 0.7 },
  { titles: ['Final exam'], weight: 4, progress: 0.95 },
];
const MARKING_DAY_COUNT = 7;

/** Each student has a steady level. One in twenty is under the passing grade. */
function generateScore(studentIndex: number): number {
  const meanScore = studentIndex % 20 === 16 ? 5 : 8.7 - (studentIndex % 7) * 0.3;
  const score = meanScore + random.number.float({ min: -1.2, max: 1.2 });
  return Math.min(10, Math.round(score * 2) / 2);
}

/** The latest date, up to `date`, on which one of `slots` occurs. */
function findSlotDate(slots: Slot[], date: string): string {
  const isSlotDate = slots.some((slot) => slot.weekday === getIsoWeekday(date));
  return isSlotDate ? date : findSlotDate(slots, addCalendarDays(date, -1));
}

async function seedAssessments({ context }: DemoSchool): Promise<void> {
  const { database, unit, today } = context;
  const classes = await database.selectFrom('classes').selectAll().where('unitId', '=', unit.id).execute();
  const assessments = classes.flatMap(({ id, startDate, endDate, slots }) =>
    assessmentPlan.map(({ titles, weight, progress }) => {
      const dayOffset = Math.round(countDaysBetween(startDate, endDate) * progress);
      const date = findSlotDate(slots, addCalendarDays(startDate, dayOffset));
      return { unitId: unit.id, classId: id, title: random.helpers.arrayElement(titles), weight, date };
    }),
  );
  await database
    .insertInto('assessments')
    .values(assessments.filter((assessment) => assessment.date <= today))
    .execute();
}

async function seedScores({ context, students }: DemoSchool, pendingTeacherId?: string): Promise<void> {
  const { database, unit, today } = context;
  const indexByStudentId = new Map(students.map((student, index) => [student.id, index]));
  const rows = await database
    .selectFrom('assessments')
    .innerJoin('classes', 'classes.id', 'assessments.classId')
    .innerJoin('enrolments', 'enrolments.classId', 'assessments.classId')
    .innerJoin('people', 'people.id', 'enrolments.studentId')
    .select([
      'assessments.id',
      'assessments.date',
      'classes.teacherId',
      'enrolments.studentId',
      'enrolments.startDate',
    ])
    .where('assessments.unitId', '=', unit.id)
    .orderBy('assessments.date')
    .orderBy('people.searchName')
    .execute();
  const grades = rows.flatMap(({ id, date, teacherId, studentId, startDate }) => {
    const studentIndex = indexByStudentId.get(studentId) ?? 0;
    // The teacher login is still marking the latest assessments.
    const isBeingMarked =
      teacherId === pendingTeacherId && countDaysBetween(date, today) <= MARKING_DAY_COUNT;
    if (isBeingMarked && studentIndex % 3 === 2) return [];
    const score = date < startDate ? null : generateScore(studentIndex);
    return [{ unitId: unit.id, assessmentId: id, studentId, score }];
  });
  await database.insertInto('grades').values(grades).execute();
}

export async function seedGrades({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) {
    await seedAssessments(school);
    await seedScores(school, schools[0]?.teachers[0]?.id);
  }
}
