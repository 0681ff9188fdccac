import { listAbsences } from '../../../src/modules/absences/makeUps/absenceService.js';
import { bookMakeUp, listMakeUpLessons } from '../../../src/modules/absences/makeUps/bookingService.js';
import { setEquivalence } from '../../../src/modules/absences/makeUps/equivalenceService.js';
import { listReportableLessons, reportAbsence } from '../../../src/modules/absences/service.js';
import { listClasses } from '../../../src/modules/classes/service.js';
import { updateSettingsRow } from '../../../src/modules/units/queries.js';
import type { DemoNetwork } from '../demoNetwork.js';

/** The guardian's teenager will miss two lessons. One make-up is booked, and the other is still to book. */
export async function seedMakeUps({ schools: [school] }: DemoNetwork): Promise<void> {
  const studentId = school?.students[1]?.id;
  if (!school || !studentId) return;
  const { context } = school;
  await updateSettingsRow(context, { makeUpNoticeHours: 24 });
  const { items: lessons } = await listReportableLessons(context, { studentId, limit: 5 });
  for (const lesson of lessons.slice(3)) await reportAbsence(context, lesson, 'travel');

  const { items: classes } = await listClasses(context, { status: 'open', limit: 50 });
  const ownClass = classes.find(({ name }) => name === 'Teens A2');
  const hostClass = classes.find(({ name }) => name.startsWith('English Basics'));
  const [absence] = (await listAbsences(context, { studentId, open: true, limit: 1 })).items;
  if (!ownClass || !hostClass || !absence) return;
  await setEquivalence(context, { id: ownClass.id, otherClassId: hostClass.id }, true);
  const missedLessonId = absence.lessonId;
  const { items: hostLessons } = await listMakeUpLessons(context, studentId, { missedLessonId, limit: 4 });
  const hostLesson = hostLessons.at(-1);
  if (hostLesson) await bookMakeUp(context, hostLesson.id, { studentId, missedLessonId });
}
