import { addCalendarDays, getMonthStart, toInstant } from '../../../src/values/dates.js';
import type { DemoNetwork, DemoSchool } from '../demoNetwork.js';
import { random } from '../random.js';

const LEAVING_REASONS = ['price', 'timetable', 'price', 'moving_away', 'teaching'] as const;

/** Students who left last month, each from another class. */
async function seedLeavers({ context }: DemoSchool, leaverCount: number): Promise<void> {
  const { database, unit, today } = context;
  const endDate = addCalendarDays(getMonthStart(today), -5);
  const classes = await database
    .selectFrom('classes')
    .select(['id', 'startDate'])
    .where('unitId', '=', unit.id)
    .where('isPrivate', '=', false)
    .where('startDate', '<', endDate)
    .where('endDate', '>', today)
    .orderBy('name')
    .limit(leaverCount)
    .execute();
  for (const [index, { id: classId, startDate }] of classes.entries()) {
    const fullName = `${random.person.firstName()} ${random.person.lastName()}`;
    const createdAt = toInstant(startDate, '09:00', unit.timeZone);
    const student = await database
      .insertInto('people')
      .values({ unitId: unit.id, kind: 'student', fullName, status: 'left', createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await database
      .insertInto('enrolments')
      .values({
        unitId: unit.id,
        classId,
        studentId: student.id,
        // One day, so that the student is on no earlier roster.
        startDate: endDate,
        endDate,
        firstDueDate: endDate,
        status: 'cancelled',
        leavingReason: LEAVING_REASONS[index],
      })
      .execute();
  }
}

/** The smaller schools lose students, which gives the network's scorecard something to compare. */
export async function seedFormerStudents({ schools }: DemoNetwork): Promise<void> {
  for (const [index, school] of schools.entries()) await seedLeavers(school, index * 2);
}
