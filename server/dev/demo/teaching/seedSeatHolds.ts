import type { RequestContext } from '../../../src/context.js';
import type { ClassSummary } from '../../../src/modules/classes/schemas.js';
import { listClasses } from '../../../src/modules/classes/service.js';
import {
  addToWaitingList,
  declineHold,
  listHolds,
} from '../../../src/modules/enrolments/holds/holdService.js';
import { listEnrolments } from '../../../src/modules/enrolments/service.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { renewClass } from '../../../src/workflows/terms/renewalService.js';
import { backdateByDays, type DemoNetwork, type DemoSchool } from '../demoNetwork.js';

const FIRST_WAITING_STUDENT_INDEX = 40;

async function findRunningClass(context: RequestContext, search: string): Promise<ClassSummary | undefined> {
  return (await listClasses(context, { status: 'running', search, limit: 1 })).items[0];
}

async function seedWaitingList({ context, students }: DemoSchool): Promise<void> {
  const fullClass = await findRunningClass(context, 'Teens');
  if (!fullClass) return;
  const waitingStudents = students.slice(FIRST_WAITING_STUDENT_INDEX, FIRST_WAITING_STUDENT_INDEX + 2);
  for (const [index, { id }] of waitingStudents.entries()) {
    await addToWaitingList(backdateByDays(context, 9 - index * 5), fullClass.id, id);
  }
}

async function seedRenewalOffers({ context }: DemoSchool): Promise<void> {
  const kidsClass = await findRunningClass(context, 'Kids');
  if (!kidsClass) return;
  const { id: classId, teacherId, room, capacity, slots, endDate } = kidsClass;
  const { items: enrolments } = await listEnrolments(context, { classId, status: 'active', limit: capacity });
  const renewal = await renewClass(backdateByDays(context, 1), classId, {
    name: 'Juniors A2',
    level: 'A2',
    teacherId,
    room,
    capacity,
    slots,
    startDate: addCalendarDays(endDate, 14),
    endDate: addCalendarDays(endDate, 160),
    tuitionAmount: '1600',
    installmentCount: 5,
    studentIds: enrolments.map(({ studentId }) => studentId),
    offerEndDate: addCalendarDays(context.today, 9),
  });
  const lastOffer = (await listHolds(context, { classId: renewal.class.id, limit: capacity })).items.at(-1);
  if (lastOffer) await declineHold(context, lastOffer.id);
}

/** In the first school, two students wait for the full class, and the children are offered next term. */
export async function seedSeatHolds({ schools: [school] }: DemoNetwork): Promise<void> {
  if (!school) return;
  await seedWaitingList(school);
  await seedRenewalOffers(school);
}
