import { approvePayroll } from '../../../src/modules/teacherPay/approvalService.js';
import { createPayExtra } from '../../../src/modules/teacherPay/extraService.js';
import { createPayQuery } from '../../../src/modules/teacherPay/queryService.js';
import { addCalendarDays, addCalendarMonths, getMonthStart } from '../../../src/values/dates.js';
import { formatAmount } from '../../../src/values/money.js';
import { backdateByDays, backdateContext, type DemoNetwork, type DemoSchool } from '../demoNetwork.js';

/** Every teacher has a general and a private rate. The first one had a rise this month. */
async function seedRates({ context: { database, unit, today }, teachers }: DemoSchool): Promise<void> {
  const monthStart = getMonthStart(today);
  const rates = teachers.flatMap(({ id: teacherId }, index) => {
    const startDate = addCalendarMonths(monthStart, -12);
    const hourlyRate = 60 - (index % 3) * 5;
    return [
      { teacherId, startDate, hourlyRate },
      { teacherId, startDate, hourlyRate: hourlyRate + 20, isPrivate: true },
      ...(index === 0 ? [{ teacherId, startDate: monthStart, hourlyRate: hourlyRate + 5 }] : []),
    ];
  });
  const rows = rates.map((rate) => ({
    ...rate,
    unitId: unit.id,
    hourlyRate: formatAmount(String(rate.hourlyRate), unit.currency),
  }));
  await database.insertInto('payRates').values(rows).execute();
}

/** The month before last is approved, and its statements replace that month's lump sum for teachers. */
async function seedApprovedMonth({ context, teachers }: DemoSchool): Promise<void> {
  const monthStart = addCalendarMonths(getMonthStart(context.today), -2);
  const nextMonthStart = addCalendarMonths(monthStart, 1);
  await context.database
    .deleteFrom('expenses')
    .where((expense) => expense.and({ unitId: context.unit.id, note: 'Teachers' }))
    .where((expense) => expense.between('date', monthStart, addCalendarDays(nextMonthStart, -1)))
    .execute();
  await approvePayroll(backdateContext(context, addCalendarDays(nextMonthStart, 2)), {
    month: monthStart.slice(0, 7),
    approvals: teachers.map(({ id }) => ({ teacherId: id })),
  });
}

/** Last month is a draft, with an extra for one teacher and an open query from another. */
async function seedDraftMonth({
  context,
  teachers: [firstTeacher, secondTeacher],
}: DemoSchool): Promise<void> {
  if (!firstTeacher || !secondTeacher) return;
  const month = addCalendarMonths(context.today, -1).slice(0, 7);
  const earlierContext = backdateByDays(context, 3);
  await createPayExtra(earlierContext, {
    teacherId: firstTeacher.id,
    month,
    description: 'Training day',
    amount: '195',
  });
  await createPayQuery(
    { ...earlierContext, actor: { ...context.actor, role: 'teacher', personId: secondTeacher.id } },
    {
      month,
      question: 'I also ran the placement tests on the last Saturday. Will they be on this statement?',
    },
  );
}

export async function seedTeacherPay({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) await seedRates(school);
  const [school] = schools;
  if (!school) return;
  await seedApprovedMonth(school);
  await seedDraftMonth(school);
}
