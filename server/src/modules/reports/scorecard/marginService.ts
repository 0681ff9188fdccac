import Big from 'big.js';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { decodeCursor, toPage } from '../../../http/pagination.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { findClassMargins } from './marginQueries.js';
import type { MarginPage, MarginQuery } from './scorecardSchemas.js';

const offsetSchema = z.tuple([z.number().int().min(0)]);

/** From the lowest margin. The totals cover every page, so the order is calculated here and paged by offset. */
export async function listClassMargins(
  context: UnitContext,
  { month, cursor, limit }: MarginQuery,
): Promise<MarginPage> {
  const { currency } = context.unit;
  const [offset] = cursor ? decodeCursor(cursor, offsetSchema) : [0];
  const margins = (await findClassMargins(context, month))
    .map((row) => {
      const tuitionAmount = formatAmount(row.tuitionAmount, currency);
      const payAmount = formatAmount(row.payAmount, currency);
      const margin = formatAmount(new Big(tuitionAmount).minus(payAmount), currency);
      return { ...row, tuitionAmount, payAmount, margin };
    })
    .sort(
      (first, second) =>
        new Big(first.margin).cmp(second.margin) || first.classId.localeCompare(second.classId),
    );
  const sumField = (field: keyof MarginPage['totals']): string =>
    formatAmount(sumAmounts(margins.map((row) => row[field])), currency);
  return {
    ...toPage(margins.slice(offset), limit, () => [offset + limit]),
    currency,
    totals: {
      tuitionAmount: sumField('tuitionAmount'),
      payAmount: sumField('payAmount'),
      margin: sumField('margin'),
    },
  };
}
