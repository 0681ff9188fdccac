import type { UnitContext } from '../../context.js';
import {
  deleteClassAndLessons,
  getClass,
  updateClassAndLessons,
  type Class,
  type UpdateClassInput,
} from '../../modules/classes/index.js';
import {
  advanceWaitingLists,
  applyFirstClassPrice,
  moveStartDates,
  revokeClassHolds,
} from '../../modules/enrolments/index.js';

/** Edits a class. Enrolments that start on its first day follow that day when it moves, and new seats go to the waiting list. */
export async function updateClass(context: UnitContext, id: string, input: UpdateClassInput): Promise<Class> {
  const previous = await updateClassAndLessons(context, id, input);
  const schoolClass = await getClass(context, id);
  if (schoolClass.startDate !== previous.startDate) {
    await moveStartDates(context, id, previous.startDate, schoolClass.startDate);
  }
  if (previous.tuitionAmount === null && schoolClass.tuitionAmount !== null) {
    await applyFirstClassPrice(context, schoolClass);
  }
  if (schoolClass.waitingCount === 0) return schoolClass;
  await advanceWaitingLists(context);
  return getClass(context, id);
}

export async function deleteClass(context: UnitContext, id: string): Promise<void> {
  await revokeClassHolds(context, id);
  await deleteClassAndLessons(context, id);
}
