import type { RequestContext } from '../../../context.js';
import { findLeadFigures } from '../leadQueries.js';
import { leadStages, type LeadFigures, type ReportQuery } from '../schemas.js';
import type { Labels } from './labels/en.js';
import type { CellValue, ReportTable } from './reportTable.js';

function toCells({ leadCount, stageCounts, conversionPct }: LeadFigures): CellValue[] {
  return [leadCount, stageCounts.won, stageCounts.lost, conversionPct];
}

export async function createLeadTables(
  context: RequestContext,
  query: ReportQuery,
  labels: Labels,
): Promise<ReportTable[]> {
  const report = await findLeadFigures(context, query);
  const sourceLabels = new Map(Object.entries(labels.sources));
  return [
    {
      title: labels.byStage,
      columns: [
        { header: labels.stage, type: 'text' },
        { header: labels.leadCount, type: 'count' },
      ],
      rows: leadStages.map((stage) => [labels.stages[stage], report.stageCounts[stage]]),
      chartColumnIndexes: [1],
    },
    {
      title: labels.bySource,
      columns: [
        { header: labels.source, type: 'text' },
        { header: labels.leadCount, type: 'count' },
        { header: labels.stages.won, type: 'count' },
        { header: labels.stages.lost, type: 'count' },
        { header: labels.conversion, type: 'percent' },
      ],
      rows: report.sources.map((row) => [sourceLabels.get(row.source) ?? row.source, ...toCells(row)]),
      totalRow: toCells(report),
    },
  ];
}
