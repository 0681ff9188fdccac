import fc from 'fast-check';
import { addCalendarDays } from '../../src/values/dates.js';
import { createTestEnrolment } from '../factories/classes.js';
import { recordTestReceipt } from '../factories/finance.js';
import { readBody } from '../support/testClient.js';
import { LESSON_COUNT } from './EnrolmentModel.js';

export const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'pay',
    'pause',
    'pause',
    'transfer',
    'transfer',
    'leave',
    'leave',
    'undo',
    'undo',
    'void',
    'hold',
    'hold',
    'hold',
  ),
  classIndex: fc.nat(1),
  /** Lessons from the next one. */
  offset: fc.nat(3),
  extraLessonCount: fc.nat(2),
  billing: fc.constantFrom('keep', 'postpone', 'waive'),
  settlementMode: fc.constantFrom('prorated', 'due_to_date', 'full_amount'),
  amount: fc.integer({ min: 1, max: 3000 }),
  appliesPriceDifference: fc.boolean(),
  isPresent: fc.boolean(),
});

function getLessonIndex({ model }, offset) {
  return Math.min(model.nextIndex + offset, LESSON_COUNT - 1);
}

function postChange({ admin, enrolmentId }, action, body?) {
  return readBody(admin.post(`/enrolments/${enrolmentId}/${action}`, body));
}

/** In cents. The model has checked the sum of all these installments, but does not know their dates. */
async function sumInstallmentsDue({ admin, studentId, enrolmentId }, lastDay) {
  const { items } = await readBody(admin.get('/invoices').query({ studentId }));
  return items
    .filter((invoice) => invoice.enrolmentId === enrolmentId && invoice.status !== 'cancelled')
    .flatMap(({ installments }) => installments)
    .filter(({ dueDate }) => dueDate <= lastDay)
    .reduce((total, { amount }) => total + Math.round(amount * 100), 0);
}

/** Between operations, the clock stands on the day before the next lesson. */
export function moveClockBeforeNextLesson(school) {
  return school.moveClock(addCalendarDays(school.dates[school.model.nextIndex], -1));
}

export async function enrolStudent(school, { classIndex }) {
  const { admin, model, classes, dates, studentId } = school;
  const input = { classId: classes[classIndex].id, studentId, startDate: dates[model.nextIndex] };
  school.enrolmentId = (await createTestEnrolment(admin, input)).id;
  model.enrolStudent(classIndex);
}

/** Each applies one operation to the server and to the model, or skips it when it does not apply. */
export const operationHandlers = {
  async pay({ admin, model, studentId }, { amount }) {
    await recordTestReceipt(admin, studentId, String(amount));
    model.paidAmount += amount * 100;
  },

  async pause(school, { offset, extraLessonCount, billing }) {
    const { model, dates } = school;
    const firstIndex = getLessonIndex(school, offset);
    const lastIndex = getLessonIndex(school, offset + extraLessonCount);
    const lessons = model.listLessons(firstIndex, lastIndex);
    const endsInClass =
      lastIndex <= model.current.lastIndex && lastIndex < (model.current.transfer?.firstIndex ?? Infinity);
    if (!endsInClass || lessons.some(({ pauseBilling }) => pauseBilling)) return;
    // Such a pause changes the installments under the leaving, whose dates the model does not know.
    if (billing !== 'keep' && model.current.settlement?.mode === 'due_to_date') return;
    await postChange(school, 'pauses', { startDate: dates[firstIndex], endDate: dates[lastIndex], billing });
    for (const lesson of lessons) lesson.pauseBilling = billing;
  },

  async transfer(school, { offset, appliesPriceDifference }) {
    const firstIndex = getLessonIndex(school, offset);
    const classIndex = school.model.transferStudent(firstIndex, appliesPriceDifference);
    const input = {
      classId: school.classes[classIndex].id,
      startDate: school.dates[firstIndex],
      appliesPriceDifference,
      combinesResults: false,
    };
    school.targetId = (await postChange(school, 'transfer', input)).id;
  },

  async leave(school, { offset, settlementMode }) {
    const { model, dates } = school;
    const lastIndex = getLessonIndex(school, offset - 1);
    const endDate = offset === 0 ? addCalendarDays(dates[model.nextIndex], -1) : dates[lastIndex];
    if (settlementMode === 'due_to_date') await operationHandlers.undo(school);
    const dueAmount = await sumInstallmentsDue(school, endDate);
    await postChange(school, 'cancel', { endDate, settlementMode });
    model.leaveClass(lastIndex, { mode: settlementMode, dueAmount });
  },

  async undo(school) {
    if (!school.model.hasScheduledChange()) return;
    await postChange(school, 'undo-change');
    school.model.undoChange();
  },

  async void(school) {
    if (school.model.current.isTransferred) return;
    await postChange(school, 'void');
    school.model.current = null;
  },

  async hold(school, { isPresent }) {
    const { model, classes, dates, studentId } = school;
    const index = model.nextIndex;
    if (index === LESSON_COUNT - 1) return;
    await school.moveClock(dates[index]);
    const ownLesson = model.listRosterLessons().find((lesson) => lesson.index === index);
    for (const [classIndex, { lessons, classmateId }] of classes.entries()) {
      // An absence is left unmarked, so the server alone decides whether the lesson counts for the student.
      const presentIds =
        isPresent && ownLesson?.classIndex === classIndex ? [classmateId, studentId] : [classmateId];
      const marks = presentIds.map((id) => ({
        studentId: id,
        mark: 'present',
        updatedAt: `${dates[index]}T22:00:00Z`,
      }));
      await readBody(school.admin.put(`/lessons/${lessons[index].id}/attendance`, { marks }));
    }
    if (model.current.transfer?.firstIndex === index) school.enrolmentId = school.targetId;
    model.holdNextLesson(isPresent);
    await moveClockBeforeNextLesson(school);
  },
};
