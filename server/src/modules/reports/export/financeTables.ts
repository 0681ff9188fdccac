import type { RequestContext } from '../../../context.js';
import { formatPhone } from '../../../values/phone.js';
import type { DelinquentStudent } from '../../finance/delinquencySchemas.js';
import { getDelinquencyReport } from '../../finance/delinquencyService.js';
import { getAgingReport } from '../agingService.js';
import { getFinanceReport } from '../financeService.js';
import type { CashFlow, CurrencyAging, CurrencyFinances, ReportQuery } from '../schemas.js';
import type { Labels } from './labels/en.js';
import { listExportRows, type CellValue, type ReportColumn, type ReportTable } from './reportTable.js';

function createCashFlowTables(finances: CurrencyFinances, isNetwork: boolean, labels: Labels): ReportTable[] {
  const columns: ReportColumn[] = [
    { header: labels.revenue, type: 'money' },
    { header: labels.expenses, type: 'money' },
    { header: labels.net, type: 'money' },
  ];
  const toCells = (row: CashFlow): CellValue[] => [row.revenue, row.expenses, row.net];
  return [
    {
      title: labels.byMonth,
      columns: [{ header: labels.month, type: 'month' }, ...columns],
      rows: finances.months.map((row) => [row.month, ...toCells(row)]),
      totalRow: toCells(finances),
      chartColumnIndexes: [1, 2],
    },
    {
      title: labels.byUnit,
      columns: [{ header: labels.unit, type: 'text' }, ...columns],
      rows: isNetwork ? finances.units.map((row) => [row.name, ...toCells(row)]) : [],
    },
    {
      title: labels.expenseCategories,
      columns: [
        { header: labels.category, type: 'text' },
        { header: labels.amount, type: 'money' },
      ],
      rows: finances.expenseCategories.map((row) => [row.category, row.amount]),
    },
    {
      title: labels.expectedInstallments,
      columns: [
        { header: labels.month, type: 'month' },
        { header: labels.installments, type: 'count' },
        { header: labels.amount, type: 'money' },
      ],
      rows: finances.expectedMonths.map((row) => [row.month, row.installmentCount, row.amount]),
    },
  ];
}

export async function createFinanceTables(
  context: RequestContext,
  query: ReportQuery,
  labels: Labels,
): Promise<ReportTable[]> {
  const { currencies } = await getFinanceReport(context, query);
  return currencies.flatMap((finances) =>
    createCashFlowTables(finances, context.isNetworkScope, labels).map((table) => ({
      ...table,
      currency: finances.currency,
    })),
  );
}

function createAgingTables(aging: CurrencyAging, isNetwork: boolean, labels: Labels): ReportTable[] {
  const { currency } = aging;
  const columns: ReportColumn[] = [
    { header: labels.students, type: 'count' },
    { header: labels.overdue, type: 'money' },
  ];
  return [
    {
      title: labels.byAge,
      currency,
      columns: [{ header: labels.daysOverdue, type: 'text' }, ...columns],
      rows: aging.buckets.map(({ minDays, maxDays, studentCount, amount }) => [
        maxDays ? `${minDays}–${maxDays}` : `${labels.over} ${minDays - 1}`,
        studentCount,
        amount,
      ]),
      totalRow: [aging.studentCount, aging.amount],
      chartColumnIndexes: [2],
    },
    {
      title: labels.byUnit,
      currency,
      columns: [{ header: labels.unit, type: 'text' }, ...columns],
      rows: isNetwork ? aging.units.map((row) => [row.name, row.studentCount, row.amount]) : [],
    },
  ];
}

function createDebtorTable(students: DelinquentStudent[], isNetwork: boolean, labels: Labels): ReportTable {
  return {
    title: labels.byStudent,
    columns: [
      { header: labels.student, type: 'text' },
      { header: isNetwork ? labels.unit : labels.phone, type: 'text' },
      { header: labels.dueSince, type: 'date' },
      { header: labels.daysOverdue, type: 'count' },
      { header: labels.overdue, type: 'money' },
      { header: labels.lateFee, type: 'money' },
    ],
    rows: students.map((student) => [
      student.studentName,
      isNetwork ? student.unitName : formatPhone(student.contactPhone),
      student.oldestDueDate,
      student.daysOverdue,
      student.overdueAmount,
      student.lateFee,
    ]),
  };
}

export async function createDelinquencyTables(
  context: RequestContext,
  query: ReportQuery,
  labels: Labels,
): Promise<ReportTable[]> {
  const { currencies } = await getAgingReport(context, query);
  const students = await listExportRows((page) => getDelinquencyReport(context, { ...query, ...page }));
  return currencies.flatMap((aging) => {
    const { currency } = aging;
    const debtors = students.filter((student) => student.currency === currency);
    return [
      ...createAgingTables(aging, context.isNetworkScope, labels),
      { ...createDebtorTable(debtors, context.isNetworkScope, labels), currency },
    ];
  });
}
