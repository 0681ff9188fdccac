import { createClass } from '../../../src/modules/classes/service.js';
import { createDiscount } from '../../../src/modules/enrolments/discounts/discountService.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { backdateContext, type DemoNetwork, type DemoSchool } from '../demoNetwork.js';

/** Named discounts, and a class that is billed monthly and open for enrolment. */
async function seedSchoolBilling({ context, teachers }: DemoSchool): Promise<void> {
  const earlierContext = backdateContext(context, addCalendarDays(context.today, -20));
  await createDiscount(earlierContext, { name: 'Sibling', discountPct: 10 });
  await createDiscount(earlierContext, { name: 'Scholarship', discountPct: 50 });
  const teacher = teachers.at(-1);
  if (!teacher) return;
  await createClass(earlierContext, {
    name: 'Saturday Club',
    level: 'B2',
    teacherId: teacher.id,
    capacity: 10,
    startDate: addCalendarDays(context.today, 14),
    endDate: addCalendarDays(context.today, 180),
    slots: [{ weekday: 6, start: '15:00', minutes: 90 }],
    billingMode: 'monthly',
    tuitionAmount: '240',
  });
}

export async function seedBilling({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) await seedSchoolBilling(school);
}
