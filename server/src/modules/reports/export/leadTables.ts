import type { TFunction } from 'i18next';
import type { RequestContext } from '../../../context.js';
import { findLeadMetrics } from '../leadQueries.js';
import { leadStages, type LeadMetrics, type ReportQuery } from '../schemas.js';
import type { CellValue, ReportTable } from './reportTable.js';

function toCells({ leadCount, stageCounts, conversionPct }: LeadMetrics): CellValue[] {
  return [leadCount, stageCounts.won, stageCounts.lost, conversionPct];
}

function toTrialCells(metrics: LeadMetrics): CellValue[] {
  const { trialBookedCount, trialAttendedCount, trialMissedCount, trialWonCount, trialConversionPct } =
    metrics;
  return [trialBookedCount, trialAttendedCount, trialMissedCount, trialWonCount, trialConversionPct];
}

export async function createLeadTables(
  context: RequestContext,
  query: ReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const report = await findLeadMetrics(context, query);
  const sourceLabels = new Map(Object.entries(t('sources', { returnObjects: true })));
  const getSourceLabel = (source: string): string => sourceLabels.get(source) ?? source;
  const tables: ReportTable[] = [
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
      rows: report.sources.map((row) => [getSourceLabel(row.source), ...toCells(row)]),
      totalRow: toCells(report),
    },
  ];
  if (report.trialBookedCount > 0) {
    tables.push({
      title: t('trials.title'),
      columns: [
        { header: t('source'), type: 'text' },
        { header: t('trials.booked'), type: 'count' },
        { header: t('trials.attended'), type: 'count' },
        { header: t('trials.missed'), type: 'count' },
        { header: t('stages.won'), type: 'count' },
        { header: t('conversion'), type: 'percent' },
      ],
      rows: report.sources
        .filter((row) => row.trialBookedCount > 0)
        .map((row) => [getSourceLabel(row.source), ...toTrialCells(row)]),
      totalRow: toTrialCells(report),
    });
  }
  if (report.lostReasons.some(({ reason }) => reason)) {
    tables.push({
      title: t('lost.title'),
      columns: [
        { header: t('lost.reason'), type: 'text' },
        { header: t('leadCount'), type: 'count' },
      ],
      rows: report.lostReasons.map(({ reason, leadCount }) => [
        t(`lost.reasons.${reason ?? 'none'}`),
        leadCount,
      ]),
      chartColumnIndexes: [1],
    });
  }
  return tables;
}
