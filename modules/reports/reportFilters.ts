import { z } from 'zod';
import { addCalendarDays, addCalendarMonths, getMonthStart } from '@/common/format/calendar';

export const reportNames = ['finance', 'delinquency', 'attendance', 'grades', 'teaching', 'leads'] as const;
export type ReportName = (typeof reportNames)[number];

export const periodNames = [
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last3Months',
  'last6Months',
  'last12Months',
  'allDates',
  'custom',
] as const;
export type PeriodName = (typeof periodNames)[number];

export interface Period {
  from?: string;
  to?: string;
}

export interface ReportQuery extends Period {
  unitId?: string;
  classId?: string;
}

const optionalTextSchema = z.string().min(1).optional().catch(undefined);
const optionalDateSchema = z.iso.date().optional().catch(undefined);

/** The filters are route parameters, so that a link can set them. A blank or invalid one is unset. */
export const reportParamsSchema = z.object({
  report: z.enum(reportNames).optional().catch(undefined),
  period: z.enum(periodNames).optional().catch(undefined),
  from: optionalDateSchema,
  to: optionalDateSchema,
  currency: optionalTextSchema,
  unitId: optionalTextSchema,
  unitName: optionalTextSchema,
  classId: optionalTextSchema,
  className: optionalTextSchema,
});
export type ReportParams = z.infer<typeof reportParamsSchema>;

/** `monthCount` whole months, the last of which contains `date`. */
function getMonthsPeriod(date: string, monthCount: number): Period {
  const monthStart = getMonthStart(date);
  return {
    from: addCalendarMonths(monthStart, 1 - monthCount),
    to: addCalendarDays(addCalendarMonths(monthStart, 1), -1),
  };
}

export function resolvePeriod(name: PeriodName, today: string, customPeriod: Period = {}): Period {
  switch (name) {
    case 'last30Days':
      return { from: addCalendarDays(today, -29), to: today };
    case 'thisMonth':
      return getMonthsPeriod(today, 1);
    case 'lastMonth':
      return getMonthsPeriod(addCalendarMonths(today, -1), 1);
    case 'last3Months':
      return getMonthsPeriod(today, 3);
    case 'last6Months':
      return getMonthsPeriod(today, 6);
    case 'last12Months':
      return getMonthsPeriod(today, 12);
    case 'allDates':
      return {};
    case 'custom':
      return { from: customPeriod.from, to: customPeriod.to };
  }
}
