import { reportAbsence } from '../../../src/modules/absences/index.js';
import type { DemoNetwork } from '../demoNetwork.js';
import { addCalendarDays } from '../../../src/values/dates.js';

/** The first student on the roster of each class's next lesson after today is excused. */
export async function seedAbsenceReports({ schools: [school] }: DemoNetwork): Promise<void> {
  if (!school) return;
  const { context } = school;
  const rosterEntries = await context.database
    .selectFrom('lessons')
    .innerJoin('lessonEnrolments', 'lessonEnrolments.lessonId', 'lessons.id')
    .innerJoin('people', 'people.id', 'lessonEnrolments.studentId')
    .distinctOn('lessons.classId')
    .select(['lessons.id as lessonId', 'people.id as studentId'])
    .where('lessons.unitId', '=', context.unit.id)
    .where('lessons.status', '=', 'scheduled')
    .where((row) =>
      row.between('lessons.date', addCalendarDays(context.today, 1), addCalendarDays(context.today, 7)),
    )
    .orderBy('lessons.classId')
    .orderBy('lessons.date')
    .orderBy('people.searchName')
    .execute();
  for (const [index, entry] of rosterEntries.entries()) {
    await reportAbsence(context, entry, index % 2 === 0 ? 'sick' : 'travel');
  }
}
