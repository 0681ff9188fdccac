import { createUnitDateExpression } from '../../../access/unitContext.js';
import type { RequestContext } from '../../../context.js';
import type { Period } from '../../../values/dates.js';
import { formatAmount } from '../../../values/money.js';
import { sortCurrencies } from '../currencies.js';
import type { AgingReport, CurrencyAging, OverdueMetrics } from '../schemas.js';
import { AGE_BUCKETS, findOverdueSums } from './agingQueries.js';

type OverdueSum = Awaited<ReturnType<typeof findOverdueSums>>[number];

function getCurrencyAging(allSums: OverdueSum[], currency: string): CurrencyAging {
  const sums = allSums.filter((sum) => sum.currency === currency);
  const findSum = (bucketIndex: number | null): OverdueSum | undefined =>
    sums.find((sum) => sum.bucketIndex === bucketIndex && !sum.unitId);
  const toMetrics = (sum?: OverdueSum): OverdueMetrics => ({
    amount: formatAmount(sum?.amount ?? '0', currency),
    studentCount: sum?.studentCount ?? 0,
  });
  return {
    currency,
    ...toMetrics(findSum(null)),
    buckets: AGE_BUCKETS.map((bucket, index) => ({ ...bucket, ...toMetrics(findSum(index)) })),
    units: sums.flatMap((sum) =>
      sum.unitId && sum.unitName ? { id: sum.unitId, name: sum.unitName, ...toMetrics(sum) } : [],
    ),
  };
}

/** Overdue principal by age as of today. `period` limits the due dates. */
export async function getAgingReport(context: RequestContext, period: Period): Promise<AgingReport> {
  const today = await createUnitDateExpression(context, 'installments.unitId');
  const sums = await findOverdueSums(context, period, today);
  const currencies = sums.map((sum) => sum.currency);
  return {
    currencies: sortCurrencies(context, currencies).map((currency) => getCurrencyAging(sums, currency)),
  };
}
