import { createFilterContext } from '../../src/access/filterContext.js';
import { issueRoyaltyStatement } from '../../src/modules/royalties/issueService.js';
import { setTerms } from '../../src/modules/royalties/termsService.js';
import { adjustCredit } from '../../src/modules/orders/credit/creditService.js';
import { setTargets } from '../../src/modules/units/targets/targetService.js';
import { addCalendarMonths, getMonthStart, getNextMonthStart } from '../../src/values/dates.js';
import { backdateContext, type DemoNetwork } from './demoNetwork.js';

/** Each unit deposits what its statements charge, so the balances that the orders left stay as they are. */
export async function seedRoyalties({ franchisorContext, schools }: DemoNetwork): Promise<void> {
  const getMonth = (monthsAgo: number): string =>
    addCalendarMonths(getMonthStart(franchisorContext.today), -monthsAgo).slice(0, 7);
  const setupContext = backdateContext(franchisorContext, `${getMonth(3)}-01`);
  await setTargets(setupContext, { renewalPct: 75, seatsPct: 70, overduePct: 10, conversionPct: 25 });
  for (const { context } of schools) {
    const unitContext = await createFilterContext(setupContext, { unitId: context.unit.id });
    await setTerms(unitContext, {
      royaltyPct: 8,
      marketingPct: 2,
      minimumAmount: '600',
      startMonth: getMonth(3),
    });
  }

  // The first school's last month is issued, and the others' are drafts.
  for (const monthsAgo of [3, 2, 1]) {
    const month = getMonth(monthsAgo);
    const context = backdateContext(franchisorContext, getNextMonthStart(`${month}-01`));
    for (const school of monthsAgo === 1 ? schools.slice(0, 1) : schools) {
      const { unitId, total } = await issueRoyaltyStatement(context, {
        unitId: school.context.unit.id,
        month,
      });
      await adjustCredit(context, unitId, { amount: total, note: 'Royalties paid by bank transfer' });
    }
  }
}
