import { router, useLocalSearchParams } from 'expo-router';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions, type Permission } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import {
  reportNames,
  reportParamsSchema,
  resolvePeriod,
  type PeriodName,
  type ReportName,
  type ReportParams,
  type ReportQuery,
} from '../reportFilters';

const classReportNames: ReportName[] = ['attendance', 'grades'];

const permissionByReport: Record<ReportName, Permission> = {
  finance: 'reports.finance',
  delinquency: 'reports.finance',
  attendance: 'reports.academic',
  grades: 'reports.academic',
  teaching: 'reports.teaching',
  leads: 'leads.manage',
};

interface NamedRecord {
  id: string;
  name: string;
}

export interface ReportFilters {
  availableReports: readonly ReportName[];
  report: ReportName;
  canExport: boolean;
  period: PeriodName;
  query: ReportQuery;
  currency?: string;
  unitName?: string;
  className?: string;
  /** True when the report covers every unit. */
  isAllUnits: boolean;
  setReport(report: ReportName): void;
  setPeriod(period: Pick<ReportParams, 'period' | 'from' | 'to'>): void;
  setCurrency(currency: string): void;
  setUnit(unit: NamedRecord | null): void;
  setClass(schoolClass: NamedRecord | null): void;
}

export function useReportFilters(): ReportFilters {
  const params = reportParamsSchema.parse(useLocalSearchParams());
  const { audience } = useSession();
  const { getToday } = useFormatter();
  const { hasPermission } = usePermissions();
  const availableReports = reportNames.filter((name) => hasPermission(permissionByReport[name]));
  const report =
    availableReports.find((name) => name === params.report) ?? availableReports[0] ?? 'attendance';
  const period = params.period ?? (report === 'delinquency' ? 'allDates' : 'last6Months');
  const unitId = audience === 'network' ? params.unitId : undefined;
  const classId = classReportNames.includes(report) ? params.classId : undefined;

  return {
    availableReports,
    report,
    canExport: hasPermission(classReportNames.includes(report) ? 'exports.academic' : 'exports.management'),
    period,
    query: { ...resolvePeriod(period, getToday(), params), unitId, classId },
    currency: params.currency,
    unitName: unitId && params.unitName,
    className: classId && params.className,
    isAllUnits: audience === 'network' && !unitId,
    setReport(nextReport) {
      // The overdue report's period limits due dates, so carrying one over would hide old debts.
      const keepsPeriod = report !== 'delinquency' && nextReport !== 'delinquency' && period !== 'allDates';
      router.setParams({ report: nextReport, period: keepsPeriod ? period : '' });
    },
    setPeriod: (selection) => router.setParams(selection),
    setCurrency: (currency) => router.setParams({ currency }),
    setUnit: (unit) => router.setParams({ unitId: unit?.id ?? '', unitName: unit?.name ?? '', classId: '' }),
    setClass: (schoolClass) =>
      router.setParams({ classId: schoolClass?.id ?? '', className: schoolClass?.name ?? '' }),
  };
}
