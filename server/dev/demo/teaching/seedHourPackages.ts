import { createUnitContext } from '../../../src/access/unitContext.js';
import type { RequestContext } from '../../../src/context.js';
import { saveAttendance } from '../../../src/modules/attendance/markService.js';
import { recordReceipt } from '../../../src/modules/finance/index.js';
import { bookLessons } from '../../../src/modules/hourPackages/booking/bookingService.js';
import { cancelPrivateLesson } from '../../../src/modules/hourPackages/booking/lessonService.js';
import {
  listOpenTimes,
  saveAvailability,
} from '../../../src/modules/hourPackages/requests/availabilityService.js';
import { createRequest } from '../../../src/modules/hourPackages/requests/requestService.js';
import { sellPackage } from '../../../src/modules/hourPackages/saleService.js';
import type { HourPackage } from '../../../src/modules/hourPackages/schemas.js';
import { createPersonRecord } from '../../../src/modules/people/index.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { backdateByDays, type DemoNetwork } from '../demoNetwork.js';

const SOLD_DAYS_AGO = 50;
const START = '14:30';

const pastLessons = [
  { daysAgo: 46, minutes: 90, topic: 'Presenting your work' },
  { daysAgo: 39, minutes: 90, topic: 'Emails and small talk' },
  { daysAgo: 32, minutes: 60, cancelledBy: 'school' },
  { daysAgo: 25, minutes: 60, cancelledBy: 'student' },
  { daysAgo: 4, minutes: 90, topic: 'Job interviews' },
] as const;

async function seedHistory(context: RequestContext, { id, studentId }: HourPackage): Promise<void> {
  for (const { daysAgo, minutes, ...outcome } of pastLessons) {
    const date = addCalendarDays(context.today, -daysAgo);
    const booking = { date, start: START, minutes, room: 'Online' };
    const lesson = await bookLessons(context, id, booking);
    if ('cancelledBy' in outcome) {
      await cancelPrivateLesson(backdateByDays(context, daysAgo, '11:30'), lesson.id, outcome.cancelledBy);
    } else {
      const lessonContext = backdateByDays(context, daysAgo, '16:00');
      const marks = [{ studentId, mark: 'present' as const, updatedAt: lessonContext.now }];
      await saveAttendance(lessonContext, lesson.id, { marks, topic: outcome.topic });
    }
  }
}

async function seedRequest(context: RequestContext, packageId: string): Promise<void> {
  const { days } = await listOpenTimes(context, packageId, { minutes: 60 });
  const day = days.find(({ date }) => date > addCalendarDays(context.today, 4));
  const start = day?.starts[0];
  if (!day || !start) return;
  const systemContext = await createUnitContext(context, context.unit.id);
  await createRequest(systemContext, packageId, { kind: 'book', date: day.date, start, minutes: 60 });
}

/** An adult who takes only private lessons is halfway through ten paid hours, and has asked for another lesson. */
export async function seedHourPackages({ schools: [school] }: DemoNetwork): Promise<void> {
  const teacher = school?.teachers[1];
  if (!school || !teacher) return;
  const { context } = school;
  const saleContext = backdateByDays(context, SOLD_DAYS_AGO);
  const student = await createPersonRecord(saleContext, { kind: 'student', fullName: 'Caio Valadares' });
  const price = '1200.00';
  const hourPackage = await sellPackage(saleContext, {
    studentId: student.id,
    teacherId: teacher.id,
    minutes: 600,
    price,
    expiresOn: addCalendarDays(context.today, 109),
  });
  await recordReceipt(backdateByDays(context, 1), { payerId: student.id, amount: price, method: 'pix' });
  await seedHistory(context, hourPackage);
  for (const dayCount of [3, 10]) {
    const date = addCalendarDays(context.today, dayCount);
    await bookLessons(context, hourPackage.id, { date, start: START, minutes: 60 });
  }
  const windows = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '13:00', end: '17:00' }));
  await saveAvailability(context, teacher.id, { windows });
  await seedRequest(context, hourPackage.id);
}
