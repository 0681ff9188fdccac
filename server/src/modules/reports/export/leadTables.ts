import type { TFunction } from 'i18next';
import type { RequestContext } from '../../../context.js';
import { findLeadMetrics } from '../leadQueries.js';
import { leadStages, type LeadMetrics, type ReportQuery } from '../schemas.js';
import type { CellValue, ReportTable } from './reportTable.js';

function toCells({ leadCount, stageCounts, conversionPct }: LeadMetrics): CellValue[] {
  return [leadCount, stageCounts.won, stageCounts.lost, conversionPct];
}

export async function createLeadTables(
  context: RequestContext,
  query: ReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const report = await findLeadMetrics(context, query);
  const sourceLabels = new Map(Object.entries(t('sources', { returnObjects: true })));
  return [
    {
      title: t('byStage'),
      columns: [
        { header: t('stage'), type: 'text' },
        { header: t('leadCount'), type: 'count' },
      ],
      rows: leadStages.map((stage) => [t(`stages.${stage}`), report.stageCounts[stage]]),
      chartColumnIndexes: [1],
    },
    {
      title: t('bySource'),
      columns: [
        { header: t('source'), type: 'text' },
        { header: t('leadCount'), type: 'count' },
        { header: t('stages.won'), type: 'count' },
        { header: t('stages.lost'), type: 'count' },
        { header: t('conversion'), type: 'percent' },
      ],
      rows: report.sources.map((row) => [sourceLabels.get(row.source) ?? row.source, ...toCells(row)]),
      totalRow: toCells(report),
    },
  ];
}
