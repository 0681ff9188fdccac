import type { RequestContext } from '../../context.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { listActivities } from '../activity/index.js';
import { listLessons } from '../classes/index.js';
import { sortCurrencies } from '../reports/index.js';
import { listTasks } from '../tasks/index.js';
import { findPendingRequests } from './pendingRequestQueries.js';
import { findRecentAttendance, findSetupProgress, findUnitMetrics, type UnitMetricsRow } from './queries.js';
import type {
  CurrencyMetrics,
  Dashboard,
  FrontDesk,
  OfficeWork,
  PendingRequest,
  SearchResults,
} from './schemas.js';
import { searchClasses, searchInvoices, searchLeads, searchPayers, searchPeople } from './searchQueries.js';

const ACTIVITY_COUNT = 20;
const REQUEST_COUNT = 3;
const TASK_COUNT = 5;
const LESSON_COUNT = 200;

function sumCounts(counts: number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

function getRevenueTrend(units: UnitMetricsRow[], currency: string, today: string): string[] {
  const dailyRevenues = units.flatMap((unit) => unit.dailyRevenues);
  // A unit in another time zone can be a day ahead of the reader.
  const dayCount = Math.max(Number(today.slice(8)), ...dailyRevenues.map(({ day }) => day));
  let runningTotal = sumAmounts([]);
  return Array.from({ length: dayCount }, (_, index) => {
    const amounts = dailyRevenues.filter(({ day }) => day === index + 1).map(({ amount }) => amount);
    runningTotal = runningTotal.plus(sumAmounts(amounts));
    return formatAmount(runningTotal, currency);
  });
}

function getCurrencyMetrics(allUnits: UnitMetricsRow[], currency: string, today: string): CurrencyMetrics {
  const units = allUnits.filter((unit) => unit.currency === currency);
  const revenue = sumAmounts(units.map((unit) => unit.revenue));
  const previousRevenue = sumAmounts(units.map((unit) => unit.previousRevenue));
  return {
    currency,
    revenue: formatAmount(revenue, currency),
    revenueChangePct: previousRevenue.gt(0)
      ? revenue.minus(previousRevenue).times(100).div(previousRevenue).round(1).toNumber()
      : null,
    revenueTrend: getRevenueTrend(units, currency, today),
    overdueAmount: formatAmount(sumAmounts(units.map((unit) => unit.overdueAmount)), currency),
    overdueStudentCount: sumCounts(units.map((unit) => unit.overdueStudentCount)),
  };
}

function hasMetrics(unit: UnitMetricsRow): boolean {
  return unit.activeStudentCount > 0 || unit.overdueStudentCount > 0 || unit.dailyRevenues.length > 0;
}

async function getFirstSteps(context: RequestContext): Promise<Dashboard['firstSteps']> {
  const { isInUse, ...firstSteps } = await findSetupProgress(context);
  return isInUse ? null : firstSteps;
}

async function getOfficeWork(context: RequestContext): Promise<OfficeWork> {
  const [requestRows, tasks, activities] = await Promise.all([
    findPendingRequests(context, { limit: REQUEST_COUNT }),
    listTasks(context, { done: false, due: 'today', limit: TASK_COUNT }),
    listActivities(context, { limit: ACTIVITY_COUNT }),
  ]);
  return {
    pendingRequests: requestRows.slice(0, REQUEST_COUNT).map((row) => row.request),
    pendingRequestCount: requestRows[0]?.totalCount ?? 0,
    tasks: tasks.items,
    hasMoreTasks: tasks.nextCursor !== null,
    activities: activities.items,
  };
}

/** The office's day, without any total. */
export async function getFrontDesk(context: RequestContext): Promise<FrontDesk> {
  const [lessons, officeWork] = await Promise.all([
    listLessons(context, { from: context.today, to: context.today, order: 'asc', limit: LESSON_COUNT }),
    getOfficeWork(context),
  ]);
  return { lessons: lessons.items, ...officeWork };
}

export async function getDashboard(context: RequestContext): Promise<Dashboard> {
  const [unitRows, attendanceRows, officeWork] = await Promise.all([
    findUnitMetrics(context),
    findRecentAttendance(context),
    getOfficeWork(context),
  ]);
  // A head office that teaches nobody is not one of the network's schools.
  const units = unitRows.filter(
    (unit) => !context.isNetworkScope || unit.id !== context.unit.id || hasMetrics(unit),
  );
  const currencies = units.map((unit) => unit.currency);
  const attendancePct = attendanceRows[0]?.pooledPct ?? null;
  const attendancePctByUnitId = new Map(attendanceRows.map((row) => [row.id, row.attendancePct]));

  return {
    today: context.today,
    currencies: sortCurrencies(context, currencies).map((currency) =>
      getCurrencyMetrics(units, currency, context.today),
    ),
    activeStudentCount: sumCounts(units.map((unit) => unit.activeStudentCount)),
    newStudentCount: sumCounts(units.map((unit) => unit.newStudentCount)),
    attendancePct,
    units: units.map((unit) => ({
      ...unit,
      revenue: formatAmount(unit.revenue, unit.currency),
      overdueAmount: formatAmount(unit.overdueAmount, unit.currency),
      attendancePct: attendancePctByUnitId.get(unit.id) ?? null,
    })),
    // Attendance implies an enrolment, which spares a running school the statement.
    firstSteps: attendancePct === null ? await getFirstSteps(context) : null,
    ...officeWork,
  };
}

export async function listPendingRequests(
  context: RequestContext,
  query: PageQuery,
): Promise<Page<PendingRequest>> {
  const rows = await findPendingRequests(context, query);
  const page = toPage(rows, query.limit, (row) => [row.priority, row.at, row.request.id]);
  return { ...page, items: page.items.map((row) => row.request) };
}

export async function searchRecords(context: RequestContext, search: string): Promise<SearchResults> {
  const [people, classes, invoiceRows, leads, payers] = await Promise.all([
    searchPeople(context, search),
    searchClasses(context, search),
    searchInvoices(context, search),
    searchLeads(context, search),
    searchPayers(context, search),
  ]);
  const invoices = invoiceRows.map((row) => ({ ...row, total: formatAmount(row.total, row.currency) }));
  return { people, classes, payers, invoices, leads };
}
