import type { TFunction } from 'i18next';
import type { RequestContext } from '../../../context.js';
import { getNetworkRoyalties } from '../../royalties/index.js';
import { createRecordTable } from '../export/recordTable.js';
import type { ReportTable } from '../export/reportTable.js';
import { getNetworkScorecard } from './scorecardService.js';

/** The units' metrics, then their royalty statements in one table per currency. */
export async function createScorecardTables(
  context: RequestContext,
  month: string,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const { units } = await getNetworkScorecard(context, month);
  const { statements, currencies } = await getNetworkRoyalties(context, month);
  const statementByUnitId = new Map(statements.map((statement) => [statement.unitId, statement]));
  const unitStatements = units.flatMap(({ id, name }) => {
    const statement = statementByUnitId.get(id);
    return statement ? [{ ...statement, name }] : [];
  });

  const metricTable = createRecordTable(t('scorecard.title'), units, [
    [t('unit'), 'text', (unit) => unit.name],
    [t('scorecard.renewal'), 'percent', (unit) => unit.metrics.renewal.pct],
    [t('scorecard.left'), 'count', (unit) => unit.metrics.leftCount],
    [t('scorecard.seats'), 'percent', (unit) => unit.metrics.seats.pct],
    [t('overdue'), 'percent', (unit) => unit.metrics.overdue.pct],
    [t('conversion'), 'percent', (unit) => unit.metrics.conversion.pct],
    [t('scorecard.uninvoiced'), 'count', (unit) => unit.metrics.uninvoicedCount],
  ]);
  const royaltyTables = currencies.map(({ currency }) => ({
    ...createRecordTable(
      `${t('scorecard.royalties')} (${currency})`,
      unitStatements.filter((statement) => statement.currency === currency),
      [
        [t('unit'), 'text', (statement) => statement.name],
        [t('lists.status'), 'text', (statement) => t(statement.id ? 'scorecard.issued' : 'scorecard.draft')],
        [t('revenue'), 'money', (statement) => statement.baseAmount],
        [t('amount'), 'money', (statement) => statement.total],
      ],
    ),
    currency,
  }));
  return [metricTable, ...royaltyTables];
}
